import { addDays } from '@embossa/domain/instants.js';
import { DISPUTED_CHAT_RETENTION_DAYS } from '@embossa/domain/limits.js';
import { col, Op } from 'sequelize';
import { runTransaction } from '../../database/transactions.js';
import { endSessions } from '../accounts/sessions.js';
import { deleteFileRows, deleteFiles } from '../files/cleanup.js';
import { buildPartyFilter, lockJobs } from '../jobs/actions.js';
import { processEach } from '../queue.js';

const DELETED_USER_NAME = 'Deleted account';

async function eraseChatContent(tx, userId, jobId) {
  await tx.models.Message.destroy({
    where: { senderId: userId, jobId },
    transaction: tx.transaction,
  });
  await deleteFileRows(tx, tx.models.SharedDoc, { uploaderId: userId, jobId });
}

async function eraseChats(tx, account, jobs) {
  const disputedJobIds = jobs
    .filter(({ disputeStatus }) => disputeStatus === 'open')
    .map(({ id }) => id);
  await eraseChatContent(tx, account.id, { [Op.notIn]: disputedJobIds });
  await tx.models.Chat.update(
    { purgeAt: addDays(tx.clock.now(), DISPUTED_CHAT_RETENTION_DAYS) },
    { where: { jobId: disputedJobIds, purgeAt: null }, transaction: tx.transaction },
  );
}

// Text that the other party wrote on a shared job is cleared too, since it can name this user.
async function eraseJobText({ models, transaction }, account, jobIds) {
  const onOwnJobs = { where: { jobId: jobIds }, transaction };
  await models.Review.update({ comment: null }, onOwnJobs);
  await models.Completion.update({ notes: null }, onOwnJobs);
  await models.JobEvent.update(
    { note: null },
    { where: { jobId: jobIds, note: { [Op.ne]: null } }, transaction },
  );
  await models.Notification.destroy({
    where: { [Op.or]: [{ userId: account.id }, { actorId: account.id }, { jobId: jobIds }] },
    transaction,
  });
}

async function eraseClientData({ models, transaction }, account, jobIds) {
  await models.Job.update(
    {
      documentType: col('documentCategory'),
      address: null,
      arrivalDetails: null,
      notes: null,
      idempotencyKey: null,
    },
    { where: { clientId: account.id }, transaction },
  );
  await models.Offer.update({ message: '' }, { where: { jobId: jobIds }, transaction });
}

async function eraseNotaryData(tx, account) {
  const { models, transaction } = tx;
  await models.Offer.update(
    { message: '', office: null },
    { where: { notaryId: account.id }, transaction },
  );
  await deleteFileRows(tx, models.CredentialDoc, { notaryId: account.id });
  await models.NotaryProfile.destroy({ where: { userId: account.id }, transaction });
}

/** Removes the personal data of the locked `account`. Amounts and dates stay for accounting. */
export async function eraseAccount(tx, account, retainedPayoutAccountId) {
  const { clock, models, transaction } = tx;
  const { id } = account;
  const jobs = await lockJobs(tx, buildPartyFilter(account));
  const jobIds = jobs.map((job) => job.id);

  await eraseChats(tx, account, jobs);
  await eraseJobText(tx, account, jobIds);
  await (account.role === 'client'
    ? eraseClientData(tx, account, jobIds)
    : eraseNotaryData(tx, account));
  await models.Report.update(
    { details: null },
    { where: { [Op.or]: [{ reporterId: id }, { reportedUserId: id }] }, transaction },
  );
  await models.Block.destroy({
    where: { [Op.or]: [{ blockerId: id }, { blockedId: id }] },
    transaction,
  });
  await endSessions(tx, { userId: id });
  if (account.photoPath) await deleteFiles(tx, [account.photoPath]);
  await account.update(
    {
      displayName: DELETED_USER_NAME,
      phone: null,
      email: null,
      photoPath: null,
      pushToken: null,
      alertChannel: 'none',
      retainedPayoutAccountId,
      deletedAt: clock.now(),
    },
    { transaction },
  );
}

/** Erases the chat content of deleted accounts that was retained for a dispute. */
export async function purgeRetainedChats(context) {
  const chats = await context.models.Chat.findAll({
    where: { purgeAt: { [Op.lte]: context.clock.now() } },
    include: 'job',
  });
  await processEach(context, chats, ({ job }) =>
    runTransaction(context, async (tx) => {
      const { models, transaction } = tx;
      const deletedUsers = await models.User.findAll({
        where: { id: [job.clientId, job.notaryId], deletedAt: { [Op.ne]: null } },
        transaction,
      });
      await eraseChatContent(
        tx,
        deletedUsers.map(({ id }) => id),
        job.id,
      );
      await models.Chat.update({ purgeAt: null }, { where: { jobId: job.id }, transaction });
    }),
  );
}
