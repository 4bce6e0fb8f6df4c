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

// The test renderer has no native views, so every sheet's scroll view lacks a handle.
const MISSING_HANDLE_WARNING = "Couldn't find the scrollable node handle id!";
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== MISSING_HANDLE_WARNING) {
    printWarning(message, ...details);
  }
};
