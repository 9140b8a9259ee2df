import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import type { ScanFeedbackState } from '../../scanner/input/useScanFeedback';

interface ScannerToggle {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** For a screen that shows its scanner in place. Going back closes an open scanner and keeps the screen. */
export function useScannerToggle({ clearFeedback }: ScanFeedbackState): ScannerToggle {
  const [isOpen, setIsOpen] = useState(false);

  function updateOpen(value: boolean): void {
    clearFeedback();
    setIsOpen(value);
  }

  const close = (): void => updateOpen(false);
  usePreventRemove(isOpen, close);
  return { isOpen, open: () => updateOpen(true), close };
}
