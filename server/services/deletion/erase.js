import { col, Op } from 'sequelize';
import { endSessions } from '../accounts/sessions.js';
import { deleteFileRows, deleteFiles } from '../files/cleanup.js';
import { buildPartyFilter, lockJobs } from '../jobs/actions.js';
import { eraseUndisputedContent } from './jobContent.js';
import { findAccountIdToRetain } from './unpaidEarnings.js';

const DELETED_USER_NAME = 'Deleted account';

// These still matter to their recipients, so they lose the name and the typed document type
// instead of being deleted.
const ANONYMIZED_NOTIFICATIONS = {
  cancelled: { title: 'A signing was cancelled' },
  offer_declined: { title: 'Your offer has closed' },
  offer_withdrawn: { body: 'A notary is no longer offering on your job.' },
  payout_paid: {},
};

async function eraseNotifications({ models, transaction }, account, jobIds) {
  // Any notification about a client's job can quote its typed document type.
  const aboutAccount = account.role === 'client' ? { jobId: jobIds } : { actorId: account.id };
  const keptTypes = Object.keys(ANONYMIZED_NOTIFICATIONS);
  await models.Notification.destroy({
    where: {
      [Op.or]: [{ userId: account.id }, { ...aboutAccount, type: { [Op.notIn]: keptTypes } }],
    },
    transaction,
  });
  for (const [type, text] of Object.entries(ANONYMIZED_NOTIFICATIONS)) {
    await models.Notification.update(
      { ...text, actorId: null },
      { where: { ...aboutAccount, type }, transaction },
    );
  }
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
export async function eraseAccount(tx, account) {
  const { clock, models, transaction } = tx;
  const { id } = account;
  const jobs = await lockJobs(tx, buildPartyFilter(account));
  const jobIds = jobs.map((job) => job.id);
  const retainedPayoutAccountId = await findAccountIdToRetain(tx, account);

  await eraseUndisputedContent(tx, account, jobs);
  await eraseNotifications(tx, account, jobIds);
  await models.Review.update({ comment: null }, { where: { jobId: jobIds }, transaction });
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
