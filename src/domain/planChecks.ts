import type { CodeRead, ReadMethod } from '../shared/scanTypes';
import type { ActionContext, ActionPlan } from './action';
import type { AcceptedItem, CheckTarget, ItemEvaluation, ScanEvaluation, SkippedItem } from './evaluateScan';
import { acceptOutboundItem, evaluateItem, evaluateScan } from './evaluateScan';
import type { Item, PickLineInput, ScanEventInput, UndoEntry } from './records';
import { getLineId } from './records';
import type { ScanStep } from './scanRecords';
import { createScans, getReturnStep } from './scanRecords';
import { LINE_STAGES } from './stages';
import { createUndoEntry } from './undo';
import { canAddLine, canSwap } from './unlistedItems';

/** `add` and `swap` act as `check` when the item is on the list by then. */
export type CheckRequest =
  { kind: 'check' | 'add'; itemId: string } | { kind: 'swap'; itemId: string; replacedItemId: string };

export interface CheckResult {
  checked: AcceptedItem[];
  skipped: SkippedItem[];
  /** Lost items that were recorded as found, whether checked or skipped. */
  foundItems: Item[];
  undoEntries: UndoEntry[];
}

export interface ScanResult extends CheckResult {
  evaluation: ScanEvaluation;
}

interface Check {
  evaluation: ItemEvaluation;
  /** Present when the check adds the item's line. */
  addition?: { replacesItemId: string | null };
}

function evaluateRequest(
  context: ActionContext,
  target: CheckTarget,
  request: CheckRequest,
  item: Item,
): Check {
  const { view, user } = context;
  const evaluation = evaluateItem(view, target, item);
  if (request.kind === 'check' || evaluation.kind !== 'notInEvent' || target.kind !== 'event') {
    return { evaluation };
  }
  const replacedItem = request.kind === 'swap' ? view.getItem(request.replacedItemId) : undefined;
  const isAllowed =
    request.kind === 'add'
      ? canAddLine(view, user, target)
      : replacedItem !== undefined && canSwap(view, user, target, { item, replacedItem });
  if (!isAllowed) return { evaluation };
  return {
    evaluation: acceptOutboundItem(view, target.stage, item),
    addition: { replacesItemId: replacedItem?.id ?? null },
  };
}

function getSteps(target: CheckTarget, evaluation: ItemEvaluation): ScanStep[] {
  if (evaluation.kind !== 'accepted') return [];
  const returnSteps = evaluation.returnsFrom.map(getReturnStep);
  switch (target.kind) {
    case 'event':
      return [...returnSteps, { stage: target.stage, eventId: target.eventId }];
    case 'movementReturn':
      return [{ stage: 'adhoc_in', movementId: target.movementId }];
    case 'anyReturn':
      return returnSteps;
    case 'dispatchDraft':
      // Saving the dispatch writes its scans.
      return [];
  }
}

function planRecords(
  context: ActionContext,
  target: CheckTarget,
  checks: readonly Check[],
  method: ReadMethod,
): ActionPlan<CheckResult> {
  const result: CheckResult = { checked: [], skipped: [], foundItems: [], undoEntries: [] };
  const scanEvents: ScanEventInput[] = [];
  const pickLines: PickLineInput[] = [];

  for (const { evaluation, addition } of checks) {
    const { item } = evaluation;
    if (evaluation.kind === 'accepted') result.checked.push(evaluation);
    else result.skipped.push(evaluation);
    if (item.status === 'lost') result.foundItems.push(item);

    const scans = createScans(context, item, method, getSteps(target, evaluation));
    scanEvents.push(...scans);
    const lastScan = scans[scans.length - 1];
    if (!lastScan || lastScan.stage === 'found') continue;

    const { eventId, at } = lastScan;
    if (addition && eventId && target.kind === 'event') {
      const id = getLineId(eventId, item.id);
      pickLines.push({
        id,
        eventId,
        itemId: item.id,
        stage: LINE_STAGES[target.stage],
        updatedAt: at,
        ...addition,
      });
    }
    const replacedItemId = addition?.replacesItemId;
    const replacedLine =
      eventId && replacedItemId ? context.view.getLine(eventId, replacedItemId) : undefined;
    result.undoEntries.push(createUndoEntry(context.view, item, scans, replacedLine));
  }

  if (scanEvents.length === 0) return { records: null, result };
  return { records: pickLines.length > 0 ? { pickLines, scanEvents } : { scanEvents }, result };
}

/** Checks one read. */
export function planScan(
  context: ActionContext,
  target: CheckTarget,
  read: CodeRead,
): ActionPlan<ScanResult> {
  const evaluation = evaluateScan(context.view, target, read);
  const checks = evaluation.kind === 'unknown' ? [] : [{ evaluation }];
  const { records, result } = planRecords(context, target, checks, read.method);
  return { records, result: { ...result, evaluation } };
}

/** Checks items by id, each once and against the current view. One skipped item never fails the rest. */
export function planChecks(
  context: ActionContext,
  target: CheckTarget,
  requests: readonly CheckRequest[],
  method: ReadMethod,
): ActionPlan<CheckResult> {
  const checksByItemId = new Map<string, Check>();
  for (const request of requests) {
    const item = context.view.getItem(request.itemId);
    if (item) checksByItemId.set(item.id, evaluateRequest(context, target, request, item));
  }
  return planRecords(context, target, Array.from(checksByItemId.values()), method);
}

export function toCheckRequest(itemId: string): CheckRequest {
  return { kind: 'check', itemId };
}
