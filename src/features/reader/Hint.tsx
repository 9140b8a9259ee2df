import type { ReactElement } from 'react';

import { Text } from '../../shared/components/Text';
import { spacing } from '../../shared/theme/tokens';

/** A note beneath a card. */
export function Hint({ text }: { text: string }): ReactElement {
  return (
    <Text variant="secondary" style={{ paddingHorizontal: spacing.xs }}>
      {text}
    </Text>
  );
}
