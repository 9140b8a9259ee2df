import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, isUnreachable } from '../shared/api/ApiError';
import type { AttentionEntry } from '../store/outbox';
import { countPendingUploads, getAttentionEntries } from '../store/uploads';
import type { UserStore } from '../store/userStore';

export type SyncFailure = 'network' | 'server' | 'storage';

export interface SyncStatus {
  /** Operations and photos. */
  pendingUploadCount: number;
  attentionEntries: AttentionEntry[];
  isSyncing: boolean;
  isOnline: boolean;
  isSessionExpired: boolean;
  /** When a pull last reached the end. */
  lastSyncAtMs: number | null;
  /** Why the last cycle failed. */
  failure: SyncFailure | null;
  /** Why the last photo upload failed. */
  photoFailure: SyncFailure | null;
  isFirstSyncDone: boolean;
  /** The records received so far. The server sends no total. */
  firstSyncRecordCount: number;
}

export function classifyFailure(error: unknown): SyncFailure {
  if (isUnreachable(error)) return 'network';
  return error instanceof ApiError ? 'server' : 'storage';
}

const getIdList = (entries: AttentionEntry[]): string => entries.map((entry) => entry.id).join();

export function createSyncStatus(store: UserStore): {
  status: StoreApi<SyncStatus>;
  publishStatus: (changes?: Partial<SyncStatus>) => void;
} {
  function readStore(
    previousEntries: AttentionEntry[],
  ): Pick<SyncStatus, 'pendingUploadCount' | 'attentionEntries' | 'lastSyncAtMs' | 'isFirstSyncDone'> {
    const entries = getAttentionEntries(store);
    return {
      pendingUploadCount: countPendingUploads(store),
      // An unchanged list keeps its identity, so that its screen does not render on each cycle.
      attentionEntries: getIdList(entries) === getIdList(previousEntries) ? previousEntries : entries,
      lastSyncAtMs: store.position?.lastSyncAtMs ?? null,
      isFirstSyncDone: store.position !== null,
    };
  }

  const status = createStore<SyncStatus>(() => ({
    ...readStore([]),
    isSyncing: false,
    isOnline: true,
    isSessionExpired: false,
    failure: null,
    photoFailure: null,
    firstSyncRecordCount: 0,
  }));
  return {
    status,
    publishStatus: (changes) =>
      status.setState(({ attentionEntries }) => ({ ...readStore(attentionEntries), ...changes })),
  };
}
