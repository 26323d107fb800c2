// Packages that publish ES modules, JSX or Flow, which Jest must transform.
const TRANSFORMED_PACKAGE_PATTERN =
  '(@[^/]+/)?[^/]*react-native|@react-navigation|@native-html|@shopify|nanoid|stringify-entities|character-entities';

function createProject(platform) {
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
  };
}

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  testTimeout: 180000,
  maxWorkers: '75%',
};
