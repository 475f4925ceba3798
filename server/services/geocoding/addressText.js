import { STATE_NAMES } from '@embossa/domain/states.js';
import { normalizeForParsing } from '@embossa/domain/text.js';

/** The words that introduce a unit's number, as a regular expression alternation. */
export const UNIT_DESIGNATOR = 'apt|apartment|unit|suite|ste|room|rm|floor|bldg|building|lot|space';

const TRAILING_COUNTRY = /[\s,]+(u\.?s\.?a?\.?|united states( of america)?)$/i;

const createStateKey = (text) => text.toLowerCase().replace(/\.\s*/g, '');

const STATE_CODES_BY_KEY = new Map(
  Object.entries(STATE_NAMES).flatMap(([code, name]) => [
    [createStateKey(code), code],
    [createStateKey(name), code],
  ]),
);

/** "Texas", "tx" and "D. C." each give their two-letter code. Any other text gives undefined. */
export const findStateCode = (text) => STATE_CODES_BY_KEY.get(createStateKey(text));

export const trimSeparators = (text) => text.replace(/^[\s,.-]+|[\s,-]+$/g, '');

export const removeCountry = (text) => text.replace(TRAILING_COUNTRY, '');

/** One line with single spaces, whose parts are separated by ", ". */
export const normalizeAddress = (text) =>
  removeCountry(
    // NFKC alone would turn the house number "12½" into "121⁄2".
    normalizeForParsing(text.replace(/[¼-¾]/g, ' $&'))
      .replaceAll('\u2044', '/')
      .replace(/[^\S\n\t]+/g, ' ')
      .replace(/ ?[\n\t,;|·•][\s,;]*/g, ', ')
      .replace(/^[\s,"'“”]+|[\s,."'“”]+$/g, ''),
  );
