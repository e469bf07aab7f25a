import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './crashReporter';

export function createCrashlyticsReporter(): CrashReporter {
  // A build without the Google service files has no Firebase app, and getCrashlytics() would throw.
  if (getApps().length === 0) {
    return { setUserId: () => undefined, recordError: (error) => console.error(error) };
  }

  // This also installs the handler for uncaught errors.
  const crashlytics = getCrashlytics();
  return {
    setUserId: (userId) => void setUserId(crashlytics, userId ?? ''),
    recordError: (error) => recordError(crashlytics, toError(error)),
  };
}

/** Any other thrown value could hold user data, so only its type is reported. */
function toError(error: unknown): Error {
  return error instanceof Error ? error : new Error(`Thrown value of type ${typeof error}`);
}
