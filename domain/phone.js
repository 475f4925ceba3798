import {
  findPhoneNumbersInText,
  isValidPhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { normalizeForParsing } from './text.js';

// The +1 calling code also covers Canada and the Caribbean, which codes are not sent to.
const US_REGIONS = ['US', 'PR', 'VI', 'GU', 'AS', 'MP'];

// Ten digits grouped 3-3-4, or spaced one by one. libphonenumber's own finder misses a number that
// touches a letter or another number, and reads two adjacent ZIP codes as one.
const NATIONAL_CANDIDATE =
  /(?<!\d)(?:1?(?:\d{3}[\s()./_*•·-]{0,4}){2}\d\d[ .-]?\d\d|(?:\d[ .-]){9,10}\d)(?!\d)/g;

// Seven digits are too common to refuse unless a word says that they are for calling.
const LOCAL_NUMBER = /\b(?:call|text|phone|cell|dial)\b\D{0,20}[2-9]\d\d[ .-]?\d{4}(?![ .-]?\d)/i;

const REFERENCE_NOUN =
  'loan|account|file|(?<!\\bin )case|order|escrow|parcel|policy|claim|invoice|title|document|instrument|commission|license|bond|tracking|confirmation|reference|apn|nmls|id';
const REFERENCE_NAME = `\\b(?:${REFERENCE_NOUN}|(?:acct|doc|ref)\\.?)`;
const NUMBERED_LABEL = new RegExp(
  `${REFERENCE_NAME} ?(?:number|num\\.?|no\\.?|id|#)(?: is)?[\\s:#(-]*$`,
  'i',
);
const BARE_LABEL = new RegExp(`${REFERENCE_NAME}(?: is)?(?: ?:\\s*| )?$`, 'i');
const LABEL_MAX_LENGTH = 40;

/** Returns the E.164 form of a US number, or null. */
export function parseUsPhone(text) {
  const phone = parsePhoneNumberFromString(normalizeForParsing(text).replace(/\s+/g, ' '), 'US');
  return phone?.isValid() && !phone.ext && US_REGIONS.includes(phone.country) ? phone.number : null;
}

export const formatPhone = (e164) => parsePhoneNumberFromString(e164).formatNational();

// "Loan number" labels any digits. "Loan" alone labels only unbroken ones, because the noun may
// just end a clause: "Questions about the loan: (512) 555-0142".
function isReferenceNumber({ 0: candidate, index, input }) {
  const precedingText = input.slice(Math.max(0, index - LABEL_MAX_LENGTH), index);
  return (
    NUMBERED_LABEL.test(precedingText) || (BARE_LABEL.test(precedingText) && !/\D/.test(candidate))
  );
}

const containsNationalNumber = (text) =>
  [...text.matchAll(NATIONAL_CANDIDATE)].some(
    (match) => isValidPhoneNumber(match[0].replace(/\D/g, ''), 'US') && !isReferenceNumber(match),
  );

// The search is slow, and a foreign number needs a "+" or the international prefix 011.
const containsForeignNumber = (text) =>
  /\+|011/.test(text) &&
  findPhoneNumbersInText(text, 'US').some(({ number }) => number.countryCallingCode !== '1');

export function containsPhoneNumber(text) {
  const normalized = normalizeForParsing(text);
  return (
    LOCAL_NUMBER.test(normalized) ||
    containsNationalNumber(normalized) ||
    containsForeignNumber(normalized)
  );
}
