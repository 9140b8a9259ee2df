import type { CheckStage } from '../shared/scanTypes';
import { compareItemNames, compareText, sortByItemName } from './itemOrder';
import type { Item, PickLine } from './records';
import type { RecordView } from './recordView';
import { hasReachedStage } from './stages';

export interface LineEntry {
  line: PickLine;
  item: Item;
}

export type LineGroupName = 'pending' | 'checked' | 'returned';

export type LineGroups = Record<LineGroupName, readonly LineEntry[]>;

/** Beyond this count of changed items, one sort is faster than an insertion for each. */
const MAX_INSERTION_COUNT = 64;

export function getLineGroupName(line: PickLine, stage: CheckStage): LineGroupName {
  if (line.stage === 'returned') return 'returned';
  return hasReachedStage(line.stage, stage) ? 'checked' : 'pending';
}

/** Cases come first, because one scan of a case checks many lines. On Return, lines that never left come last. */
function getPendingRank({ line, item }: LineEntry, stage: CheckStage): number {
  if (stage === 'return' && line.stage !== 'loaded') return 2;
  return item.isCase ? 0 : 1;
}

/** Pending is ordered by rank and the other groups newest first. Names break ties. */
function compareInGroup(
  left: LineEntry,
  right: LineEntry,
  groupName: LineGroupName,
  stage: CheckStage,
): number {
  return groupName === 'pending'
    ? getPendingRank(left, stage) - getPendingRank(right, stage)
    : compareText(right.line.updatedAt, left.line.updatedAt);
}

/** Absent without a line, and while a later page of a pull has yet to bring the item. */
function findEntry(view: RecordView, eventId: string, itemId: string): LineEntry | undefined {
  const line = view.getLine(eventId, itemId);
  const item = line && view.getItem(itemId);
  return item && { line, item };
}

function sortIntoGroups(entries: readonly LineEntry[], stage: CheckStage): LineGroups {
  const entriesByName = sortByItemName(entries, ({ item }) => item);
  const createGroup = (groupName: LineGroupName): LineEntry[] =>
    entriesByName
      .filter(({ line }) => getLineGroupName(line, stage) === groupName)
      .sort((left, right) => compareInGroup(left, right, groupName, stage));
  return {
    pending: createGroup('pending'),
    checked: createGroup('checked'),
    returned: createGroup('returned'),
  };
}

function removeEntry(groups: LineGroups, entry: LineEntry, stage: CheckStage): LineGroups {
  const groupName = getLineGroupName(entry.line, stage);
  const group = groups[groupName].slice();
  group.splice(group.indexOf(entry), 1);
  return { ...groups, [groupName]: group };
}

function insertEntry(groups: LineGroups, entry: LineEntry, stage: CheckStage): LineGroups {
  const groupName = getLineGroupName(entry.line, stage);
  const group = groups[groupName].slice();
  let low = 0;
  let high = group.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const other = group[middle] ?? entry;
    const order = compareInGroup(other, entry, groupName, stage) || compareItemNames(other.item, entry.item);
    if (order < 0) low = middle + 1;
    else high = middle;
  }
  group.splice(low, 0, entry);
  return { ...groups, [groupName]: group };
}

/**
 * Returns a selector for one tab's groups. Its first call sorts the event's lines. Later calls move only the
 * changed entries and keep the identity of all others, so a scan sorts nothing and renders one row.
 */
export function createLineGroupSelector(
  eventId: string,
  stage: CheckStage,
): (view: RecordView) => LineGroups {
  const entriesByItemId = new Map<string, LineEntry>();
  let groups: LineGroups = { pending: [], checked: [], returned: [] };
  let source: { view: RecordView; revision: number } | null = null;

  function rebuildGroups(view: RecordView): void {
    entriesByItemId.clear();
    for (const { itemId } of view.getEventLines(eventId)) {
      const entry = findEntry(view, eventId, itemId);
      if (entry) entriesByItemId.set(itemId, entry);
    }
    groups = sortIntoGroups(Array.from(entriesByItemId.values()), stage);
  }

  function updateEntry(view: RecordView, itemId: string): void {
    const previous = entriesByItemId.get(itemId);
    const entry = findEntry(view, eventId, itemId);
    if (previous?.line === entry?.line && previous?.item === entry?.item) return;

    if (previous) groups = removeEntry(groups, previous, stage);
    if (entry) {
      groups = insertEntry(groups, entry, stage);
      entriesByItemId.set(itemId, entry);
    } else {
      entriesByItemId.delete(itemId);
    }
  }

  return (view) => {
    const changedIds = source?.view === view ? view.getChangedItemIds(source.revision) : null;
    const uniqueIds = changedIds && new Set(changedIds);
    if (uniqueIds && uniqueIds.size <= MAX_INSERTION_COUNT)
      uniqueIds.forEach((itemId) => updateEntry(view, itemId));
    else rebuildGroups(view);
    source = { view, revision: view.getItemRevision() };
    return groups;
  };
}
