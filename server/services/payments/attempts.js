import { addMinutes, hasPassed } from '@embossa/domain/instants.js';
import { PAYMENT_ATTEMPT_TTL_MINUTES } from '@embossa/domain/limits.js';
import { applyAction, canTakeAction, emitJobChange, SYSTEM } from '../jobs/actions.js';
import { notifyParties } from '../notifications/parties.js';
import { findBookingError, scheduleJob } from '../offers/schedule.js';
import { failPayments } from './failures.js';
import { buildHeldColumns } from './holds.js';
import { commitResult, postponeReconciliation } from './results.js';

const POLL_INTERVAL_MINUTES = 0.5;

async function failAttempt(tx, payment, job, failureReason) {
  await failPayments(tx, [payment], failureReason);
  emitJobChange(tx, job);
}

async function restorePayment(tx, payment, job, hold) {
  const now = tx.clock.now();
  const captureAtOnce = job.status === 'completed' && {
    settlementRequestedAt: now,
    reconcileAt: now,
  };
  await payment.update(
    { ...buildHeldColumns(hold), ...captureAtOnce },
    { transaction: tx.transaction },
  );
  await applyAction(tx, job, { id: job.clientId, role: 'client' }, 'payAgain', {
    changes: { isPaymentDue: false },
    data: { heldCents: payment.amountCents },
  });
}

async function applyApproval(tx, payment, job, hold) {
  if (job.isPaymentDue) return restorePayment(tx, payment, job, hold);

  const offer = await tx.models.Offer.findByPk(payment.offerId, { transaction: tx.transaction });
  if (!canTakeAction(tx, job, SYSTEM, 'schedule') || (await findBookingError(tx, job, offer))) {
    await notifyParties(tx, [{ job }], { type: 'hold_released', actor: SYSTEM });
    return failAttempt(tx, payment, job, 'unavailable');
  }
  await payment.update(buildHeldColumns(hold), { transaction: tx.transaction });
  await scheduleJob(tx, job, offer, payment);
}

/** Asks the provider for the outcome of a pending payment, and applies it. */
export async function resolveAttempt(context, payment) {
  const hold = await context.payments.readHold({ intentId: payment.providerIntentId });
  const now = context.clock.now();
  if (hold.status === 'held') {
    await commitResult(context, payment, (tx, current, job) =>
      applyApproval(tx, current, job, hold),
    );
  } else if (
    hold.status === 'pending' &&
    !hasPassed(addMinutes(payment.createdAt, PAYMENT_ATTEMPT_TTL_MINUTES), now)
  ) {
    await postponeReconciliation(context, payment, addMinutes(now, POLL_INTERVAL_MINUTES));
  } else {
    const failureReason = hold.status === 'refused' ? 'refused' : 'expired';
    await commitResult(context, payment, (tx, current, job) =>
      failAttempt(tx, current, job, failureReason),
    );
  }
}
