import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useReducer } from 'react';

/**
 * Like zustand's `useStore`, with two differences that keep a scan to one render of one screen:
 * - A covered screen waits for the focus. The tabs and Event detail stay mounted beneath a scanning screen.
 * - A change renders together with the state updates that follow it, such as the toast. `useSyncExternalStore`
 *   would render before them.
 */
export function useFocusedStore<State, Result>(
  store: { getState: () => State; subscribe: (listener: () => void) => () => void },
  select: (state: State) => Result,
): Result {
  // Undefined outside a screen.
  const navigation = useContext(NavigationContext);
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const result = select(store.getState());

  useEffect(() => {
    function renderIfChanged(): void {
      if (select(store.getState()) !== result && (navigation?.isFocused() ?? true)) requestRender();
    }
    renderIfChanged();
    const unsubscribeFromFocus = navigation?.addListener('focus', renderIfChanged);
    const unsubscribeFromStore = store.subscribe(renderIfChanged);
    return () => {
      unsubscribeFromFocus?.();
      unsubscribeFromStore();
    };
  }, [store, navigation, select, result]);

  return result;
}
