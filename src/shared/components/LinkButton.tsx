import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PressHandler } from '../hooks/useAsyncPress';
import type { ForegroundColor } from '../theme/colors';
import { sizes, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface LabelledAction {
  label: string;
  onPress: PressHandler;
  icon?: IconName;
  accessibilityLabel?: string;
}

interface LinkButtonProps extends LabelledAction {
  color?: ForegroundColor;
}

export function LinkButton({
  label,
  onPress,
  icon,
  accessibilityLabel,
  color = 'primary',
}: LinkButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel ?? label} onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="rowTitle" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
