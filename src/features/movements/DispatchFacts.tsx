import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Movement } from '../../domain/records';
import { IconTile } from '../../shared/components/IconTile';
import { ListRow } from '../../shared/components/ListRow';
import { RowGroup } from '../../shared/components/RowGroup';
import { useFormat } from '../../shared/i18n/useFormat';
import { joinParts } from '../../shared/utils/joinText';
import { useRecords } from '../../sync/hooks';
import type { MovementSummary } from './useMovementSummary';

interface DispatchFactsProps {
  movement: Movement;
  summary: MovementSummary;
}

export function DispatchFacts({ movement, summary }: DispatchFactsProps): ReactElement {
  const { t } = useTranslation('movements');
  const { formatDateTime } = useFormat();
  const author = useRecords((view) => view.getCrewMember(movement.createdBy), [movement.createdBy]);
  return (
    <RowGroup>
      <ListRow
        left={<IconTile icon="calendar-clock-outline" tone={summary.isOverdue ? 'danger' : 'neutral'} />}
        title={summary.dateText}
        subtitle={joinParts([t('detail.sentAt', { time: formatDateTime(movement.createdAt) }), author?.name])}
      />
      {movement.destination !== '' && movement.reason !== '' && (
        <ListRow
          left={<IconTile icon="text" />}
          title={t('detail.reason')}
          subtitle={movement.reason}
          subtitleLines={0}
        />
      )}
    </RowGroup>
  );
}
