import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { createApp } from './app.js';
import { closeContext, createContext } from './context.js';
import { createMessageClasses } from './messageClasses.js';
import { attachSockets } from './sockets/index.js';
import { startWorker } from './tasks/worker.js';

// Longer than a proxy's usual 60 s idle timeout, so the proxy closes idle connections first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 100;

function createHttpServer({ tls }, app) {
  const options = createMessageClasses(app);
  if (!tls) return http.createServer(options, app);
  const certificate = { cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) };
  return https.createServer({ ...options, ...certificate }, app);
}

/**
 * Migrates the database and builds the server from `{ config, payments, sms, mail, clock }`.
 * `createRouter(context)` optionally adds an entry point's own Express routes.
 */
export async function createServer({ createRouter, ...dependencies }) {
  const context = await createContext(dependencies);
  const { config } = context;
  const app = createApp(
    context,
    [context.payments.router, createRouter?.(context)].filter(Boolean),
  );
  const httpServer = createHttpServer(config, app);
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  attachSockets(context, httpServer);
  let worker;

  async function stopTasks() {
    await worker?.stop();
    worker = undefined;
  }

  return {
    context,
    /** Resolves with the bound `{ address, port }`. */
    async listen() {
      await once(httpServer.listen(config.port, config.host), 'listening');
      return httpServer.address();
    },
    startTasks() {
      worker = startWorker(context);
    },
    stopTasks,
    /** Refuses new connections, lets running requests and tasks finish, then closes the rest. */
    async close() {
      httpServer.close();
      // A connection that is busy when close() starts would otherwise stay for keepAliveTimeout.
      const idleCheck = setInterval(
        () => httpServer.closeIdleConnections(),
        IDLE_CHECK_INTERVAL_MS,
      );
      await stopTasks();
      await closeContext(context);
      clearInterval(idleCheck);
    },
  };
}
