import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getEventStatus, getOpeningStage } from '../../domain/agenda';
import { countStages } from '../../domain/progress';
import type { Event } from '../../domain/records';
import { Button } from '../../shared/components/Button';
import { Card } from '../../shared/components/Card';
import { CountTile } from '../../shared/components/CountTile';
import { EventStatusChip } from '../../shared/components/EventStatusChip';
import { Text } from '../../shared/components/Text';
import type { CheckStage } from '../../shared/scanTypes';
import { spacing } from '../../shared/theme/tokens';
import { useRecords } from '../../sync/hooks';
import { useServerNow } from '../../sync/useServerNow';

interface MaterialCardProps {
  event: Event;
  onOpenCheck: (stage: CheckStage) => void;
}

export function MaterialCard({ event, onOpenCheck }: MaterialCardProps): ReactElement {
  const { t } = useTranslation('agenda');
  const status = getEventStatus(event, useServerNow());
  const lines = useRecords((view) => view.getEventLines(event.id), [event.id]);
  const counts = countStages(lines);
  const { pending, picked, loaded, returned } = counts;

  return (
    <Card>
      <View style={styles.titleRow}>
        <Text variant="section" role="heading">
          {t('detail.material')}
        </Text>
        <EventStatusChip status={status} />
      </View>
      {lines.length === 0 ? (
        <Text color="textSecondary">{t('noMaterial')}</Text>
      ) : (
        <View style={styles.tiles}>
          <CountTile tone="warning" count={pending} label={t('detail.pending')} />
          <CountTile
            tone="success"
            count={picked + loaded}
            label={t('detail.checked')}
            detail={loaded > 0 ? t('detail.loadedCount', { count: loaded }) : undefined}
          />
          <CountTile tone="info" count={returned} label={t('detail.returned')} />
        </View>
      )}
      <Button
        icon="line-scan"
        label={t('detail.materialCheck')}
        onPress={() => onOpenCheck(getOpeningStage(counts, status))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
