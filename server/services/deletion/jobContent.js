import { addDays } from '@embossa/domain/instants.js';
import { DISPUTED_CHAT_RETENTION_DAYS } from '@embossa/domain/limits.js';
import { Op } from 'sequelize';
import { runTransaction } from '../../database/transactions.js';
import { deleteFileRows } from '../files/cleanup.js';
import { lockJob } from '../jobs/actions.js';
import { processEach } from '../queue.js';

// The other party's timeline and completion notes are cleared too, since they can name the user.
async function eraseJobContent(tx, userIds, jobIds) {
  const { models, transaction } = tx;
  await models.Message.destroy({ where: { senderId: userIds, jobId: jobIds }, transaction });
  await deleteFileRows(tx, models.SharedDoc, { uploaderId: userIds, jobId: jobIds });
  await models.Completion.update({ notes: null }, { where: { jobId: jobIds }, transaction });
  await models.JobEvent.update(
    { note: null },
    { where: { jobId: jobIds, note: { [Op.ne]: null } }, transaction },
  );
}

/** Erases the messages, files and notes on `jobs`, except the evidence of an open dispute. */
export async function eraseUndisputedContent(tx, account, jobs) {
  const listJobIds = (isMatch) => jobs.filter(isMatch).map(({ id }) => id);
  const disputedIds = listJobIds(({ disputeStatus }) => disputeStatus === 'open');
  const undisputedIds = listJobIds(({ disputeStatus }) => disputeStatus !== 'open');
  await eraseJobContent(tx, [account.id], undisputedIds);
  await tx.models.Chat.update(
    { purgeAt: addDays(tx.clock.now(), DISPUTED_CHAT_RETENTION_DAYS) },
    { where: { jobId: disputedIds, purgeAt: null }, transaction: tx.transaction },
  );
}

async function purgeRetainedChat(tx, jobId) {
  const { models, transaction } = tx;
  // Under the lock, the second party's deletion is either seen here or sets purgeAt again.
  const job = await lockJob(tx, jobId);
  const deletedUsers = await models.User.findAll({
    attributes: ['id'],
    where: { id: [job.clientId, job.notaryId], deletedAt: { [Op.ne]: null } },
    transaction,
  });
  const deletedUserIds = deletedUsers.map(({ id }) => id);
  await eraseJobContent(tx, deletedUserIds, [jobId]);
  await models.Chat.update({ purgeAt: null }, { where: { jobId }, transaction });
}

/** Erases what eraseUndisputedContent kept, once the dispute is settled or its retention ends. */
export async function purgeRetainedChats(context) {
  const jobs = await context.models.Chat.findAll({
    attributes: [['jobId', 'id']],
    where: { purgeAt: { [Op.lte]: context.clock.now() } },
    raw: true,
  });
  await processEach(context, jobs, ({ id }) =>
    runTransaction(context, (tx) => purgeRetainedChat(tx, id)),
  );
}
