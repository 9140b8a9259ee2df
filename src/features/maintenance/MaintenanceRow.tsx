import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getItemSubtitle } from '../../domain/itemText';
import type { ItemInMaintenance } from '../../domain/maintenance';
import { Chip } from '../../shared/components/Chip';
import { ItemIconTile } from '../../shared/components/ItemIconTile';
import { ListRow } from '../../shared/components/ListRow';
import { joinLines } from '../../shared/utils/joinText';
import { useRecords } from '../../sync/hooks';

const LONG_WAIT_DAYS = 7;

export function MaintenanceRow({ entry, nowMs }: { entry: ItemInMaintenance; nowMs: number }): ReactElement {
  const { item, orders, openedAt } = entry;
  const { t } = useTranslation('maintenance');
  const navigation = useNavigation();
  const descriptions = useRecords(
    (view) => orders.map(({ incidentId }) => incidentId && view.getIncident(incidentId)?.description),
    [orders],
  );
  const ageDays = differenceInCalendarDays(nowMs, openedAt);
  const detail = orders.length > 1 ? t('list.orderCount', { count: orders.length }) : item.category;

  return (
    <ListRow
      left={<ItemIconTile item={item} tone="warning" />}
      title={item.name}
      subtitle={joinLines([getItemSubtitle(item, detail), ...descriptions])}
      subtitleLines={3}
      right={
        <Chip
          tone={ageDays >= LONG_WAIT_DAYS ? 'warning' : 'neutral'}
          label={ageDays > 0 ? t('list.age', { count: ageDays }) : t('list.today')}
        />
      }
      onPress={() => navigation.navigate('MaintenanceReturn', { itemId: item.id })}
    />
  );
}
