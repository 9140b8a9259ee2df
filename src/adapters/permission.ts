import type { PermissionResult } from '../shared/services/deviceTypes';

type GetPermission = () => Promise<{ granted: boolean }>;

/** Reads before it asks, because on Android even a granted request can pause the activity. */
export async function ensurePermission(
  getPermission: GetPermission,
  requestPermission: GetPermission,
): Promise<PermissionResult> {
  const isGranted = (await getPermission()).granted || (await requestPermission()).granted;
  return isGranted ? 'granted' : 'denied';
}
