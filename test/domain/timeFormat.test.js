import {
  formatDate,
  formatDateTime,
  formatDay,
  formatTimestamp,
  formatWindow,
} from '@embossa/domain/timeFormat.js';
import { Settings } from 'luxon';

const CHICAGO = 'America/Chicago';
const NOW = '2027-02-02T22:00-06:00';

describe.each(['America/Los_Angeles', 'Pacific/Guam'])('on a device in %s', (deviceZone) => {
  beforeAll(() => {
    Settings.defaultZone = deviceZone;
  });

  test('10:00 AM in Miami shows as 10:00 AM Eastern', () => {
    expect(formatDateTime('2027-02-04T15:00Z', 'America/New_York')).toBe(
      'Thu, Feb 4, 10:00 AM EST',
    );
  });

  test('a date without a time keeps its day', () => {
    expect(formatDate('2027-06-30')).toBe('Jun 30, 2027');
  });

  test.each([
    ['2027-02-02T23:59-06:00', 'Today'],
    ['2027-02-03T00:00-06:00', 'Tomorrow'],
    ['2027-02-01T00:00-06:00', 'Yesterday'],
    ['2027-02-04T00:00-06:00', 'Thu, Feb 4'],
    ['2028-01-20T12:00-06:00', 'Thu, Jan 20, 2028'],
  ])("the day of %s is %j in the job's zone", (instant, expected) => {
    expect(formatDay(instant, CHICAGO, NOW)).toBe(expected);
  });
});

test.each([
  ['2027-02-06T12:00-06:00', '2027-02-06T17:00-06:00', 'Sat, Feb 6 · 12 – 5 PM CST'],
  ['2027-02-03T08:00-06:00', '2027-02-03T12:00-06:00', 'Tomorrow · 8 AM – 12 PM CST'],
  ['2027-07-06T09:15-05:00', '2027-07-06T10:45-05:00', 'Tue, Jul 6 · 9:15 – 10:45 AM CDT'],
  ['2027-02-06T22:00-06:00', '2027-02-07T01:00-06:00', 'Sat, Feb 6, 10 PM – Sun, Feb 7, 1 AM CST'],
  [
    '2027-03-14T01:00-06:00',
    '2027-03-14T04:00-05:00',
    'Sun, Mar 14, 1:00 AM CST – Sun, Mar 14, 4:00 AM CDT',
  ],
])('the window from %s to %s shows as %j', (windowStart, windowEnd, expected) => {
  expect(formatWindow({ windowStart, windowEnd, timeZone: CHICAGO }, NOW)).toBe(expected);
});

test.each([
  ['2027-02-02T09:12-06:00', '9:12 AM'],
  ['2027-02-01T23:59-06:00', 'Yesterday'],
  ['2027-01-04T09:12-06:00', 'Jan 4'],
  ['2026-01-04T09:12-06:00', 'Jan 4, 2026'],
])('the timestamp %s shows as %j', (instant, expected) => {
  expect(formatTimestamp(instant, CHICAGO, NOW)).toBe(expected);
});
