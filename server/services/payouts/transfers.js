import { formatMoney } from '@embossa/domain/money.js';
import { runTransaction } from '../../database/transactions.js';
import { findUser } from '../accounts/users.js';
import { lockJob } from '../jobs/actions.js';
import { createNotifications } from '../notifications/create.js';
import { processEach } from '../queue.js';
import { findReadyAccountId } from './payoutAccounts.js';

const LIST_DUE = {
  name: 'list-due-payouts',
  text: `
    SELECT payouts.id, "jobId", "notaryId", "amountCents"
    FROM payouts JOIN users u ON u.id = "notaryId" LEFT JOIN notary_profiles p ON p."userId" = u.id
    WHERE status = 'pending' AND "payableAt" <= $1
      AND coalesce(p."payoutAccountId", u."retainedPayoutAccountId") IS NOT NULL`,
};

// Checked under the job's lock, so a dispute filed just before the deadline is seen.
const isPayable = (context, { id, jobId }) =>
  runTransaction(context, async (tx) => {
    const job = await lockJob(tx, jobId);
    return (
      job.disputeStatus !== 'open' &&
      (await tx.models.Payout.count({
        where: { id, status: 'pending' },
        transaction: tx.transaction,
      })) > 0
    );
  });

async function recordTransfer(tx, { id, jobId, notaryId, amountCents }, providerTransferId) {
  const [updatedCount] = await tx.models.Payout.update(
    { status: 'paid', paidAt: tx.clock.now(), providerTransferId },
    { where: { id, status: 'pending' }, transaction: tx.transaction },
  );
  if (updatedCount === 0 || (await findUser(tx, notaryId)).deletedAt) return;
  await createNotifications(tx, [
    {
      userIds: [notaryId],
      jobId,
      type: 'payout_paid',
      title: `${formatMoney(amountCents)} paid out`,
      body: "It's on its way to your payout account.",
    },
  ]);
}

async function sendPayout(context, payout) {
  const accountId = await findReadyAccountId(context, payout.notaryId);
  if (!accountId || !(await isPayable(context, payout))) return;
  const { transferId } = await context.payments.sendPayout({
    accountId,
    amountCents: payout.amountCents,
    idempotencyKey: `payout:${payout.id}`,
  });
  await runTransaction(context, (tx) => recordTransfer(tx, payout, transferId));
}

export async function sendDuePayouts(context) {
  const payouts = await context.runStatement(LIST_DUE, [context.clock.now()]);
  await processEach(context, payouts, (payout) => sendPayout(context, payout));
}
