const appConfig = require('../../../apps/mobile/metro.config');

module.exports = { ...appConfig, transformerPath: require.resolve('./transformOnce.cjs') };
