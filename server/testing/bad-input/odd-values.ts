import { PROBE_TIME } from '../probe';
import { DAY_MS, HOUR_MS, toIso } from '../../../core/rules/durations';

const cursorOf = (key: unknown): string =>
  Buffer.from(JSON.stringify(key)).toString('base64url');

const NEARBY_MS = [0, 1, HOUR_MS, 17 * HOUR_MS, 8 * DAY_MS, 400 * DAY_MS];
const nearbyInstants = NEARBY_MS.flatMap(gap => [
  toIso(PROBE_TIME - gap),
  toIso(PROBE_TIME + gap),
]);

export const oddCursors = [
  ...[[], [1], ['a'], ['a', 'b'], [1, 'a'], ['a', 1], [1, 1], [1, 1, 1]],
  ...[
    [1, 1, 'a'],
    [1, 'a', 'a'],
    [2 ** 53 - 1, 'a'],
    [-1, 2 ** 40, 'a'],
  ],
  ...[['\0', '\0'], ['\ud800', 'a'], [null, null], [0.5, 'a'], [2 ** 40]],
  ...[{}, null, 7, 'a'],
].map(cursorOf);

/** Most of these pass some field's check, and so reach the code behind it. */
export const oddScalars: unknown[] = [
  ...[
    '',
    ' ',
    '\0',
    '\n',
    '%',
    '_',
    '\\',
    "'",
    '"',
    '--',
    '$1',
    '?',
    '/',
    '../a',
  ],
  ...['<b>&', '=1+1', '{{name}}', '$&', '__proto__', 'constructor', 'null'],
  ...['🧹', '\ud800', '\u0301', '\u202e', 'İß', '\ufdfa'.repeat(200), 'نظافة'],
  ...[
    'a b '.repeat(50),
    'é'.repeat(200),
    '語'.repeat(4_000),
    'x\n'.repeat(2_000),
  ],
  ...[
    '0',
    '-1',
    '1',
    '200',
    '999999999',
    '1e9',
    '0.0001',
    '999999999.99',
    'NaN',
  ],
  ...['true', 'false', '00:00', '02:30', '23:59', '24:00', '+1 312 555 0142'],
  ...['2000-01-01', '2999-12-31', '2027-02-29', '2028-02-29', '2027-03-14'],
  ...nearbyInstants,
  ...nearbyInstants.map(instant => instant.slice(0, 10)),
  ...['2000-01-01T00:00+14:00', '2999-12-31T23:59:59.999999999-14:59'],
  ...['2027-03-14T02:30:00-06:00', '1970-01-01T00:00:00Z', '+275760-09-13'],
  ...['UTC', 'Pacific/Kiritimati', 'Mars/Olympus', 'local', 'a@b.co', 'ñ@ñ.ñ'],
  ...['00000000-0000-0000-0000-000000000000'],
  ...['/photos/00000000-0000-0000-0000-000000000000'],
  ...[0, 1, -1, 2, 7, 0.5, 0.001, 0.1 + 0.2, 1e-7, 5e-324, 90, -90, 180, -180],
  ...[
    1_000,
    999_999,
    1e6,
    1e7,
    1e9,
    2e9,
    2 ** 31,
    2 ** 53,
    1e21,
    1e308,
    -1e308,
  ],
  true,
  false,
  null,
];

export const oddShapes: unknown[] = [
  ...[[], [[]], [null], [{}], ['a', 'a'], {}, { a: 1 }, { length: 1 }],
  ...[{ toString: 1, valueOf: 1 }, { constructor: {} }, { toJSON: 1 }],
  JSON.parse(`${'['.repeat(500)}${']'.repeat(500)}`),
];

/** Whole bodies and frames that are not what JSON objects should be. */
export const brokenTexts = [
  ...['', '{', 'null', '7', '"a"', '[]', '{"a":1e999}', '{"type":{}}', '\0'],
  ...['{"__proto__":{"isAdmin":true}}', '{"type":"constructor"}', '\ufeff{}'],
  `${'['.repeat(50_000)}${']'.repeat(50_000)}`,
];

export const oddContentTypes = [
  'application/json',
  'application/json; charset=utf-16',
  'text/plain',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
  ';',
];

export const brokenQueries = [
  '%',
  'limit=1&limit=2',
  'a[b]=1',
  '__proto__=1',
  'search=%ff',
];
