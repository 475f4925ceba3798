import { createClient, createNotary, readBody } from '../../support/actors.js';
import {
  createOfferedJob,
  makeOffer,
  payForOffer,
  readJob,
  submitProviderPage,
} from '../../support/jobs.js';
import { expectLedger, failProviderMethod } from '../../support/ledger.js';
import { setUpServer } from '../../support/serverSuite.js';
import { readError, requestAction, sweepAt } from '../../support/tracking.js';

// Each 503 is logged as an error.
const server = setUpServer({ logLevel: 'silent' });
let client, notary, job, offer;

beforeEach(async () => {
  ({ client, notary, job, offer } = await createOfferedJob(server));
});

const acceptOffer = ({ id } = offer) => readBody(client.post(`/offers/${id}/accept`));

const confirmPayment = ({ id }) => readBody(client.post(`/payments/${id}/confirm`));

/** The provider gets `outcome`, and the server isn't told. */
async function submitSheet(outcome) {
  const payment = await acceptOffer();
  await submitProviderPage(payment.sheetUrl, outcome);
  return payment;
}

async function expectStillOpen() {
  expect(await readJob(client, job)).toMatchObject({
    status: 'open',
    offers: [{ status: 'pending' }],
  });
}

test.each([
  [8000, 800, 8800],
  [4015, 402, 4417],
  [8004, 800, 8804],
])(
  'a price of %i cents has a fee of %i and holds %i',
  async (priceCents, feeCents, amountCents) => {
    const pricedOffer = await makeOffer(await createNotary(server), job, { priceCents });

    expect(await payForOffer(client, pricedOffer)).toMatchObject({
      status: 'held',
      feeCents,
      amountCents,
    });
    await expectLedger(server, { heldCents: amountCents });
  },
);

test("the app's confirmation alone does not schedule a job", async () => {
  expect(await confirmPayment(await acceptOffer())).toMatchObject({
    status: 'pending',
    isOutcomeUnknown: false,
  });
  await expectStillOpen();
});

test("another client can't confirm a payment", async () => {
  const { id } = await acceptOffer();

  expect((await (await createClient(server)).post(`/payments/${id}/confirm`)).status).toBe(404);
});

describe('a refused card', () => {
  test('leaves the job Open and the offer pending', async () => {
    expect(await payForOffer(client, offer, 'refuse')).toMatchObject({
      status: 'failed',
      failureReason: 'refused',
    });
    await expectStillOpen();
  });

  test('can be followed by an approved one', async () => {
    await payForOffer(client, offer, 'refuse');

    expect(await payForOffer(client, offer)).toMatchObject({ status: 'held' });
  });
});

describe('an approval whose reply is lost', () => {
  test('gives one hold when the client pays again', async () => {
    const { id } = await submitSheet('approve');

    expect(await payForOffer(client, offer)).toMatchObject({ id, status: 'held' });
    await expectLedger(server, { heldCents: 8800 });
  });

  test.each([
    ['the offer is withdrawn', () => readBody(notary.post(`/offers/${offer.id}/withdraw`))],
    ['the job is edited', () => readBody(client.patch(`/jobs/${job.id}`, { signerCount: 2 }))],
    ['the job is cancelled', () => readBody(requestAction(client, job, 'cancel'))],
    ['the start passes', () => server.clock.setTime(offer.proposedStart)],
    ['the job expires', () => server.clock.setTime(job.windowEnd)],
  ])('is released if %s first', async (_, makeUnavailable) => {
    const payment = await submitSheet('approve');
    await makeUnavailable();

    await server.runSweeps();

    await expectLedger(server, { heldCents: 0 });
    expect(await confirmPayment(payment)).toMatchObject({
      status: 'failed',
      failureReason: 'unavailable',
    });
  });
});

describe('a closed sheet', () => {
  test('is replaced by the next attempt, and holds nothing', async () => {
    const firstPayment = await confirmPayment(await acceptOffer());
    await confirmPayment(await acceptOffer());

    await server.runTasks();

    await expectLedger(server, { openSheetCount: 1 });
    await expectStillOpen();
    expect(await confirmPayment(firstPayment)).toMatchObject({ failureReason: 'replaced' });
  });

  test('expires after 15 minutes, and no sooner', async () => {
    await acceptOffer();
    const openedAt = server.clock.now();

    await sweepAt(server, openedAt, 13);
    await expectLedger(server, { openSheetCount: 1 });
    await sweepAt(server, openedAt, 15);
    await expectLedger(server, { openSheetCount: 0 });
  });
});

describe('a provider timeout', () => {
  test('is reported as an unknown outcome', async () => {
    const payment = await submitSheet('approve');
    failProviderMethod(server, 'readHold');

    expect(await confirmPayment(payment)).toMatchObject({
      status: 'pending',
      isOutcomeUnknown: true,
    });
    await expectStillOpen();
  });

  test('is reconciled with the app closed, even after the attempt would have expired', async () => {
    await submitSheet('timeout');
    const outage = failProviderMethod(server, 'readHold');
    await sweepAt(server, server.clock.now(), 20);
    outage.mockRestore();

    await server.runSweeps();

    expect(await readJob(client, job)).toMatchObject({
      status: 'scheduled',
      payment: { status: 'held' },
    });
  });

  test('ends in one hold when the client pays again meanwhile', async () => {
    await submitSheet('timeout');
    await payForOffer(client, offer);

    await sweepAt(server, server.clock.now(), 1);

    await expectLedger(server, { heldCents: 8800 });
  });

  test.each(['before', 'after'])('%s the sheet opens gives 503 and a safe retry', async (phase) => {
    const outage = failProviderMethod(server, 'openHold', phase);
    expect(await readError(client.post(`/offers/${offer.id}/accept`))).toMatchObject({
      status: 503,
    });
    outage.mockRestore();

    await payForOffer(client, offer);
    await server.runSweeps();

    await expectLedger(server, { heldCents: 8800 });
  });
});

test('of two offers paid for at once, one is accepted and one hold remains', async () => {
  const otherOffer = await makeOffer(await createNotary(server), job);
  const payments = await Promise.all([acceptOffer(offer), acceptOffer(otherOffer)]);
  await Promise.all(payments.map(({ sheetUrl }) => submitProviderPage(sheetUrl)));

  await Promise.all(payments.map(confirmPayment));

  const { offers } = await readJob(client, job);
  expect(offers.map(({ status }) => status).sort()).toEqual(['accepted', 'declined']);
  await expectLedger(server, { heldCents: 8800 });
});
