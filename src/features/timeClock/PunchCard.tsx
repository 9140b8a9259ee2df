import { isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { PunchPair } from '../../domain/hours';
import { Card } from '../../shared/components/Card';
import { Chip } from '../../shared/components/Chip';
import { GradientDisc } from '../../shared/components/GradientDisc';
import { Icon } from '../../shared/components/Icon';
import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';
import { useVoiceOverUpdate } from '../../shared/hooks/useVoiceOverUpdate';
import { useFormat } from '../../shared/i18n/useFormat';
import { createStyles } from '../../shared/theme/createStyles';
import { COMPACT_MAX_FONT_SCALE, radius, sizes, spacing } from '../../shared/theme/tokens';
import { useTheme } from '../../shared/theme/useTheme';
import { PUNCH_APPEARANCES } from './punchAppearances';
import { usePunch } from './usePunch';

const BUTTON_SIZE = 176;

interface PunchCardProps {
  openPair: PunchPair | undefined;
  todayTotalMs: number;
  nowMs: number;
}

export function PunchCard({ openPair, todayTotalMs, nowMs }: PunchCardProps): ReactElement {
  const { t } = useTranslation('timeClock');
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDuration, formatTime, formatDateTime } = useFormat();
  const { phase, submitPunch } = usePunch();
  const [dueType, otherType] = openPair ? (['out', 'in'] as const) : (['in', 'out'] as const);
  const isDisabled = phase !== 'idle';

  function getStatusLabel(): string {
    if (!openPair) return t('notPunchedIn');
    return isSameDay(openPair.startMs, nowMs)
      ? t('punchedInAt', { time: formatTime(openPair.startMs) })
      : t('punchedInSince', { time: formatDateTime(openPair.startMs) });
  }

  const statusLabel = getStatusLabel();
  useVoiceOverUpdate(statusLabel);

  return (
    <Card style={styles.card}>
      <View aria-live="polite">
        <Chip label={statusLabel} tone={openPair ? 'success' : 'neutral'} icon="circle-medium" />
      </View>
      <View accessible style={styles.total}>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit testID="today-total">
          {formatDuration(todayTotalMs)}
        </Text>
        <Text variant="secondary">{t('totalToday')}</Text>
      </View>
      <Touchable
        aria-label={t(`action.${dueType}`)}
        testID="due-punch"
        disabled={isDisabled}
        onPress={() => submitPunch(dueType)}
        style={styles.halo}
      >
        <GradientDisc size={BUTTON_SIZE}>
          {phase === 'saving' ? (
            <ActivityIndicator size="large" color={colors.onBrand} />
          ) : (
            <Icon name={PUNCH_APPEARANCES[dueType].icon} size={44} color="onBrand" />
          )}
          <Text
            variant="heading"
            color="onBrand"
            isCentered
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.dueLabel}
          >
            {t(`action.${dueType}`)}
          </Text>
        </GradientDisc>
      </Touchable>
      <Touchable disabled={isDisabled} onPress={() => submitPunch(otherType)} style={styles.otherButton}>
        <Text variant="rowTitle" color="textSecondary">
          {t(`action.${otherType}`)}
        </Text>
      </Touchable>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { alignItems: 'center', gap: 0, paddingBottom: spacing.sm },
  total: { alignItems: 'center', marginTop: spacing.sm, marginBottom: spacing.lg },
  halo: { padding: 10, borderRadius: radius.pill, backgroundColor: colors.tints.success },
  dueLabel: { marginTop: spacing.xs, paddingHorizontal: spacing.lg },
  otherButton: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.xl },
}));
