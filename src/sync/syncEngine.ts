import type { StoreApi } from 'zustand/vanilla';

import { createLiveUpdates } from './liveUpdates';
import { uploadPhotos } from './photoUploads';
import { createRetryLoop } from './retryLoop';
import type { SyncContext } from './syncContext';
import { createSyncCycle } from './syncCycle';
import { classifyFailure, type SyncStatus } from './syncStatus';

/** A socket whose link died without a close reports nothing, so an idle phone also pulls this often. */
const IDLE_PULL_INTERVAL_MS = 60_000;

export interface SyncEngine {
  syncRecords(): Promise<void>;
  /** Starts a cycle in a later task, so that an action's result shows before its push is serialised. */
  syncAfterRender(): void;
  syncPhotos(): Promise<void>;
  stop(): void;
}

/** Decides when the sync cycle, the photo uploads and the live socket run. */
export function startSyncEngine(context: SyncContext, status: StoreApi<SyncStatus>): SyncEngine {
  const { services, api, store, publishStatus } = context;
  const runCycle = createSyncCycle(context, () => void photoLoop.trigger());
  const isSessionExpired = (): boolean => status.getState().isSessionExpired;
  let isForeground = false;
  let idleTimer: ReturnType<typeof setInterval> | undefined;

  const photoLoop = createRetryLoop({
    async run() {
      if (isSessionExpired()) return;
      await uploadPhotos({ api, photos: services.photos }, store.photoQueue, () => publishStatus());
      publishStatus({ photoFailure: null });
    },
    onError: (error) => publishStatus({ photoFailure: classifyFailure(error) }),
  });

  const recordLoop = createRetryLoop({
    async run() {
      if (isSessionExpired()) return;
      publishStatus({ isSyncing: true });
      await runCycle();
      publishStatus({ isSyncing: false, failure: null });
    },
    onError: (error) => publishStatus({ isSyncing: false, failure: classifyFailure(error) }),
  });

  const liveUpdates = createLiveUpdates({
    api,
    getCursor: () => store.position?.cursor ?? 0,
    onChange: () => void recordLoop.trigger(),
  });

  function pauseUpdates(): void {
    liveUpdates.disconnect();
    clearInterval(idleTimer);
  }

  function resume(): void {
    pauseUpdates();
    if (isSessionExpired()) return;
    void recordLoop.trigger();
    void photoLoop.trigger();
    if (!isForeground) return;
    liveUpdates.connect();
    idleTimer = setInterval(() => void recordLoop.trigger(), IDLE_PULL_INTERVAL_MS);
  }

  // Requests go out even while the phone reports no network, since a server on the local network may answer.
  const unsubscribers = [
    services.network.subscribe((isOnline) => {
      publishStatus({ isOnline });
      if (isOnline) resume();
    }),
    services.appState.subscribe((isNowForeground) => {
      isForeground = isNowForeground;
      if (isForeground) resume();
      else pauseUpdates();
    }),
    status.subscribe((current, previous) => {
      if (current.isSessionExpired !== previous.isSessionExpired) resume();
    }),
  ];

  return {
    syncRecords: () => recordLoop.trigger(),
    syncAfterRender() {
      // Android runs no timer in the background, where nothing renders either.
      if (isForeground) setTimeout(() => void recordLoop.trigger(), 0);
      else void recordLoop.trigger();
    },
    syncPhotos: () => photoLoop.trigger(),
    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      pauseUpdates();
      recordLoop.stop();
      photoLoop.stop();
    },
  };
}
