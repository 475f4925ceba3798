const TASK_MAX_ATTEMPTS = 8;

/** Adds a task of tasks/taskList.js to the queue. It commits or rolls back with `tx`. */
export const enqueueTask = ({ sequelize, transaction }, name, payload) =>
  sequelize.query('SELECT graphile_worker.add_job($1, $2::json, max_attempts := $3)', {
    bind: [name, JSON.stringify(payload), TASK_MAX_ATTEMPTS],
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
