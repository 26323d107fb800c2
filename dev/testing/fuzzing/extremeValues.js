// JSON.stringify cannot produce these two values, so `serializeJson` substitutes their text.
const RAW_JSON_BY_PLACEHOLDER = {
  '<deep nesting>': '['.repeat(30000) + ']'.repeat(30000),
  '<infinity>': '1e999',
};

const UNKNOWN_ID = '00000000-0000-7000-8000-000000000000';

const CURSORS = [
  `2027-02-30T00:00:00.000Z,${UNKNOWN_ID}`,
  `1000-01-01T00:00:00.000Z,${UNKNOWN_ID}`,
  `2999-12-31,${UNKNOWN_ID}`,
  `9999999999999999,${UNKNOWN_ID}`,
  '1,\u0000',
].map(text => Buffer.from(text).toString('base64url'));

const TEXTS = [
  '',
  ' \n',
  '\u0000',
  // Long enough for any minimum length.
  'NUL \u0000 '.repeat(13),
  'lone \ud800 '.repeat(11),
  '\udc00',
  '\'"\\ %_ ? :name $1 & | ! ( <b>',
  '{{count}} $t(key)',
  '__proto__',
  'constructor',
  // Each of these characters becomes 18 in a search token.
  'ﷺ'.repeat(200),
  '🙂'.repeat(2000),
  '<p>'.repeat(15000),
  'x'.repeat(100000),
  'http://[',
  'a\u0000@example.com',
  UNKNOWN_ID,
];

const DATES = [
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999Z',
  '9999-12-31T23:59:59-23:59',
];

const NUMBERS = [
  0,
  -1,
  0.5,
  2 ** 15,
  2 ** 31,
  10 ** 13,
  Number.MAX_SAFE_INTEGER,
  Number.MIN_SAFE_INTEGER,
  1e308,
];

const EXTREME_VALUES = [
  ...TEXTS,
  ...NUMBERS,
  ...Object.keys(RAW_JSON_BY_PLACEHOLDER),
  undefined,
  null,
  false,
  [],
  [null],
  {},
  { toString: 1 },
];

/** Returns the values to send in place of the valid `value` of the field `name`. */
export function listExtremeValues(name, value) {
  if (name === 'cursor') {
    return [...EXTREME_VALUES, ...CURSORS];
  }
  if (Array.isArray(value)) {
    return [
      ...EXTREME_VALUES,
      ...[2, 5000].map(length => Array(length).fill(value[0])),
    ];
  }
  if (/At$/.test(name) || /^\d{4}-\d\d-/.test(value)) {
    return [...EXTREME_VALUES, ...DATES];
  }
  if (typeof value === 'string') {
    return [
      ...EXTREME_VALUES,
      `${value}\u0000a`,
      `${value}\ud800`,
      value.toUpperCase(),
    ];
  }
  return EXTREME_VALUES;
}

export function serializeJson(value) {
  let json = JSON.stringify(value ?? null);
  for (const [placeholder, rawJson] of Object.entries(
    RAW_JSON_BY_PLACEHOLDER,
  )) {
    json = json.replace(`"${placeholder}"`, rawJson);
  }
  return json;
}
