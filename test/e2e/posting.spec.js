import { expect } from '@playwright/test';
import { createClient, createNotary } from '../support/actors.js';
import { publishJob } from '../support/jobs.js';
import { test } from './support/fixtures.js';
import {
  advanceToReviewStep,
  completeDocumentStep,
  completeLocationStep,
  completeTimeStep,
  dropNextReply,
  setCondition,
} from './support/flows.js';
import {
  fillField,
  getButton,
  getField,
  getStatusCard,
  getText,
  getTimeline,
  openTab,
  pressButton,
  selectOption,
  selectTime,
} from './support/ui.js';

const HOSPITAL_ADDRESS = 'Mayo Clinic, 200 First St SW, Rochester, Minnesota 55905';

test('a bedside signing in another time zone is posted for tomorrow with two witnesses', async ({
  server,
  openApp,
}) => {
  await createNotary(server, { commissionState: 'MN', baseZip: '55901' });
  const page = await openApp(await createClient(server), '/post', {
    timezoneId: 'America/Los_Angeles',
  });

  await getButton(page, 'More witnesses').dblclick();
  await completeDocumentStep(page);
  await fillField(page, 'Street, city and ZIP', HOSPITAL_ADDRESS);
  await expect(page.getByRole('status')).toContainText(
    'Rochester, MN 55905 · Central Time1 notary serves this area',
  );
  await fillField(page, 'Arrival details', 'Room 412');
  await pressButton(page, 'Continue');
  await selectOption(page, 'Wednesday, February 3');
  await selectOption(page, /^Afternoon/);
  await expect(getText(page, /10 AM – 3 PM PST where you are/)).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Publish');

  await expect(getStatusCard(page)).toContainText('Tomorrow · 12 – 5 PM CST');
  await expect(getTimeline(page)).toContainText('1 notary notified');
  expect(await server.models.Job.findOne({ raw: true })).toMatchObject({
    witnessCount: 2,
    arrivalDetails: 'Room 412',
    windowStart: new Date('2027-02-03T18:00:00Z'),
  });
});

test('a plain job takes nine taps and one typed field', async ({ server, openApp }) => {
  const page = await openApp(await createClient(server));
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });

  await openTab(page, 'Post');
  await completeDocumentStep(page);
  await getField(page, 'Street, city and ZIP').click();
  await completeLocationStep(page);
  await completeTimeStep(page);
  await pressButton(page, 'Publish');

  await expect(getStatusCard(page)).toContainText('Open');
  expect(await page.evaluate(() => window.tapCount)).toBe(9);
});

