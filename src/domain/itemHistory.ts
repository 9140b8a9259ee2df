import type { HistoryEntry } from '../shared/api/types';
import { getEventStatus } from './agenda';
import { compareText } from './itemOrder';
import { isBlockedStatus } from './itemStatus';
import { getMovementName, isReturnedOnMovement } from './jobs';
import type { Event, Item, PickLine } from './records';
import type { RecordView } from './recordView';

/** An entry from the server or from the synced records. `userName` is null for the office, absent when unknown. */
export interface ItemHistoryEntry
  extends Pick<HistoryEntry, 'kind' | 'id' | 'at'>, Partial<Omit<HistoryEntry, 'kind' | 'id' | 'at'>> {
  /** A dispatch that the item is back from. The synced records do not say when it came back. */
  isReturned?: boolean;
}

export interface UpcomingEvent {
  event: Event;
  line: PickLine;
}

const SCAN_STAGES = { picked: 'pick', loaded: 'load', returned: 'return' } as const;

function getUserName(view: RecordView, userId: string | null): string | undefined {
  return userId === null ? undefined : view.getCrewMember(userId)?.name;
}

function listJobEntries(view: RecordView, itemId: string): ItemHistoryEntry[] {
  const lineEntries = view.getItemLines(itemId).flatMap((line): ItemHistoryEntry[] => {
    if (line.stage === 'pending') return [];
    return [
      {
        kind: 'scan',
        id: line.id,
        at: line.updatedAt,
        userName: getUserName(view, line.updatedBy),
        stage: SCAN_STAGES[line.stage],
        eventId: line.eventId,
        jobName: view.getEvent(line.eventId)?.name,
      },
    ];
  });
  const movementEntries = view.getItemMovements(itemId).map((movement): ItemHistoryEntry => ({
    kind: 'scan',
    id: movement.id,
    at: movement.createdAt,
    userName: getUserName(view, movement.createdBy),
    stage: 'adhoc_out',
    movementId: movement.id,
    jobName: getMovementName(movement),
    isReturned: isReturnedOnMovement(movement, itemId),
  }));
  return [...lineEntries, ...movementEntries];
}

function listOrderEntries(view: RecordView, itemId: string): ItemHistoryEntry[] {
  return view.getItemOrders(itemId).flatMap(({ id, openedAt, closedAt, closedBy, result }) => {
    const entries: ItemHistoryEntry[] = [{ kind: 'order_opened', id, at: openedAt }];
    if (closedAt !== null) {
      entries.unshift({
        kind: 'order_closed',
        id,
        at: closedAt,
        userName: getUserName(view, closedBy),
        result,
      });
    }
    return entries;
  });
}

/** The history that the phone has without a connection, newest first. A line gives only its latest scan. */
export function listSyncedHistory(view: RecordView, itemId: string): ItemHistoryEntry[] {
  const incidentEntries = view
    .getItemIncidents(itemId)
    .map(({ id, at, createdBy, category, description }): ItemHistoryEntry => ({
      kind: 'incident',
      id,
      at,
      userName: getUserName(view, createdBy),
      category,
      description,
    }));
  return [...listOrderEntries(view, itemId), ...incidentEntries, ...listJobEntries(view, itemId)].sort(
    (left, right) => compareText(right.at, left.at),
  );
}

/** The events that are not over and that the item has yet to leave for, soonest first. */
export function listUpcomingEvents(view: RecordView, itemId: string, nowMs: number): UpcomingEvent[] {
  return view
    .getItemLines(itemId)
    .flatMap((line) => {
      const event = view.getEvent(line.eventId);
      const isWaiting = line.stage === 'pending' || line.stage === 'picked';
      return event && isWaiting && getEventStatus(event, nowMs) !== 'done' ? [{ event, line }] : [];
    })
    .sort((left, right) => compareText(left.event.startAt, right.event.startAt));
}

/** `statusChangedAt` follows scans and losses, so the statuses that come from an order take the order's time. */
export function getStatusStartTime(view: RecordView, item: Item): string | null {
  if (!isBlockedStatus(item.status)) return item.statusChangedAt;
  const orderTimes = view.getItemOrders(item.id).flatMap((order) => {
    if (item.status === 'in_maintenance') return order.status === 'open' ? order.openedAt : [];
    return order.result === 'written_off' ? (order.closedAt ?? []) : [];
  });
  return orderTimes.sort(compareText)[0] ?? null;
}
