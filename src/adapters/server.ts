import { getAdapter } from 'axios';

import type { ServerConnection, SocketConnection, SocketHandlers } from '../shared/services/types';

function openSocket(url: string, handlers: SocketHandlers): SocketConnection {
  const socket = new WebSocket(url);
  let isClosed = false;
  // Android ignores `close` while the socket is connecting, and then opens it.
  socket.onopen = () => (isClosed ? socket.close() : handlers.onOpen());
  socket.onmessage = ({ data }) => {
    if (typeof data === 'string') handlers.onMessage(data);
  };
  // A close event follows every error event, so errors need no handler.
  socket.onclose = ({ code }) => handlers.onClose(code);
  return {
    send: (data) => socket.send(data),
    close() {
      isClosed = true;
      socket.close();
    },
  };
}

export function createServerConnection(baseUrl: string): ServerConnection {
  // Expo's fetch rejects the { uri, name, type } form parts of a photo upload.
  return { baseUrl, httpAdapter: getAdapter('xhr'), openSocket };
}
