import { BOOKED_STATUSES, STATUS_LABELS } from '@embossa/domain/catalog.js';
import { formatDay } from '@embossa/domain/timeFormat.js';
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
      const status = STATUS_LABELS[job.status].toLowerCase();
      const message = `Your ${job.documentType} job on ${formatDay(job.appointmentAt, job.timeZone)} is still ${status}. It has to be completed or cancelled before you can delete your account.`;
      throw new ConflictError('active_job', message, { jobId: job.id });
    }
    if (!payoutAccountId) await resolveUnpayableEarnings(tx, account, { forfeitPayouts });
    await eraseAccount(tx, account);
  });
}
