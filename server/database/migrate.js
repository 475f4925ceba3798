import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { Umzug } from 'umzug';
import { DatabaseClient } from './client.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

const createMigrator = (client) =>
  new Umzug({
    migrations: {
      glob: ['*.sql', { cwd: MIGRATIONS_DIRECTORY }],
      resolve: ({ name, path }) => ({
        name,
        up: async () => client.query(await readFile(path, 'utf8')),
      }),
    },
    // Uses the same client as the migrations, so that a migration and its record commit together.
    storage: {
      executed: async () =>
        (await client.query('SELECT name FROM migrations')).rows.map(({ name }) => name),
      logMigration: ({ name }) => client.query('INSERT INTO migrations VALUES ($1)', [name]),
      unlogMigration: ({ name }) => client.query('DELETE FROM migrations WHERE name = $1', [name]),
    },
  });

/** Applies pending migrations in one transaction. The advisory lock serializes concurrent starts. */
export async function migrateDatabase(connectionString) {
  const client = new DatabaseClient({ connectionString });
  await client.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('embossa.migrations'))");
    await runMigrations({ connectionString, logger: new Logger(() => () => {}) });
    await client.query('BEGIN');
    await client.query('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
    await createMigrator(client).up();
    await client.query('COMMIT');
  } finally {
    await client.end();
  }
}
