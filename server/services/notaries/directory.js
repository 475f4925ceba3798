import { buildPage, FETCH_LIMIT } from '../../database/pagination.js';
import { NotFoundError } from '../../errors.js';
import { convertMilesToChord, resolveSearchArea } from '../geocoding/searchArea.js';

/** The columns that presentNotary needs, from users `u` and notary_profiles `p`. */
export const NOTARY_COLUMNS = `
  u.id, u."displayName", u."photoPath", p."commissionState", p."commissionExpiry", p."ratingAvg", p."ratingCount",
  p."completedCount", p.languages, p."baseZip", p."serviceRadiusMiles", p."timeZone", p.office,
  (SELECT coalesce(json_agg(json_build_object('kind', kind, 'expiry', expiry)), '[]')
   FROM credential_docs WHERE "notaryId" = u.id) AS credentials`;

// $1 is the viewer's id in every statement here.
const VISIBLE_NOTARIES = `
  FROM notary_profiles p JOIN users u ON u.id = p."userId"
  WHERE u."suspendedAt" IS NULL AND u.id NOT IN (SELECT "otherId" FROM blocked_pairs WHERE "userId" = $1)`;

const LIST_NEAREST = {
  name: 'list-nearest-notaries',
  text: `
    SELECT ${NOTARY_COLUMNS}, page."sortKey"
    FROM (
      SELECT * FROM (
        SELECT u.id, p.position <-> to_unit_position($4, $5) AS "sortKey" ${VISIBLE_NOTARIES} AND u."isActive"
          AND p.position <@ cube_enlarge(to_unit_position($4, $5), $6, 3)
          AND p.position <-> to_unit_position($4, $5) <= $6
          AND ($3::uuid IS NULL OR (p.position <-> to_unit_position($4, $5), u.id) > ($2, $3))
        ORDER BY "sortKey" FETCH FIRST ${FETCH_LIMIT} ROWS WITH TIES
      ) nearest ORDER BY "sortKey", id LIMIT ${FETCH_LIMIT}
    ) page JOIN users u USING (id) JOIN notary_profiles p ON p."userId" = u.id
    ORDER BY page."sortKey", u.id`,
};

const LIST_NEWEST = {
  name: 'list-newest-notaries',
  text: `
    SELECT ${NOTARY_COLUMNS}, extract(epoch FROM u."createdAt") AS "sortKey" ${VISIBLE_NOTARIES}
      AND u."isActive" AND u.role = 'notary'
      AND ($3::uuid IS NULL OR (u."createdAt", u.id) < (to_timestamp($2), $3))
    ORDER BY u."createdAt" DESC, u.id DESC LIMIT ${FETCH_LIMIT}`,
};

const FIND_PROFILE = {
  name: 'find-notary-profile',
  text: `
    SELECT ${NOTARY_COLUMNS}, p.bio, p."commissionNumber", u."createdAt",
      (SELECT coalesce(json_object_agg(stars, count), '{}')
       FROM (SELECT stars, count(*) FROM reviews WHERE "notaryId" = u.id GROUP BY stars) spread) AS "starCounts"
    ${VISIBLE_NOTARIES} AND u.id = $2`,
};

export async function searchNotaries({ runStatement }, user, query) {
  const area = resolveSearchArea(query, user);
  const [afterSortKey, afterId] = query.cursor ?? [];
  const commonValues = [user?.id, afterSortKey, afterId];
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

export async function findPublicProfile({ runStatement }, user, notaryId) {
  const [notary] = await runStatement(FIND_PROFILE, [user?.id, notaryId]);
  if (!notary) throw new NotFoundError('profile');
  return notary;
}
