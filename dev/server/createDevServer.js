import { createServer } from '@embossa/server/createServer.js';
import { clearDemo, refreshDemo } from '../demo/index.js';
import { createInbox } from '../standIns/inbox.js';
import createPaymentStandIn from '../standIns/payments/index.js';
import { createDevRouter } from './router.js';

const SYSTEM_CLOCK = { now: () => new Date() };

/** The arguments of createServer, with a stand-in for every provider. */
export async function createDevDependencies(config, { clock = SYSTEM_CLOCK, onMessage } = {}) {
  const inbox = createInbox(onMessage);
  const payments = await createPaymentStandIn({
    publicUrl: config.publicUrl,
    databaseUrl: config.databaseUrl,
    clock,
  });
  return { config, clock, payments, inbox, sms: inbox.sms, mail: inbox.mail };
}

/** The real server plus the routes of the dev panel. */
export async function createDevServer(dependencies) {
  async function resetDemo() {
    // A sweep would expire the backdated jobs while they are being created.
    await server.stopTasks();
    await clearDemo(server.context);
    await refreshDemo(server.context);
    dependencies.inbox.clearMessages();
    await server.startTasks();
  }

  const server = await createServer({
    ...dependencies,
    createRouter: (context) => createDevRouter(context, { inbox: dependencies.inbox, resetDemo }),
  });
  return server;
}
