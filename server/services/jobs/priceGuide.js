import { PRICE_GUIDE_MIN_SAMPLES, PRICE_GUIDE_RADIUS_MILES } from '@embossa/domain/limits.js';
import { geocodeZip } from '../geocoding/geocode.js';
import { listZipsWithin } from '../geocoding/zipTable.js';

const READ_QUARTILES = {
  name: 'read-price-quartiles',
  text: `
    SELECT count(*) AS "sampleCount",
      percentile_disc(ARRAY[0.25, 0.75]) WITHIN GROUP (ORDER BY "priceCents") AS quartiles
    FROM jobs WHERE status = 'completed' AND "documentCategory" = $1 AND mode = $2 AND zip = ANY($3)`,
};

/** The interquartile range of completed prices nearby. Both bounds are null with too few samples. */
export async function readPriceGuide({ runStatement }, { documentType, mode, zip }) {
  const nearbyZips = listZipsWithin(geocodeZip(zip), PRICE_GUIDE_RADIUS_MILES).map(
    (record) => record.zip,
  );
  const [{ sampleCount, quartiles }] = await runStatement(READ_QUARTILES, [
    documentType,
    mode,
    nearbyZips,
  ]);
  const [lowCents, highCents] = sampleCount >= PRICE_GUIDE_MIN_SAMPLES ? quartiles : [null, null];
  return { lowCents, highCents };
}
