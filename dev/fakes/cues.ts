import type { CueService, ScanCue } from '../../src/shared/services/deviceTypes';

export interface FakeCues extends CueService {
  haptics: ScanCue[];
  sounds: (ScanCue | 'radarBeep')[];
}

export function createFakeCues(): FakeCues {
  const haptics: FakeCues['haptics'] = [];
  const sounds: FakeCues['sounds'] = [];
  return {
    haptics,
    sounds,
    playHaptic: (cue) => void haptics.push(cue),
    playSound: (sound) => void sounds.push(sound),
  };
}
