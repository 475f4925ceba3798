import { once } from 'node:events';
import { holdLock, waitForBlockedQuery } from '../../support/databaseFaults.js';
import { setUpDeployment } from '../../support/production/deployment.js';
import { createProxiedApi } from '../../support/production/proxiedApi.js';
import { scheduleJob } from '../../support/production/scheduleJob.js';
import { finishBackgroundWork } from '../../support/soak/finishBackgroundWork.js';
import { buildMessageInput } from '../../support/sockets.js';
import { waitUntil } from '../../support/waitUntil.js';

const EVENT_TIMEOUT_MS = 10_000;

// A deferred trigger runs inside COMMIT, which PostgreSQL finishes even if its client has died.
const BLOCK_COMMITS = `
  CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql AS
    'BEGIN PERFORM pg_advisory_xact_lock_shared(1); RETURN NULL; END';
  CREATE CONSTRAINT TRIGGER block_commit AFTER INSERT ON job_events
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION wait_for_lock();
  CREATE CONSTRAINT TRIGGER block_commit AFTER INSERT ON messages
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION wait_for_lock()`;

describe('a process killed while it commits', () => {
  const deployment = setUpDeployment();
  let otherProcess;
  let killedProcess;
  let job;
  let notary;
  let clientEvents;

  beforeAll(async () => {
    otherProcess = await deployment.startProcess();
    await deployment.runSql(BLOCK_COMMITS);
  });

  beforeEach(async () => {
    killedProcess = await deployment.startProcess();
    const scenario = await scheduleJob(createProxiedApi(deployment, [killedProcess]));
    job = scenario.job;
    notary = scenario.parties[1];
    clientEvents = [];
    const clientSocket = scenario.parties[0].openSocket(otherProcess.url);
    clientSocket.onAny((name, payload) => clientEvents.push({ name, ...payload }));
    await once(clientSocket, 'connect');
  });

  async function killDuringCommit(startWrite) {
    const releaseLock = await holdLock(deployment.databaseUrl, 'SELECT pg_advisory_xact_lock(1)');
    startWrite();
    await waitForBlockedQuery(deployment.databaseUrl, `query LIKE 'COMMIT%'`);
    await killedProcess.stop('SIGKILL');
    await releaseLock();
  }

  const waitForEvent = (isMatch) => waitUntil(() => clientEvents.find(isMatch), EVENT_TIMEOUT_MS);

  it('a status change still tells the other party', async () => {
    await killDuringCommit(() => notary.post(`/jobs/${job.id}/start`).catch(() => {}));

    expect(await waitForEvent(({ status }) => status === 'in_progress')).toEqual({
      name: 'job:status',
      jobId: job.id,
      status: 'in_progress',
    });
  });

  it('a message still delivers it', async () => {
    const input = buildMessageInput(job);

    await killDuringCommit(() => notary.openSocket().emit('message:send', input));

    expect(await waitForEvent(({ name }) => name === 'message:new')).toMatchObject(input);
  });
});

describe.each([
  ['refuses', 503],
  ['accepts', 202],
])('a process killed while the gateway %s a text', (description, status) => {
  const deployment = setUpDeployment();

  it('results in one text', async () => {
    const { smsGateway } = deployment;
    const killedProcess = await deployment.startProcess();
    const { job, parties } = await scheduleJob(createProxiedApi(deployment, [killedProcess]));
    let nextProcess;
    const [client, notary] = parties;
    const isOnTheWayText = ({ text }) => text.includes('on the way');
    smsGateway.getStatus = async (query) => {
      if (!isOnTheWayText(query) || killedProcess.hasExited()) return 202;
      await killedProcess.stop('SIGKILL');
      nextProcess = await deployment.startProcess();
      smsGateway.sendReceipt = createProxiedApi(deployment, [nextProcess]).sendSmsReceipt;
      return status;
    };

    await notary.post(`/jobs/${job.id}/on-my-way`, { etaMinutes: 10 }).catch(() => {});
    await waitUntil(() => nextProcess);
    await smsGateway.finishReceipts();
    await nextProcess.stop('SIGTERM');
    await finishBackgroundWork(deployment);

    const texts = smsGateway.requests.map(({ query }) => query);
    expect(texts.filter(isOnTheWayText)).toMatchObject([{ to: client.phone }]);
  });
});
