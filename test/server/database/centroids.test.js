import { STANDARD_DOCUMENT_TYPES } from '@embossa/domain/catalog.js';
import { calculateDistanceMiles } from '@embossa/domain/distance.js';
import { findZip, listZipsWithin } from '@embossa/server/services/geocoding/zipTable.js';
import fc from 'fast-check';
import { createClient, createNotary, readBody } from '../../support/actors.js';
import { publishJob } from '../../support/jobs.js';
import { assertProperty } from '../../support/properties.js';
import { setUpServer } from '../../support/serverSuite.js';

const server = setUpServer();

async function listAllIds(viewer, path, query) {
  const { items, nextCursor: cursor } = await readBody(viewer.get(path).query(query));
  const laterIds = cursor ? await listAllIds(viewer, path, { ...query, cursor }) : [];
  return [...items.map(({ id }) => id), ...laterIds];
}

async function publishAtEach(client, zips) {
  const jobs = [];
  for (const [index, zip] of zips.entries()) {
    const documentType = STANDARD_DOCUMENT_TYPES[index % 2];
    jobs.push(await publishJob(client, { address: `1 Oak St, ${zip}`, documentType }));
  }
  return jobs;
}

test('the pages of any search equal a haversine scan of every job', async () => {
  const client = await createClient(server);
  const distinctZips = listZipsWithin(findZip('78701'), 20).map(({ zip }) => zip);
  const jobs = await publishAtEach(client, [...distinctZips, ...Array(50).fill('78704')]);
  const queries = fc.record({
    lat: fc.integer({ min: 30_000, max: 30_500 }).map((thousandths) => thousandths / 1000),
    lng: fc.integer({ min: -98_000, max: -97_500 }).map((thousandths) => thousandths / 1000),
    radiusMiles: fc.integer({ min: 1, max: 40 }),
    documentType: fc.constantFrom(undefined, STANDARD_DOCUMENT_TYPES[0]),
  });

  const property = fc.asyncProperty(queries, async (query) => {
    const expectedIds = jobs
      .filter(({ documentType }) => !query.documentType || documentType === query.documentType)
      .map((job) => ({ id: job.id, miles: calculateDistanceMiles(query, job) }))
      .filter(({ miles }) => miles <= query.radiusMiles)
      .sort((a, b) => a.miles - b.miles || (a.id < b.id ? -1 : 1))
      .map(({ id }) => id);
    expect(await listAllIds(client, '/jobs', query)).toEqual(expectedIds);
  });
  await assertProperty(property, 30);
});

test('jobs at two centroids that are equally far are paged once each, by id', async () => {
  const client = await createClient(server);
  const jobs = await publishAtEach(client, Array(50).fill('78704'));
  for (const [index, { id }] of jobs.entries())
    await server.models.Job.update({ lat: 30, lng: index % 2 ? 0.1 : -0.1 }, { where: { id } });

  const ids = await listAllIds(client, '/jobs', { lat: 30, lng: 0 });

  expect(ids).toEqual(jobs.map(({ id }) => id).sort());
});

test('a job that moves to a ZIP code with no earlier job is found there', async () => {
  const client = await createClient(server);
  const job = await publishJob(client);

  await readBody(client.patch(`/jobs/${job.id}`, { address: '1 Oak St, 59601' }));

  expect(await listAllIds(client, '/jobs', { zip: '59601' })).toEqual([job.id]);
});

test('a notary who moves to a ZIP code with no earlier notary is found there', async () => {
  const notary = await createNotary(server);

  await readBody(notary.patch('/me', { baseZip: '59601' }));

  expect(await listAllIds(notary, '/notaries', { zip: '59601' })).toEqual([notary.id]);
});
