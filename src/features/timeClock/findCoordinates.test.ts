import { createFlag } from '../../../dev/fakes/flag';
import { createFakeLocation, FAKE_COORDINATES } from '../../../dev/fakes/location';
import { findCoordinates, LOCATION_TIMEOUT_MS } from './findCoordinates';

const appState = createFlag(true);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('returns the coordinates when the location is permitted', async () => {
  expect(await findCoordinates(createFakeLocation(), appState)).toEqual(FAKE_COORDINATES);
});

it('returns null when the location is denied', async () => {
  const location = createFakeLocation();
  location.isPermitted.set(false);
  expect(await findCoordinates(location, appState)).toBeNull();
});

it('returns null when the permission request fails', async () => {
  const location = {
    ...createFakeLocation(),
    requestPermission: () => Promise.reject(new Error('No activity')),
  };
  expect(await findCoordinates(location, appState)).toBeNull();
});

it('returns null at the timeout when the location is slow', async () => {
  const location = createFakeLocation();
  location.isSlow.set(true);
  const coordinates = findCoordinates(location, appState);
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
  expect(await coordinates).toBeNull();
});
