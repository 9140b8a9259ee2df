import { encodeUint16BE, encodeUintLE, formatHex, readUint16LE, readUint32LE } from '../../src/rfid/bytes';
import { IDLE_CURVE, interpolateCurve, INVENTORY_CURVE } from '../../src/rfid/cs108/battery';
import { MAX_PAYLOAD_BYTES, parseFrame } from '../../src/rfid/cs108/frames';
import {
  EVENT_CODE,
  HOST_COMMAND,
  INVENTORY_FLAG,
  PACKET_PREFIX,
  PACKET_TYPE,
  REGISTER,
} from '../../src/rfid/cs108/protocol';
import type { TagRead } from '../../src/rfid/rfidReader';
import {
  ABORT_RESPONSE_PACKET,
  encodeCommandEndPacket,
  encodeCompactTagPacket,
  encodeNormalTagPacket,
  encodePacket,
  encodeReaderFrame,
  splitIntoChunks,
} from './encoding';

export const INVENTORY_ROUND_MS = 50;
/** 1,500 reads a second. */
const MAX_READS_PER_ROUND = 75;
const TAGS_PER_COMPACT_PACKET = 7;
const FULL_POWER_DBM = 30;
const SENSITIVITY_DBM = -80;
const BATTERY_REPORT_INTERVAL_MS = 5_000;
const UNKNOWN_EVENT_ERROR = 3;

export interface FirmwareEnvironment {
  /** `rssiDbm` is the strength at full power. */
  tags: TagRead[];
  batteryPercent: number;
  isTriggerPressed: boolean;
}

export interface Firmware {
  registers: Map<number, number>;
  handleWrite(bytes: Uint8Array): void;
  reportTrigger(): void;
  reportBattery(): void;
  /** Ends the inventory with a command-end packet that carries `status`. */
  failInventory(status: number): void;
  stopTimers(): void;
}

