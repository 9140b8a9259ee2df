import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../i18n/useFormat';
import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { Chip } from './Chip';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  count?: number;
  tone?: Tone;
  right?: ReactNode;
}

export function SectionHeader({ title, count, tone, right }: SectionHeaderProps): ReactElement {
  const { formatNumber } = useFormat();
  return (
    <View style={styles.header}>
      <View accessible role="heading" style={styles.heading}>
        <Text variant="section" style={styles.title}>
          {title}
        </Text>
        {count !== undefined && <Chip label={formatNumber(count)} tone={tone} />}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingLeft: spacing.xs,
  },
  heading: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
