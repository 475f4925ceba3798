import { once } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { CHUNK_EVENT, createChunkListener } from '../database/eventChannel.js';
import { AdapterPool } from './adapterPool.js';
import { createPublisher } from './publisher.js';

// The adapter's default of 8000 bytes lets through a payload that NOTIFY then rejects.
const NOTIFY_MAX_BYTES = 7900;

export const getUserRoom = (userId) => `user:${userId}`;
export const getSessionRoom = (sessionId) => `session:${sessionId}`;

/** The outbound side of the sockets. Every call reaches all server processes. */
export async function createRealtime(config, { libraryPool, sequelize }, logger) {
  const adapterPool = new AdapterPool(libraryPool);
  const io = new Server({
    serveClient: false,
    adapter: createAdapter(adapterPool, {
      payloadThreshold: NOTIFY_MAX_BYTES,
      errorHandler: (error) => logger.warn({ err: error }, 'socket adapter failed'),
    }),
  });
  await once(adapterPool, 'listening');
  // Events were missed while the connection was down. Closing the transport, unlike disconnect(),
  // makes each app reconnect, and it then catches up over the API.
  adapterPool.on('listening', () => io.sockets.sockets.forEach(({ conn }) => conn.close()));

  function emitToLocalSockets({ name, userIds, payload, payloadIds }) {
    userIds.map(getUserRoom).forEach((room, index) => {
      if (io.sockets.adapter.rooms.has(room))
        io.local.to(room).emit(name, payloadIds ? { ...payload, id: payloadIds[index] } : payload);
    });
  }
  io.on(
    CHUNK_EVENT,
    createChunkListener((events) => events.forEach(emitToLocalSockets)),
  );

  return {
    io,
    ...createPublisher(config, sequelize),
    disconnectSession(sessionId) {
      // The local call is immediate, whereas the cluster-wide one waits for the database.
      io.local.in(getSessionRoom(sessionId)).disconnectSockets(true);
      io.in(getSessionRoom(sessionId)).disconnectSockets(true);
    },
    async findOnlineUserIds(userIds) {
      const sockets = await io.in(userIds.map(getUserRoom)).fetchSockets();
      return new Set(
        sockets.filter(({ data }) => data.isForeground).map(({ data }) => data.user.id),
      );
    },
    async close() {
      // An adapter that is closed while it reconnects never releases the new client.
      await adapterPool.waitForAttempt();
      await io.close();
    },
  };
}
