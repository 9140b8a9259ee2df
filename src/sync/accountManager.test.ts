import {
  ANA,
  countRequests,
  createTestApi,
  getScannedItemIds,
  holdResponses,
  installFakeTimers,
  PASSWORD,
  settleWork,
  TOM,
} from '../../dev/testing/syncFixture';
import { createFakeSyncServices } from '../../dev/fakes/syncServices';
import { planScan } from '../domain/planChecks';
import type { PushRequest } from '../shared/api/types';
import { createAccountManager } from './accountManager';

installFakeTimers();

async function launchApp() {
  const api = createTestApi();
  const server = { ...api.connection };
  const services = createFakeSyncServices({ server });
  const accounts = createAccountManager(services);
  await accounts.restore();

  function getSession() {
    const state = accounts.state.getState();
    if (state.kind !== 'signedIn') throw new Error(`The account state is "${state.kind}".`);
    return state.session;
  }
  return {
    api,
    server,
    services,
    accounts,
    getSession,
    getStatus: () => getSession().status.getState(),
    async signIn(user = ANA) {
      await accounts.signInWithPassword(user.email, PASSWORD);
      await settleWork();
    },
    async scanItem(code: string) {
      const target = { kind: 'event', eventId: 'event-1', stage: 'pick' } as const;
      await getSession().runAction((context) => planScan(context, target, { code, method: 'qr' }));
      await settleWork();
    },
  };
}

async function signOutWithPendingScan() {
  const app = await launchApp();
  await app.signIn();
  app.services.network.set(false);
  await app.scanItem('ITEM-1');
  await app.accounts.signOut();
  app.services.network.set(true);
  return app;
}

describe('sign-in', () => {
  it('treats an email with spaces and capitals as the same account', async () => {
    const app = await launchApp();

    await app.accounts.signInWithPassword(' Ana@Example.com ', PASSWORD);

    expect(app.getSession().user.id).toBe(ANA.id);
  });

  it('signs in with an emailed code', async () => {
    const app = await launchApp();
    await app.accounts.requestCode(ANA.email, 'en');

    await app.accounts.signInWithCode(ANA.email, app.api.getLastCode(ANA.email));

    expect(app.getSession().user.id).toBe(ANA.id);
  });

  it('rejects with 401 for a wrong password and stays signed out', async () => {
    const app = await launchApp();

    await expect(app.accounts.signInWithPassword(ANA.email, 'wrong')).rejects.toMatchObject({ status: 401 });

    expect(app.accounts.state.getState().kind).toBe('signedOut');
  });

  it('restores the session without a network', async () => {
    const app = await launchApp();
    await app.signIn();
    await app.accounts.stop();
    app.services.network.set(false);

    await app.accounts.restore();

    expect(app.getSession().view.getItems()).toHaveLength(12);
  });

  it('starts signed out after a reinstall that kept the secure store', async () => {
    const app = await launchApp();
    await app.signIn();
    await app.accounts.stop();
    const { secureStore } = app.services;
    const accounts = createAccountManager({ ...createFakeSyncServices({ server: app.server }), secureStore });

    await accounts.restore();

    expect(accounts.state.getState().kind).toBe('signedOut');
  });

  it('reports a failed read at launch, and restores on the next try', async () => {
    const app = await launchApp();
    await app.signIn();
    await app.accounts.stop();
    app.services.storage.failCalls('getAllKeys');

    await app.accounts.restore();
    expect(app.accounts.state.getState().kind).toBe('restoreFailed');
    await app.accounts.restore();

    expect(app.getSession().user.id).toBe(ANA.id);
  });

  it('keeps one device id across users', async () => {
    const app = await launchApp();
    for (const [user, code] of [
      [ANA, 'ITEM-1'],
      [TOM, 'ITEM-2'],
    ] as const) {
      await app.signIn(user);
      await app.scanItem(code);
      await app.accounts.signOut();
    }

    const pushes = app.api.requests.filter(({ path }) => path === '/sync/push');
    const [firstId, secondId] = pushes.map(({ body }) => (body as PushRequest).deviceId);
    expect([firstId, secondId]).toEqual([expect.any(String), firstId]);
  });
});

