import { createClient } from '../../support/actors.js';
import { publishJob, readJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';

// bulkCreate escapes its values instead of binding them.
const SQL_LIKE_TEXT = String.raw`O'Hara'); -- \' \\ "x" $1 $$ $id :id ? 委`;

const server = setUpServer();

test('text that looks like SQL is saved unchanged', async () => {
  const client = await createClient(server);
  const job = await publishJob(client);

  await client.patch(`/jobs/${job.id}`, { notes: SQL_LIKE_TEXT }).expect(200);

  expect((await readJob(client, job)).notes).toBe(SQL_LIKE_TEXT);
});
