import type { ReactElement } from 'react';

import { getItemSubtitle } from '../../domain/itemText';
import { findOpenJobs, getJobName } from '../../domain/jobs';
import type { Item } from '../../domain/records';
import { ItemIconTile } from '../../shared/components/ItemIconTile';
import { ItemStatusChip } from '../../shared/components/ItemStatusChip';
import { ListRow } from '../../shared/components/ListRow';
import { useSession } from '../../sync/SessionContext';

/** An item that is out names its job instead of its category. */
export function ItemRow({ item, onPress }: { item: Item; onPress: () => void }): ReactElement {
  const { view } = useSession();
  const [job] = item.status === 'out' ? findOpenJobs(view, item.id) : [];
  return (
    <ListRow
      left={<ItemIconTile item={item} />}
      title={item.name}
      subtitle={getItemSubtitle(item, job && getJobName(job))}
      right={<ItemStatusChip status={item.status} />}
      onPress={onPress}
    />
  );
}
