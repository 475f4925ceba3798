import { randomUUID } from 'node:crypto';
import { enqueueTask } from '../queue.js';

const ALERT_BATCH_SIZE = 100;

// bulkCreate would block the event loop while it builds thousands of model instances.
const INSERT_NOTIFICATIONS =
  'INSERT INTO notifications SELECT * FROM json_populate_recordset(NULL::notifications, $1)';

/**
 * Stores `{ userId, type, title, body, jobId?, actorId?, isUrgent? }` items and emits them once `tx`
 * commits. An urgent one also goes by SMS or mail if the user has no live socket.
 */
export async function createNotifications(tx, items, { alertTask = 'deliverAlerts' } = {}) {
  if (items.length === 0) return;
  const { clock, sequelize, transaction } = tx;
  const createdAt = clock.now();
  const notifications = items.map((item) => ({ id: randomUUID(), createdAt, ...item }));
  await sequelize.query(INSERT_NOTIFICATIONS, {
    bind: [JSON.stringify(notifications)],
    transaction,
  });
  for (const notification of notifications)
    tx.emitToUsers([notification.userId], 'notification:new', notification);

  const urgentIds = notifications.filter((_, index) => items[index].isUrgent).map(({ id }) => id);
  for (let offset = 0; offset < urgentIds.length; offset += ALERT_BATCH_SIZE) {
    await enqueueTask(tx, alertTask, {
      notificationIds: urgentIds.slice(offset, offset + ALERT_BATCH_SIZE),
    });
  }
}
