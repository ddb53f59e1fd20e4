const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';
const NESTING_DEPTH = 1000;

const NUMBERS = [
  0,
  1,
  -1,
  0.5,
  5e-324,
  1e-200,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  -1e308,
];
const INSTANTS = [
  '0000-01-01T00:00:00Z',
  '0001-01-01T00:00:00+23:59',
  '1000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999999999Z',
  '9999-12-31T23:59:59-23:59',
  `2027-01-01T00:00:00.${'1'.repeat(200)}Z`,
];
const TEXTS = [
  ...[
    '',
    ' ',
    'a',
    '\0',
    'a\0b',
    '\ud800',
    'a\udc00b',
    '\u0301',
    '\u200b',
    '😀',
    'ﷺ',
    'İß',
    'a\r\nb',
  ],
  ...[
    '%',
    '_',
    '\\',
    "'",
    '"',
    '?',
    ':id',
    '$1',
    '{a,"}',
    '(',
    '\\u0000',
    '__proto__',
    'constructor',
  ],
  ...['1e999', 'NaN', '-0', '0.001', '9'.repeat(12), '9'.repeat(19), '9'.repeat(40)],
  ...['0000-01-01', '9999-12-31', '2027-02-30', '24:00', 'TH', 'THB'],
];
const WRONG_TYPES = [undefined, null, true, false, [], [null], ['a', 'b'], {}, { toString: 1 }];

export const MALFORMED_VALUES = [
  ...WRONG_TYPES,
  ...NUMBERS,
  ...TEXTS,
  ...INSTANTS,
  UNKNOWN_ID,
  [UNKNOWN_ID, UNKNOWN_ID],
  JSON.parse('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)),
];

/** Whole request bodies and frames. */
export const MALFORMED_DOCUMENTS = [
  '{"type":',
  'null',
  '{"__proto__":{"type":"ping"},"data":null}',
  '['.repeat(30_000) + ']'.repeat(30_000),
  Buffer.from([0xff, 0xfe, 0]),
];

const SORT_KEYS = [
  ...[...NUMBERS, ...INSTANTS].map((value) => [value, UNKNOWN_ID]),
  ...NUMBERS.flatMap((number) => [
    [number],
    [number, 0, '1'],
    [0, number, '1'],
    ['2027-01-01T00:00:00Z', 0, number, UNKNOWN_ID],
  ]),
  ...INSTANTS.map((instant) => [instant, 0, 0, UNKNOWN_ID]),
  ...['\0', '9'.repeat(40)].map((text) => [0, 0, text]),
];

/** Cursors with the encoding and tuple shapes of real ones, and extreme contents. */
export const MALFORMED_CURSORS = SORT_KEYS.map((sortKey) =>
  Buffer.from(JSON.stringify(sortKey)).toString('base64url'),
);
