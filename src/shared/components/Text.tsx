import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ForegroundColor } from '../theme/colors';
import { typography, type TextVariant } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  isCentered?: boolean;
  /** Gives all digits one width, so that a changing count does not shift its neighbours. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color,
  isCentered,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'text';
  return (
    <NativeText
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
