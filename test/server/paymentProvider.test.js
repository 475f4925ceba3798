// What the server relies on in a payment provider module. See docs/providers.md.
import { randomUUID } from 'node:crypto';
import { addHours, isBefore, toMillis } from '@embossa/domain/instants.js';
import { HOLD_RENEWAL_LEAD_HOURS } from '@embossa/domain/limits.js';
import { setUpPaymentProvider } from '../support/contractSuite.js';

const subject = setUpPaymentProvider();

/** Calls `method` with a new idempotencyKey, unless `request` has one. */
const callProvider = (method, request) =>
  subject.provider[method]({ idempotencyKey: randomUUID(), ...request });

const readHold = (intentId) => subject.provider.readHold({ intentId });

const openSheet = (request) =>
  callProvider('openHold', { amountCents: 8800, returnUrl: subject.returnUrl, ...request });

const openAccount = (request) =>
  callProvider('openPayoutAccount', { returnUrl: subject.returnUrl, ...request });

async function createHold() {
  const sheet = await openSheet();
  await subject.pageDriver.approveSheet(sheet);
  return sheet.intentId;
}

async function createCharge() {
  const intentId = await createHold();
  await callProvider('captureHold', { intentId, amountCents: 8800 });
  return intentId;
}

async function createReadyAccount() {
  const account = await openAccount();
  await subject.pageDriver.finishPayoutSetup(account);
  return account.accountId;
}

describe('openHold', () => {
  test('gives a pending hold with a sheet', async () => {
    const { intentId, sheetUrl } = await openSheet();

    expect(sheetUrl).toMatch(/^https?:\/\//);
    expect(await readHold(intentId)).toMatchObject({
      status: 'pending',
      amountCents: 8800,
      capturedCents: 0,
      refundedCents: 0,
    });
  });

  test('gives the same intent for a repeated key', async () => {
    const request = { idempotencyKey: randomUUID() };
    const { intentId } = await openSheet(request);

    expect(await openSheet(request)).toMatchObject({ intentId });
  });
});

describe('readHold', () => {
  test('shows an approved card as held for longer than the renewal lead time', async () => {
    const hold = await readHold(await createHold());

    expect(hold).toMatchObject({ status: 'held', amountCents: 8800, capturedCents: 0 });
    expect(isBefore(addHours(new Date(), HOLD_RENEWAL_LEAD_HOURS), hold.expiresAt)).toBe(true);
  });

  test('shows a refused card as refused, also after another try on that sheet', async () => {
    const sheet = await openSheet();
    await subject.pageDriver.refuseSheet(sheet);
    expect(await readHold(sheet.intentId)).toMatchObject({ status: 'refused', capturedCents: 0 });

    await Promise.allSettled([subject.pageDriver.approveSheet(sheet)]);

    expect(await readHold(sheet.intentId)).toMatchObject({ status: 'refused' });
  });

  test('rejects for an unknown intent', async () => {
    await expect(readHold(randomUUID())).rejects.toThrow();
  });
});

describe('renewHold', () => {
  test('moves expiresAt later, under the same intentId', async () => {
    const intentId = await createHold();
    const { expiresAt } = await readHold(intentId);

    const renewed = await callProvider('renewHold', { intentId });

    expect(toMillis(renewed.expiresAt)).toBeGreaterThan(toMillis(expiresAt));
    expect(await readHold(intentId)).toMatchObject({
      status: 'held',
      expiresAt: renewed.expiresAt,
    });
  });
});

describe('captureHold', () => {
  test.each([8800, 800])('charges %i of 8800 cents and closes the hold', async (amountCents) => {
    const hold = await callProvider('captureHold', { intentId: await createHold(), amountCents });

    expect(hold).toMatchObject({
      status: 'captured',
      capturedCents: amountCents,
      refundedCents: 0,
    });
  });

  test('charges once for a repeated key', async () => {
    const request = {
      intentId: await createHold(),
      amountCents: 800,
      idempotencyKey: randomUUID(),
    };
    await callProvider('captureHold', request);

    expect(await callProvider('captureHold', request)).toMatchObject({ capturedCents: 800 });
  });
});

describe('releaseHold', () => {
  test('releases a hold with no charge', async () => {
    const hold = await callProvider('releaseHold', { intentId: await createHold() });

    expect(hold).toMatchObject({ status: 'released', capturedCents: 0 });
  });

  test('closes a pending sheet, so that it can no longer be approved', async () => {
    const sheet = await openSheet();
    await callProvider('releaseHold', { intentId: sheet.intentId });

    await Promise.allSettled([subject.pageDriver.approveSheet(sheet)]);

    expect(await readHold(sheet.intentId)).toMatchObject({ status: 'released' });
  });

  test.each(['renewHold', 'captureHold'])('is not undone by %s', async (method) => {
    const intentId = await createHold();
    await callProvider('releaseHold', { intentId });

    const hold = await callProvider(method, { intentId, amountCents: 8800 });

    expect(hold).toMatchObject({ status: 'released', capturedCents: 0 });
  });

  test('returns a captured hold unchanged', async () => {
    const hold = await callProvider('releaseHold', { intentId: await createCharge() });

    expect(hold).toMatchObject({ status: 'captured', capturedCents: 8800, refundedCents: 0 });
  });
});

describe('refundCharge', () => {
  test('adds up partial refunds', async () => {
    const intentId = await createCharge();
    await callProvider('refundCharge', { intentId, amountCents: 8000 });

    const hold = await callProvider('refundCharge', { intentId, amountCents: 800 });

    expect(hold).toMatchObject({ status: 'captured', capturedCents: 8800, refundedCents: 8800 });
  });

  test('refunds once for a repeated key', async () => {
    const intentId = await createCharge();
    const request = { intentId, amountCents: 800, idempotencyKey: randomUUID() };
    await callProvider('refundCharge', request);

    expect(await callProvider('refundCharge', request)).toMatchObject({ refundedCents: 800 });
  });
});

describe('a payout account', () => {
  test('is not ready before its set-up', async () => {
    const { accountId } = await openAccount();

    expect(await subject.provider.readPayoutAccount({ accountId })).toMatchObject({
      isReady: false,
    });
  });

  test('is ready after its set-up', async () => {
    const accountId = await createReadyAccount();

    expect(await subject.provider.readPayoutAccount({ accountId })).toMatchObject({
      isReady: true,
    });
  });

  test('is the same for a repeated key', async () => {
    const request = { idempotencyKey: randomUUID() };
    const { accountId } = await openAccount(request);

    expect(await openAccount(request)).toMatchObject({ accountId, setupUrl: expect.any(String) });
  });
});

describe('sendPayout', () => {
  test('makes a transfer that readPayout shows', async () => {
    const accountId = await createReadyAccount();

    const { transferId } = await callProvider('sendPayout', { accountId, amountCents: 8000 });

    expect(await subject.provider.readPayout({ transferId })).toMatchObject({ amountCents: 8000 });
  });

  test('makes one transfer for a repeated key', async () => {
    const accountId = await createReadyAccount();
    const request = { accountId, amountCents: 8000, idempotencyKey: randomUUID() };
    const { transferId } = await callProvider('sendPayout', request);

    expect(await callProvider('sendPayout', request)).toMatchObject({ transferId });
  });

  test('rejects for an account that is not ready', async () => {
    const { accountId } = await openAccount();

    await expect(callProvider('sendPayout', { accountId, amountCents: 8000 })).rejects.toThrow();
  });
});
