import { createStore } from 'zustand/vanilla';

import {
  type NfcConnection,
  type NfcConnectOptions,
  NfcFailure,
  type NfcFailureReason,
  type NfcReader,
} from '@/services/nfc/nfcReader';

import { waitForState } from '../waitForState';
import { createSimulatedConnection, type TapOptions } from './simulatedConnection';
import type { SimulatedTag } from './simulatedTag';

export type NfcAvailability = 'enabled' | 'disabled' | 'unsupported';

interface NfcReaderState {
  availability: NfcAvailability;
  /** True while a `connect` call waits for a tag. */
  isWaiting: boolean;
  isConnected: boolean;
  /** The `errorMessage` of the most recent `close`. */
  lastErrorMessage: string | null;
}

interface TagRequest {
  resolve: (connection: NfcConnection) => void;
  reject: (failure: NfcFailure) => void;
}

export class SimulatedNfcReader implements NfcReader {
  readonly store = createStore<NfcReaderState>(() => ({
    availability: 'enabled',
    isWaiting: false,
    isConnected: false,
    lastErrorMessage: null,
  }));
  /** Served one at a time in insertion order, as the device adapter does. */
  private readonly requests = new Set<TagRequest>();

  get isWaiting(): boolean {
    return this.store.getState().isWaiting;
  }

  get isConnected(): boolean {
    return this.store.getState().isConnected;
  }

  async connect({ signal }: NfcConnectOptions): Promise<NfcConnection> {
    const { availability } = this.store.getState();
    if (availability !== 'enabled') throw new NfcFailure(availability);
    if (signal.aborted) throw new NfcFailure('cancelled');

    return new Promise((resolve, reject) => {
      const request = { resolve, reject };
      signal.addEventListener('abort', () => this.rejectRequest(request, 'cancelled'));
      this.requests.add(request);
      this.publishState(this.isConnected);
    });
  }

  /** Acts as a user who switches NFC on in the system settings. */
  async openSettings(): Promise<void> {
    if (this.store.getState().availability === 'disabled') this.setAvailability('enabled');
  }

  setAvailability(availability: NfcAvailability): void {
    this.store.setState({ availability });
    if (availability === 'enabled') return;
    this.requests.forEach((request) => this.rejectRequest(request, availability));
  }

  /** Resolves when a `connect` call waits for a tag. */
  waitForRequest(): Promise<void> {
    return waitForState(this.store, (state) => state.isWaiting);
  }

  /** Presents `tag` to the waiting `connect` call, and resolves when the connection is closed. */
  async tap(tag: SimulatedTag, options: TapOptions = {}): Promise<void> {
    const [request] = this.requests;
    if (!request || this.isConnected) throw new Error('No connect call waits for a tag');
    this.requests.delete(request);
    this.publishState(true);

    return new Promise((resolveTap) => {
      const connection = createSimulatedConnection(tag, options, (errorMessage) => {
        this.store.setState({ lastErrorMessage: errorMessage ?? null });
        this.publishState(false);
        resolveTap();
      });
      request.resolve(connection);
    });
  }

  private rejectRequest(request: TagRequest, reason: NfcFailureReason): void {
    if (!this.requests.delete(request)) return;
    this.publishState(this.isConnected);
    request.reject(new NfcFailure(reason));
  }

  private publishState(isConnected: boolean): void {
    this.store.setState({ isConnected, isWaiting: !isConnected && this.requests.size > 0 });
  }
}
