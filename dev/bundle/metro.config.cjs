// The project's Metro configuration, with changes that affect build time but not the bundle.
const { readFileSync } = require('node:fs');
const { availableParallelism } = require('node:os');
const { mergeConfig } = require('@react-native/metro-config');
const projectConfig = require('../../metro.config');

const babelConfig = readFileSync(require.resolve('../../babel.config'), 'utf8');

module.exports = mergeConfig(projectConfig, {
  // Metro's cache key omits the Babel configuration, so an edit to it would leave a stale bundle size.
  cacheVersion: projectConfig.cacheVersion + babelConfig,
  // The default on two cores is one worker.
  maxWorkers: availableParallelism(),
  transformerPath: require.resolve('./transformer.cjs'),
  transformer: {
    // The checks read only the source map's list of files, not its mappings.
    minifierConfig: {
      ...projectConfig.transformer.minifierConfig,
      sourceMap: false,
    },
  },
});
