import type { Database } from './database';
import { getPhotoIds, loadOutbox, type AttentionEntry, type Outbox } from './outbox';
import { loadPhotoQueue, type PhotoQueue } from './photoQueue';

/** Everything that one user has saved and the server may not have. */
export interface Uploads {
  outbox: Outbox;
  photoQueue: PhotoQueue;
}

export async function loadUploads(database: Database, keys: string[]): Promise<Uploads> {
  const [outbox, photoQueue] = await Promise.all([
    loadOutbox(database, keys),
    loadPhotoQueue(database, keys),
  ]);
  return { outbox, photoQueue };
}

export function countPendingUploads({ outbox, photoQueue }: Uploads): number {
  const queuedPhotoIds = photoQueue.getUploads().flatMap(({ photoId, reason }) => (reason ? [] : [photoId]));
  return outbox.getPendingCount() + new Set([...outbox.getPendingPhotoIds(), ...queuedPhotoIds]).size;
}

export function getAttentionEntries({ outbox, photoQueue }: Uploads): AttentionEntry[] {
  return [
    ...outbox
      .getRejectedEntries()
      .flatMap(({ operation, createdAt, reason }): AttentionEntry[] =>
        reason ? [{ kind: 'operation', id: operation.id, createdAt, operation, reason }] : [],
      ),
    ...photoQueue
      .getUploads()
      .flatMap(({ photoId, incidentId, createdAt, reason }): AttentionEntry[] =>
        reason ? [{ kind: 'photo', id: photoId, createdAt, incidentId, reason }] : [],
      ),
  ];
}

/** Removes a rejected operation or photo, and resolves to the ids of the photo files that it leaves unused. */
export async function removeAttentionEntry({ outbox, photoQueue }: Uploads, id: string): Promise<string[]> {
  if (photoQueue.getUploads().some(({ photoId, reason }) => reason && photoId === id)) {
    await photoQueue.remove(id);
    return [id];
  }
  const entries = outbox.getRejectedEntries().filter((entry) => entry.operation.id === id);
  await outbox.remove(entries);
  return entries.flatMap(getPhotoIds);
}
