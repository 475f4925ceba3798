import closeWithGrace from 'close-with-grace';
import { createServer } from './createServer.js';
import { loadDependencies } from './dependencies.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

const server = await createServer(await loadDependencies());
const { config, logger } = server.context;

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
  logger[err ? 'error' : 'info']({ err, signal }, 'shutting down');
  await server.close();
});

await server.startTasks();
await server.listen();
logger.info({ port: config.port }, 'listening');
