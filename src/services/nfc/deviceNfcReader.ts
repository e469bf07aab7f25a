import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcError, NfcEvents, NfcTech } from 'react-native-nfc-manager';

import { decodeTagContent, encodeTextMessage } from './ndefText';
import {
  type NfcConnection,
  type NfcConnectOptions,
  NfcFailure,
  type NfcFailureReason,
  type NfcReader,
} from './nfcReader';

const READER_MODE_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags: NfcAdapter.FLAG_READER_NFC_A | NfcAdapter.FLAG_READER_NFC_V,
};

export function createDeviceNfcReader(): NfcReader {
  // The native module refuses a request until the previous one is completely released.
  const mutex = new Mutex();

  return {
    async connect(options) {
      const releaseMutex = await mutex.acquire();
      const releaseReader = (errorMessage?: string): Promise<void> =>
        endRequest(errorMessage).finally(releaseMutex);
      try {
        await startReader();
        await waitForTag(options);
        return createConnection(releaseReader);
      } catch (error) {
        await releaseReader();
        throw toNfcFailure(error);
      }
    },

    async openSettings() {
      // iOS has no switch for NFC.
      if (Platform.OS === 'android') await NfcManager.goToNfcSetting();
    },
  };
}

async function startReader(): Promise<void> {
  if (!(await NfcManager.isSupported())) throw new NfcFailure('unsupported');
  // With NFC off, Android accepts a request and never completes it.
  if (!(await NfcManager.isEnabled())) throw new NfcFailure('disabled');
  await NfcManager.start();
  if (Platform.OS !== 'android') return;
  // Reader mode stays on after the tap, or Android covers the app with its own screen for the tag.
  // Restarting it discovers a tag that is already in the field.
  await NfcManager.unregisterTagEvent();
  await NfcManager.registerTagEvent(READER_MODE_OPTIONS);
}

async function waitForTag({ prompt, signal }: NfcConnectOptions): Promise<void> {
  if (signal.aborted) throw new NfcFailure('cancelled');

  const interruption = new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new NfcFailure('cancelled')));
    NfcManager.setEventListener(NfcEvents.StateChanged, ({ state }) => {
      if (state === 'off') reject(new NfcFailure('disabled'));
    });
  });
  let isRequestPending = true;
  const request = NfcManager.requestTechnology(NfcTech.Ndef, {
    alertMessage: prompt,
    ...READER_MODE_OPTIONS,
  }).finally(() => {
    isRequestPending = false;
  });

  try {
    const technology = await Promise.race([request, interruption]);
    // Android resolves null when it discovers a tag and cannot connect to it.
    if (!technology) throw new NfcFailure('connection_lost');
  } finally {
    // On Android a request takes several native calls, and a cancellation between them is ignored.
    while (isRequestPending) await NfcManager.cancelTechnologyRequest({ delayMsAndroid: 0 });
  }
}

/** Never rejects. */
async function endRequest(errorMessage?: string): Promise<void> {
  if (errorMessage && Platform.OS === 'ios') {
    // This rejects only if the system has already ended the session.
    await NfcManager.invalidateSessionWithErrorIOS(errorMessage).catch(() => undefined);
  } else {
    await NfcManager.cancelTechnologyRequest();
  }
}

function createConnection(releaseReader: (errorMessage?: string) => Promise<void>): NfcConnection {
  let isClosed = false;

  // The native module has one global connection, which may by now belong to another tag.
  function assertOpen(): void {
    if (isClosed) throw new NfcFailure('connection_lost');
  }

  return {
    async readContent() {
      assertOpen();
      try {
        // On Android, getTag() would return the content from the time of discovery.
        const tag = await NfcManager.ndefHandler.getNdefMessage();
        return decodeTagContent(tag?.ndefMessage ?? []);
      } catch (error) {
        if (error instanceof NfcError.ZeroLengthMessage) return { kind: 'empty' };
        throw toNfcFailure(error);
      }
    },

    async writeText(text) {
      assertOpen();
      try {
        await NfcManager.ndefHandler.writeNdefMessage(encodeTextMessage(text), {
          reconnectAfterWrite: true,
        });
      } catch (error) {
        throw toNfcFailure(error);
      }
    },

    async close(errorMessage) {
      if (isClosed) return;
      isClosed = true;
      // Only the next connect call has to wait for the release.
      void releaseReader(errorMessage);
    },
  };
}

function toNfcFailure(error: unknown): NfcFailure {
  if (error instanceof NfcFailure) return error;
  return new NfcFailure(getFailureReason(error), { cause: error });
}

function getFailureReason(error: unknown): NfcFailureReason {
  if (error instanceof NfcError.UserCancel) return 'cancelled';
  if (error instanceof NfcError.SystemBusy) return 'busy';
  if (error instanceof NfcError.Timeout) return 'timeout';
  if (error instanceof NfcError.RadioDisabled) return 'disabled';
  if (error instanceof NfcError.UnsupportedFeature) return 'unsupported';
  return 'connection_lost';
}
