import { fromByteArray, toByteArray } from 'base64-js';

import type { PhotoService } from '../../src/shared/services/deviceTypes';
import type { KeyValueStore } from '../../src/shared/services/types';
import { createFlag, type Flag } from './flag';
import { createMemoryStore } from './keyValueStore';
import samplePhoto from './samplePhoto.json';

const PENDING_PICK_KEY = 'pendingPick';

export interface FakePhotos extends PhotoService {
  isPermitted: Flag;
  /** Sets how many photos each later pick returns (at first 1); 0 cancels the picker. */
  setPickCount(count: number): void;
  /** The next pick never returns, and leaves one photo for `recoverPhotos`. Resolves when that pick has started. */
  interruptNextPick(): Promise<void>;
}

/** Keeps each photo in `store` as base64 JPEG data. */
export function createFakePhotos(
  createId: () => string,
  store: KeyValueStore = createMemoryStore(),
): FakePhotos {
  const isPermitted = createFlag(true);
  let pickCount = 1;
  let onInterruptedPick: (() => void) | null = null;

  const readBase64 = async (photoId: string): Promise<string | null> =>
    (await store.getMany([photoId]))[photoId] ?? null;

  async function createPhotos(count: number): Promise<string[]> {
    const photoIds = Array.from({ length: count }, () => createId());
    await store.setMany(Object.fromEntries(photoIds.map((id) => [id, samplePhoto.base64])));
    return photoIds;
  }

  return {
    isPermitted,
    setPickCount(count) {
      pickCount = count;
    },
    interruptNextPick: () =>
      new Promise((resolve) => {
        onInterruptedPick = resolve;
      }),
    async pickPhotos(_source, maxCount) {
      if (!isPermitted.get()) return { kind: 'denied' };
      if (onInterruptedPick) {
        await store.setMany({ [PENDING_PICK_KEY]: 'true' });
        onInterruptedPick();
        return new Promise(() => undefined);
      }
      return { kind: 'picked', photoIds: await createPhotos(Math.min(pickCount, maxCount)) };
    },
    async recoverPhotos(maxCount) {
      const entries = await store.getMany([PENDING_PICK_KEY]);
      await store.removeMany([PENDING_PICK_KEY]);
      return entries[PENDING_PICK_KEY] ? createPhotos(Math.min(1, maxCount)) : [];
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
