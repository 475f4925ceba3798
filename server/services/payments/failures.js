import { applyAction, SYSTEM } from '../jobs/actions.js';
import { enqueueTask, notifyOperator } from '../queue.js';

/** Marks `payment` failed. Reconciliation then releases whatever the provider holds for it. */
export async function failPayment(tx, payment, failureReason) {
  await payment.update(
    { status: 'failed', failureReason, reconcileAt: tx.clock.now() },
    { transaction: tx.transaction },
  );
  await enqueueTask(tx, 'reconcilePayment', { paymentId: payment.id });
}

/** Fails the pending attempt that matches `where`, if there is one. Its job must be locked. */
export async function abandonAttempt(tx, where, failureReason) {
  const attempt = await tx.models.Payment.findOne({
    where: { ...where, status: 'pending' },
    transaction: tx.transaction,
  });
  if (attempt) await failPayment(tx, attempt, failureReason);
}

/** Asks the client of the locked `job` to pay again. Unpaid finished work concerns the operator too. */
export async function requestPaymentAgain(tx, job) {
  await applyAction(tx, job, SYSTEM, 'requestPayment', { changes: { isPaymentDue: true } });
  if (job.status === 'completed')
    await notifyOperator(tx, 'A completed job is unpaid', `job ${job.id}`);
}
