import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderSurface } from '../../shared/components/HeaderSurface';
import { Text } from '../../shared/components/Text';
import { spacing } from '../../shared/theme/tokens';
import { SyncPill } from '../../sync/components/SyncPill';

/** How far the card in `children` reaches into the gradient. */
const CARD_OVERLAP = 48;
const MORNING_START_HOUR = 4;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

function getDayPeriod(nowMs: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(nowMs).getHours();
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) return 'evening';
  return hour < AFTERNOON_START_HOUR ? 'morning' : 'afternoon';
}

interface AgendaHeaderProps {
  userName: string;
  nowMs: number;
  children: ReactNode;
}

export function AgendaHeader({ userName, nowMs, children }: AgendaHeaderProps): ReactElement {
  const { t } = useTranslation('agenda');
  return (
    <>
      <HeaderSurface style={styles.surface}>
        <View style={styles.greeting}>
          <Text color="onBrand" numberOfLines={1}>
            {t(`greeting.${getDayPeriod(nowMs)}`)}
          </Text>
          <Text variant="title" color="onBrand" role="heading" numberOfLines={1}>
            {userName}
          </Text>
        </View>
        <View style={styles.pill}>
          <SyncPill />
        </View>
      </HeaderSurface>
      <View style={styles.card}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingBottom: CARD_OVERLAP + spacing.lg,
  },
  greeting: { flex: 1 },
  pill: { maxWidth: '50%' },
  card: { marginTop: -CARD_OVERLAP, paddingHorizontal: spacing.lg },
});
