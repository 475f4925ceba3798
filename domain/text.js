// Control characters, lone surrogates, zero-width spaces and bidirectional overrides. Joiners
// (U+200C, U+200D) are kept because emoji and several scripts need them.
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000B-\u001F\u007F-\u009F\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF\uD800-\uDFFF]/gu;

export const normalizeText = (text) =>
  text.replace(/\r\n?/g, '\n').replace(INVISIBLE_CHARACTERS, '').normalize('NFC').trim();

export const normalizeLine = (text) => normalizeText(text).replace(/\s+/g, ' ');

/** Maps full-width digits and typographic dashes to ASCII, for text that is parsed. */
export const normalizeForParsing = (text) =>
  normalizeText(text)
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-');

export const removeAccents = (text) => text.normalize('NFKD').replace(/[\u0300-\u036F]/g, '');

export const getFirstName = (displayName) => displayName.split(' ')[0];

export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;

export const formatLocality = ({ city, state, zip }) => `${city}, ${state} ${zip}`;
