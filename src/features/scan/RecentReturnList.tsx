import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { getDisplayCode } from '../../domain/codes';
import { getJobName } from '../../domain/jobs';
import { getReturnTime, listReturnJobs } from '../../domain/recentReturns';
import type { UndoEntry } from '../../domain/records';
import { CardList } from '../../shared/components/CardList';
import { ItemIconTile } from '../../shared/components/ItemIconTile';
import { ListRow } from '../../shared/components/ListRow';
import { useFormat } from '../../shared/i18n/useFormat';
import { joinLines, joinParts } from '../../shared/utils/joinText';
import { useRecord } from '../../sync/hooks';

interface RecentReturnListProps {
  returns: readonly UndoEntry[];
  onUndo: (entry: UndoEntry) => Promise<void>;
}

function ReturnRow({
  entry,
  onUndo,
}: {
  entry: UndoEntry;
  onUndo: () => Promise<void>;
}): ReactElement | null {
  const { t } = useTranslation(['check', 'common']);
  const { formatTime } = useFormat();
  const item = useRecord((view) => view.getItem(entry.itemId));
  const jobNames = useRecord(useShallow((view) => listReturnJobs(view, entry).map(getJobName)));
  if (!item) return null;
  return (
    <ListRow
      testID={`returned-${getDisplayCode(item) ?? item.id}`}
      left={<ItemIconTile item={item} tone="info" />}
      title={item.name}
      subtitle={joinLines([
        ...jobNames.map((job) => t('returnedFrom', { job })),
        joinParts([getDisplayCode(item), formatTime(getReturnTime(entry))]),
      ])}
      subtitleLines={0}
      action={{ label: t('common:actions.undo'), onPress: onUndo }}
    />
  );
}

export function RecentReturnList({ returns, onUndo }: RecentReturnListProps): ReactElement {
  const renderRow = useCallback(
    (entry: UndoEntry) => <ReturnRow entry={entry} onUndo={() => onUndo(entry)} />,
    [onUndo],
  );
  return (
    <CardList
      hasFooter
      sections={[{ key: 'returns', rows: returns }]}
      getRowKey={({ itemId }) => itemId}
      renderRow={renderRow}
    />
  );
}
