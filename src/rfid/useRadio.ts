import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { RadioClaim } from './radio';
import { useReaderManager } from './ReaderContext';
import type { InventoryOptions } from './rfidReader';

/** Claims the trigger while the screen is focused and `options` is not null. `onPull` need not be stable. */
export function useRadio(options: InventoryOptions | null, onPull: RadioClaim['onPull']): void {
  const manager = useReaderManager();
  const isFocused = useIsFocused();
  const handlePull = useEffectEvent(onPull);
  const powerDbm = options?.powerDbm;
  const targetEpc = options?.targetEpc;

  useEffect(() => {
    if (!isFocused || powerDbm === undefined) return undefined;
    return manager.claimRadio({
      options: { powerDbm, targetEpc },
      onPull: (finishPull) => handlePull(finishPull),
    });
  }, [manager, isFocused, powerDbm, targetEpc]);
}
