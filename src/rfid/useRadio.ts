import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../shared/services/ServicesContext';
import type { RadioClaim } from './radio';
import { useReaderManager } from './ReaderContext';
import type { InventoryOptions } from './rfidReader';

/** Claims the trigger while the screen is focused and `options` is not null. `onPull` need not be stable. */
export function useRadio(options: InventoryOptions | null, onPull: RadioClaim['onPull']): void {
  const manager = useReaderManager();
  const { system } = useServices();
  const isFocused = useIsFocused();
  const handlePull = useEffectEvent(onPull);
  const powerDbm = options?.powerDbm;
  const targetEpc = options?.targetEpc;

  useEffect(() => {
    if (!isFocused || powerDbm === undefined) return undefined;
    const releaseRadio = manager.claimRadio({
      options: { powerDbm, targetEpc },
      onPull: (finishPull) => handlePull(finishPull),
    });
    // The user works the trigger and does not touch the screen, which would otherwise lock.
    const releaseScreen = system.keepScreenAwake();
    return () => {
      releaseRadio();
      releaseScreen();
    };
  }, [manager, system, isFocused, powerDbm, targetEpc]);
}
