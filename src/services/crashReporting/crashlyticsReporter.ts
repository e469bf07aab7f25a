import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './crashReporter';

/** React Native's TypeScript declarations omit the members of this object. */
interface HermesRuntime {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }): void;
}

export function createCrashlyticsReporter(): CrashReporter {
  // A build without the Google service files has no Firebase app, and getCrashlytics() would throw.
  if (getApps().length === 0) {
    return { setUserId: () => undefined, recordError: (error) => console.error(error) };
  }

  // This also installs the handler for uncaught errors.
  const crashlytics = getCrashlytics();
  const reportError = (error: unknown): void => recordError(crashlytics, toError(error));
  // The SDK tracks the rejections of a Promise polyfill, which Hermes does not use.
  (HermesInternal as HermesRuntime).enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, reason) => reportError(reason),
  });
  return {
    setUserId: (userId) => void setUserId(crashlytics, userId ?? ''),
    recordError: reportError,
  };
}

/** Any other thrown value could hold user data, so only its type is reported. */
function toError(error: unknown): Error {
  return error instanceof Error ? error : new Error(`Thrown value of type ${typeof error}`);
}
