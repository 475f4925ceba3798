import {
  addDays,
  addHours,
  addMinutes,
  countMinutesBetween,
  getLatest,
  hasPassed,
  isBefore,
  isSameInstant,
  roundUpToMinutes,
} from './instants.js';
import { WINDOW_MAX_LEAD_DAYS, WINDOW_MIN_LEAD_HOURS } from './limits.js';
import { addCalendarDays, resolveLocalTime } from './timeZones.js';

export const DAY_PARTS = {
  morning: { label: 'Morning', startTime: '08:00', endTime: '12:00' },
  afternoon: { label: 'Afternoon', startTime: '12:00', endTime: '17:00' },
  evening: { label: 'Evening', startTime: '17:00', endTime: '20:00' },
};

const ASAP_DURATION_HOURS = 4;
const DAY_PART_MIN_MINUTES = 30;
// Keeps a computed windowStart valid despite request latency and device clock drift.
const LEAD_MARGIN_MINUTES = 5;

const TOO_SOON = {
  field: 'windowStart',
  message: `Choose a start at least ${WINDOW_MIN_LEAD_HOURS} hour from now.`,
};

/**
 * Returns `{ field, message }` for the first rule that the window breaks, or null. In an edit,
 * `publishedStart` is the job's stored windowStart: it stays valid, so the end can still be extended.
 */
export function findWindowError({ windowStart, windowEnd, publishedStart }, now) {
  const isNewStart = !publishedStart || !isSameInstant(windowStart, publishedStart);
  if (isNewStart && isBefore(windowStart, addHours(now, WINDOW_MIN_LEAD_HOURS))) return TOO_SOON;
  if (!isBefore(windowStart, windowEnd)) {
    return { field: 'windowEnd', message: 'The end must be after the start.' };
  }
  if (hasPassed(windowEnd, now))
    return { field: 'windowEnd', message: 'That time has already passed.' };
  if (isBefore(addDays(now, WINDOW_MAX_LEAD_DAYS), windowEnd)) {
    return { field: 'windowEnd', message: 'Choose a time within the next year.' };
  }
  return null;
}

export const getEarliestStart = (now) =>
  roundUpToMinutes(addMinutes(addHours(now, WINDOW_MIN_LEAD_HOURS), LEAD_MARGIN_MINUTES), 15);

function resolveAsapWindow(now) {
  const windowStart = getEarliestStart(now);
  return { window: { windowStart, windowEnd: addHours(windowStart, ASAP_DURATION_HOURS) } };
}

// A day part that has already begun is trimmed to the earliest valid start.
function resolveDayPartWindow({ date, preset }, timeZone, now) {
  const { startTime, endTime } = DAY_PARTS[preset];
  const windowStart = getLatest(
    resolveLocalTime(date, startTime, timeZone).instant,
    getEarliestStart(now),
  );
  const windowEnd = resolveLocalTime(date, endTime, timeZone).instant;
  return countMinutesBetween(windowStart, windowEnd) < DAY_PART_MIN_MINUTES
    ? { error: TOO_SOON.message }
    : { window: { windowStart, windowEnd } };
}

/** Without an endDate, an endTime before startTime means that the window crosses midnight. */
export const getImpliedEndDate = ({ date, startTime, endTime }) =>
  addCalendarDays(date, endTime < startTime ? 1 : 0);

function resolveExactWindow({ date, startTime, endDate, endTime }, timeZone) {
  if (!startTime || !endTime) return { error: 'Choose a part of the day, or both exact times.' };
  const start = resolveLocalTime(date, startTime, timeZone);
  const end = resolveLocalTime(
    endDate ?? getImpliedEndDate({ date, startTime, endTime }),
    endTime,
    timeZone,
  );
  const error = start.error ?? end.error;
  return error ? { error } : { window: { windowStart: start.instant, windowEnd: end.instant } };
}

/**
 * Converts the choices of the time step into `{ window, error }`. `timing.preset` is "asap", a key
 * of DAY_PARTS, or null for the exact `startTime` and `endTime`.
 */
export function resolveWindow(timing, timeZone, now, publishedStart) {
  if (timing.preset === 'asap') return resolveAsapWindow(now);
  if (!timing.date) return { error: 'Choose a day.' };
  const { window, error } = timing.preset
    ? resolveDayPartWindow(timing, timeZone, now)
    : resolveExactWindow(timing, timeZone);
  return { window, error: error ?? findWindowError({ ...window, publishedStart }, now)?.message };
}
