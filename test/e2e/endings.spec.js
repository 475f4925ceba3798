import { addHours, addMinutes } from '@embossa/domain/instants.js';
import { settleCase } from '@embossa/server/services/operator/cases.js';
import { expect } from '@playwright/test';
import { createOfferedJob, createScheduledJob, createStartedJob } from '../support/jobs.js';
import { test } from './support/fixtures.js';
import { setTime } from './support/flows.js';
import {
  fillField,
  getButton,
  getStatusCard,
  getTimeline,
  pressButton,
  pressSheetButton,
  selectMenuItem,
  selectOption,
} from './support/ui.js';

async function expectEnding(clientPage, timelineText) {
  await expect(getTimeline(clientPage)).toContainText(timelineText);
  await expect(getButton(clientPage, 'Post again')).toBeVisible();
}

const CLIENT_CANCELLATIONS = [
  { leadHours: 25, timelineText: 'Cancelled by you$88.00 refunded' },
  {
    leadHours: 23,
    timelineText: 'Cancelled by you within 24 hours$80.00 refunded · $8.00 fee kept',
  },
];

for (const { leadHours, timelineText } of CLIENT_CANCELLATIONS) {
  test(`the client cancels ${leadHours} hours before the window`, async ({ server, openApp }) => {
    const { client, job } = await createScheduledJob(server, { job: { leadHours } });
    const page = await openApp(client, `/jobs/${job.id}`);

    await selectMenuItem(page, 'Cancel job');
    await pressSheetButton(page, 'Cancel job');

    await expectEnding(page, timelineText);
  });
}

test("the notary can't make it", async ({ server, openApp }) => {
  const { client, notary, job } = await createScheduledJob(server, { job: { leadHours: 3 } });
  const clientPage = await openApp(client, `/jobs/${job.id}`);
  const notaryPage = await openApp(notary, `/jobs/${job.id}`);

  await selectMenuItem(notaryPage, "Can't make it");
  await fillField(notaryPage, 'Reason', 'Flat tire');
  await pressSheetButton(notaryPage, 'Cancel job');

  await expectEnding(clientPage, "The notary couldn't make it$88.00 refunded“Flat tire”");
});

test("the notary didn't come", async ({ server, openApp }) => {
  const { client, job } = await createScheduledJob(server);
  await setTime(server, addMinutes(job.appointmentAt, 31));
  const page = await openApp(client, `/jobs/${job.id}`);

  await pressButton(page, "Notary didn't come");
  await pressSheetButton(page, 'End job');

  await expectEnding(page, "The notary didn't come$88.00 refunded");
});

test("the notary couldn't complete the signing", async ({ server, openApp }) => {
  const { client, notary, job } = await createStartedJob(server);
  await setTime(server, addMinutes(job.appointmentAt, 5));
  const clientPage = await openApp(client, `/jobs/${job.id}`);
  const notaryPage = await openApp(notary, `/jobs/${job.id}`);

  await selectMenuItem(notaryPage, "Couldn't complete");
  await selectOption(notaryPage, 'A signer had no ID');
  await pressSheetButton(notaryPage, 'End job');

  await expectEnding(
    clientPage,
    "Couldn't complete: a signer had no ID$80.00 refunded · $8.00 fee kept",
  );
});

test('a job that is never started is abandoned', async ({ server, openApp }) => {
  const { client, job } = await createScheduledJob(server);
  const page = await openApp(client, `/jobs/${job.id}`);

  await setTime(server, addHours(job.windowEnd, 72), page);

  await expectEnding(page, 'The signing was never started$88.00 refunded');
});

test('a job left In progress goes to the operator, who refunds it', async ({ server, openApp }) => {
  const { client, job } = await createStartedJob(server);
  const page = await openApp(client, `/jobs/${job.id}`);

  await setTime(server, addHours(job.windowEnd, 72), page);
  await expect(getStatusCard(page)).toContainText('With Embossa support');
  await settleCase(server.context, job.id, 'refund');

  await expectEnding(page, 'Cancelled by Embossa support$88.00 refunded');
});

test('a job with no accepted offer expires', async ({ server, openApp }) => {
  const { client, job } = await createOfferedJob(server);
  const page = await openApp(client, `/jobs/${job.id}`);

  await setTime(server, job.windowEnd, page);

  await expectEnding(page, 'ExpiredNo offer was accepted · Nothing was charged');
});
