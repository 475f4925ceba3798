import { saveRows } from '../../database/saveRows.js';
import { applyAction, SYSTEM } from '../jobs/actions.js';
import { enqueueTasks, notifyOperator } from '../queue.js';

/** Marks `payments` failed. Reconciliation then releases whatever the provider holds for them. */
export async function failPayments(tx, payments, failureReason) {
  for (const payment of payments)
    payment.set({ status: 'failed', failureReason, reconcileAt: tx.clock.now() });
  await saveRows(tx, tx.models.Payment, payments);
  await enqueueTasks(
    tx,
    'reconcilePayment',
    payments.map(({ id }) => ({ paymentId: id })),
  );
}

/** Fails the pending attempts that match `where`. Their jobs must be locked. */
export async function abandonAttempts(tx, where, failureReason) {
  const attempts = await tx.models.Payment.findAll({
    where: { ...where, status: 'pending' },
    transaction: tx.transaction,
  });
  await failPayments(tx, attempts, failureReason);
}

/** Asks the client of the locked `job` to pay again. Unpaid finished work concerns the operator too. */
export async function requestPaymentAgain(tx, job) {
  await applyAction(tx, job, SYSTEM, 'requestPayment', { changes: { isPaymentDue: true } });
  if (job.status === 'completed')
    await notifyOperator(tx, 'A completed job is unpaid', `job ${job.id}`);
}
