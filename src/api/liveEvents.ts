import type { LiveEvent } from './schema';

/** The server closes with these codes when it refuses the token or the membership. */
const REFUSAL_CLOSE_CODES = [4401, 4403];

export interface LiveEventListener {
  onEvent(event: LiveEvent): void;
  onClose(isRefused: boolean): void;
}

/** Opens one connection. Returns the function that closes it without calling `listener`. */
export type LiveEventConnector = (token: string, listener: LiveEventListener) => () => void;

export function createLiveEventConnector(baseUrl: string): LiveEventConnector {
  const url = `${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  return (token, listener) => {
    const socket = new WebSocket(url);
    // In the first message, the token stays out of URLs and access logs.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => listener.onEvent(JSON.parse(data as string) as LiveEvent);
    socket.onclose = ({ code }) => listener.onClose(REFUSAL_CLOSE_CODES.includes(code));

    return function closeConnection() {
      socket.onmessage = null;
      socket.onclose = null;
      // Android ignores the close of a socket that is still connecting.
      socket.onopen = () => socket.close();
      socket.close();
    };
  };
}
