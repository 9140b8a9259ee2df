import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayCode } from '../../domain/codes';
import { getItemSubtitle } from '../../domain/itemText';
import { isReturnedOnMovement } from '../../domain/jobs';
import type { Item } from '../../domain/records';
import { Icon } from '../../shared/components/Icon';
import { ItemIconTile } from '../../shared/components/ItemIconTile';
import { ItemStatusChip } from '../../shared/components/ItemStatusChip';
import { ListRow } from '../../shared/components/ListRow';
import { useRecord } from '../../sync/hooks';

interface DispatchItemRowProps {
  item: Item;
  movementId: string;
  onReturnByHand?: (itemId: string) => Promise<void>;
}

export function DispatchItemRow({ item, movementId, onReturnByHand }: DispatchItemRowProps): ReactElement {
  const { t } = useTranslation('movements');
  const navigation = useNavigation();
  const isReturned = useRecord((view) => {
    const movement = view.getMovement(movementId);
    return movement !== undefined && isReturnedOnMovement(movement, item.id);
  });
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
