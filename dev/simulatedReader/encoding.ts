import { encodeUint16BE, encodeUintLE, parseHex } from '../../src/rfid/bytes';
import { encodeFrame } from '../../src/rfid/cs108/frames';
import { convertRssiToDbm } from '../../src/rfid/cs108/packets';
import { EVENT_CODE, MODULE, PACKET_PREFIX, PACKET_TYPE } from '../../src/rfid/cs108/protocol';
import type { TagRead } from '../../src/rfid/rfidReader';

/** The hardware sets bit 15 of the packet type. */
const PACKET_TYPE_HIGH_BIT = 0x8000;
const RSSI_DBM_BY_RAW = Array.from({ length: 256 }, (_, raw) => convertRssiToDbm(raw));

export const ABORT_RESPONSE_PACKET = [0x40, 0x03, 0xbf, 0xfc, 0xbf, 0xfc, 0xbf, 0xfc];

export function encodeReaderFrame(
  eventCode: number,
  data: number[] = [],
  sequenceNumber?: number,
): Uint8Array {
  const module = eventCode >= EVENT_CODE.battery ? MODULE.notification : MODULE.rfid;
  return encodeFrame({ module, eventCode, data: Uint8Array.from(data), sequenceNumber }, 'fromReader');
}

/** Rounds up to the next value that the raw byte can express. */
function encodeRssi(rssiDbm: number): number {
  return RSSI_DBM_BY_RAW.findIndex((candidateDbm) => candidateDbm >= rssiDbm);
}

function encodePcAndEpc(epc: string): number[] {
  const epcBytes = parseHex(epc);
  return [...encodeUint16BE((epcBytes.length / 2) << 11), ...epcBytes];
}

/** `body` is padded to whole 32-bit words, and the top two flag bits count the padding. */
export function encodePacket(packetType: number, body: number[]): number[] {
  const padding = new Array<number>((4 - (body.length % 4)) % 4).fill(0);
  const wordCount = (body.length + padding.length) / 4;
  const type = encodeUintLE(packetType | PACKET_TYPE_HIGH_BIT, 2);
  return [0x03, padding.length << 6, ...type, ...encodeUintLE(wordCount, 2), 0, 0, ...body, ...padding];
}

export function encodeCommandEndPacket(status: number): number[] {
  return encodePacket(PACKET_TYPE.commandEnd, [0, 0, 0, 0, ...encodeUintLE(status, 4)]);
}

export function encodeNormalTagPacket({ epc, rssiDbm }: TagRead): number[] {
  const metadata = [0, 0, 0, 0, 0, encodeRssi(rssiDbm), 0, 0, 0, 0, 0, 0];
  const tagCrc = [0, 0];
  return encodePacket(PACKET_TYPE.tags, [...metadata, ...encodePcAndEpc(epc), ...tagCrc]);
}

export function encodeCompactTagPacket(reads: TagRead[]): number[] {
  const records = reads.flatMap(({ epc, rssiDbm }) => [...encodePcAndEpc(epc), encodeRssi(rssiDbm)]);
  const type = encodeUintLE(PACKET_TYPE.tags | PACKET_TYPE_HIGH_BIT, 2);
  return [PACKET_PREFIX.compactTags, 0, ...type, ...encodeUintLE(records.length, 2), 0, 0, ...records];
}

export function splitIntoChunks<Element>(elements: Element[], chunkLength: number): Element[][] {
  return Array.from({ length: Math.ceil(elements.length / chunkLength) }, (_, index) =>
    elements.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}
