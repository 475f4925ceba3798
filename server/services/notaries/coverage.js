import { EARTH_RADIUS_MILES } from '@embossa/domain/distance.js';
import { SERVICE_RADIUS_MILES } from '@embossa/domain/limits.js';
import { convertMilesToChord } from '../geocoding/searchArea.js';

// Notaries who can offer at time $3 and whose own radius covers the point ($1, $2).
const SERVING_NOTARIES = `
  FROM notary_profiles p JOIN users u ON u.id = p."userId"
  WHERE p.position <@ cube_enlarge(to_unit_position($1, $2), ${convertMilesToChord(SERVICE_RADIUS_MILES.max)}, 3)
    AND p.position <-> to_unit_position($1, $2) <= 2 * sin(p."serviceRadiusMiles" / ${2 * EARTH_RADIUS_MILES}::float8)
    AND u."isActive"
    AND (p."commissionExpiry" IS NULL OR p."commissionExpiry" >= ($3::timestamptz AT TIME ZONE p."timeZone")::date)`;

const COUNT_SERVING = {
  name: 'count-serving-notaries',
  text: `SELECT count(*) ${SERVING_NOTARIES}`,
};

const LIST_SERVING = {
  name: 'list-serving-notaries',
  text: `
    SELECT u.id, p."baseLat" AS lat, p."baseLng" AS lng ${SERVING_NOTARIES}
      AND u.id NOT IN (SELECT "otherId" FROM blocked_pairs WHERE "userId" = $4)`,
};

export async function countServingNotaries({ clock, runStatement }, { lat, lng }) {
  const [{ count }] = await runStatement(COUNT_SERVING, [lat, lng, clock.now()]);
  return count;
}

export const listServingNotaries = ({ clock, runStatement }, job) =>
  runStatement(LIST_SERVING, [job.lat, job.lng, clock.now(), job.clientId]);
