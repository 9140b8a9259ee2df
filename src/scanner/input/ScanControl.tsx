import type { ReactElement } from 'react';

import { Icon, type IconName } from '../../shared/components/Icon';
import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';
import { createStyles } from '../../shared/theme/createStyles';
import { radius, sizes, spacing } from '../../shared/theme/tokens';

interface ScanControlProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isWide?: boolean;
}

export function ScanControl({ icon, label, onPress, isSelected, isWide }: ScanControlProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.control, isSelected && styles.selected, isWide && styles.wide]}
    >
      <Icon name={icon} size={24} color={color} />
      <Text variant="chip" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  control: {
    flex: 1,
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.tile,
  },
  selected: { backgroundColor: colors.primary },
  wide: { flex: 2 },
}));
