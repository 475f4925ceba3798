import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runSweeps } from '@embossa/dev/demo/index.js';
import { createDevConfig } from '@embossa/dev/server/config.js';
import { createDevDependencies, createDevServer } from '@embossa/dev/server/createDevServer.js';
import { buildDatabaseUrl, dropDatabase, ensureDatabase } from '@embossa/dev/server/databases.js';
import { buildWorkerOptions } from '@embossa/server/tasks/worker.js';
import getPort from 'get-port';
import { runOnce } from 'graphile-worker';
import { createTestClock } from './clock.js';

/** A Tuesday, 10:00 AM in Austin. */
export const START_TIME = '2027-02-02T16:00:00.000Z';

export async function createTestDatabase() {
  const databaseUrl = buildDatabaseUrl(`embossa_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(databaseUrl);
  return databaseUrl;
}

/**
 * The real server on a database of its own, with the dev stand-ins and a test clock. Queued tasks
 * and sweeps run only when a test calls `runTasks` or `runSweeps`.
 */
export async function startTestServer({ logDestination, ...configOverrides } = {}) {
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const config = createDevConfig({
    databaseUrl: await createTestDatabase(),
    filesDirectory: await mkdtemp(join(tmpdir(), 'embossa-files-')),
    port,
    publicUrl: url,
    ...configOverrides,
  });
  const dependencies = await createDevDependencies(config, { clock: createTestClock(START_TIME) });
  const server = await createDevServer({ ...dependencies, logDestination });
  await server.listen();

  return {
    ...dependencies,
    ...server,
    url,
    models: server.context.models,
    runTasks: () => runOnce(buildWorkerOptions(server.context)),
    runSweeps: () => runSweeps(server.context),
    async close() {
      await server.close();
      await dropDatabase(config.databaseUrl);
      await rm(config.filesDirectory, { recursive: true, force: true });
    },
  };
}
