import type { ReaderFault } from './rfidReader';

export const READ_RANGES = ['short', 'medium', 'long'] as const;
export type ReadRange = (typeof READ_RANGES)[number];

const LOW_BATTERY_PERCENT = 20;

export interface ReaderIdentity {
  deviceId: string;
  name: string;
  /** Selects the driver. */
  serviceUuid: string;
}

export type ReaderConnection =
  | 'unpaired'
  | 'bluetoothOff'
  | 'permissionDenied'
  | 'connecting'
  | 'connected'
  /** The link dropped or could not be opened; attempts continue in the foreground. */
  | 'lost';

export interface ReaderSettings {
  pairedReader: ReaderIdentity | null;
  /** Sets the RF power of a sweep. */
  readRange: ReadRange;
}

export interface ReaderState extends ReaderSettings {
  connection: ReaderConnection;
  batteryPercent: number | null;
  /** Cleared by the next trigger pull and by a disconnect. */
  fault: ReaderFault | null;
}

export function isBatteryLow(batteryPercent: number | null): boolean {
  return batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT;
}
