import type { LiveEvent } from '@/api/schema';
import type { AppServices } from '@/services/appServices';

const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAXIMUM_RECONNECT_DELAY_MS = 30_000;
/** More than two of the server's heartbeat intervals. */
const IDLE_TIMEOUT_MS = 60_000;

export interface LiveConnection {
  /** Replaces the connection, which a network change or suspension can break without notice. */
  reconnectNow(): void;
  stopConnection(): void;
}

/** Keeps one connection open, and reconnects with backoff. */
export function startLiveConnection(
  { connectToLiveEvents, tokenStorage }: AppServices,
  credentialId: string,
  onEvent: (event: LiveEvent) => void,
): LiveConnection {
  let closeSocket: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let attemptNumber = 0;

  function stopConnection(): void {
    attemptNumber += 1;
    clearTimeout(timer);
    closeSocket?.();
    closeSocket = undefined;
  }

  function scheduleReconnect(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => void openConnection(), delayMs);
  }

  function handleEvent(event: LiveEvent): void {
    failureCount = 0;
    scheduleReconnect(IDLE_TIMEOUT_MS);
    onEvent(event);
  }

  function handleClose(isRefused: boolean): void {
    const delayMs = Math.min(
      INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount,
      MAXIMUM_RECONNECT_DELAY_MS,
    );
    failureCount += 1;
    // The jitter spreads a whole site's reconnects after a server restart.
    scheduleReconnect(delayMs * (1 - Math.random() / 2));
    // The API's response then tells whether the user is signed out or deactivated.
    if (isRefused) onEvent({ type: 'resync' });
  }

  async function openConnection(): Promise<void> {
    stopConnection();
    const currentAttempt = attemptNumber;
    const token = await tokenStorage.getToken(credentialId).catch(() => null);
    if (currentAttempt !== attemptNumber) return;
    if (!token) return handleClose(false);
    scheduleReconnect(IDLE_TIMEOUT_MS);
    closeSocket = connectToLiveEvents(token, { onEvent: handleEvent, onClose: handleClose });
  }

  void openConnection();
  return { stopConnection, reconnectNow: () => void openConnection() };
}
