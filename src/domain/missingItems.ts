import type { ActionContext, ActionPlan } from './action';
import { getItemRecordTimeMs, toTimestamp } from './action';
import { compareText, sortByItemName } from './itemOrder';
import { isExpectedBack } from './jobs';
import type { LineEntry } from './lineGroups';
import { countStages } from './progress';
import type { Event, IncidentInput } from './records';
import type { RecordView } from './recordView';

export interface EventWithGearOut {
  event: Event;
  itemCount: number;
}

function listLoadedEntries(view: RecordView, eventId: string): LineEntry[] {
  const lines = view.getEventLines(eventId);
  if (countStages(lines).loaded === 0) return [];
  return lines.flatMap((line) => {
    const item = line.stage === 'loaded' ? view.getItem(line.itemId) : undefined;
    return item ? [{ line, item }] : [];
  });
}

/** The lines that left and are not back, including items that are already reported lost. */
export function listMissingItems(view: RecordView, eventId: string): LineEntry[] {
  return sortByItemName(listLoadedEntries(view, eventId), ({ item }) => item);
}

function countGearOut(view: RecordView, eventId: string): number {
  return listLoadedEntries(view, eventId).filter(({ item }) => isExpectedBack(item)).length;
}

/** Past events that still have gear out, the longest overdue first. */
export function listEventsWithGearOut(view: RecordView, nowMs: number): EventWithGearOut[] {
  const now = toTimestamp(nowMs);
  return view
    .getEvents()
    .filter((event) => event.status === 'done' || event.endAt <= now)
    .map((event) => ({ event, itemCount: countGearOut(view, event.id) }))
    .filter(({ itemCount }) => itemCount > 0)
    .sort((left, right) => compareText(left.event.endAt, right.event.endAt));
}

/** The result is false when the item was returned or reported meanwhile. */
export function planReportLost(
  context: ActionContext,
  report: { eventId: string; itemId: string; description: string },
): ActionPlan<boolean> {
  const item = context.view.getItem(report.itemId);
  const isMissing =
    item && isExpectedBack(item) && context.view.getLine(report.eventId, item.id)?.stage === 'loaded';
  if (!isMissing) return { records: null, result: false };

  const incident: IncidentInput = {
    ...report,
    id: context.createId(),
    itemId: item.id,
    category: 'loss',
    photoIds: [],
    at: toTimestamp(getItemRecordTimeMs(context.nowMs, item)),
    sendToMaintenance: false,
    neverReturned: true,
  };
  return { records: { incidents: [incident] }, result: true };
}
