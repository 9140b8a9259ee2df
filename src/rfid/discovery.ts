import type { BleTransport } from '../shared/services/bleTransport';
import type { Unsubscribe } from '../shared/services/types';
import { findDriver, READER_DRIVERS } from './drivers';
import type { ReaderIdentity } from './readerState';

export interface NearbyReader extends ReaderIdentity {
  rssiDbm: number;
}

/** Calls `onReader` for every advertisement of a supported reader. */
export function scanForReaders(
  ble: BleTransport,
  onReader: (reader: NearbyReader) => void,
  onError: (error: Error) => void,
): Unsubscribe {
  return ble.startScan(
    READER_DRIVERS.map((driver) => driver.serviceUuid),
    ({ deviceId, name, rssiDbm, serviceUuids }) => {
      const driver = findDriver(serviceUuids);
      if (driver)
        onReader({ deviceId, name: name ?? driver.modelName, serviceUuid: driver.serviceUuid, rssiDbm });
    },
    onError,
  );
}
