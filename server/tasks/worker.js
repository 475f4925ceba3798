import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run } from 'graphile-worker';
import pTimeout from 'p-timeout';
import { HOURLY_SWEEPS, MINUTELY_SWEEPS } from './sweeps.js';
import { createTaskList } from './taskList.js';

const WORKER_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;
const RESULT_WRITE_TIMEOUT_MS = 2000;

// A sweep goes ahead of queued fan-out, and isn't retried because the next one does the same work.
const buildCronItems = (sweeps, match) =>
  Object.keys(sweeps).map((task) => ({
    task,
    match,
    options: { jobKey: task, maxAttempts: 1, priority: -1 },
  }));

export const buildWorkerOptions = (context) => ({
  pgPool: context.libraryPool,
  taskList: createTaskList(context),
  noHandleSignals: true,
  // Unless batched, a task's result is written without being awaited, and a lost connection during
  // that write is an unhandled rejection that ends the process.
  preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  logger: new Logger(
    () => (level, message) => context.logger[level === 'error' ? 'warn' : 'debug'](message),
  ),
});

const startRunner = (context) =>
  run({
    ...buildWorkerOptions(context),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems([
      ...buildCronItems(MINUTELY_SWEEPS, '* * * * *'),
      ...buildCronItems(HOURLY_SWEEPS, '0 * * * *'),
    ]),
  });

// A runner caches a failure of its first query, and then never gets a task.
function watchFirstPoll({ events }, onFailure) {
  let hasPolled = false;
  for (const event of ['worker:getJob:empty', 'job:start'])
    events.once(event, () => (hasPolled = true));
  events.once('worker:getJob:error', () => {
    // Stopping it at once, while its LISTEN is failing too, makes it release that client twice.
    if (!hasPolled) setTimeout(onFailure, RESTART_DELAY_MS);
  });
}

async function runUntilStopped(context, signal) {
  const runner = await startRunner(context);
  const tasksFinished = once(runner.events, 'pool:gracefulShutdown:complete');
  // stop() rejects if the runner has already stopped.
  const stopRunner = () => runner.stop().catch(() => {});
  watchFirstPoll(runner, stopRunner);
  signal.addEventListener('abort', stopRunner);
  if (signal.aborted) stopRunner();

  await Promise.race([tasksFinished, runner.promise]);
  signal.removeEventListener('abort', stopRunner);
  stopRunner();
  // This waits for the last results to be written, and may never settle if an earlier write failed.
  await pTimeout(runner.promise, { milliseconds: RESULT_WRITE_TIMEOUT_MS, message: false });
}

// A runner stops for good after a database error, so a new one takes its place.
async function superviseRunner(context, signal) {
  while (!signal.aborted) {
    try {
      await runUntilStopped(context, signal);
    } catch (error) {
      context.logger.warn({ err: error }, 'task worker failed to start');
    }
    if (!signal.aborted) await sleep(RESTART_DELAY_MS);
  }
}

/** Runs queued tasks and sweeps until `stop()`, which waits for the running ones. */
export function startWorker(context) {
  const controller = new AbortController();
  const supervision = superviseRunner(context, controller.signal);
  return {
    stop() {
      controller.abort();
      return supervision;
    },
  };
}
