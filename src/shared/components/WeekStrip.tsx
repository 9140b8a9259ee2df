import { addWeeks } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useFormat } from '../i18n/useFormat';
import { spacing } from '../theme/tokens';
import { listWeekDays, toDate, toDateKey } from '../utils/dates';
import { Card } from './Card';
import { Chip } from './Chip';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { WeekDay } from './WeekDay';

const SWIPE_ACTIVATION_DISTANCE = 16;
const SWIPE_COMMIT_DISTANCE = 40;

/** All dates are local days as `YYYY-MM-DD`. */
interface WeekStripProps {
  selectedDate: string;
  today: string;
  onSelect: (date: string) => void;
  markedDates?: ReadonlySet<string>;
  minDate?: string;
}

/** Shows the week of `selectedDate`. A swipe or an arrow moves the selection by one week. */
export function WeekStrip({
  selectedDate,
  today,
  onSelect,
  markedDates,
  minDate = '',
}: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const days = listWeekDays(selectedDate);
  const isFirstWeek = days.includes(minDate);

  function shiftWeek(weekCount: number): void {
    const date = toDateKey(addWeeks(toDate(selectedDate), weekCount));
    onSelect(date < minDate ? minDate : date);
  }

  const swipe = Gesture.Pan()
    .withTestId('week-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_COMMIT_DISTANCE, SWIPE_COMMIT_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted) return;
      if (translationX <= -SWIPE_COMMIT_DISTANCE) shiftWeek(1);
      if (translationX >= SWIPE_COMMIT_DISTANCE && !isFirstWeek) shiftWeek(-1);
    });

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          accessibilityLabel={t('week.previous')}
          isDisabled={isFirstWeek}
          onPress={() => shiftWeek(-1)}
        />
        <View style={styles.title}>
          <Text variant="section" isCentered style={styles.month}>
            {formatMonth(selectedDate)}
          </Text>
          {selectedDate !== today && today >= minDate && (
            <Touchable onPress={() => onSelect(today)} style={styles.todayButton}>
              <Chip label={t('week.today')} tone="success" />
            </Touchable>
          )}
        </View>
        <IconButton icon="chevron-right" accessibilityLabel={t('week.next')} onPress={() => shiftWeek(1)} />
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View role="tablist" testID="week-strip" collapsable={false} style={styles.row}>
          {days.map((date) => (
            <WeekDay
              key={date}
              date={date}
              isSelected={date === selectedDate}
              isToday={date === today}
              isMarked={markedDates?.has(date) ?? false}
              isDisabled={date < minDate}
              onPress={() => onSelect(date)}
            />
          ))}
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: spacing.md, paddingHorizontal: spacing.sm },
  row: { flexDirection: 'row' },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  month: { flexShrink: 1 },
  todayButton: { alignSelf: 'stretch', justifyContent: 'center' },
});
