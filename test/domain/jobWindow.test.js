import { addMinutes } from '@embossa/domain/instants.js';
import { findWindowError, resolveWindow } from '@embossa/domain/jobWindow.js';
import { getLocalDate } from '@embossa/domain/timeZones.js';
import fc from 'fast-check';
import { assertProperty } from '../support/properties.js';

const CHICAGO = 'America/Chicago';
const NOW = new Date('2027-02-02T10:00-06:00');
const YEAR_MINUTES = 365 * 24 * 60;
const TOO_SOON = 'Choose a start at least 1 hour from now.';

const buildWindow = (startMinutes, endMinutes) => ({
  windowStart: addMinutes(NOW, startMinutes),
  windowEnd: addMinutes(NOW, endMinutes),
});

describe('a new window', () => {
  test('may start in exactly 1 hour and end in exactly 1 year', () => {
    expect(findWindowError(buildWindow(60, YEAR_MINUTES), NOW)).toBeNull();
  });

  test.each([
    ['starts in 59 minutes', buildWindow(59, 120), 'windowStart'],
    ['ends at its start', buildWindow(120, 120), 'windowEnd'],
    ['ends before its start', buildWindow(120, 90), 'windowEnd'],
    ['ends in over a year', buildWindow(120, YEAR_MINUTES + 1), 'windowEnd'],
  ])('is invalid if it %s', (_, window, field) => {
    expect(findWindowError(window, NOW)).toMatchObject({ field });
  });
});

describe('an edited window that has already begun', () => {
  const publishedStart = addMinutes(NOW, -30);
  const findEditError = (window) => findWindowError({ ...window, publishedStart }, NOW);

  test('may keep its start and extend its end', () => {
    expect(findEditError(buildWindow(-30, 600))).toBeNull();
  });

  test('may be picked again as exact times', () => {
    const timing = { date: '2027-02-02', startTime: '09:30', endTime: '18:00' };

    expect(resolveWindow(timing, CHICAGO, NOW, publishedStart).error).toBeUndefined();
  });

  test('needs the lead time for a different start', () => {
    expect(findEditError(buildWindow(30, 600))).toMatchObject({ field: 'windowStart' });
  });

  test('may not end in the past', () => {
    expect(findEditError(buildWindow(-30, -10))).toMatchObject({ field: 'windowEnd' });
  });
});

describe('the time step', () => {
  test.each([
    ['as soon as possible', { preset: 'asap' }, '02T11:15', '02T15:15'],
    ['a day part', { preset: 'evening', date: '2027-02-03' }, '03T17:00', '03T20:00'],
    ['a day part under way', { preset: 'morning', date: '2027-02-02' }, '02T11:15', '02T12:00'],
    [
      'times across midnight',
      { date: '2027-02-03', startTime: '22:00', endTime: '01:00' },
      '03T22:00',
      '04T01:00',
    ],
    [
      'several days',
      { date: '2027-02-03', startTime: '09:00', endDate: '2027-02-05', endTime: '08:00' },
      '03T09:00',
      '05T08:00',
    ],
  ])('resolves %s', (_, timing, start, end) => {
    expect(resolveWindow(timing, CHICAGO, NOW)).toEqual({
      window: {
        windowStart: new Date(`2027-02-${start}-06:00`),
        windowEnd: new Date(`2027-02-${end}-06:00`),
      },
    });
  });

  test.each([
    [{ preset: 'morning' }, 'Choose a day.'],
    [{ preset: 'evening', date: '2027-02-01' }, TOO_SOON],
    [{ date: '2027-02-02', startTime: '10:30', endTime: '12:00' }, TOO_SOON],
    [{ date: '2027-02-03', startTime: '10:30' }, 'Choose a part of the day, or both exact times.'],
    [
      { date: '2027-02-03', startTime: '10:30', endTime: '10:30' },
      'The end must be after the start.',
    ],
  ])('rejects %j', (timing, error) => {
    expect(resolveWindow(timing, CHICAGO, NOW).error).toBe(error);
  });

  test("says that 2:30 AM doesn't exist in New York on 2027-03-14", () => {
    const timing = { date: '2027-03-14', startTime: '02:30', endTime: '05:00' };

    expect(resolveWindow(timing, 'America/New_York', NOW).error).toBe(
      "2:30 AM doesn't exist on Mar 14, because the clocks go forward. Choose another time.",
    );
  });

  test('gives only presets that the server still accepts 5 minutes later', () => {
    const presets = fc.constantFrom('asap', 'morning', 'afternoon', 'evening');
    assertProperty(
      fc.property(fc.nat(YEAR_MINUTES), presets, (elapsedMinutes, preset) => {
        const now = addMinutes(NOW, elapsedMinutes);
        const timing = { preset, date: getLocalDate(now, CHICAGO) };
        const { window, error } = resolveWindow(timing, CHICAGO, now);
        fc.pre(!error);

        expect(findWindowError(window, addMinutes(now, 5))).toBeNull();
      }),
    );
  });
});
