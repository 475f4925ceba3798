import { addHours } from '@embossa/domain/instants.js';
import { createClient, createNotary, readBody } from '../../support/actors.js';
import {
  createCompletedJob,
  createOfferedJob,
  createScheduledJob,
  createStartedJob,
  makeOffer,
  publishJob,
} from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { copyJob, readAllPages, takeAction } from '../../support/tracking.js';

const server = setUpServer();

async function listOwnJobs(actor, field, query) {
  return (await readAllPages(actor, '/me/jobs', query)).map((job) => job[field]);
}

test("a client's jobs are grouped by status, in an active and a past scope", async () => {
  const client = await createClient(server);
  await publishJob(client, { leadHours: 2 });
  await takeAction(client, await publishJob(client), 'cancel');
  for (const createJob of [
    createOfferedJob,
    createCompletedJob,
    createStartedJob,
    createScheduledJob,
  ])
    await createJob(server, { client });
  await createOfferedJob(server);
  server.clock.advanceBy({ hours: 7 });

  expect(await listOwnJobs(client, 'status', { scope: 'active' })).toEqual([
    'in_progress',
    'scheduled',
    'open',
  ]);
  expect(await listOwnJobs(client, 'status', { scope: 'past' })).toEqual([
    'completed',
    'cancelled',
    'expired',
  ]);
});

test("a client's Open job shows its lowest pending offer", async () => {
  const { client, job } = await createOfferedJob(server);
  await makeOffer(await createNotary(server), job, { priceCents: 6500 });

  expect(await readAllPages(client, '/me/jobs')).toMatchObject([
    { offerCount: 2, lowestOfferCents: 6500 },
  ]);
});

test('hundreds of jobs page in order, each once, through ties', async () => {
  const client = await createClient(server);
  const job = await publishJob(client);
  await copyJob(server, job, 149, (index) => ({
    windowStart: addHours(job.windowStart, -(index % 4)),
  }));
  await copyJob(server, job, 150, (index) => ({
    status: 'expired',
    endedAt: addHours(job.createdAt, -(index % 4)),
  }));

  const jobs = await readAllPages(client, '/me/jobs');

  const startTimes = jobs.slice(0, 150).map(({ windowStart }) => windowStart);
  const endTimes = jobs.slice(150).map(({ endedAt }) => endedAt);
  expect(jobs.map(({ status }) => status)).toEqual([
    ...Array(150).fill('open'),
    ...Array(150).fill('expired'),
  ]);
  expect(new Set(jobs.map(({ id }) => id)).size).toBe(300);
  expect(startTimes).toEqual(startTimes.toSorted());
  expect(endTimes).toEqual(endTimes.toSorted().reverse());
});

test("a notary's list is the agenda by time, then pending offers, closed offers and history", async () => {
  const notary = await createNotary(server);
  const completed = await createCompletedJob(server, { notary });
  const pending = await createOfferedJob(server, { notary });
  const withdrawn = await createOfferedJob(server, { notary });
  await readBody(notary.post(`/offers/${withdrawn.offer.id}/withdraw`));
  const later = await createScheduledJob(server, { notary, job: { leadHours: 30 } });
  const sooner = await createScheduledJob(server, { notary, job: { leadHours: 5 } });

  expect(await listOwnJobs(notary, 'id')).toEqual(
    [sooner, later, pending, withdrawn, completed].map(({ job }) => job.id),
  );
});

test('a job that a notary offered on twice is listed once, with the pending offer', async () => {
  const { notary, job, offer } = await createOfferedJob(server);
  await readBody(notary.post(`/offers/${offer.id}/withdraw`));
  const { id } = await makeOffer(notary, job);

  expect(await listOwnJobs(notary, 'ownOffer')).toMatchObject([{ id, status: 'pending' }]);
});
