import { fileURLToPath } from 'node:url';
import { DEFAULT_RATE_LIMITS } from '@embossa/server/config.js';

const UNLIMITED = { points: 1e9, duration: 60 };

// Every tab and script shares one address here, so only the per-recipient limits stay in force.
const DEV_RATE_LIMITS = Object.fromEntries(
  Object.entries(DEFAULT_RATE_LIMITS).map(([name, limit]) => [
    name,
    name.endsWith('PerRecipient') ? limit : UNLIMITED,
  ]),
);

export const createDevConfig = ({ databaseUrl, port, ...overrides }) => ({
  databaseUrl,
  port,
  host: '127.0.0.1',
  publicUrl: `http://localhost:${port}`,
  secretKey: 'development-only-key',
  filesDirectory: fileURLToPath(
    new URL(`../.data${new URL(databaseUrl).pathname}`, import.meta.url),
  ),
  operator: { name: 'Embossa Demo LLC', email: 'support@embossa.example' },
  tls: null,
  trustedProxyCount: 0,
  allowedOrigins: [],
  logLevel: 'error',
  ...overrides,
  rateLimits: { ...DEV_RATE_LIMITS, ...overrides.rateLimits },
});
