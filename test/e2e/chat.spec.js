import { randomUUID } from 'node:crypto';
import { addDays } from '@embossa/domain/instants.js';
import { createSession } from '@embossa/server/services/accounts/sessions.js';
import { sendMessage } from '@embossa/server/services/chat/send.js';
import { expect } from '@playwright/test';
import { readBody } from '../support/actors.js';
import { createCompletedJob, createScheduledJob } from '../support/jobs.js';
import { test } from './support/fixtures.js';
import { scrollUntilVisible, sendChatMessage, setCondition, setTime } from './support/flows.js';
import { getButton, getField, getText } from './support/ui.js';

let client;
let notary;
let job;
let chatPath;

test.beforeEach(async ({ server }) => {
  ({ client, notary, job } = await createScheduledJob(server));
  chatPath = `/jobs/${job.id}/chat`;
});

const sendAsNotary = (body) =>
  sendMessage(notary.server.context, notary, { id: randomUUID(), jobId: job.id, body });

const listStoredBodies = async ({ models }) =>
  (await models.Message.findAll({ order: ['seq'] })).map(({ body }) => body);

test('a message shows as read once the other party has it on screen', async ({ openApp }) => {
  const clientPage = await openApp(client, chatPath);
  await sendChatMessage(clientPage, 'Parking is behind the building');
  await expect(clientPage.getByRole('log')).toContainText('· Sent');

  const notaryPage = await openApp(notary, chatPath);

  await expect(notaryPage.getByRole('log')).toContainText('Parking is behind the building');
  await expect(clientPage.getByRole('log')).toContainText('· Read');
});

test('the other party sees that someone is typing', async ({ openApp }) => {
  const clientPage = await openApp(client, chatPath);
  const notaryPage = await openApp(notary, chatPath);

  await expect(async () => {
    await getField(notaryPage, 'Message').press('a');
    await expect(getText(clientPage, 'Dana is typing…')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('the Chats tab shows the last message and the unread count live', async ({ openApp }) => {
  const page = await openApp(client, '/chats');
  await expect(getText(page, 'No messages yet')).toBeVisible();

  await sendAsNotary('Hello');
  await sendAsNotary('See you Thursday');

  await expect(
    getButton(page, 'Dana Whitlock · Power of Attorney · 2 unread · See you Thursday'),
  ).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Chats, 2 unread' })).toBeVisible();
});

test('ten messages queued offline, a restart and one more arrive as eleven, in order', async ({
  server,
  openApp,
}) => {
  const bodies = Array.from({ length: 11 }, (_, index) => `Message ${index + 1}`);
  const page = await openApp(client, chatPath);
  await expect(getField(page, 'Message')).toBeVisible();
  await setCondition(page, 'Offline', true);
  for (const body of bodies.slice(0, 10)) await sendChatMessage(page, body);

  await page.reload();
  await setCondition(page, 'Offline', false);
  await sendChatMessage(page, bodies[10]);

  await expect.poll(() => listStoredBodies(server)).toEqual(bodies);
});

test('a socket that drops after the save and before the answer leaves one message', async ({
  server,
  openApp,
}) => {
  const page = await openApp(client);
  let hasDropped = false;
  await page.routeWebSocket(/socket\.io/, (appSide) => {
    appSide.connectToServer().onMessage((frame) => {
      if (hasDropped || !frame.includes('Only once')) return appSide.send(frame);
      hasDropped = true;
      appSide.close();
    });
  });
  await page.goto(chatPath);

  await sendChatMessage(page, 'Only once');
  await sendChatMessage(page, 'And the next');

  await expect.poll(() => listStoredBodies(server)).toEqual(['Only once', 'And the next']);
  await expect(getText(page, 'Only once')).toHaveCount(1);
  expect(hasDropped).toBe(true);
});

test('a queued message that is refused shows as failed, with the reason', async ({ openApp }) => {
  const page = await openApp(client, chatPath);
  await expect(getField(page, 'Message')).toBeVisible();
  await setCondition(page, 'Offline', true);
  await sendChatMessage(page, 'Are you still coming?');

  await readBody(notary.post(`/jobs/${job.id}/cancel`));
  await setCondition(page, 'Offline', false);

  await expect(page.getByRole('log')).toContainText('FailedThis job is cancelled.');
});

test('scrolling up pages to the first message', async ({ openApp }) => {
  for (let number = 1; number <= 70; number += 1) await sendAsNotary(`Line ${number}`);
  const page = await openApp(client, chatPath);

  await scrollUntilVisible(page, getText(page, /^Line 1$/), -1500);

  await expect(getText(page, /^Line 2$/)).toHaveCount(1);
});

test('markup in a message stays text', async ({ openApp }) => {
  await sendAsNotary('<b>x</b>');

  const page = await openApp(client, chatPath);

  await expect(page.getByRole('log')).toContainText('<b>x</b>');
});

test('a chat is read-only 30 days after completion, and says why', async ({ server, openApp }) => {
  const completed = await createCompletedJob(server);
  await setTime(server, addDays(server.clock.now(), 31));
  const token = await createSession(server.context, completed.client.id);

  const page = await openApp({ ...completed.client, token }, `/jobs/${completed.job.id}/chat`);

  await expect(getText(page, 'This job was completed over 30 days ago.')).toBeVisible();
  await expect(getField(page, 'Message')).toBeHidden();
});
