import { findPhoneNumbersInText, parsePhoneNumberFromString } from 'libphonenumber-js';
import { normalizeForParsing } from './text.js';

// The +1 calling code also covers Canada and the Caribbean, which codes are not sent to.
const US_REGIONS = ['US', 'PR', 'VI', 'GU', 'AS', 'MP'];

const REFERENCE_LABEL =
  /\b(loan|account|acct|file|case|order|escrow|parcel|apn|policy|claim|invoice|title|document|doc|instrument|commission|license|bond|nmls|tracking|confirmation|reference|ref|id)\b(\W|number|num|no|id|is)*$/i;

/** Returns the E.164 form of a US number, or null. */
export function parseUsPhone(text) {
  const phone = parsePhoneNumberFromString(normalizeForParsing(text), 'US');
  return phone?.isValid() && !phone.ext && US_REGIONS.includes(phone.country) ? phone.number : null;
}

export const formatPhone = (e164) => parsePhoneNumberFromString(e164).formatNational();

/** Digits that directly follow a label such as "Loan number" are a reference, not a phone number. */
export function containsPhoneNumber(text) {
  const normalized = normalizeForParsing(text);
  return findPhoneNumbersInText(normalized, 'US').some(
    ({ startsAt }) => !REFERENCE_LABEL.test(normalized.slice(Math.max(0, startsAt - 40), startsAt)),
  );
}
