import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import { createCrashReporter } from '../../../src/services/native/crashReporter';

const mockGetApps = jest.fn(() => [{ name: '[DEFAULT]' }]);
const mockCrashlytics = { isCrashlyticsCollectionEnabled: true };
const enablePromiseRejectionTracker = jest.fn();
Object.assign(globalThis, {
  HermesInternal: { enablePromiseRejectionTracker },
});

jest.mock('@react-native-firebase/app', () => ({
  getApps: () => mockGetApps(),
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => mockCrashlytics),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockCrashlytics.isCrashlyticsCollectionEnabled = true;
});

describe('native crash reporter', () => {
  it('does not start Crashlytics in a build without a Firebase app', () => {
    mockGetApps.mockReturnValueOnce([]);

    createCrashReporter().setUserId('user-1');

    expect(getCrashlytics).not.toHaveBeenCalled();
  });

  it('records an error', () => {
    const error = new Error('render failed');

    createCrashReporter().recordError(error);

    expect(recordError).toHaveBeenCalledWith(mockCrashlytics, error);
  });

  it('omits the content of a thrown value that is not an error', () => {
    createCrashReporter().recordError({ amount: 2000 });

    expect(recordError).toHaveBeenCalledWith(
      mockCrashlytics,
      new Error('A value of type object was thrown'),
    );
  });

  it('records a promise rejection that Hermes reports as unhandled', () => {
    const error = new Error('storage failed');
    createCrashReporter();
    const [[{ onUnhandled }]] = enablePromiseRejectionTracker.mock.calls;

    onUnhandled(1, error);

    expect(recordError).toHaveBeenCalledWith(mockCrashlytics, error);
  });

  it('keeps React Native’s rejection tracker in a debug build', () => {
    mockCrashlytics.isCrashlyticsCollectionEnabled = false;

    createCrashReporter();

    expect(enablePromiseRejectionTracker).not.toHaveBeenCalled();
  });

  it('clears the user id with an empty string', () => {
    createCrashReporter().setUserId(null);

    expect(setUserId).toHaveBeenCalledWith(mockCrashlytics, '');
  });
});
