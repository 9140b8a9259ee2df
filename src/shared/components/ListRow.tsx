import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAsyncPress, type PressHandler } from '../hooks/useAsyncPress';
import { sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { LinkButton, type LabelledAction } from './LinkButton';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Zero means no limit. */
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
  const content = (
    <View style={styles.row}>
      {left}
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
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
        <View style={styles.accessory}>
          <LinkButton {...action} />
        </View>
      )}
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
  accessory: { maxWidth: '48%' },
});
