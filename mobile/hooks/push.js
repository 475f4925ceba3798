import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { updateAccount } from '../api/account.js';
import { useServices } from '../context/ServicesContext.js';

/** "granted", "denied" or "undetermined". */
export function usePushPermission() {
  const { push } = useServices();
  return useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.readPermission(),
    networkMode: 'always',
    meta: { isTransient: true },
  }).data;
}

/** Returns a function that asks for permission if it is undecided, and saves the device's token. */
export function useRegisterPush() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const pushToken = await push.register();
      if (pushToken) await updateAccount({ pushToken });
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['pushPermission'] }),
  }).mutate;
}
