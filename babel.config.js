const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');
const apiUrl = require('./apiUrl.config');

function configurePreset(options) {
  return [
    'module:@react-native/babel-preset',
    // Without a version, Babel assumes runtime 7.0 and copies each newer helper into every module.
    { enableBabelRuntime: babelRuntimeVersion, ...options },
  ];
}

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
  const isMetro = api.caller(caller => caller?.name === 'metro');
  return {
    // Metro converts imports itself (see metro.config.js), whereas Jest needs CommonJS.
    presets: [configurePreset({ disableImportExportTransform: isMetro })],
    // Metro takes this package's `export * as` for a require() call, and would bundle its dependencies twice.
    overrides: [
      { test: './node_modules/htmlparser2', presets: [configurePreset()] },
    ],
    // These keep the unused parts of Paper, and of the HTML renderer's Ramda, out of release bundles.
    env: { production: { plugins: ['react-native-paper/babel', 'ramda'] } },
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
