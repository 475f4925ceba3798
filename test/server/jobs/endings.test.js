import { addMinutes } from '@embossa/domain/instants.js';
import { settleCase } from '@embossa/server/services/operator/cases.js';
import { listNotifications } from '../../support/accounts.js';
import {
  createOfferedJob,
  createScheduledJob,
  createStartedJob,
  readJob,
} from '../../support/jobs.js';
import { expectLedger, listOperatorMail } from '../../support/ledger.js';
import { setUpServer } from '../../support/serverSuite.js';
import { readError, requestAction, sweepAt, takeAction } from '../../support/tracking.js';

const DAY_MINUTES = 24 * 60;

const server = setUpServer();

/** Checks the job, its last event and the provider, for a hold of $88.00. */
async function expectCancelled({ client, job }, cancelReason, refundedCents) {
  const detail = await readJob(client, job);
  const keptCents = 8800 - refundedCents;
  expect(detail).toMatchObject({
    status: 'cancelled',
    cancelReason,
    payment: { status: 'refunded', refundedCents },
  });
  expect(detail.timeline.at(-1)).toMatchObject({
    type: 'cancelled',
    data: { cancelReason, refundedCents, keptCents },
  });
  await expectLedger(server, { chargedCents: keptCents });
}

test('cancelling an Open job declines its offers and records the reason', async () => {
  const { client, job } = await createOfferedJob(server, { job: { leadHours: 2 } });

  const cancelled = await takeAction(client, job, 'cancel', { reason: 'Signed elsewhere.' });

  expect(cancelled.offers).toMatchObject([{ status: 'declined', declineReason: 'job_ended' }]);
  expect(cancelled.timeline.at(-1)).toMatchObject({
    type: 'cancelled',
    note: 'Signed elsewhere.',
    data: { cancelReason: 'client_cancelled', refundedCents: 0, keptCents: 0 },
  });
});

describe('a Scheduled job', () => {
  test.each([
    ['client', 'cancel', -DAY_MINUTES - 5, 8800, 'client_cancelled'],
    ['client', 'cancel', -DAY_MINUTES, 8000, 'client_cancelled_late'],
    ['notary', 'cancel', -10, 8800, 'notary_cancelled'],
    ['client', 'no-show', 30, 8800, 'no_show'],
  ])(
    "ended by the %s's %s at minute %i refunds %i cents",
    async (role, action, offsetMinutes, refundedCents, cancelReason) => {
      const scenario = await createScheduledJob(server);
      server.clock.setTime(addMinutes(scenario.job.appointmentAt, offsetMinutes));

      await takeAction(scenario[role], scenario.job, action);

      await expectCancelled(scenario, cancelReason, refundedCents);
    },
  );

  test('cancelled 23.5 elapsed hours ahead, across a clock change, keeps the fee', async () => {
    server.clock.setTime('2027-03-12T12:00-05:00');
    const scenario = await createScheduledJob(server, {
      job: { address: '350 5th Ave, New York, NY 10118', windowStart: '2027-03-14T09:00:00-04:00' },
      offer: { confirmsAuthority: true },
    });
    server.clock.setTime('2027-03-13T08:30-05:00');

    await takeAction(scenario.client, scenario.job, 'cancel');

    await expectCancelled(scenario, 'client_cancelled_late', 8000);
  });

  test('is not cancelled for a smaller refund than the client confirmed', async () => {
    const { client, job } = await createScheduledJob(server, { job: { leadHours: 12 } });

    const error = await readError(
      requestAction(client, job, 'cancel', { expectedRefundCents: 8800 }),
    );

    expect(error).toMatchObject({
      code: 'refund_changed',
      message: expect.stringContaining('$80.00'),
    });
    await expectLedger(server, { heldCents: 8800 });
  });

  test('cancelled by the notary tells the client the refund', async () => {
    const { client, notary, job } = await createScheduledJob(server);

    await takeAction(notary, job, 'cancel');

    expect(await listNotifications(client, 'cancelled')).toMatchObject([
      { body: expect.stringContaining('$88.00') },
    ]);
  });

  test('is a no-show only after 60 minutes once the notary is on the way', async () => {
    const { client, notary, job } = await createScheduledJob(server);
    await takeAction(notary, job, 'on-my-way', { etaMinutes: 20 });

    server.clock.setTime(addMinutes(job.appointmentAt, 55));
    expect((await requestAction(client, job, 'no-show')).status).toBe(409);
    server.clock.setTime(addMinutes(job.appointmentAt, 60));
    expect((await requestAction(client, job, 'no-show')).status).toBe(200);
  });

  test('gets a reminder before it is abandoned', async () => {
    const { client, notary, job } = await createScheduledJob(server);

    await sweepAt(server, job.windowEnd, 3 * DAY_MINUTES - 5);

    expect(await listNotifications(notary, 'overdue')).toHaveLength(1);
    expect(await readJob(client, job)).toMatchObject({ status: 'scheduled' });
  });

  test('is abandoned 72 hours after windowEnd, with a full refund', async () => {
    const scenario = await createScheduledJob(server);

    await sweepAt(server, scenario.job.windowEnd, 3 * DAY_MINUTES);

    await expectCancelled(scenario, 'abandoned', 8800);
  });
});

describe('a job In progress', () => {
  let scenario;

  beforeEach(async () => {
    scenario = await createStartedJob(server);
  });

  test.each([
    ['client', 'cancel'],
    ['notary', 'cancel'],
    ['notary', 'incomplete'],
  ])("refuses the %s's %s before the appointment", async (role, action) => {
    const { status } = await requestAction(scenario[role], scenario.job, action, {
      cause: 'signer_absent',
    });

    expect(status).toBe(409);
  });

  test.each(['signer_absent', 'signer_unidentified', 'signer_unwilling'])(
    "that couldn't be completed (%s) refunds the price",
    async (cause) => {
      server.clock.setTime(scenario.job.appointmentAt);

      await takeAction(scenario.notary, scenario.job, 'incomplete', { cause });

      await expectCancelled(scenario, cause, 8000);
    },
  );

  describe('72 hours after windowEnd', () => {
    beforeEach(() => sweepAt(server, scenario.job.windowEnd, 3 * DAY_MINUTES));

    test('is handed to the operator once, with its hold intact', async () => {
      await server.runSweeps();

      expect(await listOperatorMail(server)).toEqual([expect.stringContaining(scenario.job.id)]);
      await expectLedger(server, { heldCents: 8800 });
    });

    test('is refunded in full if the operator cancels it', async () => {
      await settleCase(server.context, scenario.job.id, 'refund');

      await expectCancelled(scenario, 'operator_cancelled', 8800);
    });

    test('is charged in full if the operator completes it', async () => {
      await settleCase(server.context, scenario.job.id, 'charge');

      const { timeline } = await readJob(scenario.client, scenario.job);
      expect(timeline.slice(-2)).toMatchObject([
        { type: 'escalated' },
        { type: 'completed', actorRole: 'operator' },
      ]);
      await expectLedger(server, { chargedCents: 8800 });
    });
  });
});
