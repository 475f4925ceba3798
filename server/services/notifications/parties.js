import { getFirstName } from '@embossa/domain/text.js';
import { createNotifications } from './create.js';
import { JOB_TEMPLATES } from './jobTemplates.js';

/** Notifies the job's client and accepted notary, except whichever of them is the `actor`. */
export async function notifyParties(tx, job, { type, actor, data }) {
  const template = JOB_TEMPLATES[type];
  const recipientIds = [job.clientId, job.notaryId].filter((id) => id && id !== actor.id);
  if (!template || recipientIds.length === 0) return;

  const users = await tx.models.User.findAll({
    attributes: ['id', 'role', 'displayName'],
    where: { id: [...recipientIds, actor.id].filter(Boolean), deletedAt: null },
    transaction: tx.transaction,
  });
  const actingUser = users.find(({ id }) => id === actor.id);
  const actorName = actingUser ? getFirstName(actingUser.displayName) : 'Embossa support';
  const recipients = users.filter((user) => user !== actingUser);
  await createNotifications(
    tx,
    recipients.map(({ id, role }) => ({
      userIds: [id],
      actorId: actor.id,
      jobId: job.id,
      type,
      ...template({ job, data, actorName, isClient: role === 'client' }),
    })),
  );
}
