import { normalizeForParsing } from '@embossa/domain/text.js';
import { findZip } from './zipTable.js';

const TRAILING_COUNTRY = /[\s,]+(u\.?s\.?a?\.?|united states( of america)?)$/i;
const ZIP_CANDIDATE = /(?<![\d#/])(\d{5})(?:\s?-\s?\d{4}|\s?\d{4})?(?![\dA-Za-z])/g;
// What precedes a number that is a unit, box or road number rather than a ZIP code.
const NUMBER_DESIGNATOR =
  /(#|\b(apt|apartment|unit|suite|ste|room|rm|box|pmb|lot|no|fm|cr|route|rte|county (road|rd))\.?)\s*$/i;
// What can follow a ZIP code. A house number is followed by a street name instead.
const AFTER_ZIP = /^\s*($|[,.(#-]|(apt|apartment|unit|suite|ste|room|rm|floor|bldg|building)\b)/i;

export const trimSeparators = (text) => text.replace(/^[\s,.-]+|[\s,-]+$/g, '');

const normalizeAddress = (text) =>
  normalizeForParsing(text)
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?[\n,;|·•][\s,;]*/g, ', ')
    .replace(/^[\s,"'“”]+|[\s,."'“”]+$/g, '')
    .replace(TRAILING_COUNTRY, '');

// "78704 Austin TX" starts with its ZIP code, whereas "12345 Research Blvd" starts with a house number.
function isLeadingZip(zip, after) {
  const record = findZip(zip);
  const letters = after.replace(/[^a-z]/gi, '').toLowerCase();
  const city = record?.city.replace(/[^a-z]/gi, '').toLowerCase();
  return after === '' || letters === city || letters === `${city}${record?.state.toLowerCase()}`;
}

/** Splits a typed address into `{ zip, before, after }`. Without a ZIP code, `before` is all of it. */
export function extractZip(text) {
  const address = normalizeAddress(text);
  for (const match of [...address.matchAll(ZIP_CANDIDATE)].reverse()) {
    const zip = match[1];
    const before = address.slice(0, match.index);
    const after = address.slice(match.index + match[0].length);
    if (before === '' && isLeadingZip(zip, after)) return { zip, before: '', after: '' };
    if (before !== '' && AFTER_ZIP.test(after) && !NUMBER_DESIGNATOR.test(before)) {
      const locality = trimSeparators(before.replace(/\bzip( code)?:?\s*$/i, '')).replace(
        TRAILING_COUNTRY,
        '',
      );
      return { zip, before: locality, after: trimSeparators(after) };
    }
  }
  return { zip: null, before: address, after: '' };
}
