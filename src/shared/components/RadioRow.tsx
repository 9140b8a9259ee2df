import type { ReactElement } from 'react';

import type { PressHandler } from '../hooks/useAsyncPress';
import { Icon } from './Icon';
import { ListRow, type RowContentProps } from './ListRow';

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect: PressHandler;
}

export function RadioRow({ isSelected, onSelect, ...contentProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...contentProps}
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      right={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={24}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      }
    />
  );
}
