import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { waitAtMost } from '../utils/waitAtMost';
import { useAsyncPress } from './useAsyncPress';

/** On a link that drops packets, a sync lasts until its requests time out. */
const MAX_SPINNER_DURATION_MS = 10_000;

/** Returns a pull-to-refresh control that spins until the promise from `onRefresh` settles, for at most 10 s. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const { press, isPending } = useAsyncPress(
    onRefresh && (() => waitAtMost(onRefresh(), MAX_SPINNER_DURATION_MS)),
  );
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={press}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
