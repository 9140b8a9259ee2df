import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSignInApi } from '../shared/api/signInApi';
import type { PasswordChange, SessionResponse } from '../shared/api/types';
import type { SyncServices } from '../shared/services/types';
import { waitAtMost } from '../shared/utils/waitAtMost';
import { openDeviceAccounts, type WaitingUploads } from '../store/deviceAccounts';
import { createTaskQueue } from '../shared/utils/taskQueue';
import { createSession } from './createSession';
import type { Session } from './session';

const SIGN_OUT_SYNC_TIMEOUT_MS = 5_000;

export type AccountState =
  | { kind: 'restoring' }
  /** The phone's storage could not be read. `restore` tries again. */
  | { kind: 'restoreFailed'; error: unknown }
  | { kind: 'signedOut'; waitingUploads: WaitingUploads[] }
  | { kind: 'signedIn'; session: Session };

export interface AccountManager {
  state: StoreApi<AccountState>;
  restore(): Promise<void>;
  /** For the user who is signed in, a sign-in keeps the session and gives it the new token. */
  signInWithPassword(email: string, password: string): Promise<void>;
  requestCode(email: string, language: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<void>;
  changePassword(change: PasswordChange): Promise<void>;
  /** Tries to upload what is pending, and resolves to the count that remains. */
  prepareSignOut(): Promise<number>;
  /** The outbox stays on the phone until its user signs in again. */
  signOut(): Promise<void>;
  /** Stops the session without signing out. */
  stop(): Promise<void>;
}

export function createAccountManager(services: SyncServices): AccountManager {
  const state = createStore<AccountState>(() => ({ kind: 'restoring' }));
  const signInApi = createSignInApi(services.server);
  const deviceAccounts = openDeviceAccounts(services);
  // Transitions run one at a time, so that two sessions never share a database.
  const enqueue = createTaskQueue();
  let signOutCount = 0;

  const setState = (nextState: AccountState): void => state.setState(nextState, true);

  function findSession(): Session | null {
    const current = state.getState();
    return current.kind === 'signedIn' ? current.session : null;
  }

  function getSession(): Session {
    const session = findSession();
    if (!session) throw new Error(`The account state is "${state.getState().kind}", expected "signedIn".`);
    return session;
  }

  async function loadState(): Promise<AccountState> {
    const credentials = await deviceAccounts.loadCredentials();
    if (!credentials) return { kind: 'signedOut', waitingUploads: await deviceAccounts.getWaitingUploads() };
    const deviceId = await deviceAccounts.getDeviceId();
    return { kind: 'signedIn', session: await createSession(services, { ...credentials, deviceId }) };
  }

  /** Makes the state follow the stored credentials. */
  async function reloadState(): Promise<void> {
    await findSession()?.stop();
    setState(await loadState().catch((error: unknown) => ({ kind: 'restoreFailed', error })));
  }

  /** Rejects a response that a sign-out preceded, because the phone can have another user by then. */
  async function applyCredentials(request: Promise<SessionResponse>): Promise<void> {
    const initialSignOutCount = signOutCount;
    const credentials = await request;
    return enqueue(async () => {
      if (signOutCount !== initialSignOutCount) {
        throw new Error(`The credentials of userId=${credentials.user.id} arrived after a sign-out.`);
      }
      const session = findSession();
      const isSameUser = session?.user.id === credentials.user.id;
      // The old token may be revoked already, so the session gets the new one even if the save fails.
      if (isSameUser) session.renew(credentials);
      await deviceAccounts.saveCredentials(credentials);
      if (!isSameUser) await reloadState();
    });
  }

  return {
    state,
    restore: () => enqueue(() => (findSession() ? undefined : reloadState())),
    signInWithPassword: (email, password) => applyCredentials(signInApi.logIn(email, password)),
    requestCode: (email, language) => signInApi.requestCode(email, language),
    signInWithCode: (email, code) => applyCredentials(signInApi.verifyCode(email, code)),
    changePassword: async (change) => applyCredentials(getSession().changePassword(change)),
    async prepareSignOut() {
      const session = getSession();
      const getPendingCount = (): number => session.status.getState().pendingUploadCount;
      if (getPendingCount() > 0) await waitAtMost(session.uploadAll(), SIGN_OUT_SYNC_TIMEOUT_MS);
      return getPendingCount();
    },
    signOut: () =>
      enqueue(async () => {
        await deviceAccounts.removeCredentials();
        signOutCount += 1;
        await reloadState();
      }),
    stop: () =>
      enqueue(async () => {
        await findSession()?.stop();
        setState({ kind: 'restoring' });
      }),
  };
}
