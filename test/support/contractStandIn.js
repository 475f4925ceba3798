// The payment stand-in, in the form that test/server/paymentProvider.test.js takes. To run that
// suite against another provider, write a module like this one and name it in PAYMENT_PROVIDER.
import { submitProviderPage } from './jobs.js';

export { default } from '@embossa/dev/standIns/payments/index.js';

/** Does what a person does on the provider's pages. Each resolves once the provider knows. */
export const pageDriver = {
  approveSheet: ({ sheetUrl }) => submitProviderPage(sheetUrl, 'approve'),
  refuseSheet: ({ sheetUrl }) => submitProviderPage(sheetUrl, 'refuse'),
  finishPayoutSetup: ({ setupUrl }) => submitProviderPage(setupUrl),
};
