import { addHours } from '@embossa/domain/instants.js';
import { resolveDispute } from '@embossa/server/services/payments/disputes.js';
import {
  createCompletedJob,
  createScheduledJob,
  createStartedJob,
  readJob,
} from '../../support/jobs.js';
import {
  declineRenewal,
  expectLedger,
  failProviderMethod,
  listOperatorMail,
  setUpPayouts,
} from '../../support/ledger.js';
import { setUpServer } from '../../support/serverSuite.js';
import { requestAction, sweepAt, takeAction } from '../../support/tracking.js';

const DISPUTE = { reason: 'Nobody came.' };

const server = setUpServer();

describe('a completed job', () => {
  let client, notary, job;

  beforeEach(async () => {
    ({ client, notary, job } = await createCompletedJob(server));
  });

  test.each([
    [47.9, 200],
    [48, 409],
  ])('disputed %d hours after its appointment gives %i', async (hours, expectedStatus) => {
    server.clock.setTime(addHours(job.appointmentAt, hours));

    expect((await requestAction(client, job, 'dispute', DISPUTE)).status).toBe(expectedStatus);
  });

  describe('under dispute', () => {
    beforeEach(async () => {
      await setUpPayouts(notary);
      await takeAction(client, job, 'dispute', DISPUTE);
    });

    test('is reported to the operator', async () => {
      expect(await listOperatorMail(server)).toEqual([expect.stringContaining(job.id)]);
    });

    test('keeps its payout pending', async () => {
      await sweepAt(server, job.payout.payableAt);

      expect((await readJob(notary, job)).payout).toMatchObject({
        status: 'pending',
        isDisputed: true,
      });
    });

    test('is paid out if the charge stands', async () => {
      await resolveDispute(server.context, job.id, 'rejected');

      await sweepAt(server, job.payout.payableAt);

      await expectLedger(server, { chargedCents: 8800, paidOutCents: 8000 });
    });

    test("can't be disputed again after the ruling", async () => {
      await resolveDispute(server.context, job.id, 'rejected');

      expect((await requestAction(client, job, 'dispute', DISPUTE)).status).toBe(409);
    });

    test('is refunded in full, with no payout, if the operator says so', async () => {
      await resolveDispute(server.context, job.id, 'refunded');

      await sweepAt(server, job.payout.payableAt);

      expect(await readJob(notary, job)).toMatchObject({
        payment: { status: 'refunded', refundedCents: 8800 },
        payout: null,
      });
      await expectLedger(server, { chargedCents: 0, paidOutCents: 0 });
    });

    test.each(['before', 'after'])(
      'is refunded once if the refund fails %s taking effect',
      async (phase) => {
        const outage = failProviderMethod(server, 'refundCharge', phase);
        await resolveDispute(server.context, job.id, 'refunded');
        outage.mockRestore();

        await server.runSweeps();

        expect((await readJob(client, job)).payment.status).toBe('refunded');
        await expectLedger(server, { chargedCents: 0 });
      },
    );
  });
});

describe('a refunded "Couldn\'t complete"', () => {
  async function refundIncompleteJob({ client, notary, job }) {
    server.clock.setTime(job.appointmentAt);
    await takeAction(notary, job, 'incomplete', { cause: 'signer_absent' });
    await takeAction(client, job, 'dispute', DISPUTE);
    await resolveDispute(server.context, job.id, 'refunded');
    return (await readJob(client, job)).timeline.at(-1);
  }

  test('returns the fee too', async () => {
    const event = await refundIncompleteJob(await createStartedJob(server));

    expect(event).toMatchObject({ type: 'dispute_resolved', data: { refundedCents: 8800 } });
    await expectLedger(server, { chargedCents: 0 });
  });

  test('records no refund if nothing was held', async () => {
    const scenario = await createStartedJob(server, { job: { leadHours: 8 * 24 } });
    await declineRenewal(server, scenario.payment);

    expect((await refundIncompleteJob(scenario)).data.refundedCents).toBe(0);
  });
});

test("a client's own late cancellation can't be disputed", async () => {
  const { client, job } = await createScheduledJob(server, { job: { leadHours: 12 } });
  await takeAction(client, job, 'cancel');

  expect((await requestAction(client, job, 'dispute', DISPUTE)).status).toBe(409);
});
