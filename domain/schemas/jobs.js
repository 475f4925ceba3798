import * as z from 'zod';
import { INCOMPLETE_REASONS } from '../cancellations.js';
import { DOCUMENT_CATEGORIES, LANGUAGES, MODE_LABELS } from '../catalog.js';
import {
  ADDRESS_MAX_LENGTH,
  ARRIVAL_DETAILS_MAX_LENGTH,
  DOCUMENT_TYPE_MAX_LENGTH,
  ETA_MAX_MINUTES,
  NOTES_MAX_LENGTH,
  REASON_MAX_LENGTH,
  REVIEW_MAX_LENGTH,
  REVIEW_STARS,
  SIGNER_COUNT,
  WITNESS_COUNT,
} from '../limits.js';
import {
  createIntegerField,
  createLineField,
  createMultilineField,
  forbidPhoneNumbers,
  instantField,
  makeOptional,
  priceCentsField,
} from './fields.js';

export const ADDRESS_NOT_FOUND_MESSAGE = "We couldn't find that address";

export const JOURNAL_ENTRY_COUNT = { min: 0, max: 999 };

// "deed" typed under Other must match the Deed filter and price guide.
const canonicalizeDocumentType = (text) =>
  DOCUMENT_CATEGORIES.find((label) => label.toLowerCase() === text.toLowerCase()) ?? text;

const reasonField = makeOptional(createMultilineField(REASON_MAX_LENGTH));

export const jobSchema = z.object({
  documentType: forbidPhoneNumbers(
    createLineField(DOCUMENT_TYPE_MAX_LENGTH, 'Say what kind of document it is.'),
  ).overwrite(canonicalizeDocumentType),
  mode: z.enum(Object.keys(MODE_LABELS), 'Choose mobile or in person.'),
  address: createMultilineField(ADDRESS_MAX_LENGTH, 'Enter the street, city and ZIP code.'),
  windowStart: instantField,
  windowEnd: instantField,
  signerCount: createIntegerField(SIGNER_COUNT),
  witnessCount: createIntegerField(WITNESS_COUNT).optional(),
  language: z.enum(LANGUAGES, 'Choose a language from the list.').optional(),
  arrivalDetails: makeOptional(createMultilineField(ARRIVAL_DETAILS_MAX_LENGTH)),
  notes: makeOptional(forbidPhoneNumbers(createMultilineField(NOTES_MAX_LENGTH))),
  budgetCents: priceCentsField.nullish(),
});

export const jobChangesSchema = jobSchema.partial();

export const geocodeSchema = jobSchema
  .pick({ address: true })
  .extend({ requireStreet: z.boolean().default(false) });

export const cancellationSchema = z.object({
  reason: reasonField,
  expectedRefundCents: z.int().nonnegative().optional(),
});

export const incompleteSigningSchema = z.object({
  cause: z.enum(INCOMPLETE_REASONS, 'Choose what went wrong.'),
  reason: reasonField,
});

export const arrivalSchema = z.object({
  etaMinutes: createIntegerField({ min: 1, max: ETA_MAX_MINUTES }),
});

export const timeProposalSchema = z.object({ appointmentAt: instantField });

export const completionSchema = z.object({
  journalEntries: createIntegerField(JOURNAL_ENTRY_COUNT),
  notes: makeOptional(createMultilineField(NOTES_MAX_LENGTH)),
});

export const disputeSchema = z.object({
  reason: createMultilineField(REASON_MAX_LENGTH, 'Tell us what went wrong.'),
});

export const reviewSchema = z.object({
  stars: createIntegerField(
    REVIEW_STARS,
    `Choose ${REVIEW_STARS.min} to ${REVIEW_STARS.max} stars.`,
  ),
  comment: makeOptional(forbidPhoneNumbers(createMultilineField(REVIEW_MAX_LENGTH))),
});
