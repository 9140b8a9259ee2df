import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a card. Consecutive slices look like one card, and a list can virtualise them. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider bold style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { overflow: 'hidden', backgroundColor: colors.card },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divider: { marginHorizontal: spacing.lg },
}));
