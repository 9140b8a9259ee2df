import fc from 'fast-check';

import {
  ABORT_RESPONSE_PACKET,
  encodeCompactTagPacket,
  encodeNormalTagPacket,
  encodePacket,
  encodeReaderFrame,
  splitIntoChunks,
} from '../../../dev/simulatedReader/encoding';
import { createEpc } from '../../../dev/simulatedReader/tags';
import { parseHex } from '../bytes';
import { createCs108Decoder } from './decoder';
import { FRAME_HEADER_BYTES, MAX_PAYLOAD_BYTES } from './frames';
import { convertRssiToDbm, MAX_PACKET_BYTES } from './packets';
import { EVENT_CODE, PACKET_TYPE } from './protocol';

const PROPERTY_OPTIONS = { seed: 108, numRuns: 300 };
const TAG = { epc: createEpc(1), rssiDbm: -46.78 };
const TAG_EVENT = { type: 'tag', ...TAG };
const TRIGGER_PRESSED = [...parseHex('A7B302D9829EA76FA102')];

const encodeData = (packetBytes: number[], sequenceNumber = 0) => [
  ...encodeReaderFrame(EVENT_CODE.firmwareData, packetBytes, sequenceNumber),
];

function decodeChunks(...chunks: number[][]) {
  const decoder = createCs108Decoder();
  return chunks.flatMap((chunk) => decoder.decodeChunk(Uint8Array.from(chunk)));
}

describe('frames', () => {
  it.each([
    ['A7B303C2829E32F1800200', { type: 'reply', eventCode: 0x8002, status: 0 }],
    ['A7B302D9829EA76FA102', { type: 'trigger', isPressed: true }],
    ['A7B302D9829EB6E6A103', { type: 'trigger', isPressed: false }],
    ['A7B304D9829EF7DDA0000FF0', { type: 'battery', millivolts: 4080 }],
  ])('decodes %s', (hex, expected) => {
    expect(decodeChunks([...parseHex(hex)])).toEqual([expected]);
  });

  it('skips bytes before a header', () => {
    expect(decodeChunks([0xa7, 0xb3, 0xff, ...TRIGGER_PRESSED])).toEqual([
      { type: 'trigger', isPressed: true },
    ]);
  });

  it('finds the frames that a truncated frame declared as its own payload', () => {
    const truncated = encodeData(encodeCompactTagPacket([TAG])).slice(0, 15);
    const events = decodeChunks(truncated, TRIGGER_PRESSED, encodeData(encodeCompactTagPacket([TAG])));
    expect(events).toEqual([{ type: 'crcError' }, { type: 'trigger', isPressed: true }, TAG_EVENT]);
  });
});

describe('packets', () => {
  it.each([
    [0x48, -52.8],
    [0x50, -46.78],
    [0x60, -34.74],
    [0x66, -29.88],
  ])('converts raw RSSI %i to %f dBm', (raw, expected) => {
    expect(convertRssiToDbm(raw)).toBe(expected);
  });

  it('decodes a compact packet with EPCs of different lengths', () => {
    const packet = parseHex('0400058016000000' + '3000E2801160000000000000000150' + '1000ABCD123448');
    expect(decodeChunks(encodeData([...packet]))).toEqual([
      TAG_EVENT,
      { type: 'tag', epc: 'ABCD1234', rssiDbm: -52.8 },
    ]);
  });

  it('takes the narrowband RSSI of a normal packet', () => {
    const packet = parseHex(
      '0200050007000000' + '000000007F50000000000000' + '3000E280116000000000000000011234',
    );
    expect(decodeChunks(encodeData([...packet]))).toEqual([TAG_EVENT]);
  });

  it.each([encodeNormalTagPacket(TAG), encodeCompactTagPacket([TAG])].map((packet) => [packet]))(
    'discards a packet with the tag CRC error flag (%#)',
    (packet) => {
      expect(decodeChunks(encodeData(packet.map((byte, index) => (index === 1 ? byte | 1 : byte))))).toEqual(
        [],
      );
    },
  );

  it('decodes an abort response that follows a tag in one frame', () => {
    const frame = encodeData([...encodeNormalTagPacket(TAG), ...ABORT_RESPONSE_PACKET]);
    expect(decodeChunks(frame)).toEqual([TAG_EVENT, { type: 'abortResponse' }]);
  });

  it('joins a packet across the wraparound of the sequence number', () => {
    const packet = encodeNormalTagPacket(TAG);
    expect(decodeChunks(encodeData(packet.slice(0, 24), 255), encodeData(packet.slice(24), 0))).toEqual([
      TAG_EVENT,
    ]);
  });

  it('drops an incomplete packet after a sequence gap', () => {
    const packet = encodeNormalTagPacket(TAG);
    expect(decodeChunks(encodeData(packet.slice(0, 24), 1), encodeData(packet, 3))).toEqual([TAG_EVENT]);
  });

  it('skips the undeclared body of a power warning', () => {
    const warning = encodeData([...encodePacket(PACKET_TYPE.powerWarning, []), 0x36, 0x03, 0, 0], 1);
    expect(decodeChunks(warning, encodeData(encodeNormalTagPacket(TAG), 2))).toEqual([
      { type: 'otherPacket', packetType: PACKET_TYPE.powerWarning },
      TAG_EVENT,
    ]);
  });
});

