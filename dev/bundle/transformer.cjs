// Metro transforms each module once per platform, although the platform affects only code that reads
// `Platform.OS` or `Platform.select`. This wrapper reuses every other result for the second platform.
const { FileStore, stableHash } = require('metro-cache');
const defaultTransformer = require('metro-transform-worker');

const store = new FileStore({ root: process.env.TRANSFORM_DIRECTORY });

async function transform(config, projectRoot, filename, source, options) {
  const isPlatformSpecific =
    options.type === 'asset' || source.includes('Platform');
  const key = stableHash({
    ...options,
    filename,
    platform: isPlatformSpecific ? options.platform : null,
  });
  const storedResult = await store.get(key);
  if (storedResult) {
    return storedResult;
  }
  const result = await defaultTransformer.transform(
    config,
    projectRoot,
    filename,
    source,
    options,
  );
  await store.set(key, result);
  return result;
}

module.exports = { transform, getCacheKey: defaultTransformer.getCacheKey };
