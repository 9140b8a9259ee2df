import type { CheckStage } from '../shared/scanTypes';
import { compareText, mergeSorted, sortByItemName } from './itemOrder';
import type { Item, PickLine } from './records';
import type { RecordView } from './recordView';
import { hasReachedStage } from './stages';

/** Keeps its identity while its line and item are unchanged, so a memoised row does not render again. */
export interface LineEntry {
  line: PickLine;
  item: Item;
}

/** An event's lines in both display orders. */
export interface OrderedLines {
  /** Cases come first, because one scan of a case checks many lines. */
  byName: readonly LineEntry[];
  /** Most recently updated first. */
  byRecency: readonly LineEntry[];
}

export type LineGroupName = 'pending' | 'checked' | 'returned';

export type LineGroups = Record<LineGroupName, LineEntry[]>;

function compareRecency(left: LineEntry, right: LineEntry): number {
  return compareText(right.line.updatedAt, left.line.updatedAt);
}

export function orderLines(view: RecordView, eventId: string): OrderedLines {
  const entries: LineEntry[] = [];
  for (const line of view.getEventLines(eventId)) {
    // A later page of a pull can still bring the item.
    const item = view.getItem(line.itemId);
    if (item) entries.push({ line, item });
  }
  const sortedEntries = sortByItemName(entries, ({ item }) => item);
  const byName = [
    ...sortedEntries.filter(({ item }) => item.isCase),
    ...sortedEntries.filter(({ item }) => !item.isCase),
  ];
  return { byName, byRecency: [...byName].sort(compareRecency) };
}

/**
 * Brings `previous` up to date in one pass, and returns it when nothing changed.
 * Sorts the whole list only after a line was added, removed or renamed.
 */
export function updateOrderedLines(view: RecordView, eventId: string, previous: OrderedLines): OrderedLines {
  if (view.getEventLines(eventId).length !== previous.byName.length) return orderLines(view, eventId);

  const byName: LineEntry[] = [];
  const replacements = new Map<LineEntry, LineEntry>();
  for (const entry of previous.byName) {
    const line = view.getLine(eventId, entry.line.itemId);
    const item = view.getItem(entry.line.itemId);
    if (!line || item?.name !== entry.item.name || item.isCase !== entry.item.isCase)
      return orderLines(view, eventId);

    const currentEntry = line === entry.line && item === entry.item ? entry : { line, item };
    if (currentEntry !== entry) replacements.set(entry, currentEntry);
    byName.push(currentEntry);
  }
  if (replacements.size === 0) return previous;

  const changedEntries = Array.from(replacements.values()).sort(compareRecency);
  const unchangedEntries = previous.byRecency.filter((entry) => !replacements.has(entry));
  return { byName, byRecency: mergeSorted(changedEntries, unchangedEntries, compareRecency) };
}

export function getLineGroupName(line: PickLine, stage: CheckStage): LineGroupName {
  if (line.stage === 'returned') return 'returned';
  return hasReachedStage(line.stage, stage) ? 'checked' : 'pending';
}

/** Pending is in name order, with lines that never left last on Return. The other groups are newest first. */
export function groupLines({ byName, byRecency }: OrderedLines, stage: CheckStage): LineGroups {
  const groups: LineGroups = { pending: [], checked: [], returned: [] };
  const notDispatched: LineEntry[] = [];
  for (const entry of byName) {
    if (hasReachedStage(entry.line.stage, stage)) continue;
    (stage === 'return' && entry.line.stage !== 'loaded' ? notDispatched : groups.pending).push(entry);
  }
  for (const entry of byRecency) {
    const groupName = getLineGroupName(entry.line, stage);
    if (groupName !== 'pending') groups[groupName].push(entry);
  }
  return { ...groups, pending: groups.pending.concat(notDispatched) };
}
