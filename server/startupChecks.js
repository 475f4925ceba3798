import { access, constants, mkdir, readFile } from 'node:fs/promises';
import { createSecureContext } from 'node:tls';
import { ConfigError } from './config.js';
import { DatabaseClient } from './database/client.js';

const CONNECT_TIMEOUT_MS = 10_000;

async function checkDatabase({ databaseUrl }) {
  const client = new DatabaseClient({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  await client.end();
}

async function checkFilesDirectory({ filesDirectory }) {
  await mkdir(filesDirectory, { recursive: true, mode: 0o700 });
  await access(filesDirectory, constants.W_OK);
}

async function checkCertificate({ tls }) {
  if (tls)
    createSecureContext({ cert: await readFile(tls.certFile), key: await readFile(tls.keyFile) });
}

const CHECKS = {
  DATABASE_URL: checkDatabase,
  FILES_DIRECTORY: checkFilesDirectory,
  PAYMENT_PROVIDER: ({ paymentProviderPath }) => access(paymentProviderPath),
  'TLS_CERT_FILE and TLS_KEY_FILE': checkCertificate,
};

/** Throws a ConfigError that names every setting whose database, directory or file is unusable. */
export async function assertResourcesUsable(config) {
  const problems = [];
  for (const [settingName, check] of Object.entries(CHECKS)) {
    try {
      await check(config);
    } catch (error) {
      // A refused connection to a host with several addresses has a code but no message.
      problems.push(`${settingName} can't be used: ${error.message || error.code}`);
    }
  }
  if (problems.length > 0) throw new ConfigError(problems);
}
