import { BOOKED_STATUSES } from '@embossa/domain/catalog.js';
import { runTransaction } from '../../database/transactions.js';
import { NotFoundError } from '../../errors.js';
import { endSessions } from '../accounts/sessions.js';
import { findUser, lockExistingAccount, lockUser } from '../accounts/users.js';
import { deleteFileRows, deleteFiles } from '../files/cleanup.js';
import { canTakeAction, lockJob, OPERATOR } from '../jobs/actions.js';
import { applyCancellation } from '../jobs/cancel.js';
import { terminateUserJobs } from '../jobs/terminate.js';
import { withdrawAllOffers } from '../offers/withdraw.js';

const REPORT_TARGETS = {
  job: {
    readContent: ({ models }, id) =>
      models.Job.findByPk(id, { attributes: ['documentType', 'notes', 'status'] }),
    async removeContent(tx, id) {
      const { models, transaction } = tx;
      const job = await lockJob(tx, id);
      // Notaries who offered can still open a cancelled job, and notifications quote its type.
      await job.update({ documentType: job.documentCategory, notes: null }, { transaction });
      await models.Notification.destroy({ where: { jobId: id }, transaction });
      if (canTakeAction(tx, job, OPERATOR, 'terminate'))
        await applyCancellation(tx, job, OPERATOR, 'terminate', {
          cancelReason: 'operator_cancelled',
        });
    },
  },
  profile: {
    async readContent(context, id) {
      const { displayName, photoPath, notaryProfile } = await findUser(context, id);
      return { displayName, photoPath, bio: notaryProfile?.bio };
    },
    async removeContent(tx, id) {
      const { transaction } = tx;
      const user = await lockUser(tx, id);
      if (user.photoPath) await deleteFiles(tx, [user.photoPath]);
      await user.update({ photoPath: null }, { transaction });
      await user.notaryProfile?.update({ bio: null }, { transaction });
    },
  },
  review: {
    readContent: ({ models }, id) =>
      models.Review.findByPk(id, { attributes: ['stars', 'comment'] }),
    removeContent: ({ models, transaction }, id) =>
      models.Review.update({ comment: null }, { where: { id }, transaction }),
  },
  message: {
    readContent: ({ models }, id) =>
      models.Message.findByPk(id, { attributes: ['jobId', 'body', 'attachmentPath'] }),
    async removeContent(tx, id) {
      const { models, transaction } = tx;
      const message = await models.Message.findByPk(id, { transaction });
      if (!message) return;
      await message.destroy({ transaction });
      await models.Notification.destroy({
        where: { jobId: message.jobId, actorId: message.senderId, type: 'message' },
        transaction,
      });
      if (message.attachmentPath)
        await deleteFileRows(tx, models.SharedDoc, {
          filePath: message.attachmentPath,
          uploaderId: message.senderId,
        });
    },
  },
};

export async function listOpenReports(context) {
  const reports = await context.models.Report.findAll({
    where: { resolvedAt: null },
    order: ['createdAt'],
    raw: true,
  });
  return Promise.all(
    reports.map(async (report) => ({
      ...report,
      content: await REPORT_TARGETS[report.targetType].readContent(context, report.targetId),
    })),
  );
}

export const resolveReport = (context, reportId, { removeContent }) =>
  runTransaction(context, async (tx) => {
    const { clock, models, transaction } = tx;
    const report = await models.Report.findOne({
      where: { id: reportId, resolvedAt: null },
      transaction,
    });
    if (!report) throw new NotFoundError('report');
    if (removeContent) await REPORT_TARGETS[report.targetType].removeContent(tx, report.targetId);
    await report.update({ resolvedAt: clock.now() }, { transaction });
  });

async function setSuspension(tx, userId, suspendedAt) {
  const account = await lockExistingAccount(tx, userId);
  return account.update({ suspendedAt, pushToken: null }, { transaction: tx.transaction });
}

export const suspendAccount = (context, userId) =>
  runTransaction(context, async (tx) => {
    const account = await setSuspension(tx, userId, tx.clock.now());
    await endSessions(tx, { userId });
    await withdrawAllOffers(tx, account);
    await terminateUserJobs(tx, account, ['open', ...BOOKED_STATUSES]);
  });

export const reinstateAccount = (context, userId) =>
  runTransaction(context, async (tx) => {
    await setSuspension(tx, userId, null);
  });

/** `contact` is `{ phone }` or `{ email }`. It matches at most one account of each role. */
export const findAccounts = ({ models }, contact) =>
  models.User.findAll({
    attributes: ['id', 'role', 'displayName', 'createdAt', 'suspendedAt', 'deletionRequestedAt'],
    where: contact,
    order: ['role'],
  });
