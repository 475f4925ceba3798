import closeWithGrace from 'close-with-grace';
import { createServer } from './createServer.js';
import { loadDependencies } from './dependencies.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

const server = await createServer(await loadDependencies());
const { logger } = server.context;

const { address, port } = await server.listen().catch((error) => {
  console.error(`HOST and PORT can't be used: ${error.message}`);
  process.exit(1);
});
server.startTasks();

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
  logger[err ? 'error' : 'info']({ err, signal }, 'shutting down');
  await server.close();
});
logger.info({ address, port }, 'listening');
