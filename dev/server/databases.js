import { userInfo } from 'node:os';
import dotenv from 'dotenv';
import pRetry from 'p-retry';
import pg from 'pg';

const DATABASE_DOES_NOT_EXIST = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';
const DROP_RETRY_COUNT = 5;
const CONNECT_TIMEOUT_MS = 5000;

dotenv.config({ quiet: true });

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@localhost/embossa_dev`;

/** The URL of another database on the PostgreSQL server of `baseUrl`. */
export const buildDatabaseUrl = (name, baseUrl = DEV_DATABASE_URL) =>
  Object.assign(new URL(baseUrl), { pathname: `/${name}` }).href;

export async function runSql(connectionString, text, values) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

const quoteDatabaseName = (databaseUrl) =>
  pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));

export async function ensureDatabase(databaseUrl) {
  try {
    await runSql(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== DATABASE_DOES_NOT_EXIST) throw error;
    await runSql(
      buildDatabaseUrl('postgres', databaseUrl),
      `CREATE DATABASE ${quoteDatabaseName(databaseUrl)}`,
    );
  }
}

export function dropDatabase(databaseUrl) {
  const statement = `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`;
  // Only a superuser may terminate an autovacuum worker, so any other role waits for it to finish.
  return pRetry(() => runSql(buildDatabaseUrl('postgres', databaseUrl), statement), {
    retries: DROP_RETRY_COUNT,
    shouldRetry: (error) => error.code === INSUFFICIENT_PRIVILEGE,
  });
}
