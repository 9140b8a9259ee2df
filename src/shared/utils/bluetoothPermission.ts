import { Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** From Android 12, the manifest's `neverForLocation` flag replaces location with "Nearby devices". */
export function needsLocationForBluetooth(): boolean {
  return Platform.OS === 'android' && Platform.Version < ANDROID_12_API_LEVEL;
}
