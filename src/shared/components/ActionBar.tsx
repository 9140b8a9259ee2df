import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';

export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.lg);
  return <View style={[styles.bar, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.bar,
  },
}));
