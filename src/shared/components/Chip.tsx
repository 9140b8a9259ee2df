import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone | 'onBrand';
  icon?: IconName;
}

/** A static label. Paper's chip is not used here, because screen readers announce it as a disabled button. */
export function Chip({ label, tone = 'neutral', icon }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = tone === 'onBrand' ? colors.brandScrim : colors.tints[tone];
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="chip" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
