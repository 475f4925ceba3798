import { once } from 'node:events';
import { holdLock, waitForBlockedQuery } from '../../support/databaseFaults.js';
import { buildJobInput } from '../../support/jobs.js';
import { setUpDeployment } from '../../support/production/deployment.js';
import { createProxiedApi, SYSTEM_CLOCK } from '../../support/production/proxiedApi.js';
import { waitUntil } from '../../support/waitUntil.js';

const deployment = setUpDeployment();

describe('SIGTERM', () => {
  let serverProcess;
  let api;
  let client;

  beforeEach(async () => {
    serverProcess = await deployment.startProcess();
    api = createProxiedApi(deployment, [serverProcess]);
    client = await api.signUp('client');
  });
  afterEach(() => serverProcess.stop());

  const publishJob = async () => client.post('/jobs', buildJobInput({ clock: SYSTEM_CLOCK }));

  const waitUntilPortIsClosed = () =>
    waitUntil(() =>
      api.buildRequest('get', '/health/live').then(
        () => false,
        ({ code }) => code === 'ECONNREFUSED',
      ),
    );

  /** Signals the process while a query waits for a lock, and releases it once the port is closed. */
  async function stopWhileBlocked(releaseLock) {
    await waitForBlockedQuery(deployment.databaseUrl);
    const exit = serverProcess.stop('SIGTERM');
    await waitUntilPortIsClosed();
    // npm forwards a signal that the process has already received from its group.
    serverProcess.stop('SIGTERM');
    await releaseLock();
    return exit;
  }

  it('lets a running request finish', async () => {
    const releaseLock = await holdLock(deployment.databaseUrl, 'LOCK job_events IN SHARE MODE');
    const [response, exitCode] = await Promise.all([publishJob(), stopWhileBlocked(releaseLock)]);

    expect(response.status).toBe(201);
    expect(exitCode).toBe(0);
  });

  it('lets a running task finish', async () => {
    const notary = await api.signUp('notary');
    const releaseLock = await holdLock(deployment.databaseUrl, 'LOCK notifications IN SHARE MODE');
    await publishJob();

    expect(await stopWhileBlocked(releaseLock)).toBe(0);
    expect(await deployment.runSql('SELECT DISTINCT "userId", type FROM notifications')).toEqual([
      { userId: notary.id, type: 'new_job' },
    ]);
  });

  it('closes a socket in the way that makes the app reconnect', async () => {
    const socket = client.openSocket();
    await once(socket, 'connect');
    const [[reason]] = await Promise.all([
      once(socket, 'disconnect'),
      serverProcess.stop('SIGTERM'),
    ]);

    expect(reason).toBe('transport close');
  });
});
