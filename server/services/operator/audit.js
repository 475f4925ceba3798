import { addHours, hasPassed } from '@embossa/domain/instants.js';
import { Op } from 'sequelize';
import { PaymentProviderError } from '../../providers/payments.js';
import { getNetChargeCents, getTargetChargeCents } from '../payments/settlement.js';
import { LIST_LEDGER_VIOLATIONS } from './auditChecks.js';

const BATCH_SIZE = 20;
const STUCK_HOURS = 1;

async function* readBatches(Model, where) {
  let rows = [];
  do {
    const afterLast = rows.length > 0 && { id: { [Op.gt]: rows.at(-1).id } };
    rows = await Model.findAll({
      where: { ...where, ...afterLast },
      order: ['id'],
      limit: BATCH_SIZE,
    });
    yield rows;
  } while (rows.length === BATCH_SIZE);
}

// Reconciliation is still working on these, so the provider may rightly differ.
const isUnsettled = (payment) =>
  payment.reconcileAt !== null &&
  (payment.status !== 'held' || payment.settlementRequestedAt !== null);

async function findPaymentProblem({ clock, payments }, payment) {
  if (payment.reconcileAt && hasPassed(addHours(payment.reconcileAt, STUCK_HOURS), clock.now())) {
    return `payment ${payment.id} has been due for reconciliation since ${payment.reconcileAt.toISOString()}`;
  }
  if (isUnsettled(payment)) return null;

  const hold = await payments.readHold({ intentId: payment.providerIntentId });
  const expected =
    payment.status === 'held'
      ? `a hold of ${payment.amountCents}`
      : `a net charge of ${getTargetChargeCents(payment)}`;
  const actual = ['pending', 'held'].includes(hold.status)
    ? `${hold.status === 'held' ? 'a hold' : 'an open sheet'} of ${hold.amountCents}`
    : `a net charge of ${getNetChargeCents(hold)}`;
  return expected === actual
    ? null
    : `payment ${payment.id} expects ${expected} cents, but the provider has ${actual}`;
}

async function findPayoutProblem({ payments }, payout) {
  const { amountCents } = await payments.readPayout({ transferId: payout.providerTransferId });
  return amountCents === payout.amountCents
    ? null
    : `payout ${payout.id} is ${payout.amountCents} cents, but the provider sent ${amountCents}`;
}

async function compareWithProvider(context, batches, findProblem) {
  const compareRow = async (row) => {
    try {
      // The server keeps running during an audit, so a difference is confirmed on a fresh read.
      const problem =
        (await findProblem(context, row)) && (await findProblem(context, await row.reload()));
      return { jobId: row.jobId, problem };
    } catch (error) {
      if (!(error instanceof PaymentProviderError)) throw error;
      return { jobId: row.jobId, problem: `the provider returned no record for ${row.id}` };
    }
  };
  const differences = [];
  for await (const rows of batches) {
    differences.push(...(await Promise.all(rows.map(compareRow))).filter(({ problem }) => problem));
  }
  return differences;
}

/** Checks jobs, payments and payouts against each other and the provider. Returns the differences. */
export async function auditLedger(context) {
  const { Payment, Payout } = context.models;
  return [
    ...(await context.runStatement(LIST_LEDGER_VIOLATIONS)),
    ...(await compareWithProvider(context, readBatches(Payment), findPaymentProblem)),
    ...(await compareWithProvider(
      context,
      readBatches(Payout, { status: 'paid' }),
      findPayoutProblem,
    )),
  ];
}
