import {
  calculateFeeCents,
  calculateTotalCents,
  formatDecimal,
  formatMoney,
  formatMoneyShort,
  parseAmountCents,
} from '@embossa/domain/money.js';
import { offerFormSchema } from '@embossa/domain/schemas/offers.js';
import fc from 'fast-check';
import { assertProperty } from '../support/properties.js';

describe('the platform fee', () => {
  test.each([
    [8000, 800, 8800],
    [4015, 402, 4417],
    [8004, 800, 8804],
    [105, 11, 116],
    [500_000, 50_000, 550_000],
  ])('on %i cents is %i, for a total of %i', (priceCents, feeCents, totalCents) => {
    expect(calculateFeeCents(priceCents)).toBe(feeCents);
    expect(calculateTotalCents(priceCents)).toBe(totalCents);
  });

  test('drops the last digit of any price, rounding up from 5', () => {
    assertProperty(
      fc.property(fc.integer({ min: 10, max: 49_999 }), fc.nat(9), (dimes, lastDigit) => {
        expect(calculateFeeCents(dimes * 10 + lastDigit)).toBe(lastDigit < 5 ? dimes : dimes + 1);
      }),
    );
  });
});

describe('a typed amount', () => {
  test.each([
    ['80', 8000],
    ['$80', 8000],
    ['80.5', 8050],
    ['1,250.00', 125_000],
    ['1,250', 125_000],
    ['80,50', 8050],
    ['80.', 8000],
    ['.99', 99],
    ['19.99', 1999],
    [' $ 80 ', 8000],
    ['80$', 8000],
    ['$80 USD', 8000],
    ['80\u00A0dollars', 8000],
    ['＄８０．５０', 8050],
  ])('%j is %i cents', (text, cents) => {
    expect(parseAmountCents(text)).toBe(cents);
  });

  test.each([
    '',
    '$',
    '.',
    '-80',
    '80.505',
    '1.250',
    '1.250,00',
    '12,50,0',
    '1e3',
    '80-100',
    '8 0',
  ])('%j is rejected', (text) => {
    expect(parseAmountCents(text)).toBeNull();
  });

  test('reads back from every format that the app writes', () => {
    const formatter = fc.constantFrom(formatDecimal, formatMoney, formatMoneyShort);
    assertProperty(
      fc.property(fc.nat(1e9), formatter, (cents, formatCents) => {
        expect(parseAmountCents(formatCents(cents))).toBe(cents);
      }),
    );
  });
});

test.each([
  [5, '$0.05', '$0.05'],
  [8000, '$80.00', '$80'],
  [8050, '$80.50', '$80.50'],
  [123_456_700, '$1,234,567.00', '$1,234,567'],
])('%i cents are formatted as %s, or %s for short', (cents, full, short) => {
  expect([formatMoney(cents), formatMoneyShort(cents)]).toEqual([full, short]);
});

describe('the offer form', () => {
  const parseForm = (fields) =>
    offerFormSchema.safeParse({
      priceCents: '80',
      travelCents: '',
      proposedStart: '2027-02-04T16:00:00Z',
      ...fields,
    });

  test('converts typed dollars to cents', () => {
    const { data } = parseForm({ priceCents: '$1,250', travelCents: '40,5' });

    expect(data).toMatchObject({ priceCents: 125_000, travelCents: 4050 });
  });

  test.each([
    ['priceCents', '', 'Enter an amount from $1 to $5,000.'],
    ['priceCents', '5000.01', 'Enter an amount from $1 to $5,000.'],
    ['priceCents', '1.250', 'Enter dollars and cents, like 80 or 80.50.'],
    ['travelCents', '80.01', "Travel is part of the price, so it can't be more than the price."],
  ])('explains a %s of %j at its field', (field, text, message) => {
    expect(parseForm({ [field]: text }).error.issues).toMatchObject([{ path: [field], message }]);
  });
});
