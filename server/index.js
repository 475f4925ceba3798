import closeWithGrace from 'close-with-grace';
import { createServer } from './createServer.js';
import { loadDependencies } from './dependencies.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

const server = await createServer(await loadDependencies());
const { logger } = server.context;

const { address, port } = await server.listen().catch((error) => {
  console.error(`HOST and PORT can't be used: ${error.message}`);
  process.exit(1);
});
server.startTasks();

const shutdown = closeWithGrace(
  { delay: SHUTDOWN_TIMEOUT_MS, logger, skip: STOP_SIGNALS },
  async ({ err }) => {
    logger[err ? 'error' : 'info']({ err }, 'shutting down');
    await server.close();
  },
);
// Under npm a signal can arrive twice, and close-with-grace would exit at once on the second.
const firstSignal = new Promise((resolve) => {
  for (const signal of STOP_SIGNALS) process.on(signal, resolve);
});
firstSignal.then(shutdown.close);

logger.info({ address, port }, 'listening');
