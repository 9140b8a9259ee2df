import { memo, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { useCompactLayout } from '../hooks/useCompactLayout';
import { createStyles } from '../theme/createStyles';
import { radius } from '../theme/tokens';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const RowDivider = memo(function RowDivider(): ReactElement {
  const { cardPadding } = useCompactLayout();
  return <Divider bold style={{ marginHorizontal: cardPadding }} />;
});

/** One row's slice of a card. Consecutive slices look like one card, and a list can virtualise them. */
export function GroupedRow({ isFirst, isLast, style, children }: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last, style]}>
      {!isFirst && <RowDivider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { overflow: 'hidden', backgroundColor: colors.card },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
