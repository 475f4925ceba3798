import { readFileSync } from 'node:fs';

/** Every `{ zip, city, state, tz }` of the bundled table. It has no quoted fields. */
export const ZIP_ROWS = readFileSync(new URL('../../server/data/zips.csv', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => line.split(','))
  .map(([zip, city, state, , , tz]) => ({ zip, city, state, tz }));
