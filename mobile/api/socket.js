import { io } from 'socket.io-client';
import { reportFailure, RequestError } from './client.js';

const ACK_TIMEOUT_MS = 10_000;
const REFUSAL_RETRY_MS = 5000;

/** An unconnected socket. Once connected, Socket.IO reconnects it with exponential backoff. */
export const createSocket = (serverUrl, token) =>
  io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: 15_000,
  });

/** Connects `socket` and keeps it connected. Returns the function that disconnects it. */
export function connectSocket(socket) {
  let retryTimer;

  // Socket.IO stops reconnecting after the server refuses a handshake or closes the socket.
  function handleConnectError({ data }) {
    reportFailure({ status: data?.status, authorization: `Bearer ${socket.auth.token}` });
    if (!socket.active) retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_MS);
  }
  function handleDisconnect(reason) {
    if (reason === 'io server disconnect') socket.connect();
  }

  socket.on('connect_error', handleConnectError).on('disconnect', handleDisconnect).connect();
  return () => {
    clearTimeout(retryTimer);
    socket
      .off('connect_error', handleConnectError)
      .off('disconnect', handleDisconnect)
      .disconnect();
  };
}

export async function sendMessage(socket, { id, jobId, body, attachment }) {
  const { message, error } = await socket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck('message:send', { id, jobId, body, attachmentId: attachment?.id });
  if (error) throw new RequestError(error.status, { error });
  return message;
}
