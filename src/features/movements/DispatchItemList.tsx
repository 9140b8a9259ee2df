import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { groupMovementItems, sortItemIdsByName } from '../../domain/dispatchLists';
import type { Item, Movement } from '../../domain/records';
import { CardList } from '../../shared/components/CardList';
import { useRecords } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { DispatchItemRow } from './DispatchItemRow';

interface DispatchItemListProps {
  movement: Movement;
  header: ReactNode;
  /** Gives each item that is still out a button, in place of the link to Item detail. */
  onReturnByHand?: (itemId: string) => Promise<void>;
}

export function DispatchItemList({ movement, header, onReturnByHand }: DispatchItemListProps): ReactElement {
  const { t } = useTranslation('movements');
  const session = useSession();
  // A dispatch keeps its items, so a scan does not sort them again.
  const [itemIds] = useState(() => sortItemIdsByName(session.view, movement.itemIds));
  const { outItems, returnedItems } = useRecords(
    (view) => groupMovementItems(view, movement, itemIds),
    [movement, itemIds],
  );
  const renderRow = useCallback(
    (item: Item) => <DispatchItemRow item={item} movementId={movement.id} onReturnByHand={onReturnByHand} />,
    [movement.id, onReturnByHand],
  );

  return (
    <CardList
      hasFooter={movement.status === 'open' || onReturnByHand !== undefined}
      sections={[
        { key: 'out', title: t('detail.stillOut'), count: outItems.length, tone: 'warning', rows: outItems },
        {
          key: 'returned',
          title: t('detail.returned'),
          count: returnedItems.length,
          tone: 'success',
          rows: returnedItems,
        },
      ]}
      getRowKey={(item) => item.id}
      renderRow={renderRow}
      header={header}
      onRefresh={() => session.syncNow()}
    />
  );
}
