import type { BleProfile } from '../../shared/services/bleTransport';

export const CS108_PROFILE: BleProfile = {
  serviceUuid: '00009800-0000-1000-8000-00805f9b34fb',
  writeCharacteristicUuid: '00009900-0000-1000-8000-00805f9b34fb',
  notifyCharacteristicUuid: '00009901-0000-1000-8000-00805f9b34fb',
};

export const MODULE = { rfid: 0xc2, notification: 0xd9, barcode: 0x6a, controller: 0xe8, bluetooth: 0x5f };

export const EVENT_CODE = {
  powerOn: 0x8000,
  powerOff: 0x8001,
  firmwareRequest: 0x8002,
  firmwareData: 0x8100,
  battery: 0xa000,
  triggerState: 0xa001,
  startBatteryReports: 0xa002,
  error: 0xa101,
  triggerPressed: 0xa102,
  triggerReleased: 0xa103,
};

/** Every register that the driver writes. The channel and listen-before-talk registers are regional and absent. */
export const REGISTER = {
  antennaCycles: 0x0700,
  antennaPort: 0x0701,
  antennaDwell: 0x0705,
  antennaPower: 0x0706,
  maskIndex: 0x0800,
  maskConfig: 0x0801,
  maskBank: 0x0802,
  maskBitOffset: 0x0803,
  maskBitCount: 0x0804,
  /** The first of eight consecutive registers. */
  maskData: 0x0805,
  queryConfig: 0x0900,
  inventoryConfig: 0x0901,
  algorithmIndex: 0x0902,
  algorithmParameter0: 0x0903,
  algorithmParameter1: 0x0904,
  algorithmParameter2: 0x0905,
  linkProfile: 0x0b60,
  hostCommand: 0xf000,
};

export const HOST_COMMAND = { startInventory: 0x0f, applyLinkProfile: 0x19 };

/** Bits of `REGISTER.inventoryConfig`. */
export const INVENTORY_FLAG = { select: 1 << 14, crcErrorRead: 1 << 18, compactFormat: 1 << 26 };

/** Byte 0 of a firmware request or packet. */
export const PACKET_PREFIX = { abort: 0x40, register: 0x70, compactTags: 0x04 };

export const PACKET_TYPE = { commandBegin: 0x0000, commandEnd: 0x0001, tags: 0x0005, powerWarning: 0x000a };

export const BATTERY_FAULT_MILLIVOLTS = 0xffff;
