import type { PermissionResult } from './deviceTypes';
import type { Unsubscribe } from './types';

export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported' | 'unknown';

export interface BleAdvertisement {
  deviceId: string;
  name: string | null;
  rssiDbm: number;
  serviceUuids: string[];
}

export interface BleProfile {
  serviceUuid: string;
  writeCharacteristicUuid: string;
  notifyCharacteristicUuid: string;
}

export interface BleConnectionHandlers {
  onNotification(bytes: Uint8Array): void;
  /** Called once when the link drops, and not after `disconnect`. */
  onDisconnect(): void;
}

export interface BleConnection {
  /** Writes with response. */
  write(bytes: Uint8Array): Promise<void>;
  /** Never rejects: a link that is already down counts as closed. */
  disconnect(): Promise<void>;
}

export interface BleTransport {
  requestPermission(): Promise<PermissionResult>;
  /** Calls `listener` with the current state, then on each change. */
  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe;
  startScan(
    serviceUuids: string[],
    onAdvertisement: (advertisement: BleAdvertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  connect(deviceId: string, profile: BleProfile, handlers: BleConnectionHandlers): Promise<BleConnection>;
}
