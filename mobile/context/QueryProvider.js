import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import packageInfo from '../package.json';
import { useAuth } from './AuthContext.js';

const MAX_RETRY_COUNT = 2;
// Android can't read back an AsyncStorage value above 2 MB, so only the latest data is stored.
const STORED_QUERY_COUNT = 60;
const STORED_PAGE_COUNT = 3;

const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: (failureCount, error) => !error.isRefusal && failureCount < MAX_RETRY_COUNT,
      },
      // A write fails at once while offline, instead of waiting to run unexpectedly later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

function trimPages(query) {
  const { data } = query.state;
  if (!data.pages) return query;
  const trimmed = {
    pages: data.pages.slice(0, STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, STORED_PAGE_COUNT),
  };
  return { ...query, state: { ...query.state, data: trimmed } };
}

function serializeCache(cache) {
  const queries = [...cache.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, STORED_QUERY_COUNT)
    .map(trimPages);
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

const createPersistOptions = (storage) => ({
  persister: createAsyncStoragePersister({
    storage,
    key: 'queries',
    serialize: serializeCache,
    throttleTime: 300,
  }),
  maxAge: Infinity,
  buster: packageInfo.version,
  dehydrateOptions: {
    // Data stays readable offline even if its last refetch failed, unless access to it was lost.
    shouldDehydrateQuery: ({ state, meta }) =>
      Boolean(state.data) && state.error?.status !== 404 && !meta?.isTransient,
  },
});

/** Must be keyed by user, so that each gets a cache of their own. A guest's is never stored. */
export function QueryProvider({ children }) {
  const { storage } = useAuth();
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => storage && createPersistOptions(storage));

  if (!persistOptions) return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
