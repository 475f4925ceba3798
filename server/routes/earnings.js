import { createIntegerField } from '@embossa/domain/schemas/fields.js';
import * as z from 'zod';
import { mapPage, newestFirstQuerySchema } from '../database/pagination.js';
import { presentEarningsCsv } from '../presenters/earningsCsv.js';
import { presentPayout } from '../presenters/money.js';
import { listPayouts, listYearPayouts, readEarnings } from '../services/payouts/earnings.js';
import { findReadyAccountId, startPayoutSetup } from '../services/payouts/payoutAccounts.js';
import { createNumberParameter } from './queryFields.js';

export const earningsRoutes = [
  {
    method: 'get',
    path: '/me/earnings',
    summary: 'Read your earnings totals and recent weeks',
    access: 'notary',
    handle: (context, { user }) => readEarnings(context, user),
  },
  {
    method: 'get',
    path: '/me/earnings.csv',
    summary: "Download a year's earnings",
    access: 'notary',
    isDownload: true,
    query: z.object({ year: createNumberParameter(createIntegerField({ min: 2000, max: 2199 })) }),
    handle: async (context, { user, query }) =>
      presentEarningsCsv(await listYearPayouts(context, user, query.year), query.year),
  },
  {
    method: 'get',
    path: '/me/payouts',
    summary: 'List your payouts',
    access: 'notary',
    query: newestFirstQuerySchema,
    handle: async (context, { user, query }) =>
      mapPage(await listPayouts(context, user, query), (payout) =>
        presentPayout(payout, payout.job),
      ),
  },
  {
    method: 'get',
    path: '/me/payout-account',
    summary: 'Ask the provider whether you can be paid',
    access: 'notary',
    handle: async (context, { user }) => ({
      isReady: (await findReadyAccountId(context, user.id)) !== null,
    }),
  },
  {
    method: 'post',
    path: '/me/payout-account',
    summary: "Get the provider's page for setting up payouts",
    access: 'notary',
    handle: (context, { user }) => startPayoutSetup(context, user),
  },
];
