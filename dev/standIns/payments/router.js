import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import express, { Router } from 'express';
import * as z from 'zod';
import { applySheetOutcome } from './holds.js';
import { renderCardSheet, renderPayoutSetup, SHEET_OUTCOMES } from './pages.js';

const FONTS_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('@expo-google-fonts/figtree/package.json'),
);

const sheetFormSchema = z.object({ outcome: z.enum(Object.keys(SHEET_OUTCOMES)) });

export function createProviderRouter(store, clock) {
  const findHold = (id) => store.requireRow('SELECT * FROM stand_in.holds WHERE id = $1', [id]);
  const pages = Router()
    .use('/fonts', express.static(FONTS_DIRECTORY))
    .get('/sheets/:id', async (request, response) => {
      response.send(renderCardSheet(await findHold(request.params.id)));
    })
    .post('/sheets/:id', express.urlencoded(), async (request, response) => {
      const hold = await findHold(request.params.id);
      await applySheetOutcome(store, clock, hold.id, sheetFormSchema.parse(request.body).outcome);
      response.redirect(303, hold.returnUrl);
    })
    .get('/payout-accounts/:id', (request, response) => response.send(renderPayoutSetup()))
    .post('/payout-accounts/:id', async (request, response) => {
      const account = await store.requireRow(
        'UPDATE stand_in.accounts SET "isReady" = true WHERE id = $1 RETURNING *',
        [request.params.id],
      );
      response.redirect(303, account.returnUrl);
    });
  return Router().use('/dev', pages);
}