/** The reader's side of the CS108 byte protocol, for one connection. */
export function createFirmware(
  getEnvironment: () => FirmwareEnvironment,
  sendFrame: (bytes: Uint8Array) => void,
  onInventoryChange: (isRunning: boolean) => void,
  onRound: (readCount: number) => void,
): Firmware {
  const registers = new Map<number, number>();
  const getRegister = (address: number): number => registers.get(address) ?? 0;
  let sequenceNumber = 0;
  let nextTagIndex = 0;
  let inventoryTimer: ReturnType<typeof setInterval> | undefined;
  let batteryTimer: ReturnType<typeof setInterval> | undefined;

  function sendPacket(packet: number[]): void {
    for (const data of splitIntoChunks(packet, MAX_PAYLOAD_BYTES - 2)) {
      sequenceNumber = (sequenceNumber + 1) % 256;
      sendFrame(encodeReaderFrame(EVENT_CODE.firmwareData, data, sequenceNumber));
    }
  }

  function getEpcMask(): string {
    if (!(getRegister(REGISTER.inventoryConfig) & INVENTORY_FLAG.select)) return '';
    const words = Array.from({ length: 8 }, (_, index) => getRegister(REGISTER.maskData + index));
    const hex = formatHex(Uint8Array.from(words.flatMap((word) => encodeUintLE(word, 4))));
    return hex.slice(0, getRegister(REGISTER.maskBitCount) / 4);
  }

  function runInventoryRound(): void {
    const attenuationDb = FULL_POWER_DBM - getRegister(REGISTER.antennaPower) / 10;
    const mask = getEpcMask();
    const inRange = getEnvironment()
      .tags.map(({ epc, rssiDbm }) => ({ epc, rssiDbm: rssiDbm - attenuationDb }))
      .filter(({ rssiDbm }) => rssiDbm >= SENSITIVITY_DBM);
    // As on hardware, the mask leaks: the first tag in range answers whether or not it matches.
    const answering = inRange.filter(({ epc }, index) => index === 0 || epc.toUpperCase().startsWith(mask));
    if (nextTagIndex >= answering.length) nextTagIndex = 0;
    const reads = answering.slice(nextTagIndex, nextTagIndex + MAX_READS_PER_ROUND);
    nextTagIndex += reads.length;
    const isCompact = getRegister(REGISTER.inventoryConfig) & INVENTORY_FLAG.compactFormat;
    const packets = isCompact
      ? splitIntoChunks(reads, TAGS_PER_COMPACT_PACKET).map(encodeCompactTagPacket)
      : reads.map(encodeNormalTagPacket);
    packets.forEach(sendPacket);
    onRound(reads.length);
  }

  function setInventoryRunning(isRunning: boolean): void {
    clearInterval(inventoryTimer);
    inventoryTimer = isRunning ? setInterval(runInventoryRound, INVENTORY_ROUND_MS) : undefined;
    onInventoryChange(isRunning);
  }

  function handleFirmwareRequest(request: Uint8Array): void {
    if (request[0] === PACKET_PREFIX.abort) {
      setInventoryRunning(false);
      sendPacket(ABORT_RESPONSE_PACKET);
      return;
    }
    const address = readUint16LE(request, 2);
    const value = readUint32LE(request, 4);
    registers.set(address, value);
    if (address !== REGISTER.hostCommand) return;
    sendPacket(encodePacket(PACKET_TYPE.commandBegin, [...encodeUintLE(value, 4), 0, 0, 0, 0]));
    if (value === HOST_COMMAND.startInventory) setInventoryRunning(true);
    else sendPacket(encodeCommandEndPacket(0));
  }

  function reportBattery(): void {
    const curve = inventoryTimer === undefined ? IDLE_CURVE : INVENTORY_CURVE;
    const inverse = curve.map(([millivolts, percent]): [number, number] => [percent, millivolts]);
    const millivolts = Math.round(interpolateCurve(inverse, getEnvironment().batteryPercent));
    sendFrame(encodeReaderFrame(EVENT_CODE.battery, encodeUint16BE(millivolts)));
  }

  function handleWrite(bytes: Uint8Array): void {
    const { eventCode, data } = parseFrame(bytes);
    const sendReply = (value: number): void => sendFrame(encodeReaderFrame(eventCode, [value]));
    switch (eventCode) {
      case EVENT_CODE.powerOn:
      case EVENT_CODE.powerOff:
        return sendReply(0);
      case EVENT_CODE.firmwareRequest:
        sendReply(0);
        return handleFirmwareRequest(data);
      case EVENT_CODE.triggerState:
        return sendReply(Number(getEnvironment().isTriggerPressed));
      case EVENT_CODE.battery:
        return reportBattery();
      case EVENT_CODE.startBatteryReports:
        batteryTimer ??= setInterval(reportBattery, BATTERY_REPORT_INTERVAL_MS);
        return sendReply(0);
      default:
        return sendFrame(encodeReaderFrame(EVENT_CODE.error, encodeUint16BE(UNKNOWN_EVENT_ERROR)));
    }
  }

  function reportTrigger(): void {
    if (getEnvironment().isTriggerPressed) return sendFrame(encodeReaderFrame(EVENT_CODE.triggerPressed));
    // As on hardware, a release during an inventory stops it and is reported twice.
    const reportCount = inventoryTimer === undefined ? 1 : 2;
    setInventoryRunning(false);
    for (let index = 0; index < reportCount; index += 1)
      sendFrame(encodeReaderFrame(EVENT_CODE.triggerReleased));
  }

  return {
    registers,
    handleWrite,
    reportTrigger,
    reportBattery,
    failInventory(status) {
      setInventoryRunning(false);
      sendPacket(encodeCommandEndPacket(status));
    },
    stopTimers() {
      setInventoryRunning(false);
      clearInterval(batteryTimer);
    },
  };
}
