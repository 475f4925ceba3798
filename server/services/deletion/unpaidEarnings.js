import { formatMoney } from '@embossa/domain/money.js';
import { ConflictError } from '../../errors.js';

// Includes jobs that have no payout yet because they are booked or their capture is pending.
const selectOwedCents = (notaryIdExpression) => `(
  SELECT coalesce(sum(j."priceCents"), 0)::integer
  FROM jobs j LEFT JOIN payouts p ON p."jobId" = j.id
  WHERE j."notaryId" = ${notaryIdExpression} AND j.status <> 'cancelled'
    AND j."disputeStatus" IS DISTINCT FROM 'refunded' AND p.status IS DISTINCT FROM 'paid')`;

const READ_OWED_CENTS = `SELECT ${selectOwedCents('$1')} AS "owedCents"`;

const CLEAR_RETAINED_ACCOUNT_IDS = `
  UPDATE users u SET "retainedPayoutAccountId" = NULL
  WHERE "retainedPayoutAccountId" IS NOT NULL AND ${selectOwedCents('u.id')} = 0`;

const readOwedCents = async ({ sequelize, transaction }, account) =>
  (await sequelize.query(READ_OWED_CENTS, { bind: [account.id], plain: true, transaction }))
    .owedCents;

/** For an `account` that the provider can't pay: throws unless nothing is owed or it is forfeited. */
export async function resolveUnpayableEarnings(tx, account, { forfeitPayouts }) {
  const owedCents = await readOwedCents(tx, account);
  if (owedCents === 0) return;
  if (!forfeitPayouts) {
    throw new ConflictError(
      'payout_owed',
      `You have ${formatMoney(owedCents)} still to be paid. Set up a payout account first, or give the money up.`,
      { owedCents },
    );
  }
  // An unfinished payout account would otherwise be retained for a payout that is never sent.
  await account.notaryProfile.update({ payoutAccountId: null }, { transaction: tx.transaction });
}

/** The payout account that must outlive the deleted `account`, or null if nothing is owed. */
export const findAccountIdToRetain = async (tx, account) =>
  (await readOwedCents(tx, account)) > 0 ? account.notaryProfile.payoutAccountId : null;

/** Unlinks deleted notaries from their payout accounts once nothing more is owed to them. */
export const clearRetainedAccountIds = ({ sequelize }) =>
  sequelize.query(CLEAR_RETAINED_ACCOUNT_IDS);
