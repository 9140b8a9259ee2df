import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAsyncPress, type PressHandler } from '../hooks/useAsyncPress';
import { useCompactLayout } from '../hooks/useCompactLayout';
import { COMPACT_MAX_FONT_SCALE, sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { LinkButton, type LabelledAction } from './LinkButton';
import { Text } from './Text';

/** In points of scaled text. An accessory that would leave less wraps beneath the text. */
const MIN_TEXT_WIDTH = 104;
const MIN_TEXT_WIDTH_BESIDE_ACTION = 140;

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Zero lifts the line limit of the subtitle and of the title. */
  subtitleLines?: number;
  left?: ReactNode;
  testID?: string;
}

interface ListRowProps
  extends RowContentProps, Pick<AccessibilityProps, 'role' | 'aria-checked' | 'accessibilityLabel'> {
  right?: ReactNode;
  /** A text button at the end. Screen readers cannot reach it in a row that also has `onPress`. */
  action?: LabelledAction;
  onPress?: PressHandler;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleLines = 2,
  left,
  right,
  action,
  onPress,
  hasChevron,
  role = 'button',
  ...viewProps
}: ListRowProps): ReactElement {
  const { press } = useAsyncPress(onPress);
  const { fontScale } = useWindowDimensions();
  const { cardPadding } = useCompactLayout();
  // Without the cap, the largest text sizes would wrap a checkbox or a switch too.
  const textScale = Math.min(fontScale, COMPACT_MAX_FONT_SCALE);
  const minTextWidth = (action ? MIN_TEXT_WIDTH_BESIDE_ACTION : MIN_TEXT_WIDTH) * textScale;
  const content = (
    <View style={[styles.row, { paddingHorizontal: cardPadding }]}>
      {left}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: minTextWidth }]}>
          <Text variant="rowTitle" numberOfLines={subtitleLines === 0 ? 0 : 2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={subtitleLines}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {right ? <View style={styles.accessory}>{right}</View> : null}
        {action && (
          <View style={[styles.accessory, styles.action]}>
            <LinkButton {...action} />
          </View>
        )}
      </View>

      {hasChevron && <Icon name="chevron-right" />}
    </View>
  );

  if (!onPress) return <View {...viewProps}>{content}</View>;
  return (
    <TouchableRipple {...viewProps} role={role} onPress={press}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingVertical: 2,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -spacing.sm },
  accessory: { maxWidth: '100%' },
});
