import type { ApiClient } from '../shared/api/apiClient';
import { hasStatus, HTTP_STATUS } from '../shared/api/ApiError';
import type { PhotoService } from '../shared/services/deviceTypes';
import type { PhotoRejection } from '../store/outbox';
import type { PhotoQueue, PhotoUpload } from '../store/photoQueue';

/** The same file would get the same answer again. */
const FINAL_STATUSES = [
  HTTP_STATUS.forbidden,
  HTTP_STATUS.notFound,
  HTTP_STATUS.conflict,
  HTTP_STATUS.contentTooLarge,
  HTTP_STATUS.unsupportedMediaType,
  HTTP_STATUS.unprocessableContent,
];

export interface PhotoContext {
  api: ApiClient;
  photos: PhotoService;
}

async function sendPhoto({ api, photos }: PhotoContext, upload: PhotoUpload): Promise<PhotoRejection | null> {
  const file = await photos.getFormPart(upload.photoId);
  if (!file) return 'photo_missing';
  try {
    await api.uploadPhoto(upload.photoId, upload.incidentId, file);
    return null;
  } catch (error) {
    if (hasStatus(error, ...FINAL_STATUSES)) return 'photo_refused';
    throw error;
  }
}

/** Tries every waiting photo, so that one that keeps failing blocks no other, then throws the first error. */
export async function uploadPhotos(
  context: PhotoContext,
  photoQueue: PhotoQueue,
  onProgress: () => void,
): Promise<void> {
  const errors: unknown[] = [];
  for (const upload of photoQueue.getUploads().filter(({ reason }) => !reason)) {
    try {
      const reason = await sendPhoto(context, upload);
      await (reason ? photoQueue.put([{ ...upload, reason }]) : photoQueue.remove(upload.photoId));
      onProgress();
    } catch (error) {
      if (hasStatus(error, HTTP_STATUS.unauthorized)) throw error;
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}

/** Downloads the photo first when this phone has no file for it. */
export async function getPhotoUri({ api, photos }: PhotoContext, photoId: string): Promise<string> {
  const localUri = await photos.getUri(photoId);
  if (localUri !== null) return localUri;
  await photos.cachePhoto(photoId, await api.downloadPhoto(photoId));
  const cachedUri = await photos.getUri(photoId);
  if (cachedUri === null) throw new Error(`The cache has no file for photoId=${photoId} after the download.`);
  return cachedUri;
}
