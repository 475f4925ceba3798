import { runSql } from '@embossa/dev/server/databases.js';
import { notifyOperator, TASK_LOCK_MINUTES } from '@embossa/server/services/queue.js';
import { FAILED_TASK_RETENTION_DAYS } from '@embossa/server/tasks/maintenance.js';
import { createTaskList } from '@embossa/server/tasks/taskList.js';
import { jest } from '@jest/globals';
import pg from 'pg';
import { readBody } from '../../support/actors.js';
import {
  holdLock,
  IS_BLOCKED,
  terminateConnections,
  waitForBlockedQuery,
} from '../../support/databaseFaults.js';
import { createOfferedJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { waitUntil } from '../../support/waitUntil.js';

const TAKE_ADVISORY_LOCK = 'SELECT pg_advisory_xact_lock(1)';
const IS_RESULT_QUERY = `${IS_BLOCKED} AND query LIKE 'delete from%'`;

const server = setUpServer({ logLevel: 'silent' });

// The queue keeps PostgreSQL's time.
beforeEach(() => server.clock.setTime(Date.now()));

const query = (text) => runSql(server.config.databaseUrl, text);
const listTasks = () =>
  query(`SELECT * FROM graphile_worker.jobs WHERE task_identifier = 'emailOperator'`);
const enqueueMail = (subject) => notifyOperator(server.context, subject, 'cases');
const listSubjects = () => server.inbox.listMessages().map(({ subject }) => subject);

// setUpServer leaves locked tasks in the queue.
beforeEach(() => query('DELETE FROM graphile_worker._private_jobs'));

describe('a task locked by a killed worker', () => {
  async function runQueueAfter(duration) {
    await enqueueMail('Locked');
    await query(`UPDATE graphile_worker._private_jobs SET locked_by = 'killed', locked_at = now()`);
    server.clock.advanceBy(duration);
    await server.runSweeps();
    await server.runTasks();
  }

  it('runs again once its lock has expired', async () => {
    await runQueueAfter({ minutes: TASK_LOCK_MINUTES + 1 });
    expect(listSubjects()).toEqual(['Locked']);
  });

  it('stays locked until then', async () => {
    await runQueueAfter({ minutes: TASK_LOCK_MINUTES - 1 });
    expect(listSubjects()).toEqual([]);
  });
});

describe('a task whose provider fails', () => {
  beforeEach(async () => {
    jest.spyOn(server.mail, 'send').mockRejectedValue(new Error('Rejected maya@example.com'));
    await enqueueMail('Failing');
    await server.runTasks();
  });

  it("stays queued, without the provider's message", async () => {
    expect(await listTasks()).toMatchObject([
      { attempts: 1, locked_at: null, last_error: 'Task emailOperator failed with Error' },
    ]);
  });

  it.each([
    [FAILED_TASK_RETENTION_DAYS - 1, 1],
    [FAILED_TASK_RETENTION_DAYS + 1, 0],
  ])('%i days after its last attempt leaves %i rows', async (days, rowCount) => {
    await query(
      'SELECT graphile_worker.permanently_fail_jobs(array(SELECT id FROM graphile_worker.jobs))',
    );
    server.clock.advanceBy({ days });
    await server.runSweeps();
    expect(await listTasks()).toHaveLength(rowCount);
  });
});

describe('the worker', () => {
  // graphile-worker prints the error of a stopping worker.
  beforeEach(() => {
    jest.spyOn(console, 'trace').mockReturnValue();
  });
  afterEach(() => server.stopTasks());

  async function terminateQueryOn(tableName, startQuery, condition = IS_BLOCKED) {
    const { databaseUrl } = server.config;
    const releaseLock = await holdLock(databaseUrl, `LOCK graphile_worker.${tableName}`);
    startQuery();
    await waitUntil(() => terminateConnections(databaseUrl, condition));
    await releaseLock();
  }

  /** Resolves once the task is running, with the function that lets it finish. */
  const startSlowTask = () =>
    new Promise((onSend) => {
      jest.spyOn(server.mail, 'send').mockImplementationOnce(() => new Promise(onSend));
      enqueueMail('Slow');
    });

  function blockListenQueries() {
    const { query: runQuery } = pg.Client.prototype;
    jest.spyOn(pg.Client.prototype, 'query').mockImplementation(function (text, ...rest) {
      const isListen = typeof text === 'string' && text.startsWith('LISTEN');
      return runQuery.call(this, isListen ? `${TAKE_ADVISORY_LOCK}; ${text}` : text, ...rest);
    });
  }

  async function expectNextTaskToRun() {
    await enqueueMail('Next');
    await expect(waitUntil(() => listSubjects().includes('Next'))).resolves.toBe(true);
  }

  it('keeps running after losing the connection of its first query', async () => {
    await terminateQueryOn('_private_tasks', server.startTasks);
    await expectNextTaskToRun();
  });

  it("keeps running after losing the connection that records a task's result", async () => {
    server.startTasks();
    await terminateQueryOn('_private_jobs', await startSlowTask(), IS_RESULT_QUERY);
    await expectNextTaskToRun();
  });

  it('keeps running if one task succeeds and another fails after that loss', async () => {
    server.startTasks();
    const finishSecondTask = await startSlowTask();
    const finishThirdTask = await startSlowTask();
    await terminateQueryOn('_private_jobs', await startSlowTask(), IS_RESULT_QUERY);
    finishSecondTask();
    await waitUntil(async () => (await listTasks()).length === 2);
    finishThirdTask(Promise.reject(new Error('SMTP timeout')));
    await expectNextTaskToRun();
  });

  // An unhandled rejection fails the test.
  it('stops cleanly while losing the connection of its LISTEN', async () => {
    const { databaseUrl } = server.config;
    const releaseLock = await holdLock(databaseUrl, TAKE_ADVISORY_LOCK);
    blockListenQueries();
    server.startTasks();
    await waitForBlockedQuery(databaseUrl);

    await Promise.all([server.stopTasks(), terminateConnections(databaseUrl, IS_BLOCKED)]);
    await releaseLock();

    server.startTasks();
    await expectNextTaskToRun();
  });
});

describe('a sweep that waits for a slow provider', () => {
  it('is not started a second time by the same worker', async () => {
    const { client, offer } = await createOfferedJob(server);
    await readBody(client.post(`/offers/${offer.id}/accept`));
    server.clock.advanceBy({ minutes: 1 });
    const { reconcileDuePayments } = createTaskList(server.context);
    const readHold = jest.spyOn(server.payments, 'readHold');

    await Promise.all([reconcileDuePayments(), reconcileDuePayments()]);

    expect(readHold).toHaveBeenCalledTimes(1);
  });
});
