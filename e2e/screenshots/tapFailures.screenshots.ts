import type { Page } from '@playwright/test';

import type { TapFailureReason } from '@/workflows/moduleTap';

import { test } from './driverFixtures';
import { expect } from '../support/fixtures';

const READ_FAILURES: TapFailureReason[] = [
  'timeout',
  'cancelled',
  'busy',
  'connection_lost',
  'blank_tag',
  'command_pending',
  'not_confirmed',
  'inactive_member',
  'storage_failed',
  'unexpected',
];
const UNLOCK_FAILURES: TapFailureReason[] = [
  'disabled',
  'command_pending',
  'already_unlocked',
  'superseded',
  'already_used',
  'other_driver',
];

/** Makes the reader reject the next tap with `reason`, which the screen shows whatever its source. */
function failNextTap(page: Page, reason: TapFailureReason) {
  return page.evaluate((failureReason) => {
    const reader = window.simulatedDevice!.nfcReader;
    const connect = reader.connect.bind(reader);
    reader.connect = (options) => {
      reader.connect = connect;
      // An aborted signal yields an instance of the app's own NfcFailure class.
      return connect({ ...options, signal: AbortSignal.abort() }).catch((failure: Error) => {
        throw Object.assign(failure, { reason: failureReason });
      });
    };
  }, reason);
}

test('failures of the first tap', async ({ site: { driver, t }, pageErrors, captureScreen }) => {
  for (const [index, reason] of READ_FAILURES.entries()) {
    await failNextTap(driver.page, reason);
    await driver.pressButton(t(index === 0 ? 'driver.startCheck' : 'nfc.tapAgain'));
    await captureScreen(`tap-failure-${reason}`, t(`nfc.failures.${reason}.title`));
  }
  // The app reports the unexpected failure as a crash.
  expect(pageErrors.splice(0)).toHaveLength(1);
});

test('failures of the unlock tap', async ({ readySite: { driver, t, truck }, captureScreen }) => {
  await driver.completeCheck(truck, ['no', 'yes', 'yes']);
  for (const reason of UNLOCK_FAILURES) {
    await failNextTap(driver.page, reason);
    await driver.pressButton(t('driver.result.unlock'));
    await captureScreen(`result-failure-${reason}`, t(`nfc.failures.${reason}.title`));
    await driver.returnHome();
    await driver.pressRow(truck.fleetNumber);
  }
});
