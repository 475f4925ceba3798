import { DateTime } from 'luxon';
import { toMillis } from './instants.js';

const LOCALE = 'en-US';

// Keyed by standard UTC offset in hours. Intl's zone names differ between platforms.
const US_ZONES = new Map([
  [-4, { name: 'Atlantic', standard: 'AST', daylight: 'ADT' }],
  [-5, { name: 'Eastern', standard: 'EST', daylight: 'EDT' }],
  [-6, { name: 'Central', standard: 'CST', daylight: 'CDT' }],
  [-7, { name: 'Mountain', standard: 'MST', daylight: 'MDT' }],
  [-8, { name: 'Pacific', standard: 'PST', daylight: 'PDT' }],
  [-9, { name: 'Alaska', standard: 'AKST', daylight: 'AKDT' }],
  [-10, { name: 'Hawaii', standard: 'HST', daylight: 'HDT' }],
  [-11, { name: 'Samoa', standard: 'SST' }],
  [10, { name: 'Chamorro', standard: 'ChST' }],
  [12, { name: 'Wake Island', standard: 'WAKT' }],
]);

export const toZonedTime = (instant, timeZone) =>
  DateTime.fromMillis(toMillis(instant), { zone: timeZone, locale: LOCALE });

/** Parses "YYYY-MM-DD" or "YYYY-MM-DDTHH:mm" as wall-clock time in `timeZone`. */
export const parseZonedTime = (isoText, timeZone = 'utc') =>
  DateTime.fromISO(isoText, { zone: timeZone, locale: LOCALE });

/** The "YYYY-MM-DD" date of `instant` in `timeZone`. */
export const getLocalDate = (instant, timeZone) => toZonedTime(instant, timeZone).toISODate();

/** The "HH:mm" wall-clock time of `instant` in `timeZone`. */
export const getLocalTime = (instant, timeZone) => toZonedTime(instant, timeZone).toFormat('HH:mm');

export const addCalendarDays = (date, days) => parseZonedTime(date).plus({ days }).toISODate();

// Every US zone is on standard time in January.
function findUsZone(zonedTime) {
  if (!/^(America|Pacific|US)\//.test(zonedTime.zoneName)) return undefined;
  return US_ZONES.get(zonedTime.set({ month: 1, day: 1 }).offset / 60);
}

// The label of a device's zone when the device is abroad.
const formatUtcOffset = (zonedTime) => `UTC${zonedTime.toFormat('Z')}`;

export function getZoneName(instant, timeZone) {
  const zonedTime = toZonedTime(instant, timeZone);
  const usZone = findUsZone(zonedTime);
  return usZone ? `${usZone.name} Time` : formatUtcOffset(zonedTime);
}

export function getZoneAbbreviation(instant, timeZone) {
  const zonedTime = toZonedTime(instant, timeZone);
  return (
    findUsZone(zonedTime)?.[zonedTime.isInDST ? 'daylight' : 'standard'] ??
    formatUtcOffset(zonedTime)
  );
}

/**
 * Returns `{ instant }`, or `{ error }` for a time skipped by daylight saving. A time that occurs
 * twice resolves to its first occurrence: Luxon's own choice depends on the current date.
 */
export function resolveLocalTime(date, time, timeZone) {
  const zonedTime = parseZonedTime(`${date}T${time}`, timeZone);
  if (zonedTime.toFormat('HH:mm') === time)
    return { instant: DateTime.min(...zonedTime.getPossibleOffsets()).toJSDate() };
  const requested = parseZonedTime(`${date}T${time}`);
  return {
    error: `${requested.toFormat('h:mm a')} doesn't exist on ${requested.toFormat('MMM d')}, because the clocks go forward. Choose another time.`,
  };
}
