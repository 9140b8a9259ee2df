import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius } from '../theme/tokens';

/** The tab bar overlaps the screen by its corner radius, so that content shows behind its corners. */
export const TAB_BAR_OVERLAP = radius.sheet;

/** Returns the height of the screen's bottom edge that the tab bar or the system's home bar covers. */
export function useBottomInset(hasTabBar = false): number {
  const { bottom } = useSafeAreaInsets();
  return hasTabBar ? TAB_BAR_OVERLAP : bottom;
}
