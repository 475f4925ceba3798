import { countMinutesBetween } from './instants.js';
import {
  addCalendarDays,
  getLocalDate,
  getZoneAbbreviation,
  parseZonedTime,
  toZonedTime,
} from './timeZones.js';

const RELATIVE_DAYS = [
  [0, 'Today'],
  [1, 'Tomorrow'],
  [-1, 'Yesterday'],
];

/** "2027-06-30" → "Jun 30, 2027", in every device time zone. */
export const formatDate = (date, pattern = 'MMM d, yyyy') => parseZonedTime(date).toFormat(pattern);

/** "3:30 PM" */
export const formatTime = (instant, timeZone) => toZonedTime(instant, timeZone).toFormat('h:mm a');

/** "3:30 PM CST" */
export const formatZonedTime = (instant, timeZone) =>
  `${formatTime(instant, timeZone)} ${getZoneAbbreviation(instant, timeZone)}`;

/** "Sat, Jan 9", or "Today" relative to `now`. Omit `now` in text that is stored. */
export function formatDay(instant, timeZone, now, pattern = 'EEE, MMM d') {
  const date = getLocalDate(instant, timeZone);
  if (!now) return formatDate(date, pattern);
  const today = getLocalDate(now, timeZone);
  const relativeDay = RELATIVE_DAYS.find(([offset]) => addCalendarDays(today, offset) === date);
  if (relativeDay) return relativeDay[1];
  const isDistant = Math.abs(countMinutesBetween(instant, now)) > 180 * 24 * 60;
  return formatDate(date, isDistant ? `${pattern}, yyyy` : pattern);
}

/** "Today, 3:30 PM CST" */
export const formatDateTime = (instant, timeZone, now) =>
  `${formatDay(instant, timeZone, now)}, ${formatZonedTime(instant, timeZone)}`;

const formatHour = (zonedTime) => zonedTime.toFormat(zonedTime.minute ? 'h:mm' : 'h');

const formatHourWithPeriod = (zonedTime) => `${formatHour(zonedTime)} ${zonedTime.toFormat('a')}`;

/** "12 – 5 PM" or "8 AM – 12 PM" */
export function formatTimeRange(startInstant, endInstant, timeZone) {
  const start = toZonedTime(startInstant, timeZone);
  const end = toZonedTime(endInstant, timeZone);
  const sharesPeriod = start.toFormat('yyyy-o a') === end.toFormat('yyyy-o a');
  return `${sharesPeriod ? formatHour(start) : formatHourWithPeriod(start)} – ${formatHourWithPeriod(end)}`;
}

/** "Sat, Jan 9 · 12 – 5 PM CST". Both ends are spelled out if their date or UTC offset differs. */
export function formatWindow({ windowStart, windowEnd, timeZone }, now) {
  const start = toZonedTime(windowStart, timeZone);
  const end = toZonedTime(windowEnd, timeZone);
  const startDay = formatDay(windowStart, timeZone, now);
  const endZone = getZoneAbbreviation(windowEnd, timeZone);
  if (start.offset !== end.offset) {
    return `${formatDateTime(windowStart, timeZone, now)} – ${formatDateTime(windowEnd, timeZone, now)}`;
  }
  if (start.toISODate() !== end.toISODate()) {
    const endDay = formatDay(windowEnd, timeZone, now);
    return `${startDay}, ${formatHourWithPeriod(start)} – ${endDay}, ${formatHourWithPeriod(end)} ${endZone}`;
  }
  return `${startDay} · ${formatTimeRange(windowStart, windowEnd, timeZone)} ${endZone}`;
}

/** "9:12 AM" for today, otherwise "Yesterday" or "Jan 4". */
export const formatTimestamp = (instant, timeZone, now) =>
  getLocalDate(instant, timeZone) === getLocalDate(now, timeZone)
    ? formatTime(instant, timeZone)
    : formatDay(instant, timeZone, now, 'MMM d');
