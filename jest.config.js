// Packages that publish ES modules, JSX or Flow, which Jest must transform.
const TRANSFORMED_PACKAGE_PATTERN =
  '(@[^/]+/)?[^/]*react-native|@react-navigation|@native-html|@shopify|nanoid|stringify-entities|character-entities';

// Build output holds no Flow, so SWC can transform it, in a fraction of Babel's time.
const LIBRARY_BUILD_PATTERN =
  'node_modules/(@[^/]+/)?[^/]+/(lib|dist|build)/.+\\.js$';
const LIBRARY_TRANSFORMER = [
  '@swc/jest',
  {
    jsc: {
      parser: { syntax: 'ecmascript', jsx: true },
      transform: { react: { runtime: 'automatic' } },
    },
    // Evaluates each import on first use, as Metro's inline requires do.
    module: { lazy: { patterns: ['.*'] } },
    inputSourceMap: false,
  },
];

// Every route, the shared components and the native adapters. No other directory of src/ reads the platform.
const PLATFORM_TEST_PATTERN =
  '<rootDir>/src/{components,native,navigation}/**/*.test.{js,jsx}';
const FEATURE_TEST_PATTERN = '<rootDir>/src/screens/**/*.test.jsx';

function createProject(platform, overrides) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    resolver: '<rootDir>/src/test/resolver.js',
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.{js,jsx}'],
    transform: {
      [LIBRARY_BUILD_PATTERN]: LIBRARY_TRANSFORMER,
      '\\.(jsx|mjs)$': 'babel-jest',
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGE_PATTERN})`,
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/src/test/setup.js'],
    clearMocks: true,
    ...overrides,
  };
}

module.exports = {
  projects: [
    createProject('android'),
    createProject('ios', { testMatch: [PLATFORM_TEST_PATTERN] }),
    createProject('ios', {
      displayName: 'ios-features',
      testMatch: [FEATURE_TEST_PATTERN],
    }),
  ],
  globalSetup: '<rootDir>/src/test/startServerProcess.js',
  testTimeout: 180000,
  // A worker whose heap has grown to gigabytes exits too slowly for Jest, which then reports a leak.
  workerIdleMemoryLimit: '1GB',
  maxWorkers: '100%',
};
