import { buildDatabaseUrl, runSql } from '@embossa/dev/server/databases.js';
import pg from 'pg';
import { waitUntil } from './waitUntil.js';

export const IS_BLOCKED = `wait_event_type = 'Lock'`;

const getDatabaseName = (databaseUrl) => new URL(databaseUrl).pathname.slice(1);

// Connects to another database, so that one fault can't end the connection of the next.
const runMaintenanceSql = (databaseUrl, text, values) =>
  runSql(buildDatabaseUrl('postgres', databaseUrl), text, values);

const selectConnections = (databaseUrl, expression, condition) =>
  runMaintenanceSql(
    databaseUrl,
    `SELECT ${expression} FROM pg_stat_activity
     WHERE datname = $1 AND backend_type = 'client backend' AND (${condition})`,
    [getDatabaseName(databaseUrl)],
  );

/** Ends the connections to this one database that match the SQL `condition`. Returns their count. */
export const terminateConnections = async (databaseUrl, condition = 'true') =>
  (await selectConnections(databaseUrl, 'pg_terminate_backend(pid)', condition)).length;

export const waitForBlockedQuery = (databaseUrl, condition = 'true') =>
  waitUntil(
    async () =>
      (await selectConnections(databaseUrl, 'pid', `${IS_BLOCKED} AND ${condition}`)).length > 0,
  );

/** Runs `work` while this one database has no connections and refuses new ones. */
export async function runDuringOutage(databaseUrl, work) {
  const allowConnections = (isAllowed) =>
    runMaintenanceSql(
      databaseUrl,
      `ALTER DATABASE ${getDatabaseName(databaseUrl)} ALLOW_CONNECTIONS ${isAllowed}`,
    );
  await allowConnections(false);
  try {
    await waitUntil(async () => (await terminateConnections(databaseUrl)) === 0);
    return await work();
  } finally {
    await allowConnections(true);
  }
}

/** Runs `lockStatement` in an open transaction, and returns the function that releases its locks. */
export async function holdLock(databaseUrl, lockStatement) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query(`BEGIN; ${lockStatement}`);
  return () => client.end();
}
