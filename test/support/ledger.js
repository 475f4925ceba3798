import { auditLedger } from '@embossa/server/services/operator/audit.js';
import { jest } from '@jest/globals';
import { readBody } from './actors.js';
import { submitProviderPage } from './jobs.js';
import { sweepAt } from './tracking.js';

const SUM_PROVIDER_RECORDS = {
  text: `
    SELECT count(*) FILTER (WHERE status = 'pending') AS "openSheetCount",
      coalesce(sum("amountCents") FILTER (WHERE status = 'held' AND "expiresAt" > $1), 0) AS "heldCents",
      coalesce(sum("capturedCents" - "refundedCents"), 0) AS "chargedCents",
      (SELECT coalesce(sum("amountCents"), 0) FROM stand_in.transfers) AS "paidOutCents"
    FROM stand_in.holds`,
};

/** What the payment stand-in itself has recorded, over all cards and payout accounts. */
export const readProviderTotals = async ({ clock, context }) =>
  (await context.runStatement(SUM_PROVIDER_RECORDS, [clock.now()]))[0];

/** Asserts a clean audit, and provider totals that are zero except for those in `expected`. */
export async function expectLedger(server, expected) {
  expect(await auditLedger(server.context)).toEqual([]);
  expect(await readProviderTotals(server)).toEqual({
    openSheetCount: 0,
    heldCents: 0,
    chargedCents: 0,
    paidOutCents: 0,
    ...expected,
  });
}

/** Makes `method` reject, either "before" or "after" it takes effect. Returns the spy. */
export function failProviderMethod({ payments }, method, phase = 'before') {
  const callOriginal = payments[method];
  return jest.spyOn(payments, method).mockImplementation(async (request) => {
    if (phase === 'after') await callOriginal(request);
    throw new Error(`Injected failure ${phase} ${method}`);
  });
}

/** Advances to the renewal of `payment`, which the bank declines. */
export async function declineRenewal(server, payment) {
  const { reconcileAt } = await server.models.Payment.findByPk(payment.id);
  const renewal = jest
    .spyOn(server.payments, 'renewHold')
    .mockImplementation(server.payments.readHold);
  await sweepAt(server, reconcileAt);
  renewal.mockRestore();
}

export async function setUpPayouts(notary) {
  const { setupUrl } = await readBody(notary.post('/me/payout-account'));
  await submitProviderPage(setupUrl);
}

/** Runs the queued tasks, and returns the texts mailed to the operator. */
export async function listOperatorMail(server) {
  await server.runTasks();
  const query = new URLSearchParams({ to: server.config.operator.email });
  const { items } = await (await fetch(`${server.url}/dev/inbox?${query}`)).json();
  return items.map(({ text }) => text);
}
