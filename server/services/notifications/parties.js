import { getFirstName } from '@embossa/domain/text.js';
import { createNotifications } from './create.js';
import { JOB_TEMPLATES } from './jobTemplates.js';

/** For each `{ job, data? }`, notifies the client and accepted notary, unless they are the `actor`. */
export async function notifyParties(tx, updates, { type, actor }) {
  const template = JOB_TEMPLATES[type];
  const deliveries = updates.flatMap(({ job, data }) =>
    [job.clientId, job.notaryId]
      .filter((userId) => userId && userId !== actor.id)
      .map((userId) => ({ userId, job, data })),
  );
  if (!template || deliveries.length === 0) return;

  const users = await tx.models.User.findAll({
    attributes: ['id', 'displayName'],
    where: {
      id: [...deliveries.map(({ userId }) => userId), actor.id].filter(Boolean),
      deletedAt: null,
    },
    transaction: tx.transaction,
  });
  const namesById = new Map(users.map(({ id, displayName }) => [id, getFirstName(displayName)]));
  const actorName = namesById.get(actor.id) ?? 'Embossa support';
  await createNotifications(
    tx,
    deliveries
      .filter(({ userId }) => namesById.has(userId))
      .map(({ userId, job, data }) => ({
        userIds: [userId],
        actorId: actor.id,
        jobId: job.id,
        type,
        ...template({ job, data, actorName, isClient: userId === job.clientId }),
      })),
  );
}
