import { utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { addHours } from '@embossa/domain/instants.js';
import { jest } from '@jest/globals';
import { createClient } from '../../support/actors.js';
import {
  addDocument,
  downloadDocument,
  listStoredFiles,
  uploadDocument,
} from '../../support/files.js';
import { publishJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';

const server = setUpServer({ logLevel: 'silent' });

async function sweepNextDay() {
  const yesterday = addHours(Date.now(), -24);
  for (const path of await listStoredFiles(server)) await utimes(path, yesterday, yesterday);
  await server.runSweeps();
}

describe('a partial upload', () => {
  beforeEach(() => writeFile(join(server.context.storage.incomingDirectory, 'partial'), '%PDF'));

  test('is kept while it may still be running', async () => {
    await server.runSweeps();

    expect(await listStoredFiles(server)).toHaveLength(1);
  });

  test('is removed once it is stale', async () => {
    await sweepNextDay();

    expect(await listStoredFiles(server)).toEqual([]);
  });
});

describe('when the database connection is lost', () => {
  let client;
  let job;

  beforeEach(async () => {
    client = await createClient(server);
    job = await publishJob(client);
    jest.spyOn(server.models.CredentialDoc, 'count').mockRejectedValueOnce(new Error('lost'));
  });

  test("before an upload's row commits, the sweep removes the stored file", async () => {
    jest.spyOn(server.models.SharedDoc, 'create').mockRejectedValueOnce(new Error('lost'));
    await uploadDocument(client, job).expect(500);
    expect(await listStoredFiles(server)).not.toEqual([]);

    await sweepNextDay();

    expect(await listStoredFiles(server)).toEqual([]);
  });

  test("after an upload's row commits, the upload succeeds and the sweep keeps it", async () => {
    const document = await addDocument(client, job);

    await sweepNextDay();

    await downloadDocument(client, document).expect(200);
    expect(await listStoredFiles(server)).toHaveLength(1);
  });
});
