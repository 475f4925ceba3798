import { addMinutes } from '@embossa/domain/instants.js';
import { listNotifications } from '../../support/accounts.js';
import { createCaller, createNotary } from '../../support/actors.js';
import { buildOfferInput, createOfferedJob, readJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import {
  listEventTypes,
  readAllPages,
  readError,
  requestAction,
  sweepAt,
} from '../../support/tracking.js';

const server = setUpServer();
let client, notary, job, offer;

beforeEach(async () => {
  ({ client, notary, job, offer } = await createOfferedJob(server));
});

test('a job stays Open during its window', async () => {
  await sweepAt(server, job.windowEnd, -5);

  expect(await readJob(client, job)).toMatchObject({ status: 'open' });
});

test('the sweep expires a job that nobody reads, and tells its client', async () => {
  await sweepAt(server, job.windowEnd);

  expect(await server.models.Job.count({ where: { status: 'expired' } })).toBe(1);
  expect(await listNotifications(client, 'expired')).toHaveLength(1);
});

describe('after windowEnd, before any sweep', () => {
  beforeEach(() => server.clock.setTime(addMinutes(job.windowEnd, 0.5)));

  test('Job Detail is Expired, with its event dated windowEnd', async () => {
    const detail = await readJob(client, job);

    expect(detail).toMatchObject({
      status: 'expired',
      payment: null,
      offers: [{ status: 'declined' }],
    });
    expect(detail.timeline.at(-1)).toMatchObject({ type: 'expired', createdAt: job.windowEnd });
  });

  test('My Jobs lists it as past', async () => {
    expect(await readAllPages(client, '/me/jobs', { scope: 'past' })).toMatchObject([
      { status: 'expired' },
    ]);
  });

  test('Notary Jobs shows the offer as declined', async () => {
    expect(await readAllPages(notary, '/me/jobs')).toMatchObject([
      { status: 'expired', ownOffer: { status: 'declined' } },
    ]);
  });

  test.each([{}, { zip: '78704' }])('the search %j leaves it out', async (query) => {
    expect(await readAllPages(createCaller(server), '/jobs', query)).toEqual([]);
  });

  test("a guest can't open it", async () => {
    expect((await createCaller(server).get(`/jobs/${job.id}`)).status).toBe(404);
  });

  test.each([
    ['accepting', () => client.post(`/offers/${offer.id}/accept`)],
    ['editing', () => client.patch(`/jobs/${job.id}`, { windowEnd: '2027-03-01T00:00:00Z' })],
    ['cancelling', () => requestAction(client, job, 'cancel')],
    [
      'offering',
      async () => requestAction(await createNotary(server), job, 'offers', buildOfferInput(job)),
    ],
  ])('%s is refused', async (_, sendRequest) => {
    expect(await readError(sendRequest())).toMatchObject({
      status: 409,
      message: 'This job is expired.',
    });
  });

  test('concurrent reads and sweeps store one expired event', async () => {
    await Promise.all([readJob(client, job), readJob(notary, job), server.runSweeps()]);

    expect(listEventTypes(await readJob(client, job))).toEqual([
      'posted',
      'offer_received',
      'expired',
    ]);
  });
});
