// An instant is a Date, an ISO 8601 string or epoch milliseconds. Arithmetic here is in elapsed
// time, so a daylight saving change never lengthens or shortens a deadline.

export const MINUTE_MS = 60_000;

export const toMillis = (instant) => new Date(instant).getTime();

export const toIsoString = (instant) => (instant ? new Date(instant).toISOString() : null);

export const addMinutes = (instant, minutes) =>
  new Date(toMillis(instant) + Math.round(minutes * MINUTE_MS));

export const addHours = (instant, hours) => addMinutes(instant, hours * 60);

export const addDays = (instant, days) => addHours(instant, days * 24);

export const isBefore = (instant, other) => toMillis(instant) < toMillis(other);

export const isSameInstant = (instant, other) => toMillis(instant) === toMillis(other);

/** True from `deadline` onward, `deadline` included. */
export const hasPassed = (deadline, now) => !isBefore(now, deadline);

export const getLatest = (...instants) => new Date(Math.max(...instants.map(toMillis)));

export const countMinutesBetween = (from, to) => (toMillis(to) - toMillis(from)) / MINUTE_MS;

export function roundUpToMinutes(instant, minutes) {
  const stepMs = minutes * MINUTE_MS;
  return new Date(Math.ceil(toMillis(instant) / stepMs) * stepMs);
}
