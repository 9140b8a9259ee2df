import type { Coordinates, LocationService } from '../../shared/services/deviceTypes';

export const LOCATION_TIMEOUT_MS = 3000;

async function requestCoordinates(location: LocationService): Promise<Coordinates | null> {
  return (await location.requestPermission()) === 'granted' ? location.getCoordinates() : null;
}

/** Resolves to null when the location is denied, fails or is slow, so that it never holds back a punch. */
export function findCoordinates(location: LocationService): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
    requestCoordinates(location)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
