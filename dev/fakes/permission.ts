import type { PermissionResult } from '../../src/shared/services/deviceTypes';
import type { Flag } from './flag';

export function getPermissionResult(isPermitted: Flag): Promise<PermissionResult> {
  return Promise.resolve(isPermitted.get() ? 'granted' : 'denied');
}
