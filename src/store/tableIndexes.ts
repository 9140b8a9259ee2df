import type { Item, PickLine } from '../domain/records';
import type { Identified, TableIndex } from './recordTable';

export const NO_ROWS: readonly never[] = [];

type GroupKeys = string | readonly string[] | null;

/** Rows by a foreign key. A change copies the row's groups, so it suits groups of up to a few hundred. */
export class GroupIndex<Row extends Identified> implements TableIndex<Row> {
  private readonly groups = new Map<string, readonly Row[]>();

  constructor(private readonly getKeys: (row: Row) => GroupKeys) {}

  get(key: string): readonly Row[] {
    return this.groups.get(key) ?? NO_ROWS;
  }

  update(previous: Row | undefined, next: Row | undefined): void {
    const previousKeys = previous ? this.getKeys(previous) : null;
    const nextKeys = next ? this.getKeys(next) : null;
    if (next && previousKeys === nextKeys) {
      this.forEachKey(nextKeys, next, this.replaceInGroup);
      return;
    }
    if (previous) this.forEachKey(previousKeys, previous, this.removeFromGroup);
    if (next) this.forEachKey(nextKeys, next, this.addToGroup);
  }

  private forEachKey(keys: GroupKeys, row: Row, callback: (key: string, row: Row) => void): void {
    if (typeof keys === 'string') callback(keys, row);
    else keys?.forEach((key) => callback(key, row));
  }

  private readonly addToGroup = (key: string, row: Row): void => {
    this.groups.set(key, this.groups.get(key)?.concat(row) ?? [row]);
  };

  private readonly replaceInGroup = (key: string, row: Row): void => {
    this.groups.set(
      key,
      this.get(key).map((member) => (member.id === row.id ? row : member)),
    );
  };

  private readonly removeFromGroup = (key: string, row: Row): void => {
    const group = this.get(key).filter((member) => member.id !== row.id);
    if (group.length > 0) this.groups.set(key, group);
    else this.groups.delete(key);
  };
}

interface EventLines {
  linesByItemId: Map<string, PickLine>;
  cachedLines: readonly PickLine[] | null;
}

/** Lines by event and item. A change costs the same however many lines the event has. */
export class EventLineIndex implements TableIndex<PickLine> {
  private readonly events = new Map<string, EventLines>();

  get(eventId: string, itemId: string): PickLine | undefined {
    return this.events.get(eventId)?.linesByItemId.get(itemId);
  }

  getAll(eventId: string): readonly PickLine[] {
    const event = this.events.get(eventId);
    if (!event) return NO_ROWS;
    event.cachedLines ??= Array.from(event.linesByItemId.values());
    return event.cachedLines;
  }

  update(previous: PickLine | undefined, next: PickLine | undefined): void {
    const line = next ?? previous;
    if (!line) return;

    let event = this.events.get(line.eventId);
    if (!event) {
      event = { linesByItemId: new Map(), cachedLines: null };
      this.events.set(line.eventId, event);
    }
    event.cachedLines = null;
    if (next) event.linesByItemId.set(line.itemId, next);
    else event.linesByItemId.delete(line.itemId);
    if (event.linesByItemId.size === 0) this.events.delete(line.eventId);
  }
}

/** Items by code, across the three code types. A merged item owns no code. */
export class CodeIndex implements TableIndex<Item> {
  private readonly itemsByCode = new Map<string, Item>();

  /** Holds only QR codes with a lower-case letter: `itemsByCode` already has all others in upper case. */
  private readonly itemsByUpperCaseCode = new GroupIndex<Item>(({ qrCode, mergedIntoId }) => {
    const upperCaseCode = qrCode?.toUpperCase() ?? null;
    return mergedIntoId === null && upperCaseCode !== qrCode ? upperCaseCode : null;
  });

  get(code: string): Item | undefined {
    return this.itemsByCode.get(code);
  }

  getIgnoringCase(code: string): readonly Item[] {
    const upperCaseCode = code.toUpperCase();
    const item = this.itemsByCode.get(upperCaseCode);
    const items = this.itemsByUpperCaseCode.get(upperCaseCode);
    return item && !items.includes(item) ? [item, ...items] : items;
  }

  update(previous: Item | undefined, next: Item | undefined): void {
    this.itemsByUpperCaseCode.update(previous, next);
    if (previous) {
      for (const code of [previous.qrCode, previous.nfcUid, previous.rfidEpc]) {
        // A pull can deliver the code's new owner before its previous one.
        if (code !== null && this.itemsByCode.get(code) === previous) this.itemsByCode.delete(code);
      }
    }
    if (next && next.mergedIntoId === null) {
      if (next.qrCode !== null) this.itemsByCode.set(next.qrCode, next);
      if (next.nfcUid !== null) this.itemsByCode.set(next.nfcUid, next);
      if (next.rfidEpc !== null) this.itemsByCode.set(next.rfidEpc, next);
    }
  }
}
