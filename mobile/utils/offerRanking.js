import { toMillis } from '@embossa/domain/instants.js';

// The offer with the lowest rank comes first.
export const OFFER_ORDERS = [
  {
    value: 'rating',
    label: 'Best rated',
    highlight: 'Top rated',
    getRank: ({ notary }) => -(notary.ratingAvg ?? 0),
  },
  {
    value: 'price',
    label: 'Lowest price',
    highlight: 'Lowest price',
    getRank: ({ priceCents }) => priceCents,
  },
  {
    value: 'time',
    label: 'Earliest start',
    highlight: 'Earliest',
    getRank: ({ proposedStart }) => toMillis(proposedStart),
  },
];

export const sortOffers = (offers, { getRank }) =>
  [...offers].sort((first, second) => getRank(first) - getRank(second));

/** The respects in which `offer` beats every other one of `offers`. */
export function listHighlights(offer, offers) {
  const others = offers.filter((other) => other !== offer);
  if (others.length === 0) return [];
  return OFFER_ORDERS.filter(({ getRank }) =>
    others.every((other) => getRank(offer) < getRank(other)),
  ).map(({ highlight }) => highlight);
}
