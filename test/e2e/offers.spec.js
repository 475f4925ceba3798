import { expect } from '@playwright/test';
import { createClient, createNotary } from '../support/actors.js';
import { createOfferedJob, createScheduledJob, publishJob } from '../support/jobs.js';
import { test } from './support/fixtures.js';
import { dropNextReply, setCondition } from './support/flows.js';
import {
  fillField,
  getField,
  getGroup,
  getText,
  pressButton,
  pressSheetButton,
  selectOption,
  selectTime,
} from './support/ui.js';

test.describe('with an open job nearby', () => {
  let page;
  test.beforeEach(async ({ server, openApp }) => {
    await publishJob(await createClient(server));
    page = await openApp(await createNotary(server, { baseZip: '78758' }));
  });

  test('"My location" measures from the device instead of the base ZIP code', async () => {
    await expect(getGroup(page, /in 78704/)).toContainText('9.9 mi');

    await selectOption(page, 'My location');

    await expect(getGroup(page, /in 78704/)).toContainText('2.4 mi');
  });

  test('without location permission the base ZIP code is used', async () => {
    await setCondition(page, 'Deny location and push', true);

    await selectOption(page, 'My location');

    await expect(getText(page, "Your location isn't available")).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Base ZIP' })).toBeChecked();
  });

  test('the document filter hides other documents', async () => {
    await pressButton(page, 'All documents');
    await selectOption(page, 'Deed');

    await expect(getText(page, 'No listings nearby yet.')).toBeVisible();
  });

  test('Make Offer shows what each side gets and pays', async () => {
    await pressButton(page, 'Make offer');

    await fillField(page, 'Your price', '40.15');

    await expect(page.getByRole('main')).toContainText(/You earn\$40\.15The client pays.*\$44\.17/);
  });

  test('a start outside the window is refused at its field', async () => {
    await pressButton(page, 'Make offer');
    await fillField(page, 'Your price', '80');
    await selectTime(page, 'Start time', '9:00 PM');

    await pressButton(page, 'Send offer');

    await expect(page.getByRole('alert')).toContainText(
      "Choose a start inside the client's window.",
    );
  });

  test('an offer whose reply is lost still ends on Nearby Jobs', async () => {
    await pressButton(page, 'Make offer');
    await fillField(page, 'Your price', '80');
    await dropNextReply(page, '**/offers');

    await pressButton(page, 'Send offer');

    await expect(getText(page, 'You offered $80')).toBeVisible();
  });

  test('leaving a half-written offer asks first', async () => {
    await pressButton(page, 'Make offer');
    await fillField(page, 'Message', 'I can bring witnesses');

    await pressButton(page, 'Back');
    await pressSheetButton(page, 'Keep editing');

    await expect(getField(page, 'Message')).toHaveValue('I can bring witnesses');
  });
});

test('Make Offer warns of another signing within two hours', async ({ server, openApp }) => {
  const { client, notary } = await createScheduledJob(server);
  const job = await publishJob(client, { leadHours: 49 });

  const page = await openApp(notary, `/jobs/${job.id}/offer`);

  await expect(getText(page, 'Check that you have time for both.')).toBeVisible();
});

test('an out-of-state offer needs the notary to confirm their authority', async ({
  server,
  openApp,
}) => {
  const job = await publishJob(await createClient(server));
  const page = await openApp(
    await createNotary(server, { commissionState: 'OK' }),
    `/jobs/${job.id}/offer`,
  );
  await fillField(page, 'Your price', '80');
  await pressButton(page, 'Send offer');
  await expect(page.getByRole('alert')).toContainText('Confirm that you may notarize in Texas.');

  await page.getByRole('checkbox', { name: /authority/ }).click();
  await pressButton(page, 'Send offer');

  await expect(getText(page, 'You offered $80')).toBeVisible();
});

test('a notary can withdraw an offer and offer again', async ({ server, openApp }) => {
  const { notary } = await createOfferedJob(server);
  const page = await openApp(notary, '/jobs');
  await selectOption(page, /^Offers/);

  await pressButton(page, 'Withdraw offer');
  await pressSheetButton(page, 'Withdraw');
  await pressButton(page, 'Offer again');
  await fillField(page, 'Your price', '75');
  await pressButton(page, 'Send offer');

  await expect(getText(page, 'You offered $75')).toBeVisible();
});

test('renewing an expired commission leads back to the offer form', async ({ server, openApp }) => {
  const job = await publishJob(await createClient(server));
  const page = await openApp(
    await createNotary(server, { commissionExpiry: '2027-02-01' }),
    `/jobs/${job.id}/offer`,
  );

  await pressButton(page, 'Update commission');
  await page.getByRole('checkbox', { name: 'No expiry' }).click();
  await pressButton(page, 'Save');

  await expect(getField(page, 'Your price')).toBeVisible();
});
