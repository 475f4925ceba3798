import { toZonedTime } from '@embossa/domain/timeZones.js';

export const DEMO_TIME_ZONE = 'America/Chicago';

/** A copy of `context` in which services see `instant` as the current time. */
export const setClock = (context, instant) => ({ ...context, clock: { now: () => instant } });

/** `hour` o'clock in Austin, `dayOffset` days from `now`. */
export const getDemoTime = (now, dayOffset, hour) =>
  toZonedTime(now, DEMO_TIME_ZONE)
    .plus({ days: dayOffset })
    .set({ hour })
    .startOf('hour')
    .toJSDate();
