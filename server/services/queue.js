/** A task that has run for this long is taken to be abandoned. */
export const TASK_LOCK_MINUTES = 2;

// Retries back off exponentially: 25 attempts span about 4 days. A lower priority runs first.
const DEFAULT_OPTIONS = { maxAttempts: 25, priority: 0 };
// An alert is useless after the half hour that these attempts span.
const ALERT_MAX_ATTEMPTS = 8;
const OPTIONS_BY_TASK = {
  deliverAlerts: { maxAttempts: ALERT_MAX_ATTEMPTS },
  // A burst of new jobs must not delay payments, or alerts about booked jobs.
  announceJob: { priority: 1 },
  deliverNewJobAlerts: { maxAttempts: ALERT_MAX_ATTEMPTS, priority: 2 },
};

/** The SQL expression that queues the task `name` with the JSON expression `payloadSql`. */
export function buildEnqueueSql(name, payloadSql) {
  const { maxAttempts, priority } = { ...DEFAULT_OPTIONS, ...OPTIONS_BY_TASK[name] };
  return `graphile_worker.add_job('${name}', ${payloadSql}, max_attempts := ${maxAttempts}, priority := ${priority})`;
}

/** Queues a task of tasks/taskList.js once for each payload. They commit or roll back with `tx`. */
export async function enqueueTasks({ sequelize, transaction }, name, payloads) {
  if (payloads.length === 0) return;
  await sequelize.query(
    `SELECT FROM json_array_elements($1) item, ${buildEnqueueSql(name, 'item')}`,
    {
      bind: [JSON.stringify(payloads)],
      transaction,
    },
  );
}

export const enqueueTask = (tx, name, payload) => enqueueTasks(tx, name, [payload]);

/** Emails the operator. `subject` must hold no personal data, as the queue stores it. */
export const notifyOperator = (tx, subject, command) =>
  enqueueTask(tx, 'emailOperator', { subject, command });

/** Processes rows in order. A row that fails is logged and left for the next sweep. */
export async function processEach({ logger }, rows, processRow) {
  for (const row of rows) {
    try {
      await processRow(row);
    } catch (error) {
      logger.error({ err: error, rowId: row.id }, 'sweep failed for one row');
    }
  }
}
