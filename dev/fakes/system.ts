import type { SystemService } from '../../src/shared/services/types';

export interface FakeSystem extends SystemService {
  languageTags: string[];
  is24HourClock: boolean;
  settingsOpenCount: number;
  /** The screen is awake while this is above 0. */
  wakeLockCount: number;
  mapDestinations: Parameters<SystemService['openMaps']>[0][];
  sharedTexts: string[];
}

export function createFakeSystem(): FakeSystem {
  const system: FakeSystem = {
    appVersion: '1.0.0',
    languageTags: ['en-GB'],
    is24HourClock: true,
    settingsOpenCount: 0,
    wakeLockCount: 0,
    mapDestinations: [],
    sharedTexts: [],
    getLanguageTags: () => system.languageTags,
    uses24HourClock: () => system.is24HourClock,
    openSettings() {
      system.settingsOpenCount += 1;
      return Promise.resolve();
    },
    openMaps(destination) {
      system.mapDestinations.push(destination);
      return Promise.resolve();
    },
    shareText(text) {
      system.sharedTexts.push(text);
      return Promise.resolve();
    },
    keepScreenAwake() {
      system.wakeLockCount += 1;
      return () => {
        system.wakeLockCount -= 1;
      };
    },
  };
  return system;
}
