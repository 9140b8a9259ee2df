import { formatHex, readUint16BE, readUint8 } from '../bytes';
import { createFrameDecoder, type Frame } from './frames';
import { createPacketDecoder, type PacketEvent } from './packets';
import { EVENT_CODE } from './protocol';

export type Cs108Event =
  | PacketEvent
  | { type: 'reply'; eventCode: number; status: number }
  | { type: 'battery'; millivolts: number }
  | { type: 'trigger'; isPressed: boolean }
  /** The reply to a trigger state request. */
  | { type: 'triggerState'; isPressed: boolean }
  | { type: 'error'; errorCode: number }
  | { type: 'crcError' }
  | { type: 'otherFrame'; eventCode: number; data: string };

export interface Cs108Decoder {
  decodeChunk(chunk: Uint8Array): Cs108Event[];
  getBufferedByteCount(): number;
}

function parseControlFrame({ eventCode, data }: Frame): Cs108Event {
  switch (eventCode) {
    case EVENT_CODE.powerOn:
    case EVENT_CODE.powerOff:
    case EVENT_CODE.firmwareRequest:
    case EVENT_CODE.startBatteryReports:
      return { type: 'reply', eventCode, status: readUint8(data, 0) };
    case EVENT_CODE.battery:
      return { type: 'battery', millivolts: readUint16BE(data, 0) };
    case EVENT_CODE.triggerState:
      return { type: 'triggerState', isPressed: readUint8(data, 0) !== 0 };
    case EVENT_CODE.triggerPressed:
    case EVENT_CODE.triggerReleased:
      return { type: 'trigger', isPressed: eventCode === EVENT_CODE.triggerPressed };
    case EVENT_CODE.error:
      return { type: 'error', errorCode: readUint16BE(data, 0) };
    default:
      return { type: 'otherFrame', eventCode, data: formatHex(data) };
  }
}

/** Turns BLE notifications into events. The result does not depend on how the bytes are chunked. */
export function createCs108Decoder(): Cs108Decoder {
  const frames = createFrameDecoder();
  const packets = createPacketDecoder();
  let expectedSequenceNumber: number | undefined;

  function decodeFrame(frame: Frame | 'crcError'): Cs108Event[] {
    if (frame === 'crcError') {
      packets.clearBuffer();
      return [{ type: 'crcError' }];
    }
    if (frame.eventCode !== EVENT_CODE.firmwareData) return [parseControlFrame(frame)];
    if (frame.sequenceNumber !== expectedSequenceNumber) packets.clearBuffer();
    expectedSequenceNumber = ((frame.sequenceNumber ?? 0) + 1) % 256;
    return packets.decodeData(frame.data);
  }

  return {
    decodeChunk: (chunk) => frames.decodeChunk(chunk).flatMap(decodeFrame),
    getBufferedByteCount: () => frames.getBufferedByteCount() + packets.getBufferedByteCount(),
  };
}
