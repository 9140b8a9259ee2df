import type { ServerConnection, SocketHandlers } from '../../src/shared/services/types';

const NORMAL_CLOSE_CODE = 1000;
const BAD_TOKEN_CLOSE_CODE = 4401;

export interface LiveSockets {
  openSocket: ServerConnection['openSocket'];
  /** Sends the version to each socket, and closes those whose token is no longer valid. */
  notifySockets: () => void;
}

export function createLiveSockets(
  isTokenValid: (token: string) => boolean,
  getVersion: () => number,
): LiveSockets {
  const tokensBySocket = new Map<SocketHandlers, string>();
  const callLater = (callback: () => void): void => void Promise.resolve().then(callback);

  function notifySocket(token: string, handlers: SocketHandlers): void {
    if (isTokenValid(token)) {
      const message = JSON.stringify({ version: getVersion() });
      callLater(() => handlers.onMessage(message));
    } else {
      tokensBySocket.delete(handlers);
      callLater(() => handlers.onClose(BAD_TOKEN_CLOSE_CODE));
    }
  }

  return {
    openSocket(_url, handlers) {
      let isClosed = false;
      callLater(() => isClosed || handlers.onOpen());
      return {
        send(data) {
          const { token } = JSON.parse(data) as { token: string };
          tokensBySocket.set(handlers, token);
          notifySocket(token, handlers);
        },
        close() {
          isClosed = true;
          tokensBySocket.delete(handlers);
          callLater(() => handlers.onClose(NORMAL_CLOSE_CODE));
        },
      };
    },
    notifySockets: () => tokensBySocket.forEach(notifySocket),
  };
}
