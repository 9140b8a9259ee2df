import { applyOperation } from '../domain/applyOperation';
import type { Operation, RecordChanges } from '../domain/records';
import type { RecordView } from '../domain/recordView';
import type { ConfirmedRecords, PullPosition } from './confirmedRecords';
import { RecordIndex } from './recordIndex';

/** The confirmed records with the outbox applied on top. */
export interface Replica {
  readonly view: RecordView;
  applyOperations(operations: Operation[]): void;
  /** Leaves only the confirmed records in the view, at a cost in proportion to the outbox. */
  rollBackOperations(): void;
  /** Call it between `rollBackOperations` and `applyOperations`. */
  applyConfirmedChanges(changes: RecordChanges): void;
  save(position: PullPosition): Promise<void>;
}

/** `index` holds the same records as `confirmed`. */
export function createReplica(confirmed: ConfirmedRecords, index = new RecordIndex()): Replica {
  const rollbacks: RecordChanges[] = [];
  void index.backlog.flushInBackground();

  return {
    view: index,
    applyOperations(operations) {
      for (const operation of operations) {
        const changes = applyOperation(index, operation);
        rollbacks.push(index.invertChanges(changes));
        index.applyChanges(changes);
      }
    },
    rollBackOperations() {
      for (const rollback of rollbacks.splice(0).reverse()) index.applyChanges(rollback);
    },
    applyConfirmedChanges(changes) {
      index.applyChanges(changes);
      index.backlog.runInOrder(() => confirmed.applyChanges(changes));
    },
    async save(position) {
      await index.backlog.flushInBackground();
      await confirmed.save(position);
    },
  };
}
