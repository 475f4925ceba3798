import { isEarlyStart } from '@embossa/domain/appointments.js';
import { CANCEL_REASONS } from '@embossa/domain/cancellations.js';
import { hasPassed } from '@embossa/domain/instants.js';
import { getOtherRole, isActionAllowed } from '@embossa/domain/lifecycle.js';
import { formatMoney, formatMoneyShort } from '@embossa/domain/money.js';
import { formatCount, getFirstName } from '@embossa/domain/text.js';
import { formatZonedTime } from '@embossa/domain/timeFormat.js';

export const getOtherParty = (job) => job[getOtherRole(job.viewerRole)];

export function getPartyName(job, role = getOtherRole(job.viewerRole)) {
  return job[role].isDeleted ? `The ${role}` : getFirstName(job[role].displayName);
}

export const canViewerAct = (job, action, now) => isActionAllowed(job, job.viewerRole, action, now);

export const canReviewNotary = (job, now) =>
  canViewerAct(job, 'review', now) && !job.notary.isDeleted;

/** An estimate that was sent long before the appointment stops counting once it has passed. */
export const isNotaryEnRoute = (job, now) =>
  Boolean(job.estimatedArrivalAt) &&
  !(isEarlyStart(job, job.estimatedArrivalAt) && hasPassed(job.estimatedArrivalAt, now));

function describeOpen({ offerCount, lowestOfferCents, isOverdueForOffers }) {
  if (offerCount === 0) {
    return isOverdueForOffers
      ? { headline: 'No offers yet', detail: 'Try a wider window', needsAction: true }
      : { headline: 'Waiting for offers' };
  }
  return {
    headline:
      offerCount === 1 ? 'You have an offer' : `${formatCount(offerCount, 'offer')} to compare`,
    detail: lowestOfferCents && `From ${formatMoneyShort(lowestOfferCents)}`,
    needsAction: true,
  };
}

function describeScheduled(job, now) {
  const isClient = job.viewerRole === 'client';
  const name = getPartyName(job);
  if (canViewerAct(job, 'acceptTime', now))
    return { headline: `${name} proposed a new time`, needsAction: true };
  if (isNotaryEnRoute(job, now)) {
    const arrivalTime = formatZonedTime(job.estimatedArrivalAt, job.timeZone);
    return {
      headline: isClient ? `${name} is on the way` : "You're on the way",
      detail: `${hasPassed(job.estimatedArrivalAt, now) ? 'Was expected' : 'Arriving'} at about ${arrivalTime}`,
    };
  }
  if (hasPassed(job.appointmentAt, now))
    return { headline: isClient ? `Waiting for ${name} to start` : 'Time to start' };
  return { headline: `Booked with ${name}` };
}

function describeInProgress(job) {
  if (job.escalatedAt)
    return { headline: 'With Embossa support', detail: 'It will be completed or refunded' };
  return {
    headline: 'Signing in progress',
    detail:
      job.viewerRole === 'client' ? `With ${getPartyName(job)}` : "Tap Complete when you're done",
  };
}

function describeCompleted(job, now) {
  if (job.viewerRole === 'notary')
    return { headline: 'Signed and sealed', detail: `You earned ${formatMoney(job.priceCents)}` };
  const needsAction = canReviewNotary(job, now);
  return {
    headline: 'Signed and sealed',
    detail: needsAction ? 'Review your notary' : 'Your receipt is ready',
    needsAction,
  };
}

const DESCRIBERS = {
  open: describeOpen,
  scheduled: describeScheduled,
  in_progress: describeInProgress,
  completed: describeCompleted,
  cancelled: (job) => ({ headline: 'This job was cancelled', detail: describeCancelReason(job) }),
  expired: () => ({ headline: 'This job expired', detail: 'No offer was accepted in time' }),
};

export const describeCancelReason = ({ cancelReason, viewerRole }) =>
  viewerRole === 'client'
    ? CANCEL_REASONS[cancelReason].label.replace('by the client', 'by you')
    : CANCEL_REASONS[cancelReason].label;

/** Where a job stands for its client or notary: `{ headline, detail?, needsAction? }`. */
export function describeJobStatus(job, now) {
  if (job.disputeStatus === 'open')
    return { headline: 'Dispute under review', detail: 'Embossa support is looking at it' };
  if (job.disputeStatus === 'refunded') return { headline: 'Refunded after a dispute' };
  if (job.isPaymentDue) {
    return job.viewerRole === 'client'
      ? { headline: 'Payment needed', needsAction: true }
      : { headline: 'Waiting for payment' };
  }
  return DESCRIBERS[job.status](job, now);
}
