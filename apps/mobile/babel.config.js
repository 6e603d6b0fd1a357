// Expo's own fetch needs streams that only Expo's bundler supplies, so the app keeps React Native's.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Shared with the browser build. What the compiler can't compile fails the build, and function
// outlining is off because it would move callbacks out of worklets, beyond the UI thread's reach.
const reactCompiler = require('./react-compiler.json');

const INLINED = ['RAFTA_SERVER_URL', 'EXPO_PUBLIC_USE_RN_FETCH'];

module.exports = (api) => {
  const serverUrl = api.cache.using(() => process.env.RAFTA_SERVER_URL);
  if (api.env('production') && !serverUrl?.startsWith('https://')) {
    throw new Error('Set RAFTA_SERVER_URL to the https:// address of this release’s server.');
  }
  return {
    // Expo's preset adds the worklets plugin, and unlike React Native's own it can compile three.
    presets: ['babel-preset-expo'],
    plugins: [
      ['babel-plugin-react-compiler', reactCompiler],
      ['transform-inline-environment-variables', { include: INLINED }],
    ],
  };
};
