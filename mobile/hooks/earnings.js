import { useMutation, useQuery } from '@tanstack/react-query';
import * as earningsApi from '../api/earnings.js';
import { usePagedList } from './usePagedList.js';

export const useEarnings = () =>
  useQuery({ queryKey: ['earnings', 'totals'], queryFn: earningsApi.getEarnings });

export const usePayouts = () => usePagedList(['earnings', 'payouts'], earningsApi.listPayouts);

export const usePayoutAccount = () =>
  useQuery({ queryKey: ['payoutAccount'], queryFn: earningsApi.getPayoutAccount });

export const useStartPayoutSetup = () => useMutation({ mutationFn: earningsApi.startPayoutSetup });
