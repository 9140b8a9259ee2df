import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { PressHandler } from '../hooks/useAsyncPress';
import { useCompactLayout } from '../hooks/useCompactLayout';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: PressHandler;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, useCompactLayout().isNarrow && styles.narrowCard, style];
  if (!onPress) return <View {...viewProps} style={cardStyle} />;
  return <Touchable {...viewProps} onPress={onPress} style={cardStyle} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  narrowCard: { padding: spacing.md },
}));
