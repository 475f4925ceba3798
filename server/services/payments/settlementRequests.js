import { reconcilePayment } from './reconcile.js';

/**
 * Records how much of the locked job's payment goes back to the client, and has the provider carry
 * that out once `tx` commits.
 */
export async function requestSettlement(tx, job, { refundedCents }) {
  const { clock, models, transaction } = tx;
  const payment = await models.Payment.findOne({
    where: { jobId: job.id, status: ['held', 'captured', 'refunded'] },
    transaction,
  });
  if (!payment) return;
  const now = clock.now();
  await payment.update(
    { refundedCents, settlementRequestedAt: now, reconcileAt: now },
    { transaction },
  );
  tx.runAfterCommit((context) => reconcilePayment(context, payment.id));
}
