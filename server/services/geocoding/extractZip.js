import { normalizeAddress, removeCountry, trimSeparators, UNIT_DESIGNATOR } from './addressText.js';
import { extractLocality } from './extractLocality.js';
import { findZip } from './zipTable.js';

const FIVE_DIGITS = /(?<![\d#/])(\d{5})(?:\s?-\s?\d{4}|\s?\d{4})?(?![\dA-Za-z])/g;
const ZIP_LABEL = /\b(zip ?(code)?|postal code):?\s*$/i;
// What precedes a number that is a unit, box, road or gate number rather than a ZIP code.
const NUMBER_DESIGNATOR = new RegExp(
  `(#|\\b(${UNIT_DESIGNATOR}|box|pmb|no|fm|cr|route|rte|county (road|rd)|gate|code|pin|ext)[.:]?)$`,
  'i',
);
// What can follow a ZIP code. A house number is followed by a street name or by "-B" instead.
const AFTER_ZIP = new RegExp(`^\\s*($|[,.(#]|-(?![a-z]\\b)|(${UNIT_DESIGNATOR}|gate)\\b)`, 'i');

// "78704 Austin TX" starts with its ZIP code, whereas "12345 Research Blvd" starts with a house number.
function isOwnCity(text, zip) {
  const record = findZip(zip);
  const { street, cityZips } = extractLocality(text, record);
  return street === '' && cityZips.includes(record);
}

const followsLocality = ({ zip, before }) => extractLocality(before, findZip(zip)).state !== null;

function readCandidate(address, { 0: digits, 1: zip, index }) {
  const remainder = address.slice(index + digits.length);
  const before = removeCountry(trimSeparators(address.slice(0, index).replace(ZIP_LABEL, '')));
  const after = trimSeparators(remainder);
  const isInZipPosition = index === 0 ? after === '' : AFTER_ZIP.test(remainder);
  // The city of South Gate ends in a designator too.
  const isOtherNumber = NUMBER_DESIGNATOR.test(before) && !followsLocality({ zip, before });
  return (isInZipPosition || isOwnCity(after, zip)) && !isOtherNumber
    ? [{ zip, before, after }]
    : [];
}

/** Splits a typed address into `{ zip, before, after }`. Without a ZIP code, `before` is all of it. */
export function extractZip(text) {
  const address = normalizeAddress(text);
  const candidates = [...address.matchAll(FIVE_DIGITS)].flatMap((match) =>
    readCandidate(address, match),
  );
  return (
    candidates.findLast(followsLocality) ??
    candidates.at(-1) ?? { zip: null, before: address, after: '' }
  );
}
