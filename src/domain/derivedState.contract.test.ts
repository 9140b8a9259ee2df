import contract from '../../contract/derivedState.json';
import { createEvent, createItem, createLine, createView } from '../../dev/testing/factories';
import type { RecordIndex } from '../store/recordIndex';
import { applyOperation } from './applyOperation';
import type { CrewMember, Operation, RecordChanges, UndoEntry, WireOperation } from './records';
import { createUndoEntry } from './undo';

type PushedOperation = Omit<WireOperation, 'id'> & { userId: string };

interface ContractCase {
  name: string;
  lineIds: string[];
  operations: PushedOperation[];
  expected: Partial<Record<'items' | 'lines' | 'movements' | 'orders' | 'attendance', { id: string }[]>> & {
    removedLineIds?: string[];
  };
}

// TypeScript widens the enum values of a JSON import to `string`.
const cases = contract.cases as ContractCase[];
const users = contract.users as Omit<CrewMember, 'name'>[];

function createInitialView(lineIds: string[]): RecordIndex {
  return createView({
    crew: users.map((user) => ({ ...user, name: user.id })),
    events: contract.events.map((event) => createEvent(event)),
    items: contract.items.map((item) => createItem(item)),
    lines: lineIds.map((id) => id.split(':')).map(([eventId, itemId]) => createLine({ eventId, itemId })),
  });
}

/** Applies the operations, adding the undo data that a phone keeps for its own scans. */
function applyPushedOperations(view: RecordIndex, pushedOperations: PushedOperation[]): Operation[] {
  const undoEntriesByScanId = new Map<string, UndoEntry>();
  return pushedOperations.map((pushed, index) => {
    for (const scan of pushed.scanEvents ?? []) {
      const itemScans = pushed.scanEvents!.filter(({ itemId }) => itemId === scan.itemId);
      const swap = pushed.pickLines?.find((line) => line.replacesItemId);
      const replacedLine = swap && view.getLine(swap.eventId, swap.replacesItemId!);
      undoEntriesByScanId.set(
        scan.id,
        createUndoEntry(view, view.getItem(scan.itemId)!, itemScans, replacedLine),
      );
    }
    const operation: Operation = {
      ...pushed,
      id: `operation-${index}`,
      companyId: 'company-1',
      scanReversals: pushed.scanReversals?.map((reversal) => ({
        ...reversal,
        undo: undoEntriesByScanId.get(reversal.scanEventIds[0]!)!,
      })),
    };
    view.applyChanges(applyOperation(view, operation));
    return operation;
  });
}

function expectState(view: RecordIndex, { removedLineIds = [], ...records }: ContractCase['expected']) {
  const ids = Object.entries(records).map(([type, list]) => [type, list.map(({ id }) => id)]);
  // The inverse of a removal holds the stored records, merged items included.
  const readRecords = (removedIds: RecordChanges['removedIds']) =>
    view.invertChanges({ saved: {}, removedIds }).saved;

  expect(readRecords(Object.fromEntries(ids))).toMatchObject(records);
  expect(readRecords({ lines: removedLineIds }).lines).toEqual([]);
}

describe.each(cases)('$name', ({ lineIds, operations, expected }) => {
  it('derives the expected state', () => {
    const view = createInitialView(lineIds);

    applyPushedOperations(view, operations);

    expectState(view, expected);
  });

  it('keeps that state when the operations apply again', () => {
    const view = createInitialView(lineIds);
    const appliedOperations = applyPushedOperations(view, operations);

    appliedOperations.forEach((operation) => view.applyChanges(applyOperation(view, operation)));

    expectState(view, expected);
  });
});
