import { INCOMPLETE_REASONS } from './cancellations.js';
import { BOOKED_STATUSES, ENDED_STATUSES, STATUS_LABELS } from './catalog.js';
import {
  getAbandonmentTime,
  getChatClosingTime,
  getDisputeDeadline,
  getNoShowTime,
} from './deadlines.js';
import { hasPassed } from './instants.js';
import { CHAT_OPEN_DAYS, DISPUTE_HOURS } from './limits.js';

const PARTIES = ['client', 'notary'];
const CHAT_STATUSES = [...BOOKED_STATUSES, 'completed'];

const isChatOpen = (job, now) =>
  job.status !== 'completed' || !hasPassed(getChatClosingTime(job), now);

const isDisputable = (job, now) =>
  (job.status === 'completed' || INCOMPLETE_REASONS.includes(job.cancelReason)) &&
  !job.disputeStatus &&
  !hasPassed(getDisputeDeadline(job), now);

const hasLiveProposal = (job, now) =>
  Boolean(job.proposedAppointmentAt) && !hasPassed(job.proposedAppointmentAt, now);

/**
 * Every action on a job. It is allowed `from` these statuses, `by` these roles and only `when` the
 * predicate holds; `otherwise` is the refusal shown. It moves the job `to` a status and stores
 * `event` on the timeline.
 */
export const JOB_ACTIONS = {
  edit: { from: ['open'], by: ['client'], event: 'edited' },
  makeOffer: { from: ['open'], by: ['bidder'], event: 'offer_received' },
  withdrawOffer: { from: ['open'], by: ['bidder'], event: 'offer_withdrawn' },
  declineOffer: { from: ['open'], by: ['system'], event: 'offer_declined' },
  acceptOffer: { from: ['open'], by: ['client'] },
  schedule: { from: ['open'], to: 'scheduled', by: ['system'], event: 'scheduled' },
  // getEffectiveStatus reports the expiry from windowEnd onward; this action stores it.
  expire: {
    from: ['expired'],
    to: 'expired',
    by: ['system'],
    event: 'expired',
    when: (job) => !job.endedAt,
  },

  announceArrival: {
    from: ['scheduled'],
    by: ['notary'],
    event: 'en_route',
    when: (job) => job.mode === 'mobile',
    otherwise: 'The client comes to your office for this job.',
  },
  proposeTime: { from: ['scheduled'], by: PARTIES, event: 'time_proposed' },
  acceptTime: {
    from: ['scheduled'],
    by: PARTIES,
    event: 'rescheduled',
    when: (job, now, role) => hasLiveProposal(job, now) && job.proposedBy !== role,
    otherwise: 'No new time is waiting for your answer.',
  },
  declineTime: {
    from: ['scheduled'],
    by: PARTIES,
    event: 'time_declined',
    when: hasLiveProposal,
    otherwise: 'No new time is waiting for an answer.',
  },
  start: {
    from: ['scheduled'],
    to: 'in_progress',
    by: ['notary'],
    event: 'started',
    when: (job) => !job.isPaymentDue,
    otherwise: 'The client needs to pay again before you start.',
  },
  revertStart: {
    from: ['in_progress'],
    to: 'scheduled',
    by: ['client'],
    event: 'start_reverted',
    when: (job, now) => !hasPassed(job.appointmentAt, now),
    otherwise: 'The appointment time has already come.',
  },
  complete: {
    from: ['in_progress'],
    to: 'completed',
    by: ['notary', 'operator'],
    event: 'completed',
  },

  cancel: { from: ['open', 'scheduled'], to: 'cancelled', by: PARTIES, event: 'cancelled' },
  // A client can't take back the price of a signing in progress by blocking. The operator rules.
  cancelOnBlock: {
    from: BOOKED_STATUSES,
    to: 'cancelled',
    by: PARTIES,
    event: 'cancelled',
    when: (job, now, role) => role === 'notary' || job.status === 'scheduled',
    otherwise: 'The signing is already in progress.',
  },
  escalateOnBlock: {
    from: ['in_progress'],
    by: ['client'],
    event: 'escalated',
    when: (job) => !job.escalatedAt,
    otherwise: 'This job is already with Embossa support.',
  },
  reportNoShow: {
    from: ['scheduled'],
    to: 'cancelled',
    by: ['client'],
    event: 'cancelled',
    when: (job, now) => hasPassed(getNoShowTime(job), now),
    otherwise: 'The notary still has time to arrive.',
  },
  reportIncomplete: {
    from: ['in_progress'],
    to: 'cancelled',
    by: ['notary'],
    event: 'cancelled',
    when: (job, now) => hasPassed(job.appointmentAt, now),
    otherwise: 'You can report this once the appointment time has come.',
  },
  abandon: {
    from: ['scheduled'],
    to: 'cancelled',
    by: ['system'],
    event: 'cancelled',
    when: (job, now) => hasPassed(getAbandonmentTime(job), now),
  },
  cancelUnpaid: {
    from: ['scheduled'],
    to: 'cancelled',
    by: ['system'],
    event: 'cancelled',
    when: (job, now) => job.isPaymentDue && hasPassed(job.appointmentAt, now),
  },
  terminate: {
    from: ['open', ...BOOKED_STATUSES],
    to: 'cancelled',
    by: ['system', 'operator'],
    event: 'cancelled',
  },
  escalate: {
    from: ['in_progress'],
    by: ['system'],
    event: 'escalated',
    when: (job, now) => !job.escalatedAt && hasPassed(getAbandonmentTime(job), now),
  },

  requestPayment: { from: CHAT_STATUSES, by: ['system'], event: 'payment_due' },
  payAgain: {
    from: CHAT_STATUSES,
    by: ['client'],
    event: 'payment_restored',
    when: (job) => job.isPaymentDue,
    otherwise: 'This job is already paid for.',
  },
  dispute: {
    from: ['completed', 'cancelled'],
    by: ['client'],
    event: 'disputed',
    when: isDisputable,
    otherwise: `A signing can be disputed once, within ${DISPUTE_HOURS} hours.`,
  },
  resolveDispute: {
    from: ['completed', 'cancelled'],
    by: ['operator'],
    event: 'dispute_resolved',
    when: (job) => job.disputeStatus === 'open',
    otherwise: 'This job has no open dispute.',
  },
  review: {
    from: ['completed'],
    by: ['client'],
    event: 'reviewed',
    when: (job) => !job.isReviewed,
    otherwise: "You've already reviewed this job.",
  },
  postAgain: { from: ENDED_STATUSES, by: ['client'] },

  sendMessage: {
    from: CHAT_STATUSES,
    by: PARTIES,
    when: isChatOpen,
    otherwise: `This job was completed over ${CHAT_OPEN_DAYS} days ago.`,
  },
  addDocument: {
    from: ['open', ...CHAT_STATUSES],
    by: PARTIES,
    when: isChatOpen,
    otherwise: `Files can be added for ${CHAT_OPEN_DAYS} days after completion.`,
  },
};

