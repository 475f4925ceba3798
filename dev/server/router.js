import { setTimeout as sleep } from 'node:timers/promises';
import { NotFoundError } from '@embossa/server/errors.js';
import { createSession } from '@embossa/server/services/accounts/sessions.js';
import express, { Router } from 'express';
import { TEST_LOGINS } from '../demo/people.js';

const SLOW_API_DELAY_MS = 1200;
const SLOW_PHOTO_DELAY_MS = 4000;

/** The routes behind the dev panel. */
export function createDevRouter(context, { inbox, resetDemo }) {
  const network = { isSlow: false };
  const createDelay = (delayMs) => async (request, response, next) => {
    if (network.isSlow) await sleep(delayMs);
    // Without this, a cached photo would hide the delay.
    response.set('Cache-Control', 'no-cache');
    next();
  };

  return Router()
    .use('/api', createDelay(SLOW_API_DELAY_MS))
    .use('/photos', createDelay(SLOW_PHOTO_DELAY_MS))
    .get('/dev/inbox', (request, response) => {
      // An unescaped "+" in the query string arrives as a space.
      response.json({
        items: inbox.listMessages(request.query.to?.toString().replaceAll(' ', '+')),
      });
    })
    .get('/dev/network', (request, response) => response.json(network))
    .post('/dev/network', express.json(), (request, response) => {
      network.isSlow = request.body?.isSlow === true;
      response.json(network);
    })
    .post('/dev/logins/:key', async (request, response) => {
      const person = TEST_LOGINS.find(({ key }) => key === request.params.key);
      const user =
        person &&
        (await context.models.User.findOne({
          where: { phone: person.phone, role: person.role, suspendedAt: null },
        }));
      if (!user) throw new NotFoundError('test login');
      response.json({ token: await createSession(context, user.id), userId: user.id });
    })
    .post('/dev/reset', async (request, response) => {
      await resetDemo();
      response.json({});
    });
}
