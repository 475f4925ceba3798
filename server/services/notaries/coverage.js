import { EARTH_RADIUS_MILES } from '@embossa/domain/distance.js';
import { SERVICE_RADIUS_MILES } from '@embossa/domain/limits.js';
import { defineStatement } from '../../database/statements.js';
import { CENTER } from '../geocoding/areaSearch.js';
import { convertMilesToChord } from '../geocoding/searchArea.js';

// Notaries who can offer at $now and whose own radius covers ($lat, $lng). Excluding the few
// inactive accounts is cheaper than joining every notary to users. Deleted ones have no profile.
const SERVING_NOTARIES = `
  FROM notary_profiles p
  WHERE p.position <@ (SELECT cube_enlarge(${CENTER}, ${convertMilesToChord(SERVICE_RADIUS_MILES.max)}, 3))
    AND p.position <-> ${CENTER} <= 2 * sin(p."serviceRadiusMiles" / ${2 * EARTH_RADIUS_MILES}::float8)
    AND p."userId" NOT IN (SELECT id FROM users WHERE NOT "isActive" AND "deletedAt" IS NULL)
    AND (p."commissionExpiry" IS NULL OR p."commissionExpiry" >= ($now::timestamptz AT TIME ZONE p."timeZone")::date)`;

const COUNT_SERVING = defineStatement(
  'count-serving-notaries',
  `SELECT count(*) ${SERVING_NOTARIES}`,
);

const LIST_SERVING_BASES = defineStatement(
  'list-serving-bases',
  `SELECT json_agg(p."userId") AS "notaryIds", p."baseLat" AS lat, p."baseLng" AS lng ${SERVING_NOTARIES}
    AND p."userId" NOT IN (SELECT "otherId" FROM blocked_pairs WHERE "userId" = $clientId)
  GROUP BY p."baseLat", p."baseLng"`,
);

export async function countServingNotaries({ clock, runStatement }, { lat, lng }) {
  const [{ count }] = await runStatement(COUNT_SERVING, { lat, lng, now: clock.now() });
  return count;
}

/** Returns `{ lat, lng, notaryIds }` for each base location of the notaries who serve a job. */
export const listServingBases = ({ clock, runStatement }, { lat, lng, clientId }) =>
  runStatement(LIST_SERVING_BASES, { lat, lng, clientId, now: clock.now() });
