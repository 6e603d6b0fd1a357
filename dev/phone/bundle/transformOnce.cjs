// Metro compiles every file again for each platform, though few come out differently. This keeps
// the first platform's result for the second, for the length of one `npm run bundle`.
const { FileStore, stableHash } = require('metro-cache');
const worker = require('metro-transform-worker');

/** Everything that Metro or Expo's Babel preset replaces according to the platform. */
const NAMES_THE_PLATFORM = /Platform\W+(OS|select)\b|EXPO_OS|APP_MANIFEST/;

const store = new FileStore({ root: process.env.RAFTA_TRANSFORMS_DIR });

exports.getCacheKey = worker.getCacheKey;

exports.transform = async (config, projectRoot, filename, data, options) => {
  const compile = () => worker.transform(config, projectRoot, filename, data, options);
  if (options.type === 'asset' || NAMES_THE_PLATFORM.test(data.toString())) return compile();

  const key = stableHash([filename, { ...options, platform: null }]);
  const kept = await store.get(key);
  if (kept) return kept;
  const result = await compile();
  await store.set(key, result);
  return result;
};
