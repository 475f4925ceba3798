import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useDebouncedCallback, useThrottledCallback } from 'use-debounce';
import { listChats, listMessages } from '../api/inbox.js';
import { useSocket, useSocketEvent } from '../context/SocketContext.js';
import { refreshQueries } from './queryCache.js';
import { useIsForeground } from './useIsForeground.js';
import { usePagedList } from './usePagedList.js';

const TYPING_EMIT_INTERVAL_MS = 2000;
const TYPING_TIMEOUT_MS = 4000;

export const useChats = () => usePagedList(['chats'], listChats);

/** The stored messages of a chat, newest first. */
export function useMessages(jobId) {
  const queryClient = useQueryClient();
  // Every cached page is refetched on the next visit, so a long history is dropped on leaving.
  useEffect(
    () => () =>
      queryClient.setQueryData(
        ['messages', jobId],
        (data) => data && { pages: data.pages.slice(0, 1), pageParams: [null] },
      ),
    [jobId, queryClient],
  );
  const list = usePagedList(['messages', jobId], (page) => listMessages(jobId, page));
  return { ...list, otherReadSeq: list.query.data?.pages[0].otherReadSeq ?? 0 };
}

/** The chat's queued and failed messages, oldest first, with the functions that change them. */
export function useOutbox(jobId) {
  const { outbox } = useSocket();
  const messages = useSyncExternalStore(outbox.subscribe, outbox.getMessages);
  return {
    queuedMessages: messages.filter((message) => message.jobId === jobId),
    sendMessage: ({ body = '', attachment }) =>
      outbox.enqueueMessage({ id: randomUUID(), jobId, body, attachment }),
    retryMessage: outbox.enqueueMessage,
    removeMessage: outbox.removeMessage,
  };
}

/** Marks the chat as read up to `latestSeq` while it is on screen. */
export function useReadReceipt(jobId, latestSeq) {
  const { socket } = useSocket();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isFocused || !isForeground || !latestSeq) return;
    socket.emit('chat:read', { jobId, seq: latestSeq }, () =>
      refreshQueries(queryClient, [['chats'], ['counts'], ['notifications']]),
    );
  }, [isFocused, isForeground, jobId, latestSeq, queryClient, socket]);
}

export function useEmitTyping(jobId) {
  const { socket } = useSocket();
  return useThrottledCallback(
    () => socket.volatile.emit('chat:typing', { jobId }),
    TYPING_EMIT_INTERVAL_MS,
    { trailing: false },
  );
}

export function useIsOtherPartyTyping(jobId) {
  const [isTyping, setIsTyping] = useState(false);
  const scheduleTimeout = useDebouncedCallback(() => setIsTyping(false), TYPING_TIMEOUT_MS);

  useSocketEvent('chat:typing', (event) => {
    if (event.jobId !== jobId) return;
    setIsTyping(true);
    scheduleTimeout();
  });
  useSocketEvent('message:new', (message) => {
    if (message.jobId === jobId) setIsTyping(false);
  });
  return isTyping;
}
