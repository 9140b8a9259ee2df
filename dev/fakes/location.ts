import type { Coordinates, LocationService } from '../../src/shared/services/deviceTypes';
import { createFlag, type Flag } from './flag';
import { getPermissionResult } from './permission';

export const FAKE_COORDINATES: Coordinates = { lat: 38.7075, lng: -9.1364 };

export interface FakeLocation extends LocationService {
  isPermitted: Flag;
  /** While true, `getCoordinates` never resolves. */
  isSlow: Flag;
}

export function createFakeLocation(): FakeLocation {
  const isPermitted = createFlag(true);
  const isSlow = createFlag(false);
  return {
    isPermitted,
    isSlow,
    requestPermission: () => getPermissionResult(isPermitted),
    getCoordinates() {
      if (!isPermitted.get()) return Promise.resolve(null);
      return isSlow.get() ? new Promise(() => undefined) : Promise.resolve(FAKE_COORDINATES);
    },
  };
}
