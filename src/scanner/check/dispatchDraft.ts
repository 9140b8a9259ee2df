import type { DispatchEntry } from '../../domain/dispatches';
import type { CheckTarget } from '../../domain/evaluateScan';
import type { RecordView } from '../../domain/recordView';
import type { ScanTarget } from '../../shared/scanTypes';
import type { StoredValue } from '../../store/storedValues';
import { createValueWrite } from '../../store/storedValues';
import type { Session } from '../../sync/session';

/** The items of the dispatch that the user is assembling, newest first. */
export const DISPATCH_DRAFT: StoredValue<readonly DispatchEntry[]> = {
  key: 'dispatchDraft',
  defaultValue: [],
};

function resolveItemId(view: RecordView, { itemId }: DispatchEntry): string {
  return view.getItem(itemId)?.id ?? itemId;
}

export function toCheckTarget(
  view: RecordView,
  target: ScanTarget,
  draft: readonly DispatchEntry[],
): CheckTarget {
  if (target.kind !== 'dispatchDraft') return target;
  return { ...target, itemIds: new Set(draft.map((entry) => resolveItemId(view, entry))) };
}

/** Runs as an action, so that it cannot overwrite a read that is being committed. */
export function removeFromDraft(session: Session, itemIds: readonly string[]): Promise<void> {
  const removedIds = new Set(itemIds);
  return session.runAction(
    () => ({ records: null, result: undefined }),
    () => {
      const entries = session.values.get(DISPATCH_DRAFT);
      const keptEntries = entries.filter((entry) => !removedIds.has(resolveItemId(session.view, entry)));
      return [createValueWrite(DISPATCH_DRAFT, keptEntries)];
    },
  );
}
