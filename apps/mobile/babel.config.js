module.exports = (api) => {
  const serverUrl = api.cache.using(() => process.env.RAFTA_SERVER_URL);
  if (api.env('production') && !serverUrl) {
    throw new Error('Set RAFTA_SERVER_URL to the address of the server that this release uses.');
  }
  return {
    // Expo's preset adds the worklets plugin, and unlike React Native's own it can compile three.
    presets: ['babel-preset-expo'],
    plugins: [['transform-inline-environment-variables', { include: ['RAFTA_SERVER_URL'] }]],
  };
};
