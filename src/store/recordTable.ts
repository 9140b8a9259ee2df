export interface Identified {
  id: string;
}

/** A lookup that a table keeps up to date. `previous` is absent on an insert and `next` on a removal. */
export interface TableIndex<Row> {
  update(previous: Row | undefined, next: Row | undefined): void;
}

/** Records of one type by id. */
export class RecordTable<Row extends Identified> {
  private readonly rowsById = new Map<string, Row>();
  private cachedRows: readonly Row[] | null = null;

  constructor(private readonly indexes: TableIndex<Row>[] = []) {}

  get(id: string): Row | undefined {
    return this.rowsById.get(id);
  }

  getAll(): readonly Row[] {
    this.cachedRows ??= Array.from(this.rowsById.values());
    return this.cachedRows;
  }

  save(row: Row): void {
    const previous = this.rowsById.get(row.id);
    this.rowsById.set(row.id, row);
    this.updateIndexes(previous, row);
  }

  remove(id: string): void {
    const previous = this.rowsById.get(id);
    if (!previous) return;
    this.rowsById.delete(id);
    this.updateIndexes(previous, undefined);
  }

  private updateIndexes(previous: Row | undefined, next: Row | undefined): void {
    this.cachedRows = null;
    for (const index of this.indexes) index.update(previous, next);
  }
}
