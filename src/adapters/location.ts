import * as Location from 'expo-location';

import type { Coordinates, LocationService } from '../shared/services/deviceTypes';
import { ensurePermission } from './permission';

const MAX_FIX_AGE_MS = 60_000;
const REQUIRED_ACCURACY_METRES = 200;

async function getCoordinates(): Promise<Coordinates | null> {
  try {
    const { coords } =
      (await Location.getLastKnownPositionAsync({
        maxAge: MAX_FIX_AGE_MS,
        requiredAccuracy: REQUIRED_ACCURACY_METRES,
      })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    // Both calls reject without the permission, with location services off and without a fix.
    return null;
  }
}

export const location: LocationService = {
  requestPermission: () =>
    ensurePermission(Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync),
  getCoordinates,
};
