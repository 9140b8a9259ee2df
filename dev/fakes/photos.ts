import { fromByteArray, toByteArray } from 'base64-js';

import type { PhotoService } from '../../src/shared/services/deviceTypes';
import type { KeyValueStore } from '../../src/shared/services/types';
import { createFlag, type Flag } from './flag';
import { createMemoryStore } from './keyValueStore';
import samplePhoto from './samplePhoto.json';

export interface FakePhotos extends PhotoService {
  isPermitted: Flag;
  /** Sets how many photos each later pick returns (at first 1); 0 cancels the picker. */
  setPickCount(count: number): void;
}

/** Keeps each photo in `store` as base64 JPEG data. */
export function createFakePhotos(
  createId: () => string,
  store: KeyValueStore = createMemoryStore(),
): FakePhotos {
  const isPermitted = createFlag(true);
  let pickCount = 1;

  const readBase64 = async (photoId: string): Promise<string | null> =>
    (await store.getMany([photoId]))[photoId] ?? null;

  return {
    isPermitted,
    setPickCount(count) {
      pickCount = count;
    },
    async pickPhotos(_source, maxCount) {
      if (!isPermitted.get()) return { kind: 'denied' };
      const photoIds = Array.from({ length: Math.min(pickCount, maxCount) }, () => createId());
      await store.setMany(Object.fromEntries(photoIds.map((id) => [id, samplePhoto.base64])));
      return { kind: 'picked', photoIds };
    },
    async getUri(photoId) {
      const base64 = await readBase64(photoId);
      return base64 === null ? null : `data:image/jpeg;base64,${base64}`;
    },
    async getFormPart(photoId) {
      const base64 = await readBase64(photoId);
      return base64 === null ? null : new Blob([new Uint8Array(toByteArray(base64))], { type: 'image/jpeg' });
    },
    cachePhoto: (photoId, bytes) => store.setMany({ [photoId]: fromByteArray(bytes) }),
    deletePhoto: (photoId) => store.removeMany([photoId]),
  };
}
