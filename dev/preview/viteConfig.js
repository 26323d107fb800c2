import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';

// Libraries publish their browser builds as .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
// Several React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' };

const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { exclude: /node_modules/ },
      code: 'react-native-reanimated',
    },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        plugins: ['react-native-worklets/plugin'],
      }),
  },
};

/** The preview is served under /preview/ and proxies every other path to `apiUrl`, so the API needs no CORS. */
export function createPreviewConfig({ apiUrl, port = 0, outputDirectory }) {
  const serverOptions = {
    host: '127.0.0.1',
    port,
    proxy: { '^/(?!preview|$)': { target: apiUrl, ws: true } },
  };
  return {
    configFile: false,
    root: fileURLToPath(new URL('.', import.meta.url)),
    base: '/preview/',
    logLevel: 'error',
    plugins: [workletsPlugin],
    define: { global: 'globalThis', __DEV__: 'false' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
      },
    },
    build: {
      outDir: outputDirectory,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        input: fileURLToPath(new URL('app.html', import.meta.url)),
        moduleTypes: MODULE_TYPES,
      },
    },
    server: serverOptions,
    preview: serverOptions,
  };
}