test.describe('in the posting form', () => {
  let page;
  test.beforeEach(async ({ server, openApp }) => {
    page = await openApp(await createClient(server), '/post');
  });

  test('"Use my location" completes the typed street', async () => {
    await completeDocumentStep(page);
    await fillField(page, 'Street, city and ZIP', '9 Madison Ct');

    await pressButton(page, 'Use my location');

    await expect(getField(page, 'Street, city and ZIP')).toHaveValue(
      '9 Madison Ct, Austin, TX 78701',
    );
  });

  test('a part of the day that is under an hour away is unavailable', async () => {
    await completeDocumentStep(page);
    await completeLocationStep(page, '1 Bay Rd, Miami, FL 33139');

    await selectOption(page, 'Tuesday, February 2');

    await expect(page.getByRole('radio', { name: /^Morning/ })).toBeDisabled();
  });

  test('"As soon as possible" starts just over an hour from now', async () => {
    await completeDocumentStep(page);
    await completeLocationStep(page);

    await page.getByRole('checkbox', { name: 'As soon as possible' }).click();
    await pressButton(page, 'Continue');
    await pressButton(page, 'Publish');

    await expect(getStatusCard(page)).toContainText('Today · 11:15 AM – 3:15 PM CST');
  });

  test('exact times can cross midnight', async () => {
    await completeDocumentStep(page);
    await completeLocationStep(page);

    await selectOption(page, 'Thursday, February 4');
    await selectTime(page, 'From', '10:30 PM');
    await selectTime(page, 'Until', '1:00 AM');
    await pressButton(page, 'Continue');

    await expect(getText(page, 'Thu, Feb 4, 10:30 PM – Fri, Feb 5, 1 AM CST')).toBeVisible();
  });

  test('a time that the clock change skips is refused with the reason', async () => {
    await completeDocumentStep(page);
    await completeLocationStep(page, '350 Fifth Ave, New York, NY 10118');

    await selectOption(page, 'More days');
    await pressButton(page, 'Next month');
    await pressButton(page, 'March 14, 2027');
    await selectTime(page, 'From', '2:30 AM');
    await selectTime(page, 'Until', '9:00 AM');

    await expect(page.getByRole('alert')).toContainText("2:30 AM doesn't exist on Mar 14");
  });

  test('a phone number in the notes is refused at its field, and the text stays', async () => {
    await advanceToReviewStep(page);
    await fillField(page, 'Notes for notaries', 'Call me on (512) 555-0142');

    await pressButton(page, 'Publish');

    await expect(page.getByRole('alert')).toContainText('Leave out phone numbers');
    await expect(getField(page, 'Notes for notaries')).toHaveValue('Call me on (512) 555-0142');
  });

  test('the draft survives losing the network and closing the app', async () => {
    await advanceToReviewStep(page);
    await setCondition(page, 'Offline', true);
    await fillField(page, 'Budget', '90');

    await page.reload();

    await expect(getField(page, 'Budget')).toHaveValue('90');
    await expect(getButton(page, 'Publish')).toBeDisabled();
  });

  test('a double tap on Publish makes one job', async ({ server }) => {
    await advanceToReviewStep(page);

    await getButton(page, 'Publish').dblclick();

    await expect(getStatusCard(page)).toContainText('Open');
    expect(await server.models.Job.count()).toBe(1);
  });

  test('publishing again after a lost reply leaves one job, with the later changes', async ({
    server,
  }) => {
    await advanceToReviewStep(page);
    await dropNextReply(page, '**/api/jobs');
    await pressButton(page, 'Publish');
    await expect(page.getByRole('alert')).toContainText("We couldn't reach Embossa");

    await fillField(page, 'Budget', '90');
    await pressButton(page, 'Publish');

    await expect(getStatusCard(page)).toContainText('Open');
    expect(await server.models.Job.findAll({ raw: true })).toMatchObject([{ budgetCents: 9000 }]);
  });

  test('a draft that was published unseen is not offered again', async () => {
    await advanceToReviewStep(page);
    await dropNextReply(page, '**/api/jobs');
    await pressButton(page, 'Publish');
    await expect(page.getByRole('alert')).toContainText("We couldn't reach Embossa");

    await page.reload();

    await expect(getText(page, 'Your last job was published')).toBeVisible();
    await expect(getText(page, 'What needs notarizing?')).toBeVisible();
  });

  test('Back from a part that is being edited returns to the review step', async () => {
    await advanceToReviewStep(page);
    await pressButton(page, 'Edit time');

    await pressButton(page, 'Back');

    await expect(getText(page, 'Ready to publish?')).toBeVisible();
  });
});

test('an earlier address is one tap', async ({ server, openApp }) => {
  const client = await createClient(server);
  await publishJob(client);
  const page = await openApp(client, '/post');
  await completeDocumentStep(page);

  await pressButton(page, '1400 Juniper St, Austin, TX 78704');

  await expect(page.getByRole('status')).toContainText('Austin, TX 78704 · Central Time');
});

test('the review step shows the price guide of completed jobs', async ({ demo, openApp }) => {
  const page = await openApp(demo.sam, '/post');

  await advanceToReviewStep(page);

  await expect(getText(page, /^Similar jobs near here went for \$\d+ – \$\d+/)).toBeVisible();
});
