import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayCode } from '../../domain/codes';
import { getJobName } from '../../domain/jobs';
import type { RecentReturn } from '../../domain/recentReturns';
import type { UndoEntry } from '../../domain/records';
import { CardList } from '../../shared/components/CardList';
import { ItemIconTile } from '../../shared/components/ItemIconTile';
import { ListRow } from '../../shared/components/ListRow';
import { useFormat } from '../../shared/i18n/useFormat';
import { joinLines, joinParts } from '../../shared/utils/joinText';

interface RecentReturnListProps {
  returns: readonly RecentReturn[];
  onUndo: (entry: UndoEntry) => Promise<void>;
}

export function RecentReturnList({ returns, onUndo }: RecentReturnListProps): ReactElement {
  const { t } = useTranslation(['check', 'common']);
  const { formatTime } = useFormat();
  return (
    <CardList
      hasFooter
      sections={[{ key: 'returns', rows: returns }]}
      getRowKey={({ item }) => item.id}
      renderRow={({ item, jobs, at, undoEntry }) => (
        <ListRow
          testID={`returned-${getDisplayCode(item) ?? item.id}`}
          left={<ItemIconTile item={item} tone="info" />}
          title={item.name}
          subtitle={joinLines([
            ...jobs.map((job) => t('returnedFrom', { job: getJobName(job) })),
            joinParts([getDisplayCode(item), formatTime(at)]),
          ])}
          subtitleLines={0}
          action={{ label: t('common:actions.undo'), onPress: () => onUndo(undoEntry) }}
        />
      )}
    />
  );
}
