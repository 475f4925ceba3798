import { defineStatement } from '../../database/statements.js';
import { NotFoundError } from '../../errors.js';
import { runSearch, selectNearest, selectNewest } from '../geocoding/areaSearch.js';

/** The columns that presentNotary needs, from users `u` and notary_profiles `p`. */
export const NOTARY_COLUMNS = `
  u.id, u."displayName", u."photoPath", p."commissionState", p."commissionExpiry", p."ratingAvg", p."ratingCount",
  p."completedCount", p.languages, p."baseZip", p."serviceRadiusMiles", p."timeZone", p.office,
  (SELECT coalesce(json_agg(json_build_object('kind', kind, 'expiry', expiry)), '[]')
   FROM credential_docs WHERE "notaryId" = u.id) AS credentials`;

const VISIBLE_NOTARIES = `
  FROM notary_profiles p JOIN users u ON u.id = p."userId"
  WHERE u."suspendedAt" IS NULL AND u.id NOT IN (SELECT "otherId" FROM blocked_pairs WHERE "userId" = $viewerId)`;

const NEAREST_NOTARY_IDS = selectNearest(
  `SELECT p."userId" AS id, p."baseLat" AS lat, p."baseLng" AS lng ${VISIBLE_NOTARIES} AND u."isActive"`,
  'notary_centroids',
);

const LIST_NEAREST = defineStatement(
  'list-nearest-notaries',
  `
    SELECT ${NOTARY_COLUMNS}, page."sortKey"
    FROM (${NEAREST_NOTARY_IDS}) page JOIN users u USING (id) JOIN notary_profiles p ON p."userId" = u.id
    ORDER BY page."sortKey", u.id`,
);

const LIST_NEWEST = defineStatement(
  'list-newest-notaries',
  selectNewest(
    `SELECT ${NOTARY_COLUMNS}, u."createdAt" ${VISIBLE_NOTARIES} AND u."isActive" AND u.role = 'notary'`,
  ),
);

const FIND_PROFILE = defineStatement(
  'find-notary-profile',
  `
    SELECT ${NOTARY_COLUMNS}, p.bio, p."commissionNumber", u."createdAt",
      (SELECT coalesce(json_object_agg(stars, count), '{}')
       FROM (SELECT stars, count(*) FROM reviews WHERE "notaryId" = u.id GROUP BY stars) spread) AS "starCounts"
    ${VISIBLE_NOTARIES} AND u.id = $notaryId`,
);

export const searchNotaries = (context, user, query) =>
  runSearch(context, user, query, { nearest: LIST_NEAREST, newest: LIST_NEWEST });

export async function findPublicProfile({ runStatement }, user, notaryId) {
  const [notary] = await runStatement(FIND_PROFILE, { viewerId: user?.id, notaryId });
  if (!notary) throw new NotFoundError('profile');
  return notary;
}
