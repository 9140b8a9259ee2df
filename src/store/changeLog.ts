import type { TableIndex } from './recordTable';

const RETAINED_CHANGE_COUNT = 256;

/** The keys of the latest changes, so that a reader can update its result without a pass over every row. */
export class ChangeLog {
  private readonly keys: string[] = [];
  private droppedCount = 0;

  getRevision(): number {
    return this.droppedCount + this.keys.length;
  }

  /** Null when the log no longer reaches back to `revision`. */
  getKeysSince(revision: number): readonly string[] | null {
    return revision < this.droppedCount ? null : this.keys.slice(revision - this.droppedCount);
  }

  /** An index that logs the key of each row that its table changes. */
  createIndex<Row>(getKey: (row: Row) => string): TableIndex<Row> {
    return {
      update: (previous, next) => {
        const row = next ?? previous;
        if (row) this.append(getKey(row));
      },
    };
  }

  private append(key: string): void {
    if (this.keys.push(key) < 2 * RETAINED_CHANGE_COUNT) return;
    this.keys.splice(0, RETAINED_CHANGE_COUNT);
    this.droppedCount += RETAINED_CHANGE_COUNT;
  }
}
