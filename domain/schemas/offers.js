import * as z from 'zod';
import { ADDRESS_MAX_LENGTH, OFFER_MESSAGE_MAX_LENGTH, PRICE_CENTS } from '../limits.js';
import {
  createAmountInput,
  createIntegerField,
  createMultilineField,
  forbidNotario,
  forbidPhoneNumbers,
  instantField,
  makeOptional,
  priceCentsField,
} from './fields.js';

const TRAVEL_MESSAGE = "Travel is part of the price, so it can't be more than the price.";

const offerFields = {
  priceCents: priceCentsField,
  travelCents: createIntegerField({ min: 0, max: PRICE_CENTS.max }, TRAVEL_MESSAGE).nullish(),
  proposedStart: instantField,
  message: makeOptional(
    forbidNotario(forbidPhoneNumbers(createMultilineField(OFFER_MESSAGE_MAX_LENGTH))),
  ),
  officeAddress: makeOptional(createMultilineField(ADDRESS_MAX_LENGTH)),
  termsKey: z
    .string()
    .optional()
    .describe('Refuses the offer if buildTermsKey of the job differs.'),
  confirmsAuthority: z.boolean('Answer yes or no.').default(false),
};

const limitTravelToPrice = (schema) =>
  schema.refine(({ priceCents, travelCents }) => (travelCents ?? 0) <= priceCents, {
    path: ['travelCents'],
    error: TRAVEL_MESSAGE,
  });

export const offerSchema = limitTravelToPrice(z.object(offerFields));

/** offerSchema with its amounts typed in dollars. */
export const offerFormSchema = limitTravelToPrice(
  z.object({
    ...offerFields,
    priceCents: createAmountInput(offerFields.priceCents),
    travelCents: createAmountInput(offerFields.travelCents),
  }),
);
