// Word processors paste a manual line break as U+000B, and a page break as U+000C.
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;

// Control characters, soft hyphens, blank fillers, zero-width spaces, bidirectional controls and
// lone surrogates.
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000E-\u001F\u007F-\u009F\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\u3164\uFEFF\uFFA0\uD800-\uDFFF]/gu;

// Emoji and several scripts need joiners and variation selectors, so stored text keeps them.
const JOINERS = /\u200C|\u200D|[\uFE00-\uFE0F]/g;

const HONORIFIC = /^(mr|mrs|ms|mx|miss|dr|prof|rev|sr|sra)\.? /i;
const NAME_SUFFIX = /(,? (jr|sr|ii|iii|iv|esq)\.?)+$/i;

/** Returns "" for text that has no visible character. */
export function normalizeText(text) {
  const normalized = text
    .replace(LINE_BREAK, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .trim();
  return normalized.replace(JOINERS, '').trim() ? normalized : '';
}

export const normalizeLine = (text) => normalizeText(text).replace(/\s+/g, ' ');

/** Maps full-width digits and typographic dashes to ASCII, for text that is parsed. */
export const normalizeForParsing = (text) =>
  normalizeText(text.replace(JOINERS, ''))
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-');

export const removeAccents = (text) => text.normalize('NFKD').replace(/[\u0300-\u036F]/g, '');

export const getFirstName = (displayName) =>
  displayName.replace(HONORIFIC, '').split(' ')[0].replace(/,$/, '');

export function getInitials(displayName) {
  const words = displayName.replace(HONORIFIC, '').replace(NAME_SUFFIX, '').split(' ');
  const letters = words.map((word) => [...word][0]);
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters[0]).toUpperCase();
}

export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;

export const formatLocality = ({ city, state, zip }) => `${city}, ${state} ${zip}`;
