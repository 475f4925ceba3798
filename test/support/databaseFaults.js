import { buildDatabaseUrl, runSql } from '@embossa/dev/server/databases.js';
import pg from 'pg';
import { waitUntil } from './waitUntil.js';

const OTHER_CONNECTIONS = `
  FROM pg_stat_activity
  WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`;

/** Ends the connections to this one database that match the SQL `condition`. Returns their count. */
export async function terminateConnections(databaseUrl, condition = 'true') {
  const text = `SELECT pg_terminate_backend(pid) ${OTHER_CONNECTIONS} AND ${condition}`;
  return (await runSql(databaseUrl, text)).length;
}

/** Runs `work` while this one database has no connections and refuses new ones. */
export async function runDuringOutage(databaseUrl, work) {
  const name = new URL(databaseUrl).pathname.slice(1);
  const query = (text, values) => runSql(buildDatabaseUrl('postgres', databaseUrl), text, values);
  const terminateAll = () =>
    query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = $1 AND backend_type = 'client backend'`,
      [name],
    );
  await query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  try {
    await waitUntil(async () => (await terminateAll()).length === 0);
    return await work();
  } finally {
    await query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  }
}

export const IS_BLOCKED = `wait_event_type = 'Lock'`;

export const waitForBlockedQuery = (databaseUrl) =>
  waitUntil(
    async () =>
      (await runSql(databaseUrl, `SELECT 1 ${OTHER_CONNECTIONS} AND ${IS_BLOCKED}`)).length,
  );

/** Runs `lockStatement` in an open transaction, and returns the function that releases its locks. */
export async function holdLock(databaseUrl, lockStatement) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query(`BEGIN; ${lockStatement}`);
  return () => client.end();
}
