import { useCallback, useMemo, useState, useSyncExternalStore, type DependencyList } from 'react';
import { useStore } from 'zustand';

import type { RecordView } from '../domain/recordView';
import type { User } from '../shared/api/types';
import type { AttentionEntry } from '../store/outbox';
import type { StoredValue } from '../store/storedValues';
import type { ViewState } from '../store/userStore';
import { useSession } from './SessionContext';
import type { SyncStatus } from './syncStatus';
import { useFocusedStore } from './useFocusedStore';
import { waitAtMost } from './waitAtMost';

/** On a link that drops packets, a cycle lasts until its requests time out. */
const MAX_SPINNER_DURATION_MS = 10_000;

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

/** `select` must return a primitive or a field of the status, not a new object. */
export function useSyncStatus<Result>(select: (status: SyncStatus) => Result): Result {
  return useFocusedStore(useSession().status, select);
}

export function useAttentionEntries(): AttentionEntry[] {
  return useSyncStatus((status) => status.attentionEntries);
}

/** Props for a list or a `RefreshControl`. Only the user's own refresh shows the spinner. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const session = useSession();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = useCallback(() => {
    setRefreshing(true);
    void waitAtMost(session.syncNow(), MAX_SPINNER_DURATION_MS).then(() => setRefreshing(false));
  }, [session]);
  return { refreshing, onRefresh };
}

export function useStoredValue<Value>(
  definition: StoredValue<Value>,
): [value: Value, setValue: (value: Value) => Promise<void>] {
  const { values } = useSession();
  const value = useSyncExternalStore(values.subscribe, () => values.get(definition));
  const setValue = useCallback((nextValue: Value) => values.set(definition, nextValue), [values, definition]);
  return [value, setValue];
}
