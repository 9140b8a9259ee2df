import type { Incident } from '../domain/records';
import { hasStatus, HTTP_STATUS } from '../shared/api/ApiError';
import { getPhotoUploads } from '../store/photoQueue';
import { createPuller } from './puller';
import { pushOutbox } from './pushOutbox';
import type { SyncContext } from './syncContext';

/** The photos are queued first, so that a crash between the two writes repeats an upload and loses none. */
async function removePulledOperations(
  { store: { outbox, photoQueue } }: SyncContext,
  onPhotosQueued: () => void,
): Promise<void> {
  const entries = outbox.getEntries('pulled');
  const uploads = entries.flatMap(getPhotoUploads);
  if (uploads.length > 0) {
    await photoQueue.put(uploads);
    onPhotosQueued();
  }
  await outbox.remove(entries);
}

async function deleteUploadedPhotos(
  { services, store, userId }: SyncContext,
  incidents: Incident[],
): Promise<void> {
  const waitingIds = new Set(store.photoQueue.getUploads().map((upload) => upload.photoId));
  const photoIds = incidents.flatMap((incident) => (incident.createdBy === userId ? incident.photoIds : []));
  for (const photoId of photoIds) {
    if (!waitingIds.has(photoId)) await services.photos.deletePhoto(photoId);
  }
}

/** Returns one cycle: push the outbox, pull to the end, then delete the operations that the pull includes. */
export function createSyncCycle(context: SyncContext, onPhotosQueued: () => void): () => Promise<void> {
  const pullToEnd = createPuller(context);

  async function runCycle(canRepeat: boolean): Promise<void> {
    const [push] = await Promise.allSettled([pushOutbox(context)]);
    const pushError: unknown = push.status === 'rejected' ? push.reason : null;
    if (hasStatus(pushError, HTTP_STATUS.unauthorized)) throw pushError;

    const { isEpochChanged, expiredIncidents } = await pullToEnd();
    await removePulledOperations(context, onPhotosQueued);
    await deleteUploadedPhotos(context, expiredIncidents);

    if (isEpochChanged) return runCycle(canRepeat);
    if (canRepeat && hasStatus(pushError, HTTP_STATUS.conflict)) return runCycle(false);
    if (push.status === 'rejected') throw pushError;
  }

  return () => runCycle(true);
}
