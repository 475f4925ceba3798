import { randomUUID } from 'node:crypto';
import { enqueueTasks } from '../queue.js';

const ALERT_BATCH_SIZE = 100;

// bulkCreate would block the event loop while it builds thousands of model instances.
const INSERT_NOTIFICATIONS = `
  INSERT INTO notifications (id, "userId", "actorId", "jobId", type, title, body, "createdAt")
  SELECT unnest(ids), unnest("userIds"), "actorId", "jobId", type, title, body, $createdAt
  FROM json_to_recordset($groups)
    AS (ids uuid[], "userIds" uuid[], "actorId" uuid, "jobId" uuid, type text, title text, body text)`;

const buildAlertPayloads = (ids) =>
  Array.from({ length: Math.ceil(ids.length / ALERT_BATCH_SIZE) }, (_, index) => ({
    notificationIds: ids.slice(index * ALERT_BATCH_SIZE, (index + 1) * ALERT_BATCH_SIZE),
  }));

/**
 * Stores and emits a notification for each user of the `{ userIds, type, title, body, jobId?,
 * actorId?, isUrgent? }` items. `alertTask` sends an urgent one to those with no live socket.
 */
export async function createNotifications(tx, items, { alertTask = 'deliverAlerts' } = {}) {
  if (items.length === 0) return;
  const { clock, sequelize, transaction } = tx;
  const createdAt = clock.now();
  const groups = items.map((item) => ({ ...item, ids: item.userIds.map(() => randomUUID()) }));
  await sequelize.query(INSERT_NOTIFICATIONS, {
    bind: { groups: JSON.stringify(groups), createdAt },
    transaction,
  });
  for (const { ids, userIds, ...fields } of groups)
    tx.emitEvent({
      name: 'notification:new',
      userIds,
      payload: { ...fields, createdAt },
      payloadIds: ids,
    });

  const urgentIds = groups.filter(({ isUrgent }) => isUrgent).flatMap(({ ids }) => ids);
  await enqueueTasks(tx, alertTask, buildAlertPayloads(urgentIds));
}
