import * as z from 'zod';
import { ALERT_CHANNELS, LANGUAGES, ROLES } from '../catalog.js';
import {
  ADDRESS_MAX_LENGTH,
  BIO_MAX_LENGTH,
  NAME_MAX_LENGTH,
  SERVICE_RADIUS_MILES,
} from '../limits.js';
import { STATE_NAMES } from '../states.js';
import {
  codeField,
  createDateField,
  createIntegerField,
  createLineField,
  createMultilineField,
  emailField,
  forbidNotario,
  forbidPhoneNumbers,
  makeOptional,
  phoneField,
  zipField,
} from './fields.js';

const ROLE_MESSAGE = 'Choose client or notary.';
const STATE_MESSAGE = 'Choose the state that commissioned you.';

const displayNameField = forbidPhoneNumbers(createLineField(NAME_MAX_LENGTH, 'Enter your name.'));

const recipientFields = { phone: phoneField.optional(), email: emailField.optional() };

const requireOneRecipient = (schema) =>
  schema.refine(({ phone, email }) => Boolean(phone) !== Boolean(email), {
    path: ['phone'],
    error: 'Enter either a phone number or an email address.',
  });

export const codeRequestSchema = requireOneRecipient(z.object(recipientFields));

export const signInSchema = requireOneRecipient(
  z.object({ ...recipientFields, code: codeField, role: z.enum(ROLES, ROLE_MESSAGE).optional() }),
);

export const commissionSchema = z.object({
  commissionState: z
    .string(STATE_MESSAGE)
    .trim()
    .toUpperCase()
    .pipe(z.enum(Object.keys(STATE_NAMES), STATE_MESSAGE)),
  commissionNumber: createLineField(30, 'Enter your commission number.'),
  commissionExpiry: createDateField('Choose the expiry date, or "No expiry".').nullable(),
});

const clientAccountSchema = z.object({
  role: z.literal('client'),
  displayName: displayNameField,
  phone: phoneField,
});

const notaryAccountSchema = z.object({
  role: z.literal('notary'),
  displayName: forbidNotario(displayNameField),
  phone: phoneField,
  ...commissionSchema.shape,
  baseZip: zipField,
});

const createAccountSchema = (extraFields) =>
  z.discriminatedUnion(
    'role',
    [clientAccountSchema.extend(extraFields), notaryAccountSchema.extend(extraFields)],
    ROLE_MESSAGE,
  );

export const newAccountSchema = createAccountSchema({});

export const signUpSchema = createAccountSchema({ code: codeField });

const userChangesSchema = z
  .object({
    displayName: displayNameField,
    alertChannel: z.enum(ALERT_CHANNELS, 'Choose text, email or neither.'),
    pushToken: makeOptional(createLineField(512)),
  })
  .partial();

const notaryProfileChangesSchema = z
  .object({
    ...commissionSchema.shape,
    baseZip: zipField,
    serviceRadiusMiles: createIntegerField(SERVICE_RADIUS_MILES),
    bio: makeOptional(forbidNotario(forbidPhoneNumbers(createMultilineField(BIO_MAX_LENGTH)))),
    languages: z
      .array(
        z.enum(LANGUAGES, 'Choose languages from the list.'),
        'Choose languages from the list.',
      )
      .overwrite((languages) => [...new Set(languages)]),
    officeAddress: makeOptional(createMultilineField(ADDRESS_MAX_LENGTH)),
  })
  .partial();

export const accountChangesSchema = userChangesSchema.extend(notaryProfileChangesSchema.shape);

export const phoneChangeSchema = z.object({ phone: phoneField, code: codeField });

export const emailChangeSchema = z.object({ email: emailField, code: codeField });

export const deletionSchema = z.object({
  forfeitPayouts: z.boolean('Answer yes or no.').default(false),
});
