import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayCode } from '../../domain/codes';
import { groupMovementItems } from '../../domain/dispatchLists';
import { getItemSubtitle } from '../../domain/itemText';
import { isReturnedOnMovement } from '../../domain/jobs';
import type { Item, Movement } from '../../domain/records';
import { CardList } from '../../shared/components/CardList';
import { Icon } from '../../shared/components/Icon';
import { ItemIconTile } from '../../shared/components/ItemIconTile';
import { ItemStatusChip } from '../../shared/components/ItemStatusChip';
import { ListRow } from '../../shared/components/ListRow';
import { useRecords } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';

interface DispatchItemListProps {
  movement: Movement;
  header: ReactNode;
  /** Gives each item that is still out a button, in place of the link to Item detail. */
  onReturnByHand?: (itemId: string) => Promise<void>;
}

export function DispatchItemList({ movement, header, onReturnByHand }: DispatchItemListProps): ReactElement {
  const { t } = useTranslation('movements');
  const navigation = useNavigation();
  const session = useSession();
  const { outItems, returnedItems } = useRecords((view) => groupMovementItems(view, movement), [movement]);

  function renderRow(item: Item): ReactElement {
    const isReturned = isReturnedOnMovement(movement, item.id);
    const content = {
      testID: `${isReturned ? 'returned' : 'out'}-${getDisplayCode(item) ?? item.id}`,
      left: <ItemIconTile item={item} tone={isReturned ? 'success' : undefined} />,
      title: item.name,
      subtitle: getItemSubtitle(item),
    };
    if (!isReturned && onReturnByHand) {
      const action = { label: t('detail.returnByHand'), onPress: () => onReturnByHand(item.id) };
      return <ListRow {...content} action={action} />;
    }
    return (
      <ListRow
        {...content}
        right={
          isReturned ? <Icon name="check-circle" color="success" /> : <ItemStatusChip status={item.status} />
        }
        onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      />
    );
  }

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
