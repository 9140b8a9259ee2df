import type { ApiClient } from '../shared/api/apiClient';
import type { SyncServices } from '../shared/services/types';
import type { UserStore } from '../store/userStore';
import type { SyncStatus } from './syncStatus';

/** What the steps of one session's sync share. */
export interface SyncContext {
  services: SyncServices;
  api: ApiClient;
  store: UserStore;
  userId: string;
  deviceId: string;
  /** Recounts the uploads and publishes them with `changes`. */
  publishStatus: (changes?: Partial<SyncStatus>) => void;
}
