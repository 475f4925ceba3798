import * as z from 'zod';
import { CODE_LENGTH, PRICE_CENTS } from '../limits.js';
import { formatMoneyShort, parseAmountCents } from '../money.js';
import { containsPhoneNumber, parseUsPhone } from '../phone.js';
import { normalizeForParsing, normalizeLine, normalizeText, removeAccents } from '../text.js';

const createTextField = (normalize) => (maxLength, requiredMessage) => {
  const field = z
    .string(requiredMessage ?? 'Enter text.')
    .overwrite(normalize)
    .max(maxLength, {
      error: `Use ${maxLength.toLocaleString('en-US')} characters or fewer.`,
      abort: true,
    });
  return requiredMessage ? field.min(1, requiredMessage) : field;
};

/** Both take `(maxLength, requiredMessage)`. Without a requiredMessage, "" is valid. */
export const createLineField = createTextField(normalizeLine);
export const createMultilineField = createTextField(normalizeText);

/** Maps "" to null, and leaves an omitted key omitted so that a PATCH keeps the stored value. */
export const makeOptional = (textField) =>
  textField
    .nullable()
    .transform((text) => text || null)
    .optional();

export const forbidPhoneNumbers = (textField) =>
  textField.refine(
    (text) => !containsPhoneNumber(text),
    'Leave out phone numbers, because strangers can read this. You can chat once a job is booked.',
  );

export const NOTARIO_MESSAGE =
  'Leave out the word "notario". Several states ban it in advertising by notaries.';

/** Also matches inside "#NotarioPublico", but not the English "notarial" or "notariat". */
export const containsNotario = (text) =>
  /notario|notaria(?![lt])/i.test(removeAccents(normalizeForParsing(text)));

export const forbidNotario = (textField) =>
  textField.refine((text) => !containsNotario(text), NOTARIO_MESSAGE);

/** A string converted by `parse`, which returns null for text that it rejects. */
const createParsedField = (parse, message) =>
  z
    .string(message)
    .max(100, message)
    .transform((text, context) => {
      const value = parse(text);
      if (value === null) context.issues.push({ code: 'custom', message, input: text });
      return value;
    });

export function createIntegerField(
  { min, max },
  message = `Choose a number from ${min} to ${max}.`,
) {
  return z.int(message).min(min, message).max(max, message);
}

/** The form input for `centsField`: typed dollars, where "" is null. */
export const createAmountInput = (centsField) =>
  createParsedField(
    (text) => (text.trim() ? parseAmountCents(text) : undefined),
    'Enter dollars and cents, like 80 or 80.50.',
  )
    .transform((cents) => cents ?? null)
    .pipe(centsField);

export const priceCentsField = createIntegerField(
  PRICE_CENTS,
  `Enter an amount from ${formatMoneyShort(PRICE_CENTS.min)} to ${formatMoneyShort(PRICE_CENTS.max)}.`,
);

export const idField = z.guid("That link isn't valid.").toLowerCase();

const SUPPORTED_YEAR = /^(19|20|21)\d\d-/;

export const instantField = z.iso
  .datetime({ offset: true, error: 'Choose a date and time.' })
  .regex(SUPPORTED_YEAR, 'Check the year.')
  .transform((text) => new Date(text));

export const createDateField = (message) =>
  z.iso.date(message).regex(SUPPORTED_YEAR, 'Check the year.');

export const phoneField = createParsedField(
  parseUsPhone,
  'Enter a US mobile number with its area code.',
);

const EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';
export const emailField = createLineField(254, EMAIL_MESSAGE)
  .toLowerCase()
  .pipe(z.email(EMAIL_MESSAGE));

export const codeField = createParsedField((text) => {
  const digits = normalizeForParsing(text).replace(/[\s.-]/g, '');
  return digits.length === CODE_LENGTH && /^\d+$/.test(digits) ? digits : null;
}, `Enter the ${CODE_LENGTH}-digit code.`);

export const zipField = createParsedField(
  (text) => /^(\d{5})(?:[\s-]*\d{4})?$/.exec(normalizeForParsing(text))?.[1] ?? null,
  'Enter a 5-digit ZIP code.',
);
