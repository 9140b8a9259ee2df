import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

interface ScannerToggle {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** For a screen that shows its scanner in place. Going back closes an open scanner and keeps the screen. */
export function useScannerToggle(): ScannerToggle {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  usePreventRemove(isOpen, close);
  return { isOpen, open: () => setIsOpen(true), close };
}
