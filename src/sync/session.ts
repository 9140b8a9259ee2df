import type { StoreApi } from 'zustand/vanilla';

import type { ActionContext, ActionPlan } from '../domain/action';
import type { RecordView } from '../domain/recordView';
import type { HistoryPage, PasswordChange, SessionResponse, User } from '../shared/api/types';
import type { StoredValues, ValueWrite } from '../store/storedValues';
import type { ViewState } from '../store/userStore';
import type { SyncStatus } from './syncStatus';

/** One signed-in user's records, outbox and sync. */
export interface Session {
  /** The current values, for event handlers. Components render from `useUser` and `useRecords`. */
  readonly user: User;
  readonly view: RecordView;
  userState: StoreApi<User>;
  viewState: StoreApi<ViewState>;
  status: StoreApi<SyncStatus>;
  values: StoredValues;

  /** The phone's clock, corrected to the server's. */
  getNowMs: () => number;
  /**
   * Plans, commits and shows one action after every earlier one. Rejects, with nothing changed, when the
   * write fails. The writes from `getValueWrites` commit in the same transaction.
   */
  runAction: <Result>(
    planner: (context: ActionContext) => ActionPlan<Result>,
    getValueWrites?: (result: Result) => ValueWrite[],
  ) => Promise<Result>;

  /** Resolves after a cycle that began after the call. A failure shows in `status`. */
  syncNow: () => Promise<void>;
  /** `syncNow`, and then the photos. */
  uploadAll: () => Promise<void>;
  dismissAttentionEntry: (id: string) => Promise<void>;

  getPhotoUri: (photoId: string) => Promise<string>;
  getItemHistory: (itemId: string, cursor?: string) => Promise<HistoryPage>;
  changePassword: (change: PasswordChange) => Promise<SessionResponse>;

  /** Takes a new token for the same user and resumes the sync. */
  renew: (credentials: SessionResponse) => void;
  /** Finishes the actions under way, and ends every request, timer and write. */
  stop: () => Promise<void>;
}