describe('properties', () => {
  const byteArray = (maxLength: number) =>
    fc.uint8Array({ maxLength, size: 'max' }).map((bytes) => [...bytes]);
  const tagRead = fc.record({
    epc: fc.nat().map(createEpc),
    rssiDbm: fc.integer({ min: 0x20, max: 0x70 }).map(convertRssiToDbm),
  });
  const intactFrame = fc.oneof(
    fc.constant(TRIGGER_PRESSED),
    tagRead.map((read) => encodeData(encodeNormalTagPacket(read))),
    fc.array(tagRead, { maxLength: 7 }).map((reads) => encodeData(encodeCompactTagPacket(reads))),
  );
  const truncatedFrame = fc.tuple(intactFrame, fc.nat(40)).map(([frame, length]) => frame.slice(0, length));
  // Valid frames with consecutive sequence numbers carry arbitrary bytes past the CRC to the packet decoder.
  const arbitraryPackets = fc
    .tuple(fc.constantFrom(1, 3, 4), byteArray(3), fc.nat(700), byteArray(700))
    .map(([prefix, type, length, body]) => [
      prefix,
      ...[...type, 0, 0, 0].slice(0, 3),
      length & 0xff,
      length >> 8,
      ...body,
    ])
    .map((bytes) => splitIntoChunks(bytes, MAX_PAYLOAD_BYTES - 2).flatMap(encodeData));
  const stream = fc
    .array(fc.oneof(intactFrame, truncatedFrame, arbitraryPackets, byteArray(60)), { maxLength: 12 })
    .map((parts) => parts.flat());

  function splitAtOffsets(bytes: number[], seeds: number[]) {
    const offsets = [0, ...seeds.map((seed) => seed % (bytes.length + 1)).sort((a, b) => a - b)];
    return offsets.map((offset, index) => bytes.slice(offset, offsets[index + 1]));
  }

  it('gives the same events however the bytes are chunked', () => {
    fc.assert(
      fc.property(stream, fc.array(fc.nat(), { maxLength: 80, size: 'max' }), (bytes, seeds) => {
        expect(decodeChunks(...splitAtOffsets(bytes, seeds))).toEqual(decodeChunks(bytes));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never throws and keeps a bounded buffer on arbitrary bytes', () => {
    fc.assert(
      fc.property(stream, fc.integer({ min: 1, max: 300 }), (bytes, chunkLength) => {
        const decoder = createCs108Decoder();
        return splitIntoChunks(bytes, chunkLength).every((chunk) => {
          decoder.decodeChunk(Uint8Array.from(chunk));
          return decoder.getBufferedByteCount() < FRAME_HEADER_BYTES + MAX_PAYLOAD_BYTES + MAX_PACKET_BYTES;
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('decodes every tag that follows a truncated frame', () => {
    fc.assert(
      fc.property(truncatedFrame, fc.array(tagRead, { minLength: 4 }), (truncated, reads) => {
        const events = decodeChunks(
          truncated,
          ...reads.map((read) => encodeData(encodeNormalTagPacket(read))),
        );
        expect(events.slice(-reads.length)).toEqual(reads.map((read) => ({ type: 'tag', ...read })));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
