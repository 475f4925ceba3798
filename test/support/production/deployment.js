import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, runSql } from '@embossa/dev/server/databases.js';
import { execa } from 'execa';
import { createTestDatabase } from '../testServer.js';
import { startSmsGateway, startSmtpServer } from './gateways.js';
import { PROJECT_DIRECTORY, startServerProcess } from './serverProcess.js';

const PUBLIC_URL = 'https://embossa.example';
const RECEIPT_URL = `${PUBLIC_URL}/sms-receipts/`;

// pg reads these for whatever DATABASE_URL leaves out, such as the password.
const POSTGRES_VARIABLES = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => name.startsWith('PG')),
);

/** A database, a files directory and local providers, for production processes behind one proxy. */
async function createDeployment() {
  const directory = await mkdtemp(join(tmpdir(), 'embossa-deployment-'));
  const databaseUrl = await createTestDatabase();
  const smsGateway = await startSmsGateway();
  const smtpServer = await startSmtpServer();
  const settings = {
    ...POSTGRES_VARIABLES,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL,
    SECRET_KEY: randomBytes(32).toString('hex'),
    FILES_DIRECTORY: join(directory, 'files'),
    PAYMENT_PROVIDER: join(PROJECT_DIRECTORY, 'dev/standIns/payments/index.js'),
    SMTP_URL: smtpServer.url,
    SMS_GATEWAY_URL: `${smsGateway.url}?to={to}&text={text}&dlr-url=${encodeURIComponent(RECEIPT_URL)}{id}`,
    OPERATOR_NAME: 'Embossa Test LLC',
    OPERATOR_EMAIL: 'support@embossa.example',
    HOST: '127.0.0.1',
    PORT: '0',
    TRUSTED_PROXY_COUNT: '1',
  };
  const starts = [];

  return {
    directory,
    databaseUrl,
    settings,
    smsGateway,
    smtpServer,
    runSql: (text, values) => runSql(databaseUrl, text, values),
    startProcess(overrides, options) {
      starts.push(
        startServerProcess({ settings: { ...settings, ...overrides }, cwd: directory, ...options }),
      );
      return starts.at(-1);
    },
    /** Runs a script of the project to its end. Resolves with `{ exitCode, stdout, stderr }`. */
    runScript: ([scriptPath, ...scriptArguments], overrides) =>
      execa(process.execPath, [join(PROJECT_DIRECTORY, scriptPath), ...scriptArguments], {
        cwd: directory,
        env: { ...settings, ...overrides },
        extendEnv: false,
        reject: false,
      }),
    async close() {
      await Promise.allSettled(starts.map(async (start) => (await start).stop()));
      await Promise.all([smsGateway.close(), smtpServer.close(), dropDatabase(databaseUrl)]);
      await rm(directory, { recursive: true, force: true });
    },
  };
}

/** One deployment for the calling test file or describe block. */
export function setUpDeployment() {
  const deployment = {};
  beforeAll(async () => {
    Object.assign(deployment, await createDeployment());
  });
  afterAll(() => deployment.close());
  return deployment;
}
