import { addHours } from '@embossa/domain/instants.js';
import { formatZonedTime } from '@embossa/domain/timeFormat.js';
import { createClient, createNotary, readBody } from '../../support/actors.js';
import { buildJobInput, publishJob, readJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { START_TIME } from '../../support/testServer.js';
import { readError } from '../../support/tracking.js';

const server = setUpServer();
let client;

beforeEach(async () => {
  client = await createClient(server);
});

test('a published job is Open, located, and has a posted event', async () => {
  const fields = {
    signerCount: 2,
    witnessCount: 2,
    language: 'Spanish',
    arrivalDetails: 'Room 412. Nurse desk: (512) 555-0142',
    notes: 'Loan number 2025550143',
    budgetCents: 9000,
  };

  const job = await publishJob(client, {
    ...fields,
    address: '200 First St SW, Rochester, Minnesota 55905',
  });

  expect(job).toMatchObject({
    ...fields,
    status: 'open',
    address: '200 First St SW, Rochester, MN 55905',
    lat: expect.closeTo(44.02, 1),
    lng: expect.closeTo(-92.47, 1),
    timeZone: 'America/Chicago',
    timeline: [{ type: 'posted', actorRole: 'client' }],
  });
});

test('the reply to Publish equals a later read of the job', async () => {
  const job = await publishJob(client);

  expect(await readJob(client, job)).toEqual(job);
});

test('10:00 AM in Miami, posted from Los Angeles, is 10:00 AM Eastern for both parties', async () => {
  const job = await publishJob(client, {
    address: '1611 NW 12th Ave, Miami, FL 33136',
    windowStart: '2027-02-04T07:00:00-08:00',
  });

  const views = [job, await readJob(await createNotary(server), job)];

  expect(views.map((view) => formatZonedTime(view.windowStart, view.timeZone))).toEqual([
    '10:00 AM EST',
    '10:00 AM EST',
  ]);
});

test('a ZIP code is enough for an in-person job', async () => {
  const job = await publishJob(client, { mode: 'in_person', address: '78704' });

  expect(job.address).toBe('Austin, TX 78704');
});

test('a listed document type typed under Other becomes that type', async () => {
  expect((await publishJob(client, { documentType: ' deed ' })).documentType).toBe('Deed');
});

test.each([
  ['address', 'zzzz'],
  ['address', '78704'],
  ['documentType', '  '],
  ['documentType', 'Will 512.555.0142'],
  ['mode', 'remote'],
  ['windowStart', addHours(START_TIME, 0.9).toISOString()],
  ['windowStart', '2027-02-04T10:00:00'],
  ['windowEnd', addHours(START_TIME, 47).toISOString()],
  ['windowEnd', '2028-03-01T00:00:00Z'],
  ['signerCount', 11],
  ['witnessCount', 3],
  ['notes', 'Call me on (512) 555-0142'],
  ['budgetCents', 80.5],
])('a %s of %j is refused at its field, and no job is saved', async (field, value) => {
  const error = await readError(client.post('/jobs', buildJobInput(server, { [field]: value })));

  expect([error.status, Object.keys(error.fields)]).toEqual([422, [field]]);
  expect(await server.models.Job.count()).toBe(0);
});

test('earlier addresses are listed once each, latest first', async () => {
  for (const address of ['1 Oak St 78704', '2 Elm St 78701', '1 Oak St, Austin TX 78704'])
    await publishJob(client, { address });

  expect((await readBody(client.get('/me/addresses'))).items).toEqual([
    { address: '1 Oak St, Austin, TX 78704' },
    { address: '2 Elm St, Austin, TX 78701' },
  ]);
});

describe('an Idempotency-Key', () => {
  const publishWithKey = (actor, input = buildJobInput(server)) =>
    readBody(actor.post('/jobs', input).set('Idempotency-Key', 'draft-1'));

  test('makes a retry return the first job', async () => {
    const job = await publishWithKey(client);

    expect(await publishWithKey(client)).toEqual(job);
    expect(await server.models.Job.count()).toBe(1);
  });

  test('makes concurrent requests publish one job with one event', async () => {
    const jobs = await Promise.all(Array.from({ length: 6 }, () => publishWithKey(client)));

    expect(new Set(jobs.map(({ id }) => id)).size).toBe(1);
    expect(await server.models.JobEvent.count()).toBe(1);
  });

  test('returns the first job even when its window is now too soon to publish', async () => {
    const input = buildJobInput(server, { leadHours: 1.1 });
    const { id } = await publishWithKey(client, input);
    server.clock.advanceBy({ minutes: 30 });

    expect(await publishWithKey(client, input)).toMatchObject({ id });
  });

  test('is not used up by a refused request', async () => {
    await expect(
      publishWithKey(client, buildJobInput(server, { address: 'zzzz' })),
    ).rejects.toThrow('422');

    expect(await publishWithKey(client)).toMatchObject({ status: 'open' });
  });

  test('is scoped to its client', async () => {
    const job = await publishWithKey(client);

    expect((await publishWithKey(await createClient(server))).id).not.toBe(job.id);
  });
});
