import { once } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { presentMessage } from '../presenters/chat.js';
import { presentNotification } from '../presenters/notifications.js';
import { AdapterPool } from './adapterPool.js';

// The adapter's default of 8000 bytes lets through a payload that NOTIFY then rejects.
const NOTIFY_MAX_BYTES = 7900;

export const getUserRoom = (userId) => `user:${userId}`;
export const getSessionRoom = (sessionId) => `session:${sessionId}`;

/** The outbound side of the sockets. Every call reaches all server processes. */
export async function createRealtime({ publicUrl }, pool, logger) {
  const adapterPool = new AdapterPool(pool);
  const io = new Server({
    serveClient: false,
    adapter: createAdapter(adapterPool, {
      payloadThreshold: NOTIFY_MAX_BYTES,
      errorHandler: (error) => logger.warn({ err: error }, 'socket adapter failed'),
    }),
  });
  await once(adapterPool, 'listening');
  // Events from other processes were missed while the connection was down. Closing the transport,
  // unlike disconnect(), makes each app reconnect, and it then catches up over the API.
  adapterPool.on('listening', () => io.sockets.sockets.forEach(({ conn }) => conn.close()));

  function emitToUsers(userIds, event, payload) {
    // Socket.IO treats an empty list of rooms as a broadcast to everyone.
    if (userIds.length > 0) io.to(userIds.map(getUserRoom)).emit(event, payload);
  }

  function emitLocalNotifications(deliveries) {
    for (const { userId, notification } of deliveries) {
      const room = getUserRoom(userId);
      if (io.sockets.adapter.rooms.has(room))
        io.local.to(room).emit('notification:new', notification);
    }
  }
  io.on('notifications', emitLocalNotifications);

  return {
    io,
    emitToUsers,
    /** Takes one message between processes, however many users are notified. */
    emitNotifications(notifications) {
      const deliveries = notifications.map((notification) => ({
        userId: notification.userId,
        notification: presentNotification(notification),
      }));
      io.serverSideEmit('notifications', deliveries);
      emitLocalNotifications(deliveries);
    },
    // A chat that accepts messages is never cancelled, so both parties may see the attachment.
    emitMessage: (job, message) =>
      emitToUsers(
        [job.clientId, job.notaryId],
        'message:new',
        presentMessage(message, { publicUrl }),
      ),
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
