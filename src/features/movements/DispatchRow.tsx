import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMovementName } from '../../domain/jobs';
import type { Movement } from '../../domain/records';
import { Chip } from '../../shared/components/Chip';
import { IconTile } from '../../shared/components/IconTile';
import { ListRow } from '../../shared/components/ListRow';
import { joinLines, joinParts } from '../../shared/utils/joinText';
import { useMovementSummary } from './useMovementSummary';

export function DispatchRow({
  movement,
  onPress,
}: {
  movement: Movement;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('movements');
  const { isOverdue, dateText, progressText } = useMovementSummary(movement);
  const icon =
    movement.status === 'closed' ? (
      <IconTile icon="truck-check-outline" tone="success" />
    ) : (
      <IconTile icon="truck-outline" tone={isOverdue ? 'danger' : 'info'} />
    );
  return (
    <ListRow
      left={icon}
      title={getMovementName(movement)}
      subtitle={joinLines([movement.destination && movement.reason, joinParts([dateText, progressText])])}
      subtitleLines={0}
      right={isOverdue && <Chip tone="danger" label={t('overdue')} />}
      onPress={onPress}
    />
  );
}
