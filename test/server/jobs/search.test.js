import { formatDistance } from '@embossa/domain/distance.js';
import { findZip } from '@embossa/server/services/geocoding/zipTable.js';
import { createCaller, createClient, createNotary } from '../../support/actors.js';
import { createOfferedJob, createScheduledJob, publishJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { copyJob, readAllPages, readError, takeAction } from '../../support/tracking.js';

const server = setUpServer();
let client;

beforeEach(async () => {
  client = await createClient(server);
});

const publishInZip = (zip) => publishJob(client, { address: `1 Oak St ${zip}` });

const searchJobs = (query, actor = createCaller(server)) => readAllPages(actor, '/jobs', query);

const listValues = (jobs, field) => jobs.map((job) => job[field]);

describe('with jobs 0, 6, 21 and 175 miles from 78758', () => {
  beforeEach(async () => {
    for (const zip of ['78610', '78758', '75201', '78722']) await publishInZip(zip);
  });

  test.each([
    [5, ['78758']],
    [10, ['78758', '78722']],
    [50, ['78758', '78722', '78610']],
  ])('a radius of %i miles lists %j, nearest first', async (radiusMiles, expected) => {
    expect(listValues(await searchJobs({ zip: '78758', radiusMiles }), 'zip')).toEqual(expected);
  });

  test('a guest with no location gets all of them, newest first', async () => {
    expect(listValues(await searchJobs(), 'zip')).toEqual(['78722', '75201', '78758', '78610']);
  });

  test('a notary with no location gets those in the service radius of their base ZIP code', async () => {
    const notary = await createNotary(server, { baseZip: '78758' });
    await server.models.NotaryProfile.update(
      { serviceRadiusMiles: 10 },
      { where: { userId: notary.id } },
    );

    const jobs = await searchJobs({}, notary);

    expect(jobs.map((job) => formatDistance(findZip('78758'), job))).toEqual(['0.0 mi', '6.0 mi']);
  });

  test("a device location replaces the notary's base ZIP code", async () => {
    const jobs = await searchJobs({ lat: 32.8, lng: -96.8 }, await createNotary(server));

    expect(listValues(jobs, 'zip')).toEqual(['75201']);
  });
});

test.each([
  ['Deed', ['Deed']],
  ['Other', ['Living will']],
])('the %s filter lists %j', async (filter, expected) => {
  for (const documentType of ['Deed', 'Affidavit', 'Living will'])
    await publishJob(client, { documentType });

  const jobs = await searchJobs({ zip: '78701', documentType: filter });

  expect(listValues(jobs, 'documentType')).toEqual(expected);
});

test('only Open jobs are listed', async () => {
  await createScheduledJob(server);
  await takeAction(client, await publishJob(client), 'cancel');
  const { id } = await publishJob(client);

  expect(await searchJobs({ zip: '78704' })).toMatchObject([{ id }]);
});

test("a listing carries the notary's own offer", async () => {
  const { notary, offer } = await createOfferedJob(server);

  expect(await searchJobs({}, notary)).toMatchObject([
    { offerCount: 1, ownOffer: { id: offer.id } },
  ]);
});

test('paging through jobs that tie on distance gives each once, nearest first', async () => {
  await copyJob(server, await publishInZip('78722'), 44);
  await copyJob(server, await publishInZip('78758'), 49);

  const jobs = await searchJobs({ lat: 30.4123, lng: -97.7321 });

  expect(listValues(jobs, 'zip')).toEqual([...Array(50).fill('78758'), ...Array(45).fill('78722')]);
  expect(new Set(listValues(jobs, 'id')).size).toBe(95);
});

test('paging through jobs that tie on age gives each once', async () => {
  const job = await publishJob(client);
  const copies = await copyJob(server, job, 59);

  expect(listValues(await searchJobs(), 'id').sort()).toEqual(
    listValues([job, ...copies], 'id').sort(),
  );
});

test.each([{ zip: '00000' }, { lat: 30 }, { zip: '78704', radiusMiles: 101 }, { cursor: 'x' }])(
  'the query %j is refused',
  async (query) => {
    expect(await readError(client.get('/jobs').query(query))).toMatchObject({ status: 422 });
  },
);
