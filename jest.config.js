const { availableParallelism } = require('node:os');

// A worker uses up to 1 GB.
const MAX_WORKER_COUNT = 4;

// V8 frees a finished file's sandbox only after several full collections, which are rare under the
// default heap limit. A worker then reaches 2 GB, and takes longer to exit than Jest's 500 ms.
const WORKER_HEAP_LIMIT_MB = 768;
process.env.NODE_OPTIONS = `--max-old-space-size=${WORKER_HEAP_LIMIT_MB} ${process.env.NODE_OPTIONS ?? ''}`;

// Workers inherit the time zone. The start time is a Thursday, 19:00 in it.
process.env.TZ = 'America/Chicago';
const TEST_START_TIME = '2027-01-15T01:00:00Z';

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
  fakeTimers: { now: Date.parse(TEST_START_TIME) },
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // Reading a global through the sandbox is slow, and React reads these for each element.
  sandboxInjectedGlobals: [
    'Array',
    'Error',
    'Map',
    'Math',
    'Number',
    'Object',
    'Reflect',
    'Set',
    'String',
    'Symbol',
    'WeakMap',
  ],
  // With an empty cache, a file's first test also transforms React Native.
  testTimeout: 120_000,
};
