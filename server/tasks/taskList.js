import { limitFunction } from 'p-limit';
import { deliverAlerts } from '../services/notifications/alerts.js';
import { announceJob } from '../services/notifications/announceJob.js';
import { reconcilePayment } from '../services/payments/reconcile.js';
import { HOURLY_SWEEPS, MINUTELY_SWEEPS } from './sweeps.js';

const SWEEPS = { ...MINUTELY_SWEEPS, ...HOURLY_SWEEPS };

const TASKS = {
  ...SWEEPS,
  // Each run writes up to thousands of rows, and several at once would slow every request.
  announceJob: limitFunction(announceJob, { concurrency: 1 }),
  deliverAlerts,
  deliverNewJobAlerts: deliverAlerts,
  reconcilePayment: (context, { paymentId }) => reconcilePayment(context, paymentId),
  removeFiles: ({ storage }, { filePaths }) => storage.removeFiles(filePaths),
  emailOperator: ({ config, mail }, { subject, command }) =>
    mail.send({
      to: config.operator.email,
      subject,
      text: `${subject}. For details, run:\n\nnpm run admin -- ${command}`,
    }),
};

const bindTask = (context, name) => async (payload) => {
  try {
    await TASKS[name](context, payload);
  } catch (error) {
    context.logger.error({ err: error, task: name }, 'task failed');
    // The queue stores the message of what is thrown, and a provider's message can quote a recipient.
    throw new Error(`Task ${name} failed with ${error.constructor.name}`);
  }
};

// With a slow provider, runs of one sweep would otherwise pile up until they occupy every worker.
function skipWhileRunning(task) {
  let isRunning = false;
  return async () => {
    if (isRunning) return;
    isRunning = true;
    try {
      await task();
    } finally {
      isRunning = false;
    }
  };
}

export const createTaskList = (context) =>
  Object.fromEntries(
    Object.keys(TASKS).map((name) => {
      const task = bindTask(context, name);
      return [name, name in SWEEPS ? skipWhileRunning(task) : task];
    }),
  );
