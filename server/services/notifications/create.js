import { enqueueTask } from '../queue.js';

const ALERT_BATCH_SIZE = 100;

/**
 * Stores `{ userId, type, title, body, jobId?, actorId?, isUrgent? }` items and emits them once `tx`
 * commits. An urgent one also goes by SMS or mail if the user has no live socket.
 */
export async function createNotifications(tx, items) {
  if (items.length === 0) return;
  const { clock, models, transaction } = tx;
  const createdAt = clock.now();
  const notifications = await models.Notification.bulkCreate(
    items.map((item) => ({ ...item, createdAt })),
    { transaction, returning: false },
  );
  tx.runAfterCommit(({ realtime }) => notifications.forEach(realtime.emitNotification));

  const urgentIds = notifications.filter((_, index) => items[index].isUrgent).map(({ id }) => id);
  for (let offset = 0; offset < urgentIds.length; offset += ALERT_BATCH_SIZE) {
    await enqueueTask(tx, 'deliverAlerts', {
      notificationIds: urgentIds.slice(offset, offset + ALERT_BATCH_SIZE),
    });
  }
}
