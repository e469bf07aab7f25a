import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import { createCrashlyticsReporter } from './crashlyticsReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => [{}]) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

const enablePromiseRejectionTracker = jest.fn<
  void,
  [{ onUnhandled: (id: number, reason: unknown) => void }]
>();
Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });

beforeEach(() => jest.clearAllMocks());

test('does not use Crashlytics in a build without a Firebase app', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);
  createCrashlyticsReporter().setUserId('user-1');

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(setUserId).not.toHaveBeenCalled();
});

test('clears the user ID with an empty string', () => {
  createCrashlyticsReporter().setUserId(null);

  expect(setUserId).toHaveBeenCalledWith('crashlytics', '');
});

test('reports an unhandled promise rejection', () => {
  const error = new TypeError('value is undefined');
  createCrashlyticsReporter();

  enablePromiseRejectionTracker.mock.lastCall?.[0].onUnhandled(1, error);

  expect(recordError).toHaveBeenCalledWith('crashlytics', error);
});

test('omits the content of a thrown value that is not an Error', () => {
  createCrashlyticsReporter().recordError({ answers: ['yes'] });

  expect(recordError).toHaveBeenCalledWith('crashlytics', new Error('Thrown value of type object'));
});
