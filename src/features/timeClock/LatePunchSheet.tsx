import { addDays, addHours, addMinutes, roundToNearestMinutes } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PunchPair } from '../../domain/hours';
import { canClosePairAt, planLatePunchOut } from '../../domain/punches';
import { BottomSheet } from '../../shared/components/BottomSheet';
import { Button } from '../../shared/components/Button';
import { FieldError } from '../../shared/components/FieldError';
import { IconButton } from '../../shared/components/IconButton';
import { ListRow } from '../../shared/components/ListRow';
import { RowGroup } from '../../shared/components/RowGroup';
import { Text } from '../../shared/components/Text';
import { useFormat } from '../../shared/i18n/useFormat';
import { spacing } from '../../shared/theme/tokens';
import { useSession } from '../../sync/SessionContext';

const TYPICAL_SHIFT_HOURS = 8;
const MINUTE_STEP = 5;

const STEPPERS = [
  { unit: 'day', addSteps: (timeMs: number, count: number) => addDays(timeMs, count) },
  { unit: 'hour', addSteps: (timeMs: number, count: number) => addHours(timeMs, count) },
  { unit: 'minute', addSteps: (timeMs: number, count: number) => addMinutes(timeMs, count * MINUTE_STEP) },
] as const;

function suggestLeaveTimeMs(openPair: PunchPair, nowMs: number): number {
  const shiftEndMs = Math.min(addHours(openPair.startMs, TYPICAL_SHIFT_HOURS).getTime(), nowMs);
  const roundedMs = roundToNearestMinutes(shiftEndMs, {
    nearestTo: MINUTE_STEP,
    roundingMethod: 'floor',
  }).getTime();
  return canClosePairAt(openPair, roundedMs, nowMs) ? roundedMs : nowMs;
}

interface LatePunchSheetProps {
  openPair: PunchPair;
  nowMs: number;
  onClose: () => void;
}

export function LatePunchSheet({ openPair, nowMs, onClose }: LatePunchSheetProps): ReactElement {
  const { t } = useTranslation(['timeClock', 'common']);
  const { formatDateTime, formatDuration } = useFormat();
  const session = useSession();
  const [timeMs, setTimeMs] = useState(() => suggestLeaveTimeMs(openPair, nowMs));
  const [error, setError] = useState<string | null>(null);

  async function savePunch(): Promise<void> {
    try {
      const result = await session.runAction((context) => planLatePunchOut(context, timeMs));
      if (result.kind === 'outOfRange') setError(t('latePunch.outOfRange'));
      else onClose();
    } catch {
      setError(t('common:errors.saveFailed'));
    }
  }

  function renderStepButton(icon: 'minus' | 'plus', label: string, time: Date): ReactElement {
    const isDisabled = !canClosePairAt(openPair, time.getTime(), nowMs);
    return (
      <IconButton
        icon={icon}
        variant="filled"
        accessibilityLabel={label}
        isDisabled={isDisabled}
        onPress={() => setTimeMs(time.getTime())}
      />
    );
  }

  return (
    <BottomSheet isVisible title={t('latePunch.sheetTitle')} onClose={onClose}>
      <View accessible aria-live="polite">
        <Text variant="title" color="primary" isCentered isTabular>
          {formatDateTime(timeMs)}
        </Text>
        <Text variant="secondary" isCentered>
          {t('latePunch.shiftLength', { duration: formatDuration(timeMs - openPair.startMs) })}
        </Text>
      </View>
      <RowGroup>
        {STEPPERS.map(({ unit, addSteps }) => (
          <ListRow
            key={unit}
            title={t(`latePunch.${unit}.label`)}
            right={
              <View style={styles.stepButtons}>
                {renderStepButton('minus', t(`latePunch.${unit}.earlier`), addSteps(timeMs, -1))}
                {renderStepButton('plus', t(`latePunch.${unit}.later`), addSteps(timeMs, 1))}
              </View>
            }
          />
        ))}
      </RowGroup>
      <Text variant="secondary" isCentered>
        {t('latePunch.note')}
      </Text>
      <FieldError message={error} />
      <Button label={t('latePunch.save')} onPress={savePunch} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ stepButtons: { flexDirection: 'row', gap: spacing.md } });
