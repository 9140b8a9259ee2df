import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '../../src/shared/services/types';

/** An observable boolean. It implements `NetworkMonitor` and `AppStateMonitor`. */
export interface Flag {
  get: () => boolean;
  set: (value: boolean) => void;
  /** Calls `listener` with the current value, then on each change. */
  subscribe: (listener: (value: boolean) => void) => Unsubscribe;
}

export function createFlag(initialValue: boolean): Flag {
  const store = createStore(() => initialValue);
  return {
    get: () => store.getState(),
    set: (value) => store.setState(value),
    subscribe(listener) {
      listener(store.getState());
      return store.subscribe((value) => listener(value));
    },
  };
}
