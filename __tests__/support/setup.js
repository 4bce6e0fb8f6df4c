// Each vendor's own Jest setup. Homefelt's modules are never mocked.
require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('@testing-library/react-native').configure({ asyncUtilTimeout: 5000 });

// Time passes only while a test waits, so no result depends on the date or on the machine's speed.
jest.useFakeTimers();
const startTimeMs = Date.now();
beforeEach(() => jest.setSystemTime(startTimeMs));

// React captures a stack for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// NativeWind reads this getter for each element, and each read resolves a module.
const reactNative = require('react-native');
Object.defineProperty(reactNative, 'Platform', { value: reactNative.Platform });

// The test renderer has no native views, so every sheet's scroll view lacks a handle.
const MISSING_HANDLE_WARNING = "Couldn't find the scrollable node handle id!";
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== MISSING_HANDLE_WARNING) {
    printWarning(message, ...details);
  }
};
