import type { ComponentType } from 'react';

import type { Unsubscribe } from './types';

export type PermissionResult = 'granted' | 'denied';

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Called for every frame that contains a code, so many times a second for one label. */
  onCode: (code: string) => void;
  onError: (error: Error) => void;
}

export interface CameraService {
  /** Fills its parent and holds the camera while mounted. */
  Preview: ComponentType<CameraPreviewProps>;
  /** Reads the permission without a prompt. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<PermissionResult>;
}

export type NfcAvailability = 'unsupported' | 'disabled' | 'ready';

export interface NfcReadOptions {
  /** Shown on the iOS system sheet, which covers the app while it reads. */
  prompt: string;
  /** Receives upper-case hex in the same byte order on both platforms. */
  onTag(uid: string): void;
  /** The system ended the reading; `error` is null when the user closed the sheet. */
  onEnd(error: Error | null): void;
}

export interface NfcService {
  getAvailability(): Promise<NfcAvailability>;
  openSettings(): Promise<void>;
  /** Reads tags until the returned function is called. */
  startReading(options: NfcReadOptions): Unsubscribe;
  /** Replaces the text of the iOS system sheet. Does nothing on Android. */
  showMessage(message: string): void;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationService {
  requestPermission(): Promise<PermissionResult>;
  /** Resolves to null without a permission or a fix. Has no timeout of its own. */
  getCoordinates(): Promise<Coordinates | null>;
}

export type ScanCue = 'success' | 'repeat' | 'refusal';

export interface CueService {
  playHaptic(cue: ScanCue): void;
  playSound(sound: ScanCue | 'radarBeep'): void;
}

export type PhotoPickResult = { kind: 'picked'; photoIds: string[] } | { kind: 'denied' };

/** A file part in the form that the platform's `FormData` accepts. */
export type PhotoFormPart = Blob | { uri: string; name: string; type: string };

/** Photos are downscaled JPEG files in the app's own directory, addressed by id. */
export interface PhotoService {
  /** `photoIds` is empty when the user cancels. */
  pickPhotos(source: 'camera' | 'library', maxCount: number): Promise<PhotoPickResult>;
  /** Returns the photos of a pick during which Android killed the app, once. Empty when there is none. */
  recoverPhotos(maxCount: number): Promise<string[]>;
  /** Resolves to null when this phone has no file for `photoId`. */
  getUri(photoId: string): Promise<string | null>;
  /** Resolves to null when this phone has no file for `photoId`. */
  getFormPart(photoId: string): Promise<PhotoFormPart | null>;
  /** Stores a downloaded photo in the cache, where `getUri` finds it. */
  cachePhoto(photoId: string, bytes: Uint8Array): Promise<void>;
  deletePhoto(photoId: string): Promise<void>;
}
