import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import type { NdefRecord } from 'react-native-nfc-manager';

import {
  IOS_INVALIDATION_MS,
  ScriptedNfcNativeModule,
} from '@dev/standIns/nfc/scriptedNfcNativeModule';

import type * as DeviceNfcReader from './deviceNfcReader';
import type { NfcReader } from './nfcReader';

// The library reads its native module while it is imported.
const nativeModule = new ScriptedNfcNativeModule();
NativeModules.NfcManager = nativeModule;
const { createDeviceNfcReader } = jest.requireActual<typeof DeviceNfcReader>('./deviceNfcReader');

const getBytes = (text: string) => [...Buffer.from(text)];
const createRecord = (payload: number[], type = 'T'): NdefRecord => ({
  tnf: 1,
  type: getBytes(type),
  payload,
});
const createTextRecord = (text: string) => createRecord([2, ...getBytes(`en${text}`)]);

let reader: NfcReader;
let controller: AbortController;

beforeEach(() => {
  jest.useFakeTimers();
  nativeModule.resetState();
  reader = createDeviceNfcReader();
  controller = new AbortController();
});

const requestConnection = () =>
  reader.connect({ prompt: 'Tap the truck', signal: controller.signal });

async function connectTag(records: NdefRecord[] = []) {
  const connection = requestConnection();
  await jest.runAllTimersAsync();
  nativeModule.state.records = records;
  nativeModule.completeRequest(null, 'Ndef');
  return connection;
}

/** Runs `interruptRequest` while a request waits for a tag, and returns the rejection. */
async function getConnectFailure(interruptRequest?: () => void) {
  const failure = requestConnection().catch((error: unknown) => error);
  await jest.runAllTimersAsync();
  interruptRequest?.();
  await jest.runAllTimersAsync();
  return failure;
}

describe('connect', () => {
  test('passes the prompt, and uses reader mode for NFC-A and NFC-V', async () => {
    await connectTag();

    expect(nativeModule.state.requestOptions).toMatchObject({
      alertMessage: 'Tap the truck',
      isReaderModeEnabled: true,
      readerModeFlags: 0x9,
    });
  });

  test('rejects on a phone without NFC', async () => {
    nativeModule.state.isSupported = false;

    expect(await getConnectFailure()).toMatchObject({ reason: 'unsupported' });
  });

  const interruptions: [string, string, () => void][] = [
    ['the signal aborts', 'cancelled', () => controller.abort()],
    ...Platform.select<[string, string, () => void][]>({
      ios: [
        [
          'the user closes the sheet',
          'cancelled',
          () => nativeModule.completeRequest('NFCError:200'),
        ],
        ['the session times out', 'timeout', () => nativeModule.completeRequest('NFCError:201')],
        ['the reader is busy', 'busy', () => nativeModule.completeRequest('NFCError:203')],
        ['the radio is disabled', 'disabled', () => nativeModule.completeRequest('NFCError:6')],
      ],
      default: [
        [
          'the request resolves null',
          'connection_lost',
          () => nativeModule.completeRequest(null, null),
        ],
        [
          'NFC is switched off',
          'disabled',
          () => DeviceEventEmitter.emit('NfcManagerStateChanged', { state: 'off' }),
        ],
      ],
    }),
  ];

  test.each(interruptions)(
    'when %s, rejects as %s with the reader released',
    async (_name, reason, interruptRequest) => {
      expect(await getConnectFailure(interruptRequest)).toMatchObject({ reason });
      expect(nativeModule.isReleased).toBe(true);
    },
  );

  test('makes no request with an aborted signal', async () => {
    controller.abort();

    expect(await getConnectFailure()).toMatchObject({ reason: 'cancelled' });
    expect(nativeModule.state.requestOptions).toBeUndefined();
  });

  test('delays a second request until the first connection is released', async () => {
    const firstConnection = await connectTag();
    const secondConnection = requestConnection();
    await jest.runAllTimersAsync();
    expect(nativeModule.state.requestCallback).toBeUndefined();

    await firstConnection.close();
    await jest.runAllTimersAsync();
    nativeModule.completeRequest(null, 'Ndef');

    expect(await (await secondConnection).readContent()).toEqual({ kind: 'empty' });
    expect(nativeModule.state.isRegistered).toBe(Platform.OS === 'android');
  });

  if (Platform.OS === 'android') {
    test('rejects while NFC is off', async () => {
      nativeModule.state.isEnabled = false;

      expect(await getConnectFailure()).toMatchObject({ reason: 'disabled' });
    });

    test('releases a request that is aborted before it reaches the native module', async () => {
      jest.spyOn(nativeModule, 'hasTagEventRegistration').mockImplementationOnce((callback) => {
        jest
          .spyOn(nativeModule, 'cancelTechnologyRequest')
          .mockImplementationOnce((onCancelled) => {
            onCancelled();
            callback(null, false);
          });
        controller.abort();
      });

      expect(await getConnectFailure()).toMatchObject({ reason: 'cancelled' });
      expect(nativeModule.isReleased).toBe(true);
    });
  }
});

