import { useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import { connectSocket, createSocket, sendMessage } from '../api/socket.js';
import { storeMessage } from '../hooks/queryCache.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { createOutbox } from '../utils/outbox.js';
import { useAuth } from './AuthContext.js';
import { useServices } from './ServicesContext.js';

const SocketContext = createContext(null);

/** `{ socket, outbox }` of the signed-in user. */
export const useSocket = () => use(SocketContext);

export function useSocketEvent(event, listener) {
  const { socket } = useSocket();
  const onEvent = useEffectEvent(listener);
  useEffect(() => {
    const handleEvent = (payload) => onEvent(payload);
    socket.on(event, handleEvent);
    return () => socket.off(event, handleEvent);
  }, [socket, event]);
}

export function SocketProvider({ children }) {
  const { serverUrl } = useServices();
  const { storage, token } = useAuth();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  const [connection] = useState(() => {
    const socket = createSocket(serverUrl, token);
    const outbox = createOutbox({
      storage,
      canSend: () => socket.connected,
      sendMessage: async (message) => storeMessage(queryClient, await sendMessage(socket, message)),
    });
    socket.on('connect', outbox.flushMessages);
    return { socket, outbox };
  });

  useEffect(
    () => (isOnline ? connectSocket(connection.socket) : undefined),
    [connection, isOnline],
  );

  return <SocketContext value={connection}>{children}</SocketContext>;
}
