import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useAsyncPress, type PressHandler } from '../hooks/useAsyncPress';
import { createStyles } from '../theme/createStyles';
import { radius, sizes, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = { primary: 'onPrimary', secondary: 'text', danger: 'onTone', text: 'primary' } as const;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: PressHandler;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes a share of the free width in a row. */
  isFlexible?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled,
  isFlexible,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { press, isPending } = useAsyncPress(isLoading ? undefined : onPress);
  const isBusy = isLoading || isPending;
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={press}
      style={[styles.button, styles[variant], isFlexible && styles.flexible, style]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={variant === 'secondary' || variant === 'text' ? 'rowTitle' : 'button'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: isDark ? colors.tile : colors.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  danger: { backgroundColor: colors.danger },
  text: { minHeight: sizes.touchTarget },
  flexible: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
}));
