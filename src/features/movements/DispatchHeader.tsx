import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../shared/components/Chip';
import { Header } from '../../shared/components/Header';
import { ProgressBar } from '../../shared/components/ProgressBar';
import { Text } from '../../shared/components/Text';
import { spacing } from '../../shared/theme/tokens';
import { SyncPill } from '../../sync/components/SyncPill';
import type { MovementSummary } from './useMovementSummary';

interface DispatchHeaderProps {
  title: string;
  name: string;
  summary: MovementSummary;
  onBack: () => void;
}

export function DispatchHeader({ title, name, summary, onBack }: DispatchHeaderProps): ReactElement {
  const { t } = useTranslation('movements');
  return (
    <Header title={title} onBack={onBack}>
      <Text variant="title" color="onBrand" role="heading" numberOfLines={2}>
        {name}
      </Text>
      <View style={styles.row}>
        <Text variant="rowTitle" color="onBrand" isTabular style={styles.progressText}>
          {summary.progressText}
        </Text>
        {summary.isOverdue && <Chip tone="danger" label={t('overdue')} />}
        <SyncPill />
      </View>
      <ProgressBar progress={summary.progress} variant="onBrand" accessibilityLabel={summary.progressText} />
    </Header>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  progressText: { flexGrow: 1 },
});
