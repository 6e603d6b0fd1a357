const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [join(__dirname, '../..')],
  // Babel writes the address into the code, so output cached for another address is stale.
  cacheVersion: process.env.RAFTA_SERVER_URL ?? 'local',
  server: {
    // Debug builds ask for lazy bundles, which Metro addresses by their path from this folder.
    // pnpm keeps packages above it, where no URL can point, so serve one bundle as a release has.
    rewriteRequestUrl: (url) => url.replace(/\blazy=true\b/, 'lazy=false'),
  },
  resolver: {
    blockList: [/[/\\](\.next|\.data|\.cache|test-results)[/\\].*/],
    // Code outside this app, such as the shared packages, finds Babel's helpers here.
    nodeModulesPaths: [join(__dirname, 'node_modules')],
    // three's CommonJS entry bundles, then crashes on a phone.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        name === 'three' ? { ...context, isESMImport: true } : context,
        name.startsWith('@/') ? join(__dirname, 'src', name.slice(2)) : name,
        platform,
      ),
  },
});
