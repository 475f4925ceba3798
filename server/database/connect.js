import pg from 'pg';
import { Sequelize } from 'sequelize';
import { defineModels } from '../models/index.js';
import { DatabaseClient } from './client.js';
import { DatabasePool } from './pool.js';
import {
  createRowFinder,
  createStatementRunner,
  createTypeParsers,
  STATEMENT_SESSION_SETTINGS,
} from './statements.js';

const POOL_SIZE = 8;
const CONNECT_TIMEOUT_MS = 10_000;
// Without this limit, a server host that vanished would hold its row locks for hours.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
// Detects a connection that died without a reset, which an idle LISTEN would never notice.
const KEEP_ALIVE_DELAY_MS = 10_000;

function createPool(connectionString, logger, options) {
  const pool = new DatabasePool({
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    ...options,
  });
  // Without listeners on both the pool and its clients, a dropped connection ends the process.
  const logError = (error) => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function connectDatabase(databaseUrl, logger) {
  const sequelize = new Sequelize(databaseUrl, {
    dialectModule: { ...pg, Client: DatabaseClient },
    logging: false,
    pool: { max: POOL_SIZE, acquire: CONNECT_TIMEOUT_MS },
    dialectOptions: {
      keepAlive: true,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    },
    define: { timestamps: false },
  });
  const statementPool = createPool(databaseUrl, logger, {
    types: createTypeParsers(),
    onConnect: (client) => client.query(STATEMENT_SESSION_SETTINGS),
  });
  const libraryPool = createPool(databaseUrl, logger);
  const runStatement = createStatementRunner(statementPool);

  return {
    sequelize,
    models: defineModels(sequelize),
    /** For the task queue, the socket adapter and the rate limiter. */
    libraryPool,
    runStatement,
    findRow: createRowFinder(runStatement),
    closeDatabase: () => Promise.all([sequelize.close(), statementPool.end(), libraryPool.end()]),
  };
}
