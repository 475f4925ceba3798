import { isSameInstant, toMillis } from './instants.js';

const INSTANT_FIELDS = ['windowStart', 'windowEnd'];
const OFFER_PRESERVING_FIELDS = ['notes', 'budgetCents', 'arrivalDetails'];

export const listChangedFields = (job, changes) =>
  Object.keys(changes).filter((field) =>
    INSTANT_FIELDS.includes(field)
      ? !isSameInstant(job[field], changes[field])
      : job[field] !== changes[field],
  );

export const changesWindow = (changedFields) =>
  changedFields.some((field) => INSTANT_FIELDS.includes(field));

export const invalidatesOffers = (changedFields) =>
  changedFields.some((field) => !OFFER_PRESERVING_FIELDS.includes(field));

/** Identifies the public terms that an offer is made on. It changes when one of them is edited. */
export const buildTermsKey = (job) =>
  [
    job.documentType,
    job.mode,
    job.zip,
    toMillis(job.windowStart),
    toMillis(job.windowEnd),
    job.signerCount,
    job.witnessCount,
    job.language,
  ].join('|');
