import { DOCUMENT_CATEGORIES } from '@embossa/domain/catalog.js';
import * as z from 'zod';

// Sort keys are unit-sphere chords or epoch seconds.
const SORT_KEY_LIMIT = 1e10;

/** Unlike z.coerce.number(), this doesn't read an empty parameter as 0. */
export const createNumberParameter = (numberField) =>
  z.string().trim().min(1, 'Give a number.').transform(Number).pipe(numberField);

export const latitudeField = z.number('Give a latitude.').min(-90).max(90);

export const longitudeField = z.number('Give a longitude.').min(-180).max(180);

export const documentCategoryField = z.enum(
  DOCUMENT_CATEGORIES,
  `Choose one of: ${DOCUMENT_CATEGORIES.join(', ')}.`,
);

export const sortKeyField = z.number().min(-SORT_KEY_LIMIT).max(SORT_KEY_LIMIT);
