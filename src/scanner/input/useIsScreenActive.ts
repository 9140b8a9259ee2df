import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../../shared/services/ServicesContext';

/** Returns whether the screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const { appState } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => appState.subscribe(setIsForeground), [appState]);
  return useIsFocused() && isForeground;
}
