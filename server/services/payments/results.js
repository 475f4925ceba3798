import { toMillis } from '@embossa/domain/instants.js';
import { runTransaction } from '../../database/transactions.js';
import { lockJob } from '../jobs/actions.js';

const getStateKey = ({ status, refundedCents, settlementRequestedAt, holdExpiresAt }) =>
  [status, refundedCents, toMillis(settlementRequestedAt), toMillis(holdExpiresAt)].join();

/**
 * Stores the result of a provider call by running `work(tx, currentPayment, job)` under the job's
 * lock. If the payment changed during the call, the result is stale and `work` is skipped.
 */
export const commitResult = (context, payment, work) =>
  runTransaction(context, async (tx) => {
    const job = await lockJob(tx, payment.jobId);
    const current = await tx.models.Payment.findByPk(payment.id, { transaction: tx.transaction });
    if (current.reconcileAt && getStateKey(current) === getStateKey(payment))
      await work(tx, current, job);
  });

export const postponeReconciliation = (context, payment, reconcileAt) =>
  commitResult(context, payment, ({ transaction }, current) =>
    current.update({ reconcileAt }, { transaction }),
  );
