import type { Coordinates, LocationService } from '../../shared/services/deviceTypes';
import type { AppStateMonitor, Unsubscribe } from '../../shared/services/types';

export const LOCATION_TIMEOUT_MS = 3000;

/**
 * Resolves to null when the location is denied, fails or is slow, so that it never blocks a punch.
 * Also resolves to null in the background, where timers stop and the system can end the process.
 */
export function findCoordinates(
  location: LocationService,
  appState: AppStateMonitor,
): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishRequest(null), LOCATION_TIMEOUT_MS);
    let unsubscribe: Unsubscribe | undefined;

    function finishRequest(coordinates: Coordinates | null): void {
      clearTimeout(timer);
      unsubscribe?.();
      resolve(coordinates);
    }

    async function requestCoordinates(): Promise<Coordinates | null> {
      if ((await location.requestPermission()) !== 'granted') return null;
      // Android's permission prompt itself counts as the background, so the subscription follows it.
      unsubscribe = appState.subscribe((isForeground) => {
        if (!isForeground) resolve(null);
      });
      return location.getCoordinates();
    }

    requestCoordinates().then(finishRequest, () => finishRequest(null));
  });
}
