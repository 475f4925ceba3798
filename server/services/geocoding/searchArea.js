import { EARTH_RADIUS_MILES } from '@embossa/domain/distance.js';
import { SERVICE_RADIUS_MILES } from '@embossa/domain/limits.js';
import { geocodeZip } from './geocode.js';

/** The unit-sphere chord of an arc, to compare with `position <-> position` in SQL. */
export const convertMilesToChord = (miles) => 2 * Math.sin(miles / (2 * EARTH_RADIUS_MILES));

/** The `{ lat, lng, radiusMiles }` to search, or null to list the newest from everywhere. */
export function resolveSearchArea({ zip, lat, lng, radiusMiles }, user) {
  const requestedCenter = lat === undefined ? zip && geocodeZip(zip) : { lat, lng };
  const center = requestedCenter ?? user?.serviceArea;
  if (!center) return null;
  return {
    lat: center.lat,
    lng: center.lng,
    radiusMiles: radiusMiles ?? user?.serviceArea?.radiusMiles ?? SERVICE_RADIUS_MILES.initial,
  };
}
