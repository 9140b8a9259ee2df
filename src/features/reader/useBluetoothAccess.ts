import { useEffect, useState } from 'react';

import type { BluetoothState } from '../../shared/services/bleTransport';
import type { PermissionResult } from '../../shared/services/deviceTypes';
import { useServices } from '../../shared/services/ServicesContext';

/** Asks for the permission on mount. A refusal on either platform gives `unauthorized`. */
export function useBluetoothAccess(): { bluetoothState: BluetoothState; requestAgain: () => Promise<void> } {
  const { ble } = useServices();
  const [permission, setPermission] = useState<PermissionResult | null>(null);
  const [adapterState, setAdapterState] = useState<BluetoothState>('unknown');

  useEffect(() => {
    ble.requestPermission().then(setPermission, () => setPermission('denied'));
    return ble.subscribeToState(setAdapterState);
  }, [ble]);

  const stateByPermission = { granted: adapterState, denied: 'unauthorized' } as const;
  return {
    bluetoothState: permission ? stateByPermission[permission] : 'unknown',
    requestAgain: () => ble.requestPermission().then(setPermission),
  };
}
