import pg from 'pg';
import { Sequelize } from 'sequelize';
import { defineModels } from '../models/index.js';

const POOL_SIZE = 8;
const CONNECT_TIMEOUT_MS = 10_000;

function createPool(connectionString, logger, types) {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // Without listeners on both the pool and its clients, a dropped connection ends the process.
  const logError = (error) => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

// Matches the models: counts and ratings as numbers, dates as "YYYY-MM-DD".
function createTypeParsers() {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  types.setTypeParser(pg.types.builtins.DATE, String);
  return types;
}

export function connectDatabase(databaseUrl, logger) {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    pool: { max: POOL_SIZE, acquire: CONNECT_TIMEOUT_MS },
    define: { timestamps: false },
  });
  const statementPool = createPool(databaseUrl, logger, createTypeParsers());
  const libraryPool = createPool(databaseUrl, logger);

  return {
    sequelize,
    models: defineModels(sequelize),
    /** For the task queue, the socket adapter and the rate limiter. */
    libraryPool,
    /** Runs `{ name, text }` as a prepared statement, which Sequelize can't do. */
    runStatement: async (statement, values) =>
      (await statementPool.query({ ...statement, values })).rows,
    closeDatabase: () => Promise.all([sequelize.close(), statementPool.end(), libraryPool.end()]),
  };
}
