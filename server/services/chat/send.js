import { getFirstName } from '@embossa/domain/text.js';
import { runTransaction } from '../../database/transactions.js';
import { ConflictError, FieldError } from '../../errors.js';
import { assertActionAllowed, getOtherPartyId, lockJob } from '../jobs/actions.js';
import { createNotifications } from '../notifications/create.js';
import { assertCanContact } from './access.js';

const PREVIEW_LENGTH = 120;

async function findAttachment({ models, transaction }, jobId, attachmentId) {
  const attachment = await models.SharedDoc.findOne({
    where: { id: attachmentId, jobId },
    transaction,
  });
  if (!attachment)
    throw new FieldError('attachmentId', "That file isn't one of this job's documents.");
  return attachment;
}

// A chat keeps one unread notification, for its latest message.
async function notifyRecipient(tx, job, message) {
  const { models, transaction } = tx;
  const sender = await models.User.findByPk(message.senderId, {
    attributes: ['id', 'displayName'],
    transaction,
  });
  const recipientId = getOtherPartyId(job, sender);
  const supersededTypes = message.attachmentPath ? ['message', 'document'] : ['message'];
  await models.Notification.destroy({
    where: { userId: recipientId, jobId: job.id, type: supersededTypes, readAt: null },
    transaction,
  });
  const body = [...message.body].slice(0, PREVIEW_LENGTH).join('') || 'Sent you a file.';
  await createNotifications(tx, [
    {
      userIds: [recipientId],
      jobId: job.id,
      actorId: sender.id,
      type: 'message',
      title: `Message from ${getFirstName(sender.displayName)}`,
      body,
    },
  ]);
}

/** Stores a message under the job's next `seq`. A repeated `id` returns the stored message. */
export const sendMessage = (context, user, { id, jobId, body, attachmentId }) =>
  runTransaction(context, async (tx) => {
    const { clock, models, transaction } = tx;
    const job = await lockJob(tx, jobId);
    const existing = await models.Message.findByPk(id, { include: 'attachment', transaction });
    if (existing?.senderId === user.id && existing.jobId === jobId)
      return { message: existing, job };
    assertActionAllowed(tx, job, user, 'sendMessage');
    if (existing) throw new ConflictError('duplicate_id', 'That message id is already in use.');
    await assertCanContact(tx, job);

    const attachment = attachmentId ? await findAttachment(tx, jobId, attachmentId) : null;
    const sentAt = clock.now();
    const [, [chat]] = await models.Chat.update(
      { lastSeq: tx.sequelize.literal('"lastSeq" + 1'), lastActivityAt: sentAt },
      { where: { jobId }, returning: true, transaction },
    );
    const columns = {
      id,
      jobId,
      senderId: user.id,
      seq: chat.lastSeq,
      body,
      attachmentPath: attachment?.filePath,
      sentAt,
    };
    await models.Message.create(columns, { transaction, returning: false });

    const message = { ...columns, attachment };
    tx.emitEvent({ name: 'message:new', userIds: [job.clientId, job.notaryId], payload: message });
    await notifyRecipient(tx, job, message);
    return { message, job };
  });
