import { addHours, addMinutes } from '@embossa/domain/instants.js';
import fc from 'fast-check';
import { buildOfferInput, submitProviderPage } from './jobs.js';
import { requestAction } from './tracking.js';

export const pickItem = (items, index) => items[index % items.length];

const defineJobRequest =
  (path, buildBody) =>
  ({ actor, job, step }) =>
    requestAction(actor, job, path, buildBody?.(job, step));

async function requestPayment({ actor, offer, step }) {
  const response = await actor.post(`/offers/${offer.id}/accept`);
  if (!response.ok || step.sheetOutcome === 'close') return response;
  await submitProviderPage(response.body.sheetUrl, step.sheetOutcome);
  return actor.post(`/payments/${response.body.id}/confirm`);
}

export const buildOffer = (job, { priceCents, offsetMinutes }) =>
  buildOfferInput(job, { priceCents, proposedStart: addMinutes(job.windowStart, offsetMinutes) });

const buildProposal = (job, { offsetMinutes }) => ({
  appointmentAt: addMinutes(addHours(job.windowStart, 1), offsetMinutes),
});

const buildAgreement = (job) => ({ appointmentAt: job.proposedAppointmentAt ?? job.windowStart });

const CLIENT = ['client'];
const NOTARY = ['notary'];
const BIDDER = ['bidder'];
const PARTIES = ['client', 'notary'];

/**
 * What a person can request: `[roles, statuses, resulting status, sendRequest]`. Written apart from
 * domain/lifecycle.js on purpose, as a check on it.
 */
const ACTIONS = Object.entries({
  offer: [BIDDER, ['open'], 'open', defineJobRequest('offers', buildOffer)],
  withdraw: [
    BIDDER,
    ['open'],
    'open',
    ({ actor, offer }) => actor.post(`/offers/${offer.id}/withdraw`),
  ],
  edit: [
    CLIENT,
    ['open'],
    'open',
    ({ actor, job, step }) => actor.patch(`/jobs/${job.id}`, step.changes),
  ],
  pay: [CLIENT, ['open', 'scheduled', 'in_progress', 'completed'], null, requestPayment],
  cancel: [PARTIES, ['open', 'scheduled'], 'cancelled', defineJobRequest('cancel')],
  onMyWay: [
    NOTARY,
    ['scheduled'],
    'scheduled',
    defineJobRequest('on-my-way', () => ({ etaMinutes: 20 })),
  ],
  propose: [PARTIES, ['scheduled'], 'scheduled', defineJobRequest('new-time', buildProposal)],
  agree: [PARTIES, ['scheduled'], 'scheduled', defineJobRequest('new-time/accept', buildAgreement)],
  noShow: [CLIENT, ['scheduled'], 'cancelled', defineJobRequest('no-show')],
  start: [NOTARY, ['scheduled'], 'in_progress', defineJobRequest('start')],
  notStarted: [CLIENT, ['in_progress'], 'scheduled', defineJobRequest('not-started')],
  incomplete: [
    NOTARY,
    ['in_progress'],
    'cancelled',
    defineJobRequest('incomplete', () => ({ cause: 'signer_absent' })),
  ],
  complete: [
    NOTARY,
    ['in_progress'],
    'completed',
    defineJobRequest('complete', () => ({ journalEntries: 1 })),
  ],
  dispute: [
    CLIENT,
    ['completed', 'cancelled'],
    null,
    defineJobRequest('dispute', () => ({ reason: 'Nobody came.' })),
  ],
  review: [CLIENT, ['completed'], 'completed', defineJobRequest('review', () => ({ stars: 4 }))],
}).map(([name, [by, from, to, sendRequest]]) => ({ name, by, from, to, sendRequest }));

// Without these weights, few jobs would get past Open.
const ACTION_WEIGHTS = { offer: 4, pay: 4, start: 5, propose: 2, agree: 3, complete: 2 };

/** An action that fits the job's status, or any action at all if the step is `isArbitrary`. */
export function chooseAction(job, step) {
  const actions = ACTIONS.filter(({ from }) => step.isArbitrary || from.includes(job.status));
  const weighted = actions.flatMap((action) =>
    Array(ACTION_WEIGHTS[action.name] ?? 1).fill(action),
  );
  return pickItem(weighted.length > 0 ? weighted : ACTIONS, step.actionIndex);
}

/** `arbitrary` in one case of `period`, and otherwise null. */
const generateRarely = (period, arbitrary) =>
  fc.oneof({ weight: period - 1, arbitrary: fc.constant(null) }, arbitrary);

const stepArbitrary = fc.record({
  jobIndex: fc.nat(),
  actionIndex: fc.nat(),
  actorIndex: fc.nat(),
  isArbitrary: generateRarely(5, fc.constant(true)),
  elapsedHours: generateRarely(15, fc.constantFrom(0.3, 2, 2, 2, 5, 30, 150)),
  fault: generateRarely(
    4,
    fc.tuple(
      fc.constantFrom(
        'openHold',
        'readHold',
        'renewHold',
        'captureHold',
        'releaseHold',
        'sendPayout',
      ),
      fc.constantFrom('before', 'after'),
    ),
  ),
  leadHours: fc.constantFrom(2, 2, 30, 200),
  offsetMinutes: fc.constantFrom(0, 20, 90, 240),
  priceCents: fc.integer({ min: 100, max: 500_000 }),
  changes: fc.constantFrom({ notes: 'Two copies.' }, { signerCount: 2 }),
  sheetOutcome: fc.constantFrom('approve', 'approve', 'approve', 'refuse', 'timeout', 'close'),
});

export const generateSteps = (seed, stepCount) =>
  fc.sample(stepArbitrary, { seed, numRuns: stepCount, unbiased: true });
