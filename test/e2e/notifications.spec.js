import { expect } from '@playwright/test';
import { createClient, createNotary } from '../support/actors.js';
import { createOfferedJob, createScheduledJob, makeOffer, publishJob } from '../support/jobs.js';
import { test } from './support/fixtures.js';
import { advanceToReviewStep, sendChatMessage, setCondition } from './support/flows.js';
import { getButton, getStatusCard, pressButton, selectOption } from './support/ui.js';

const waitForSocket = (server, { id }) =>
  expect.poll(async () => (await server.context.realtime.findOnlineUserIds([id])).size).toBe(1);

const readUser = (server, { id }) => server.models.User.findByPk(id, { raw: true });

test('the banner for a new offer leads to its job', async ({ server, openApp }) => {
  const client = await createClient(server);
  const job = await publishJob(client);
  const page = await openApp(client, '/profile');
  await waitForSocket(server, client);

  await makeOffer(await createNotary(server), job);
  await pressButton(page, /^New offer: \$80/);

  await expect(getStatusCard(page)).toContainText('You have an offer');
});

test('a message in the history leads to its chat, also with push denied', async ({
  server,
  openApp,
}) => {
  const { client, notary, job } = await createScheduledJob(server);
  const page = await openApp(client);
  await setCondition(page, 'Deny location and push', true);
  await sendChatMessage(await openApp(notary, `/jobs/${job.id}/chat`), 'Running early');

  await pressButton(page, 'Notifications, 3 unread');
  await pressButton(page, /^Message from Dana.*New$/);

  await expect(page.getByRole('log')).toContainText('Running early');
});

test("opening a job reads its notifications, but not its chat's", async ({ server, openApp }) => {
  const { client, notary, job } = await createScheduledJob(server);
  await sendChatMessage(await openApp(notary, `/jobs/${job.id}/chat`), 'Running early');
  const page = await openApp(client);
  await expect(getButton(page, 'Notifications, 3 unread')).toBeVisible();

  await pressButton(page, /^Power of Attorney/);
  await expect(getStatusCard(page)).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();
});

test('"Mark all as read" clears the badge on the bell', async ({ server, openApp }) => {
  const { client } = await createOfferedJob(server);
  const page = await openApp(client);

  await pressButton(page, 'Notifications, 1 unread');
  await pressButton(page, 'Mark all as read');
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('the push token is saved after the first job is published, not at launch', async ({
  server,
  openApp,
}) => {
  const client = await createClient(server);
  const page = await openApp(client, '/post');
  await advanceToReviewStep(page);
  expect(await readUser(server, client)).toMatchObject({ pushToken: null });

  await pressButton(page, 'Publish');

  await expect
    .poll(() => readUser(server, client))
    .toMatchObject({ pushToken: expect.any(String) });
});

test('the choice of alerts is saved', async ({ server, openApp }) => {
  const client = await createClient(server);
  const page = await openApp(client, '/profile/alerts');

  await selectOption(page, /^Neither/);

  await expect.poll(() => readUser(server, client)).toMatchObject({ alertChannel: 'none' });
});
