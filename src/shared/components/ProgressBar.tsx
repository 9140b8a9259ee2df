import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useReducedMotion } from '../hooks/useReducedMotion';
import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const ANIMATION_DURATION_MS = 240;
const TRACK_COLORS = { card: 'tile', page: 'divider', onBrand: 'brandScrim' } as const;

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  /** The surface that the bar is on. */
  variant?: keyof typeof TRACK_COLORS;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  variant = 'card',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [scaleX] = useState(() => new Animated.Value(progress));

  useEffect(() => {
    const duration = isMotionReduced ? 0 : ANIMATION_DURATION_MS;
    const animation = Animated.timing(scaleX, { toValue: progress, duration, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [scaleX, progress, isMotionReduced]);

  const fillColor = variant === 'onBrand' ? colors.onBrand : colors.primary;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.track, { backgroundColor: colors[TRACK_COLORS[variant]] }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: fillColor, transform: [{ scaleX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: spacing.sm, overflow: 'hidden', borderRadius: radius.pill },
  fill: { flex: 1, transformOrigin: 'left' },
});
