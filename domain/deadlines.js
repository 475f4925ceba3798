import {
  addDays,
  addHours,
  addMinutes,
  countMinutesBetween,
  getLatest,
  hasPassed,
} from './instants.js';
import {
  ABANDONMENT_HOURS,
  CHAT_OPEN_DAYS,
  DELETION_UNDO_DAYS,
  DISPUTE_HOURS,
  FINAL_REMINDER_HOURS,
  FIRST_REMINDER_HOURS,
  NO_SHOW_EN_ROUTE_MINUTES,
  NO_SHOW_MINUTES,
  OVERDUE_REMINDER_HOURS,
} from './limits.js';

export const getNoShowTime = (job) =>
  addMinutes(
    job.appointmentAt,
    job.estimatedArrivalAt ? NO_SHOW_EN_ROUTE_MINUTES : NO_SHOW_MINUTES,
  );

export const getAbandonmentTime = (job) => addHours(job.windowEnd, ABANDONMENT_HOURS);

export const getDisputeDeadline = (job) =>
  addHours(getLatest(job.endedAt, job.appointmentAt), DISPUTE_HOURS);

export const getChatClosingTime = (job) => addDays(job.endedAt, CHAT_OPEN_DAYS);

export const getDeletionUndoDeadline = (user) =>
  addDays(user.deletionRequestedAt, DELETION_UNDO_DAYS);

function listBookingReminders(job) {
  const overdue = { type: 'overdue', dueAt: addHours(job.windowEnd, OVERDUE_REMINDER_HOURS) };
  if (job.status === 'in_progress') return [overdue];
  if (job.status !== 'scheduled') return [];
  return [
    { type: 'first_reminder', dueAt: addHours(job.appointmentAt, -FIRST_REMINDER_HOURS) },
    { type: 'final_reminder', dueAt: addHours(job.appointmentAt, -FINAL_REMINDER_HOURS) },
    overdue,
  ];
}

/** When the job's next reminder is due, counted from a change of status or time at `now`. */
export function getNextReminderTime(job, now) {
  if (job.status === 'open') return addMinutes(now, countMinutesBetween(now, job.windowStart) / 2);
  return listBookingReminders(job).find(({ dueAt }) => !hasPassed(dueAt, now))?.dueAt ?? null;
}

/** The reminder to send once nextReminderAt has passed, or null if downtime made it obsolete. */
export function getDueReminderType(job, now) {
  if (job.status === 'open')
    return job.offerCount === 0 && !hasPassed(job.windowEnd, now) ? 'no_offers' : null;
  const type = listBookingReminders(job).findLast(({ dueAt }) => hasPassed(dueAt, now))?.type;
  return type === 'overdue' || (type && !hasPassed(job.appointmentAt, now)) ? type : null;
}
