import {
  addCalendarDays,
  getLocalDate,
  getLocalTime,
  getZoneAbbreviation,
  getZoneName,
  resolveLocalTime,
} from '@embossa/domain/timeZones.js';
import { jest } from '@jest/globals';
import fc from 'fast-check';
import { Settings } from 'luxon';
import { assertProperty } from '../support/properties.js';
import { ZIP_ROWS } from '../support/zipRows.js';

const TABLE_ZONES = [...new Set(ZIP_ROWS.map(({ tz }) => tz))];
const WINTER = '2027-01-15T18:00:00Z';
const SUMMER = '2027-07-15T18:00:00Z';

afterEach(() => jest.useRealTimers());

test.each([
  ['America/New_York', 'Eastern Time', 'EST', 'EDT'],
  ['America/Indiana/Knox', 'Central Time', 'CST', 'CDT'],
  ['America/Phoenix', 'Mountain Time', 'MST', 'MST'],
  ['America/Los_Angeles', 'Pacific Time', 'PST', 'PDT'],
  ['America/Anchorage', 'Alaska Time', 'AKST', 'AKDT'],
  ['America/Puerto_Rico', 'Atlantic Time', 'AST', 'AST'],
  ['Pacific/Honolulu', 'Hawaii Time', 'HST', 'HST'],
  ['Pacific/Guam', 'Chamorro Time', 'ChST', 'ChST'],
  ['Europe/London', 'UTC+0', 'UTC+0', 'UTC+1'],
  ['Asia/Kolkata', 'UTC+5:30', 'UTC+5:30', 'UTC+5:30'],
  ['Australia/Brisbane', 'UTC+10', 'UTC+10', 'UTC+10'],
])('%s is labelled %s: %s in winter and %s in summer', (timeZone, name, winter, summer) => {
  expect(getZoneName(WINTER, timeZone)).toBe(name);
  expect(getZoneAbbreviation(WINTER, timeZone)).toBe(winter);
  expect(getZoneAbbreviation(SUMMER, timeZone)).toBe(summer);
});

test.each([WINTER, SUMMER])(
  'every zone of the ZIP table has a US abbreviation at %s',
  (instant) => {
    const unnamedZones = TABLE_ZONES.filter(
      (zone) => !getZoneAbbreviation(instant, zone).endsWith('T'),
    );

    expect(unnamedZones).toEqual([]);
  },
);

test('10:00 AM in Miami is 15:00 UTC', () => {
  expect(resolveLocalTime('2027-02-04', '10:00', 'America/New_York')).toEqual({
    instant: new Date('2027-02-04T15:00Z'),
  });
});

test.each([WINTER, SUMMER])('a repeated 1:30 AM picked at %s is its first occurrence', (now) => {
  jest.useFakeTimers({ now: new Date(now) });
  Settings.resetCaches();

  expect(resolveLocalTime('2027-11-07', '01:30', 'America/New_York')).toEqual({
    instant: new Date('2027-11-07T01:30-04:00'),
  });
});

test('2:30 AM on 2027-03-14 exists in Phoenix, which has no daylight saving', () => {
  expect(resolveLocalTime('2027-03-14', '02:30', 'America/Phoenix')).toEqual({
    instant: new Date('2027-03-14T02:30-07:00'),
  });
});

test('a picked date and time read back unchanged, unless the clocks skip them', () => {
  const dates = fc.oneof(
    fc.constantFrom('2027-03-14', '2027-11-07'),
    fc.nat(364).map((dayCount) => addCalendarDays('2027-01-01', dayCount)),
  );
  const times = fc
    .nat(24 * 4 - 1)
    .map((quarterHours) => getLocalTime(quarterHours * 900_000, 'utc'));
  assertProperty(
    fc.property(dates, times, fc.constantFrom(...TABLE_ZONES), (date, time, timeZone) => {
      fc.pre(!`${date}T${time}`.startsWith('2027-03-14T02'));
      const { instant } = resolveLocalTime(date, time, timeZone);

      expect([getLocalDate(instant, timeZone), getLocalTime(instant, timeZone)]).toEqual([
        date,
        time,
      ]);
    }),
  );
});
