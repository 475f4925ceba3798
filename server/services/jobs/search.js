import { buildPage, FETCH_LIMIT } from '../../database/pagination.js';
import { convertMilesToChord, resolveSearchArea } from '../geocoding/searchArea.js';
import { LISTING_COLUMNS, OFFER_COLUMNS } from './columns.js';

// Both statements take $1 viewer id, $2 now, $3 document category, $4 and $5 the cursor.
const IS_LISTED = `
  j.status = 'open' AND j."windowEnd" > $2 AND ($3::text IS NULL OR j."documentCategory" = $3)
  AND j."clientId" NOT IN (SELECT "otherId" FROM blocked_pairs WHERE "userId" = $1)`;

const OWN_OFFER = `(SELECT to_json(offer) FROM (
  SELECT ${OFFER_COLUMNS} FROM offers o WHERE o."notaryId" = $1 AND o."jobId" = j.id AND o.status = 'pending') offer)`;

const LIST_NEAREST = {
  name: 'list-nearest-jobs',
  text: `
    SELECT j.*, ${OWN_OFFER} AS "ownOffer" FROM (
      SELECT ${LISTING_COLUMNS}, j.position <-> to_unit_position($6, $7) AS "sortKey"
      FROM jobs j
      WHERE ${IS_LISTED}
        AND j.position <@ cube_enlarge(to_unit_position($6, $7), $8, 3)
        AND j.position <-> to_unit_position($6, $7) <= $8
        AND ($5::uuid IS NULL OR (j.position <-> to_unit_position($6, $7), j.id) > ($4, $5))
      ORDER BY "sortKey" FETCH FIRST ${FETCH_LIMIT} ROWS WITH TIES
    ) j ORDER BY "sortKey", id LIMIT ${FETCH_LIMIT}`,
};

const LIST_NEWEST = {
  name: 'list-newest-jobs',
  text: `
    SELECT ${LISTING_COLUMNS}, extract(epoch FROM j."createdAt") AS "sortKey"
    FROM jobs j
    WHERE ${IS_LISTED} AND ($5::uuid IS NULL OR (j."createdAt", j.id) < (to_timestamp($4), $5))
    ORDER BY j."createdAt" DESC, j.id DESC LIMIT ${FETCH_LIMIT}`,
};

export async function searchJobs({ clock, runStatement }, user, query) {
  const area = resolveSearchArea(query, user);
  const [afterSortKey, afterId] = query.cursor ?? [];
  const commonValues = [user?.id, clock.now(), query.documentType, afterSortKey, afterId];
  const rows = area
    ? await runStatement(LIST_NEAREST, [
        ...commonValues,
        area.lat,
        area.lng,
        convertMilesToChord(area.radiusMiles),
      ])
    : await runStatement(LIST_NEWEST, commonValues);
  return buildPage(rows, ({ sortKey, id }) => [sortKey, id]);
}
