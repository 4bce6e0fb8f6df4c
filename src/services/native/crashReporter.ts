import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../deviceServices';

interface RejectionTracker {
  allRejections: boolean;
  onUnhandled(id: number, reason: unknown): void;
}

// React Native declares this global without its members.
declare const HermesInternal: {
  enablePromiseRejectionTracker(tracker: RejectionTracker): void;
};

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

  // Installs the handler for uncaught errors.
  const crashlytics = getCrashlytics();

  // Crashlytics tracks only the `promise` polyfill, which Hermes does not use. Collection is off
  // in a debug build, which therefore keeps React Native's own tracker.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, reason) =>
        recordError(crashlytics, convertToError(reason)),
    });
  }

  return {
    setUserId(userId) {
      void setUserId(crashlytics, userId ?? '');
    },
    recordError(error) {
      recordError(crashlytics, convertToError(error));
    },
  };
}
