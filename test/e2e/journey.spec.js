import { auditLedger } from '@embossa/server/services/operator/audit.js';
import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';
import { acceptOffer, advanceToReviewStep, enterCode, payByCard } from './support/flows.js';
import {
  fillField,
  getGroup,
  getStatusCard,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  selectOption,
} from './support/ui.js';

async function signUpClient(page, server) {
  await pressButton(page, 'Create account');
  await fillField(page, 'Full name', 'Rosa Delgado');
  await fillField(page, 'Mobile number', '(512) 555-0150');
  await pressButton(page, 'Send code');
  await enterCode(page, server, '+15125550150');
}

async function signUpNotary(page, server) {
  await pressButton(page, 'Create account');
  await selectOption(page, /^I am a notary/);
  await fillField(page, 'Full name', 'Owen Pike');
  await fillField(page, 'Mobile number', '512.555.0151');
  await pressButton(page, /^Commission state/);
  await selectOption(page, 'Texas');
  await fillField(page, 'Commission number', '7654321');
  await pressButton(page, /^Commission expiry/);
  await pressButton(page, 'Next year');
  await pressButton(page, 'February 15, 2028');
  await fillField(page, 'Base ZIP code', '78701');
  await pressButton(page, 'Send code');
  await enterCode(page, server, '+15125550151');
}

test('a new client and a new notary reach a Completed job without a reload', async ({
  server,
  openApp,
}) => {
  const clientPage = await openApp();
  const notaryPage = await openApp();
  await signUpClient(clientPage, server);
  await signUpNotary(notaryPage, server);
  await expect(getText(notaryPage, 'No listings nearby yet.')).toBeVisible();

  await openTab(clientPage, 'Post');
  await advanceToReviewStep(clientPage);
  await pressButton(clientPage, 'Publish');
  await expect(getStatusCard(clientPage)).toContainText('Waiting for offers');

  await pressButton(notaryPage, 'Make offer');
  await fillField(notaryPage, 'Your price', '$80');
  await pressButton(notaryPage, 'Send offer');
  await expect(getText(notaryPage, 'You offered $80')).toBeVisible();

  await acceptOffer(clientPage, 'Owen Pike');
  await payByCard(clientPage);
  await expect(getStatusCard(clientPage)).toContainText('Booked with Owen');

  await openTab(notaryPage, 'Jobs');
  await pressButton(notaryPage, 'On my way');
  await pressSheetButton(notaryPage, 'Tell Rosa');
  await expect(getStatusCard(clientPage)).toContainText('Owen is on the way');

  await pressButton(notaryPage, 'Start');
  await pressSheetButton(notaryPage, 'Start now');
  await expect(getStatusCard(clientPage)).toContainText('In progress');

  await pressButton(notaryPage, 'Complete');
  await pressSheetButton(notaryPage, 'Complete job');
  await expect(getStatusCard(clientPage)).toContainText('Completed');
  await expect(getGroup(clientPage, 'Payment')).toContainText('Paid');
  expect(await auditLedger(server.context)).toEqual([]);
});
