import { createNotary, readBody } from '../../support/actors.js';
import {
  createOfferedJob,
  createScheduledJob,
  createStartedJob,
  makeOffer,
  readJob,
  submitProviderPage,
} from '../../support/jobs.js';
import { expectLedger, failProviderMethod } from '../../support/ledger.js';
import { setUpServer } from '../../support/serverSuite.js';
import { requestAction, sweepAt } from '../../support/tracking.js';

// Inside the 24 hours in which a client's cancellation captures the fee.
const LATE_JOB = { job: { leadHours: 12 } };
const COMPLETION = { journalEntries: 1 };
const CHARGED_CENTS_BY_ENDING = { completed: 8800, client_cancelled_late: 800 };

// Each 503 is logged as an error.
const server = setUpServer({ logLevel: 'silent' });

async function prepareApprovedSheet() {
  const scenario = await createOfferedJob(server, LATE_JOB);
  const otherOffer = await makeOffer(await createNotary(server), scenario.job);
  const payment = await readBody(scenario.client.post(`/offers/${scenario.offer.id}/accept`));
  await submitProviderPage(payment.sheetUrl);
  return { ...scenario, otherOffer, payment };
}

// A supertest request is sent only when it is awaited, so each list starts at the same moment.
const RACES = [
  {
    prepare: prepareApprovedSheet,
    listRequests: ({ client, notary, job, offer, otherOffer, payment }) => [
      client.post(`/payments/${payment.id}/confirm`),
      client.post(`/offers/${otherOffer.id}/accept`),
      notary.post(`/offers/${offer.id}/withdraw`),
      client.patch(`/jobs/${job.id}`, { signerCount: 2 }),
      requestAction(client, job, 'cancel'),
    ],
  },
  {
    prepare: prepareApprovedSheet,
    listRequests: ({ client, notary, offer, payment }) => [
      client.post(`/payments/${payment.id}/confirm`),
      client.post(`/offers/${offer.id}/accept`),
      notary.post(`/offers/${offer.id}/withdraw`),
    ],
  },
  {
    prepare: () => createOfferedJob(server, LATE_JOB),
    listRequests: ({ client, offer }) =>
      [1, 2].map(() => client.post(`/offers/${offer.id}/accept`)),
  },
  {
    prepare: () => createScheduledJob(server, LATE_JOB),
    listRequests: ({ client, notary, job }) => [
      requestAction(client, job, 'cancel'),
      requestAction(notary, job, 'cancel'),
      requestAction(notary, job, 'start'),
      requestAction(notary, job, 'complete', COMPLETION),
    ],
  },
  {
    prepare: () => createStartedJob(server, LATE_JOB),
    listRequests: ({ client, notary, job }) => [
      requestAction(notary, job, 'complete', COMPLETION),
      requestAction(client, job, 'not-started'),
      requestAction(client, job, 'cancel'),
    ],
  },
  {
    prepare: () => createStartedJob(server, LATE_JOB),
    listRequests: ({ client, notary, job, payment }) => [
      requestAction(notary, job, 'complete', COMPLETION),
      client.post(`/payments/${payment.id}/confirm`),
    ],
  },
];

const FAULTS = ['openHold', 'readHold', 'captureHold', 'releaseHold'].flatMap((method) => [
  [method, 'before'],
  [method, 'after'],
]);

const isUnsettled = ({ status, reconcileAt, settlementRequestedAt }) =>
  Boolean(status === 'held' ? settlementRequestedAt : reconcileAt);

function calculateExpectedTotals(jobs) {
  const bookedJobs = jobs.filter(({ status }) => ['scheduled', 'in_progress'].includes(status));
  const charges = jobs.map((job) => CHARGED_CENTS_BY_ENDING[job.cancelReason ?? job.status] ?? 0);
  return {
    heldCents: bookedJobs.length * 8800,
    chargedCents: charges.reduce((sum, cents) => sum + cents),
  };
}

test.each(FAULTS)(
  'simultaneous actions settle exactly when %s fails %s taking effect',
  async (method, phase) => {
    const scenarios = await Promise.all(RACES.map(({ prepare }) => prepare()));
    const requests = RACES.flatMap(({ listRequests }, index) => listRequests(scenarios[index]));

    const outage = failProviderMethod(server, method, phase);
    const [responses] = await Promise.all([Promise.all(requests), server.runSweeps()]);
    await server.runSweeps();
    expect(outage).toHaveBeenCalled();
    outage.mockRestore();
    await sweepAt(server, server.clock.now(), 15);

    const jobs = await Promise.all(scenarios.map(({ client, job }) => readJob(client, job)));
    const payments = await server.models.Payment.findAll({ raw: true });
    expect(responses.map(({ status }) => status)).not.toContain(500);
    expect(payments.filter(isUnsettled)).toEqual([]);
    await expectLedger(server, calculateExpectedTotals(jobs));
  },
);
