import fc from 'fast-check';
import {
  BAD_HEADERS,
  BAD_JSON_BODIES,
  BAD_PATH_SEGMENTS,
  BAD_QUERY_STRINGS,
  badCursor,
  badString,
  badValue,
  ESSENTIAL_STRINGS,
  ESSENTIAL_VALUES,
} from './badValues.js';
import { encodeMultipart } from './rawRequests.js';

export const SAMPLE_COUNT = Number(process.env.FUZZ_SAMPLE_COUNT ?? 2);

/** Returns `sample(arbitrary)`, which gives different values on each call and the same on each run. */
export function createSampler(seed) {
  let callCount = 0;
  return (arbitrary) => {
    callCount += 1;
    return fc.sample(arbitrary, {
      seed: seed * 1000 + callCount,
      numRuns: SAMPLE_COUNT,
      unbiased: true,
    });
  };
}

// A discriminated union has `options` instead of a `shape`.
function listFieldNames(schema) {
  const objectSchemas = schema ? (schema.options ?? [schema]) : [];
  return [...new Set(objectSchemas.flatMap(({ shape }) => Object.keys(shape)))];
}

/** One `{ [name]: value }` for each field of `schema` and each value of `listValues(name)`. */
const combineFields = (schema, listValues) =>
  listFieldNames(schema).flatMap((name) => listValues(name).map((value) => ({ [name]: value })));

export const listBadFields = (schema, sample) =>
  combineFields(schema, () => [...ESSENTIAL_VALUES, ...sample(badValue)]);

const listBadTextFields = (schema, sample) =>
  combineFields(schema, (name) => [
    ...ESSENTIAL_STRINGS,
    ...(name === 'cursor'
      ? sample(fc.array(badCursor, { minLength: 8 })).flat()
      : sample(badString)),
  ]);

function listUploadMutations(route, { body, file }, sample) {
  const encoded = encodeMultipart(body ?? {}, file);
  const truncate = (bytes) => fc.nat(bytes.length - 1).map((length) => bytes.subarray(0, length));
  const badFiles = [
    ...[...ESSENTIAL_STRINGS, '', '"', ...sample(badString)].map((filename) => ({ filename })),
    ...['', 'other', 'file[]'].map((partName) => ({ partName })),
    ...[...sample(truncate(file.bytes)), ...sample(fc.uint8Array())].map((bytes) => ({ bytes })),
    ...['PK\x03\x04', 'II*\0', 'ID3', '\x1f\x8b\x08', '\x1aE\xdf\xa3'].map((signature) => ({
      bytes: Buffer.from(signature, 'latin1'),
    })),
  ];
  const badBodies = [
    ...listBadTextFields(route.body, sample),
    ...['', '__proto__', 'name[', 'file'].map((name) => ({ [name]: 'a' })),
  ];
  return [
    ...badFiles.map((badFile) => ({ file: badFile })),
    ...badBodies.map((badBody) => ({ body: badBody })),
    ...['', ...sample(truncate(encoded))].map((payload) => ({ payload })),
    { headers: { 'content-type': 'multipart/form-data' } },
  ];
}

const listJsonMutations = (route, sample) => [
  ...listBadFields(route.body, sample).map((body) => ({ body })),
  ...(route.body ? BAD_JSON_BODIES : []).map((payload) => ({ payload })),
];

export const applyMutation = (request, { query, body, file, ...replacements }) => ({
  ...request,
  ...replacements,
  query: { ...request.query, ...query },
  body: { ...request.body, ...body },
  file: request.file && { ...request.file, ...file },
});

/** Each mutation replaces one part of the `valid` request to `route`. */
export function listMutations(route, valid, sample) {
  const readsHeaders = route.headers || route.isDownload;
  const badHeaders = readsHeaders ? BAD_HEADERS : sample(fc.constantFrom(...BAD_HEADERS));
  return [
    ...(valid.id ? BAD_PATH_SEGMENTS : []).map((id) => ({ id })),
    ...(route.query ? BAD_QUERY_STRINGS : []).map((queryString) => ({ queryString })),
    ...listBadTextFields(route.query, sample).map((query) => ({ query })),
    ...(route.isUpload
      ? listUploadMutations(route, valid, sample)
      : listJsonMutations(route, sample)),
    ...badHeaders.map((headers) => ({ headers })),
  ];
}
