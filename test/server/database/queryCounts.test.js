import { randomUUID } from 'node:crypto';
import { API_ROUTES } from '@embossa/server/routes/index.js';
import { sendMessage } from '@embossa/server/services/chat/send.js';
import { createClient, readBody } from '../../support/actors.js';
import { countQueries } from '../../support/countQueries.js';
import { addCredential, addDocument } from '../../support/files.js';
import {
  createCompletedJob,
  createScheduledJob,
  makeOffer,
  publishJob,
} from '../../support/jobs.js';
import { startTestServer } from '../../support/testServer.js';

// These read one row, or none.
const SINGLE_ROW_PATHS = [
  '/operator',
  '/me',
  '/me/payout-account',
  '/jobs/:id/calendar.ics',
  '/documents/:id/file',
  '/me/credentials/:id/file',
];

// Each is the viewer, the path, the key in `fixture` of its :id, and its query.
const READS = [
  ['notary', '/jobs'],
  ['client', '/jobs'],
  ['client', '/jobs/:id', 'openJob'],
  ['notary', '/jobs/:id', 'scheduledJob'],
  ['notary', '/jobs/:id/messages', 'scheduledJob'],
  ['client', '/notaries'],
  ['notary', '/notaries'],
  ['client', '/notaries/:id', 'notary'],
  ['client', '/notaries/:id/reviews', 'notary'],
  [
    'client',
    '/price-guide',
    null,
    { zip: '78704', documentType: 'Power of Attorney', mode: 'mobile' },
  ],
  ['client', '/me/addresses'],
  ['notary', '/me/blocks'],
  ['notary', '/me/credentials'],
  ['notary', '/me/earnings'],
  ['notary', '/me/earnings.csv', null, { year: 2027 }],
  ['notary', '/me/payouts'],
  ...['/me/jobs', '/me/counts', '/me/chats', '/me/notifications'].flatMap((path) => [
    ['client', path],
    ['notary', path],
  ]),
].map(([viewer, path, idKey, query = {}]) => ({ viewer, path, idKey, query }));

let server;
let fixture;
const countsWithOneRow = new Map();

/** Adds at least one row, with a different other party, to every list in READS. */
async function addRows(rowNumber) {
  const { client, notary, openJob, scheduledJob } = fixture;
  const job = { address: `${rowNumber} Oak St, 78704`, leadHours: 100 * rowNumber };
  const withOtherClient = await createCompletedJob(server, { notary, job });
  await readBody(
    withOtherClient.client.post(`/jobs/${withOtherClient.job.id}/review`, { stars: 5 }),
  );
  await makeOffer(notary, await publishJob(withOtherClient.client, job));
  const withOtherNotary = await createCompletedJob(server, { client, job });
  await makeOffer(withOtherNotary.notary, openJob);

  const attachment = await addDocument(client, scheduledJob);
  await sendMessage(server.context, client, {
    id: randomUUID(),
    jobId: scheduledJob.id,
    body: 'The draft.',
    attachmentId: attachment.id,
  });
  await addCredential(notary);
  await readBody(notary.post('/me/blocks', { userId: (await createClient(server)).id }));
}

const countReadQueries = ({ viewer, path, idKey, query }) =>
  countQueries(() =>
    readBody(fixture[viewer].get(path.replace(':id', fixture[idKey]?.id)).query(query)),
  );

beforeAll(async () => {
  server = await startTestServer();
  const { client, notary, job } = await createScheduledJob(server);
  fixture = { client, notary, scheduledJob: job, openJob: await publishJob(client) };
  await addRows(1);
  for (const read of READS) countsWithOneRow.set(read, await countReadQueries(read));
  for (const rowNumber of [2, 3, 4]) await addRows(rowNumber);
});

afterAll(() => server.close());

test.each(READS)('GET $path makes no more queries for a $viewer with more rows', async (read) => {
  expect(countsWithOneRow.get(read)).toBeGreaterThan(0);
  expect(await countReadQueries(read)).toBe(countsWithOneRow.get(read));
});

test('every GET route that reads several rows is counted', () => {
  const getPaths = API_ROUTES.filter(({ method }) => method === 'get').map(({ path }) => path);
  expect(new Set([...READS.map(({ path }) => path), ...SINGLE_ROW_PATHS])).toEqual(
    new Set(getPaths),
  );
});
