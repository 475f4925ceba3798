import { findStateCode, trimSeparators, UNIT_DESIGNATOR } from './addressText.js';
import { listCityZips } from './zipTable.js';

// No city or state has a longer name.
const NAME_MAX_WORDS = 7;
// State codes that are also written for court, northeast, way, lane, alley, floor and company.
const STREET_LIKE_CODE = /^([Cc][Tt]|[Nn]\.? ?[Ee]|Wy|La|Al|Fl|Co)\.?$/;
const QUADRANT = /^n\.? ?e\.?$/i;
const STREET_SUFFIX =
  'st|street|ave|avenue|blvd|boulevard|rd|road|dr|drive|ln|lane|ct|court|way|pl|place|pkwy|parkway|hwy|highway|cir|circle|trl|trail|ter|terrace|loop|expy|sq|square';
const NAMED_STREET = `\\S (\\S+ (${STREET_SUFFIX})|broadway)\\b\\.?`;
// Matches "12 Oak St", "12 Oak St SW" and "12 Oak St Apt 4", but neither "9" nor "9 Old".
const COMPLETE_STREET = new RegExp(
  `${NAMED_STREET}( [ns][ew]?| [ew]| .*\\d\\w?| (${UNIT_DESIGNATOR})\\.? \\w)?$`,
  'i',
);
// A comma or a street suffix marks where the city starts.
const CITY_BOUNDARY = new RegExp(`,|${NAMED_STREET}`, 'i');
// "9", "9 West" and "Heart Hospital of" need the next word, even if it is also a city or a state.
const INCOMPLETE_NAME =
  /^\d+\w?( [nsew]\.?| north| south| east| west)?$| (of|at|de|del|the|and|&)$/i;

const createStreetOnly = (street) => ({ street, state: null, cityZips: [] });

/** Every way to split a name off the last comma-separated segment of `text`, longest first. */
function listSuffixes(text) {
  const segmentStart = text.lastIndexOf(',') + 1;
  const words = [...text.slice(segmentStart).matchAll(/\S+/g)];
  return words.slice(-NAME_MAX_WORDS).map((word) => ({
    suffix: text.slice(segmentStart + word.index),
    rest: trimSeparators(text.slice(0, segmentStart + word.index)),
    isWholeSegment: word === words[0],
  }));
}

// listCityZips ignores symbols and other scripts, so a name that starts with them would be lost.
const CITY_START = /^['‘ʻ]?\p{Script=Latin}/u;

/** The suffixes of `text` that can be the name of a city in `state`. */
const listCityMatches = (text, state) =>
  listSuffixes(text)
    .filter(({ suffix }) => CITY_START.test(suffix))
    .map((split) => ({ ...split, cityZips: listCityZips(split.suffix, state) }))
    .filter(({ cityZips }) => cityZips.length > 0)
    .filter(({ rest, isWholeSegment }) => isWholeSegment || !INCOMPLETE_NAME.test(rest));

// The order keeps the "N" of "12 Oak St N Las Vegas NV 89101" out of the city North Las Vegas.
const findCertainMatch = (matches, zipRecord) =>
  matches.find(({ isWholeSegment }) => isWholeSegment) ??
  matches.find(({ cityZips }) => cityZips.includes(zipRecord)) ??
  matches.find(({ rest }) => COMPLETE_STREET.test(rest));

// Tells the state in "100 Main Hartford CT" from the court in "9 Old Madison Ct" or "9 OLD MADISON CT".
const standsOutInCapitals = (code, rest) =>
  code === code.toUpperCase() && rest !== rest.toUpperCase();

/** Reads `suffix` as the name of `state`. Returns null if it is part of the street instead. */
function extractStateLocality({ suffix, rest, isWholeSegment }, state, zipRecord) {
  const isStreetLike = STREET_LIKE_CODE.test(suffix);
  const matches = listCityMatches(rest, state);
  // In "100 Broadway Austin TX 78701" nothing but the table tells where the city starts.
  const isUnmarked =
    zipRecord && (!isStreetLike || standsOutInCapitals(suffix, rest)) && !CITY_BOUNDARY.test(rest);
  const match = findCertainMatch(matches, zipRecord) ?? (isUnmarked ? matches[0] : undefined);
  if (match) return { street: match.rest, state, cityZips: match.cityZips };

  // "Washington 20500" and "New York 10001" name the city, not the state.
  if (zipRecord && listCityZips(suffix, zipRecord.state).includes(zipRecord)) return null;
  const isOwnState = state === zipRecord?.state;
  const isOwnCode = isOwnState && suffix.replace(/\W/g, '').length === 2;
  const isState = isWholeSegment
    ? isOwnState || !QUADRANT.test(suffix)
    : !isStreetLike && (isOwnCode || matches.length > 0 || COMPLETE_STREET.test(rest));
  return isState ? { street: rest, state, cityZips: [] } : null;
}

/**
 * Splits an address without its ZIP code into `{ street, state, cityZips }`. `state` is null if
 * none is named, and `cityZips` is empty if no city of the ZIP table is.
 */
export function extractLocality(text, zipRecord) {
  for (const split of listSuffixes(text)) {
    const state = findStateCode(split.suffix);
    const locality = state && extractStateLocality(split, state, zipRecord);
    if (locality) return locality;
  }
  // Without a state, only the ZIP code's own city is recognized: another name is no proof of a typo.
  const match = zipRecord && findCertainMatch(listCityMatches(text, zipRecord.state), zipRecord);
  return match?.cityZips.includes(zipRecord)
    ? { street: match.rest, state: zipRecord.state, cityZips: match.cityZips }
    : createStreetOnly(text);
}

/** Like extractLocality, for the text after the ZIP code, where "Dr Lee, MD" names no state. */
export function extractTrailingLocality(text, zipRecord) {
  const locality = extractLocality(text, zipRecord);
  const isCertain = locality.cityZips.length > 0 || locality.state === zipRecord.state;
  return isCertain ? locality : createStreetOnly(text);
}
