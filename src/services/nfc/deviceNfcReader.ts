import { Mutex } from 'async-mutex';
import { AppState, Platform } from 'react-native';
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

const IOS_SHEET_CLOSE_DELAY_MS = 2_000;

export function createDeviceNfcReader(): NfcReader {
  if (Platform.OS === 'android') keepReaderModeEnabled();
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
        void releaseReader();
        throw toNfcFailure(error);
      }
    },

    async openSettings() {
      // iOS has no switch for NFC.
      if (Platform.OS === 'android') await NfcManager.goToNfcSetting();
    },
  };
}

/** Outside reader mode, Android covers the app with its own screen for any tag in the field. */
function keepReaderModeEnabled(): void {
  async function enableReaderMode(): Promise<void> {
    // This rejects while no activity exists. The activity's start then changes the app state.
    const isSupported = await NfcManager.isSupported().catch(() => false);
    if (isSupported) await NfcManager.registerTagEvent(READER_MODE_OPTIONS);
  }
  void enableReaderMode();
  // The native module drops the registration when Android destroys the activity.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void enableReaderMode();
  });
}

async function startReader(): Promise<void> {
  if (!(await NfcManager.isSupported())) throw new NfcFailure('unsupported');
  // With NFC off, Android accepts a request and never completes it.
  if (!(await NfcManager.isEnabled())) throw new NfcFailure('disabled');
  await NfcManager.start();
  if (Platform.OS !== 'android') return;
  // Restarting reader mode discovers a tag that is already in the field. Both calls are queued at
  // once, so that a busy JavaScript thread cannot leave the tag to the system between them.
  await Promise.all([
    NfcManager.unregisterTagEvent(),
    NfcManager.registerTagEvent(READER_MODE_OPTIONS),
  ]);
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

/** Resolves when the next request can start. Never rejects. */
async function endRequest(errorMessage?: string): Promise<void> {
  if (Platform.OS === 'android') return NfcManager.cancelTechnologyRequest();
  try {
    // Both calls resolve only after Core NFC has reported the end of the session.
    if (errorMessage) await NfcManager.invalidateSessionWithErrorIOS(errorMessage);
    else await NfcManager.cancelTechnologyRequest({ throwOnError: true });
  } catch {
    // The session has already ended, but its sheet may still be closing. A session that begins
    // meanwhile can stay without any callback, and the native module then refuses all later ones.
    await new Promise((resolve) => setTimeout(resolve, IOS_SHEET_CLOSE_DELAY_MS));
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
