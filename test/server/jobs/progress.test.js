import { countMinutesBetween } from '@embossa/domain/instants.js';
import { listNotifications } from '../../support/accounts.js';
import {
  createCompletedJob,
  createScheduledJob,
  createStartedJob,
  readJob,
} from '../../support/jobs.js';
import { expectLedger } from '../../support/ledger.js';
import { setUpServer } from '../../support/serverSuite.js';
import { listEventTypes, readError, requestAction, takeAction } from '../../support/tracking.js';

const server = setUpServer();

test('the timeline of a completed job says what happened and who did it', async () => {
  const { client, job } = await createCompletedJob(server);

  expect((await readJob(client, job)).timeline).toMatchObject([
    { type: 'posted', actorRole: 'client' },
    { type: 'offer_received', actorRole: 'notary', data: { priceCents: 8000 } },
    { type: 'scheduled', data: { appointmentAt: job.windowStart, heldCents: 8800 } },
    { type: 'started', actorRole: 'notary' },
    { type: 'completed', actorRole: 'notary', createdAt: job.endedAt },
  ]);
});

describe('On my way', () => {
  test('tells the client the estimate in the zone of the job', async () => {
    const { client, notary, job } = await createScheduledJob(server);
    server.clock.setTime('2027-02-04T09:30-06:00');

    await takeAction(notary, job, 'on-my-way', { etaMinutes: 20 });

    expect(await listNotifications(client, 'en_route')).toMatchObject([
      { body: 'Arriving at about 9:50 AM CST.' },
    ]);
  });

  test('can be updated', async () => {
    const { notary, job } = await createScheduledJob(server);
    await takeAction(notary, job, 'on-my-way', { etaMinutes: 20 });

    const { estimatedArrivalAt, timeline } = await takeAction(notary, job, 'on-my-way', {
      etaMinutes: 45,
    });

    expect(countMinutesBetween(timeline.at(-1).createdAt, estimatedArrivalAt)).toBeCloseTo(45, 0);
  });

  test('is refused on an in-person job', async () => {
    const { notary, job } = await createScheduledJob(server, {
      job: { mode: 'in_person' },
      offer: { officeAddress: '2 Elm St 78701' },
    });

    expect((await requestAction(notary, job, 'on-my-way', { etaMinutes: 20 })).status).toBe(409);
  });
});

describe('"This hasn\'t started"', () => {
  test('returns a job that was started early to Scheduled, and tells the notary', async () => {
    const { client, notary, job } = await createStartedJob(server);

    const reverted = await takeAction(client, job, 'not-started');

    expect([job.status, reverted.status]).toEqual(['in_progress', 'scheduled']);
    expect(listEventTypes(reverted).slice(-2)).toEqual(['started', 'start_reverted']);
    expect(await listNotifications(notary, 'start_reverted')).toHaveLength(1);
  });

  test('is refused from the appointment onward', async () => {
    const { client, job } = await createStartedJob(server);
    server.clock.setTime(job.appointmentAt);

    expect((await requestAction(client, job, 'not-started')).status).toBe(409);
  });
});

describe('Complete', () => {
  test('stores the journal entries, captures the total and creates the payout', async () => {
    const { notary, job } = await createStartedJob(server);
    const completion = { journalEntries: 3, notes: 'Two signers.' };

    expect(await takeAction(notary, job, 'complete', completion)).toMatchObject({
      status: 'completed',
      completion,
      payment: { status: 'captured', amountCents: 8800 },
      payout: { status: 'pending', amountCents: 8000 },
    });
    await expectLedger(server, { chargedCents: 8800 });
  });

  test('is refused before Start', async () => {
    const { notary, job } = await createScheduledJob(server);

    const error = await readError(requestAction(notary, job, 'complete', { journalEntries: 1 }));

    expect(error).toMatchObject({ status: 409, message: 'This job is scheduled.' });
  });

  test('takes effect once after a double tap', async () => {
    const { notary, job } = await createStartedJob(server);

    const responses = await Promise.all(
      [1, 2].map(() => requestAction(notary, job, 'complete', { journalEntries: 1 })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    await expectLedger(server, { chargedCents: 8800 });
  });
});
