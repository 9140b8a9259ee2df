import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createRadar, type RadarState } from '../../rfid/radar';
import { POWER_DBM_BY_RANGE } from '../../rfid/radio';
import { useRadio } from '../../rfid/useRadio';
import { useServices } from '../../shared/services/ServicesContext';

/** Follows `targetEpc` while the trigger is held, at full power whatever the read range of sweeps. */
export function useRadar(targetEpc: string | null, isMuted: boolean): RadarState {
  const { cues } = useServices();
  const [radar] = useState(createRadar);
  useRadio(targetEpc ? { powerDbm: POWER_DBM_BY_RANGE.long, targetEpc } : null, () => radar.startPull());

  useEffect(
    () => (isMuted ? undefined : radar.subscribeToBeeps(() => cues.playSound('radarBeep'))),
    [radar, cues, isMuted],
  );
  return useStore(radar.store);
}
