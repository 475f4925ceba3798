import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import * as accountApi from '../api/account.js';
import { useAuth } from '../context/AuthContext.js';
import { useSocket } from '../context/SocketContext.js';
import { showToast } from '../utils/toasts.js';
import { refreshQueries } from './queryCache.js';

/** Keeps the session's user equal to the server's. Mounted once per session. */
export function useAccountSync() {
  const { setUser } = useAuth();
  const { data } = useQuery({
    queryKey: ['account'],
    queryFn: accountApi.getAccount,
    meta: { isTransient: true },
  });
  useEffect(() => {
    if (data) setUser(data);
  }, [data, setUser]);
}

export function useStoreAccount() {
  const queryClient = useQueryClient();
  return (account) => {
    queryClient.setQueryData(['account'], account);
    refreshQueries(queryClient, [['account'], ['notaries']]);
  };
}

function useAccountMutation(request) {
  return useMutation({ mutationFn: (input) => request(input), onSuccess: useStoreAccount() });
}

export const useUpdateAccount = () => useAccountMutation(accountApi.updateAccount);
export const useChangeContact = () => useAccountMutation(accountApi.changeContact);
export const useRemoveEmail = () => useAccountMutation(accountApi.removeEmail);
export const useRemovePhoto = () => useAccountMutation(accountApi.removePhoto);
export const useRequestDeletion = () => useAccountMutation(accountApi.requestDeletion);
export const useUndoDeletionRequest = () => useAccountMutation(accountApi.undoDeletionRequest);

export function useEraseAccount() {
  const { endSession } = useAuth();
  const { socket } = useSocket();
  return useMutation({
    mutationFn: (options) => accountApi.eraseAccount(options),
    // The server closes the socket before it replies, which would read as an expired session.
    onMutate: () => socket.disconnect(),
    onError: () => socket.connect(),
    async onSuccess() {
      await endSession();
      showToast({ title: 'Your account was deleted' });
    },
  });
}

export function useCounts() {
  const { user } = useAuth();
  return (
    useQuery({ queryKey: ['counts'], queryFn: accountApi.getCounts, enabled: Boolean(user) })
      .data ?? {}
  );
}

export const useOperator = () =>
  useQuery({ queryKey: ['operator'], queryFn: accountApi.getOperator }).data;
