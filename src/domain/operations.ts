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

/** The weight of each item's lines, scans and reversals, in the order of the items' first records. */
function getItemWeights({ pickLines, scanEvents, scanReversals }: OperationRecords): Map<string, number> {
  const weights = new Map<string, number>();
  const addWeight = (itemId: string, weight: number): unknown =>
    weights.set(itemId, (weights.get(itemId) ?? 0) + weight);
  pickLines?.forEach((line) => addWeight(line.itemId, 1));
  scanEvents?.forEach((scan) => addWeight(scan.itemId, 1));
  scanReversals?.forEach((reversal) => addWeight(reversal.undo.itemId, RECORDS_PER_REVERSAL));
  return weights;
}

type ItemRecords = Required<Pick<OperationRecords, 'pickLines' | 'scanEvents' | 'scanReversals'>>;

function createItemRecords(): ItemRecords {
  return { pickLines: [], scanEvents: [], scanReversals: [] };
}

/**
 * Only lines, scans and reversals come in bulk. Those of one item stay together, so a swap or a move between
 * jobs applies whole. All other records go first, because scans refer to them.
 */
function splitRecords(records: OperationRecords): OperationRecords[] {
  if (getRecordWeight(records) <= MAX_RECORDS_PER_OPERATION) return [records];

  let part: OperationRecords & ItemRecords = { ...records, ...createItemRecords() };
  let partWeight = getRecordWeight(part);
  const parts = [part];
  const partsByItemId = new Map<string, ItemRecords>();
  getItemWeights(records).forEach((weight, itemId) => {
    if (partWeight + weight > MAX_RECORDS_PER_OPERATION) {
      part = createItemRecords();
      partWeight = 0;
      parts.push(part);
    }
    partWeight += weight;
    partsByItemId.set(itemId, part);
  });

  records.pickLines?.forEach((line) => partsByItemId.get(line.itemId)?.pickLines.push(line));
  records.scanEvents?.forEach((scan) => partsByItemId.get(scan.itemId)?.scanEvents.push(scan));
  records.scanReversals?.forEach((reversal) =>
    partsByItemId.get(reversal.undo.itemId)?.scanReversals.push(reversal),
  );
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
