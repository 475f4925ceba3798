import { useMutation, useQueryClient } from '@tanstack/react-query';
import * as safetyApi from '../api/safety.js';
import { usePagedList } from './usePagedList.js';

// A block changes what nearly every list and screen may show.
function useBlockMutation(request) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => request(input),
    onSuccess() {
      queryClient.invalidateQueries();
    },
  });
}

export const useBlockUser = () => useBlockMutation(safetyApi.blockUser);

export const useUnblockUser = () => useBlockMutation(safetyApi.unblockUser);

export const useBlockedUsers = () => usePagedList(['blockedUsers'], safetyApi.listBlockedUsers);

export const useCreateReport = () =>
  useMutation({ mutationFn: (report) => safetyApi.createReport(report) });
