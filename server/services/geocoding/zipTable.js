import { readFileSync } from 'node:fs';
import { calculateDistanceMiles } from '@embossa/domain/distance.js';
import { removeAccents } from '@embossa/domain/text.js';
import { parse } from 'csv-parse/sync';

const MILES_PER_LATITUDE_DEGREE = 69;
const CITY_ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['n', 'north'],
  ['s', 'south'],
  ['e', 'east'],
  ['w', 'west'],
]);

/** "St. Louis", "saint louis" and "SAINT-LOUIS" share one key, as do "McLean" and "Mc Lean". */
function createCityKey(city, state) {
  const words = removeAccents(city)
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[^a-z0-9]+/);
  return `${words.map((word) => CITY_ABBREVIATIONS.get(word) ?? word).join('')},${state}`;
}

export const ZIP_RECORDS = parse(readFileSync(new URL('../../data/zips.csv', import.meta.url)), {
  from: 2,
}).map(([zip, city, state, lat, lng, timeZone]) => ({
  zip,
  city,
  state,
  lat: Number(lat),
  lng: Number(lng),
  timeZone,
}));

const recordsByZip = new Map(ZIP_RECORDS.map((record) => [record.zip, record]));

const recordsByCity = new Map();
for (const record of ZIP_RECORDS) {
  const key = createCityKey(record.city, record.state);
  if (!recordsByCity.has(key)) recordsByCity.set(key, []);
  recordsByCity.get(key).push(record);
}

export const findZip = (zip) => recordsByZip.get(zip);

export const listCityZips = (city, state) => recordsByCity.get(createCityKey(city, state)) ?? [];

export const listZipsWithin = (center, miles) =>
  ZIP_RECORDS.filter(
    (record) =>
      Math.abs(record.lat - center.lat) * MILES_PER_LATITUDE_DEGREE <= miles &&
      calculateDistanceMiles(center, record) <= miles,
  );

export const findNearestZip = (point, maxMiles) =>
  listZipsWithin(point, maxMiles).sort(
    (a, b) => calculateDistanceMiles(point, a) - calculateDistanceMiles(point, b),
  )[0];
