import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAsyncPress, type PressHandler } from '../hooks/useAsyncPress';
import { sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { LinkButton, type LabelledAction } from './LinkButton';
import { Text } from './Text';

/** In a narrower window, measured in points of scaled text, the action moves beneath the text. */
const MIN_INLINE_ACTION_WIDTH = 350;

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
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_INLINE_ACTION_WIDTH;
  const actionButton = action && (
    <View style={isNarrow ? styles.stackedAction : styles.accessory}>
      <LinkButton {...action} />
    </View>
  );
  const content = (
    <View style={styles.row}>
      {left}
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={subtitleLines === 0 ? 0 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={subtitleLines}>
            {subtitle}
          </Text>
        ) : null}
        {isNarrow && actionButton}
      </View>
      {right ? <View style={styles.accessory}>{right}</View> : null}
      {!isNarrow && actionButton}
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
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  stackedAction: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
  accessory: { maxWidth: '48%' },
});
