import { addHours } from '@embossa/domain/instants.js';
import { NOTARIES } from './people.js';
import { getDemoTime } from './time.js';

const HISTORY_DAYS = 54;
const CLIENT_KEYS = ['nora', 'victor', 'hannah', 'omar', 'june'];
const BASE_PRICES = [
  ['Power of Attorney', 6500],
  ['Loan Package', 15000],
  ['Deed', 7000],
  ['Affidavit', 4000],
];
const ADDRESSES = [
  '88 Larkspur Dr 78745',
  '2207 Bluestem Trl 78704',
  '41 Cedar Elm Ct 78731',
  '1919 Mockingbird Bend 78702',
  '730 Limestone Way 78758',
  '5402 Agarita Ln 78723',
  '16 Heron Cove 78746',
];
const REVIEWS = [
  { stars: 5, comment: 'Arrived early, explained each page and was gentle with my father.' },
  { stars: 5, comment: 'Quick, friendly and exactly the price offered.' },
  { stars: 5 },
  {
    stars: 4,
    comment: 'Ten minutes late in traffic, but messaged ahead. The signing itself was smooth.',
  },
  { stars: 5, comment: 'Caught a missing initial that would have delayed our closing.' },
  { stars: 5, comment: 'Came to the hospital the same afternoon. A real relief.' },
  { stars: 5, comment: 'Calm and well organized. I would book again.' },
  undefined,
  { stars: 5, comment: 'Met me at work and we were done in fifteen minutes.' },
];

const GREETINGS = [
  'Thanks for booking. Please have a photo ID ready.',
  "I'll message you when I set off.",
  'Is there a table we can use for the signing?',
];

const pickItem = (items, index) => items[index % items.length];

function buildCompletedJob(now, { key, pastJobCount, isExpired }, jobIndex, variant) {
  const daysAgo = (isExpired ? 10 : 1) + Math.floor((jobIndex * HISTORY_DAYS) / pastJobCount);
  const windowStart = getDemoTime(now, -daysAgo, 9 + (variant % 8));
  const [documentType, baseCents] = pickItem(BASE_PRICES, variant);
  return {
    client: pickItem(CLIENT_KEYS, variant),
    documentType,
    address: pickItem(ADDRESSES, variant),
    signerCount: documentType === 'Loan Package' ? 2 : 1,
    postedAt: addHours(windowStart, -46),
    windowStart,
    offers: [{ notary: key, priceCents: baseCents + (variant % 7) * 500, travelCents: 2500 }],
    messages: [{ from: key, body: pickItem(GREETINGS, variant) }],
    outcome: 'completed',
    review: pickItem(REVIEWS, variant),
  };
}

/** Some weeks of completed jobs, which give the ratings, the earnings and the price guide. */
export const listPastScenarios = (now) =>
  NOTARIES.flatMap((notary, notaryIndex) =>
    Array.from({ length: notary.pastJobCount }, (_, jobIndex) =>
      buildCompletedJob(now, notary, jobIndex, notaryIndex + jobIndex),
    ),
  );
