import { BOOKED_STATUSES, STATUS_LABELS } from '@embossa/domain/catalog.js';
import { formatMoney } from '@embossa/domain/money.js';
import { formatDay } from '@embossa/domain/timeFormat.js';
import { QueryTypes } from 'sequelize';
import { runTransaction } from '../../database/transactions.js';
import { ConflictError } from '../../errors.js';
import { lockOwnAccount } from '../accounts/users.js';
import { buildPartyFilter } from '../jobs/actions.js';
import { terminateUserJobs } from '../jobs/terminate.js';
import { withdrawAllOffers } from '../offers/withdraw.js';
import { findReadyAccountId } from '../payouts/payoutAccounts.js';
import { eraseAccount } from './erase.js';

// Includes jobs that have no payout yet because they are booked or their capture is pending.
const SUM_UNPAID_EARNINGS = `
  SELECT coalesce(sum(j."priceCents"), 0)::integer AS "owedCents"
  FROM jobs j LEFT JOIN payouts p ON p."jobId" = j.id
  WHERE j."notaryId" = $1 AND j.status <> 'cancelled'
    AND j."disputeStatus" IS DISTINCT FROM 'refunded' AND p.status IS DISTINCT FROM 'paid'`;

export const findBookedJob = ({ models, transaction }, user) =>
  models.Job.findOne({
    where: { ...buildPartyFilter(user), status: BOOKED_STATUSES },
    order: ['appointmentAt'],
    transaction,
  });

export async function assertNothingOwed({ sequelize, transaction }, user) {
  const [{ owedCents }] = await sequelize.query(SUM_UNPAID_EARNINGS, {
    bind: [user.id],
    type: QueryTypes.SELECT,
    transaction,
  });
  if (owedCents > 0) {
    throw new ConflictError(
      'payout_owed',
      `You have ${formatMoney(owedCents)} still to be paid. Set up a payout account first, or give the money up.`,
      { owedCents },
    );
  }
}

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
    if (!payoutAccountId && !forfeitPayouts) await assertNothingOwed(tx, account);
    await eraseAccount(tx, account, payoutAccountId);
  });
}
