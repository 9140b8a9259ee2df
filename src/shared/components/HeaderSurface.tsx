import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../theme/tokens';
import { BrandGradient } from './BrandGradient';

/** The gradient at the top of a screen. It extends behind the status bar. */
export function HeaderSurface({ style, ...viewProps }: ViewProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const paddingTop = Math.max(top + spacing.sm, spacing.lg);
  return <BrandGradient {...viewProps} style={[styles.surface, { paddingTop }, style]} />;
}

const styles = StyleSheet.create({
  surface: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
});
