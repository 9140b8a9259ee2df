import { concatBytes, formatHex, readUint16BE, readUint16LE, readUint32LE, readUint8 } from '../bytes';
import type { TagRead } from '../rfidReader';
import { PACKET_PREFIX, PACKET_TYPE } from './protocol';

const PACKET_HEADER_BYTES = 8;
/** A longer declared length means that the stream is misaligned. */
export const MAX_PACKET_BYTES = 512;

const DBUV_TO_DBM = -106.9897;
const TAG_CRC_ERROR_FLAG = 0x01;
/** Bit 15 of the packet type depends on a stored reader setting. */
const PACKET_TYPE_MASK = 0x7fff;
const PC_BYTES = 2;
const NORMAL_RSSI_OFFSET = 13;
const NORMAL_PC_OFFSET = 20;

export type PacketEvent =
  | ({ type: 'tag' } & TagRead)
  | { type: 'abortResponse' }
  | { type: 'commandBegin'; command: number }
  | { type: 'commandEnd'; status: number }
  | { type: 'registerValue'; address: number; value: number }
  | { type: 'otherPacket'; packetType: number };

export interface PacketDecoder {
  decodeData(data: Uint8Array): PacketEvent[];
  /** Drops an incomplete packet whose remainder was lost. */
  clearBuffer(): void;
  getBufferedByteCount(): number;
}

/** The raw byte holds dBµV as a 5-bit exponent and a 3-bit mantissa. Rounded to 0.01 dBm. */
export function convertRssiToDbm(raw: number): number {
  const dbuv = 20 * Math.log10(2 ** (raw >> 3) * (1 + (raw & 7) / 8));
  return Math.round((dbuv + DBUV_TO_DBM) * 100) / 100;
}

function getPacketType(packet: Uint8Array): number {
  return readUint16LE(packet, 2) & PACKET_TYPE_MASK;
}

/** Returns null when `bytes` does not start with a packet header. */
function getPacketLength(bytes: Uint8Array): number | null {
  const declaredLength = readUint16LE(bytes, 4);
  switch (readUint8(bytes, 0)) {
    case 0x00:
    case PACKET_PREFIX.register:
    case PACKET_PREFIX.abort:
      return PACKET_HEADER_BYTES;
    case PACKET_PREFIX.compactTags:
      return PACKET_HEADER_BYTES + declaredLength;
    case 0x01:
    case 0x02:
    case 0x03:
      // A power warning declares no length but has a body, so it takes the rest of the frame.
      if (getPacketType(bytes) === PACKET_TYPE.powerWarning) return bytes.length;
      return PACKET_HEADER_BYTES + 4 * declaredLength;
    default:
      return null;
  }
}

/** The top five bits of the PC word hold the EPC length in 16-bit words. */
function getEpcEndOffset(packet: Uint8Array, pcOffset: number): number {
  return pcOffset + PC_BYTES + (readUint16BE(packet, pcOffset) >> 11) * 2;
}

/** Returns no event for an empty or truncated EPC, or when the tag's own CRC failed. */
function parseTag(packet: Uint8Array, pcOffset: number, rssiOffset: number): PacketEvent[] {
  const epcEndOffset = getEpcEndOffset(packet, pcOffset);
  const epc = formatHex(packet.subarray(pcOffset + PC_BYTES, epcEndOffset));
  const isComplete = epc !== '' && epcEndOffset <= packet.length && rssiOffset < packet.length;
  if (!isComplete || readUint8(packet, 1) & TAG_CRC_ERROR_FLAG) return [];
  return [{ type: 'tag', epc, rssiDbm: convertRssiToDbm(readUint8(packet, rssiOffset)) }];
}

/** A compact packet repeats records of PC, EPC and one RSSI byte. */
function parseCompactTags(packet: Uint8Array): PacketEvent[] {
  const events: PacketEvent[] = [];
  let pcOffset = PACKET_HEADER_BYTES;
  while (pcOffset < packet.length) {
    const rssiOffset = getEpcEndOffset(packet, pcOffset);
    events.push(...parseTag(packet, pcOffset, rssiOffset));
    pcOffset = rssiOffset + 1;
  }
  return events;
}

function parsePacket(packet: Uint8Array): PacketEvent[] {
  const prefix = readUint8(packet, 0);
  if (prefix === PACKET_PREFIX.abort) return [{ type: 'abortResponse' }];
  if (prefix === PACKET_PREFIX.compactTags) return parseCompactTags(packet);
  if (prefix === PACKET_PREFIX.register || prefix === 0x00) {
    return [{ type: 'registerValue', address: readUint16LE(packet, 2), value: readUint32LE(packet, 4) }];
  }
  const packetType = getPacketType(packet);
  switch (packetType) {
    case PACKET_TYPE.tags:
      return parseTag(packet, NORMAL_PC_OFFSET, NORMAL_RSSI_OFFSET);
    case PACKET_TYPE.commandBegin:
      return [{ type: 'commandBegin', command: readUint32LE(packet, 8) }];
    case PACKET_TYPE.commandEnd:
      return [{ type: 'commandEnd', status: readUint16LE(packet, 12) }];
    default:
      return [{ type: 'otherPacket', packetType }];
  }
}

/** Splits the data of successive firmware frames into packets. */
export function createPacketDecoder(): PacketDecoder {
  let buffer: Uint8Array = new Uint8Array(0);

  function clearBuffer(): void {
    buffer = new Uint8Array(0);
  }

  function decodeData(data: Uint8Array): PacketEvent[] {
    buffer = concatBytes(buffer, data);
    const events: PacketEvent[] = [];
    while (buffer.length >= PACKET_HEADER_BYTES) {
      const packetLength = getPacketLength(buffer);
      if (packetLength === null || packetLength > MAX_PACKET_BYTES) {
        clearBuffer();
        break;
      }
      if (packetLength > buffer.length) break;
      events.push(...parsePacket(buffer.subarray(0, packetLength)));
      buffer = buffer.subarray(packetLength);
    }
    return events;
  }

  return { decodeData, clearBuffer, getBufferedByteCount: () => buffer.length };
}
