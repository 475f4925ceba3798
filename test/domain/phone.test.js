import { containsPhoneNumber, formatPhone, parseUsPhone } from '@embossa/domain/phone.js';
import * as fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 142, numRuns: 300 };

const separators = fc.constantFrom('', ' ', '-', '.', ' - ', '\u00A0', '\u2011', '\u2013', '\t');

const typedPhones = fc
  .record({
    prefix: fc.constantFrom('', '1', '1 ', '1-', '+1', '+1 '),
    areaCode: fc.constantFrom('202', '212', '305', '415', '512', '808', '907'),
    hasParentheses: fc.boolean(),
    firstSeparator: separators,
    secondSeparator: separators,
    line: fc.integer({ min: 100, max: 199 }),
  })
  .map(({ prefix, areaCode, hasParentheses, firstSeparator, secondSeparator, line }) => ({
    text: `${prefix}${hasParentheses ? `(${areaCode})` : areaCode}${firstSeparator}555${secondSeparator}0${line}`,
    e164: `+1${areaCode}5550${line}`,
  }));

describe('parseUsPhone', () => {
  test.each([
    '(512) 555-0142',
    '512.555.0142',
    '+1 512 555 0142',
    ' 5125550142\n',
    'tel:+15125550142',
    'Mobile: 512-555-0142',
    '\u202A+1 (512) 555\u20110142\u202C',
    '５１２－５５５－０１４２',
  ])('reads %j as one number', (text) => {
    expect(parseUsPhone(text)).toBe('+15125550142');
  });

  test('reads any mix of prefix, parentheses and separators as the same number', () => {
    fc.assert(
      fc.property(typedPhones, ({ text, e164 }) => parseUsPhone(text) === e164),
      PROPERTY_OPTIONS,
    );
  });

  test('accepts a number in a US territory', () => {
    expect(parseUsPhone('787-555-0142')).toBe('+17875550142');
  });

  test.each([
    ['no area code', '555-0142'],
    ['an unassigned area code', '555-555-0100'],
    ['an extra digit', '512-555-01422'],
    ['an extension', '512-555-0142 x12'],
    ['two numbers', '512-555-0142 / 512-555-0143'],
    ['a Canadian number', '416-555-0142'],
    ['a British number', '+44 20 7946 0958'],
    ['empty text', ''],
  ])('rejects %s', (description, text) => {
    expect(parseUsPhone(text)).toBeNull();
  });

  test('returns E.164 or null for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) =>
        /^(\+1\d{10}|null)$/.test(String(parseUsPhone(text))),
      ),
      PROPERTY_OPTIONS,
    );
  });
});

test('formatPhone writes the national form', () => {
  expect(formatPhone('+15125550142')).toBe('(512) 555-0142');
});

describe('containsPhoneNumber', () => {
  test.each([
    'Call me on (512) 555-0142',
    'Text me at 555-0142',
    'Just in case: 5125550142',
    'Bring your ID. 5125550142',
    'Bring photo ID\n5125550142',
    'Questions about the loan: (512) 555-0142',
    'Loan number 2025550143, call 512-555-0142',
    'call5125550142',
    '512-555-0142cell',
    'Text 512 555 0142 24/7',
    'After 5 512 555 0142',
    '512•555•0142',
    '512 555 01 42',
    '5 1 2 5 5 5 0 1 4 2',
    '512-5\u200D55-01\u200B42',
    'Toronto office 416-555-0142',
    'WhatsApp +44 20 7946 0958',
  ])('finds one in %j', (text) => {
    expect(containsPhoneNumber(text)).toBe(true);
  });

  test.each([
    'Loan number 2025550143',
    'loan #2025550143',
    'Loan 2025550143',
    'Acct. no. 2025550143',
    'My case number is 202-555-0143',
    'Escrow:\n2025550143',
    'Serving 78759 78704 and 78745',
    'Closing is 2027-02-03 10 AM',
    'Recorded as 2024-567890',
    'Austin 78704-1234 5 signers',
    'The loan is for $2,025,550,143',
    'Tracking 940011202555014312345',
  ])('finds none in %j', (text) => {
    expect(containsPhoneNumber(text)).toBe(false);
  });

  test('finds a typed number wherever it stands in a sentence', () => {
    const openings = fc.constantFrom('', 'Call ', 'cell:', 'Room 412, ', 'Two signers.\n');
    const endings = fc.constantFrom('', '.', ' 9am to 5pm', ' (mobile)', '\nThanks');

    fc.assert(
      fc.property(openings, typedPhones, endings, (opening, { text }, ending) =>
        containsPhoneNumber(opening + text + ending),
      ),
      PROPERTY_OPTIONS,
    );
  });
});
