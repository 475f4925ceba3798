import { readdir } from 'node:fs/promises';
import { dropDatabase, runSql } from '@embossa/dev/server/databases.js';
import { migrateDatabase } from '@embossa/server/database/migrate.js';
import { createTestDatabase } from '../../support/testServer.js';

const MIGRATIONS_DIRECTORY = new URL('../../../server/migrations', import.meta.url);

let databaseUrl;
beforeEach(async () => {
  databaseUrl = await createTestDatabase();
});
afterEach(() => dropDatabase(databaseUrl));

describe('migrations', () => {
  it('are applied once when several servers start together', async () => {
    await Promise.all([1, 2, 3].map(() => migrateDatabase(databaseUrl)));

    const applied = await runSql(databaseUrl, 'SELECT name FROM migrations ORDER BY name');
    expect(applied.map(({ name }) => name)).toEqual(
      [...(await readdir(MIGRATIONS_DIRECTORY))].sort(),
    );
  });

  it('are all rolled back when a later one fails', async () => {
    await runSql(databaseUrl, 'CREATE TABLE payments ()');

    await expect(migrateDatabase(databaseUrl)).rejects.toThrow('"payments" already exists');
    expect(await runSql(databaseUrl, `SELECT to_regclass('users') AS users`)).toEqual([
      { users: null },
    ]);
  });
});
