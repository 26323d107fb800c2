const TEST_FILES = ['**/*.test.{js,jsx}', 'src/test/**'];

// Each directory of src/ may import only those after it.
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'providers',
  'api',
  'utils',
  'assets',
];

// A server module may not import a module of a higher layer. Unlisted modules are features, the middle layer.
const CROSS_FEATURE_MODULES = [
  'account',
  'auth',
  'moderation',
  'overviews',
  'publicPages',
  'system',
];
const BASE_MODULES = [
  'media',
  'messaging',
  'notifications',
  'payments',
  'users',
  'visibility',
  'wallet',
];

const MODULE_DIRECTORY = 'server/src/modules';

const IMPORT_ZONES = [
  {
    target: ['index.js', 'App.jsx', 'src', 'common', 'server'],
    from: ['dev', 'e2e', 'src/test'],
  },
  { target: ['src', 'common'], from: 'server' },
  { target: ['server', 'common'], from: 'src' },
  ...APP_LAYERS.map((layer, index) => ({
    target: `src/${layer}`,
    from: ['native', ...APP_LAYERS.slice(0, index)].map(name => `src/${name}`),
  })),
  { target: ['server/src/lib', 'server/src/plugins'], from: MODULE_DIRECTORY },
  {
    target: BASE_MODULES.map(name => `${MODULE_DIRECTORY}/${name}`),
    from: MODULE_DIRECTORY,
    except: BASE_MODULES,
  },
  {
    target: `${MODULE_DIRECTORY}/!(${CROSS_FEATURE_MODULES.join('|')})/**`,
    from: CROSS_FEATURE_MODULES.map(name => `${MODULE_DIRECTORY}/${name}`),
  },
];

// React Native lacks these or, like URL, only approximates them. Node and browsers have them, so tests would pass.
const UNAVAILABLE_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'sessionStorage',
  'crypto',
  'structuredClone',
  'Buffer',
  'URL',
];
const UNAVAILABLE_PROPERTIES = [
  ...[
    'RelativeTimeFormat',
    'PluralRules',
    'DisplayNames',
    'ListFormat',
    'Segmenter',
    'Locale',
    'supportedValuesOf',
  ].map(property => ({ object: 'Intl', property })),
  { object: 'StyleSheet', property: 'absoluteFillObject' },
  { property: 'formatToParts' },
  { property: 'toSorted' },
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2024: true },
  ignorePatterns: ['/android', '/build', '/ios', '/test-results'],
  settings: {
    'import/extensions': ['.js', '.jsx'],
    'import/ignore': ['node_modules'],
    'import/resolver': {
      node: { extensions: ['.js', '.jsx'], preserveSymlinks: false },
    },
  },
  rules: {
    'import/named': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    'no-nested-ternary': 'error',
  },
  overrides: [
    {
      files: ['*.js', '*.jsx'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: { jsx: true },
      },
      rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
    },
    {
      files: ['*.js', '*.jsx'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          { basePath: __dirname, zones: IMPORT_ZONES },
        ],
      },
    },
    {
      files: ['App.jsx', 'src/**', 'common/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-console': 'error',
        // A string outside <Text>, even a space, is an error on a phone but not in a browser.
        'react-native/no-raw-text': ['error', { skip: ['NativeText'] }],
        'no-restricted-globals': ['error', ...UNAVAILABLE_GLOBALS],
        'no-restricted-properties': [
          'error',
          ...UNAVAILABLE_PROPERTIES,
          {
            property: 'invalidateQueries',
            message:
              'Use src/api/invalidation, which also covers a fetch in flight.',
          },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              ":matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator='&&']",
            message: 'Use a ternary: a 0 outside <Text> crashes on a phone.',
          },
        ],
      },
    },
    {
      files: ['src/api/invalidation.js'],
      rules: {
        'no-restricted-properties': ['error', ...UNAVAILABLE_PROPERTIES],
      },
    },
    {
      files: [
        './*.js',
        'server/**',
        'dev/**',
        'e2e/**',
        'bench/**',
        ...TEST_FILES,
      ],
      env: { node: true },
      globals: { File: 'readonly' },
      rules: {
        'no-restricted-properties': [
          'error',
          { property: 'pluck', message: 'Use fetchColumnValues.' },
        ],
      },
    },
    { files: ['src/**/*.test.{js,jsx}', 'src/test/**'], env: { jest: true } },
    {
      files: ['dev/preview/**', 'e2e/**'],
      env: { browser: true },
      // Playwright reads a fixture's dependencies from its destructured parameter, even when there are none.
      rules: {
        'no-empty-pattern': [
          'error',
          { allowObjectPatternsAsParameters: true },
        ],
      },
    },
  ],
};
