import { defineJsonStatement } from '../../database/statements.js';
import { runSearch, selectNearest, selectNewest } from '../geocoding/areaSearch.js';
import { LISTING_COLUMNS, LISTING_INSTANT_COLUMNS, OFFER_COLUMNS } from './columns.js';

const LISTED_JOBS = `
  SELECT ${LISTING_COLUMNS} FROM jobs j
  WHERE j.status = 'open' AND j."windowEnd" > $now
    AND j."clientId" NOT IN (SELECT "otherId" FROM blocked_pairs WHERE "userId" = $viewerId)`;

const OWN_OFFER = `(SELECT to_json(offer) FROM (
  SELECT ${OFFER_COLUMNS} FROM offers o
  WHERE o."notaryId" = $viewerId AND o."jobId" = j.id AND o.status = 'pending') offer)`;

const defineSearch = (name, jobs) => ({
  nearest: defineJsonStatement(
    `list-nearest-${name}`,
    `SELECT j.*, ${OWN_OFFER} AS "ownOffer" FROM (${selectNearest(jobs, 'job_centroids')}) j ORDER BY "sortKey", id`,
    LISTING_INSTANT_COLUMNS,
  ),
  newest: defineJsonStatement(`list-newest-${name}`, selectNewest(jobs), LISTING_INSTANT_COLUMNS),
});

// Separate statements, because a plan that is reused can't apply an optional filter in the index.
const ANY_CATEGORY = defineSearch('jobs', LISTED_JOBS);
const ONE_CATEGORY = defineSearch(
  'jobs-in-category',
  `${LISTED_JOBS} AND j."documentCategory" = $category`,
);

export const searchJobs = (context, user, query) =>
  runSearch(context, user, query, {
    ...(query.documentType ? ONE_CATEGORY : ANY_CATEGORY),
    filters: { now: context.clock.now(), category: query.documentType },
  });
