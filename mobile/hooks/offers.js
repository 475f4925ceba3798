import { useMutation, useQueryClient } from '@tanstack/react-query';
import * as offersApi from '../api/offers.js';
import { refreshJob, refreshQueries } from './queryCache.js';

function useOfferMutation(jobId, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled() {
      refreshJob(queryClient, jobId);
      // An offer can set the notary's office address.
      refreshQueries(queryClient, [['account']]);
    },
  });
}

export const useMakeOffer = (jobId) =>
  useOfferMutation(jobId, (offer) => offersApi.makeOffer(jobId, offer));

export const useWithdrawOffer = (offer) =>
  useOfferMutation(offer.jobId, () => offersApi.withdrawOffer(offer.id));
