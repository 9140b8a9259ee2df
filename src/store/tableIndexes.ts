import type { Item, PickLine } from '../domain/records';
import type { Identified, TableIndex } from './recordTable';

export const NO_ROWS: readonly never[] = [];

type GroupKeys = string | readonly string[] | null;

function areKeysEqual(left: GroupKeys, right: GroupKeys): boolean {
  if (left === right) return true;
  if (typeof left === 'string' || typeof right === 'string' || !left || !right) return false;
  return left.length === right.length && left.every((key, index) => key === right[index]);
}

/**
 * Row ids by a foreign key. A change that keeps the row's keys costs nothing. Any other copies the row's groups,
 * so the index suits groups of up to a few hundred.
 */
export class GroupIndex<Row extends Identified> implements TableIndex<Row> {
  private readonly groups = new Map<string, readonly string[]>();

  constructor(private readonly getKeys: (row: Row) => GroupKeys) {}

  getIds(key: string): readonly string[] {
    return this.groups.get(key) ?? NO_ROWS;
  }

  update(previous: Row | undefined, next: Row | undefined): void {
    const previousKeys = previous ? this.getKeys(previous) : null;
    const nextKeys = next ? this.getKeys(next) : null;
    if (areKeysEqual(previousKeys, nextKeys)) return;
    if (previous) this.forEachKey(previousKeys, previous.id, this.removeFromGroup);
    if (next) this.forEachKey(nextKeys, next.id, this.addToGroup);
  }

  private forEachKey(keys: GroupKeys, id: string, callback: (key: string, id: string) => void): void {
    if (typeof keys === 'string') callback(keys, id);
    else keys?.forEach((key) => callback(key, id));
  }

  private readonly addToGroup = (key: string, id: string): void => {
    this.groups.set(key, this.groups.get(key)?.concat(id) ?? [id]);
  };

  private readonly removeFromGroup = (key: string, id: string): void => {
    const group = this.getIds(key).filter((memberId) => memberId !== id);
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

function hasSameCodes(left: Item, right: Item | undefined): boolean {
  return (
    left.qrCode === right?.qrCode &&
    left.nfcUid === right.nfcUid &&
    left.rfidEpc === right.rfidEpc &&
    left.mergedIntoId === right.mergedIntoId
  );
}

/** Item ids by code, across the three code types. A merged item owns no code. */
export class CodeIndex implements TableIndex<Item> {
  private readonly idsByCode = new Map<string, string>();

  /** Holds only QR codes with a lower-case letter: `idsByCode` already has all others in upper case. */
  private readonly idsByUpperCaseCode = new GroupIndex<Item>(({ qrCode, mergedIntoId }) => {
    const upperCaseCode = qrCode?.toUpperCase() ?? null;
    return mergedIntoId === null && upperCaseCode !== qrCode ? upperCaseCode : null;
  });

  getId(code: string): string | undefined {
    return this.idsByCode.get(code);
  }

  getIdsIgnoringCase(code: string): readonly string[] {
    const upperCaseCode = code.toUpperCase();
    const id = this.idsByCode.get(upperCaseCode);
    const ids = this.idsByUpperCaseCode.getIds(upperCaseCode);
    return id !== undefined && !ids.includes(id) ? [id, ...ids] : ids;
  }

  update(previous: Item | undefined, next: Item | undefined): void {
    this.idsByUpperCaseCode.update(previous, next);
    if (previous && !hasSameCodes(previous, next)) {
      for (const code of [previous.qrCode, previous.nfcUid, previous.rfidEpc]) {
        // A pull can deliver the code's new owner before its previous one.
        if (code !== null && this.idsByCode.get(code) === previous.id) this.idsByCode.delete(code);
      }
    }
    if (next && next.mergedIntoId === null) {
      if (next.qrCode !== null) this.idsByCode.set(next.qrCode, next.id);
      if (next.nfcUid !== null) this.idsByCode.set(next.nfcUid, next.id);
      if (next.rfidEpc !== null) this.idsByCode.set(next.rfidEpc, next.id);
    }
  }
}