describe('an expired session', () => {
  it('keeps scanning and sends nothing', async () => {
    const app = await launchApp();
    await app.signIn();
    app.api.revokeTokens(ANA.id);
    await settleWork();
    app.api.requests.length = 0;

    await app.scanItem('ITEM-1');
    await jest.advanceTimersByTimeAsync(600_000);

    expect(app.getStatus()).toMatchObject({ isSessionExpired: true, pendingUploadCount: 1 });
    expect(app.api.requests).toEqual([]);
  });

  it('keeps the session and uploads after the same user signs in again', async () => {
    const app = await launchApp();
    await app.signIn();
    const session = app.getSession();
    app.api.failNextRequests(1, 401);
    await app.scanItem('ITEM-1');
    expect(app.getStatus().isSessionExpired).toBe(true);

    await app.signIn();

    expect(app.getSession()).toBe(session);
    expect(app.getStatus()).toMatchObject({ isSessionExpired: false, pendingUploadCount: 0 });
  });

  it('uploads the outbox of a deactivated account once it is active again', async () => {
    const app = await launchApp();
    await app.signIn();
    app.api.setAccountActive(ANA.id, false);
    await app.scanItem('ITEM-1');
    await expect(app.signIn()).rejects.toMatchObject({ status: 401 });

    app.api.setAccountActive(ANA.id, true);
    await app.signIn();

    expect(getScannedItemIds(app.api)).toEqual(['item-1']);
  });

  it('ignores a late 401 for a token that has been replaced', async () => {
    const app = await launchApp();
    await app.signIn();
    const releasePull = holdResponses(app.server, '/sync/pull');
    app.api.failNextRequests(1, 401, '/sync/pull');
    void app.getSession().syncNow();
    await settleWork();
    await app.signIn();

    releasePull();
    await settleWork();

    expect(app.getStatus().isSessionExpired).toBe(false);
  });
});

describe('a password change', () => {
  const change = { newPassword: 'another password', currentPassword: PASSWORD };

  it('continues with the new token, also after a restart', async () => {
    const app = await launchApp();
    await app.signIn();

    await app.accounts.changePassword(change);
    await app.scanItem('ITEM-1');
    await app.accounts.stop();
    await app.accounts.restore();
    await app.scanItem('ITEM-2');

    expect(getScannedItemIds(app.api)).toEqual(['item-1', 'item-2']);
  });

  it('keeps the session when the current password is wrong', async () => {
    const app = await launchApp();
    await app.signIn();

    await expect(app.accounts.changePassword({ ...change, currentPassword: 'wrong' })).rejects.toMatchObject({
      status: 403,
    });

    expect(app.getStatus().isSessionExpired).toBe(false);
  });
});

describe('sign-out on a shared phone', () => {
  it('uploads what is pending first', async () => {
    const app = await launchApp();
    await app.signIn();
    app.api.failNextRequests(1, 500, '/sync/push');
    await app.scanItem('ITEM-1');

    expect(await app.accounts.prepareSignOut()).toBe(0);
    expect(getScannedItemIds(app.api)).toEqual(['item-1']);
  });

  it('reports the pending count when the server does not answer', async () => {
    const app = await launchApp();
    await app.signIn();
    holdResponses(app.server, '/sync/push');
    await app.scanItem('ITEM-1');

    const pendingCount = app.accounts.prepareSignOut();
    await jest.advanceTimersByTimeAsync(5000);

    expect(await pendingCount).toBe(1);
  });

  it("keeps the next user signed in when the previous user's sign-in response arrives late", async () => {
    const app = await launchApp();
    await app.signIn();
    const { httpAdapter } = app.server;
    const releaseResponse = holdResponses(app.server, '/auth/login');
    const lateSignIn = Promise.allSettled([app.accounts.signInWithPassword(ANA.email, PASSWORD)]);
    await app.accounts.signOut();
    app.server.httpAdapter = httpAdapter;
    await app.signIn(TOM);

    releaseResponse();
    await lateSignIn;

    expect(app.getSession().user.id).toBe(TOM.id);
  });

  it('shows whose uploads are waiting, also after a restart', async () => {
    const app = await signOutWithPendingScan();
    await app.accounts.stop();

    await app.accounts.restore();

    expect(app.accounts.state.getState()).toEqual({
      kind: 'signedOut',
      waitingUploads: [{ userId: ANA.id, name: ANA.name, email: ANA.email, uploadCount: 1 }],
    });
  });

  it("neither shows nor uploads one user's outbox under another", async () => {
    const app = await signOutWithPendingScan();

    await app.signIn(TOM);
    await jest.advanceTimersByTimeAsync(600_000);

    expect(app.getSession().view.getLine('event-1', 'item-1')?.stage).toBe('pending');
    expect([app.getStatus().pendingUploadCount, countRequests(app.api, '/sync/push')]).toEqual([0, 0]);
  });

  it("uploads the outbox at its user's next sign-in, and then lists nobody", async () => {
    const app = await signOutWithPendingScan();

    await app.signIn();
    await app.accounts.signOut();

    expect(app.api.operations).toMatchObject([{ userId: ANA.id }]);
    expect(app.accounts.state.getState()).toEqual({ kind: 'signedOut', waitingUploads: [] });
  });
});
