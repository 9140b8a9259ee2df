import { createContext } from 'react';

/** Lets the content of a `ScannerLayout` switch between camera and keyboard, and adapt to the height that the camera takes. */
export interface ScannerCamera {
  isOpen: boolean;
  openCamera: () => void;
  openKeyboard: () => void;
}

export const ScannerCameraContext = createContext<ScannerCamera | null>(null);
ScannerCameraContext.displayName = 'ScannerCameraContext';
