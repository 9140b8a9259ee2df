import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findOpenPair, listPairsOverlappingDay, sumDurationsMs } from '../../domain/hours';
import { isPairStale, listPunchPairs } from '../../domain/punches';
import { Banner } from '../../shared/components/Banner';
import { Header } from '../../shared/components/Header';
import { IconTile } from '../../shared/components/IconTile';
import { ListRow } from '../../shared/components/ListRow';
import { RowGroup } from '../../shared/components/RowGroup';
import { Screen } from '../../shared/components/Screen';
import { toDateKey } from '../../shared/utils/dates';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useRecords } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { useServerNow } from '../../sync/useServerNow';
import { FuturePunchBanner } from './FuturePunchBanner';
import { LatePunchSheet } from './LatePunchSheet';
import { PunchCard } from './PunchCard';
import { TodayPunches } from './TodayPunches';
import { WeekHours } from './WeekHours';

const TOTAL_REFRESH_INTERVAL_MS = 10_000;

export function TimeClockScreen(): ReactElement {
  const { t } = useTranslation('timeClock');
  const session = useSession();
  const nowMs = useServerNow(TOTAL_REFRESH_INTERVAL_MS);
  const pairs = useRecords((view) => listPunchPairs(view, nowMs), [nowMs]);
  const todayPairs = listPairsOverlappingDay(pairs, toDateKey(nowMs));
  const openPair = findOpenPair(pairs);
  // The id ties the sheet to one pair, so it stays closed after another phone ends that pair.
  const [editedPunchId, setEditedPunchId] = useState<string | null>(null);
  const openLatePunchSheet = (): void => setEditedPunchId(openPair?.punchIn.id ?? null);

  return (
    <Screen
      hasTabBar
      header={<Header title={t('title')} />}
      banner={<SyncBanner />}
      onRefresh={() => session.syncNow()}
    >
      <FuturePunchBanner nowMs={nowMs} />
      {openPair && isPairStale(openPair) && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          title={t('latePunch.title')}
          message={t('latePunch.staleMessage')}
          action={{ label: t('latePunch.enterTime'), onPress: openLatePunchSheet }}
        />
      )}
      <PunchCard openPair={openPair} todayTotalMs={sumDurationsMs(todayPairs)} nowMs={nowMs} />
      <TodayPunches pairs={todayPairs} nowMs={nowMs} />
      {openPair && !isPairStale(openPair) && (
        <RowGroup>
          <ListRow
            left={<IconTile icon="clock-edit-outline" />}
            title={t('latePunch.title')}
            subtitle={t('latePunch.rowHint')}
            hasChevron
            onPress={openLatePunchSheet}
          />
        </RowGroup>
      )}
      <WeekHours pairs={pairs} nowMs={nowMs} />
      {openPair?.punchIn.id === editedPunchId && (
        <LatePunchSheet openPair={openPair} nowMs={nowMs} onClose={() => setEditedPunchId(null)} />
      )}
    </Screen>
  );
}
