import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '@/services/connectivity/connectivity';

export class SwitchableConnectivity implements Connectivity {
  readonly store = createStore(() => ({ isConnected: true }));

  get isConnected(): boolean {
    return this.store.getState().isConnected;
  }

  setConnected(isConnected: boolean): void {
    if (isConnected !== this.isConnected) this.store.setState({ isConnected });
  }

  subscribe(listener: (isConnected: boolean) => void): () => void {
    listener(this.isConnected);
    return this.store.subscribe((state) => listener(state.isConnected));
  }
}
