import { expect } from '@playwright/test';
import {
  fillField,
  getField,
  getGroup,
  pressButton,
  pressSheetButton,
  selectOption,
} from './ui.js';

export async function enterCode(page, server, recipient) {
  await expect(getField(page, 'Code')).toBeVisible();
  const [code] = /\d{6}/.exec(
    server.inbox.listMessages(recipient).find(({ text }) => text.includes('code')).text,
  );
  await fillField(page, 'Code', code);
  await pressButton(page, 'Continue');
}

/** Starts on the Sign in screen. */
export async function signInByPhone(page, server, phone) {
  await fillField(page, 'Mobile number', phone);
  await pressButton(page, 'Send code');
  await enterCode(page, server, phone);
}

export async function completeDocumentStep(page, documentType = 'Power of Attorney') {
  await selectOption(page, documentType);
  await pressButton(page, 'Continue');
}

export async function completeLocationStep(page, address = '1400 Juniper St, Austin TX 78704') {
  await fillField(page, 'Street, city and ZIP', address);
  await pressButton(page, 'Continue');
}

/** The default day is two days after START_TIME. */
export async function completeTimeStep(page, day = 'Thursday, February 4') {
  await selectOption(page, day);
  await selectOption(page, /^Afternoon/);
  await pressButton(page, 'Continue');
}

export async function advanceToReviewStep(page) {
  await completeDocumentStep(page);
  await completeLocationStep(page);
  await completeTimeStep(page);
}

export async function acceptOffer(page, notaryName = 'Dana Whitlock') {
  await pressButton(getGroup(page, `Offer from ${notaryName}`), 'Accept');
  await pressSheetButton(page, 'Continue to payment');
}

/** Starts on the Payment screen. `answer` is "Approve", "Refuse" or "Time out". */
export async function payByCard(page, answer = 'Approve') {
  await pressButton(page, /^Pay \$/);
  await pressButton(page.frameLocator('iframe'), answer);
}

export async function sendChatMessage(page, text) {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
}

/** Flips a switch of the dev panel. */
export async function setCondition(page, name, isOn) {
  await pressButton(page, /^Demo tools/);
  await page.getByRole('switch', { name }).setChecked(isOn);
  await pressButton(page, 'Back to the app');
}

/** Moves the server and the given pages to `instant`, and runs what is due by then. */
export async function setTime(server, instant, ...pages) {
  server.clock.setTime(instant);
  for (const page of pages) await page.clock.setSystemTime(instant);
  await server.runSweeps();
}

/** Lets the next request to `url` reach the server, and loses its reply. */
export const dropNextReply = (page, url) =>
  page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

export async function scrollUntilVisible(page, locator, deltaY = 2000) {
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(locator).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 90_000 });
}

/** Everything that AsyncStorage holds, as JSON text. */
export const readStoredData = (page) => page.evaluate(() => JSON.stringify(localStorage));
