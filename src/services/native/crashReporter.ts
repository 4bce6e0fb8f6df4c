import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../deviceServices';

const consoleReporter: CrashReporter = {
  setUserId() {},
  recordError(error) {
    console.error(error);
  },
};

/** Crashlytics ignores other values. Their content is omitted, because it may be personal data. */
function convertToError(value: unknown): Error {
  return value instanceof Error
    ? value
    : new Error(`A value of type ${typeof value} was thrown`);
}

export function createCrashReporter(): CrashReporter {
  // A build without Firebase configuration files has no Firebase app.
  if (getApps().length === 0) {
    return consoleReporter;
  }

  // Installs the handlers for uncaught errors and unhandled rejections.
  const crashlytics = getCrashlytics();
  return {
    setUserId(userId) {
      void setUserId(crashlytics, userId ?? '');
    },
    recordError(error) {
      recordError(crashlytics, convertToError(error));
    },
  };
}
