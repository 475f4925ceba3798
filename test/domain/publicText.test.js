import { accountChangesSchema } from '@embossa/domain/schemas/accounts.js';
import { containsNotario, NOTARIO_MESSAGE } from '@embossa/domain/schemas/fields.js';
import { jobChangesSchema, reviewSchema } from '@embossa/domain/schemas/jobs.js';
import { offerSchema } from '@embossa/domain/schemas/offers.js';

const findFieldError = (schema, field, text) =>
  schema.safeParse({ [field]: text }).error?.issues.find(({ path }) => path[0] === field)?.message;

describe.each([
  ['displayName', accountChangesSchema],
  ['bio', accountChangesSchema],
  ['documentType', jobChangesSchema],
  ['notes', jobChangesSchema],
  ['message', offerSchema],
  ['comment', reviewSchema],
])('%s, which strangers read,', (field, schema) => {
  test('refuses a phone number with the reason', () => {
    expect(findFieldError(schema, field, 'Call me on (512) 555-0142')).toMatch(
      /phone numbers, because strangers can read this/,
    );
  });

  test('accepts a loan number', () => {
    expect(findFieldError(schema, field, 'Loan number 2025550143')).toBeUndefined();
  });
});

test('private arrival details accept a phone number', () => {
  expect(
    findFieldError(jobChangesSchema, 'arrivalDetails', 'Front desk: (512) 555-0142'),
  ).toBeUndefined();
});

describe('the word "notario"', () => {
  test.each([
    'Notario',
    'NOTARIO PÚBLICO',
    'Notaría García',
    'somos notarios',
    '#NotarioPublico',
    'el_notario512',
    'nota\u200Drio',
    'ｎｏｔａｒｉｏ',
  ])('is found in %j', (text) => {
    expect(containsNotario(text)).toBe(true);
  });

  test.each(['Notary public', 'notarial acts', 'notaries', 'notarization', 'Ontario, CA'])(
    'is not found in %j',
    (text) => {
      expect(containsNotario(text)).toBe(false);
    },
  );

  test.each([
    ['bio', accountChangesSchema],
    ['message', offerSchema],
  ])('is refused in %s', (field, schema) => {
    expect(findFieldError(schema, field, 'Su notario de confianza')).toBe(NOTARIO_MESSAGE);
  });
});
