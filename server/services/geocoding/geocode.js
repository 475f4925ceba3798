import { calculateDistanceMiles } from '@embossa/domain/distance.js';
import { ZIP_MISMATCH_MILES } from '@embossa/domain/limits.js';
import { ADDRESS_NOT_FOUND_MESSAGE } from '@embossa/domain/schemas/jobs.js';
import { formatLocality } from '@embossa/domain/text.js';
import { ApiError, FieldError } from '../../errors.js';
import { UNIT_DESIGNATOR } from './addressText.js';
import { extractLocality, extractTrailingLocality } from './extractLocality.js';
import { extractZip } from './extractZip.js';
import { findNearestZip, findZip, listZipsWithin } from './zipTable.js';

const NEAREST_ZIP_MAX_MILES = 60;
const UNIT_OR_BOX = new RegExp(
  `\\b(${UNIT_DESIGNATOR}|(p\\.? ?o\\.? ?)?box)\\b\\.? ?#?(\\d\\w*|[a-z]\\b)`,
  'gi',
);

class AddressError extends ApiError {
  constructor(field, cause) {
    super(422, 'address_not_found', ADDRESS_NOT_FOUND_MESSAGE, { fields: { [field]: cause } });
  }
}

export function geocodeZip(zip, field = 'zip') {
  const record = findZip(zip);
  if (!record) throw new AddressError(field, `${zip} isn't a US ZIP code that we know.`);
  return record;
}

// Nobody can be met at "Apt 4" or "PO Box 12" alone.
const namesPlace = (street) => /\p{L}/u.test(street.replace(UNIT_OR_BOX, ''));

function describeMissingZip(text, { cityZips }) {
  if (cityZips.length > 1)
    return `${cityZips[0].city}, ${cityZips[0].state} has several ZIP codes. Add the ZIP code.`;
  if (/(^|\b[a-z]{2},? )(\d{3,4}|\d{6})$/i.test(text))
    return 'A ZIP code has 5 digits, including any leading zero.';
  return 'End the address with its 5-digit ZIP code.';
}

function isNearLocality(record, { state, cityZips }) {
  if (cityZips.length > 0)
    return cityZips.some(
      (cityZip) => calculateDistanceMiles(cityZip, record) <= ZIP_MISMATCH_MILES,
    );
  if (!state || state === record.state) return true;
  return listZipsWithin(record, ZIP_MISMATCH_MILES).some((nearby) => nearby.state === state);
}

/**
 * Resolves a typed address to `{ address, city, state, zip, lat, lng, timeZone }`, where `address`
 * is in canonical form. A failure names its cause in `fields[field]`.
 */
export function geocodeAddress(text, { requireStreet = false, field = 'address' } = {}) {
  const { zip, before, after } = extractZip(text);
  const zipRecord = zip ? geocodeZip(zip, field) : undefined;
  const locality = extractLocality(before, zipRecord);
  if (!zipRecord && locality.cityZips.length !== 1)
    throw new AddressError(field, describeMissingZip(before, locality));

  const record = zipRecord ?? locality.cityZips[0];
  const trailingLocality = extractTrailingLocality(after, record);
  if (!isNearLocality(record, locality) || !isNearLocality(record, trailingLocality)) {
    throw new AddressError(
      field,
      `The ZIP code ${zip} is in ${record.city}, ${record.state}. Check it against the city.`,
    );
  }
  const street = [locality.street, trailingLocality.street].filter(Boolean).join(', ');
  if (requireStreet && !namesPlace(street))
    throw new AddressError(field, 'Add the street or the name of the place.');

  // The address keeps a neighboring city that the user named: it is the one on their mail.
  const { city, state } = locality.cityZips.includes(record)
    ? record
    : (locality.cityZips[0] ?? record);
  return {
    ...record,
    address: [street, formatLocality({ city, state, zip: record.zip })].filter(Boolean).join(', '),
  };
}

export const geocodeOffice = (text) =>
  geocodeAddress(text, { requireStreet: true, field: 'officeAddress' });

export function reverseGeocode(point) {
  const record = findNearestZip(point, NEAREST_ZIP_MAX_MILES);
  if (!record) throw new FieldError('lat', "You don't seem to be near a US ZIP code.");
  return record;
}
