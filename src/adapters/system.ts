import { nativeApplicationVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform, Share } from 'react-native';

import type { SystemService, Unsubscribe } from '../shared/services/types';

const openMaps: SystemService['openMaps'] = async ({ address, lat, lng }) => {
  const query = lat !== null && lng !== null ? `${lat},${lng}` : encodeURIComponent(address);
  await openURL(Platform.OS === 'ios' ? `https://maps.apple.com/?q=${query}` : `geo:0,0?q=${query}`);
};

/** Android rejects both calls while the app has no activity, when there is no screen to keep on. */
function ignoreMissingActivity(): void {}

function keepScreenAwake(): Unsubscribe {
  // A tag per caller, so that one screen's release leaves another's lock in place.
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreMissingActivity);
}

export const system: SystemService = {
  appVersion: nativeApplicationVersion ?? '',
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  openSettings,
  openMaps,
  async shareText(text) {
    await Share.share({ message: text });
  },
  keepScreenAwake,
};
