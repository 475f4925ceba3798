import {
  findBookingWithin,
  findOfferStartError,
  isEarlyStart,
  shiftWindow,
} from '@embossa/domain/appointments.js';
import { isCommissionExpired, isExpiringSoon } from '@embossa/domain/commission.js';

const PROFILE = { commissionExpiry: '2027-06-30', timeZone: 'America/Los_Angeles' };
const JOB = {
  windowStart: '2027-06-30T17:00-07:00',
  appointmentAt: '2027-06-30T20:00-07:00',
  windowEnd: '2027-07-01T02:00-07:00',
};

describe('a California commission that ends on 2027-06-30', () => {
  test.each([
    ['2027-06-30T18:00:00-07:00', false],
    ['2027-06-30T23:59:59-07:00', false],
    ['2027-07-01T00:00:00-07:00', true],
  ])('at %s is expired: %s', (instant, expected) => {
    expect(isCommissionExpired(PROFILE, instant)).toBe(expected);
  });

  test.each([
    ['2027-05-30T23:00-07:00', false],
    ['2027-05-31T00:00-07:00', true],
    ['2027-06-30T23:00-07:00', true],
    ['2027-07-01T00:00-07:00', false],
  ])('at %s is expiring soon: %s', (instant, expected) => {
    expect(isExpiringSoon(PROFILE.commissionExpiry, PROFILE.timeZone, instant)).toBe(expected);
  });
});

test('a commission without an expiry date never expires', () => {
  expect(isCommissionExpired({ ...PROFILE, commissionExpiry: null }, '2199-01-01T00:00Z')).toBe(
    false,
  );
});

test.each([
  ['2027-06-30T20:00-07:00', null],
  ['2027-06-30T16:59-07:00', "Choose a start inside the client's window."],
  ['2027-07-01T02:01-07:00', "Choose a start inside the client's window."],
  ['2027-06-30T18:00-07:00', 'That time has already passed.'],
  ['2027-07-01T00:00-07:00', 'The notary commission ends before that time.'],
])('an offer at 6 PM on the last day, starting %s, has the error %j', (start, expected) => {
  expect(findOfferStartError(start, JOB, PROFILE, '2027-06-30T18:00-07:00')).toBe(expected);
});

test.each([
  ['19:30', false],
  ['19:31', true],
  ['20:29', true],
  ['20:30', false],
])('a start at %s is within 30 minutes of a booking at 20:00: %s', (time, expected) => {
  expect(findBookingWithin([JOB], `2027-06-30T${time}-07:00`, 30) === JOB).toBe(expected);
});

test.each([
  ['17:59', true],
  ['18:00', false],
])('starting a 20:00 appointment at %s is early: %s', (time, expected) => {
  expect(isEarlyStart(JOB, `2027-06-30T${time}-07:00`)).toBe(expected);
});

test('the window moves by the same offset as the appointment', () => {
  expect(shiftWindow(JOB, '2027-07-02T20:30-07:00')).toMatchObject({
    windowStart: new Date('2027-07-02T17:30-07:00'),
    windowEnd: new Date('2027-07-03T02:30-07:00'),
  });
});
