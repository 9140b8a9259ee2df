import { deactivateKeepAwake, activateKeepAwakeAsync } from 'expo-keep-awake';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { system } from './system';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const MAP_URL_PREFIX = Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=';

it('opens the map at the coordinates, including a latitude of 0', async () => {
  await system.openMaps({ address: 'Pier 4', lat: 0, lng: -9.1 });
  expect(openURL).toHaveBeenLastCalledWith(`${MAP_URL_PREFIX}0,-9.1`);
});

it('opens the map at the encoded address when there are no coordinates', async () => {
  await system.openMaps({ address: 'Pier 4 & 5', lat: null, lng: null });
  expect(openURL).toHaveBeenLastCalledWith(`${MAP_URL_PREFIX}Pier%204%20%26%205`);
});

it('releases only the wake lock of the caller', async () => {
  const releaseFirstLock = system.keepScreenAwake();
  system.keepScreenAwake();
  releaseFirstLock();
  await new Promise((resolve) => setImmediate(resolve));
  const [firstCall, secondCall] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([firstCall]);
  expect(secondCall).not.toEqual(firstCall);
});
