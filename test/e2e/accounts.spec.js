import { expect } from '@playwright/test';
import { createClient, createNotary, readBody } from '../support/actors.js';
import { createScheduledJob, publishJob } from '../support/jobs.js';
import { test } from './support/fixtures.js';
import {
  completeDocumentStep,
  enterCode,
  readStoredData,
  sendChatMessage,
  setCondition,
  signInByPhone,
} from './support/flows.js';
import {
  fillField,
  getField,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
} from './support/ui.js';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

async function signOut(page) {
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await pressSheetButton(page, 'Sign out');
}

test('a guest who taps "Make offer" arrives at that offer after signing in', async ({
  server,
  openApp,
}) => {
  const notary = await createNotary(server);
  await publishJob(await createClient(server));
  const page = await openApp(null, '/browse');

  await pressButton(page, 'Make offer');
  await signInByPhone(page, server, notary.phone);

  await expect(getField(page, 'Your price')).toBeVisible();
});

test('a guest who taps Post arrives at the form after creating an account', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null, '/browse');

  await openTab(page, 'Post');
  await pressButton(page, /^Create account/);
  await fillField(page, 'Full name', 'Rosa Delgado');
  await fillField(page, 'Mobile number', '512 555 0150');
  await pressButton(page, 'Send code');
  await enterCode(page, server, '+15125550150');

  await expect(getHeading(page, 'What needs notarizing?')).toBeVisible();
});

test('a wrong code is refused at its field', async ({ server, openApp }) => {
  const { phone } = await createClient(server);
  const page = await openApp(null, '/sign-in');
  await fillField(page, 'Mobile number', phone);
  await pressButton(page, 'Send code');
  await expect(getField(page, 'Code')).toBeVisible();
  const wrongCode = server.inbox.listMessages(phone)[0].text.includes('000000')
    ? '111111'
    : '000000';

  await fillField(page, 'Code', wrongCode);
  await pressButton(page, 'Continue');

  await expect(page.getByRole('alert')).toContainText("That code isn't right");
});

test('a number with two accounts chooses one after the code', async ({ server, openApp }) => {
  const { phone } = await createClient(server);
  await createNotary(server, { phone });
  const page = await openApp(null, '/sign-in');

  await signInByPhone(page, server, phone);
  await pressSheetButton(page, /^Notary account/);

  await expect(getHeading(page, 'Nearby Jobs')).toBeVisible();
});

test('an email address that is confirmed by code also signs in', async ({ server, openApp }) => {
  const page = await openApp(await createClient(server), '/profile/email');
  await fillField(page, 'Email address', 'Maya@Example.com ');
  await pressButton(page, 'Send code');
  await enterCode(page, server, 'maya@example.com');
  await signOut(page);

  await pressButton(page, 'Sign in');
  await pressButton(page, 'Use email instead');
  await fillField(page, 'Email address', 'maya@example.com');
  await pressButton(page, 'Send code');
  await enterCode(page, server, 'maya@example.com');

  await expect(getHeading(page, 'My Jobs')).toBeVisible();
});

test('a session that ends on the server clears the token and returns to sign-in', async ({
  server,
  openApp,
}) => {
  const client = await createClient(server);
  const page = await openApp(client);
  await expect(getText(page, 'No jobs yet')).toBeVisible();

  await readBody(client.post('/auth/sign-out'));

  await expect(getHeading(page, 'You were signed out')).toBeVisible();
  expect(await page.evaluate(() => sessionStorage.getItem('session'))).toBe('null');
});

test("the next person to sign in gets none of the first one's lists, draft or queue", async ({
  server,
  openApp,
}) => {
  const { client, job } = await createScheduledJob(server);
  const nextClient = await createClient(server, { displayName: 'Sam Okafor' });
  const page = await openApp(client, '/post');
  await completeDocumentStep(page);
  await page.goto(`/jobs/${job.id}/chat`);
  await expect(getField(page, 'Message')).toBeVisible();
  await setCondition(page, 'Offline', true);
  await sendChatMessage(page, 'Never sent');
  await pressButton(page, 'Back');

  await signOut(page);
  await setCondition(page, 'Offline', false);
  await pressButton(page, 'Sign in');
  await signInByPhone(page, server, nextClient.phone);

  await expect(getText(page, 'No jobs yet')).toBeVisible();
  expect(await readStoredData(page)).not.toMatch(/Maya|Juniper|Power of Attorney|Never sent/);
  expect(await server.models.Message.count()).toBe(0);
});

test('signing out ends the session on the server', async ({ server, openApp }) => {
  const client = await createClient(server);
  const page = await openApp(client);

  await signOut(page);

  await expect.poll(async () => (await client.get('/me')).status).toBe(401);
});

test('signing out offline ends the session once the server is reachable', async ({
  server,
  openApp,
}) => {
  const client = await createClient(server);
  const page = await openApp(client);
  await expect(getText(page, 'No jobs yet')).toBeVisible();
  await page.context().setOffline(true);
  await signOut(page);
  await expect(getText(page, 'Browse as guest')).toBeVisible();

  await page.context().setOffline(false);

  await expect.poll(async () => (await client.get('/me')).status).toBe(401);
});
