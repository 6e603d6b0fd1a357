const resolveWorklets = require('react-native-worklets/jest/resolver');

// React Native's preset picks `.ios` files. A second Jest project would compile everything again,
// so the platform comes from the environment instead.
const platform = process.env.RAFTA_PLATFORM ?? 'ios';

module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    extensions: options.extensions?.map((extension) => extension.replace('ios', platform)),
  });
