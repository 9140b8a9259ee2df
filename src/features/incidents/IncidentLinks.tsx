import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getItemSubtitle } from '../../domain/itemText';
import type { Incident } from '../../domain/records';
import { IconTile } from '../../shared/components/IconTile';
import { ItemIconTile } from '../../shared/components/ItemIconTile';
import { ListRow } from '../../shared/components/ListRow';
import { RowGroup } from '../../shared/components/RowGroup';
import { useFormat } from '../../shared/i18n/useFormat';
import { useRecords } from '../../sync/hooks';
import { useDescribeAuthor } from '../../sync/useDescribeAuthor';

/** The incident's item, event and maintenance order, as far as it has them. */
export function IncidentLinks({ incident }: { incident: Incident }): ReactElement | null {
  const { id, itemId, eventId } = incident;
  const { t } = useTranslation(['incidents', 'maintenance', 'common']);
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const describeAuthor = useDescribeAuthor();
  const item = useRecords((view) => itemId && view.getItem(itemId), [itemId]);
  const event = useRecords((view) => eventId && view.getEvent(eventId), [eventId]);
  const order = useRecords(
    (view) => (item ? view.getItemOrders(item.id).find(({ incidentId }) => incidentId === id) : undefined),
    [item, id],
  );

  if (!item && !event) return null;
  return (
    <RowGroup>
      {item && (
        <ListRow
          left={<ItemIconTile item={item} />}
          title={item.name}
          subtitle={getItemSubtitle(item, t(`common:itemStatus.${item.status}`))}
          hasChevron
          onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
        />
      )}
      {event && (
        <ListRow
          left={<IconTile icon="calendar-blank-outline" />}
          title={event.name}
          subtitle={formatDateTime(event.startAt)}
          hasChevron
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        />
      )}
      {order?.status === 'open' && (
        <ListRow
          left={<IconTile icon="wrench-outline" tone="warning" />}
          title={t('detail.sentToMaintenance')}
          subtitle={t('detail.orderOpen')}
          hasChevron
          onPress={() => navigation.navigate('MaintenanceReturn', { itemId: order.itemId })}
        />
      )}
      {order?.result && order.closedAt && (
        <ListRow
          left={<IconTile icon="wrench-outline" tone={order.result === 'repaired' ? 'success' : 'neutral'} />}
          title={t(`maintenance:result.${order.result}`)}
          subtitle={describeAuthor(order.closedBy, order.closedAt)}
        />
      )}
    </RowGroup>
  );
}