if (Platform.OS === 'ios') {
  describe('consecutive sessions', () => {
    test.each([undefined, 'Wrong truck'])(
      'the next one begins once the previous one has ended with errorMessage %s',
      async (errorMessage) => {
        const connection = await connectTag();
        await connection.close(errorMessage);
        const nextConnection = requestConnection();

        await jest.advanceTimersByTimeAsync(IOS_INVALIDATION_MS);
        nativeModule.completeRequest(null, 'Ndef');

        expect(await (await nextConnection).readContent()).toEqual({ kind: 'empty' });
      },
    );

    test('a retry waits 2 s for the sheet that the user has cancelled', async () => {
      const cancelledConnection = requestConnection();
      await jest.runAllTimersAsync();
      nativeModule.completeRequest('NFCError:200');
      await expect(cancelledConnection).rejects.toMatchObject({ reason: 'cancelled' });

      void requestConnection();
      await jest.advanceTimersByTimeAsync(1_999);
      expect(nativeModule.state.hasRequest).toBe(false);
      await jest.advanceTimersByTimeAsync(1);
      expect(nativeModule.state.hasRequest).toBe(true);
    });
  });
}

describe('reader mode', () => {
  async function returnToForeground() {
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
    await jest.runAllTimersAsync();
  }

  test('is on before the first tap, on Android only', async () => {
    await jest.runAllTimersAsync();

    expect(nativeModule.state.isRegistered).toBe(Platform.OS === 'android');
  });

  if (Platform.OS === 'android') {
    test('is on again in a recreated activity', async () => {
      await jest.runAllTimersAsync();
      nativeModule.resetState();

      await returnToForeground();

      expect(nativeModule.state.isRegistered).toBe(true);
    });

    test('stays off on a phone without NFC', async () => {
      await jest.runAllTimersAsync();
      Object.assign(nativeModule.state, { isRegistered: false, isSupported: false });

      await returnToForeground();

      expect(nativeModule.state.isRegistered).toBe(false);
    });

    test('restarts without waiting for the JavaScript thread', async () => {
      jest.spyOn(nativeModule, 'unregisterTagEvent').mockImplementationOnce(() => {
        nativeModule.state.isRegistered = false;
      });

      void requestConnection();
      await jest.runAllTimersAsync();

      expect(nativeModule.state.isRegistered).toBe(true);
    });
  }
});

