import { listNotifications } from '../../support/accounts.js';
import { createScheduledJob, createStartedJob, payForOffer, readJob } from '../../support/jobs.js';
import { expectLedger, failProviderMethod, listOperatorMail } from '../../support/ledger.js';
import { setUpServer } from '../../support/serverSuite.js';
import { sweepAt, takeAction } from '../../support/tracking.js';

const DAY_MINUTES = 24 * 60;

const server = setUpServer();

async function completeWithFailingCapture(phase) {
  const scenario = await createStartedJob(server);
  const outage = failProviderMethod(server, 'captureHold', phase);
  const job = await takeAction(scenario.notary, scenario.job, 'complete', { journalEntries: 1 });
  return { ...scenario, job, outage };
}

test('a capture whose reply is lost charges once and creates the payout', async () => {
  const { job } = await completeWithFailingCapture('after');

  expect(job).toMatchObject({ payment: { status: 'captured' }, payout: { amountCents: 8000 } });
  await expectLedger(server, { chargedCents: 8800 });
});

describe('a failing capture', () => {
  let client, notary, job, offer, outage;

  beforeEach(async () => {
    ({ client, notary, job, offer, outage } = await completeWithFailingCapture('before'));
  });

  test('still completes the job, with no payout yet', () => {
    expect(job).toMatchObject({ status: 'completed', payment: { status: 'held' }, payout: null });
  });

  test('is retried for a day', async () => {
    await sweepAt(server, job.endedAt, DAY_MINUTES - 10);
    outage.mockRestore();

    await sweepAt(server, job.endedAt, DAY_MINUTES - 5);

    await expectLedger(server, { chargedCents: 8800 });
  });

  test('after a day asks the client to pay again, and tells the operator', async () => {
    await sweepAt(server, job.endedAt, DAY_MINUTES + 1);

    expect(await listNotifications(client, 'payment_due')).toHaveLength(1);
    expect(await listOperatorMail(server)).toEqual([expect.stringContaining(job.id)]);
    await expectLedger(server, { heldCents: 0 });
  });

  test('is made good by a new payment, which is captured at once', async () => {
    await sweepAt(server, job.endedAt, DAY_MINUTES + 1);
    outage.mockRestore();

    expect(await payForOffer(client, offer)).toMatchObject({ status: 'captured' });
    expect((await readJob(notary, job)).payout).toMatchObject({
      amountCents: 8000,
      earnedAt: job.endedAt,
    });
    await expectLedger(server, { chargedCents: 8800 });
  });
});

test.each([
  ['releaseHold', 'before', 48, 0],
  ['releaseHold', 'after', 48, 0],
  ['captureHold', 'before', 12, 800],
  ['readHold', 'before', 12, 800],
])(
  'a cancellation settles later if %s fails %s taking effect',
  async (method, phase, leadHours, chargedCents) => {
    const { client, job } = await createScheduledJob(server, { job: { leadHours } });
    const outage = failProviderMethod(server, method, phase);
    await takeAction(client, job, 'cancel');
    outage.mockRestore();

    await sweepAt(server, server.clock.now(), 2);

    expect((await readJob(client, job)).payment.status).toBe('refunded');
    await expectLedger(server, { chargedCents });
  },
);

test("a cancellation fee that can't be captured for a day is written off", async () => {
  const { client, job } = await createScheduledJob(server, { job: { leadHours: 12 } });
  failProviderMethod(server, 'captureHold');
  await takeAction(client, job, 'cancel');

  await sweepAt(server, server.clock.now(), DAY_MINUTES);

  expect(await readJob(client, job)).toMatchObject({ isPaymentDue: false });
  await expectLedger(server, { heldCents: 0, chargedCents: 0 });
});
