import { useCallback, useMemo, type DependencyList } from 'react';
import { useStore } from 'zustand';

import type { RecordView } from '../domain/recordView';
import type { User } from '../shared/api/types';
import type { AttentionEntry } from '../store/outbox';
import type { StoredValue } from '../store/storedValues';
import type { ViewState } from '../store/userStore';
import { useSession } from './SessionContext';
import type { SyncStatus } from './syncStatus';
import { useFocusedStore } from './useFocusedStore';

export function useUser(): User {
  return useStore(useSession().userState);
}

/** A new object for each revision of the records. */
export function useViewState(): ViewState {
  return useFocusedStore(useSession().viewState, (state) => state);
}

/** Calls `select` again when one of `dependencies` changes, or a record while the screen is focused. */
export function useRecords<Result>(
  select: (view: RecordView) => Result,
  dependencies: DependencyList,
): Result {
  const snapshot = useViewState();
  // The caller lists what `select` reads, as for `useMemo`.
  // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo
  return useMemo(() => select(snapshot.view), [snapshot, ...dependencies]);
}

/** Renders only when the result changes, so `select` must return a primitive or a record, not a new object. */
export function useRecord<Result>(select: (view: RecordView) => Result): Result {
  return useFocusedStore(useSession().viewState, ({ view }) => select(view));
}

/** `select` must return a primitive or a field of the status, not a new object. */
export function useSyncStatus<Result>(select: (status: SyncStatus) => Result): Result {
  return useFocusedStore(useSession().status, select);
}

export function useAttentionEntries(): AttentionEntry[] {
  return useSyncStatus((status) => status.attentionEntries);
}

export function useStoredValue<Value>(
  definition: StoredValue<Value>,
): [value: Value, setValue: (value: Value) => Promise<void>] {
  const { values } = useSession();
  const store = useMemo(() => ({ getState: () => values, subscribe: values.subscribe }), [values]);
  const value = useFocusedStore(store, (state) => state.get(definition));
  const setValue = useCallback((nextValue: Value) => values.set(definition, nextValue), [values, definition]);
  return [value, setValue];
}
