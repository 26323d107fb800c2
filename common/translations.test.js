import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  APP_LOCALE_DIRECTORIES,
  PLACEHOLDER_PATTERN,
  readProjectFiles,
  readTranslations,
} from '@dandali/dev/testing/translations.js';
import {
  findMissingKeys,
  findUnusedKeys,
  listCaptures,
} from '@dandali/dev/testing/translationUsage.js';
import { COUNTRY_CODES } from './countries.js';
import { DEFAULT_LANGUAGE, LANGUAGES } from './languages.js';
import { CURRENCY_CODES } from './money.js';

const SOURCE_PATH_PATTERN =
  /^(?!test\b|node_modules).*(?<!\.test)\.(jsx?|eta)$/;
const PLURAL_SUFFIX_PATTERN = /_(one|two|few|many|other)$/;
// Each language's index.js takes these from i18n-iso-countries.
const PACKAGE_KEYS = COUNTRY_CODES.map(code => `isoCountryNames.${code}`);

// The app handles these without showing them, or cannot cause them.
const INTERNAL_ERROR_CODES = [
  'ACCOUNT_DELETED',
  'PROFILE_INCOMPLETE',
  'ROLE_NOT_AVAILABLE',
  'UNAUTHORIZED',
];
const INTERNAL_FIELD_ERROR_CODES = [
  'CODE_INCOMPLETE',
  'EMAIL_OR_PHONE_REQUIRED',
];

function readSource(...directories) {
  return readProjectFiles(directories, SOURCE_PATH_PATTERN).join('\n');
}

/** Returns the names of the placeholders in `text`, except the plural count. */
function listValueNames(text) {
  return listCaptures(text, PLACEHOLDER_PATTERN).filter(
    name => name !== 'count',
  );
}

function subtractKeys(keys, otherKeys) {
  return keys.filter(key => !otherKeys.includes(key));
}

const appSource = readSource('src', 'common');
const serverSource = readSource('server/src', 'server/views', 'common');
const valueSource = [
  appSource,
  serverSource,
  readSource('server/migrations'),
  ...COUNTRY_CODES,
  ...CURRENCY_CODES,
  ...Intl.supportedValuesOf('timeZone'),
].join('\n');
const appKeys = [
  ...readTranslations(APP_LOCALE_DIRECTORIES, DEFAULT_LANGUAGE).keys(),
];

function hasAppText(baseKey) {
  return appKeys.some(key => key.replace(/(_[a-z]+)+$/, '') === baseKey);
}

for (const [name, source, directories] of [
  ['app', appSource, APP_LOCALE_DIRECTORIES],
  ['server', serverSource, ['server/locales', 'common/locales']],
]) {
  const defaultTexts = readTranslations(directories, DEFAULT_LANGUAGE);
  const defaultKeys = [...defaultTexts.keys()];

  function getDefaultText(key) {
    return (
      defaultTexts.get(key) ??
      defaultTexts.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other')) ??
      ''
    );
  }

  test(`${name}: has text for every key that the code uses`, () => {
    assert.deepEqual(
      findMissingKeys(source, [...defaultKeys, ...PACKAGE_KEYS]),
      [],
    );
  });

  for (const language of LANGUAGES.filter(code => code !== DEFAULT_LANGUAGE)) {
    const texts = readTranslations(directories, language);
    const keys = [...texts.keys()];
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = defaultKeys.flatMap(key =>
      key.endsWith('_other')
        ? pluralCategories.map(category => key.replace(/other$/, category))
        : [key],
    );

    test(`${name}: has every key and plural form in ${language}`, () => {
      assert.deepEqual(subtractKeys(expectedKeys, keys), []);
    });

    test(`${name}: has no key in ${language} only`, () => {
      assert.deepEqual(subtractKeys(keys, expectedKeys), []);
    });

    test(`${name}: keeps every placeholder in ${language}`, () => {
      const mismatchedKeys = keys.filter(
        key =>
          listValueNames(texts.get(key)).join() !==
          listValueNames(getDefaultText(key)).join(),
      );

      assert.deepEqual(mismatchedKeys, []);
    });

    // English may write "1 coin", but French also uses `_one` for 0.
    test(`${name}: interpolates the count of every plural form in ${language}`, () => {
      const countedKeys = keys.filter(
        key =>
          PLURAL_SUFFIX_PATTERN.test(key) &&
          /\b1\b|\{\{count/.test(getDefaultText(key)),
      );

      assert.deepEqual(
        countedKeys.filter(key => !texts.get(key).includes('{{count')),
        [],
      );
    });
  }
}

for (const [directory, source] of [
  ['src/locales', appSource],
  ['server/locales', serverSource],
  ['common/locales', appSource + serverSource],
]) {
  test(`uses every key in ${directory}`, () => {
    const keys = [...readTranslations([directory], DEFAULT_LANGUAGE).keys()];

    assert.deepEqual(findUnusedKeys({ source, valueSource }, keys), []);
  });
}

test('has text for every error code that a member can receive', () => {
  const codes = listCaptures(
    serverSource,
    /Error\(\s*(?:\d+,\s*)?'([A-Z_]+)'/g,
  );

  assert.deepEqual(
    codes.filter(code => !hasAppText(`errors.${code}`)),
    INTERNAL_ERROR_CODES,
  );
});

test('has text for every field error code', () => {
  const codes = listCaptures(
    serverSource,
    /(?:buildIssueOptions\(|path: [^,]+,\s+code:)\s*'([A-Z_]+)'/g,
  );

  assert.deepEqual(
    codes.filter(code => !hasAppText(`fieldErrors.${code}`)),
    INTERNAL_FIELD_ERROR_CODES,
  );
});

test('has a title and a body for every notification type', () => {
  const registrySource = readProjectFiles(
    ['src/screens'],
    /notificationTypes\.js$/,
  ).join('\n');
  const types = [
    ...listCaptures(registrySource, /^ {2}([a-z]+_[a-z_]+):/gm),
    ...listCaptures(serverSource, /\btype: '([a-z]+_[a-z_]+)'/g),
  ];

  const keys = types.flatMap(type => [
    `notificationTypes.${type}.title`,
    `notificationTypes.${type}.body`,
  ]);

  assert.deepEqual(
    keys.filter(key => !hasAppText(key)),
    [],
  );
});

test('findMissingKeys reports a key without text', () => {
  const source = "t('cart.title'); t('cart.count'); t('cart.total');";

  assert.deepEqual(findMissingKeys(source, ['cart.title', 'cart.count_one']), [
    'cart.total',
  ]);
});

test('findUnusedKeys reports the text of a status that no longer exists', () => {
  const sources = {
    source: 't(`statuses.${status}`)',
    valueSource: "['paid']",
  };

  assert.deepEqual(
    findUnusedKeys(sources, ['statuses.paid', 'statuses.lost']),
    ['statuses.lost'],
  );
});
