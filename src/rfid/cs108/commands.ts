import { encodeUintLE, parseHex, readUint32LE } from '../bytes';
import type { InventoryOptions } from '../rfidReader';
import type { Cs108Event } from './decoder';
import { encodeFrame } from './frames';
import { EVENT_CODE, HOST_COMMAND, INVENTORY_FLAG, MODULE, PACKET_PREFIX, REGISTER } from './protocol';

export const REPLY_TIMEOUT_MS = 500;
/** The RFID module's own responses have been measured at up to 1,940 ms. */
const FIRMWARE_TIMEOUT_MS = 2_000;

const MIN_POWER_DBM = 10;
const MAX_POWER_DBM = 30;
/** The mask length register holds at most 255 bits; the host compares the rest of a longer EPC. */
const MAX_MASK_BYTES = 31;
const REPEAT_UNTIL_ABORT = 0xffff;
const LONGEST_RANGE_PROFILE = 1;
const ALGORITHM = { fixedQ: 0, dynamicQ: 3 };
const TAG_DELAY_BIT_OFFSET = 20;
/** Normal packets overrun the BLE link with a shorter delay between tags. */
const NORMAL_PACKET_DELAY_MS = 30;

export interface Command {
  bytes: Uint8Array;
  timeoutMs: number;
  /** Whether `event` completes the command. */
  isResponse(event: Cs108Event): boolean;
}

function createCommand(module: number, eventCode: number, data: number[] = []): Command {
  return {
    bytes: encodeFrame({ module, eventCode, data: Uint8Array.from(data) }, 'toReader'),
    timeoutMs: REPLY_TIMEOUT_MS,
    isResponse: (event) => event.type === 'reply' && event.eventCode === eventCode,
  };
}

function createRegisterWrite(address: number, value: number): Command {
  const request = [PACKET_PREFIX.register, 0x01, ...encodeUintLE(address, 2), ...encodeUintLE(value, 4)];
  return createCommand(MODULE.rfid, EVENT_CODE.firmwareRequest, request);
}

function expectResponse(command: Command, type: Cs108Event['type'], timeoutMs = REPLY_TIMEOUT_MS): Command {
  return { ...command, timeoutMs, isResponse: (event) => event.type === type };
}

export const POWER_CYCLE_COMMANDS = [
  createCommand(MODULE.rfid, EVENT_CODE.powerOff),
  createCommand(MODULE.rfid, EVENT_CODE.powerOn),
];

export const ABORT_COMMAND = expectResponse(
  createCommand(MODULE.rfid, EVENT_CODE.firmwareRequest, [PACKET_PREFIX.abort, 0x03, 0, 0, 0, 0, 0, 0]),
  'abortResponse',
  FIRMWARE_TIMEOUT_MS,
);

export const TRIGGER_STATE_COMMAND = expectResponse(
  createCommand(MODULE.notification, EVENT_CODE.triggerState),
  'triggerState',
);

/** The response to the leading abort proves that the RFID module is running. */
export const SETUP_COMMANDS = [
  ABORT_COMMAND,
  createRegisterWrite(REGISTER.antennaPort, 0),
  createRegisterWrite(REGISTER.linkProfile, LONGEST_RANGE_PROFILE),
  expectResponse(
    createRegisterWrite(REGISTER.hostCommand, HOST_COMMAND.applyLinkProfile),
    'commandEnd',
    FIRMWARE_TIMEOUT_MS,
  ),
  TRIGGER_STATE_COMMAND,
  expectResponse(createCommand(MODULE.notification, EVENT_CODE.battery), 'battery'),
  createCommand(MODULE.notification, EVENT_CODE.startBatteryReports),
];

const startWrite = createRegisterWrite(REGISTER.hostCommand, HOST_COMMAND.startInventory);

/** Either acknowledgement is enough, so that one lost frame does not start the inventory twice. */
export const START_INVENTORY_COMMAND: Command = {
  ...startWrite,
  isResponse: (event) => event.type === 'commandBegin' || startWrite.isResponse(event),
};

type RegisterValues = [address: number, value: number][];

const ALL_TAGS_VALUES: RegisterValues = [
  [REGISTER.maskIndex, 0],
  [REGISTER.maskConfig, 0], // disabled
  [REGISTER.queryConfig, 0], // all tags, session S0, target A
  [REGISTER.algorithmIndex, ALGORITHM.dynamicQ],
  [REGISTER.algorithmParameter0, 0x40f7], // Q starts at 7, within 0 to 15
  [REGISTER.inventoryConfig, INVENTORY_FLAG.compactFormat | INVENTORY_FLAG.crcErrorRead | ALGORITHM.dynamicQ],
];

function getTargetTagValues(targetEpc: string): RegisterValues {
  const mask = parseHex(targetEpc).subarray(0, MAX_MASK_BYTES);
  const maskValues: RegisterValues = Array.from({ length: Math.ceil(mask.length / 4) }, (_, index) => [
    REGISTER.maskData + index,
    readUint32LE(mask, index * 4),
  ]);
  return [
    [REGISTER.queryConfig, 0x180], // only tags with SL asserted
    [REGISTER.algorithmIndex, ALGORITHM.fixedQ],
    [REGISTER.algorithmParameter0, 0], // Q
    [REGISTER.algorithmParameter1, 5], // retry count
    [REGISTER.algorithmParameter2, 3], // toggle the target
    [REGISTER.maskIndex, 0],
    [REGISTER.maskConfig, 9], // enabled, asserts SL on a match
    [REGISTER.maskBank, 1], // EPC bank
    [REGISTER.maskBitOffset, 32], // after the CRC and PC words
    [REGISTER.maskBitCount, mask.length * 8],
    ...maskValues,
    [REGISTER.inventoryConfig, INVENTORY_FLAG.select | (NORMAL_PACKET_DELAY_MS << TAG_DELAY_BIT_OFFSET)],
  ];
}

export function createConfigurationCommands({ powerDbm, targetEpc }: InventoryOptions): Command[] {
  const clampedPowerDbm = Math.min(Math.max(powerDbm, MIN_POWER_DBM), MAX_POWER_DBM);
  const values: RegisterValues = [
    [REGISTER.antennaPower, Math.round(clampedPowerDbm * 10)],
    [REGISTER.antennaCycles, REPEAT_UNTIL_ABORT],
    [REGISTER.antennaDwell, 0], // no timeout
    ...(targetEpc === undefined ? ALL_TAGS_VALUES : getTargetTagValues(targetEpc)),
  ];
  return values.map(([address, value]) => createRegisterWrite(address, value));
}
