import { buildNotifySql, encodeChunks } from '../database/eventChannel.js';
import { presentMessage } from '../presenters/chat.js';
import { presentNotification } from '../presenters/notifications.js';

const SEND_CHUNKS = `SELECT ${buildNotifySql('$1::text[]')}`;

/** The events that the app receives, each with the presenter of its payload. */
const EVENT_PRESENTERS = {
  'job:status': ({ jobId, status }) => ({ jobId, status }),
  // A chat that accepts messages is never cancelled, so both parties may see the attachment.
  'message:new': presentMessage,
  'notification:new': presentNotification,
  'chat:read': ({ jobId, seq }) => ({ jobId, seq }),
  'chat:typing': ({ jobId }) => ({ jobId }),
};

/**
 * Sends `{ name, userIds, payload, payloadIds? }` events to every server process, this one included.
 * With `payloadIds`, each user receives the payload under the `id` at their index.
 */
export function createPublisher({ publicUrl }, sequelize) {
  const encodeEvents = (events) =>
    encodeChunks(
      events.map((event) => ({
        ...event,
        payload: EVENT_PRESENTERS[event.name](event.payload, { publicUrl }),
      })),
    );

  async function publishEvents(events, transaction) {
    if (events.length > 0)
      await sequelize.query(SEND_CHUNKS, { bind: [encodeEvents(events)], transaction });
  }

  return {
    encodeEvents,
    publishEvents,
    emitEvent: (event) => publishEvents([event]),
  };
}
