import { reconcilePayment } from './reconcile.js';

/** The job's payment that the provider holds or has settled, or null. */
export const findFundedPayment = ({ models, transaction }, job) =>
  models.Payment.findOne({
    where: { jobId: job.id, status: ['held', 'captured', 'refunded'] },
    transaction,
  });

/**
 * Records how much of the locked job's payment goes back to the client, and has the provider carry
 * that out once `tx` commits.
 */
export async function requestSettlement(tx, job, { refundedCents }) {
  const { clock, transaction } = tx;
  const payment = await findFundedPayment(tx, job);
  if (!payment) return;
  const now = clock.now();
  await payment.update(
    { refundedCents, settlementRequestedAt: now, reconcileAt: now },
    { transaction },
  );
  tx.runAfterCommit((context) => reconcilePayment(context, payment.id));
}
