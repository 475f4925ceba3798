import { readFile } from 'node:fs/promises';
import { addHours } from '@embossa/domain/instants.js';
import { expect } from '@playwright/test';
import { createClient, createNotary, readBody } from '../support/actors.js';
import { createScheduledJob, createStartedJob, makeOffer, publishJob } from '../support/jobs.js';
import { test } from './support/fixtures.js';
import {
  acceptOffer,
  payByCard,
  scrollUntilVisible,
  setCondition,
  setTime,
} from './support/flows.js';
import {
  fillField,
  getButton,
  getGroup,
  getStatusCard,
  getText,
  getTimeline,
  pressButton,
  pressSheetButton,
  selectMenuItem,
  selectTime,
} from './support/ui.js';

test("an in-person job leads the client to the notary's office", async ({ server, openApp }) => {
  const client = await createClient(server);
  const job = await publishJob(client, { mode: 'in_person', address: '78704' });
  const notaryPage = await openApp(await createNotary(server), `/jobs/${job.id}/offer`);
  const clientPage = await openApp(client, `/jobs/${job.id}`);

  await fillField(notaryPage, 'Your price', '15');
  await fillField(notaryPage, 'Your office address', '600 Pecan Row, Austin TX 78701');
  await pressButton(notaryPage, 'Send offer');
  await expect(getGroup(clientPage, 'Offer from Dana Whitlock')).toContainText(
    'Office in Austin 78701 · 2.4 mi away',
  );
  await acceptOffer(clientPage);
  await payByCard(clientPage);

  await expect(getStatusCard(clientPage)).toContainText('600 Pecan Row, Austin, TX 78701');
  await expect(getButton(clientPage, 'Directions')).toBeVisible();
});

test('a new time applies once the other party agrees', async ({ server, openApp }) => {
  const { client, notary, job } = await createScheduledJob(server);
  const notaryPage = await openApp(notary, `/jobs/${job.id}`);
  const clientPage = await openApp(client, `/jobs/${job.id}`);

  await selectMenuItem(notaryPage, 'Propose a new time');
  await selectTime(notaryPage, 'Start time', '3:30 PM');
  await pressSheetButton(notaryPage, 'Send proposal');
  await expect(getStatusCard(clientPage)).toContainText('Dana proposed a new time');
  await pressButton(clientPage, 'Agree');

  await expect(getStatusCard(notaryPage)).toContainText('Thu, Feb 4, 3:30 PM CST');
});

test('an open Cancel sheet follows a change of time, and shows the new refund', async ({
  server,
  openApp,
}) => {
  const { client, notary, job } = await createScheduledJob(server, { job: { leadHours: 10 } });
  const proposal = { appointmentAt: addHours(job.appointmentAt, 100) };
  await readBody(client.post(`/jobs/${job.id}/new-time`, proposal));
  const page = await openApp(client, `/jobs/${job.id}`);
  await selectMenuItem(page, 'Cancel job');

  await readBody(notary.post(`/jobs/${job.id}/new-time/accept`, proposal));

  await expect(page.getByRole('dialog')).toContainText('Your refund$88.00');
});

test('the client can return a job that was started early to Scheduled', async ({
  server,
  openApp,
}) => {
  const { client, job } = await createStartedJob(server);
  const page = await openApp(client, `/jobs/${job.id}`);

  await pressButton(page, "This hasn't started");
  await pressSheetButton(page, 'Return to Scheduled');

  await expect(getTimeline(page)).toContainText('Back to Scheduled');
});

test('"Add to calendar" gives a file with the appointment', async ({ server, openApp }) => {
  const { client, job } = await createScheduledJob(server, {
    job: { windowStart: '2027-02-04T18:00:00Z' },
  });
  const page = await openApp(client, `/jobs/${job.id}`);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    selectMenuItem(page, 'Add to calendar'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART:20270204T180000Z');
});

test('the get-ready checklist keeps its ticks after a restart', async ({ server, openApp }) => {
  const { client, job } = await createScheduledJob(server);
  const page = await openApp(client, `/jobs/${job.id}`);
  const item = page.getByRole('checkbox', { name: 'Photo ID for every signer' });

  await item.click();
  await page.reload();

  await expect(item).toBeChecked();
});

test('a client with no offers at half time is invited to widen the job', async ({
  server,
  openApp,
}) => {
  const client = await createClient(server);
  const job = await publishJob(client);
  const page = await openApp(client, `/jobs/${job.id}`);

  await setTime(server, addHours(job.windowStart, -23), page);

  await expect(
    getText(page, 'A wider time window or a higher budget helps notaries say yes.'),
  ).toBeVisible();
});

test('My Jobs shows a new offer without a reload', async ({ server, openApp }) => {
  const client = await createClient(server);
  const job = await publishJob(client);
  const page = await openApp(client);
  await expect(getButton(page, /^Power of Attorney/)).toContainText('Waiting for offers');

  await makeOffer(await createNotary(server), job);

  await expect(getButton(page, /^Power of Attorney/)).toContainText('You have an offer · From $80');
});

test('Job Detail catches up on what happened while the socket was down', async ({
  server,
  openApp,
}) => {
  const { client, notary, job } = await createScheduledJob(server);
  const page = await openApp(client, `/jobs/${job.id}`);
  await expect(getStatusCard(page)).toContainText('Scheduled');

  await setCondition(page, 'Offline', true);
  await readBody(notary.post(`/jobs/${job.id}/start`));
  await setCondition(page, 'Offline', false);

  await expect(getStatusCard(page)).toContainText('In progress');
});

test('My Jobs pages to the last of 200 jobs', async ({ server, openApp }) => {
  const client = await createClient(server);
  for (let number = 1; number <= 200; number += 1)
    await publishJob(client, { documentType: `Form ${number}`, leadHours: 24 + number });
  const page = await openApp(client);

  await scrollUntilVisible(page, getButton(page, /^Form 200 /));

  await expect(getButton(page, /^Form 199 /)).toHaveCount(1);
});
