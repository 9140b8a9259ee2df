import { useEffect, useState } from 'react';

import { useServices } from '../../shared/services/ServicesContext';

type CameraStatus = 'requesting' | 'granted' | 'denied' | 'failed';

export interface CameraAccess {
  status: CameraStatus;
  isUnavailable: boolean;
  reportFailure: () => void;
  retry: () => void;
}

/** Asks for the permission each time that the camera is selected. */
export function useCameraAccess(isSelected: boolean, isActive: boolean): CameraAccess {
  const { camera } = useServices();
  const [status, setStatus] = useState<CameraStatus>('requesting');
  const [retryCount, setRetryCount] = useState(0);

  // Android's prompt sends the app to the background, so a dependency on `isActive` would prompt without end.
  useEffect(() => {
    if (!isSelected) return;
    camera.requestPermission().then(setStatus, () => setStatus('failed'));
  }, [camera, isSelected, retryCount]);

  // The user can grant the permission in the system settings and come back.
  const isDenied = status === 'denied';
  useEffect(() => {
    if (!isDenied || !isActive) return;
    camera.hasPermission().then(
      (hasPermission) => hasPermission && setStatus('granted'),
      () => setStatus('failed'),
    );
  }, [camera, isDenied, isActive]);

  return {
    status,
    isUnavailable: isDenied || status === 'failed',
    reportFailure: () => setStatus('failed'),
    retry: () => setRetryCount(retryCount + 1),
  };
}
