import { setAudioModeAsync } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';

import { createCues } from './cues';

const mockPlayerCalls: string[] = [];

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer: () => ({
    seekTo: async (seconds: number) => mockPlayerCalls.push(`seekTo ${seconds}`),
    play: () => mockPlayerCalls.push('play'),
  }),
}));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  notificationAsync: jest.fn(async () => undefined),
}));

it('plays in silent mode without stopping other audio', () => {
  createCues();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

it('rewinds a sound before it plays', async () => {
  createCues().playSound('success');
  await new Promise((resolve) => setImmediate(resolve));
  expect(mockPlayerCalls).toEqual(['seekTo 0', 'play']);
});

it('gives each cue its own haptic', () => {
  const cues = createCues();
  (['success', 'repeat', 'refusal'] as const).forEach((cue) => cues.playHaptic(cue));
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success'], ['warning'], ['error']]);
});
