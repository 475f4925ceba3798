import { addHours, addMinutes } from '@embossa/domain/instants.js';
import {
  findActionRefusal,
  getEffectiveStatus,
  getViewerRole,
  isActionAllowed,
  JOB_ACTIONS,
} from '@embossa/domain/lifecycle.js';
import fc from 'fast-check';
import { assertProperty } from '../support/properties.js';

const STATUSES = ['open', 'scheduled', 'in_progress', 'completed', 'cancelled', 'expired'];

const listAllowedActions = (job, role, now) =>
  Object.keys(JOB_ACTIONS).filter((action) => isActionAllowed(job, role, action, now));

/** All hours in this file are relative to the appointment. */
const toInstant = (hours) => addHours('2027-02-10T16:00Z', hours);

const buildJob = (fields) => ({
  clientId: 'client-1',
  notaryId: 'notary-1',
  mode: 'mobile',
  windowStart: toInstant(-2),
  appointmentAt: toInstant(0),
  windowEnd: toInstant(2),
  endedAt: toInstant(0),
  ...fields,
});

test('the table has exactly the specified status transitions', () => {
  const transitions = Object.values(JOB_ACTIONS).flatMap(({ from, to }) =>
    from.filter((status) => to && to !== status).map((status) => `${status} → ${to}`),
  );

  expect([...new Set(transitions)].sort()).toEqual([
    'in_progress → cancelled',
    'in_progress → completed',
    'in_progress → scheduled',
    'open → cancelled',
    'open → scheduled',
    'scheduled → cancelled',
    'scheduled → in_progress',
  ]);
});

test.each([
  ['open', 'client', ['edit', 'acceptOffer', 'cancel', 'addDocument']],
  ['open', 'bidder', ['makeOffer', 'withdrawOffer']],
  ['open', 'visitor', []],
  ['scheduled', 'client', ['proposeTime', 'cancel', 'cancelOnBlock', 'sendMessage', 'addDocument']],
  [
    'scheduled',
    'notary',
    [
      'announceArrival',
      'proposeTime',
      'start',
      'cancel',
      'cancelOnBlock',
      'sendMessage',
      'addDocument',
    ],
  ],
  ['scheduled', 'bidder', []],
  ['in_progress', 'client', ['revertStart', 'escalateOnBlock', 'sendMessage', 'addDocument']],
  ['in_progress', 'notary', ['complete', 'cancelOnBlock', 'sendMessage', 'addDocument']],
  ['completed', 'client', ['dispute', 'review', 'postAgain', 'sendMessage', 'addDocument']],
  ['completed', 'notary', ['sendMessage', 'addDocument']],
  ['cancelled', 'client', ['postAgain']],
  ['cancelled', 'notary', []],
  ['expired', 'client', ['postAgain']],
])('before the appointment, a job that is %s lets its %s take %j', (status, role, expected) => {
  expect(listAllowedActions(buildJob({ status }), role, toInstant(-3))).toEqual(expected);
});

describe('a time limit', () => {
  const checkAround = (action, role, hours, fields) =>
    [addMinutes(toInstant(hours), -1 / 60), toInstant(hours)].map((now) =>
      isActionAllowed(buildJob(fields), role, action, now),
    );

  test.each([
    ['reportNoShow', 'client', 0.5, { status: 'scheduled' }],
    ['reportNoShow', 'client', 1, { status: 'scheduled', estimatedArrivalAt: toInstant(0) }],
    ['reportIncomplete', 'notary', 0, { status: 'in_progress' }],
    ['cancelUnpaid', 'system', 0, { status: 'scheduled', isPaymentDue: true }],
    ['abandon', 'system', 74, { status: 'scheduled' }],
    ['escalate', 'system', 74, { status: 'in_progress' }],
    ['postAgain', 'client', 2, { status: 'open' }],
  ])('allows %s by the %s from hour %d', (...limit) => {
    expect(checkAround(...limit)).toEqual([false, true]);
  });

  test.each([
    ['acceptOffer', 'client', 2, { status: 'open' }],
    ['revertStart', 'client', 0, { status: 'in_progress' }],
    [
      'acceptTime',
      'client',
      -5,
      { status: 'scheduled', proposedBy: 'notary', proposedAppointmentAt: toInstant(-5) },
    ],
    ['dispute', 'client', 48, { status: 'completed' }],
    ['dispute', 'client', 48, { status: 'cancelled', cancelReason: 'signer_absent' }],
    ['sendMessage', 'notary', 30 * 24, { status: 'completed' }],
  ])('allows %s by the %s until hour %d', (...limit) => {
    expect(checkAround(...limit)).toEqual([true, false]);
  });
});

test('only an Open job reads as expired after its windowEnd', () => {
  const statuses = STATUSES.map((status) => getEffectiveStatus(buildJob({ status }), toInstant(2)));

  expect(statuses).toEqual(['expired', ...STATUSES.slice(1)]);
});

test.each([
  [null, 'visitor'],
  [{ role: 'client', id: 'client-1' }, 'client'],
  [{ role: 'client', id: 'client-2' }, 'visitor'],
  [{ role: 'notary', id: 'notary-1' }, 'notary'],
  [{ role: 'notary', id: 'notary-2' }, 'bidder'],
])('the viewer role of %j is %s', (actor, expected) => {
  expect(getViewerRole(buildJob(), actor)).toBe(expected);
});

test('every refusal that a person can get has a message', () => {
  const jobs = fc.record({
    status: fc.constantFrom(...STATUSES),
    mode: fc.constantFrom('mobile', 'in_person'),
    isPaymentDue: fc.boolean(),
    isReviewed: fc.boolean(),
    disputeStatus: fc.constantFrom(null, 'open', 'rejected'),
  });
  const roles = fc.constantFrom('client', 'notary', 'bidder', 'visitor', 'operator');
  assertProperty(
    fc.property(jobs, roles, fc.integer({ min: -1000, max: 1000 }), (fields, role, hours) => {
      const unexplainedActions = Object.keys(JOB_ACTIONS).filter((action) => {
        const refusal = findActionRefusal(buildJob(fields), role, action, toInstant(hours));
        return refusal && !refusal.message;
      });

      expect(unexplainedActions).toEqual([]);
    }),
  );
});
