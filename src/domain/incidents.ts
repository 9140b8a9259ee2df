import type { ReadMethod } from '../shared/scanTypes';
import type { ActionContext, ActionPlan } from './action';
import { getItemRecordTimeMs, toTimestamp } from './action';
import { cleanText } from './cleanText';
import type { IncidentCategory, IncidentInput } from './records';
import type { RecordView } from './recordView';
import { createScans } from './scanRecords';
import type { FieldErrors, SaveResult } from './validation';
import { hasErrors, refuseInput, validateText } from './validation';

export const MIN_DESCRIPTION_LENGTH = 10;
const MAX_DESCRIPTION_LENGTH = 4000;
export const MAX_PHOTO_COUNT = 5;

export interface IncidentForm {
  itemId: string | null;
  eventId: string | null;
  category: IncidentCategory;
  description: string;
  photoIds: string[];
  sendToMaintenance: boolean;
}

export type IncidentField = 'itemId' | 'description' | 'photoIds';

/** The item is optional, unless it is to be sent to maintenance. */
export function validateIncidentForm(view: RecordView, form: IncidentForm): FieldErrors<IncidentField> {
  const isItemValid =
    form.itemId === null ? !form.sendToMaintenance : view.getItem(form.itemId) !== undefined;
  return {
    itemId: isItemValid ? undefined : { kind: 'required' },
    description: validateText(form.description, MIN_DESCRIPTION_LENGTH, MAX_DESCRIPTION_LENGTH),
    photoIds:
      form.photoIds.length > MAX_PHOTO_COUNT ? { kind: 'tooMany', maxCount: MAX_PHOTO_COUNT } : undefined,
  };
}

/** "Send to maintenance" always opens an order, because the phone's view of earlier orders may be stale. */
export function planReportIncident(
  context: ActionContext,
  form: IncidentForm,
): ActionPlan<SaveResult<IncidentField>> {
  const errors = validateIncidentForm(context.view, form);
  if (hasErrors(errors)) return refuseInput(errors);

  const item = form.itemId === null ? undefined : context.view.getItem(form.itemId);
  const incident: IncidentInput = {
    id: context.createId(),
    itemId: item?.id ?? null,
    eventId: form.eventId,
    category: form.category,
    description: cleanText(form.description),
    photoIds: form.photoIds,
    at: toTimestamp(item ? getItemRecordTimeMs(context.nowMs, item) : context.nowMs),
    sendToMaintenance: form.sendToMaintenance,
    neverReturned: false,
  };
  const maintenanceOrders =
    item && form.sendToMaintenance
      ? [{ id: context.createId(), itemId: item.id, incidentId: incident.id, openedAt: incident.at }]
      : [];
  return {
    records: { incidents: [incident], maintenanceOrders },
    result: { kind: 'saved', id: incident.id },
  };
}

/** The result is false when the item is not lost. */
export function planMarkFound(
  context: ActionContext,
  itemId: string,
  method: ReadMethod,
): ActionPlan<boolean> {
  const item = context.view.getItem(itemId);
  if (item?.status !== 'lost') return { records: null, result: false };
  return { records: { scanEvents: createScans(context, item, method, []) }, result: true };
}
