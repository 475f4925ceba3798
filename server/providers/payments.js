import { pathToFileURL } from 'node:url';
import pTimeout from 'p-timeout';
import { ConfigError } from '../config.js';
import { UnavailableError } from '../errors.js';

const PROVIDER_TIMEOUT_MS = 8000;

/** The payment interface. docs/providers.md gives each method's arguments and result. */
export const PAYMENT_METHODS = [
  'openHold',
  'readHold',
  'renewHold',
  'captureHold',
  'releaseHold',
  'refundCharge',
  'openPayoutAccount',
  'readPayoutAccount',
  'sendPayout',
  'readPayout',
];

/** A provider call threw or timed out, so its outcome is unknown. */
export class PaymentProviderError extends UnavailableError {
  constructor(cause) {
    super("The payment service didn't answer. Try again in a moment.", cause);
  }
}

export async function loadPaymentProvider(modulePath, options) {
  const { default: createProvider } = await import(pathToFileURL(modulePath).href);
  if (typeof createProvider !== 'function')
    throw new ConfigError(['PAYMENT_PROVIDER must have a function as its default export']);
  const provider = await createProvider(options);
  const missingMethods = PAYMENT_METHODS.filter((name) => typeof provider[name] !== 'function');
  if (missingMethods.length > 0) {
    throw new ConfigError([`PAYMENT_PROVIDER lacks these methods: ${missingMethods.join(', ')}`]);
  }
  return provider;
}

/** Bounds every call by PROVIDER_TIMEOUT_MS and reports any failure as a PaymentProviderError. */
export function guardPaymentProvider(provider) {
  const guardMethod = (name) => async (request) => {
    try {
      return await pTimeout(provider[name](request), { milliseconds: PROVIDER_TIMEOUT_MS });
    } catch (error) {
      throw new PaymentProviderError(error);
    }
  };
  return {
    ...Object.fromEntries(PAYMENT_METHODS.map((name) => [name, guardMethod(name)])),
    router: provider.router,
    close: () => provider.close?.(),
  };
}

export const getProviderReturnUrl = (publicUrl) => `${publicUrl}/return/`;
