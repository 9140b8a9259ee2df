import type { CodeRead } from '../shared/scanTypes';
import type { ActionContext, ActionPlan } from './action';
import { getItemRecordTimeMs, toTimestamp } from './action';
import { findItemByRead } from './codes';
import { compareText } from './itemOrder';
import type { Item, MaintenanceOrder, MaintenanceOrderInput, OrderResult } from './records';
import type { RecordView } from './recordView';

export interface ItemInMaintenance {
  item: Item;
  /** Oldest first. */
  orders: MaintenanceOrder[];
  openedAt: string;
}

export type MaintenanceReadEvaluation =
  { kind: 'accepted' } | { kind: 'unknown' } | { kind: 'otherItem'; scannedItem: Item };

/** Each item with an open order once, the longest waiting first. */
export function listItemsInMaintenance(view: RecordView): ItemInMaintenance[] {
  const openOrders = view
    .getOrders()
    .filter((order) => order.status === 'open')
    .sort((left, right) => compareText(left.openedAt, right.openedAt));
  const entriesByItemId = new Map<string, ItemInMaintenance>();
  for (const order of openOrders) {
    const item = view.getItem(order.itemId);
    if (!item) continue;
    const entry = entriesByItemId.get(item.id) ?? { item, orders: [], openedAt: order.openedAt };
    entry.orders.push(order);
    entriesByItemId.set(item.id, entry);
  }
  return Array.from(entriesByItemId.values());
}

export function evaluateMaintenanceRead(
  view: RecordView,
  itemId: string,
  read: CodeRead,
): MaintenanceReadEvaluation {
  const scannedItem = findItemByRead(view, read);
  if (!scannedItem) return { kind: 'unknown' };
  return scannedItem.id === view.getItem(itemId)?.id
    ? { kind: 'accepted' }
    : { kind: 'otherItem', scannedItem };
}

/** Closes those of `orderIds` that are still open, and returns their count. An order opened since stays open. */
export function planCloseOrders(
  context: ActionContext,
  orderIds: readonly string[],
  result: OrderResult,
): ActionPlan<number> {
  const maintenanceOrders = orderIds.flatMap((orderId): MaintenanceOrderInput[] => {
    const order = context.view.getOrder(orderId);
    const item = order && context.view.getItem(order.itemId);
    if (order?.status !== 'open' || !item) return [];
    const { id, incidentId, openedAt } = order;
    const closedAtMs = Math.max(getItemRecordTimeMs(context.nowMs, item), Date.parse(openedAt));
    return [{ id, itemId: item.id, incidentId, openedAt, closedAt: toTimestamp(closedAtMs), result }];
  });
  return {
    records: maintenanceOrders.length > 0 ? { maintenanceOrders } : null,
    result: maintenanceOrders.length,
  };
}
