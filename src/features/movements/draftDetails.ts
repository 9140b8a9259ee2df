import type { DispatchForm } from '../../domain/dispatches';
import { DISPATCH_DRAFT } from '../../scanner/check/dispatchDraft';
import { createValueWrite, type StoredValue, type ValueWrite } from '../../store/storedValues';

export type DraftDetails = Omit<DispatchForm, 'entries'>;

/** The typed fields of the dispatch that the user is assembling. `DISPATCH_DRAFT` holds its items. */
export const DRAFT_DETAILS: StoredValue<DraftDetails> = {
  key: 'dispatchDraftDetails',
  defaultValue: { destination: '', reason: '', expectedReturn: null },
};

export function hasDraftContent({ destination, reason, entries }: DispatchForm): boolean {
  return entries.length > 0 || destination.trim() !== '' || reason.trim() !== '';
}

export function createDraftResetWrites(): ValueWrite[] {
  return [
    createValueWrite(DRAFT_DETAILS, DRAFT_DETAILS.defaultValue),
    createValueWrite(DISPATCH_DRAFT, DISPATCH_DRAFT.defaultValue),
  ];
}
