import { findOpenJobs } from '../jobs';
import type { IncidentInput, Item, ItemStatus, MaintenanceOrder, MaintenanceOrderInput } from '../records';
import type { ChangeBuffer } from './changeBuffer';
import { isLatestRecord, setStatusIfLatest } from './statusChanges';

export function applyIncident(buffer: ChangeBuffer, input: IncidentInput, userId: string): void {
  if (buffer.view.getIncident(input.id)) return;

  const item = input.itemId ? buffer.getItem(input.itemId) : undefined;
  buffer.incidents.set(input.id, {
    id: input.id,
    itemId: item?.id ?? input.itemId ?? null,
    eventId: input.eventId ?? null,
    category: input.category,
    description: input.description,
    photoIds: input.photoIds ?? [],
    photoUris: [],
    createdBy: userId,
    at: input.at,
    sendToMaintenance: input.sendToMaintenance ?? false,
    neverReturned: input.neverReturned ?? false,
  });

  if (!item || input.category !== 'loss') return;
  const line = input.neverReturned && input.eventId ? buffer.getLine(input.eventId, item.id) : undefined;
  if (line?.stage !== 'returned') setStatusIfLatest(buffer, item, 'lost', input.at);
}

/** The status that the item's latest record gives, which `in_maintenance` was hiding. */
function inferUnblockedStatus(buffer: ChangeBuffer, item: Item): ItemStatus {
  const isLost = buffer.view
    .getItemIncidents(item.id)
    .some((incident) => incident.category === 'loss' && incident.at === item.statusChangedAt);
  if (isLost) return 'lost';
  return findOpenJobs(buffer, item.id).length > 0 ? 'out' : 'in_stock';
}

function applyOrderToItem(buffer: ChangeBuffer, item: Item, order: MaintenanceOrder): void {
  const isRepairLatest =
    order.result === 'repaired' && order.closedAt !== null && isLatestRecord(item, order.closedAt);

  let status: ItemStatus;
  if (item.status === 'written_off' || order.result === 'written_off') status = 'written_off';
  else if (buffer.getItemOrders(item.id).some((other) => other.status === 'open')) status = 'in_maintenance';
  else status = isRepairLatest ? 'in_stock' : inferUnblockedStatus(buffer, item);

  buffer.items.set(item.id, {
    ...item,
    status,
    statusChangedAt: isRepairLatest ? order.closedAt : item.statusChangedAt,
  });
}

export function applyOrder(buffer: ChangeBuffer, input: MaintenanceOrderInput, userId: string): void {
  const storedOrder = buffer.orders.get(input.id) ?? buffer.view.getOrder(input.id);
  if (storedOrder?.status === 'closed') return;

  const openOrder: MaintenanceOrder = storedOrder ?? {
    id: input.id,
    itemId: buffer.resolveItemId(input.itemId),
    incidentId: input.incidentId ?? null,
    openedAt: input.openedAt,
    closedAt: null,
    closedBy: null,
    result: null,
    status: 'open',
  };
  const { closedAt, result } = input;
  const order: MaintenanceOrder =
    closedAt && result ? { ...openOrder, closedAt, closedBy: userId, result, status: 'closed' } : openOrder;
  buffer.orders.set(order.id, order);

  const item = buffer.getItem(order.itemId);
  if (item) applyOrderToItem(buffer, item, order);
}
