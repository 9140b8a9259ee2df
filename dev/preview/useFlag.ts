import { useSyncExternalStore } from 'react';

import type { Flag } from '../fakes/flag';

export function useFlag(flag: Flag): boolean {
  return useSyncExternalStore(flag.subscribe, flag.get);
}
