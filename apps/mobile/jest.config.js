module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/tests'],
  testTimeout: 120_000,
  resolver: '<rootDir>/tests/phone/resolver.js',
  moduleNameMapper: { '/specs/NativeRaftaSystem$': '<rootDir>/tests/doubles/raftaSystem.ts' },
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { configFile: `${__dirname}/babel.config.js` }],
    '\\.mp3$': '@react-native/jest-preset/jest/assetFileTransformer',
  },
  // These ship only as ES modules or as uncompiled source.
  transformIgnorePatterns: [
    'node_modules/(?!\\.pnpm|@?react-native|@react-navigation|@shopify|@?expo|lucide|uuid)',
  ],
};
