import { auditLedger } from '@embossa/server/services/operator/audit.js';
import { jest } from '@jest/globals';
import { createCompletedJob, createScheduledJob } from '../../support/jobs.js';
import { failProviderMethod, setUpPayouts } from '../../support/ledger.js';
import { setUpServer } from '../../support/serverSuite.js';
import { sweepAt, takeAction } from '../../support/tracking.js';

const server = setUpServer();

async function expectProblemAfter(sql, job, expectedText) {
  expect(await auditLedger(server.context)).toEqual([]);

  await server.context.sequelize.query(sql);

  expect(await auditLedger(server.context)).toContainEqual({
    jobId: job.id,
    problem: expect.stringContaining(expectedText),
  });
}

test.each([
  ['DELETE FROM payments', 'booked job has no hold'],
  ['UPDATE payments SET "feeCents" = 799', 'feeCents is not the platform fee'],
  ['UPDATE payments SET "amountCents" = 8801', 'amountCents is not priceCents plus feeCents'],
  ['UPDATE jobs SET "isPaymentDue" = true', 'payment is due although one is funded'],
  [
    `UPDATE jobs SET status = 'cancelled', "cancelReason" = 'no_show', "endedAt" = now()`,
    'settlement does not match',
  ],
  [`UPDATE stand_in.holds SET status = 'released'`, 'expects a hold of 8800 cents'],
])('on a Scheduled job, the audit catches %s', async (sql, expectedText) => {
  const { job } = await createScheduledJob(server);

  await expectProblemAfter(sql, job, expectedText);
});

test.each([
  ['DELETE FROM payments', 'completed job has no payment'],
  ['DELETE FROM payouts', 'captured payment has no payout'],
  ['UPDATE payments SET "refundedCents" = 1', 'refundedCents does not match the ending'],
  [`UPDATE payments SET status = 'refunded'`, 'payout has no captured payment'],
  ['UPDATE payouts SET "amountCents" = 8800', 'payout differs from the accepted offer'],
  [`UPDATE jobs SET "disputeStatus" = 'open'`, 'paid before the dispute period ended'],
  ['UPDATE stand_in.holds SET "capturedCents" = 8799', 'the provider has a net charge of 8799'],
  ['UPDATE stand_in.transfers SET "amountCents" = 8001', 'the provider sent 8001'],
  ['DELETE FROM stand_in.holds', 'the provider returned no record'],
])('on a paid-out job, the audit catches %s', async (sql, expectedText) => {
  const { notary, job } = await createCompletedJob(server);
  await setUpPayouts(notary);
  await sweepAt(server, job.payout.payableAt);

  await expectProblemAfter(sql, job, expectedText);
});

test('the audit reports a refund that has been stuck for an hour', async () => {
  const { client, job } = await createScheduledJob(server);
  failProviderMethod(server, 'releaseHold');
  await takeAction(client, job, 'cancel');

  await sweepAt(server, server.clock.now(), 60);

  expect(await auditLedger(server.context)).toEqual([
    { jobId: job.id, problem: expect.stringContaining('due for reconciliation since') },
  ]);
});

test('the audit reports a release that the provider keeps answering but not making', async () => {
  const { client, job } = await createScheduledJob(server);
  jest.spyOn(server.payments, 'releaseHold').mockImplementation(server.payments.readHold);
  await takeAction(client, job, 'cancel');

  await sweepAt(server, server.clock.now(), 60);

  expect(await auditLedger(server.context)).toMatchObject([{ jobId: job.id }]);
});

test('a job that is cancelled while the audit runs is no difference', async () => {
  const { client, job } = await createScheduledJob(server);
  jest.spyOn(server.payments, 'readHold').mockImplementationOnce(async (request) => {
    await takeAction(client, job, 'cancel');
    return server.payments.readHold(request);
  });

  expect(await auditLedger(server.context)).toEqual([]);
});
