import { isCommissionExpired } from './commission.js';
import {
  addDays,
  addHours,
  addMinutes,
  countMinutesBetween,
  hasPassed,
  isBefore,
} from './instants.js';
import { EARLY_START_HOURS, WINDOW_MAX_LEAD_DAYS } from './limits.js';

/** Returns why `start` can't be an appointment of the notary with `profile`, or null. */
export function findAppointmentError(start, profile, now) {
  if (hasPassed(start, now)) return 'That time has already passed.';
  if (isBefore(addDays(now, WINDOW_MAX_LEAD_DAYS), start))
    return 'Choose a time within the next year.';
  if (isCommissionExpired(profile, start)) return 'The notary commission ends before that time.';
  return null;
}

/** Like findAppointmentError, and `start` must also be inside the job's window. */
export function findOfferStartError(start, job, profile, now) {
  if (isBefore(start, job.windowStart) || isBefore(job.windowEnd, start)) {
    return "Choose a start inside the client's window.";
  }
  return findAppointmentError(start, profile, now);
}

/** Returns the first of `bookings` whose appointmentAt is under `minutes` from `start`. */
export const findBookingWithin = (bookings, start, minutes) =>
  bookings.find(
    ({ appointmentAt }) => Math.abs(countMinutesBetween(appointmentAt, start)) < minutes,
  );

export const isEarlyStart = (job, now) =>
  isBefore(now, addHours(job.appointmentAt, -EARLY_START_HOURS));

/** Moves the window by the same offset as the appointment. */
export function shiftWindow(job, appointmentAt) {
  const offsetMinutes = countMinutesBetween(job.appointmentAt, appointmentAt);
  return {
    appointmentAt,
    windowStart: addMinutes(job.windowStart, offsetMinutes),
    windowEnd: addMinutes(job.windowEnd, offsetMinutes),
  };
}
