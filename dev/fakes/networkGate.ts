import { AxiosError } from 'axios';

import type { ServerConnection, SocketConnection, SocketHandlers } from '../../src/shared/services/types';
import type { Flag } from './flag';

const ABNORMAL_CLOSE_CODE = 1006;

/** Makes `server` unreachable while `isOnline` is false: requests fail and sockets close. */
export function gateServerConnection(server: ServerConnection, isOnline: Flag): ServerConnection {
  const socketDroppers = new Set<() => void>();
  isOnline.subscribe((value) => {
    if (!value) [...socketDroppers].forEach((dropSocket) => dropSocket());
  });

  function openSocket(url: string, handlers: SocketHandlers): SocketConnection {
    let socket: SocketConnection | null = null;
    function reportClose(code: number): void {
      if (socketDroppers.delete(dropSocket)) handlers.onClose(code);
    }
    function dropSocket(): void {
      reportClose(ABNORMAL_CLOSE_CODE);
      socket?.close();
    }

    socketDroppers.add(dropSocket);
    if (isOnline.get()) {
      socket = server.openSocket(url, {
        onOpen: () => handlers.onOpen(),
        onMessage: (data) => handlers.onMessage(data),
        onClose: reportClose,
      });
    } else {
      void Promise.resolve().then(dropSocket);
    }
    return { send: (data) => socket?.send(data), close: () => socket?.close() };
  }

  return {
    baseUrl: server.baseUrl,
    httpAdapter: (config) =>
      isOnline.get()
        ? server.httpAdapter(config)
        : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
    openSocket,
  };
}
