import { getCurrentPositionAsync, getLastKnownPositionAsync, type LocationObject } from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const createFix = (latitude: number) => ({ coords: { latitude, longitude: 9 } }) as LocationObject;

beforeEach(() => jest.mocked(getCurrentPositionAsync).mockResolvedValue(createFix(2)));

it('uses a recent fix', async () => {
  jest.mocked(getLastKnownPositionAsync).mockResolvedValue(createFix(1));
  expect(await location.getCoordinates()).toEqual({ lat: 1, lng: 9 });
});

it('requests a new fix when none is recent', async () => {
  jest.mocked(getLastKnownPositionAsync).mockResolvedValue(null);
  expect(await location.getCoordinates()).toEqual({ lat: 2, lng: 9 });
});

it('resolves to null without the permission', async () => {
  jest.mocked(getLastKnownPositionAsync).mockRejectedValue(new Error('Not authorized'));
  expect(await location.getCoordinates()).toBeNull();
});
