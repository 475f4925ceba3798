import { isSameInstant } from './instants.js';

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
