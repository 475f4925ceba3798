import { BOOKED_STATUSES } from '@embossa/domain/catalog.js';
import { describeDeletionRefusal } from '@embossa/domain/deletion.js';
import { runTransaction } from '../../database/transactions.js';
import { ConflictError } from '../../errors.js';
import { lockOwnAccount } from '../accounts/users.js';
import { buildPartyFilter } from '../jobs/actions.js';
import { terminateUserJobs } from '../jobs/terminate.js';
import { withdrawAllOffers } from '../offers/withdraw.js';
import { findReadyAccountId } from '../payouts/payoutAccounts.js';
import { eraseAccount } from './erase.js';
import { resolveUnpayableEarnings } from './unpaidEarnings.js';

export const findBookedJob = ({ models, transaction }, user) =>
  models.Job.findOne({
    where: { ...buildPartyFilter(user), status: BOOKED_STATUSES },
    order: ['appointmentAt'],
    transaction,
  });

/** Stops new bookings: withdraws the account's pending offers and cancels its Open jobs. */
export async function closeListings(tx, account) {
  await withdrawAllOffers(tx, account);
  await terminateUserJobs(tx, account, ['open']);
}

export async function deleteAccount(context, user, { forfeitPayouts }) {
  const payoutAccountId = await findReadyAccountId(context, user.id);
  await runTransaction(context, async (tx) => {
    const account = await lockOwnAccount(tx, user);
    // Closed first, so that no job can become booked after the check below.
    await closeListings(tx, account);
    const job = await findBookedJob(tx, account);
    if (job) {
      const { code, message, jobId } = describeDeletionRefusal(job);
      throw new ConflictError(code, message, { jobId });
    }
    if (!payoutAccountId) await resolveUnpayableEarnings(tx, account, { forfeitPayouts });
    await eraseAccount(tx, account);
  });
}
