import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import radarBeepSound from '../../assets/sounds/radar-beep.wav';
import refusalSound from '../../assets/sounds/refusal.wav';
import repeatSound from '../../assets/sounds/repeat.wav';
import successSound from '../../assets/sounds/success.wav';
import type { CueService, ScanCue } from '../shared/services/deviceTypes';

const HAPTIC_TYPES: Record<ScanCue, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  repeat: NotificationFeedbackType.Warning,
  refusal: NotificationFeedbackType.Error,
};

/** The screen also shows each result, so a phone without a vibrator or a speaker still scans. */
function ignoreCueFailure(): void {}

function createPlayer(source: number): AudioPlayer {
  // On iOS, reactivating the audio session for each cue delays the sound.
  return createAudioPlayer(source, { keepAudioSessionActive: true });
}

export function createCues(): CueService {
  const audioModeSet = setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  audioModeSet.catch(ignoreCueFailure);
  const players = {
    success: createPlayer(successSound),
    repeat: createPlayer(repeatSound),
    refusal: createPlayer(refusalSound),
    radarBeep: createPlayer(radarBeepSound),
  };

  async function restartPlayer(player: AudioPlayer): Promise<void> {
    await audioModeSet;
    // A player that has finished stays at the end of its sound.
    await player.seekTo(0);
    player.play();
  }

  return {
    playHaptic: (cue) => void notificationAsync(HAPTIC_TYPES[cue]).catch(ignoreCueFailure),
    playSound: (sound) => void restartPlayer(players[sound]).catch(ignoreCueFailure),
  };
}
