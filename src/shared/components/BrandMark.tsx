import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { lightColors } from '../theme/colors';

/** A road case on castors. The logo keeps its colours in the dark theme. */
export function BrandMark({ size = 96 }: { size?: number }): ReactElement {
  const { card, primary, accent } = lightColors;
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={24} fill={card} />
      <Rect x={22} y={26} width={52} height={36} rx={7} fill={primary} />
      <Path d="M22 38h52" stroke={card} strokeWidth={2.5} />
      <Path
        d="M40 50l6 5.5 11-11"
        stroke={card}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Circle cx={33} cy={67} r={4.5} fill={accent} />
      <Circle cx={63} cy={67} r={4.5} fill={accent} />
    </Svg>
  );
}
