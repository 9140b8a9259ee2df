import type { TagRead } from '../../src/rfid/rfidReader';

/** A 96-bit EPC that ends in `serialNumber`. */
export function createEpc(serialNumber: number): string {
  return `E2801160${serialNumber.toString(16).toUpperCase().padStart(16, '0')}`;
}

export function createTags(count: number, rssiDbm = -50): TagRead[] {
  return Array.from({ length: count }, (_, index) => ({ epc: createEpc(index), rssiDbm }));
}
