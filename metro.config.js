const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const apiUrl = require('./apiUrl.config');

const defaultConfig = getDefaultConfig(__dirname);
const { minifierConfig } = defaultConfig.transformer;

module.exports = mergeConfig(defaultConfig, {
  // The transform cache is keyed by file content, which does not include the inlined address.
  cacheVersion: apiUrl,
  resolver: {
    // Without "module", the zod resolver's CommonJS build brings in a second copy of react-hook-form.
    resolverMainFields: ['react-native', 'browser', 'module', 'main'],
  },
  transformer: {
    getTransformOptions: async () => ({
      // Metro's import transform emits less code than Babel's, and lets it drop the other platform's branches.
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
    // Hermes reads UTF-8, which is shorter than escape sequences.
    minifierConfig: {
      ...minifierConfig,
      output: { ...minifierConfig.output, ascii_only: false },
    },
    // Skips a pass that shortens the module wrapper's parameter names, which the minifier shortens anyway.
    optimizationSizeLimit: 0,
  },
});
