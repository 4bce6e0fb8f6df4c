// Packages that ship only ES modules or untranspiled source.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@gorhom',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'd3-',
  'immer',
  'internmap',
  'lucide-react-native',
  'nanoid',
  'react-error-boundary',
  'react-freeze',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
  'victory',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: '<rootDir>/__tests__/support/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.css$': '<rootDir>/__tests__/support/stylesheetTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
  ],
  // With an empty cache, a file's first test also transforms React Native.
  testTimeout: 120_000,
};
