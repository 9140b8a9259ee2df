import { createServerConnection } from './server';

jest.mock('axios', () => ({ getAdapter: (name: string) => name }));

function openMockSocket() {
  const socket = { close: jest.fn() } as unknown as WebSocket;
  globalThis.WebSocket = jest.fn(() => socket) as unknown as typeof WebSocket;
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const connection = createServerConnection('https://gear.example').openSocket(
    'wss://gear.example/sync/live',
    handlers,
  );
  return { socket, handlers, connection };
}

it('reports only text messages', () => {
  const { socket, handlers } = openMockSocket();
  socket.onmessage?.({ data: new ArrayBuffer(1) } as MessageEvent);
  socket.onmessage?.({ data: '{"version":2}' } as MessageEvent);
  expect(handlers.onMessage.mock.calls).toEqual([['{"version":2}']]);
});

it('reports the close code', () => {
  const { socket, handlers } = openMockSocket();
  socket.onclose?.({ code: 4401 } as CloseEvent);
  expect(handlers.onClose).toHaveBeenCalledWith(4401);
});

it('closes a socket that opens after close, and does not report it', () => {
  const { socket, handlers, connection } = openMockSocket();
  connection.close();
  socket.onopen?.({} as Event);
  expect(socket.close).toHaveBeenCalledTimes(2);
  expect(handlers.onOpen).not.toHaveBeenCalled();
});
