import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSingleRead } from '../../rfid/useSingleRead';
import type { CodeRead, ReadMethod } from '../../shared/scanTypes';
import type { NfcAvailability } from '../../shared/services/deviceTypes';
import { useServices } from '../../shared/services/ServicesContext';
import type { ScanMode } from './scanMode';
import { useCameraAccess, type CameraAccess } from './useCameraAccess';
import { useIsScreenActive } from './useIsScreenActive';
import { useNfcReading } from './useNfcReading';
import { useRepeatFilter } from './useRepeatFilter';
import type { ScanFeedback } from './useScanFeedback';

interface ScanInputOptions {
  initialMode: ScanMode | null;
  isPaused: boolean;
  onRead: (read: CodeRead) => void;
  showFeedback: (feedback: ScanFeedback) => void;
}

export interface ScanInputs {
  mode: ScanMode | null;
  setMode: (mode: ScanMode | null) => void;
  /** False while the screen is covered, paused or in the background. No device is held then. */
  isActive: boolean;
  cameraAccess: CameraAccess;
  nfcAvailability: NfcAvailability;
  reportCameraCode: (code: string) => void;
  reportTypedCode: (code: string) => void;
}

/** Runs the selected input and turns what it reports into reads. */
export function useScanInputs({ initialMode, isPaused, onRead, showFeedback }: ScanInputOptions): ScanInputs {
  const { t } = useTranslation('scanner');
  const { system } = useServices();
  const [mode, setMode] = useState(initialMode);
  const isActive = useIsScreenActive() && !isPaused;
  const repeatFilter = useRepeatFilter(isActive);
  const cameraAccess = useCameraAccess(mode === 'camera', isActive);

  function reportCode(text: string, method: ReadMethod): void {
    const code = text.trim();
    if (isActive && code !== '') onRead({ code, method });
  }

  function reportRepeatingCode(text: string, method: ReadMethod): void {
    if (repeatFilter.acceptCode(text)) reportCode(text, method);
  }

  const nfcAvailability = useNfcReading({
    isSelected: mode === 'nfc',
    isActive,
    onTag: (uid) => reportRepeatingCode(uid, 'nfc'),
    onEnd: (error) => {
      setMode(null);
      if (error) showFeedback({ cue: 'refusal', title: t('nfc.failedTitle'), detail: t('nfc.failedDetail') });
    },
  });

  useSingleRead({
    isEnabled: isActive && mode === 'rfid',
    onRead: (epc) => reportCode(epc, 'rfid'),
    onMiss: () => showFeedback({ cue: 'refusal', title: t('rfid.missTitle'), detail: t('rfid.missDetail') }),
  });

  const isScanning = isActive && mode !== null;
  useEffect(() => (isScanning ? system.keepScreenAwake() : undefined), [system, isScanning]);

  return {
    mode,
    setMode,
    isActive,
    cameraAccess,
    nfcAvailability,
    reportCameraCode: (code) => reportRepeatingCode(code, 'qr'),
    reportTypedCode: (code) => reportCode(code, 'manual'),
  };
}
