import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { ViewState } from '../store/userStore';
import { useSession } from './SessionContext';

/**
 * Follows the records only while the screen is focused. A tab stays mounted beneath the scanning screens,
 * where `useRecords` would recompute it on every scan.
 */
export function useFocusedViewState(): ViewState {
  const { viewState } = useSession();
  const [state, setState] = useState(() => viewState.getState());
  useFocusEffect(
    useCallback(() => {
      setState(viewState.getState());
      return viewState.subscribe((nextState) => setState(nextState));
    }, [viewState]),
  );
  return state;
}
