import { formatHex } from '../../src/rfid/bytes';
import { EVENT_CODE } from '../../src/rfid/cs108/protocol';
import { encodeCompactTagPacket, encodeReaderFrame } from '../simulatedReader/encoding';
import { decodeCapture, formatEvent } from './decodeCapture';

const decodeNotifications = (notifications: unknown[]) => decodeCapture(JSON.stringify({ notifications }));

it('prints a tag that spans two notifications as one JSON line', () => {
  const packet = encodeCompactTagPacket([{ epc: 'ABCD1234', rssiDbm: -46.78 }]);
  const hex = formatHex(encodeReaderFrame(EVENT_CODE.firmwareData, packet));
  expect(decodeNotifications([hex.slice(0, 40), hex.slice(40)]).events.map(formatEvent)).toEqual([
    '{"type":"tag","epc":"ABCD1234","rssiDbm":-46.78}',
  ]);
});

it('accepts lower case and separators', () => {
  expect(decodeNotifications(['a7 b3 02 d9', '82:9e:a7:6f:a1:02']).events).toEqual([
    { type: 'trigger', isPressed: true },
  ]);
});

it('counts the bytes of an incomplete last frame', () => {
  expect(decodeNotifications(['A7B302D9829EA76FA1']).incompleteByteCount).toBe(9);
});

it.each([
  ['{', 'not valid JSON'],
  ['null', '"notifications" must be an array'],
  ['{"notifications":"a7"}', '"notifications" must be an array'],
  ['{"notifications":["a7","a7b"]}', 'notifications[1]'],
  ['{"notifications":[12]}', 'notifications[0]'],
])('refuses %s', (captureText, expectedMessage) => {
  expect(() => decodeCapture(captureText)).toThrow(expectedMessage);
});
