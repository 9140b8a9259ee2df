import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';
import { Text } from './Text';

export function TitlePill({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Text variant="rowTitle" color="onBrand" role="heading" numberOfLines={1}>
        {title}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.brandOutline,
    backgroundColor: colors.brandScrim,
  },
}));
