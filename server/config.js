import { resolve } from 'node:path';
import * as z from 'zod';

const MINUTE = 60;
const HOUR = 3600;

/** Each limit allows `points` uses per `duration` seconds. */
export const DEFAULT_RATE_LIMITS = {
  codeSendsPerRecipient: { points: 6, duration: HOUR },
  codeSendsPerAddress: { points: 20, duration: HOUR },
  codeFailuresPerRecipient: { points: 10, duration: HOUR },
  codeFailuresPerAddress: { points: 50, duration: HOUR },
  requestsPerAddress: { points: 1200, duration: MINUTE },
  socketConnectionsPerAddress: { points: 120, duration: MINUTE },
  socketEventsPerUser: { points: 1200, duration: MINUTE },
  uploadsPerAddress: { points: 200, duration: HOUR },
  jobsPerAddress: { points: 60, duration: HOUR },
  reportsPerAddress: { points: 30, duration: HOUR },
};

export class ConfigError extends Error {
  constructor(problems) {
    super(['Missing or invalid settings:', ...new Set(problems)].join('\n  '));
  }
}

const createOriginField = (protocol, error) =>
  z
    .url({ protocol, error, abort: true })
    .refine((url) => new URL(url).pathname === '/', 'must not have a path')
    .transform((url) => new URL(url).origin);

const SETTINGS_SCHEMA = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  PUBLIC_URL: createOriginField(/^https$/, 'must be the https:// URL of this server'),
  SECRET_KEY: z.string('must be a random string').min(32, 'must have 32 characters or more'),
  FILES_DIRECTORY: z.string('must be the directory for uploaded files'),
  PAYMENT_PROVIDER: z.string('must be the path of the payment provider module'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  SMS_GATEWAY_URL: z
    .url({ protocol: /^https?$/, error: 'must be an HTTP URL template', abort: true })
    .refine((url) => url.includes('{to}') && url.includes('{text}'), 'must contain {to} and {text}')
    .refine((url) => !new URL(url).username, 'must have its credentials in the query string'),
  OPERATOR_NAME: z.string('must be the name of the business that runs this server'),
  OPERATOR_EMAIL: z.email('must be the support email address'),
  HOST: z.string().optional(),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(4000),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number('must be a whole number').int().min(0).default(0),
  ALLOWED_ORIGINS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(createOriginField(/^https?$/, 'must list origins, like https://app.example.com')))
    .default([]),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});

function listTransportProblems({ TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXY_COUNT }) {
  if (Boolean(TLS_CERT_FILE) !== Boolean(TLS_KEY_FILE))
    return ['TLS_CERT_FILE and TLS_KEY_FILE must be set together'];
  if (TLS_CERT_FILE || Number(TRUSTED_PROXY_COUNT) > 0) return [];
  return [
    'TLS_CERT_FILE and TLS_KEY_FILE must be set, or TRUSTED_PROXY_COUNT if a proxy serves TLS',
  ];
}

/** Builds the server's config, or throws a ConfigError that names every missing or invalid setting. */
export function readConfig(environment) {
  const providedSettings = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const { data: settings, error } = SETTINGS_SCHEMA.safeParse(providedSettings);
  const problems = [
    ...(error?.issues ?? []).map(({ path, message }) => `${path[0]} ${message}`),
    ...listTransportProblems(providedSettings),
  ];
  if (problems.length > 0) throw new ConfigError(problems);

  return {
    databaseUrl: settings.DATABASE_URL,
    publicUrl: settings.PUBLIC_URL,
    secretKey: settings.SECRET_KEY,
    filesDirectory: resolve(settings.FILES_DIRECTORY),
    paymentProviderPath: resolve(settings.PAYMENT_PROVIDER),
    smtpUrl: settings.SMTP_URL,
    smsGatewayUrl: settings.SMS_GATEWAY_URL,
    operator: { name: settings.OPERATOR_NAME, email: settings.OPERATOR_EMAIL },
    // Behind a proxy, whoever reaches the port directly can forge the X-Forwarded headers.
    host: settings.HOST ?? (settings.TRUSTED_PROXY_COUNT > 0 ? '127.0.0.1' : '0.0.0.0'),
    port: settings.PORT,
    tls: settings.TLS_CERT_FILE
      ? { certFile: settings.TLS_CERT_FILE, keyFile: settings.TLS_KEY_FILE }
      : null,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    allowedOrigins: settings.ALLOWED_ORIGINS,
    logLevel: settings.LOG_LEVEL,
    rateLimits: DEFAULT_RATE_LIMITS,
  };
}
