import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../i18n/useFormat';
import type { Tone } from '../theme/colors';
import { COMPACT_MAX_FONT_SCALE, radius, sizes, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CountTileProps {
  count: number;
  label: string;
  tone: Tone;
  detail?: string;
  onPress?: () => void;
  isSelected?: boolean;
  /** Puts the label beside the count, for a lower tile. */
  isInline?: boolean;
}

export function CountTile({
  count,
  label,
  tone,
  detail,
  onPress,
  isSelected,
  isInline,
}: CountTileProps): ReactElement {
  const { colors } = useTheme();
  const countText = useFormat().formatNumber(count);
  const backgroundColor = colors.tints[tone];
  const tileProps = {
    accessible: true,
    'aria-label': [`${label}: ${countText}`, detail].filter(Boolean).join(', '),
    style: [
      styles.tile,
      isInline && styles.inlineTile,
      { backgroundColor, borderColor: isSelected ? colors[tone] : backgroundColor },
    ],
  };
  const textProps = { color: tone, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };
  const content = (
    <>
      <Text
        {...textProps}
        variant={isInline ? 'heading' : 'title'}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {countText}
      </Text>
      <Text {...textProps} variant="chip" style={styles.label}>
        {label}
      </Text>
      {detail ? (
        <Text {...textProps} variant="caption">
          {detail}
        </Text>
      ) : null}
    </>
  );

  if (!onPress) return <View {...tileProps}>{content}</View>;
  return (
    <Touchable {...tileProps} aria-selected={isSelected} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    // Three tiles share a row. A tile with a longer label grows, so that no word breaks.
    minWidth: '31%',
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 2,
  },
  inlineTile: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
