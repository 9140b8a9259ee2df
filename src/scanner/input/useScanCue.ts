import { useCallback } from 'react';

import { usePreferences } from '../../shared/preferences/usePreferences';
import type { ScanCue } from '../../shared/services/deviceTypes';
import { useServices } from '../../shared/services/ServicesContext';

/** Returns a function that plays the haptic of a cue, and its sound unless the user turned sound off. */
export function useScanCue(): (cue: ScanCue) => void {
  const { cues } = useServices();
  const { isSoundOn } = usePreferences().preferences;
  return useCallback(
    (cue) => {
      cues.playHaptic(cue);
      if (isSoundOn) cues.playSound(cue);
    },
    [cues, isSoundOn],
  );
}
