import { getDisputeDeadline } from '@embossa/domain/deadlines.js';
import { addHours, addMinutes, hasPassed } from '@embossa/domain/instants.js';
import { CAPTURE_RETRY_HOURS } from '@embossa/domain/limits.js';
import { PaymentProviderError } from '../../providers/payments.js';
import { emitJobChange } from '../jobs/actions.js';
import { notifyOperator } from '../queue.js';
import { failPayments, requestPaymentAgain } from './failures.js';
import { commitResult, postponeReconciliation } from './results.js';

const CAPTURE_RETRY_INTERVAL_MINUTES = 1;

/** What the provider must have charged, net of refunds, once `payment` is settled. */
export const getTargetChargeCents = (payment) =>
  payment.status === 'failed' ? 0 : payment.amountCents - payment.refundedCents;

export const getNetChargeCents = (hold) => hold.capturedCents - hold.refundedCents;

// A failed capture call may still have succeeded, so the hold is read again to find out.
async function captureHold({ payments }, payment, amountCents) {
  const intentId = payment.providerIntentId;
  try {
    return await payments.captureHold({
      intentId,
      amountCents,
      idempotencyKey: `capture:${payment.id}`,
    });
  } catch (error) {
    if (!(error instanceof PaymentProviderError)) throw error;
    return payments.readHold({ intentId });
  }
}

/** Makes the one provider call that moves the hold toward `targetCents`, and returns the hold. */
async function adjustHold(context, payment, targetCents) {
  const { payments } = context;
  const intentId = payment.providerIntentId;
  const hold = await payments.readHold({ intentId });
  const excessCents = getNetChargeCents(hold) - targetCents;
  if (excessCents > 0) {
    return payments.refundCharge({
      intentId,
      amountCents: excessCents,
      idempotencyKey: `refund:${payment.id}:${targetCents}`,
    });
  }
  if (targetCents === 0 && ['pending', 'held'].includes(hold.status)) {
    return payments.releaseHold({ intentId, idempotencyKey: `release:${payment.id}` });
  }
  return hold.status === 'held' ? captureHold(context, payment, targetCents) : hold;
}

async function recordSettlement(tx, payment, job) {
  const { models, transaction } = tx;
  if (payment.status === 'failed') return payment.update({ reconcileAt: null }, { transaction });

  await payment.update(
    { status: payment.refundedCents > 0 ? 'refunded' : 'captured', reconcileAt: null },
    { transaction },
  );
  if (payment.status === 'captured') {
    await models.Payout.create(
      {
        jobId: job.id,
        notaryId: job.notaryId,
        amountCents: job.priceCents,
        earnedAt: job.endedAt,
        payableAt: getDisputeDeadline(job),
      },
      { transaction },
    );
  }
  emitJobChange(tx, job);
}

// An uncollected cancellation fee is written off. A completed job must be paid again.
async function recordCaptureFailure(tx, payment, job) {
  await failPayments(tx, [payment], 'capture_failed');
  if (job.status === 'completed') await requestPaymentAgain(tx, job);
  else await notifyOperator(tx, 'A cancellation fee could not be captured', `job ${job.id}`);
}

/** Captures, releases or refunds until the provider has charged exactly the payment's target. */
export async function settlePayment(context, payment) {
  const targetCents = getTargetChargeCents(payment);
  const hold = await adjustHold(context, payment, targetCents);
  const now = context.clock.now();
  const isOpen = ['pending', 'held'].includes(hold.status);
  const shortfallCents = targetCents - getNetChargeCents(hold);

  // An unfinished release or refund matches neither branch. It stays due, so the audit sees its age.
  if (!isOpen && shortfallCents === 0) {
    await commitResult(context, payment, recordSettlement);
  } else if (shortfallCents > 0) {
    const retryDeadline = addHours(payment.settlementRequestedAt, CAPTURE_RETRY_HOURS);
    await (isOpen && !hasPassed(retryDeadline, now)
      ? postponeReconciliation(context, payment, addMinutes(now, CAPTURE_RETRY_INTERVAL_MINUTES))
      : commitResult(context, payment, recordCaptureFailure));
  }
}
