import type { ReadMethod } from '../shared/scanTypes';
import { toDateKey } from '../shared/utils/dates';
import type { ActionContext, ActionPlan } from './action';
import { toTimestamp } from './action';
import { cleanText } from './cleanText';
import { isBlockedStatus } from './itemStatus';
import { findOpenJobs, isExpectedBack, isReturnedOnMovement } from './jobs';
import type { Item, Movement, MovementInput } from './records';
import type { RecordView } from './recordView';
import { createScans, getReturnStep } from './scanRecords';
import type { FieldError, FieldErrors, SaveResult } from './validation';
import { hasErrors, MAX_NAME_LENGTH, refuseInput, validateText } from './validation';

const MAX_DISPATCH_ITEM_COUNT = 5000;

export interface DispatchEntry {
  itemId: string;
  method: ReadMethod;
}

export interface DispatchForm {
  destination: string;
  reason: string;
  /** `YYYY-MM-DD`, or null before the user has chosen. */
  expectedReturn: string | null;
  entries: readonly DispatchEntry[];
}

export type DispatchField = keyof DispatchForm;

/** One element per item: two entries can name the same item after a merge. */
function resolveEntries(view: RecordView, entries: readonly DispatchEntry[]): Map<Item, ReadMethod> {
  const methodsByItem = new Map<Item, ReadMethod>();
  for (const { itemId, method } of entries) {
    const item = view.getItem(itemId);
    if (item) methodsByItem.set(item, method);
  }
  return methodsByItem;
}

function validateItems(items: Item[]): FieldError | undefined {
  if (items.length === 0) return { kind: 'required' };
  if (items.length > MAX_DISPATCH_ITEM_COUNT) return { kind: 'tooMany', maxCount: MAX_DISPATCH_ITEM_COUNT };
  const blockedItems = items.filter((item) => isBlockedStatus(item.status));
  return blockedItems.length > 0 ? { kind: 'blockedItems', items: blockedItems } : undefined;
}

function validateReturnDate(date: string | null, nowMs: number): FieldError | undefined {
  if (date === null) return { kind: 'required' };
  return date < toDateKey(nowMs) ? { kind: 'pastDate' } : undefined;
}

/** `destination` is required only when `reason` is blank. */
export function validateDispatchForm(
  view: RecordView,
  form: DispatchForm,
  nowMs: number,
): FieldErrors<DispatchField> {
  return {
    destination: validateText(form.destination, cleanText(form.reason) === '' ? 1 : 0, MAX_NAME_LENGTH),
    reason: validateText(form.reason, 0, MAX_NAME_LENGTH),
    expectedReturn: validateReturnDate(form.expectedReturn, nowMs),
    entries: validateItems(Array.from(resolveEntries(view, form.entries).keys())),
  };
}

/** An item that is still out on another job is returned there first. */
export function planSaveDispatch(
  context: ActionContext,
  form: DispatchForm,
): ActionPlan<SaveResult<DispatchField>> {
  const { view, nowMs } = context;
  const errors = validateDispatchForm(view, form, nowMs);
  if (hasErrors(errors) || form.expectedReturn === null) return refuseInput(errors);

  const entries = Array.from(resolveEntries(view, form.entries));
  const movement: MovementInput = {
    id: context.createId(),
    destination: cleanText(form.destination),
    reason: cleanText(form.reason),
    expectedReturn: form.expectedReturn,
    itemIds: entries.map(([item]) => item.id),
    createdAt: toTimestamp(nowMs),
  };
  const scanEvents = entries.flatMap(([item, method]) =>
    createScans(context, item, method, [
      ...findOpenJobs(view, item.id).map(getReturnStep),
      { stage: 'adhoc_out', movementId: movement.id },
    ]),
  );
  return { records: { movements: [movement], scanEvents }, result: { kind: 'saved', id: movement.id } };
}

/** Overdue from the local day after `expectedReturn`, while an item is still expected back. */
export function isMovementOverdue(view: RecordView, movement: Movement, nowMs: number): boolean {
  if (movement.status === 'closed' || movement.expectedReturn >= toDateKey(nowMs)) return false;
  return movement.itemIds.some((itemId) => {
    const item = view.getItem(itemId);
    return item !== undefined && isExpectedBack(item) && !isReturnedOnMovement(movement, itemId);
  });
}
