import { calculateRefund, getPartyCancelReason } from '@embossa/domain/cancellations.js';
import { formatMoney } from '@embossa/domain/money.js';
import { ConflictError } from '../../errors.js';
import { declineOffers } from '../offers/decline.js';
import { abandonAttempts } from '../payments/failures.js';
import { requestSettlement } from '../payments/settlementRequests.js';
import { applyActions, runJobAction } from './actions.js';

/** Ends each locked `{ job, cancelReason, note? }` as Cancelled, and unwinds its offers and its money. */
export async function applyCancellations(tx, cancellations, actor, action) {
  const jobs = cancellations.map(({ job }) => job);
  const updates = cancellations.map(({ job, cancelReason, note }) => ({
    job,
    changes: { cancelReason, isPaymentDue: false },
    data: { cancelReason, ...calculateRefund(job, cancelReason) },
    note,
  }));
  await declineOffers(tx, jobs, 'job_ended');
  await abandonAttempts(tx, { jobId: jobs.map(({ id }) => id) }, 'unavailable');
  await applyActions(tx, updates, actor, action);
  for (const { job, data } of updates)
    if (job.acceptedOfferId) await requestSettlement(tx, job, data);
}

export const applyCancellation = (tx, job, actor, action, details) =>
  applyCancellations(tx, [{ job, ...details }], actor, action);

/** `expectedRefundCents` is the refund that the user confirmed, in case a deadline passed since. */
export const cancelJob = (context, user, jobId, { reason, expectedRefundCents }) =>
  runJobAction(context, user, jobId, 'cancel', (tx, job) => {
    const cancelReason = getPartyCancelReason(job, user.role, tx.clock.now());
    const { refundedCents } = calculateRefund(job, cancelReason);
    if (expectedRefundCents !== undefined && expectedRefundCents !== refundedCents) {
      throw new ConflictError(
        'refund_changed',
        `The refund is now ${formatMoney(refundedCents)}. Check it and confirm again.`,
      );
    }
    return applyCancellation(tx, job, user, 'cancel', { cancelReason, note: reason });
  });

export const reportNoShow = (context, user, jobId) =>
  runJobAction(context, user, jobId, 'reportNoShow', (tx, job) =>
    applyCancellation(tx, job, user, 'reportNoShow', { cancelReason: 'no_show' }),
  );

export const reportIncomplete = (context, user, jobId, { cause, reason }) =>
  runJobAction(context, user, jobId, 'reportIncomplete', (tx, job) =>
    applyCancellation(tx, job, user, 'reportIncomplete', { cancelReason: cause, note: reason }),
  );
