import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import * as notariesApi from '../api/notaries.js';
import { refreshQueries } from './queryCache.js';
import { usePagedList } from './usePagedList.js';

export const useNotaries = (filters) =>
  usePagedList(['notaries', 'list', filters], (page) =>
    notariesApi.listNotaries({ ...filters, ...page }),
  );

export function useNotary(notaryId) {
  const query = useQuery({
    queryKey: ['notaries', 'profile', notaryId],
    queryFn: () => notariesApi.getNotary(notaryId),
  });
  return { query, notary: query.error?.status === 404 ? undefined : query.data };
}

export const useReviews = (notaryId) =>
  usePagedList(['notaries', 'reviews', notaryId], (page) =>
    notariesApi.listReviews(notaryId, page),
  );

export const useCredentials = () =>
  usePagedList(['notaries', 'credentials'], notariesApi.listCredentials);

export function useRemoveCredential() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) => notariesApi.removeCredential(id),
    onSuccess: () => refreshQueries(queryClient, [['notaries']]),
  });
}
