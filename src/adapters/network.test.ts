import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
const listener = jest.fn();

beforeEach(() => jest.clearAllMocks());

it('counts a local network without internet access as online', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true, isInternetReachable: false });
  network.subscribe(listener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[true]]);
});

it('assumes online when the state cannot be read', async () => {
  jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error('Unavailable'));
  network.subscribe(listener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[true]]);
});

it('drops an initial state that arrives after a change', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  network.subscribe(listener);
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });
  await flushPromises();
  expect(listener.mock.calls).toEqual([[false]]);
});

it('reports nothing after unsubscribe', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  network.subscribe(listener)();
  await flushPromises();
  expect(listener).not.toHaveBeenCalled();
});
