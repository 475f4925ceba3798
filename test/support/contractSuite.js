import { once } from 'node:events';
import { resolve } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { getProviderReturnUrl, loadPaymentProvider } from '@embossa/server/providers/payments.js';
import express from 'express';

const modulePath = resolve(
  process.env.PAYMENT_PROVIDER || fileURLToPath(new URL('./contractStandIn.js', import.meta.url)),
);

// Imported after modulePath is read: these load .env, whose PAYMENT_PROVIDER may move real money.
const { dropDatabase } = await import('@embossa/dev/server/databases.js');
const { createTestDatabase } = await import('./testServer.js');

/** Loads the module under test, and serves its `router` on loopback as the real server would. */
export function setUpPaymentProvider() {
  const subject = {};
  const app = express();
  let httpServer;
  let databaseUrl;

  beforeAll(async () => {
    httpServer = app.listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    databaseUrl = await createTestDatabase();

    const { pageDriver } = await import(pathToFileURL(modulePath).href);
    if (!pageDriver)
      throw new Error(`${modulePath} must export pageDriver. See test/support/contractStandIn.js.`);
    const publicUrl = `http://127.0.0.1:${httpServer.address().port}`;
    const clock = { now: () => new Date() };
    const provider = await loadPaymentProvider(modulePath, { publicUrl, clock, databaseUrl });
    if (provider.router) app.use(provider.router);
    Object.assign(subject, { provider, pageDriver, returnUrl: getProviderReturnUrl(publicUrl) });
  });

  afterAll(async () => {
    httpServer.close();
    await subject.provider?.close?.();
    await dropDatabase(databaseUrl);
  });

  return subject;
}
