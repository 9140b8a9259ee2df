const HEX_BY_BYTE = Array.from({ length: 256 }, (_, byte) =>
  byte.toString(16).toUpperCase().padStart(2, '0'),
);

export function formatHex(bytes: Uint8Array): string {
  return bytes.reduce((hex, byte) => hex + HEX_BY_BYTE[byte], '');
}

export function isHex(text: string): boolean {
  return text.length % 2 === 0 && /^[0-9a-f]*$/i.test(text);
}

export function parseHex(hex: string): Uint8Array {
  if (!isHex(hex)) throw new Error(`Expected an even number of hex digits, received "${hex}"`);
  return Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16));
}

export function concatBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  const joined = new Uint8Array(first.length + second.length);
  joined.set(first);
  joined.set(second, first.length);
  return joined;
}

/** Like the multi-byte readers below, returns 0 for an `offset` past the end. */
export function readUint8(bytes: Uint8Array, offset: number): number {
  return bytes[offset] ?? 0;
}

export function readUint16BE(bytes: Uint8Array, offset: number): number {
  return (readUint8(bytes, offset) << 8) | readUint8(bytes, offset + 1);
}

export function readUint16LE(bytes: Uint8Array, offset: number): number {
  return readUint8(bytes, offset) | (readUint8(bytes, offset + 1) << 8);
}

export function readUint32LE(bytes: Uint8Array, offset: number): number {
  return readUint16LE(bytes, offset) + readUint16LE(bytes, offset + 2) * 0x10000;
}

export function encodeUintLE(value: number, byteCount: 2 | 4): number[] {
  return Array.from({ length: byteCount }, (_, index) => (value >>> (8 * index)) & 0xff);
}

export function encodeUint16BE(value: number): number[] {
  return [(value >>> 8) & 0xff, value & 0xff];
}
