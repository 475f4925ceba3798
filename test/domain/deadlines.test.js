import {
  getDisputeDeadline,
  getDueReminderType,
  getNextReminderTime,
} from '@embossa/domain/deadlines.js';
import { addHours } from '@embossa/domain/instants.js';

/** All hours in this file are relative to the appointment. */
const toInstant = (hours) => addHours('2027-02-10T16:00Z', hours);

const buildJob = (status, fields) => ({
  status,
  offerCount: 0,
  windowStart: toInstant(-2),
  appointmentAt: toInstant(0),
  windowEnd: toInstant(2),
  ...fields,
});

describe('the next reminder', () => {
  test.each([
    ['open', -50, -26],
    ['scheduled', -50, -24],
    ['scheduled', -24, -1],
    ['scheduled', -0.5, 26],
    ['in_progress', -50, 26],
  ])('of a job that is %s at hour %d is at hour %d', (status, hours, expectedHours) => {
    expect(getNextReminderTime(buildJob(status), toInstant(hours))).toEqual(
      toInstant(expectedHours),
    );
  });

  test.each([
    ['scheduled', 26],
    ['completed', -50],
    ['cancelled', -50],
    ['expired', 2],
  ])('of a job that is %s at hour %d is null', (status, hours) => {
    expect(getNextReminderTime(buildJob(status), toInstant(hours))).toBeNull();
  });
});

describe('the due reminder', () => {
  test.each([
    ['open', -10, 'no_offers'],
    ['open', 2, null],
    ['scheduled', -24, 'first_reminder'],
    ['scheduled', -1, 'final_reminder'],
    ['scheduled', 0, null],
    ['scheduled', 26, 'overdue'],
    ['in_progress', -1, null],
    ['in_progress', 26, 'overdue'],
  ])('of a job that is %s at hour %d is %s', (status, hours, expected) => {
    expect(getDueReminderType(buildJob(status), toInstant(hours))).toBe(expected);
  });

  test('of an Open job with an offer is null', () => {
    expect(getDueReminderType(buildJob('open', { offerCount: 1 }), toInstant(-10))).toBeNull();
  });
});

test.each([
  [3, 51],
  [-100, 48],
])('a job that ended at hour %d can be disputed until hour %d', (endedHours, expectedHours) => {
  const job = buildJob('completed', { endedAt: toInstant(endedHours) });

  expect(getDisputeDeadline(job)).toEqual(toInstant(expectedHours));
});
