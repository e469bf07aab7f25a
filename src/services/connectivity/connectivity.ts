/** Only a hint: it triggers attempts and the offline notice, and never prevents a request. */
export interface Connectivity {
  /** Calls `listener` with the current state and on every change. Returns the unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
