import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemHistoryEntry } from '../../domain/itemHistory';
import type { ScanStage } from '../../domain/records';
import { Chip } from '../../shared/components/Chip';
import type { IconName } from '../../shared/components/Icon';
import { IconTile } from '../../shared/components/IconTile';
import { ListRow } from '../../shared/components/ListRow';
import { useFormat } from '../../shared/i18n/useFormat';
import type { Tone } from '../../shared/theme/colors';
import { joinLines, joinParts } from '../../shared/utils/joinText';
import { useSession } from '../../sync/SessionContext';
import type { ItemsTranslator } from './describeFieldError';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const SCAN_APPEARANCES: Record<ScanStage, Appearance> = {
  pick: { icon: 'clipboard-check-outline', tone: 'neutral' },
  load: { icon: 'truck-outline', tone: 'info' },
  adhoc_out: { icon: 'truck-outline', tone: 'info' },
  return: { icon: 'keyboard-return', tone: 'success' },
  adhoc_in: { icon: 'keyboard-return', tone: 'success' },
  found: { icon: 'map-marker-check-outline', tone: 'success' },
};

function describeEntry(t: ItemsTranslator, entry: ItemHistoryEntry): Appearance & { title: string } {
  switch (entry.kind) {
    case 'scan': {
      const stage = entry.stage ?? 'found';
      const job = entry.jobName ?? t('history.unknownJob');
      const title = t(entry.isReturned ? 'history.dispatchedAndReturned' : `history.scan.${stage}`, { job });
      return { ...SCAN_APPEARANCES[stage], title };
    }
    case 'incident': {
      const category = t(`common:incidentCategory.${entry.category ?? 'other'}`);
      return { icon: 'alert-outline', tone: 'danger', title: t('history.incident', { category }) };
    }
    case 'order_opened':
      return { icon: 'wrench-outline', tone: 'warning', title: t('history.orderOpened') };
    case 'order_closed':
      return entry.result === 'written_off'
        ? { icon: 'cancel', tone: 'neutral', title: t('history.orderClosed.written_off') }
        : { icon: 'wrench-check-outline', tone: 'success', title: t('history.orderClosed.repaired') };
    case 'label':
      return { icon: 'tag-outline', tone: 'neutral', title: t('history.label') };
  }
}

export function HistoryRow({ entry, nowMs }: { entry: ItemHistoryEntry; nowMs: number }): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const { formatRecent } = useFormat();
  const navigation = useNavigation();
  const { view } = useSession();
  const { icon, tone, title } = describeEntry(t, entry);

  /** The server's history reaches further back than the phone's records. */
  function getOpenHandler(): (() => void) | undefined {
    const { id, eventId, movementId } = entry;
    if (entry.kind === 'incident') {
      return view.getIncident(id) && (() => navigation.navigate('IncidentDetail', { incidentId: id }));
    }
    if (eventId && view.getEvent(eventId)) return () => navigation.navigate('EventDetail', { eventId });
    if (movementId && view.getMovement(movementId)) {
      return () => navigation.navigate('DispatchDetail', { movementId });
    }
    return undefined;
  }

  return (
    <ListRow
      left={<IconTile icon={icon} tone={entry.isUndone ? 'neutral' : tone} />}
      title={title}
      subtitle={joinLines([
        joinParts([
          entry.userName === null ? t('history.office') : entry.userName,
          formatRecent(entry.at, nowMs),
          entry.method && t(`history.method.${entry.method}`),
        ]),
        entry.description ?? entry.code,
      ])}
      subtitleLines={3}
      right={entry.isUndone && <Chip label={t('history.undone')} icon="undo" />}
      onPress={getOpenHandler()}
    />
  );
}
