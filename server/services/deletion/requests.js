import { BOOKED_STATUSES } from '@embossa/domain/catalog.js';
import { getDeletionUndoDeadline } from '@embossa/domain/deadlines.js';
import { addDays, hasPassed } from '@embossa/domain/instants.js';
import { DELETION_FORCE_DAYS, DELETION_UNDO_DAYS } from '@embossa/domain/limits.js';
import { Op } from 'sequelize';
import { runTransaction } from '../../database/transactions.js';
import { ConflictError, NotFoundError } from '../../errors.js';
import { findUser, lockExistingAccount, lockOwnAccount, lockUser } from '../accounts/users.js';
import { terminateUserJobs } from '../jobs/terminate.js';
import { findReadyAccountId } from '../payouts/payoutAccounts.js';
import { processEach } from '../queue.js';
import { closeListings, findBookedJob } from './deleteAccount.js';
import { eraseAccount } from './erase.js';
import { clearRetainedAccountIds, resolveUnpayableEarnings } from './unpaidEarnings.js';

const isPastUndoDeadline = (account, now) =>
  account.deletionRequestedAt !== null && hasPassed(getDeletionUndoDeadline(account), now);

async function recordRequest(tx, account, { payoutAccountId, forfeitPayouts }) {
  if (account.deletionRequestedAt) return account;
  await closeListings(tx, account);
  if (!payoutAccountId) await resolveUnpayableEarnings(tx, account, { forfeitPayouts });
  return account.update({ deletionRequestedAt: tx.clock.now() }, { transaction: tx.transaction });
}

export async function requestDeletion(context, user, { forfeitPayouts }) {
  const payoutAccountId = await findReadyAccountId(context, user.id);
  return runTransaction(context, async (tx) =>
    recordRequest(tx, await lockOwnAccount(tx, user), { payoutAccountId, forfeitPayouts }),
  );
}

/** For a person who can't sign in to ask, because they are suspended or have lost their phone. */
export async function requestDeletionAsOperator(context, userId, { forfeitPayouts }) {
  if (!(await findUser(context, userId))) throw new NotFoundError('account');
  const payoutAccountId = await findReadyAccountId(context, userId);
  await runTransaction(context, async (tx) =>
    recordRequest(tx, await lockExistingAccount(tx, userId), { payoutAccountId, forfeitPayouts }),
  );
}

export const undoDeletionRequest = (context, user) =>
  runTransaction(context, async (tx) => {
    const account = await lockOwnAccount(tx, user);
    if (isPastUndoDeadline(account, tx.clock.now())) {
      throw new ConflictError(
        'undo_expired',
        `A deletion request can be undone for ${DELETION_UNDO_DAYS} days only.`,
      );
    }
    return account.update({ deletionRequestedAt: null }, { transaction: tx.transaction });
  });

const completeDeletionRequest = (context, userId) =>
  runTransaction(context, async (tx) => {
    const account = await lockUser(tx, userId);
    const now = tx.clock.now();
    if (account.deletedAt || !isPastUndoDeadline(account, now)) return;
    if (hasPassed(addDays(account.deletionRequestedAt, DELETION_FORCE_DAYS), now))
      await terminateUserJobs(tx, account, BOOKED_STATUSES);
    if (!(await findBookedJob(tx, account))) await eraseAccount(tx, account);
  });

export async function completeDueDeletions(context) {
  const users = await context.models.User.findAll({
    attributes: ['id'],
    where: {
      deletedAt: null,
      deletionRequestedAt: { [Op.lte]: addDays(context.clock.now(), -DELETION_UNDO_DAYS) },
    },
  });
  await processEach(context, users, ({ id }) => completeDeletionRequest(context, id));
  await clearRetainedAccountIds(context);
}
