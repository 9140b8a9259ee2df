import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';

import type { ForegroundColor } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: screen readers skip it, so the text or the control beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'textSecondary',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
});
