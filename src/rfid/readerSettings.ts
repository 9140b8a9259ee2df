import type { KeyValueStore } from '../shared/services/types';
import { READ_RANGES, type ReaderSettings } from './readerState';

export const DEFAULT_READER_SETTINGS: ReaderSettings = { pairedReader: null, readRange: 'long' };

/** Absent or unrecognised values load as the defaults. */
export async function loadReaderSettings(storage: KeyValueStore): Promise<ReaderSettings> {
  const { deviceId, name, serviceUuid, readRange } = await storage.getMany([
    'deviceId',
    'name',
    'serviceUuid',
    'readRange',
  ]);
  return {
    pairedReader: deviceId && name && serviceUuid ? { deviceId, name, serviceUuid } : null,
    readRange: READ_RANGES.find((range) => range === readRange) ?? DEFAULT_READER_SETTINGS.readRange,
  };
}

export function saveReaderSettings(storage: KeyValueStore, settings: ReaderSettings): Promise<void> {
  const identity = settings.pairedReader ?? { deviceId: '', name: '', serviceUuid: '' };
  return storage.setMany({
    deviceId: identity.deviceId,
    name: identity.name,
    serviceUuid: identity.serviceUuid,
    readRange: settings.readRange,
  });
}
