import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getEventProgress, getEventStatus } from '../../domain/agenda';
import { listRoster } from '../../domain/attendance';
import type { Event } from '../../domain/records';
import { AvatarStack } from '../../shared/components/AvatarStack';
import { Card } from '../../shared/components/Card';
import { EventStatusChip } from '../../shared/components/EventStatusChip';
import { Icon } from '../../shared/components/Icon';
import { ProgressBar } from '../../shared/components/ProgressBar';
import { Text } from '../../shared/components/Text';
import { useFormat } from '../../shared/i18n/useFormat';
import { spacing } from '../../shared/theme/tokens';
import { useRecords } from '../../sync/hooks';

interface EventCardProps {
  event: Event;
  /** The day on which the card is listed. */
  date: string;
  nowMs: number;
  onPress: () => void;
}

export function EventCard({ event, date, nowMs, onPress }: EventCardProps): ReactElement {
  const { t } = useTranslation('agenda');
  const { formatTimeRange, formatNumber } = useFormat();
  const status = getEventStatus(event, nowMs);
  const { stage, doneCount, totalCount } = useRecords(
    (view) => getEventProgress(view.getEventLines(event.id), status),
    [event.id, status],
  );
  const roster = useRecords((view) => listRoster(view, event), [event]);
  const stageLabel = t(`progress.${stage}`);

  return (
    <Card onPress={onPress} style={styles.card} testID="event-card">
      <View style={styles.row}>
        <Text variant="label" color="textSecondary" style={styles.flexible}>
          {formatTimeRange(event.startAt, event.endAt, date)}
        </Text>
        <EventStatusChip status={status} />
      </View>
      <Text variant="section" numberOfLines={3}>
        {event.name}
      </Text>
      <View style={styles.row}>
        <Icon name="map-marker-outline" size={16} />
        <Text variant="secondary" numberOfLines={2} style={styles.flexible}>
          {event.venueName || event.address || t('detail.noVenue')}
        </Text>
      </View>
      <View style={[styles.row, styles.progressRow]}>
        {totalCount === 0 ? (
          <Text variant="secondary" style={styles.flexible}>
            {t('noMaterial')}
          </Text>
        ) : (
          <Text variant="secondary" style={styles.flexible}>
            {stageLabel}{' '}
            <Text variant="label">{`${formatNumber(doneCount)}/${formatNumber(totalCount)}`}</Text>
          </Text>
        )}
        <AvatarStack names={roster.map(({ member }) => member.name)} />
      </View>
      {totalCount > 0 && <ProgressBar progress={doneCount / totalCount} accessibilityLabel={stageLabel} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  flexible: { flex: 1 },
  progressRow: { marginVertical: spacing.xs },
});
