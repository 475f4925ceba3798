import { runSql } from '@embossa/dev/server/databases.js';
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
