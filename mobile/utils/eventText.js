import { formatMoney } from '@embossa/domain/money.js';
import { formatCount } from '@embossa/domain/text.js';
import { formatDateTime, formatZonedTime } from '@embossa/domain/timeFormat.js';
import { describeCancelReason, getPartyName } from './jobStatusText.js';
import { joinDetails } from './labels.js';

const describeHold = (job, { heldCents }) =>
  `${formatMoney(heldCents)} held on ${job.viewerRole === 'client' ? 'your' : "the client's"} card`;

function describeRefund({ refundedCents, keptCents }) {
  if (refundedCents === 0) return 'Nothing was charged';
  return joinDetails(
    `${formatMoney(refundedCents)} refunded`,
    keptCents && `${formatMoney(keptCents)} fee kept`,
  );
}

function describeReach(job) {
  if (job.status !== 'open' && job.viewerRole === 'client' && job.offers.length > 0)
    return `${formatCount(job.offers.length, 'offer')} received`;
  return (
    job.notifiedNotaryCount &&
    `${formatCount(job.notifiedNotaryCount, 'notary', 'notaries')} notified`
  );
}

// Offer events have no entry: the offer list shows them.
const DESCRIBERS = {
  posted: ({ job }) => ({ title: 'Posted', detail: describeReach(job) }),
  edited: ({ data }) => ({
    title: 'Edited',
    detail: data.declinedCount && `${formatCount(data.declinedCount, 'offer')} declined`,
  }),
  scheduled: ({ job, data }) => ({ title: 'Scheduled', detail: describeHold(job, data) }),
  en_route: ({ job, data }) => ({
    title: 'On the way',
    detail: `Expected at about ${formatZonedTime(data.estimatedArrivalAt, job.timeZone)}`,
  }),
  time_proposed: ({ job, data, actorName }) => ({
    title: `${actorName} proposed a new time`,
    detail: formatDateTime(data.appointmentAt, job.timeZone),
  }),
  rescheduled: ({ job, data }) => ({
    title: 'New time agreed',
    detail: formatDateTime(data.appointmentAt, job.timeZone),
  }),
  time_declined: ({ data, actorName }) => ({
    title: `${actorName} ${data.isWithdrawn ? 'withdrew' : 'declined'} the new time`,
  }),
  started: () => ({ title: 'In progress' }),
  start_reverted: ({ actorName }) => ({
    title: 'Back to Scheduled',
    detail: `${actorName} said it hadn't started`,
  }),
  completed: ({ data, actorRole }) => ({
    title: 'Completed',
    detail:
      actorRole === 'operator'
        ? 'By Embossa support'
        : formatCount(data.journalEntries, 'journal entry', 'journal entries'),
  }),
  cancelled: ({ job, data }) => ({
    title: describeCancelReason(job),
    detail: describeRefund(data),
    isSetback: true,
  }),
  expired: () => ({
    title: 'Expired',
    detail: 'No offer was accepted · Nothing was charged',
    isSetback: true,
  }),
  escalated: () => ({
    title: 'Handed to Embossa support',
    detail: 'It will be completed or refunded',
  }),
  payment_due: ({ job }) => ({
    title: 'Payment needed',
    detail: `${job.viewerRole === 'client' ? 'Your' : "The client's"} card no longer covers this job`,
    isSetback: true,
  }),
  payment_restored: ({ job, data }) => ({ title: 'Paid again', detail: describeHold(job, data) }),
  disputed: ({ actorName }) => ({ title: `${actorName} opened a dispute`, isSetback: true }),
  dispute_resolved: ({ data }) => ({
    title: 'Dispute settled',
    detail: data.disputeStatus === 'refunded' ? describeRefund(data) : 'The charge stands',
  }),
  reviewed: ({ data }) => ({ title: 'Reviewed', detail: formatCount(data.stars, 'star') }),
};

function getActorName(job, actorRole) {
  if (actorRole === job.viewerRole) return 'You';
  return job[actorRole] ? getPartyName(job, actorRole) : 'Embossa';
}

/** The job's stored events that are shown, each with its `title`, `detail` and `isSetback`. */
export const describeEvents = (job) =>
  job.timeline
    .filter(({ type }) => type in DESCRIBERS)
    .map((event) => ({
      ...event,
      ...DESCRIBERS[event.type]({ ...event, job, actorName: getActorName(job, event.actorRole) }),
    }));
