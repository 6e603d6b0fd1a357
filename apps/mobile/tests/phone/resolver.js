const resolveWorklets = require('react-native-worklets/jest/resolver');

// React Native's preset picks `.ios` files. A second Jest project would compile everything again,
// so the platform comes from the environment instead.
const platform = process.env.RAFTA_PLATFORM ?? 'ios';

module.exports = (request, options) => {
  // pnpm names a folder after its peers too, so Worklets would take Expo's files for its own.
  const inExpo = /node_modules.expo/.test(options.basedir);
  const extensions = options.extensions?.map((extension) => extension.replace('ios', platform));
  return (inExpo ? options.defaultResolver : resolveWorklets)(request, { ...options, extensions });
};