/**
 * The role of `actor` on `job`: its "client", its accepted "notary", any other notary ("bidder"),
 * a guest or another client ("visitor"), the "system" or the "operator".
 */
export function getViewerRole(job, actor) {
  if (!actor) return 'visitor';
  if (actor.role === 'client') return actor.id === job.clientId ? 'client' : 'visitor';
  if (actor.role === 'notary') return actor.id === job.notaryId ? 'notary' : 'bidder';
  return actor.role;
}

export const isParty = (role) => PARTIES.includes(role);

export const getOtherRole = (role) => (role === 'client' ? 'notary' : 'client');

/** Street, arrival details and documents. */
export const canViewPrivateDetails = (job, role) =>
  role === 'client' || (role === 'notary' && job.status !== 'cancelled');

export const getEffectiveStatus = (job, now) =>
  job.status === 'open' && hasPassed(job.windowEnd, now) ? 'expired' : job.status;

/** Returns `{ code, message }` if `role` may not take `action` on `job` at `now`, otherwise null. */
export function findActionRefusal(job, role, action, now) {
  const { from, by, when, otherwise } = JOB_ACTIONS[action];
  const status = getEffectiveStatus(job, now);
  if (!by.includes(role)) return { code: 'forbidden', message: "You can't do that on this job." };
  if (!from.includes(status)) {
    return { code: 'wrong_state', message: `This job is ${STATUS_LABELS[status].toLowerCase()}.` };
  }
  if (when && !when(job, now, role)) return { code: 'wrong_state', message: otherwise };
  return null;
}

export const isActionAllowed = (job, role, action, now) =>
  findActionRefusal(job, role, action, now) === null;
