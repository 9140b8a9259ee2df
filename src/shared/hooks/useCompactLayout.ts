import { useWindowDimensions } from 'react-native';

import { spacing } from '../theme/tokens';

const MIN_REGULAR_WIDTH = 350;
const MIN_REGULAR_HEIGHT = 700;

interface CompactLayout {
  /** Measured in points of scaled text, so large text makes a wide phone narrow. */
  isNarrow: boolean;
  isShort: boolean;
  /** The distance from a card's edge to its content. */
  cardPadding: number;
}

export function useCompactLayout(): CompactLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  return { isNarrow, isShort: height < MIN_REGULAR_HEIGHT, cardPadding: isNarrow ? spacing.md : spacing.lg };
}
