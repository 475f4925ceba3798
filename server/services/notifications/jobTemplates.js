import { CANCEL_REASONS } from '@embossa/domain/cancellations.js';
import { getAbandonmentTime } from '@embossa/domain/deadlines.js';
import { formatMoney, formatMoneyShort } from '@embossa/domain/money.js';
import { formatCount } from '@embossa/domain/text.js';
import { formatDateTime, formatZonedTime } from '@embossa/domain/timeFormat.js';

const describeAppointment = (job, appointmentAt = job.appointmentAt) =>
  `${job.documentType} in ${job.city}, ${formatDateTime(appointmentAt, job.timeZone)}.`;

function describePaymentDue({ job, isClient }) {
  if (!isClient) return `We've asked the client to pay again for the ${job.documentType} job.`;
  return job.status === 'completed'
    ? `We couldn't charge your card for your ${job.documentType}. Please pay again.`
    : `The hold on your card has ended. Pay again to keep your ${job.documentType} appointment.`;
}

/**
 * Notification text by event or reminder type. It can leave the app by SMS or mail, so it never
 * includes a street, arrival details or a note.
 */
export const JOB_TEMPLATES = {
  offer_received: ({ job, data, actorName }) => ({
    title: `New offer: ${formatMoneyShort(data.priceCents)}`,
    body: `${actorName} made an offer on your ${job.documentType}.`,
    isUrgent: data.isFirst,
  }),
  offer_withdrawn: ({ job, actorName }) => ({
    title: 'An offer was withdrawn',
    body: `${actorName} is no longer offering on your ${job.documentType}.`,
  }),
  no_offers: ({ job }) => ({
    title: 'No offers yet',
    body: `A wider time window or a higher budget helps notaries take your ${job.documentType}.`,
  }),
  hold_released: ({ job }) => ({
    title: 'That offer is no longer available',
    body: `Your ${job.documentType} wasn't booked, and the hold on your card is being released.`,
  }),
  scheduled: ({ job, isClient }) => ({
    title: isClient ? 'Your signing is booked' : 'Your offer was accepted',
    body: describeAppointment(job),
    isUrgent: true,
  }),
  first_reminder: ({ job }) => ({
    title: 'Your signing is coming up',
    body: describeAppointment(job),
  }),
  final_reminder: ({ job }) => ({
    title: 'Your signing starts within the hour',
    body: describeAppointment(job),
    isUrgent: true,
  }),
  en_route: ({ job, actorName }) => ({
    title: `${actorName} is on the way`,
    body: `Arriving at about ${formatZonedTime(job.estimatedArrivalAt, job.timeZone)}.`,
    isUrgent: true,
  }),
  time_proposed: ({ job, data, actorName }) => ({
    title: `${actorName} proposed a new time`,
    body: describeAppointment(job, data.appointmentAt),
    isUrgent: true,
  }),
  rescheduled: ({ job, actorName }) => ({
    title: `${actorName} agreed to the new time`,
    body: describeAppointment(job),
    isUrgent: true,
  }),
  time_declined: ({ job }) => ({
    title: 'The time stays as it was',
    body: describeAppointment(job),
    isUrgent: true,
  }),
  started: ({ job, actorName }) => ({
    title: 'Your signing has started',
    body: `${actorName} started your ${job.documentType}.`,
  }),
  start_reverted: ({ job, actorName }) => ({
    title: `${actorName} says the signing hasn't started`,
    body: `The ${job.documentType} job is back to Scheduled.`,
  }),
  completed: ({ job, isClient }) => ({
    title: `${job.documentType} completed`,
    body: isClient
      ? 'Your receipt is ready, and you can review your notary.'
      : `You earned ${formatMoney(job.priceCents)}.`,
  }),
  cancelled: ({ job, data, isClient }) => ({
    title: `${job.documentType} cancelled`,
    body: `${CANCEL_REASONS[data.cancelReason].label}.${isClient && data.refundedCents > 0 ? ` You get back ${formatMoney(data.refundedCents)}.` : ''}`,
    isUrgent: true,
  }),
  expired: ({ job }) => ({
    title: `${job.documentType} expired`,
    body: 'No offer was accepted in time. You can post it again.',
  }),
  overdue: ({ job }) => ({
    title: `Did the ${job.documentType} signing happen?`,
    body: `Unless the notary completes it by ${formatDateTime(getAbandonmentTime(job), job.timeZone)}, it ${job.status === 'scheduled' ? 'is cancelled with a full refund' : 'goes to Embossa support'}.`,
    isUrgent: true,
  }),
  escalated: ({ job }) => ({
    title: 'Embossa support is looking at this job',
    body: `The ${job.documentType} signing was started but never completed.`,
  }),
  payment_due: (details) => ({
    title: 'Payment needed',
    body: describePaymentDue(details),
    isUrgent: true,
  }),
  payment_restored: ({ job, actorName }) => ({
    title: 'Payment received',
    body: `${actorName} paid again for the ${job.documentType} job.`,
  }),
  disputed: ({ job, actorName }) => ({
    title: `${actorName} disputed the ${job.documentType} job`,
    body: 'Any payout waits until Embossa support has looked at it.',
  }),
  dispute_resolved: ({ job, data }) => ({
    title: 'The dispute is settled',
    body:
      data.disputeStatus === 'refunded'
        ? `The ${job.documentType} job was refunded in full.`
        : `The charge for the ${job.documentType} job stands.`,
  }),
  reviewed: ({ job, data, actorName }) => ({
    title: `${actorName} gave you ${formatCount(data.stars, 'star')}`,
    body: `For the ${job.documentType} signing in ${job.city}.`,
  }),
};
