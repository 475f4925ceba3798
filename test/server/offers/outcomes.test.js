import { addMinutes } from '@embossa/domain/instants.js';
import { listNotifications } from '../../support/accounts.js';
import { createNotary, readBody } from '../../support/actors.js';
import {
  buildOfferInput,
  createOfferedJob,
  makeOffer,
  payForOffer,
  publishJob,
  readJob,
  submitProviderPage,
} from '../../support/jobs.js';
import { expectLedger } from '../../support/ledger.js';
import { setUpServer } from '../../support/serverSuite.js';
import { readError, requestAction, sweepAt, takeAction } from '../../support/tracking.js';

const server = setUpServer();
let client, notary, job, offer;

beforeEach(async () => {
  ({ client, notary, job, offer } = await createOfferedJob(server));
});

const requestWithdrawal = (actor) => actor.post(`/offers/${offer.id}/withdraw`);

const requestAcceptance = () => client.post(`/offers/${offer.id}/accept`);

describe('accepting an offer', () => {
  test('books its start and declines the other offers', async () => {
    const otherNotary = await createNotary(server);
    const chosen = await makeOffer(otherNotary, job, {
      proposedStart: addMinutes(job.windowStart, 90),
    });

    await payForOffer(client, chosen);

    expect(await readJob(client, job)).toMatchObject({
      status: 'scheduled',
      acceptedOfferId: chosen.id,
      appointmentAt: chosen.proposedStart,
      offers: [{ status: 'declined', declineReason: 'other_accepted' }, { status: 'accepted' }],
    });
    expect(await listNotifications(notary, 'offer_declined')).toHaveLength(1);
  });

  test.each([
    ['it was withdrawn', () => readBody(requestWithdrawal(notary))],
    ['its start has passed', () => server.clock.setTime(offer.proposedStart)],
    [
      'the commission now ends before its start',
      () =>
        server.models.NotaryProfile.update(
          { commissionExpiry: '2027-02-03' },
          { where: { userId: notary.id } },
        ),
    ],
  ])('is refused if %s', async (_, invalidateOffer) => {
    await invalidateOffer();

    expect(await readError(requestAcceptance())).toMatchObject({
      status: 409,
      code: 'offer_unavailable',
    });
    await expectLedger(server, {});
  });
});

describe('withdrawing an offer', () => {
  test('lets the notary offer again', async () => {
    await readBody(requestWithdrawal(notary));

    await makeOffer(notary, job, { priceCents: 7000 });

    expect(await readJob(client, job)).toMatchObject({
      offerCount: 1,
      offers: [{ status: 'withdrawn' }, { status: 'pending', priceCents: 7000 }],
    });
  });

  test('is refused once it is accepted', async () => {
    await payForOffer(client, offer);

    expect(await readError(requestWithdrawal(notary))).toMatchObject({
      status: 409,
      message: 'This offer is already accepted.',
    });
  });

  test('is refused to another notary', async () => {
    expect((await requestWithdrawal(await createNotary(server))).status).toBe(404);
  });
});

describe('an offer whose start has passed', () => {
  test('is declined while the job stays Open', async () => {
    await sweepAt(server, offer.proposedStart);

    expect(await listNotifications(notary, 'offer_declined')).toHaveLength(1);
    expect(await readJob(client, job)).toMatchObject({
      status: 'open',
      offerCount: 0,
      offers: [{ declineReason: 'start_passed' }],
    });
  });

  test('does not block a new offer, even before any sweep', async () => {
    server.clock.setTime(offer.proposedStart);

    await makeOffer(notary, job, { proposedStart: addMinutes(job.windowStart, 60) });

    expect(await readJob(client, job)).toMatchObject({ offerCount: 1 });
  });
});

describe("a notary's bookings", () => {
  async function requestOfferAfter(minutes) {
    const otherJob = await publishJob(client, { windowStart: job.windowStart });
    const proposedStart = addMinutes(offer.proposedStart, minutes);
    return requestAction(notary, otherJob, 'offers', buildOfferInput(otherJob, { proposedStart }));
  }

  test.each([
    [29, 409],
    [30, 201],
  ])('answer an offer %i minutes later with %i', async (minutes, expectedStatus) => {
    await payForOffer(client, offer);

    expect((await requestOfferAfter(minutes)).status).toBe(expectedStatus);
  });

  test('leave out a cancelled job', async () => {
    await payForOffer(client, offer);
    await takeAction(client, job, 'cancel');

    expect((await requestOfferAfter(0)).status).toBe(201);
  });

  test('are checked again at acceptance', async () => {
    const other = await createOfferedJob(server, { notary });
    await payForOffer(other.client, other.offer);

    expect(await readError(requestAcceptance())).toMatchObject({
      status: 409,
      code: 'booking_conflict',
    });
  });

  test('gain one of two clashing jobs paid for at once, and the other hold is released', async () => {
    const other = await createOfferedJob(server, { notary });
    const payment = await readBody(requestAcceptance());
    const otherPayment = await readBody(other.client.post(`/offers/${other.offer.id}/accept`));
    await submitProviderPage(payment.sheetUrl);
    await submitProviderPage(otherPayment.sheetUrl);

    const results = await Promise.all([
      readBody(client.post(`/payments/${payment.id}/confirm`)),
      readBody(other.client.post(`/payments/${otherPayment.id}/confirm`)),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['failed', 'held']);
    await expectLedger(server, { heldCents: 8800 });
  });
});
