import type { ReactElement } from 'react';

import type { PressHandler } from '../hooks/useAsyncPress';
import { createStyles } from '../theme/createStyles';
import { radius, sizes } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: PressHandler;
  variant?: 'plain' | 'filled' | 'onBrand';
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  isSelected,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const unselectedColor = variant === 'onBrand' ? 'onBrand' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variant !== 'plain' && styles[variant], isSelected && styles.selected]}
    >
      <Icon name={icon} size={24} color={isSelected ? 'success' : unselectedColor} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.tile },
  onBrand: { backgroundColor: colors.brandScrim },
  selected: { backgroundColor: colors.tints.success },
}));
