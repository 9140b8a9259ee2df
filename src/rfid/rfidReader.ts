import type EventEmitter from 'eventemitter3';

import type { BleTransport } from '../shared/services/bleTransport';

export interface TagRead {
  /** Upper-case hex without separators. */
  epc: string;
  rssiDbm: number;
}

export interface InventoryOptions {
  powerDbm: number;
  /** Restricts the inventory to one tag. */
  targetEpc?: string;
}

export type ReaderFault = 'overheated' | 'battery' | 'radio';

export interface RfidReaderEvents {
  tag: [read: TagRead];
  /** Emitted only when the state changes. */
  trigger: [isPressed: boolean];
  battery: [percent: number];
  fault: [fault: ReaderFault];
  /** The link dropped or the reader stopped answering. Not emitted after `disconnect`. */
  disconnect: [];
}

/** One connection to one handheld. Calls run in order; a reader is not reused after it disconnects. */
export interface RfidReader {
  readonly events: EventEmitter<RfidReaderEvents>;
  connect(): Promise<void>;
  /** Applies `options` ahead of time, so that `startInventory` with the same options has no setup delay. */
  prepareInventory(options: InventoryOptions): Promise<void>;
  startInventory(options: InventoryOptions): Promise<void>;
  /** Resolves after the last `tag` event of the inventory. */
  stopInventory(): Promise<void>;
  disconnect(): Promise<void>;
}

export interface ReaderDriver {
  /** The advertised service that identifies the model, as a lower-case 128-bit UUID. */
  serviceUuid: string;
  /** Shown for a reader that advertises no name. */
  modelName: string;
  createReader(ble: BleTransport, deviceId: string): RfidReader;
}
