import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import * as jobsApi from '../api/jobs.js';
import { refreshJob, refreshQueries, storeJob } from './queryCache.js';
import { usePagedList } from './usePagedList.js';

// Covers changes that no notification announces, such as a job that another notary has won.
const OPEN_JOBS_POLL_MS = 60_000;
const PREFETCHED_JOB_COUNT = 10;

const buildJobQuery = (jobId) => ({
  queryKey: ['job', jobId],
  queryFn: () => jobsApi.getJob(jobId),
});

/** `job` is undefined while loading, and also once the server no longer shows it to this user. */
export function useJob(jobId) {
  const query = useQuery({ ...buildJobQuery(jobId), enabled: Boolean(jobId) });
  return { query, job: query.error?.status === 404 ? undefined : query.data };
}

export const useOpenJobs = (filters, queryKey = ['openJobs', filters]) =>
  usePagedList(queryKey, (page) => jobsApi.listOpenJobs({ ...filters, ...page }), {
    refetchInterval: OPEN_JOBS_POLL_MS,
  });

/** The position isn't part of the key, so the last list stays readable after moving while offline. */
export function useNearbyJobs({ lat, lng }, filters) {
  const queryClient = useQueryClient();
  const list = useOpenJobs({ lat, lng, ...filters }, ['openJobs', 'nearby', filters]);
  useEffect(() => {
    refreshQueries(queryClient, [['openJobs', 'nearby']]);
  }, [lat, lng, queryClient]);
  return list;
}

export const useOwnJobs = (scope) =>
  usePagedList(['ownJobs', scope], (page) => jobsApi.listOwnJobs({ scope, ...page }));

export function useAllActiveJobs() {
  const {
    items,
    query: { hasNextPage, isFetching, isError, fetchNextPage },
  } = useOwnJobs('active');
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [fetchNextPage, hasNextPage, isError, isFetching, items]);
  return items;
}

/** Caches the next active jobs, so that their address and details open where there is no signal. */
export function usePrefetchActiveJobs() {
  const queryClient = useQueryClient();
  const { items, query } = useOwnJobs('active');
  // Runs after every fetch of the list, changed or not, since a refresh cancels running prefetches.
  useEffect(() => {
    // With staleTime: Infinity, only jobs that are missing or invalidated are fetched.
    for (const { id } of items.slice(0, PREFETCHED_JOB_COUNT))
      queryClient.prefetchQuery({ ...buildJobQuery(id), staleTime: Infinity });
  }, [items, query.dataUpdatedAt, queryClient]);
}

/** A mutation for a lifecycle `action`. Its variables are `{ jobId, ...body }`. */
export function useJobAction(action) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ jobId, ...body }) => jobsApi.jobActions[action](jobId, body),
    onSuccess: (job) => storeJob(queryClient, job),
    onError(error, { jobId }) {
      refreshJob(queryClient, jobId);
    },
  });
}

export function usePublishJob() {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ input, idempotencyKey, differsFromFirstAttempt }) {
      const job = await jobsApi.publishJob(input, idempotencyKey);
      // A first attempt whose reply was lost has already published the earlier values.
      return differsFromFirstAttempt ? jobsApi.jobActions.edit(job.id, input) : job;
    },
    onSuccess: (job) => storeJob(queryClient, job),
  });
}

export function useReviewJob(jobId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (review) => jobsApi.reviewJob(jobId, review),
    onSettled() {
      refreshQueries(queryClient, [['notaries']]);
      refreshJob(queryClient, jobId);
    },
  });
}
