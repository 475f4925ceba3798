import { STATE_NAMES } from '@embossa/domain/states.js';
import { trimSeparators } from './extractZip.js';
import { listCityZips } from './zipTable.js';

const STATE_CODES_BY_NAME = new Map(
  Object.entries(STATE_NAMES).flatMap(([code, name]) => [
    [code.toLowerCase(), code],
    [name.toLowerCase(), code],
  ]),
);
// Also street suffixes or directions: court, northeast, way, lane and alley.
const STREET_LIKE_CODE = /^(ct|ne|wy|la|al)\.?$/i;
const STREET_SUFFIX =
  'st|street|ave|avenue|blvd|boulevard|rd|road|dr|drive|ln|lane|ct|court|way|pl|place|pkwy|parkway|hwy|highway|cir|circle|trl|trail|ter|terrace|loop|expy|sq|square';
// Matches "12 Oak St", "12 Oak St SW" and "12 Oak St Apt 4", but neither "9" nor "9 Old".
const COMPLETE_STREET = new RegExp(
  `\\S \\S+ (${STREET_SUFFIX})\\.?( [ns][ew]?| [ew]| .*\\d\\w?)?$`,
  'i',
);
const HOUSE_NUMBER_ONLY = /^\d+\w?( [nsew]\.?| north| south| east| west)?$/i;

/** Every way to split the last comma-separated segment of `text`, longest suffix first. */
function listSuffixes(text) {
  const segmentStart = text.lastIndexOf(',') + 1;
  return [...text.slice(segmentStart).matchAll(/\S+/g)].map((word, wordIndex) => ({
    suffix: text.slice(segmentStart + word.index),
    rest: trimSeparators(text.slice(0, segmentStart + word.index)),
    isWholeSegment: wordIndex === 0,
  }));
}

// A city name counts if it is set apart from the street, or if it is the ZIP code's own city.
// Otherwise "9 Madison" would lose its street name to the city of Madison.
function extractCity(text, state, zipRecord) {
  for (const { suffix, rest, isWholeSegment } of listSuffixes(text)) {
    const cityZips = listCityZips(suffix, state);
    const isOwnCity = cityZips.includes(zipRecord) && !HOUSE_NUMBER_ONLY.test(rest);
    if (cityZips.length > 0 && (isWholeSegment || isOwnCity || COMPLETE_STREET.test(rest))) {
      return { street: rest, state, cityZips };
    }
  }
  return null;
}

/**
 * Splits the text before a ZIP code into `{ street, state, cityZips }`. `state` is null if none is
 * named, and `cityZips` is empty if no city of the ZIP table is.
 */
export function extractLocality(text, zipRecord) {
  for (const { suffix, rest, isWholeSegment } of listSuffixes(text)) {
    const state = STATE_CODES_BY_NAME.get(suffix.toLowerCase().replaceAll('.', ''));
    if (!state) continue;
    const withCity = extractCity(rest, state, zipRecord);
    if (withCity) return withCity;
    // "Washington 20500" and "New York 10001" name the city, not the state.
    if (zipRecord && listCityZips(suffix, zipRecord.state).includes(zipRecord)) break;
    const isOwnState =
      state === zipRecord?.state && !STREET_LIKE_CODE.test(suffix) && !HOUSE_NUMBER_ONLY.test(rest);
    if (isWholeSegment || isOwnState) return { street: rest, state, cityZips: [] };
  }
  // Without a state, only the ZIP code's own city is recognized: another name is no proof of a typo.
  const cityOnly = zipRecord && extractCity(text, zipRecord.state, zipRecord);
  return cityOnly?.cityZips.includes(zipRecord)
    ? cityOnly
    : { street: text, state: null, cityZips: [] };
}
