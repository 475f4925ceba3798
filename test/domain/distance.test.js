import { calculateDistanceMiles, formatDistance } from '@embossa/domain/distance.js';
import { findZip } from '@embossa/server/services/geocoding/zipTable.js';
import fc from 'fast-check';
import { assertProperty } from '../support/properties.js';

const point = fc.record({
  lat: fc.integer({ min: -9000, max: 9000 }).map((hundredths) => hundredths / 100),
  lng: fc.integer({ min: -18_000, max: 18_000 }).map((hundredths) => hundredths / 100),
});

test('78758 is 6.0 miles from 78722', () => {
  expect(formatDistance(findZip('78758'), findZip('78722'))).toBe('6.0 mi');
});

test.each([
  ['a degree of latitude', { lat: 30, lng: -97 }, { lat: 31, lng: -97 }, '69.1 mi'],
  ['a degree of longitude at 60° north', { lat: 60, lng: -150 }, { lat: 60, lng: -151 }, '34.5 mi'],
  ['a degree across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, '69.1 mi'],
  ['half the globe', { lat: 30, lng: -97 }, { lat: -30, lng: 83 }, '12436.9 mi'],
  ['a point to itself', { lat: 30, lng: -97 }, { lat: 30, lng: -97 }, '0.0 mi'],
])('%s has its great-circle length', (_, from, to, expected) => {
  expect(formatDistance(from, to)).toBe(expected);
});

test('distance is symmetric', () => {
  assertProperty(
    fc.property(point, point, (from, to) => {
      expect(calculateDistanceMiles(from, to)).toBeCloseTo(calculateDistanceMiles(to, from), 3);
    }),
  );
});

test('distance satisfies the triangle inequality', () => {
  assertProperty(
    fc.property(point, point, point, (from, via, to) => {
      const detourMiles = calculateDistanceMiles(from, via) + calculateDistanceMiles(via, to);

      expect(calculateDistanceMiles(from, to)).toBeLessThanOrEqual(detourMiles + 0.001);
    }),
  );
});
