/** These ship only as ES modules or as source. */
const UNCOMPILED = [
  '@?expo',
  '@?react-native',
  '@exodus',
  '@invertase',
  '@react-navigation',
  '@shopify',
  'gifted-charts',
  'lucide',
  'react-error-boundary',
  'react-freeze',
  'saxen',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/tests'],
  testTimeout: 120_000,
  resolver: '<rootDir>/tests/phone/resolver.js',
  moduleNameMapper: {
    '/specs/NativeRaftaSystem$': '<rootDir>/tests/doubles/raftaSystem.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        configFile: `${__dirname}/babel.config.js`,
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
    '\\.mp3$': '@react-native/jest-preset/jest/assetFileTransformer',
  },
  transformIgnorePatterns: [`node_modules/(?!\\.pnpm|${UNCOMPILED.join('|')})`],
};
