import { concatBytes, encodeUint16BE, readUint16BE, readUint8 } from '../bytes';
import { MODULE } from './protocol';

export const FRAME_HEADER_BYTES = 8;
export const MAX_PAYLOAD_BYTES = 120;
export const DIRECTION = { toReader: 0x37, fromReader: 0x9e };

const FRAME_PREFIX = 0xa7b3;
const CRC_OFFSET = 6;
const EVENT_CODE_BYTES = 2;
/** Byte 4 of every frame that has no sequence number. */
const NO_SEQUENCE_NUMBER = 0x82;
const KNOWN_MODULES = Object.values(MODULE);

export interface Frame {
  module: number;
  eventCode: number;
  data: Uint8Array;
  /** Meaningful only in firmware data frames. */
  sequenceNumber?: number;
}

export interface FrameDecoder {
  /** Returns the frames that `chunk` completes, in order, with `crcError` in place of each corrupt one. */
  decodeChunk(chunk: Uint8Array): (Frame | 'crcError')[];
  getBufferedByteCount(): number;
}

const CRC_TABLE = Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit += 1) crc = crc & 1 ? (crc >>> 1) ^ 0x8408 : crc >>> 1;
  return crc;
});

/** CRC-16/KERMIT over the frame without its CRC field. */
function computeCrc(frameBytes: Uint8Array): number {
  return frameBytes.reduce((crc, byte, index) => {
    if (index === CRC_OFFSET || index === CRC_OFFSET + 1) return crc;
    return (crc >>> 8) ^ (CRC_TABLE[(crc ^ byte) & 0xff] ?? 0);
  }, 0);
}

/** Frames to the reader carry a CRC of zero, which tells it to skip the check. */
export function encodeFrame(frame: Frame, direction: keyof typeof DIRECTION): Uint8Array {
  const header = Uint8Array.of(
    ...encodeUint16BE(FRAME_PREFIX),
    EVENT_CODE_BYTES + frame.data.length,
    frame.module,
    frame.sequenceNumber ?? NO_SEQUENCE_NUMBER,
    DIRECTION[direction],
    ...encodeUint16BE(0),
    ...encodeUint16BE(frame.eventCode),
  );
  const bytes = concatBytes(header, frame.data);
  if (direction === 'fromReader') bytes.set(encodeUint16BE(computeCrc(bytes)), CRC_OFFSET);
  return bytes;
}

/** `bytes` must be exactly one frame. */
export function parseFrame(bytes: Uint8Array): Frame {
  return {
    module: readUint8(bytes, 3),
    sequenceNumber: readUint8(bytes, 4),
    eventCode: readUint16BE(bytes, FRAME_HEADER_BYTES),
    data: bytes.subarray(FRAME_HEADER_BYTES + EVENT_CODE_BYTES),
  };
}

function isHeaderAt(bytes: Uint8Array, offset: number): boolean {
  const payloadLength = readUint8(bytes, offset + 2);
  return (
    readUint16BE(bytes, offset) === FRAME_PREFIX &&
    payloadLength >= 1 &&
    payloadLength <= MAX_PAYLOAD_BYTES &&
    KNOWN_MODULES.includes(readUint8(bytes, offset + 3)) &&
    readUint8(bytes, offset + 5) === DIRECTION.fromReader
  );
}

/** Reassembles frames from notifications, which may split or join them. Buffers less than one frame. */
export function createFrameDecoder(): FrameDecoder {
  let buffer: Uint8Array = new Uint8Array(0);

  function decodeChunk(chunk: Uint8Array): (Frame | 'crcError')[] {
    const bytes = concatBytes(buffer, chunk);
    const frames: (Frame | 'crcError')[] = [];
    let offset = 0;
    while (offset + FRAME_HEADER_BYTES <= bytes.length) {
      if (!isHeaderAt(bytes, offset)) {
        offset += 1;
        continue;
      }
      const endOffset = offset + FRAME_HEADER_BYTES + readUint8(bytes, offset + 2);
      if (endOffset > bytes.length) break;
      const frameBytes = bytes.subarray(offset, endOffset);
      const isIntact = computeCrc(frameBytes) === readUint16BE(frameBytes, CRC_OFFSET);
      frames.push(isIntact ? parseFrame(frameBytes) : 'crcError');
      // The declared length of a truncated frame covers the start of the next, so skip only one byte.
      offset = isIntact ? endOffset : offset + 1;
    }
    buffer = bytes.subarray(offset);
    return frames;
  }

  return { decodeChunk, getBufferedByteCount: () => buffer.length };
}
