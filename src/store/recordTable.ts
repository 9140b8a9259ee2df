import type { Backlog } from './backlog';

export interface Identified {
  id: string;
}

/** A lookup that a table keeps up to date. `previous` is absent on an insert and `next` on a removal. */
export interface TableIndex<Row> {
  update(previous: Row | undefined, next: Row | undefined): void;
}

interface TableIndexes<Row> {
  /** Complete as soon as the table is loaded. */
  immediate?: TableIndex<Row>[];
  /** Complete only after `Backlog.flush`. */
  deferred?: TableIndex<Row>[];
}

/** Records of one type by id. */
export class RecordTable<Row extends Identified> {
  private readonly rows: Row[] = [];
  private readonly rowIndexesById = new Map<string, number>();
  private cachedRows: readonly Row[] | null = null;

  constructor(
    private readonly backlog: Backlog,
    private readonly indexes: TableIndexes<Row> = {},
  ) {}

  get(id: string): Row | undefined {
    const rowIndex = this.rowIndexesById.get(id);
    return rowIndex === undefined ? undefined : this.rows[rowIndex];
  }

  getMany(ids: readonly string[]): Row[] {
    const rows: Row[] = [];
    for (const id of ids) {
      const row = this.get(id);
      if (row) rows.push(row);
    }
    return rows;
  }

  getAll(): readonly Row[] {
    this.cachedRows ??= this.rows.slice();
    return this.cachedRows;
  }

  /** Inserts the rows whose ids are new, and leaves the deferred indexes to the backlog. */
  load(rows: readonly Row[]): void {
    const previousCount = this.rows.length;
    for (const row of rows) if (!this.rowIndexesById.has(row.id)) this.append(row);
    const newRows = this.rows.slice(previousCount);
    this.cachedRows = null;
    const addRows = (index: TableIndex<Row>): void => newRows.forEach((row) => index.update(undefined, row));
    this.indexes.immediate?.forEach(addRows);
    this.backlog.defer(() => this.indexes.deferred?.forEach(addRows));
  }

  save(row: Row): void {
    const rowIndex = this.rowIndexesById.get(row.id);
    const previous = rowIndex === undefined ? undefined : this.rows[rowIndex];
    if (rowIndex === undefined) this.append(row);
    else this.rows[rowIndex] = row;
    this.updateIndexes(previous, row);
  }

  remove(id: string): void {
    const rowIndex = this.rowIndexesById.get(id);
    if (rowIndex === undefined) return;
    const previous = this.rows[rowIndex];
    this.rowIndexesById.delete(id);
    // The last row fills the gap.
    const lastRow = this.rows.pop();
    if (lastRow && lastRow !== previous) {
      this.rows[rowIndex] = lastRow;
      this.rowIndexesById.set(lastRow.id, rowIndex);
    }
    this.updateIndexes(previous, undefined);
  }

  private append(row: Row): void {
    this.rowIndexesById.set(row.id, this.rows.length);
    this.rows.push(row);
  }

  private updateIndexes(previous: Row | undefined, next: Row | undefined): void {
    this.cachedRows = null;
    const updateIndex = (index: TableIndex<Row>): void => index.update(previous, next);
    this.indexes.immediate?.forEach(updateIndex);
    this.backlog.runInOrder(() => this.indexes.deferred?.forEach(updateIndex));
  }
}
