import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import { createCrashReporter } from '../../../src/services/native/crashReporter';

const mockGetApps = jest.fn(() => [{ name: '[DEFAULT]' }]);

jest.mock('@react-native-firebase/app', () => ({
  getApps: () => mockGetApps(),
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('native crash reporter', () => {
  it('does not start Crashlytics in a build without a Firebase app', () => {
    mockGetApps.mockReturnValueOnce([]);

    createCrashReporter().setUserId('user-1');

    expect(getCrashlytics).not.toHaveBeenCalled();
  });

  it('records an error', () => {
    const error = new Error('render failed');

    createCrashReporter().recordError(error);

    expect(recordError).toHaveBeenCalledWith('crashlytics', error);
  });

  it('omits the content of a thrown value that is not an error', () => {
    createCrashReporter().recordError({ amount: 2000 });

    expect(recordError).toHaveBeenCalledWith(
      'crashlytics',
      new Error('A value of type object was thrown'),
    );
  });

  it('clears the user id with an empty string', () => {
    createCrashReporter().setUserId(null);

    expect(setUserId).toHaveBeenCalledWith('crashlytics', '');
  });
});
