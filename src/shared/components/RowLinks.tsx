import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { RowAttachment } from './RowAttachment';

const TILE_WIDTH = 40;

/** Holds `LinkButton`s beneath a `ListRow` that has an icon tile, aligned with its text. */
export function RowLinks({ children }: PropsWithChildren): ReactElement {
  return (
    <RowAttachment>
      <View style={styles.links}>{children}</View>
    </RowAttachment>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginVertical: -spacing.md,
    paddingLeft: TILE_WIDTH + spacing.md,
  },
});
