import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { waitUntil } from './waitUntil.js';

const MARKER = { jobId: 'marker' };

/**
 * Opens a socket with the actor's token and records what it receives. It doesn't reconnect, so it
 * ends when the server closes. Rejects with the `connect_error` if the handshake is refused.
 */
export async function connectSocket({ id, token, server }, url = server.url) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const events = [];
  let onMarker;
  socket.onAny((name, payload) => {
    if (payload.jobId === MARKER.jobId) onMarker?.();
    else events.push({ name, payload });
  });
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });

  const listPayloads = (eventName) =>
    events.filter(({ name }) => name === eventName).map(({ payload }) => payload);

  return {
    socket,
    events,
    listPayloads,
    /** Resolves with the server's acknowledgement. */
    emit: (eventName, payload) => socket.emitWithAck(eventName, payload),
    waitForEvent: (eventName, isMatch = () => true) =>
      waitUntil(() => listPayloads(eventName).find(isMatch)),
    /** Waits for a marker sent by the in-process `server`. Call it before asserting an absence. */
    flushEvents: () =>
      new Promise((resolve) => {
        onMarker = resolve;
        server.context.realtime.emitEvent({ name: 'chat:typing', userIds: [id], payload: MARKER });
      }),
  };
}

export const buildMessageInput = (job, fields) => ({
  id: randomUUID(),
  jobId: job.id,
  body: 'Hello',
  ...fields,
});

/** Returns the stored message, and throws if it is refused so that a broken set-up is loud. */
export async function sendMessage(connection, job, fields) {
  const { message, error } = await connection.emit('message:send', buildMessageInput(job, fields));
  if (error) throw new Error(`message:send returned ${JSON.stringify(error)}`);
  return message;
}
