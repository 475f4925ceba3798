import { connectDatabase } from './database/connect.js';
import { migrateDatabase } from './database/migrate.js';
import { createLogger } from './logger.js';
import { guardPaymentProvider } from './providers/payments.js';
import { createFileStorage } from './services/files/storage.js';
import { createRateLimiters } from './services/rateLimits.js';
import { createRealtime } from './sockets/realtime.js';

/** Builds the first argument of every service: database, providers, clock, storage and sockets. */
export async function createContext({ config, payments, sms, mail, clock, logDestination }) {
  const logger = createLogger(config.logLevel, logDestination);
  const guardedPayments = guardPaymentProvider(payments);
  const storage = await createFileStorage(config.filesDirectory);
  await migrateDatabase(config.databaseUrl);
  const database = connectDatabase(config.databaseUrl, logger);

  return {
    ...database,
    config,
    clock,
    logger,
    sms,
    mail,
    storage,
    payments: guardedPayments,
    rateLimiters: createRateLimiters(config.rateLimits, database.libraryPool),
    realtime: await createRealtime(config, database, logger),
  };
}

export async function closeContext(context) {
  await context.realtime.close();
  await Promise.all([context.closeDatabase(), context.payments.close()]);
}
