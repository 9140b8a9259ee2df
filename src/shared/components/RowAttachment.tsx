import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useCompactLayout } from '../hooks/useCompactLayout';
import { spacing } from '../theme/tokens';

/** Holds a control beneath a `ListRow`, aligned with the row's content. */
export function RowAttachment({ children }: PropsWithChildren): ReactElement {
  const { cardPadding } = useCompactLayout();
  return <View style={{ paddingHorizontal: cardPadding, paddingBottom: spacing.md }}>{children}</View>;
}
