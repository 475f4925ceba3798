import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';
import {
  acceptOffer,
  advanceToReviewStep,
  completeDocumentStep,
  completeLocationStep,
  payByCard,
  sendChatMessage,
  setCondition,
} from './support/flows.js';
import {
  getButton,
  getField,
  getGroup,
  getSheet,
  getStatusCard,
  getText,
  getTimeline,
  openTab,
  pressButton,
  pressSheetButton,
  selectMenuItem,
  selectOption,
} from './support/ui.js';

// The specification's twelve acceptance checks, on the demo data, as dev/README.md describes them.

test('1. a guest sees listings, and "Make offer" leads to sign-in', async ({ demo, openApp }) => {
  const page = await openApp(demo.guest);

  await pressButton(page, 'Browse as guest');
  await pressButton(getGroup(page, 'Deed in 78722'), 'Make offer');

  await expect(page.getByRole('heading', { name: 'Sign in to make an offer' })).toBeVisible();
});

test('2. a first job appears in My Jobs as Open, with coordinates', async ({
  server,
  demo,
  openApp,
}) => {
  const page = await openApp(demo.sam);
  await expect(getText(page, 'No jobs yet')).toBeVisible();

  await openTab(page, 'Post');
  await advanceToReviewStep(page);
  await pressButton(page, 'Publish');
  await expect(getStatusCard(page)).toContainText('Open');
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Power of Attorney/)).toContainText('Open');
  expect(
    await server.models.Job.findOne({ where: { clientId: demo.sam.id }, raw: true }),
  ).toMatchObject({ lat: 30.2428, lng: -97.7658 });
});

test('3. the address "zzzz" is refused and no job is saved', async ({ server, demo, openApp }) => {
  const page = await openApp(demo.sam, '/post');

  await completeDocumentStep(page);
  await completeLocationStep(page, 'zzzz');

  await expect(page.getByRole('alert')).toContainText("We couldn't find that address");
  expect(await server.models.Job.count({ where: { clientId: demo.sam.id } })).toBe(0);
});

test('4. a job 6 miles away is listed at 6.0 mi with only its city and ZIP code', async ({
  demo,
  openApp,
}) => {
  const page = await openApp(demo.theo);

  const listing = getGroup(page, 'Deed in 78722');

  await expect(listing).toContainText('6.0 mi');
  await expect(listing).toContainText('Austin, TX 78722');
  await expect(listing).not.toContainText('Redbud');
});

test('5. an expired commission blocks Make Offer', async ({ demo, openApp }) => {
  const page = await openApp(demo.erin);

  await getButton(page, 'Make offer').first().click();

  await expect(getButton(page, 'Update commission')).toBeVisible();
  await expect(getText(page, 'Update your commission to make offers.')).toBeVisible();
  await expect(getField(page, 'Your price')).toBeHidden();
});

test('6. paying $88.00 for an $80 offer schedules the job and declines the other', async ({
  demo,
  openApp,
}) => {
  const page = await openApp(demo.maya);
  await pressButton(page, /^Power of Attorney/);

  await acceptOffer(page);
  await expect(getGroup(page, 'Amount')).toContainText('Total$88.00');
  await payByCard(page);

  await expect(getStatusCard(page)).toContainText('Scheduled');
  await expect(getGroup(page, 'Other offers')).toContainText('Luis Orozco$70Declined');
});

test('7. a refused card leaves the job Open and the offer Pending', async ({ demo, openApp }) => {
  const page = await openApp(demo.maya);
  await pressButton(page, /^Power of Attorney/);

  await acceptOffer(page);
  await payByCard(page, 'Refuse');
  await expect(page.getByRole('alert')).toContainText('Your card was refused');
  await pressButton(page, 'Back');

  await expect(getStatusCard(page)).toContainText('Open');
  await expect(getGroup(page, 'Offer from Dana Whitlock')).toContainText('Pending');
});

test('8. cancelling 12 hours ahead refunds $80.00 and keeps the $8.00 fee', async ({
  demo,
  openApp,
}) => {
  const page = await openApp(demo.maya);
  await pressButton(page, /^Deed.*Scheduled/);

  await selectMenuItem(page, 'Cancel job');
  await expect(getSheet(page)).toContainText('Your refund$80.00Platform fee kept$8.00');
  await pressSheetButton(page, 'Cancel job');

  await expect(getTimeline(page)).toContainText('$80.00 refunded · $8.00 fee kept');
});

test('9. a message written offline is queued, then sent on reconnecting', async ({
  demo,
  openApp,
}) => {
  const page = await openApp(demo.maya, '/chats');
  await pressButton(page, /^Dana Whitlock · Deed/);
  await expect(page.getByRole('log')).toContainText('Warranty deed.pdf');

  await setCondition(page, 'Offline', true);
  await sendChatMessage(page, 'See you soon');
  await expect(page.getByRole('log')).toContainText(/See you soon.?Queued/);
  await setCondition(page, 'Offline', false);

  await expect(page.getByRole('log')).toContainText(/See you soon10:\d\d AM · Sent/);
});

test('10. completing a job raises earnings by $80 and allows one review', async ({
  demo,
  openApp,
}) => {
  const notaryPage = await openApp(demo.dana, '/earnings');
  await expect(getGroup(notaryPage, /^All time/)).toContainText('$2,530.00');

  await openTab(notaryPage, 'Jobs');
  await pressButton(notaryPage, 'Complete');
  await pressSheetButton(notaryPage, 'Complete job');
  await openTab(notaryPage, 'Earnings');
  await expect(getGroup(notaryPage, /^All time/)).toContainText('$2,610.00');

  const clientPage = await openApp(demo.maya);
  await pressButton(clientPage, /^Affidavit.*Completed/);
  await pressButton(clientPage, 'Leave a review');
  await selectOption(clientPage, '5 stars');
  await pressButton(clientPage, 'Send review');
  await expect(getTimeline(clientPage)).toContainText('Reviewed5 stars');
  await expect(getButton(clientPage, 'Leave a review')).toBeHidden();
});

test('11. a notary with a Scheduled job is refused deletion, with the reason', async ({
  demo,
  openApp,
}) => {
  const page = await openApp(demo.dana, '/profile');

  await pressButton(page, 'Delete account');

  await expect(page.getByRole('alert')).toContainText(
    'It has to be completed or cancelled before you can delete your account.',
  );
  await expect(getButton(page, 'Delete account')).toBeDisabled();
});

test('12. on a slow network the placeholder shows until the photo loads', async ({
  demo,
  openApp,
}) => {
  const page = await openApp(demo.dana);
  await setCondition(page, 'Slow network', true);
  const avatar = getButton(page, 'Change photo');

  await openTab(page, 'Profile');
  await expect(avatar).toContainText('DW');
  await expect(avatar.locator('img')).toHaveJSProperty('naturalWidth', 0);

  await expect(avatar.locator('img')).toHaveJSProperty('naturalWidth', 512);
});
