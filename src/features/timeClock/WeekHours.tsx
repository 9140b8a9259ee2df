import { addWeeks } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupPairsByStartDay, sumDurationsMs, type PunchPair } from '../../domain/hours';
import { IconButton } from '../../shared/components/IconButton';
import { ListRow } from '../../shared/components/ListRow';
import { RowGroup } from '../../shared/components/RowGroup';
import { SectionHeader } from '../../shared/components/SectionHeader';
import { Text } from '../../shared/components/Text';
import { useFormat } from '../../shared/i18n/useFormat';
import { spacing } from '../../shared/theme/tokens';
import { listWeekDays, toDateKey } from '../../shared/utils/dates';

/** The phone keeps 60 days of punches, so an earlier week would show too few hours. */
const MIN_WEEK_OFFSET = -7;

export function WeekHours({ pairs, nowMs }: { pairs: PunchPair[]; nowMs: number }): ReactElement {
  const { t } = useTranslation(['timeClock', 'common']);
  const { formatDate, formatDuration, formatTime, formatTimeRange } = useFormat();
  const [weekOffset, setWeekOffset] = useState(0);
  const dates = listWeekDays(addWeeks(nowMs, weekOffset));
  const pairsByDay = groupPairsByStartDay(pairs);
  const today = toDateKey(nowMs);
  const days = dates
    .filter((date) => date <= today)
    .map((date) => ({ date, dayPairs: pairsByDay.get(date) ?? [] }));
  const dateRange = [...dates.slice(0, 1), ...dates.slice(-1)].map(formatDate).join(' – ');

  function describePair({ punchIn, punchOut }: PunchPair): string {
    return punchOut
      ? formatTimeRange(punchIn.at, punchOut.at)
      : t('week.openPair', { time: formatTime(punchIn.at) });
  }

  return (
    <>
      <SectionHeader title={t('week.title')} />
      <RowGroup>
        <View style={styles.weekRow}>
          <IconButton
            icon="chevron-left"
            accessibilityLabel={t('common:week.previous')}
            isDisabled={weekOffset === MIN_WEEK_OFFSET}
            onPress={() => setWeekOffset(weekOffset - 1)}
          />
          <View accessible aria-live="polite" style={styles.weekTotal}>
            <Text variant="secondary" isCentered>
              {weekOffset === 0 ? t('week.current') : dateRange}
            </Text>
            <Text variant="heading" isCentered testID="week-total">
              {formatDuration(sumDurationsMs(days.flatMap(({ dayPairs }) => dayPairs)))}
            </Text>
          </View>
          <IconButton
            icon="chevron-right"
            accessibilityLabel={t('common:week.next')}
            isDisabled={weekOffset === 0}
            onPress={() => setWeekOffset(weekOffset + 1)}
          />
        </View>
        {days.map(({ date, dayPairs }) => (
          <ListRow
            key={date}
            title={formatDate(date)}
            subtitle={dayPairs.map(describePair).join('\n')}
            subtitleLines={0}
            right={
              dayPairs.length > 0 ? (
                <Text variant="rowTitle" isTabular>
                  {formatDuration(sumDurationsMs(dayPairs))}
                </Text>
              ) : (
                <Text variant="secondary">{t('week.dayOff')}</Text>
              )
            }
          />
        ))}
      </RowGroup>
      {weekOffset === MIN_WEEK_OFFSET && (
        <Text variant="secondary" isCentered>
          {t('week.olderWeeks')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  weekRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  weekTotal: { flex: 1 },
});
