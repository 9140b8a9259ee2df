import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow, type RowContentProps } from './ListRow';

interface CheckboxRowProps extends RowContentProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
}

export function CheckboxRow({ isChecked, onChange, ...contentProps }: CheckboxRowProps): ReactElement {
  return (
    <ListRow
      {...contentProps}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      right={
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={isChecked ? 'primary' : 'textSecondary'}
        />
      }
    />
  );
}
