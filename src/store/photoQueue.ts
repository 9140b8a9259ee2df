import { filterKeys, parseStoredJson, type Database } from './database';
import type { OutboxEntry, PhotoRejection } from './outbox';

const KEY_PREFIX = 'photo:';

export interface PhotoUpload {
  photoId: string;
  incidentId: string;
  createdAt: string;
  reason?: PhotoRejection;
}

/** The photos of incidents that the server has accepted. Until then the operation names them. */
export interface PhotoQueue {
  getUploads(): PhotoUpload[];
  put(uploads: PhotoUpload[]): Promise<void>;
  remove(photoId: string): Promise<void>;
}

export function getPhotoUploads({ operation, createdAt }: OutboxEntry): PhotoUpload[] {
  return (operation.incidents ?? []).flatMap((incident) =>
    (incident.photoIds ?? []).map((photoId) => ({ photoId, incidentId: incident.id, createdAt })),
  );
}

export async function loadPhotoQueue(database: Database, keys: string[]): Promise<PhotoQueue> {
  const uploads = new Map<string, PhotoUpload>();
  for (const [, text] of await database.read(filterKeys(keys, KEY_PREFIX))) {
    const upload = parseStoredJson<PhotoUpload>(text);
    if (upload) uploads.set(upload.photoId, upload);
  }

  return {
    getUploads: () => [...uploads.values()],
    async put(newUploads) {
      await database.write(
        Object.fromEntries(newUploads.map((upload) => [KEY_PREFIX + upload.photoId, JSON.stringify(upload)])),
      );
      for (const upload of newUploads) uploads.set(upload.photoId, upload);
    },
    async remove(photoId) {
      await database.remove([KEY_PREFIX + photoId]);
      uploads.delete(photoId);
    },
  };
}
