import { readFile } from 'node:fs/promises';
import { TIMEOUT_SECONDS } from '@embossa/dev/standIns/payments/holds.js';
import { addDays } from '@embossa/domain/instants.js';
import { expect } from '@playwright/test';
import { createNotary, readBody } from '../support/actors.js';
import {
  createCompletedJob,
  createOfferedJob,
  createScheduledJob,
  makeOffer,
} from '../support/jobs.js';
import { test } from './support/fixtures.js';
import { acceptOffer, dropNextReply, payByCard, setTime } from './support/flows.js';
import {
  fillField,
  getButton,
  getGroup,
  getStatusCard,
  getText,
  getTimeline,
  pressButton,
  pressSheetButton,
  selectOption,
} from './support/ui.js';

test.describe('on the Payment screen', () => {
  let page;
  let scenario;
  test.beforeEach(async ({ server, openApp }) => {
    scenario = await createOfferedJob(server);
    page = await openApp(scenario.client, `/jobs/${scenario.job.id}`);
    await acceptOffer(page);
  });

  test('a refused card can be retried', async () => {
    await payByCard(page, 'Refuse');
    await expect(page.getByRole('alert')).toContainText('Your card was refused');

    await payByCard(page);

    await expect(getStatusCard(page)).toContainText('Scheduled');
  });

  test('a timeout is explained, and the job is booked once the provider answers', async ({
    server,
  }) => {
    await payByCard(page, 'Time out');
    await expect(page.getByRole('alert')).toContainText("We haven't heard from your bank yet");

    server.clock.advanceBy({ seconds: TIMEOUT_SECONDS });

    await expect(getStatusCard(page)).toContainText('Scheduled');
  });

  test('a lost confirmation still ends in one hold', async ({ server }) => {
    await dropNextReply(page, '**/confirm');

    await payByCard(page);

    await expect(getStatusCard(page)).toContainText('Scheduled');
    expect(await server.models.Payment.findAll({ raw: true })).toMatchObject([{ status: 'held' }]);
  });

  test("a closed sheet is resumed from Job Detail's Pay button", async () => {
    await pressButton(page, 'Pay $88.00');
    await pressSheetButton(page, 'Close');
    await expect(page.getByRole('alert')).toContainText("The payment wasn't finished");
    await pressButton(page, 'Back');

    await pressButton(page, 'Pay');
    await payByCard(page);

    await expect(getStatusCard(page)).toContainText('Scheduled');
  });

  test('an offer that is withdrawn meanwhile can no longer be paid', async () => {
    await readBody(scenario.notary.post(`/offers/${scenario.offer.id}/withdraw`));

    await expect(page.getByRole('alert')).toContainText('This offer is no longer available');
    await expect(getButton(page, 'Pay $88.00')).toBeHidden();
  });
});

test('the Pay button returns when the hold lapses', async ({ server, openApp }) => {
  const { client, job } = await createScheduledJob(server, { job: { leadHours: 20 * 24 } });
  await setTime(server, addDays(server.clock.now(), 8));
  const page = await openApp(client, `/jobs/${job.id}`);

  await pressButton(page, 'Pay');
  await payByCard(page);

  await expect(getTimeline(page)).toContainText('Paid again$88.00 held on your card');
});

test('offers can be sorted by price', async ({ server, openApp }) => {
  const { client, job } = await createOfferedJob(server);
  await makeOffer(await createNotary(server, { displayName: 'Luis Orozco' }), job, {
    priceCents: 7000,
  });
  const page = await openApp(client, `/jobs/${job.id}`);

  await pressButton(page, /^Sort offers/);
  await selectOption(page, 'Lowest price');

  await expect(getGroup(page, /^Offer from/)).toContainText(['$77.00 with fee', '$88.00 with fee']);
});

test('the client disputes a completed job from its receipt', async ({ server, openApp }) => {
  const { client, job } = await createCompletedJob(server);
  const page = await openApp(client, `/jobs/${job.id}/receipt`);

  await pressButton(page, 'Dispute this charge');
  await fillField(page, 'What went wrong?', 'One page was never stamped.');
  await pressSheetButton(page, 'Send dispute');

  await expect(getText(page, 'Dispute under review')).toBeVisible();
});

test('a payout goes from Pending to Paid once a payout account is set up', async ({
  server,
  openApp,
}) => {
  const { notary, job } = await createCompletedJob(server);
  const page = await openApp(notary, '/earnings');
  await expect(getButton(page, /^Power of Attorney/)).toContainText('$80.00Pending');

  await pressButton(page, 'Set up payouts');
  await pressButton(page.frameLocator('iframe'), 'Connect account');
  await expect(getText(page, 'Your payout account is ready')).toBeVisible();
  await setTime(server, addDays(job.appointmentAt, 3), page);

  await expect(getButton(page, /^Power of Attorney/)).toContainText('$80.00Paid');
});

test("Export gives the year's earnings as CSV", async ({ server, openApp }) => {
  const { notary } = await createCompletedJob(server, { offer: { travelCents: 3000 } });
  const page = await openApp(notary, '/earnings');

  await pressButton(page, 'Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressSheetButton(page, /^2027 earnings/),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain(
    '2027-02-02,Power of Attorney,Austin,TX,1,50.00,30.00,80.00',
  );
});
