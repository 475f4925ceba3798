import { enqueueTask } from '../queue.js';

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
