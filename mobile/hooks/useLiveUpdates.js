import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSocket, useSocketEvent } from '../context/SocketContext.js';
import { refreshJob, refreshQueries, storeMessage, updateNewestMessagePage } from './queryCache.js';
import { useIsForeground } from './useIsForeground.js';

const LIVE_QUERY_KEYS = [
  ['job'],
  ['ownJobs'],
  ['openJobs'],
  ['messages'],
  ['chats'],
  ['notifications'],
  ['counts'],
  ['earnings'],
  ['account'],
];

/** Keeps the query cache current from socket events. Mounted once per session. */
export function useLiveUpdates() {
  const queryClient = useQueryClient();
  const { socket } = useSocket();
  const isForeground = useIsForeground();

  // The server sends urgent news by SMS or mail unless the app is in the foreground.
  useEffect(() => {
    if (socket.connected) socket.emit('presence:update', { isForeground });
  }, [socket, isForeground]);

  // Events aren't replayed, so whatever happened while disconnected is fetched.
  useSocketEvent('connect', () => {
    socket.emit('presence:update', { isForeground });
    refreshQueries(queryClient, LIVE_QUERY_KEYS);
  });
  useSocketEvent('job:status', ({ jobId }) => refreshJob(queryClient, jobId));
  useSocketEvent('message:new', (message) => storeMessage(queryClient, message));
  useSocketEvent('chat:read', ({ jobId, seq }) =>
    updateNewestMessagePage(queryClient, jobId, (page) => ({
      ...page,
      otherReadSeq: Math.max(page.otherReadSeq, seq),
    })),
  );
  useSocketEvent('notification:new', ({ jobId, type }) => {
    refreshQueries(queryClient, [['notifications'], ['counts']]);
    if (type === 'new_job') refreshQueries(queryClient, [['openJobs']]);
    // Reminders, payouts and a declined offer come with no job:status.
    else if (jobId && type !== 'message') refreshJob(queryClient, jobId);
    if (type === 'reviewed') refreshQueries(queryClient, [['account'], ['notaries']]);
  });
}
