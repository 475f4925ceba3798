import { Op } from 'sequelize';
import { applyAction, OPERATOR, runJobAction } from '../jobs/actions.js';
import { notifyOperator } from '../queue.js';
import { abandonAttempts } from './failures.js';
import { findFundedPayment, requestSettlement } from './settlementRequests.js';

export const disputeJob = (context, user, jobId, { reason }) =>
  runJobAction(context, user, jobId, 'dispute', async (tx, job) => {
    await applyAction(tx, job, user, 'dispute', {
      changes: { disputeStatus: 'open' },
      note: reason,
    });
    await notifyOperator(tx, 'A client disputed a job', `job ${jobId}`);
  });

/** `disputeStatus` is "refunded" to give everything back, or "rejected" to let the charge stand. */
export const resolveDispute = (context, jobId, disputeStatus) =>
  runJobAction(context, OPERATOR, jobId, 'resolveDispute', async (tx, job) => {
    const { clock, models, transaction } = tx;
    const isRefunded = disputeStatus === 'refunded';
    const payment = await findFundedPayment(tx, job);
    const refundedCents = isRefunded && payment ? payment.amountCents : 0;
    await applyAction(tx, job, OPERATOR, 'resolveDispute', {
      changes: { disputeStatus, isPaymentDue: job.isPaymentDue && !isRefunded },
      data: { disputeStatus, refundedCents },
    });
    await models.Chat.update(
      { purgeAt: clock.now() },
      { where: { jobId, purgeAt: { [Op.ne]: null } }, transaction },
    );
    if (!isRefunded) return;
    await models.Payout.destroy({ where: { jobId, status: 'pending' }, transaction });
    await abandonAttempts(tx, { jobId }, 'unavailable');
    await requestSettlement(tx, job, { refundedCents });
  });
