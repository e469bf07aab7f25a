import { Platform } from 'react-native';
import type { NdefRecord } from 'react-native-nfc-manager';

type Callback = (error?: string | null, result?: unknown) => void;

/** The time from an app's invalidation of an iOS session until Core NFC reports its end. */
export const IOS_INVALIDATION_MS = 2_500;

interface NativeState {
  isSupported: boolean;
  isEnabled: boolean;
  /** Android's reader mode. */
  isRegistered: boolean;
  hasRequest: boolean;
  requestOptions?: object;
  /** The callback of a request that waits for a tag. */
  requestCallback?: Callback;
  records: NdefRecord[];
  readError?: string;
  writeError?: string;
  writes: { bytes: number[]; options: object }[];
  sheetErrorMessage?: string;
}

function createInitialState(): NativeState {
  return {
    isSupported: true,
    isEnabled: true,
    isRegistered: false,
    hasRequest: false,
    records: [],
    writes: [],
  };
}

/** NativeModules.NfcManager of react-native-nfc-manager, with the states and errors of its source. */
export class ScriptedNfcNativeModule {
  state = createInitialState();

  resetState(): void {
    this.state = createInitialState();
  }

  get isReleased(): boolean {
    return !this.state.hasRequest;
  }

  completeRequest(error: string | null, technology?: string | null): void {
    this.state.requestCallback?.(error, technology);
    this.state.requestCallback = undefined;
    // An error ends an iOS session, whereas an Android request remains until it is cancelled.
    if (error && Platform.OS === 'ios') this.state.hasRequest = false;
  }

  // The library calls the native methods unbound.
  addListener = (): void => undefined;
  removeListeners = (): void => undefined;
  start = (callback: Callback): void => callback();
  isSupported = (_technology: string, callback: Callback): void =>
    callback(null, this.state.isSupported);
  isEnabled = (callback: Callback): void => callback(null, this.state.isEnabled);
  hasTagEventRegistration = (callback: Callback): void => callback(null, this.state.isRegistered);

  registerTagEvent = (_options: object, callback: Callback): void => {
    this.state.isRegistered = true;
    callback();
  };

  unregisterTagEvent = (callback: Callback): void => {
    this.state.isRegistered = false;
    callback();
  };

  requestTechnology = (_technologies: string[], options: object, callback: Callback): void => {
    if (this.state.hasRequest) return callback('Duplicated registration');
    this.state.hasRequest = true;
    this.state.requestOptions = options;
    this.state.requestCallback = callback;
  };

  cancelTechnologyRequest = (callback: Callback): void => {
    const endRequest = (error: string): void => {
      this.state.hasRequest = false;
      this.completeRequest(error);
      callback();
    };
    if (Platform.OS === 'android') return endRequest('cancelled');
    if (!this.state.hasRequest) return callback('Not even registered');
    setTimeout(() => endRequest('NFCError:200'), IOS_INVALIDATION_MS);
  };

  invalidateSessionWithError = (errorMessage: string, callback: Callback): void => {
    if (this.state.hasRequest) this.state.sheetErrorMessage = errorMessage;
    this.cancelTechnologyRequest(callback);
  };

  getNdefMessage = (callback: Callback): void =>
    callback(this.state.readError, { ndefMessage: this.state.records });

  writeNdefMessage = (bytes: number[], options: object, callback: Callback): void => {
    this.state.writes.push({ bytes, options });
    callback(this.state.writeError);
  };
}
