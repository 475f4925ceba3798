import { expect } from '@playwright/test';
import { createClient, readBody } from '../support/actors.js';
import { createOfferedJob, publishJob } from '../support/jobs.js';
import { test } from './support/fixtures.js';
import { completeTimeStep } from './support/flows.js';
import {
  fillField,
  getGroup,
  getStatusCard,
  getText,
  getTimeline,
  pressButton,
  pressSheetButton,
  selectMenuItem,
  selectTime,
} from './support/ui.js';

test('editing the notes keeps the offers', async ({ server, openApp }) => {
  const { client, job } = await createOfferedJob(server);
  const page = await openApp(client, `/jobs/${job.id}`);

  await selectMenuItem(page, 'Edit job');
  await fillField(page, 'Notes for notaries', 'Now eight pages');
  await pressButton(page, 'Save changes');

  await expect(getTimeline(page)).toContainText('Edited');
  await expect(getGroup(page, 'Offer from Dana Whitlock')).toContainText('Pending');
});

test('editing the time declines the offers, after a warning', async ({ server, openApp }) => {
  const { client, job } = await createOfferedJob(server);
  const page = await openApp(client, `/jobs/${job.id}`);

  await selectMenuItem(page, 'Edit job');
  await pressButton(page, 'Edit time');
  await completeTimeStep(page, 'Friday, February 5');
  await pressButton(page, 'Save changes');
  await pressSheetButton(page, 'Save and decline offers');

  await expect(getStatusCard(page)).toContainText('Fri, Feb 5 · 12 – 5 PM CST');
  await expect(getTimeline(page)).toContainText('1 offer declined');
});

test('"Post again" asks only for a new time', async ({ server, openApp }) => {
  const client = await createClient(server);
  const job = await publishJob(client, { documentType: 'Vehicle title' });
  await readBody(client.post(`/jobs/${job.id}/cancel`));
  const page = await openApp(client, `/jobs/${job.id}`);

  await pressButton(page, 'Post again');
  await completeTimeStep(page);
  await pressButton(page, 'Publish');

  await expect(getStatusCard(page)).toContainText('Vehicle titleOpen');
});

test('moving an overnight window into one evening keeps it on one day', async ({
  server,
  openApp,
}) => {
  const client = await createClient(server);
  const job = await publishJob(client, { windowStart: '2027-02-05T04:00:00Z' });
  const page = await openApp(client, `/jobs/${job.id}/edit`);

  await pressButton(page, 'Edit time');
  await selectTime(page, 'From', '6:00 PM');
  await selectTime(page, 'Until', '9:00 PM');
  await pressButton(page, 'Continue');

  await expect(getText(page, 'Thu, Feb 4 · 6 – 9 PM CST')).toBeVisible();
});
