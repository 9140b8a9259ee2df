import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { useTheme } from '../theme/useTheme';

const STOP_LOCATIONS = [0, 0.4, 0.72, 1] as const;
// A steep axis that overshoots the edges keeps the amber in the corner of a wide, low header.
const START_POINT = { x: 0.25, y: -0.1 };
const END_POINT = { x: 0.8, y: 1.3 };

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
