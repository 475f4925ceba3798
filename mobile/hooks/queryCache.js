const JOB_LIST_KEYS = [['ownJobs'], ['openJobs'], ['counts'], ['chats'], ['earnings']];

/** Refetches the queries under `queryKeys`. A request already in flight may predate the change. */
export function refreshQueries(queryClient, queryKeys) {
  const refreshQuery = async (queryKey) => {
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  };
  return Promise.all(queryKeys.map(refreshQuery));
}

export function refreshJob(queryClient, jobId) {
  refreshQueries(queryClient, [...JOB_LIST_KEYS, ['messages', jobId]]);
  return refreshQueries(queryClient, [['job', jobId]]);
}

export function storeJob(queryClient, job) {
  queryClient.setQueryData(['job', job.id], job);
  refreshJob(queryClient, job.id);
}

export function updateNewestMessagePage(queryClient, jobId, update) {
  queryClient.setQueryData(
    ['messages', jobId],
    (data) => data && { ...data, pages: [update(data.pages[0]), ...data.pages.slice(1)] },
  );
}

/** Adds a message to its cached chat. A gap in `seq` means that some were missed, so it refetches. */
export async function storeMessage(queryClient, message) {
  const queryKey = ['messages', message.jobId];
  const { data, fetchStatus } = queryClient.getQueryState(queryKey) ?? {};
  const latestSeq = data?.pages[0].items[0]?.seq ?? 0;
  if (message.seq <= latestSeq) return;

  refreshQueries(queryClient, [['chats'], ['counts']]);
  const isNext = Boolean(data) && message.seq === latestSeq + 1;
  if (isNext)
    updateNewestMessagePage(queryClient, message.jobId, (page) => ({
      ...page,
      items: [message, ...page.items],
    }));
  if (!isNext || fetchStatus !== 'idle') await refreshQueries(queryClient, [queryKey]);
}
