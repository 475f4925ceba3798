import { calculateRefund, getPartyCancelReason } from '@embossa/domain/cancellations.js';
import { formatMoney } from '@embossa/domain/money.js';
import { ConflictError } from '../../errors.js';
import { declineOffers } from '../offers/decline.js';
import { abandonAttempt } from '../payments/failures.js';
import { requestSettlement } from '../payments/settlementRequests.js';
import { applyAction, runJobAction } from './actions.js';

/** Ends the locked `job` as Cancelled, and unwinds its offers and its money. */
export async function applyCancellation(tx, job, actor, action, { cancelReason, note }) {
  const refund = calculateRefund(job, cancelReason);
  await declineOffers(tx, job, 'job_ended');
  await abandonAttempt(tx, { jobId: job.id }, 'unavailable');
  await applyAction(tx, job, actor, action, {
    changes: { cancelReason, isPaymentDue: false },
    data: { cancelReason, ...refund },
    note,
  });
  await requestSettlement(tx, job, refund);
}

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
