import fc from 'fast-check';

const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

const BAD_STRINGS = [
  ...['', ' ', '\u0000', '\udfff\ud800', '\u202e\u200b', '\r\nX-Injected: 1', 'ﷺ'.repeat(50)],
  ...["'; SELECT 1 --", '$1 $2 $$ :id ?', '\\', '\\u0000', '%', '../..', '__proto__'],
  ...['constructor', 'x'.repeat(5000), '😀'.repeat(250), `a${'\u0301'.repeat(400)}`],
  ...['NaN', 'Infinity', '-1', '1e999', '1e-999', '5e-324', '2147483648', '0x10', '00000'],
  ...['0000-01-01', '2027-02-30', '1900-01-01', '2199-12-31', '+275760-09-13T00:00:00Z'],
  ...['1900-01-01T00:00:00+23:59', '2199-12-31T23:59:59.999999999Z', '2027-06-30T23:59:60Z'],
  ...[UNKNOWN_ID, `{${UNKNOWN_ID}}`, `${UNKNOWN_ID}\n`, 'constructor, TX', '\u0000 Elm 78704'],
];

const BAD_NUMBERS = [0, -1, 0.5, 5e-324, 90, -180, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e308];

/** Every field gets all of these, as well as generated values. */
export const ESSENTIAL_STRINGS = ['a\u0000b', 'a\ud800b', '99999999999999999999'];
export const ESSENTIAL_VALUES = [...ESSENTIAL_STRINGS, null, 2 ** 31, 1e308, [], { length: 1 }];

export const badString = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...BAD_STRINGS) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);

export const badValue = fc.oneof(
  { weight: 4, arbitrary: badString },
  { weight: 2, arbitrary: fc.constantFrom(...BAD_NUMBERS) },
  { weight: 1, arbitrary: fc.constantFrom(undefined, true, { toString: 1 }, { $ne: null }) },
  { weight: 1, arbitrary: fc.array(badString, { maxLength: 2 }) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
);

const sortKey = fc.constantFrom(...BAD_NUMBERS, '1900-01-01T00:00:00+23:59', 'older', 'newer');

// The tuples have the shapes of real cursors, so that extreme keys reach the queries.
export const badCursor = fc
  .oneof(
    badValue,
    fc.tuple(sortKey, sortKey),
    fc.tuple(sortKey, fc.constant(UNKNOWN_ID)),
    fc.tuple(sortKey, sortKey, fc.constant(UNKNOWN_ID)),
  )
  .map((keys) => Buffer.from(JSON.stringify(keys ?? null)).toString('base64url'));

export const BAD_PATH_SEGMENTS = [UNKNOWN_ID, '%00', '%', '%ff', '%ed%a0%80', '..%2f', '1', 'null'];

export const BAD_QUERY_STRINGS = ['%', '%00=%ff', '__proto__[a]=1', 'cursor=a&cursor=b&zip&zip'];

export const BAD_HEADERS = Object.entries({
  authorization: ['Bearer', 'Bearer \xff', 'Basic Og==', `Bearer ${'x'.repeat(8000)}`],
  'content-type': ['', ';', 'application/json; charset=x', 'application/json; charset=utf-32'],
  'content-encoding': ['gzip', 'br', 'constructor'],
  'idempotency-key': ['', '\xff\xa0', 'x'.repeat(5000)],
  range: ['bytes=99999-', 'bytes=5-1', 'bytes=0-1e9', 'x'],
  'if-match': ['"x"'],
  'if-unmodified-since': ['Thu, 01 Jan 1970 00:00:00 GMT', 'x'],
  origin: ['null', '\xff'],
  'x-forwarded-for': ['', ',', '::ffff:1.2.3.4%0', '::1.2.3.4', '[x]:1', 'x'.repeat(1000)],
}).flatMap(([name, values]) => values.map((value) => ({ [name]: value })));

export const BAD_JSON_BODIES = [
  ...['', '{', 'null', '[]', '"a"', '\u0000', '{"__proto__":{"role":"notary"}}', '{"a":1e999}'],
  '['.repeat(15_000) + ']'.repeat(15_000),
];
