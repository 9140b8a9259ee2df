import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { planMarkFound } from '../../domain/incidents';
import { getStatusStartTime } from '../../domain/itemHistory';
import { getItemSubtitle } from '../../domain/itemText';
import { findOpenJobs } from '../../domain/jobs';
import type { Item } from '../../domain/records';
import { IconTile } from '../../shared/components/IconTile';
import type { LabelledAction } from '../../shared/components/LinkButton';
import { ItemIconTile } from '../../shared/components/ItemIconTile';
import { ListRow } from '../../shared/components/ListRow';
import { RowGroup } from '../../shared/components/RowGroup';
import { useSaveErrorToast } from '../../shared/hooks/useSaveErrorToast';
import { useToast } from '../../shared/hooks/useToast';
import { useFormat } from '../../shared/i18n/useFormat';
import type { RootScreenProps } from '../../shared/routes';
import { useRecords } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { OpenJobRow } from './OpenJobRow';

const STATUS_APPEARANCES = {
  in_stock: { icon: 'warehouse', tone: 'success' },
  out: { icon: 'truck-outline', tone: 'info' },
  in_maintenance: { icon: 'wrench-outline', tone: 'danger' },
  lost: { icon: 'help-circle-outline', tone: 'danger' },
  written_off: { icon: 'cancel', tone: 'neutral' },
} as const;

interface WhereaboutsCardProps {
  item: Item;
  navigation: RootScreenProps<'ItemDetail'>['navigation'];
}

/** Where the item is and since when: its status, the jobs that have it, and its case. */
export function WhereaboutsCard({ item, navigation }: WhereaboutsCardProps): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const { formatDateTime } = useFormat();
  const session = useSession();
  const showToast = useToast();
  const showSaveError = useSaveErrorToast();
  const jobs = useRecords((view) => findOpenJobs(view, item.id), [item.id]);
  const caseItem = useRecords((view) => (item.caseId ? view.getItem(item.caseId) : undefined), [item.caseId]);
  const { id: itemId, status } = item;
  const sinceAt = useRecords((view) => getStatusStartTime(view, item), [item]);

  function markFound(): Promise<void> {
    return session
      .runAction((context) => planMarkFound(context, itemId, 'manual'))
      .then(() => showToast({ title: t('detail.markedFound'), detail: item.name }), showSaveError);
  }

  function getStatusAction(): LabelledAction | undefined {
    if (status === 'lost') return { label: t('detail.markFound'), onPress: markFound };
    if (status !== 'in_maintenance') return undefined;
    const onPress = (): void => navigation.navigate('MaintenanceReturn', { itemId });
    return { label: t('detail.recordReturn'), onPress };
  }

  return (
    <RowGroup>
      {(status !== 'out' || jobs.length === 0) && (
        <ListRow
          left={<IconTile {...STATUS_APPEARANCES[status]} />}
          title={t(`detail.whereabouts.${status}`)}
          subtitle={sinceAt ? t('detail.since', { time: formatDateTime(sinceAt) }) : undefined}
          action={getStatusAction()}
        />
      )}
      {jobs.map((job) => (
        <OpenJobRow key={job.kind === 'event' ? job.event.id : job.movement.id} job={job} itemId={itemId} />
      ))}
      {caseItem && (
        <ListRow
          left={<ItemIconTile item={caseItem} />}
          title={t('detail.inCase', { name: caseItem.name })}
          subtitle={getItemSubtitle(caseItem)}
          hasChevron
          onPress={() => navigation.push('ItemDetail', { itemId: caseItem.id })}
        />
      )}
    </RowGroup>
  );
}
