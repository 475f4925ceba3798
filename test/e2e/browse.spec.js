import { expect } from '@playwright/test';
import { createClient } from '../support/actors.js';
import { createOfferedJob, createScheduledJob, publishJob } from '../support/jobs.js';
import { test } from './support/fixtures.js';
import { setCondition } from './support/flows.js';
import {
  fillField,
  getField,
  getGroup,
  getSheet,
  getText,
  getTimeline,
  pressButton,
  pressSheetButton,
  selectMenuItem,
  selectOption,
} from './support/ui.js';

test('an empty search offers the next wider radius', async ({ server, openApp }) => {
  await publishJob(await createClient(server));
  const page = await openApp(null, '/browse');
  await pressButton(page, /^Search near/);
  await fillField(page, 'ZIP code', '78130');
  await pressSheetButton(page, 'Search');
  await expect(getText(page, 'No listings nearby yet.')).toBeVisible();

  await pressButton(page, 'Search within 50 miles');

  await expect(getGroup(page, 'Power of Attorney in 78704')).toContainText(/4\d\.\d mi/);
});

test('with location denied, Browse asks for a ZIP code', async ({ openApp }) => {
  const page = await openApp(null, '/browse');
  await setCondition(page, 'Deny location and push', true);

  await pressButton(page, 'Use my location');

  await expect(getSheet(page)).toContainText("Your location isn't available");
  await expect(getField(page, 'ZIP code')).toBeVisible();
});

test("a notary's profile leads a client on to Post Job", async ({ demo, openApp }) => {
  const page = await openApp(demo.sam, '/browse');
  await selectOption(page, 'Notaries');
  await pressButton(page, /^Dana Whitlock/);
  await expect(getText(page, '23 reviews')).toBeVisible();

  await pressButton(page, 'Post a job');

  await expect(getText(page, 'What needs notarizing?')).toBeVisible();
});

test('a guest reads About offline, with the no-legal-advice statement', async ({ openApp }) => {
  const page = await openApp();
  await setCondition(page, 'Offline', true);

  await page.getByRole('link', { name: 'About' }).click();

  await expect(getText(page, 'Notaries stay responsible for following the laws')).toBeVisible();
});

test('a reported job reaches the operator', async ({ server, openApp }) => {
  const { notary, job } = await createOfferedJob(server);
  const page = await openApp(notary, `/jobs/${job.id}`);

  await selectMenuItem(page, 'Report this job');
  await selectOption(page, 'Spam');
  await pressSheetButton(page, 'Send report');

  await expect
    .poll(() => server.inbox.listMessages(server.config.operator.email))
    .toMatchObject([{ subject: 'A job was reported' }]);
});

test('blocking the other party offers to end the active job', async ({ server, openApp }) => {
  const { client, job } = await createScheduledJob(server);
  const page = await openApp(client, `/jobs/${job.id}`);

  await selectMenuItem(page, 'Block Dana');
  await page.getByRole('checkbox', { name: /^Also end/ }).click();
  await pressSheetButton(page, 'Block');

  await expect(getTimeline(page)).toContainText('$88.00 refunded');
});

test("a blocked client's job leaves Nearby Jobs", async ({ server, openApp }) => {
  const { notary, job } = await createOfferedJob(server);
  const page = await openApp(notary, `/jobs/${job.id}`);

  await selectMenuItem(page, 'Block Maya');
  await pressSheetButton(page, 'Block');
  await pressButton(page, 'Back');

  await expect(getText(page, 'No listings nearby yet.')).toBeVisible();
});
