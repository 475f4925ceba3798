import { expect } from '@playwright/test';
import { createClient } from '../support/actors.js';
import { test } from './support/fixtures.js';
import { fillField, getButton, getText, pressButton } from './support/ui.js';

const WIDE_WINDOW = { viewport: { width: 1280, height: 900 } };

test('two tabs can be two people', async ({ demo, openApp }) => {
  const firstTab = await openApp(demo.guest, '/', WIDE_WINDOW);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/');

  await pressButton(firstTab, /^Maya Chen/);
  await pressButton(secondTab, /^Dana Whitlock/);
  await expect(secondTab.getByRole('heading', { name: 'Nearby Jobs' })).toBeVisible();
  await firstTab.reload();

  await expect(firstTab.getByRole('heading', { name: 'My Jobs' })).toBeVisible();
});

test('the inbox shows a sign-in code', async ({ openApp }) => {
  const page = await openApp(null, '/sign-in', WIDE_WINDOW);

  await fillField(page, 'Mobile number', '512 555 0150');
  await pressButton(page, 'Send code');

  await expect(page.getByRole('region', { name: 'Inbox' })).toContainText(
    /\d{6} is your Embossa code/,
  );
});

test('a test push shows the in-app banner', async ({ server, openApp }) => {
  const page = await openApp(await createClient(server), '/', WIDE_WINDOW);
  await expect(getText(page, 'No jobs yet')).toBeVisible();

  await pressButton(page, 'Send test push');

  await expect(getButton(page, /^Test notification/)).toBeVisible();
});

test('"Reset demo" replaces the data with the demo', async ({ server, openApp }) => {
  const client = await createClient(server);
  const page = await openApp(client, '/', WIDE_WINDOW);

  await Promise.all([
    page.waitForEvent('load', { timeout: 90_000 }),
    pressButton(page, 'Reset demo'),
  ]);

  expect(await server.models.User.findByPk(client.id)).toBeNull();
  expect(await server.models.NotaryProfile.count()).toBe(12);
});
