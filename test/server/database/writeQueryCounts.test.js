import { createClient, createNotary, readBody } from '../../support/actors.js';
import { countQueries } from '../../support/countQueries.js';
import { makeOffer, publishJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';

const server = setUpServer();

/** `rowCount` Open jobs of one client, each with `rowCount` offers and an unfinished payment. */
async function createListings(rowCount) {
  const createRows = (createRow) =>
    Promise.all(Array.from({ length: rowCount }, () => createRow()));
  const client = await createClient(server);
  const notaries = await createRows(() => createNotary(server));
  const jobs = await createRows(() => publishJob(client));
  for (const job of jobs) {
    const [offer] = await Promise.all(notaries.map((notary) => makeOffer(notary, job)));
    await readBody(client.post(`/offers/${offer.id}/accept`));
  }
  return { client, notary: notaries[0], job: jobs[0] };
}

const listJobsAfter = (hours, { client }) => {
  server.clock.advanceBy({ hours });
  return client.get('/me/jobs');
};

test.each([
  ['cancelling a job', ({ client, job }) => client.post(`/jobs/${job.id}/cancel`)],
  ['editing a job', ({ client, job }) => client.patch(`/jobs/${job.id}`, { signerCount: 9 })],
  ['blocking a notary', ({ client, notary }) => client.post('/me/blocks', { userId: notary.id })],
  ['deleting a client', ({ client }) => client.delete('/me')],
  ['deleting a notary', ({ notary }) => notary.delete('/me')],
  ["a client's deletion request", ({ client }) => client.post('/me/deletion-request')],
  ["a notary's deletion request", ({ notary }) => notary.post('/me/deletion-request')],
  ['listing jobs whose offers have just lapsed', (listings) => listJobsAfter(50, listings)],
  ['listing jobs that have just expired', (listings) => listJobsAfter(100, listings)],
])('%s makes no more queries with more rows', async (description, sendRequest) => {
  async function countForRows(rowCount) {
    const listings = await createListings(rowCount);
    return countQueries(() => readBody(sendRequest(listings)));
  }

  expect(await countForRows(4)).toBe(await countForRows(1));
});
