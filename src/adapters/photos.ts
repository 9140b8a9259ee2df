import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPickResult, PhotoService } from '../shared/services/deviceTypes';
import { ensurePermission } from './permission';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.75;

/** `root` is `Paths.document` for photos that await upload, and `Paths.cache` for downloaded ones. */
function getPhotoFile(root: Directory, photoId: string): File {
  const directory = new Directory(root, 'photos');
  directory.create({ idempotent: true });
  return new File(directory, `${photoId}.jpg`);
}

function getExistingFiles(photoId: string): File[] {
  return [Paths.document, Paths.cache]
    .map((root) => getPhotoFile(root, photoId))
    .filter((file) => file.exists);
}

/** Saves a downscaled copy outside the picker's cache, and returns its id. */
async function importPhoto({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();

  const photoId = randomUUID();
  await new File(saved.uri).move(getPhotoFile(Paths.document, photoId));
  return photoId;
}

async function importPhotos(
  assets: ImagePicker.ImagePickerAsset[] | null,
  maxCount: number,
): Promise<string[]> {
  // Some Android pickers ignore selectionLimit. One photo at a time bounds the memory of decoded images.
  const photoIds: string[] = [];
  for (const asset of assets?.slice(0, maxCount) ?? []) photoIds.push(await importPhoto(asset));
  return photoIds;
}

async function pickPhotos(source: 'camera' | 'library', maxCount: number): Promise<PhotoPickResult> {
  // A selectionLimit of 0 means no limit.
  if (maxCount < 1) return { kind: 'picked', photoIds: [] };

  // The system's library picker needs no permission.
  if (source === 'camera') {
    const permission = await ensurePermission(
      ImagePicker.getCameraPermissionsAsync,
      ImagePicker.requestCameraPermissionsAsync,
    );
    if (permission === 'denied') return { kind: 'denied' };
  }

  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
    : ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      }));

  return { kind: 'picked', photoIds: await importPhotos(assets, maxCount) };
}

async function recoverPhotos(maxCount: number): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  if (result === null) return [];
  if ('code' in result)
    throw new Error(`The pending pick failed with code=${result.code}: ${result.message}`);
  return importPhotos(result.assets, maxCount);
}

/** Turns an exception of the synchronous file API into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

function getUri(photoId: string): Promise<string | null> {
  return runAsync(() => getExistingFiles(photoId)[0]?.uri ?? null);
}

export const photos: PhotoService = {
  pickPhotos,
  recoverPhotos,
  getUri,
  async getFormPart(photoId) {
    const uri = await getUri(photoId);
    return uri === null ? null : { uri, name: `${photoId}.jpg`, type: 'image/jpeg' };
  },
  cachePhoto: (photoId, bytes) => runAsync(() => getPhotoFile(Paths.cache, photoId).write(bytes)),
  deletePhoto: (photoId) => runAsync(() => getExistingFiles(photoId).forEach((file) => file.delete())),
};
