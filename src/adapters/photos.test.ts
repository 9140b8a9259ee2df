import * as ImagePicker from 'expo-image-picker';

import { photos } from './photos';

const mockFileUris = new Set<string>();
const mockResize = jest.fn();

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  getCameraPermissionsAsync: async () => ({ granted: false }),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({ release: jest.fn(), saveAsync: async () => ({ uri: 'cache/saved.jpg' }) }),
    }),
  },
}));
jest.mock('expo-file-system', () => {
  class MockPath {
    uri: string;
    constructor(...segments: (string | MockPath)[]) {
      this.uri = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
    }
    get exists() {
      return mockFileUris.has(this.uri);
    }
    create = jest.fn();
    write = () => mockFileUris.add(this.uri);
    delete = () => mockFileUris.delete(this.uri);
    move = async (destination: MockPath) => mockFileUris.add(destination.uri);
  }
  return { File: MockPath, Directory: MockPath, Paths: { document: 'document', cache: 'cache' } };
});

async function pickFromLibrary({ count = 1, maxCount = 5, width = 800, height = 600 } = {}) {
  const assets = Array.from({ length: count }, () => ({ uri: 'cache/picked.heic', width, height }));
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue(count > 0 ? { canceled: false, assets } : { canceled: true, assets: null });
  const result = await photos.pickPhotos('library', maxCount);
  if (result.kind !== 'picked') throw new Error(`Expected kind "picked", received "${result.kind}".`);
  return result.photoIds;
}

beforeEach(() => {
  mockFileUris.clear();
  mockResize.mockClear();
});

it('keeps a picked photo in the document directory as a JPEG form part', async () => {
  const [photoId = ''] = await pickFromLibrary();
  expect(await photos.getFormPart(photoId)).toEqual({
    uri: `document/photos/${photoId}.jpg`,
    name: `${photoId}.jpg`,
    type: 'image/jpeg',
  });
});

it('downscales the longer edge', async () => {
  await pickFromLibrary({ width: 3000, height: 4000 });
  expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
});

it('does not enlarge a small photo', async () => {
  await pickFromLibrary();
  expect(mockResize).not.toHaveBeenCalled();
});

it('keeps at most maxCount photos', async () => {
  expect(await pickFromLibrary({ count: 4, maxCount: 2 })).toHaveLength(2);
});

it('returns no photo when the user cancels', async () => {
  expect(await pickFromLibrary({ count: 0 })).toEqual([]);
});

it('reports a denied camera', async () => {
  expect(await photos.pickPhotos('camera', 5)).toEqual({ kind: 'denied' });
});

it('recovers the photo of a pick that outlived the app', async () => {
  const assets = [{ uri: 'cache/taken.jpg', width: 800, height: 600 }];
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue({ canceled: false, assets });
  const [photoId = ''] = await photos.recoverPhotos(5);
  expect(await photos.getUri(photoId)).toBe(`document/photos/${photoId}.jpg`);
});

it('recovers no photo without a pending pick', async () => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(null);
  expect(await photos.recoverPhotos(5)).toEqual([]);
});

it('finds a downloaded photo in the cache', async () => {
  await photos.cachePhoto('photo-1', new Uint8Array(1));
  expect(await photos.getUri('photo-1')).toBe('cache/photos/photo-1.jpg');
});

it('has no form part for a deleted photo', async () => {
  const [photoId = ''] = await pickFromLibrary();
  await photos.deletePhoto(photoId);
  expect(await photos.getFormPart(photoId)).toBeNull();
});
