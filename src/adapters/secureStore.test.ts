import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

it('writes, reads and removes a value that no backup can move to another phone', async () => {
  await secureStore.setItem('session', 'token');
  await secureStore.getItem('session');
  await secureStore.removeItem('session');

  const options = { keychainAccessible: 'this device only' };
  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', options);
  expect(getItemAsync).toHaveBeenCalledWith('session', options);
  expect(deleteItemAsync).toHaveBeenCalledWith('session', options);
});
