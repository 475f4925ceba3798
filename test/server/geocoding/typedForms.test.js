import { calculateDistanceMiles } from '@embossa/domain/distance.js';
import { STATE_NAMES } from '@embossa/domain/states.js';
import { ApiError } from '@embossa/server/errors.js';
import { geocodeAddress } from '@embossa/server/services/geocoding/geocode.js';
import { findZip, listCityZips } from '@embossa/server/services/geocoding/zipTable.js';
import fc from 'fast-check';
import { assertProperty } from '../../support/properties.js';
import { ZIP_ROWS } from '../../support/zipRows.js';

const RUN_COUNT = 600;

// Many of these contain a city, a state or a ZIP code.
const STREETS = [
  '1400 Juniper St',
  '12345 Research Blvd',
  '9 Madison Ct',
  '100 Broadway',
  '200 First St SW',
  '55 Peachtree St NE',
  '1600 Pennsylvania Avenue',
  '77 W Washington',
  '12 Oak St Apt 4B',
  '12 Oak St #10001',
  '12 Oak St, Suite 20500',
  "St. David's Medical Center, 919 E 32nd St, Room 412",
  "Children's Hospital of Philadelphia",
  'Mercy Hospital',
];

const abbreviateCity = (city) =>
  city
    .replace(/^Saint /, 'St. ')
    .replace(/^Fort /, 'Ft ')
    .replace(/^Mount /, 'Mt. ');

const zipRows = fc.nat(ZIP_ROWS.length - 1).map((index) => ZIP_ROWS[index]);
const streets = fc.constantFrom(...STREETS);
const typingStyles = fc.record({
  separator: fc.constantFrom(', ', ',', ' ', '  ', '\n', '\r\n', '\t', ' , '),
  stateSeparator: fc.constantFrom(', ', ',', ' '),
  zipSeparator: fc.constantFrom(' ', ', ', '\n'),
  stateForm: fc.constantFrom('code', 'name', 'dotted'),
  isCityAbbreviated: fc.boolean(),
  zipExtension: fc.constantFrom('', '-1234', ' 1234', '\u20131234'),
  country: fc.constantFrom('', ' USA', ', U.S.A.', '\nUnited States', ', US'),
  caseMethod: fc.constantFrom('toString', 'toLowerCase', 'toUpperCase'),
  space: fc.constantFrom(' ', '\u00A0'),
});

function typeAddress(street, { city, state, zip }, style) {
  const stateForms = { code: state, name: STATE_NAMES[state], dotted: state.replace(/./g, '$&.') };
  const text = [
    `${street}${style.separator}`,
    `${style.isCityAbbreviated ? abbreviateCity(city) : city}${style.stateSeparator}`,
    stateForms[style.stateForm],
    zip ? `${style.zipSeparator}${zip}${style.zipExtension}` : '',
    style.country,
  ].join('');
  return text[style.caseMethod]().replaceAll(' ', style.space);
}

function geocodeOrNull(text) {
  try {
    return geocodeAddress(text);
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}

test('every typed form gives the same address as the clean one', () => {
  assertProperty(
    fc.property(streets, zipRows, typingStyles, (street, row, style) => {
      expect(geocodeAddress(typeAddress(street, row, style))).toMatchObject({
        address: `${street[style.caseMethod]()}, ${row.city}, ${row.state} ${row.zip}`,
        zip: row.zip,
        timeZone: row.tz,
      });
    }),
    RUN_COUNT,
  );
});

test('a street with only a ZIP code is kept whole', () => {
  assertProperty(
    fc.property(streets, zipRows, (street, { city, state, zip }) => {
      expect(geocodeAddress(`${street} ${zip}`).address).toBe(
        `${street}, ${city}, ${state} ${zip}`,
      );
    }),
    RUN_COUNT,
  );
});

test('a ZIP code over 50 miles from the named city is refused', () => {
  assertProperty(
    fc.property(zipRows, zipRows, typingStyles, (row, { zip }, style) => {
      const cityZips = listCityZips(row.city, row.state);
      fc.pre(cityZips.every((cityZip) => calculateDistanceMiles(cityZip, findZip(zip)) > 50));

      expect(geocodeOrNull(typeAddress('1400 Juniper St', { ...row, zip }, style))).toBeNull();
    }),
    RUN_COUNT,
  );
});

test('without a ZIP code, an address resolves only in a city that has just one', () => {
  assertProperty(
    fc.property(zipRows, typingStyles, ({ city, state, zip }, style) => {
      const location = geocodeOrNull(typeAddress('12345 Research Blvd', { city, state }, style));

      expect(location?.zip).toBe(listCityZips(city, state).length === 1 ? zip : undefined);
    }),
    RUN_COUNT,
  );
});

test('the canonical address of any accepted text geocodes to itself', () => {
  const shuffledAddresses = fc.tuple(streets, zipRows).chain(([street, { city, state, zip }]) =>
    fc.shuffledSubarray([street, city, state, STATE_NAMES[state], zip, 'Apt 4', 'USA', '12345'], {
      minLength: 3,
    }),
  );
  assertProperty(
    fc.property(shuffledAddresses, fc.constantFrom(' ', ', '), (parts, separator) => {
      const location = geocodeOrNull(parts.join(separator));
      fc.pre(location !== null);

      expect(geocodeAddress(location.address)).toEqual(location);
    }),
    RUN_COUNT,
  );
});
