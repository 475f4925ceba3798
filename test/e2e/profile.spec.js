import { expect } from '@playwright/test';
import { createClient, createNotary, readBody } from '../support/actors.js';
import { buildPdf, createImage, setPhoto } from '../support/files.js';
import { createCompletedJob, createScheduledJob } from '../support/jobs.js';
import { test } from './support/fixtures.js';
import { enterCode } from './support/flows.js';
import {
  fillField,
  getButton,
  getStatusCard,
  getText,
  getTimeline,
  pressButton,
  pressSheetButton,
  selectFile,
  selectOption,
} from './support/ui.js';

test('a chosen photo replaces the placeholder', async ({ server, openApp }) => {
  const page = await openApp(await createClient(server), '/profile');

  await pressButton(page, 'Change photo');
  await selectFile(
    page,
    { name: 'me.png', mimeType: 'image/png', buffer: await createImage().png().toBuffer() },
    'Photo library',
  );

  await expect(getButton(page, 'Change photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    512,
  );
});

test('a photo that fails to load leaves the placeholder', async ({ server, openApp }) => {
  const client = await createClient(server);
  await setPhoto(client);
  const page = await openApp(client);
  await page.route('**/photos/*', (route) => route.abort());

  await page.goto('/profile');

  await expect(getButton(page, 'Change photo')).toContainText('MC');
  await expect(getButton(page, 'Change photo').locator('img')).toHaveCount(0);
});

test('the phone number changes by code', async ({ server, openApp }) => {
  const page = await openApp(await createClient(server), '/profile');

  await pressButton(page, /^Phone/);
  await fillField(page, 'Mobile number', '+1 512 555 0177');
  await pressButton(page, 'Send code');
  await enterCode(page, server, '+15125550177');

  await expect(getButton(page, 'Phone (512) 555-0177')).toBeVisible();
});

test('a commission shows its own expiry date in any time zone', async ({ server, openApp }) => {
  const notary = await createNotary(server, {
    commissionState: 'CA',
    commissionExpiry: '2027-06-30',
    baseZip: '90012',
  });

  const page = await openApp(notary, '/profile', { timezoneId: 'America/Los_Angeles' });

  await expect(getButton(page, /^Commission/)).toContainText('until Jun 30, 2027');
});

test('a notary changes their radius and base ZIP code', async ({ server, openApp }) => {
  const page = await openApp(await createNotary(server), '/profile');

  await pressButton(page, /^Service area/);
  await page.getByRole('slider').click({ position: { x: 1, y: 22 } });
  await fillField(page, 'Base ZIP code', '78758');
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Service area 5 mi around 78758')).toBeVisible();
});

test('an added credential shows as on file on the public profile', async ({ server, openApp }) => {
  const notary = await createNotary(server);
  const page = await openApp(notary, '/profile/credentials');

  await pressButton(page, 'Add a document');
  await selectFile(page, { name: 'policy.pdf', mimeType: 'application/pdf', buffer: buildPdf() });
  await selectOption(page, 'E&O insurance');
  await page.getByRole('checkbox', { name: 'No expiry' }).click();
  await pressSheetButton(page, 'Upload');
  await expect(getButton(page, 'Remove E&O insurance')).toBeVisible();

  await expect(
    getText(await openApp(null, `/notaries/${notary.id}`), 'Insurance on file'),
  ).toBeVisible();
});

test('a refused deletion leads to the job that is in the way', async ({ server, openApp }) => {
  const { notary } = await createScheduledJob(server);
  const page = await openApp(notary, '/profile/delete');
  await expect(page.getByRole('alert')).toContainText(
    'Your Power of Attorney job on Thu, Feb 4 is still scheduled',
  );

  await pressButton(page, 'Open that job');

  await expect(getStatusCard(page)).toContainText('Booked with Maya');
});

test('a notary with no payout account gives up what is owed in so many words', async ({
  server,
  openApp,
}) => {
  const { notary } = await createCompletedJob(server);
  const page = await openApp(notary, '/profile/delete');
  await pressButton(page, 'Delete account');
  await pressSheetButton(page, 'Delete for good');

  await pressButton(page, 'Give up $80.00');
  await pressSheetButton(page, 'Give up $80.00 and continue');

  await expect(getText(page, 'Your account was deleted')).toBeVisible();
  await expect(getButton(page, 'Browse as guest')).toBeVisible();
});

for (const [deletedRole, remainingRole] of [
  ['notary', 'client'],
  ['client', 'notary'],
]) {
  test(`the ${remainingRole}'s history opens after the ${deletedRole} is deleted`, async ({
    server,
    openApp,
  }) => {
    const scenario = await createCompletedJob(server);
    await readBody(scenario[deletedRole].delete('/me', { forfeitPayouts: true }));

    const page = await openApp(scenario[remainingRole], `/jobs/${scenario.job.id}`);

    await expect(getTimeline(page)).toContainText('Completed');
    await expect(getText(page, 'Deleted account')).toBeVisible();
  });
}

test('a deletion request can be undone', async ({ server, openApp }) => {
  const page = await openApp(await createClient(server), '/profile/deletion-request');
  await pressButton(page, 'Request data deletion');
  await pressSheetButton(page, 'Send request');

  await pressButton(page, 'Undo request');

  await expect(getButton(page, 'Request data deletion')).toBeVisible();
  expect(await server.models.User.findOne({ raw: true })).toMatchObject({
    deletionRequestedAt: null,
  });
});
