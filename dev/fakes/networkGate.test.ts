import { createFlag } from './flag';
import { gateServerConnection } from './networkGate';

function openGatedSocket(isInitiallyOnline: boolean) {
  const isOnline = createFlag(isInitiallyOnline);
  const server = { baseUrl: '', httpAdapter: jest.fn(), openSocket: jest.fn() };
  server.openSocket.mockImplementation((_url, { onClose }) => ({ close: () => onClose(1000) }));
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  gateServerConnection(server, isOnline).openSocket('ws://roadcase.test', handlers);
  return { isOnline, server, handlers };
}

it('closes an open socket once when the phone goes offline', () => {
  const { isOnline, handlers } = openGatedSocket(true);
  isOnline.set(false);
  expect(handlers.onClose.mock.calls).toEqual([[1006]]);
});

it('closes a socket opened offline without contacting the server', async () => {
  const { server, handlers } = openGatedSocket(false);
  await Promise.resolve();
  expect(handlers.onClose).toHaveBeenCalledWith(1006);
  expect(server.openSocket).not.toHaveBeenCalled();
});
