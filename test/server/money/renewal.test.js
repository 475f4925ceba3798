import { addDays } from '@embossa/domain/instants.js';
import { listNotifications } from '../../support/accounts.js';
import { createScheduledJob, payForOffer, readJob } from '../../support/jobs.js';
import {
  declineRenewal,
  expectLedger,
  failProviderMethod,
  listOperatorMail,
} from '../../support/ledger.js';
import { setUpServer } from '../../support/serverSuite.js';
import { requestAction, sweepAt, takeAction } from '../../support/tracking.js';

const COMPLETION = { journalEntries: 1 };

const server = setUpServer();
let client, notary, job, offer, payment;

beforeEach(async () => {
  ({ client, notary, job, offer, payment } = await createScheduledJob(server, {
    job: { leadHours: 20 * 24 },
  }));
});

// The stand-in's holds last 7 days.
const sweepOnDay = (dayCount) => sweepAt(server, addDays(job.createdAt, dayCount));

test('a hold is renewed until a signing 20 days later can be captured', async () => {
  for (const dayCount of [6.5, 13, 19.5]) await sweepOnDay(dayCount);
  server.clock.setTime(job.appointmentAt);

  await takeAction(notary, job, 'start');
  await takeAction(notary, job, 'complete', COMPLETION);

  await expectLedger(server, { chargedCents: 8800 });
});

test.each(['before', 'after'])(
  'a renewal that times out %s taking effect is retried',
  async (phase) => {
    const outage = failProviderMethod(server, 'renewHold', phase);
    await sweepOnDay(6.1);
    outage.mockRestore();

    await sweepOnDay(6.5);
    await sweepOnDay(8);

    await expectLedger(server, { heldCents: 8800 });
  },
);

test('a hold that lapses during a provider outage makes the payment due again', async () => {
  failProviderMethod(server, 'renewHold');

  await sweepOnDay(7.1);

  expect(await readJob(client, job)).toMatchObject({
    isPaymentDue: true,
    payment: { failureReason: 'lapsed' },
  });
});

describe('after a declined renewal', () => {
  beforeEach(() => declineRenewal(server, payment));

  test('both parties are told that payment is due', async () => {
    expect(await readJob(client, job)).toMatchObject({ status: 'scheduled', isPaymentDue: true });
    expect(await listNotifications(client, 'payment_due')).toHaveLength(1);
    expect(await listNotifications(notary, 'payment_due')).toHaveLength(1);
  });

  test('Start is refused', async () => {
    expect((await requestAction(notary, job, 'start')).status).toBe(409);
  });

  test('paying again restores the hold and allows Start', async () => {
    await payForOffer(client, offer);

    await expectLedger(server, { heldCents: 8800 });
    expect(await takeAction(notary, job, 'start')).toMatchObject({ isPaymentDue: false });
  });

  test('a job with no hold by the appointment is cancelled at no charge', async () => {
    await sweepAt(server, job.appointmentAt);

    expect((await readJob(client, job)).timeline.at(-1)).toMatchObject({
      type: 'cancelled',
      data: { cancelReason: 'unpaid', refundedCents: 0, keptCents: 0 },
    });
    await expectLedger(server, { chargedCents: 0 });
  });
});

test('completing a job whose hold was lost after Start tells the operator', async () => {
  await takeAction(notary, job, 'start');
  await declineRenewal(server, payment);

  const completed = await takeAction(notary, job, 'complete', COMPLETION);

  expect(completed).toMatchObject({ status: 'completed', isPaymentDue: true, payout: null });
  expect(await listOperatorMail(server)).toEqual([expect.stringContaining(job.id)]);
});
