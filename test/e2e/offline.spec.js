import { expect } from '@playwright/test';
import { createOfferedJob, createScheduledJob } from '../support/jobs.js';
import { test } from './support/fixtures.js';
import { readStoredData, setCondition } from './support/flows.js';
import { getButton, getGroup, getStatusCard, getText, openTab, pressButton } from './support/ui.js';

test('after a restart with no network, a job that was never opened is still readable', async ({
  server,
  openApp,
}) => {
  const { notary } = await createScheduledJob(server, {
    job: { arrivalDetails: 'Gate code 4821' },
  });
  const page = await openApp(notary, '/jobs');
  await expect.poll(() => readStoredData(page)).toContain('Gate code 4821');

  await setCondition(page, 'Offline', true);
  await page.reload();
  await pressButton(page, /Power of Attorney/);

  await expect(getText(page, 'Gate code 4821')).toBeVisible();
});

test('offline, accepting and uploading are disabled and the banner says why', async ({
  server,
  openApp,
}) => {
  const { client, job } = await createOfferedJob(server);
  const page = await openApp(client, `/jobs/${job.id}`);
  await expect(getStatusCard(page)).toBeVisible();

  await page.context().setOffline(true);

  await expect(page.getByRole('alert')).toContainText("You're offline. Offers, payments, uploads");
  await expect(getButton(page, 'Accept')).toBeDisabled();
  await expect(getButton(page, 'Add a document')).toBeDisabled();
});

test('the banner shows while the server is unreachable, and goes when it is back', async ({
  server,
  openApp,
}) => {
  const { client } = await createOfferedJob(server);
  const page = await openApp(client);
  await expect(getButton(page, /^Power of Attorney/)).toBeVisible();

  await page.route(`${server.url}/**`, (route) => route.abort());
  await openTab(page, 'Browse');
  await expect(page.getByRole('alert')).toContainText("You're offline.");
  await page.unrouteAll();

  await expect(getGroup(page, 'Power of Attorney in 78704')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a list that failed to load offers Retry', async ({ server, openApp }) => {
  await createOfferedJob(server);
  const page = await openApp();
  await page.route('**/api/jobs*', (route) => route.fulfill({ status: 500, json: {} }));
  await pressButton(page, 'Browse as guest');
  await expect(getText(page, "That didn't load")).toBeVisible();
  await page.unrouteAll();

  await pressButton(page, 'Retry');

  await expect(getGroup(page, 'Power of Attorney in 78704')).toBeVisible();
});

test('nothing is stored for a guest', async ({ server, openApp }) => {
  await createOfferedJob(server);
  const page = await openApp(null, '/browse');

  await pressButton(page, /^Power of Attorney Austin/);
  await expect(getStatusCard(page)).toBeVisible();

  expect(await readStoredData(page)).toBe('{}');
});
