import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

// A row whose sort position changed between two page requests can appear in both pages.
function flattenPages(pages = []) {
  const rows = pages.flatMap((page) => page.items);
  return [...new Map(rows.map((row) => [row.id ?? row.jobId, row])).values()];
}

/** `{ items, query, loadMore }` for an endpoint that `fetchPage({ cursor })` pages through. */
export function usePagedList(queryKey, fetchPage, options) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const items = useMemo(() => flattenPages(query.data?.pages), [query.data]);

  async function loadMore() {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Fetching the next page would cancel a running refetch, and leave the earlier pages stale.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return { items, query, loadMore };
}
