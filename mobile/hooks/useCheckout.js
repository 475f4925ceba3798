import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { acceptOffer, confirmPayment } from '../api/offers.js';
import { refreshJob } from './queryCache.js';

const UNKNOWN_OUTCOME_POLL_MS = 2000;

function getOutcome({ data: payment, isError, isPaused }) {
  if (isError || isPaused || payment?.isOutcomeUnknown) return 'unknown';
  if (!payment) return 'checking';
  if (payment.status === 'pending') return 'unfinished';
  if (payment.status !== 'failed') return 'paid';
  return ['refused', 'unavailable'].includes(payment.failureReason)
    ? payment.failureReason
    : 'unfinished';
}

/**
 * Pays for `offer`. `sheet` is the payment whose card sheet should be showing. Once it closes, the
 * server is asked for the `outcome`: checking, paid, refused, unavailable, unfinished or unknown.
 */
export function useCheckout(offer) {
  const queryClient = useQueryClient();
  const [isSheetClosed, setIsSheetClosed] = useState(false);
  const attempt = useMutation({
    mutationFn: () => acceptOffer(offer.id),
    onSettled() {
      setIsSheetClosed(false);
      refreshJob(queryClient, offer.jobId);
    },
  });
  const payment = attempt.data;
  const sheet = payment?.status === 'pending' && !isSheetClosed ? payment : null;
  const isConfirming = Boolean(payment) && !sheet;

  const confirmation = useQuery({
    queryKey: ['paymentOutcome', payment?.id],
    async queryFn() {
      const confirmed = await confirmPayment(payment.id);
      await refreshJob(queryClient, offer.jobId);
      return confirmed;
    },
    enabled: isConfirming,
    retry: false,
    refetchInterval: ({ state }) =>
      state.error || state.data?.isOutcomeUnknown ? UNKNOWN_OUTCOME_POLL_MS : false,
    meta: { isTransient: true },
  });

  return {
    sheet,
    outcome: isConfirming ? getOutcome(confirmation) : null,
    error: attempt.error,
    isStarting: attempt.isPending,
    startPayment: () => attempt.mutate(),
    closeSheet: () => setIsSheetClosed(true),
  };
}
