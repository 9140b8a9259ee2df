import { createStore } from 'zustand/vanilla';

import { toTimestamp } from '../domain/action';
import { createOperations } from '../domain/operations';
import { createApiClient } from '../shared/api/apiClient';
import type { SessionResponse, User } from '../shared/api/types';
import type { SyncServices } from '../shared/services/types';
import { createTaskQueue } from '../shared/utils/taskQueue';
import { removeAttentionEntry } from '../store/uploads';
import { commitOperations, openUserStore, type ViewState } from '../store/userStore';
import { getPhotoUri } from './photoUploads';
import type { Session } from './session';
import { startSyncEngine } from './syncEngine';
import { createSyncStatus } from './syncStatus';

export interface SessionOptions extends SessionResponse {
  deviceId: string;
}

/** The back office can change a name or a role after the sign-in. Returns `user` itself when it has not. */
function mergeCrewRecord(user: User, { view }: ViewState): User {
  const { name, role } = view.getCrewMember(user.id) ?? user;
  return name === user.name && role === user.role ? user : { ...user, name, role };
}

/** Loads the user's data from the phone and starts its sync. It needs no network. */
export async function createSession(services: SyncServices, options: SessionOptions): Promise<Session> {
  const userId = options.user.id;
  const store = await openUserStore(services, userId);
  const { status, publishStatus } = createSyncStatus(store);
  const userState = createStore(() => mergeCrewRecord(options.user, store.viewState.getState()));
  store.viewState.subscribe((viewState) =>
    userState.setState((user) => mergeCrewRecord(user, viewState), true),
  );

  let token = options.token;
  const abortController = new AbortController();
  const api = createApiClient(services.server, {
    getToken: () => token,
    onUnauthorized: () => publishStatus({ isSessionExpired: true }),
    signal: abortController.signal,
  });
  const context = { services, api, store, userId, deviceId: options.deviceId, publishStatus };
  const engine = startSyncEngine(context, status);

  const enqueueAction = createTaskQueue();
  const createId = (): string => services.createId();
  const getNowMs = (): number => services.getTimeMs() + (store.position?.clockOffsetMs ?? 0);

  return {
    get user() {
      return userState.getState();
    },
    get view() {
      return store.replica.view;
    },
    userState,
    viewState: store.viewState,
    status,
    values: store.values,
    getNowMs,
    runAction: (planner, getValueWrites) =>
      enqueueAction(async () => {
        const user = userState.getState();
        const nowMs = getNowMs();
        const { records, result } = planner({ view: store.replica.view, user, nowMs, createId });
        const operations = records ? createOperations(records, user, createId) : [];
        await commitOperations(store, operations, toTimestamp(nowMs), getValueWrites?.(result) ?? []);
        if (operations.length > 0) {
          publishStatus();
          engine.syncAfterRender();
        }
        return result;
      }),
    syncNow() {
      void engine.syncPhotos();
      return engine.syncRecords();
    },
    async uploadAll() {
      await engine.syncRecords();
      await engine.syncPhotos();
    },
    async dismissAttentionEntry(id) {
      const photoIds = await removeAttentionEntry(store, id);
      publishStatus();
      await Promise.all(photoIds.map((photoId) => services.photos.deletePhoto(photoId)));
    },
    getPhotoUri: (photoId) => getPhotoUri({ api, photos: services.photos }, photoId),
    getItemHistory: (itemId, cursor) => api.getItemHistory(itemId, cursor),
    changePassword: (change) => api.changePassword(change),
    renew(credentials) {
      token = credentials.token;
      userState.setState(credentials.user, true);
      publishStatus({ isSessionExpired: false });
      void engine.syncRecords();
    },
    async stop() {
      engine.stop();
      abortController.abort();
      await enqueueAction(() => store.database.close());
    },
  };
}
