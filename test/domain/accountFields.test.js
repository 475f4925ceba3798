import { codeField, emailField, zipField } from '@embossa/domain/schemas/fields.js';

describe('a code', () => {
  test.each(['012345', '012 345', '012-345', ' 012345.\n', '０１２３４５'])(
    'is read from %j',
    (text) => {
      expect(codeField.parse(text)).toBe('012345');
    },
  );

  test.each(['12345', '1234567', '12345a', '', 123456])('is not read from %j', (input) => {
    expect(() => codeField.parse(input)).toThrow('Enter the 6-digit code.');
  });
});

describe('an email address', () => {
  test.each(['Maya@Example.com', ' maya@example.com\n', '\u200Bmaya@example.com'])(
    'is read from %j',
    (text) => {
      expect(emailField.parse(text)).toBe('maya@example.com');
    },
  );

  test.each([
    'maya',
    'maya@example',
    'maya@example.com, sam@example.com',
    'maya@example.com\r\nBcc: sam@example.com',
  ])('is not read from %j', (text) => {
    expect(() => emailField.parse(text)).toThrow('Enter an email address');
  });
});

describe('a ZIP code', () => {
  test.each(['02108', ' 02108 ', '02108-1234', '02108 1234', '021081234', '02108–1234'])(
    'is read from %j with its leading zero',
    (text) => {
      expect(zipField.parse(text)).toBe('02108');
    },
  );

  test.each(['2108', '021088', 'Boston', 2108])('is not read from %j', (input) => {
    expect(() => zipField.parse(input)).toThrow('Enter a 5-digit ZIP code.');
  });
});
