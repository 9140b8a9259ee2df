import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { radius, sizes, spacing } from '../theme/tokens';
import { RowGroup } from './RowGroup';

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible aria-busy aria-label={t('loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.title]} />
              <View style={[styles.line, styles.subtitle]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  tile: { width: 40, height: 40, borderRadius: radius.tile, backgroundColor: colors.tile },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: spacing.md, borderRadius: radius.pill, backgroundColor: colors.tile },
  title: { width: '70%' },
  subtitle: { width: '40%' },
}));
