import { createHoldMethods } from './holds.js';
import { createPayoutMethods } from './payouts.js';
import { createProviderRouter } from './router.js';
import { openStore } from './store.js';

/** A payment provider module, in the form that PAYMENT_PROVIDER expects. It moves no money. */
export default async function createPaymentStandIn({
  publicUrl,
  clock,
  databaseUrl = process.env.DATABASE_URL,
}) {
  const store = await openStore(databaseUrl);
  return {
    ...createHoldMethods(store, { clock, publicUrl }),
    ...createPayoutMethods(store, { publicUrl }),
    router: createProviderRouter(store, clock),
    close: store.close,
  };
}