describe('readContent', () => {
  test('reads the current content after a write', async () => {
    const connection = await connectTag([createTextRecord('locked')]);
    await connection.readContent();
    await connection.writeText('unlock');
    nativeModule.state.records = [createTextRecord('unlocked')];

    expect(await connection.readContent()).toEqual({ kind: 'text', text: 'unlocked' });
  });

  test('decodes UTF-8 after a language code of any length', async () => {
    const connection = await connectTag([createRecord([5, ...getBytes('de-DEKühlhaus')])]);

    expect(await connection.readContent()).toEqual({ kind: 'text', text: 'Kühlhaus' });
  });

  test.each<[string, string, NdefRecord[]]>([
    ['no record', 'empty', []],
    ['an empty record', 'empty', [{ tnf: 0, type: [], payload: [] }]],
    ['a URI record', 'other', [createRecord([4, ...getBytes('example.com')], 'U')]],
    ['two records', 'other', [createTextRecord('a'), createTextRecord('b')]],
    ['a text record without a payload', 'other', [createRecord([])]],
    ['UTF-16 text', 'other', [createRecord([0x82, ...getBytes('en'), 0, 0x61])]],
    ['invalid UTF-8', 'other', [createRecord([2, ...getBytes('en'), 0xc3, 0x28])]],
  ])('reports %s as %s', async (_name, kind, records) => {
    const connection = await connectTag(records);

    expect(await connection.readContent()).toEqual({ kind });
  });

  test('rejects when the tag has left the field', async () => {
    const connection = await connectTag();
    nativeModule.state.readError =
      Platform.OS === 'ios' ? 'NFCError:100' : 'android.nfc.TagLostException';

    await expect(connection.readContent()).rejects.toMatchObject({ reason: 'connection_lost' });
  });

  if (Platform.OS === 'ios') {
    test('reports the zero-length message error as an empty tag', async () => {
      const connection = await connectTag();
      nativeModule.state.readError = 'NFCError:403';

      expect(await connection.readContent()).toEqual({ kind: 'empty' });
    });
  }
});

describe('writeText', () => {
  test('writes one NDEF text record and reconnects', async () => {
    const connection = await connectTag();
    await connection.writeText('{"cmd":"lock"}');

    expect(nativeModule.state.writes).toEqual([
      {
        bytes: [0xd1, 1, 17, 0x54, 2, ...getBytes('en{"cmd":"lock"}')],
        options: { reconnectAfterWrite: true },
      },
    ]);
  });

  test('reports a rejected write as a lost connection', async () => {
    const connection = await connectTag();
    nativeModule.state.writeError = Platform.OS === 'ios' ? 'NFCError:401' : 'java.io.IOException';

    await expect(connection.writeText('a')).rejects.toMatchObject({ reason: 'connection_lost' });
  });

  test('never writes through a closed connection to the next tag', async () => {
    const closedConnection = await connectTag();
    await closedConnection.close();
    await connectTag();

    await expect(closedConnection.writeText('a')).rejects.toMatchObject({
      reason: 'connection_lost',
    });
    expect(nativeModule.state.writes).toEqual([]);
  });
});

describe('close', () => {
  test.each([undefined, 'Wrong truck'])(
    'releases the reader with errorMessage %s',
    async (errorMessage) => {
      const connection = await connectTag();
      await connection.close(errorMessage);
      await jest.runAllTimersAsync();

      expect(nativeModule.isReleased).toBe(true);
      expect(nativeModule.state.sheetErrorMessage).toBe(Platform.select({ ios: errorMessage }));
    },
  );

  test('keeps reader mode on Android, so that the system does not handle the tag', async () => {
    const connection = await connectTag();
    await connection.close();
    await jest.runAllTimersAsync();

    expect(nativeModule.state.isRegistered).toBe(Platform.OS === 'android');
  });

  test('allows a new request after the system has ended the session', async () => {
    const connection = await connectTag();
    nativeModule.state.hasRequest = false;
    await connection.close('Wrong truck');
    await connectTag();

    expect(nativeModule.state.hasRequest).toBe(true);
  });

  test('leaves the next connection open when it is repeated', async () => {
    const firstConnection = await connectTag();
    await firstConnection.close();
    await connectTag();
    await firstConnection.close();

    expect(nativeModule.state.hasRequest).toBe(true);
  });
});
