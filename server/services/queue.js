// Retries back off exponentially: 25 attempts span about 3 days, and 8 about half an hour. An alert
// is useless after that.
const DEFAULT_MAX_ATTEMPTS = 25;
const MAX_ATTEMPTS_BY_TASK = { deliverAlerts: 8 };

/** The SQL expression that queues the task `name` with the JSON expression `payloadSql`. */
export const buildEnqueueSql = (name, payloadSql) =>
  `graphile_worker.add_job('${name}', ${payloadSql}, max_attempts := ${MAX_ATTEMPTS_BY_TASK[name] ?? DEFAULT_MAX_ATTEMPTS})`;

/** Adds a task of tasks/taskList.js to the queue. It commits or rolls back with `tx`. */
export const enqueueTask = ({ sequelize, transaction }, name, payload) =>
  sequelize.query(`SELECT FROM ${buildEnqueueSql(name, '$1::json')}`, {
    bind: [JSON.stringify(payload)],
    transaction,
  });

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
