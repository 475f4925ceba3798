import {
  formatCount,
  getFirstName,
  getInitials,
  normalizeForParsing,
  normalizeLine,
  normalizeText,
} from '@embossa/domain/text.js';
import * as fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 500 };

const pastedTexts = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...'ae \t\r\n\v\0\u0301\u00A0\u200B\u200D\u2028\u202E\uFEFF', '\uD83D'),
  ),
});

describe('normalizeText', () => {
  test.each([
    ['Windows line endings', 'one\r\ntwo', 'one\ntwo'],
    ["a word processor's line break", 'one\vtwo', 'one\ntwo'],
    ['a Unicode line separator', 'one\u2028two', 'one\ntwo'],
    ['a byte order mark and padding', '\uFEFF  Deed \n', 'Deed'],
    ['a decomposed accent', 'Jose\u0301', 'José'],
    ['a soft hyphen', 'Affi\u00ADdavit', 'Affidavit'],
    ['a NUL byte', 'De\0ed', 'Deed'],
    ['a direction override', 'scan\u202Efdp.exe', 'scanfdp.exe'],
    ['only invisible characters', '\u200D \u3164\uFE0F', ''],
  ])('cleans %s', (description, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  test.each(['👩‍⚖️ ready', 'می\u200Cخواهم', '委任状', '<b>x</b> =SUM(A1)', '½ acre'])(
    'keeps %j',
    (text) => {
      expect(normalizeText(text)).toBe(text);
    },
  );

  test('changes nothing on a second pass', () => {
    fc.assert(
      fc.property(pastedTexts.map(normalizeText), (text) => normalizeText(text) === text),
      PROPERTY_OPTIONS,
    );
  });

  test('returns only text that PostgreSQL can store', () => {
    fc.assert(
      fc.property(
        pastedTexts.map(normalizeText),
        (text) => text.isWellFormed() && !text.includes('\0'),
      ),
      PROPERTY_OPTIONS,
    );
  });
});

test('normalizeLine leaves only single spaces between words', () => {
  fc.assert(
    fc.property(pastedTexts, (text) => /^(\S+( \S+)*)?$/.test(normalizeLine(text))),
    PROPERTY_OPTIONS,
  );
});

test('normalizeForParsing maps full-width digits and dashes to ASCII', () => {
  expect(normalizeForParsing('７８７０４–1234')).toBe('78704-1234');
});

test.each([
  ['Maya Chen', 'Maya'],
  ['Maya', 'Maya'],
  ['Dr. Maya Chen', 'Maya'],
  ['Drew Park', 'Drew'],
  ['Dana, Mobile Notary', 'Dana'],
])('the first name of %j is %j', (displayName, expected) => {
  expect(getFirstName(displayName)).toBe(expected);
});

test.each([
  ['Maya Chen', 'MC'],
  ['maya', 'M'],
  ['Dr. Maya Lin Chen', 'MC'],
  ['Walter Koenig III', 'WK'],
  ['Walter Koenig, Jr., Esq.', 'WK'],
])('the initials of %j are %j', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});

test.each([
  [0, '0 offers'],
  [1, '1 offer'],
  [1200, '1,200 offers'],
])('formatCount writes %i as %j', (count, expected) => {
  expect(formatCount(count, 'offer')).toBe(expected);
});
