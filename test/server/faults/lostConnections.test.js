import { once } from 'node:events';
import { runSql } from '@embossa/dev/server/databases.js';
import { runTransaction } from '@embossa/server/database/transactions.js';
import { jest } from '@jest/globals';
import supertest from 'supertest';
import { createClient } from '../../support/actors.js';
import {
  holdLock,
  IS_BLOCKED,
  runDuringOutage,
  terminateConnections,
  waitForBlockedQuery,
} from '../../support/databaseFaults.js';
import { buildJobInput } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { connectSocket } from '../../support/sockets.js';
import { waitUntil } from '../../support/waitUntil.js';

const IS_ADAPTER_LISTENER = `query LIKE 'LISTEN "socket.io%'`;

const server = setUpServer({ logLevel: 'silent' });

const getStatus = async (path) => (await supertest(server.url).get(path)).status;

describe("after the socket adapter's connection is lost", () => {
  let disconnectReason;

  beforeAll(async () => {
    const { socket } = await connectSocket(await createClient(server));
    const disconnection = once(socket, 'disconnect');
    await terminateConnections(server.config.databaseUrl, IS_ADAPTER_LISTENER);
    [disconnectReason] = await disconnection;
  });

  it('a socket is closed in the way that makes the app reconnect and catch up', () => {
    expect(disconnectReason).toBe('transport close');
  });

  it('only the new connection is checked out of the pool', async () => {
    const pool = server.context.libraryPool;
    await expect(waitUntil(() => pool.totalCount - pool.idleCount === 1)).resolves.toBe(true);
  });
});

describe('a connection lost inside a transaction', () => {
  it('gives 503 and stores nothing', async () => {
    // Sequelize prints a warning when it can't roll back.
    jest.spyOn(console, 'warn').mockReturnValue();
    const { databaseUrl } = server.config;
    const client = await createClient(server);
    const releaseLock = await holdLock(databaseUrl, 'LOCK job_events IN SHARE MODE');
    const [response] = await Promise.all([
      client.post('/jobs', buildJobInput(server)),
      waitForBlockedQuery(databaseUrl).then(() => terminateConnections(databaseUrl, IS_BLOCKED)),
    ]);
    await releaseLock();

    expect(response).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
    expect(await runSql(databaseUrl, 'SELECT id FROM jobs')).toEqual([]);
  });
});

describe('a failure after a commit', () => {
  const commitWithFailingEffect = (nextEffect) =>
    runTransaction(server.context, (tx) => {
      tx.runAfterCommit(() => Promise.reject(new Error('Connection terminated')));
      tx.runAfterCommit(nextEffect);
      return 'committed';
    });

  it('does not report the work as failed', async () => {
    expect(await commitWithFailingEffect(() => {})).toBe('committed');
  });

  it('does not skip the next effect', async () => {
    const nextEffect = jest.fn();
    await commitWithFailingEffect(nextEffect);
    expect(nextEffect).toHaveBeenCalledTimes(1);
  });
});

describe('while the database refuses connections', () => {
  const runWithoutDatabase = (work) => runDuringOutage(server.config.databaseUrl, work);

  it.each([
    ['/health/live', 200],
    ['/health/ready', 503],
    ['/api/jobs', 503],
  ])('%s answers %i, and 200 afterwards', async (path, status) => {
    // The first request may meet a pooled connection that is closing, and the second a refusal.
    const statuses = await runWithoutDatabase(async () => [
      await getStatus(path),
      await getStatus(path),
    ]);

    expect(statuses).toEqual([status, status]);
    expect(await getStatus(path)).toBe(200);
  });

  it('a socket handshake gets 503, not the 401 that would sign the user out', async () => {
    const client = await createClient(server);
    await expect(runWithoutDatabase(() => connectSocket(client))).rejects.toMatchObject({
      data: { status: 503 },
    });
  });
});
