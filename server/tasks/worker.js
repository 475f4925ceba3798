import { Logger, parseCronItems, run } from 'graphile-worker';
import { HOURLY_SWEEPS, MINUTELY_SWEEPS } from './sweeps.js';
import { createTaskList } from './taskList.js';

const WORKER_CONCURRENCY = 4;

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
  logger: new Logger(
    () => (level, message) => context.logger[level === 'error' ? 'warn' : 'debug'](message),
  ),
});

export const startWorker = (context) =>
  run({
    ...buildWorkerOptions(context),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems([
      ...buildCronItems(MINUTELY_SWEEPS, '* * * * *'),
      ...buildCronItems(HOURLY_SWEEPS, '0 * * * *'),
    ]),
  });
