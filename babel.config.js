const apiUrl = require('./apiUrl.config');

module.exports = api => {
  api.cache.using(() => process.env.BABEL_ENV);
  // Metro sets BABEL_ENV for each transform.
  if (
    process.env.BABEL_ENV === 'production' &&
    !apiUrl.startsWith('https://')
  ) {
    throw new Error(
      `A release build requires an https:// DANDALI_API_URL; received ${apiUrl}`,
    );
  }
  process.env.DANDALI_API_URL = apiUrl;
  return {
    presets: ['module:@react-native/babel-preset'],
    // Keeps unused Paper components out of release bundles.
    env: { production: { plugins: ['react-native-paper/babel'] } },
    plugins: [
      [
        'transform-inline-environment-variables',
        { include: ['DANDALI_API_URL'] },
      ],
      // zod uses `export * as`, which the preset does not transform. The worklets plugin must be last.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
