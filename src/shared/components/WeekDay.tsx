import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../i18n/useFormat';
import { createStyles } from '../theme/createStyles';
import { COMPACT_MAX_FONT_SCALE, radius, spacing } from '../theme/tokens';
import { toDate } from '../utils/dates';
import { Text } from './Text';
import { TAB_ROLE, Touchable } from './Touchable';

interface WeekDayProps {
  date: string;
  isSelected: boolean;
  isToday: boolean;
  isMarked: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function WeekDay({
  date,
  isSelected,
  isToday,
  isMarked,
  isDisabled,
  onPress,
}: WeekDayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatFullDate, formatWeekday } = useFormat();
  const fullDate = formatFullDate(date);
  const unselectedColor = isToday ? 'primary' : 'text';

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={isMarked ? t('week.markedDay', { date: fullDate }) : fullDate}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.day}
    >
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {formatWeekday(date)}
      </Text>
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant="rowTitle"
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {toDate(date).getDate()}
        </Text>
      </View>
      <View style={[styles.dot, !isMarked && styles.hidden]} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
  hidden: { opacity: 0 },
}));
