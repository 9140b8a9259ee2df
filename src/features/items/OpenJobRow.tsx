import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getJobName, type Job } from '../../domain/jobs';
import { IconTile } from '../../shared/components/IconTile';
import { ListRow } from '../../shared/components/ListRow';
import { useFormat } from '../../shared/i18n/useFormat';
import { joinLines, joinParts } from '../../shared/utils/joinText';
import { useSession } from '../../sync/SessionContext';

/** A job that has the item, with when it left and who checked it out. */
export function OpenJobRow({ job, itemId }: { job: Job; itemId: string }): ReactElement {
  const { t } = useTranslation('items');
  const { formatDate, formatDateTime } = useFormat();
  const navigation = useNavigation();
  const { view } = useSession();

  const line = job.kind === 'event' ? view.getLine(job.event.id, itemId) : undefined;
  const leftAt = job.kind === 'event' ? line?.updatedAt : job.movement.createdAt;
  const userId = job.kind === 'event' ? line?.updatedBy : job.movement.createdBy;

  function openJob(): void {
    if (job.kind === 'event') navigation.navigate('EventDetail', { eventId: job.event.id });
    else navigation.navigate('DispatchDetail', { movementId: job.movement.id });
  }

  return (
    <ListRow
      left={<IconTile icon="truck-outline" tone="info" />}
      title={t('detail.outOn', { job: getJobName(job) })}
      subtitle={joinLines([
        job.kind === 'event'
          ? job.event.venueName
          : t('detail.dueBack', { date: formatDate(job.movement.expectedReturn) }),
        joinParts([
          leftAt && t('detail.since', { time: formatDateTime(leftAt) }),
          userId && view.getCrewMember(userId)?.name,
        ]),
      ])}
      subtitleLines={0}
      hasChevron
      onPress={openJob}
    />
  );
}
