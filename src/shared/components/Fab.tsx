import type { ReactElement } from 'react';

import type { PressHandler } from '../hooks/useAsyncPress';
import { GradientDisc } from './GradientDisc';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface FabProps {
  icon?: IconName;
  accessibilityLabel: string;
  onPress: PressHandler;
}

export function Fab({ icon = 'plus', accessibilityLabel, onPress }: FabProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress}>
      <GradientDisc>
        <Icon name={icon} size={28} color="onBrand" />
      </GradientDisc>
    </Touchable>
  );
}
