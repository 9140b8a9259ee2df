import { getMovementName } from '../../domain/jobs';
import type { Operation, ScanStage } from '../../domain/records';
import type { RecordView } from '../../domain/recordView';
import type { AttentionEntry } from '../../store/outbox';

export type EntryAction =
  | ScanStage
  | 'addLine'
  | 'swap'
  | 'undo'
  | 'dispatch'
  | 'incident'
  | 'maintenance'
  | 'registerItem'
  | 'attachLabel'
  | 'attendance'
  | 'punchIn'
  | 'punchOut'
  | 'photo'
  | 'other';

export interface EntrySummary {
  action: EntryAction;
  /** The items or people that the action concerned. */
  names: string[];
  /** The event or the dispatch. */
  jobName: string | null;
  /** The text that the user typed or scanned, which they need to redo the action. */
  enteredText: string | null;
}

/** An operation also holds the records that its main record implies, so the order of the checks matters. */
function getAction(operation: Operation): EntryAction {
  if (operation.items?.length) return 'registerItem';
  if (operation.codeAssignments?.length) return 'attachLabel';
  if (operation.incidents?.length) return 'incident';
  if (operation.movements?.length) return 'dispatch';
  if (operation.scanReversals?.length) return 'undo';
  if (operation.maintenanceOrders?.length) return 'maintenance';
  if (operation.attendance?.length) return 'attendance';
  if (operation.pickLines?.[0]) return operation.pickLines[0].replacesItemId ? 'swap' : 'addLine';
  if (operation.punches?.[0]) return operation.punches[0].type === 'in' ? 'punchIn' : 'punchOut';
  // A "found" scan or a return from another job precedes the scan that the user made.
  return operation.scanEvents?.at(-1)?.stage ?? 'other';
}

function listSubjectNames(operation: Operation, view: RecordView): string[] {
  const { items = [], attendance = [], scanEvents = [], codeAssignments = [], incidents = [] } = operation;
  const { maintenanceOrders = [], scanReversals = [] } = operation;
  const itemRecords = [
    ...scanEvents,
    ...codeAssignments,
    ...incidents,
    ...maintenanceOrders,
    ...scanReversals.map(({ undo }) => undo),
  ];
  const itemIds = new Set(itemRecords.flatMap(({ itemId }) => itemId ?? []));
  return [
    ...items.map(({ name }) => name),
    ...[...itemIds].flatMap((itemId) => view.getItem(itemId)?.name ?? []),
    ...attendance.flatMap(({ userId }) => view.getCrewMember(userId)?.name ?? []),
  ];
}

function findJobName(operation: Operation, view: RecordView): string | null {
  const scan = operation.scanEvents?.at(-1);
  const movement =
    operation.movements?.[0] ?? (scan?.movementId ? view.getMovement(scan.movementId) : undefined);
  if (movement) return getMovementName(movement);
  const eventId = (scan ?? operation.incidents?.[0] ?? operation.attendance?.[0] ?? operation.punches?.[0])
    ?.eventId;
  return eventId ? (view.getEvent(eventId)?.name ?? null) : null;
}

export function summarizeEntry(entry: AttentionEntry, view: RecordView): EntrySummary {
  if (entry.kind === 'photo') {
    const incident = view.getIncident(entry.incidentId);
    const item = incident?.itemId ? view.getItem(incident.itemId) : undefined;
    return {
      action: 'photo',
      names: item ? [item.name] : [],
      jobName: null,
      enteredText: incident?.description ?? null,
    };
  }
  const { operation } = entry;
  return {
    action: getAction(operation),
    names: listSubjectNames(operation, view),
    jobName: findJobName(operation, view),
    enteredText: operation.incidents?.[0]?.description ?? operation.codeAssignments?.[0]?.code ?? null,
  };
}
