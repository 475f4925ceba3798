import { once } from 'node:events';
import { clearDemo, refreshDemo } from '@embossa/dev/demo/index.js';
import { CLIENTS, NOTARIES } from '@embossa/dev/demo/people.js';
import { createSession } from '@embossa/server/services/accounts/sessions.js';
import { test as baseTest, expect } from '@playwright/test';
import express from 'express';
import { createCaller } from '../../support/actors.js';
import { START_TIME, startTestServer } from '../../support/testServer.js';
import { WEB_BUILD_DIRECTORY } from './buildWebApp.js';

// Chromium itself logs every refused request and dropped socket. The app can't suppress these.
const NETWORK_LOG = /^Failed to load resource|^WebSocket connection to/;

function initializeTab({ apiUrl, webUrl, session }) {
  window.EMBOSSA_API_URL = apiUrl;
  // Only the first load signs in, so that a reload shows what the app itself has stored.
  if (location.origin === webUrl && sessionStorage.getItem('session') === null)
    sessionStorage.setItem('session', JSON.stringify(session));
}

export const test = baseTest.extend({
  webUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first argument.
    async ({}, provide) => {
      const listener = express()
        .use(express.static(WEB_BUILD_DIRECTORY), (request, response) =>
          response.sendFile('index.html', { root: WEB_BUILD_DIRECTORY }),
        )
        .listen(0, '127.0.0.1');
      await once(listener, 'listening');
      await provide(`http://127.0.0.1:${listener.address().port}`);
      listener.close();
    },
    { scope: 'worker' },
  ],

  workerServer: [
    async ({ webUrl }, provide) => {
      const server = await startTestServer({ allowedOrigins: [webUrl] });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** The real server with its task worker, with no data and its clock at START_TIME. */
  async server({ workerServer: server }, provide) {
    await clearDemo(server.context);
    server.clock.setTime(START_TIME);
    server.inbox.clearMessages();
    await fetch(`${server.url}/dev/network`, { method: 'POST' });
    await server.startTasks();
    await provide(server);
    await server.stopTasks();
  },

  /** Seeds the demo data, and provides its people by key as API actors. */
  async demo({ server }, provide) {
    await server.stopTasks();
    await refreshDemo(server.context);
    await server.startTasks();
    const actors = { guest: null };
    for (const { key, phone, role } of [...CLIENTS, ...NOTARIES]) {
      const { id } = await server.models.User.findOne({ where: { phone, role } });
      const token = await createSession(server.context, id);
      actors[key] = { id, role, token, server, ...createCaller(server, token) };
    }
    await provide(actors);
  },

  /** `openApp(actor, path, contextOptions)` opens a new phone. Any console output fails the test. */
  async openApp({ browser, server, webUrl }, provide) {
    const contexts = [];
    const consoleProblems = [];
    await provide(async (actor, path = '/', contextOptions = {}) => {
      const context = await browser.newContext({ baseURL: webUrl, ...contextOptions });
      contexts.push(context);
      context.on('weberror', (webError) => consoleProblems.push(webError.error().stack));
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !NETWORK_LOG.test(message.text()))
          consoleProblems.push(message.text());
      });
      await context.clock.setSystemTime(server.clock.now());
      await context.addInitScript(initializeTab, {
        apiUrl: server.url,
        webUrl,
        session: actor ? { token: actor.token, userId: actor.id } : null,
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});
