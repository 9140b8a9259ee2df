import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { useTheme } from '../theme/useTheme';

const STOP_LOCATIONS = [0, 0.4, 0.72, 1] as const;
const START_POINT = { x: 0.3, y: 0 };
const END_POINT = { x: 0.7, y: 1 };

export function BrandGradient(viewProps: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      {...viewProps}
      colors={colors.gradient}
      locations={STOP_LOCATIONS}
      start={START_POINT}
      end={END_POINT}
    />
  );
}
