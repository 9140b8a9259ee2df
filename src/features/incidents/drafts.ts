import type { IncidentForm } from '../../domain/incidents';
import type { RootRoutes } from '../../shared/routes';
import type { StoredValue } from '../../store/storedValues';
import type { Session } from '../../sync/session';

const KEY_PREFIX = 'incidentDraft:';

/** The item and the event that the form was opened with. Each origin has its own draft. */
export type DraftOrigin = RootRoutes['NewIncident'];

export interface IncidentDraft extends IncidentForm {
  origin: DraftOrigin;
  /** True in a stored draft at launch if the system killed the app behind the camera or the photo picker. */
  isPickerOpen: boolean;
}

export function defineDraft({ eventId = '', itemId = '' }: DraftOrigin): StoredValue<IncidentDraft | null> {
  return { key: `${KEY_PREFIX}${eventId}:${itemId}`, defaultValue: null };
}

export function createDraft(origin: DraftOrigin): IncidentDraft {
  return {
    origin,
    isPickerOpen: false,
    itemId: origin.itemId ?? null,
    eventId: origin.eventId ?? null,
    category: 'damage',
    description: '',
    photoIds: [],
    sendToMaintenance: false,
  };
}

export function hasChanges(draft: IncidentDraft): boolean {
  return JSON.stringify(draft) !== JSON.stringify(createDraft(draft.origin));
}

export function listDrafts({ values }: Session): IncidentDraft[] {
  return values
    .getKeys(KEY_PREFIX)
    .flatMap((key) => values.get<IncidentDraft | null>({ key, defaultValue: null }) ?? []);
}
