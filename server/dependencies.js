import dotenv from 'dotenv';
import { ConfigError, readConfig } from './config.js';
import { createSmtpMailer } from './providers/mail.js';
import { loadPaymentProvider } from './providers/payments.js';
import { createSmsGateway } from './providers/sms.js';
import { assertResourcesUsable } from './startupChecks.js';

/** The production arguments of createServer. Exits with status 1 if a setting is invalid. */
export async function loadDependencies() {
  dotenv.config({ quiet: true });
  try {
    const config = readConfig(process.env);
    await assertResourcesUsable(config);
    const clock = { now: () => new Date() };
    return {
      config,
      clock,
      payments: await loadPaymentProvider(config.paymentProviderPath, {
        publicUrl: config.publicUrl,
        clock,
      }),
      sms: createSmsGateway(config.smsGatewayUrl),
      mail: createSmtpMailer(config.smtpUrl, config.operator.email),
    };
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
