import { AppState } from 'react-native';

import type { AppStateMonitor } from '../shared/services/types';

/** iOS reports "inactive" under the NFC sheet and permission prompts, so only "background" counts. */
export const appState: AppStateMonitor = {
  subscribe(listener) {
    let isForeground = AppState.currentState !== 'background';
    listener(isForeground);
    const subscription = AppState.addEventListener('change', (status) => {
      if (isForeground === (status !== 'background')) return;
      isForeground = !isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
