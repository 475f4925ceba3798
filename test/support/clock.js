import { Duration } from 'luxon';

/** A clock that starts at `startTime`, runs in real time and can jump. */
export function createTestClock(startTime) {
  let offsetMs = new Date(startTime).getTime() - Date.now();
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    /** `duration` is an object such as `{ hours: 2 }`. */
    advanceBy(duration) {
      offsetMs += Duration.fromObject(duration).toMillis();
    },
  };
}
