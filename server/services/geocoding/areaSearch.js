import { buildPage, FETCH_LIMIT } from '../../database/pagination.js';
import { convertMilesToChord, resolveSearchArea } from './searchArea.js';

const MIN_UUID = '00000000-0000-0000-0000-000000000000';

/** As a subquery it is computed once, instead of for every row. */
export const CENTER = '(SELECT to_unit_position($lat, $lng))';

/**
 * SQL for a page of `rows`, a SELECT with id, lat and lng, by (distance, id). It walks
 * `centroidTable` outward until the page is full, so its cost doesn't grow with the rows in range.
 */
export const selectNearest = (rows, centroidTable) => `
  SELECT * FROM (
    SELECT located.*, distance AS "sortKey"
    FROM (
      SELECT lat, lng, position <-> ${CENTER} AS distance FROM ${centroidTable}
      WHERE position <@ cube_enlarge(${CENTER}, $radius, 3) ORDER BY distance
    ) centroid, LATERAL (
      SELECT * FROM (${rows}) r
      WHERE (r.lat, r.lng) = (centroid.lat, centroid.lng)
        AND distance BETWEEN coalesce($afterSortKey::float8, 0) AND $radius
        AND r.id > CASE WHEN distance = $afterSortKey THEN $afterId::uuid ELSE '${MIN_UUID}' END
      ORDER BY r.id LIMIT ${FETCH_LIMIT}
    ) located
    ORDER BY "sortKey" FETCH FIRST ${FETCH_LIMIT} ROWS WITH TIES
  ) nearest ORDER BY "sortKey", id LIMIT ${FETCH_LIMIT}`;

/** SQL for a page of `rows`, a SELECT with id and createdAt, newest first. */
export const selectNewest = (rows) => `
  SELECT *, extract(epoch FROM "createdAt") AS "sortKey" FROM (${rows}) r
  WHERE ("createdAt", id) < (coalesce(to_timestamp($afterSortKey), 'infinity'), coalesce($afterId::uuid, '${MIN_UUID}'))
  ORDER BY "createdAt" DESC, id DESC LIMIT ${FETCH_LIMIT}`;

/** Runs the `nearest` statement if `query` or `user` gives an area, and `newest` otherwise. */
export async function runSearch({ runStatement }, user, query, { nearest, newest, filters }) {
  const area = resolveSearchArea(query, user);
  const [afterSortKey, afterId] = query.cursor ?? [];
  const rows = await runStatement(area ? nearest : newest, {
    viewerId: user?.id,
    lat: area?.lat,
    lng: area?.lng,
    radius: area && convertMilesToChord(area.radiusMiles),
    afterSortKey,
    afterId,
    ...filters,
  });
  return buildPage(rows, ({ sortKey, id }) => [sortKey, id]);
}
