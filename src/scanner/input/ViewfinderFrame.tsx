import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../shared/theme/useTheme';

const CORNERS_PATH =
  'M2 26V12A10 10 0 0 1 12 2H26 M74 2H88A10 10 0 0 1 98 12V26 M98 74V88A10 10 0 0 1 88 98H74 M26 98H12A10 10 0 0 1 2 88V74';

/** Draws the largest square that fits its parent. */
export const ViewfinderFrame = memo(function ViewfinderFrame(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" aria-hidden>
      <Path
        d={CORNERS_PATH}
        fill="none"
        stroke={colors.cameraFrame}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </Svg>
  );
});
