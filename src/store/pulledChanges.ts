import { millisecondsInDay } from 'date-fns/constants';

import { toTimestamp } from '../domain/action';
import { RECORD_TYPES, type Incident, type RecordChanges, type RecordSet } from '../domain/records';
import type { RecordView } from '../domain/recordView';
import type { Identified } from './recordTable';

const RETENTION_MS = 60 * millisecondsInDay;

const getIds = (records: readonly Identified[]): string[] => records.map((record) => record.id);

/** Turns the tombstones of `page` into removals. An event's tombstone also removes its lines and attendance. */
export function getPulledChanges(view: RecordView, page: RecordSet): RecordChanges {
  const removedEventIds = getIds(page.events.filter((event) => event.deleted));
  const removedEventIdSet = new Set(removedEventIds);
  const isEventKept = ({ eventId }: { eventId: string }): boolean => !removedEventIdSet.has(eventId);
  return {
    saved: {
      ...page,
      events: page.events.filter((event) => !event.deleted),
      lines: page.lines.filter((line) => !line.deleted && isEventKept(line)),
      attendance: page.attendance.filter(isEventKept),
      punches: page.punches.filter((punch) => !punch.deleted),
    },
    removedIds: {
      events: removedEventIds,
      lines: getIds([
        ...page.lines.filter((line) => line.deleted),
        ...removedEventIds.flatMap((eventId) => view.getEventLines(eventId)),
      ]),
      attendance: getIds(removedEventIds.flatMap((eventId) => view.getEventAttendance(eventId))),
      punches: getIds(page.punches.filter((punch) => punch.deleted)),
    },
  };
}

export interface ExpiredRecords {
  changes: RecordChanges;
  incidents: Incident[];
}

/** The records that a phone drops after 60 days. The server keeps them. */
export function findExpiredRecords(view: RecordView, nowMs: number): ExpiredRecords {
  const cutoff = toTimestamp(nowMs - RETENTION_MS);
  const isExpired = (time: string | null): boolean => time !== null && time < cutoff;
  const openOrders = view.getOrders().filter((order) => order.status === 'open');
  const openIncidentIds = new Set(openOrders.map((order) => order.incidentId));
  const incidents = view.getIncidents().filter(({ id, at }) => isExpired(at) && !openIncidentIds.has(id));
  return {
    incidents,
    changes: {
      saved: {},
      removedIds: {
        movements: getIds(view.getMovements().filter((movement) => isExpired(movement.closedAt))),
        orders: getIds(view.getOrders().filter((order) => isExpired(order.closedAt))),
        incidents: getIds(incidents),
        punches: getIds(view.getPunches().filter((punch) => isExpired(punch.at))),
      },
    },
  };
}

export function countChanges({ saved, removedIds }: RecordChanges): number {
  return RECORD_TYPES.reduce(
    (count, type) => count + (saved[type]?.length ?? 0) + (removedIds[type]?.length ?? 0),
    0,
  );
}
