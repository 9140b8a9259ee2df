import type { Operation, OperationRecords, User, WireOperation } from './records';

const MAX_RECORDS_PER_OPERATION = 1000;

/** A stored reversal carries its undo data, and a stored operation must stay under 500 KB. */
const RECORDS_PER_REVERSAL = 4;

export function countRecords(records: OperationRecords): number {
  const lists = [
    records.items,
    records.codeAssignments,
    records.pickLines,
    records.movements,
    records.scanEvents,
    records.scanReversals,
    records.incidents,
    records.maintenanceOrders,
    records.attendance,
    records.punches,
  ];
  return lists.reduce((count, list) => count + (list?.length ?? 0), 0);
}

function getRecordWeight(records: OperationRecords): number {
  return countRecords(records) + (records.scanReversals?.length ?? 0) * (RECORDS_PER_REVERSAL - 1);
}

type ItemRecords = Required<Pick<OperationRecords, 'pickLines' | 'scanEvents' | 'scanReversals'>>;

function createItemRecords(): ItemRecords {
  return { pickLines: [], scanEvents: [], scanReversals: [] };
}

function groupByItem({
  pickLines = [],
  scanEvents = [],
  scanReversals = [],
}: OperationRecords): ItemRecords[] {
  const groups = new Map<string, ItemRecords>();
  const getGroup = (itemId: string): ItemRecords => {
    const group = groups.get(itemId) ?? createItemRecords();
    groups.set(itemId, group);
    return group;
  };
  pickLines.forEach((line) => getGroup(line.itemId).pickLines.push(line));
  scanEvents.forEach((scan) => getGroup(scan.itemId).scanEvents.push(scan));
  scanReversals.forEach((reversal) => getGroup(reversal.undo.itemId).scanReversals.push(reversal));
  return Array.from(groups.values());
}

/**
 * Only lines, scans and reversals come in bulk. Those of one item stay together, so a swap or a move between
 * jobs applies whole. All other records go first, because scans refer to them.
 */
function splitRecords(records: OperationRecords): OperationRecords[] {
  if (getRecordWeight(records) <= MAX_RECORDS_PER_OPERATION) return [records];

  let part: OperationRecords & ItemRecords = { ...records, ...createItemRecords() };
  const parts = [part];
  for (const group of groupByItem(records)) {
    if (getRecordWeight(part) + getRecordWeight(group) > MAX_RECORDS_PER_OPERATION) {
      part = createItemRecords();
      parts.push(part);
    }
    part.pickLines.push(...group.pickLines);
    part.scanEvents.push(...group.scanEvents);
    part.scanReversals.push(...group.scanReversals);
  }
  return parts;
}

/** Turns one action's records into operations, in the order in which they must apply. */
export function createOperations(records: OperationRecords, user: User, createId: () => string): Operation[] {
  return splitRecords(records).map((part) => ({
    ...part,
    id: createId(),
    userId: user.id,
    companyId: user.companyId,
  }));
}

export function toWireOperation({ userId, companyId, ...operation }: Operation): WireOperation {
  return { ...operation, scanReversals: operation.scanReversals?.map(({ undo, ...reversal }) => reversal) };
}
