import {
  countRequests,
  createTestApi,
  getScannedItemIds,
  holdResponses,
  installFakeTimers,
  settleWork,
  startPhone,
  TOM,
} from '../../dev/testing/syncFixture';
import { createItem, createLine } from '../../dev/testing/factories';
import { getBackoffDelayMs } from './backoff';

installFakeTimers();

const MINUTE_MS = 60_000;

describe('sync cycles', () => {
  it("shows another phone's scan without a refresh", async () => {
    const api = createTestApi();
    const [anaPhone, tomPhone] = [await startPhone(api), await startPhone(api, { user: TOM })];
    await jest.advanceTimersByTimeAsync(1000);

    await anaPhone.scanItem(1);
    await settleWork();

    expect(tomPhone.getStage(1)).toBe('picked');
  });

  it('starts the cycle of an action in a later task', async () => {
    const phone = await startPhone(createTestApi());

    await phone.scanItem(1);

    expect(phone.getStatus()).toMatchObject({ pendingUploadCount: 1, isSyncing: false });
  });

  it('starts the cycle of an action without a timer in the background', async () => {
    const phone = await startPhone(createTestApi());
    phone.services.appState.set(false);

    await phone.scanItem(1);

    expect(phone.getStatus().isSyncing).toBe(true);
  });

  it('pulls at once and then twice a second while messages keep coming', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    await jest.advanceTimersByTimeAsync(1000);
    api.requests.length = 0;

    for (let count = 1; count <= 40; count++) {
      api.putRecords({ items: [createItem({ name: `Name ${count}` })] });
      await jest.advanceTimersByTimeAsync(50);
    }

    expect([countRequests(api, '/sync/pull'), phone.session.view.getItem('item-1')?.name]).toEqual([
      5,
      'Name 40',
    ]);
  });

  it('reconnects the socket after a server restart and pulls what it missed', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    api.setReachable(false);
    api.putRecords({ lines: [createLine({ stage: 'loaded' })] });
    api.setReachable(true);

    await jest.advanceTimersByTimeAsync(1000);

    expect(phone.getStage(1)).toBe('loaded');
  });

  it('replaces a socket that never answers', async () => {
    const openSocket = jest.fn(() => ({ send: jest.fn(), close: jest.fn() }));
    await startPhone(createTestApi(), { prepare: ({ server }) => (server.openSocket = openSocket) });

    await jest.advanceTimersByTimeAsync(20_000);

    expect(openSocket).toHaveBeenCalledTimes(2);
  });

  it('pulls each minute while the socket reports nothing', async () => {
    const api = createTestApi();
    const phone = await startPhone(api, {
      prepare: ({ server }) => (server.openSocket = () => ({ send: jest.fn(), close: jest.fn() })),
    });
    api.putRecords({ lines: [createLine({ stage: 'loaded' })] });

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(phone.getStage(1)).toBe('loaded');
  });

  it('waits in the background and pulls in the foreground', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    phone.services.appState.set(false);
    api.putRecords({ lines: [createLine({ stage: 'loaded' })] });
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    expect(phone.getStage(1)).toBe('pending');

    phone.services.appState.set(true);
    await settleWork();

    expect(phone.getStage(1)).toBe('loaded');
  });

  it('runs one cycle at a time', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    holdResponses(phone.server, '/sync/push');
    api.requests.length = 0;

    for (const itemNumber of [1, 2, 3]) {
      await phone.scanItem(itemNumber);
      await settleWork();
    }

    expect(api.requests.map((request) => request.path)).toEqual(['/sync/push']);
  });

  it('retries without limit', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    phone.services.appState.set(false);
    api.failNextRequests(200, 500, '/sync/push');

    await phone.scanItem(1);
    await jest.advanceTimersByTimeAsync(101 * MINUTE_MS);

    expect(getScannedItemIds(api)).toEqual(['item-1']);
  });

  it('doubles the delay up to 30 s, with jitter', () => {
    const random = jest.spyOn(Math, 'random');
    const getDelays = () => [1, 2, 3, 6, 2000].map(getBackoffDelayMs);

    random.mockReturnValue(1);
    expect(getDelays()).toEqual([1000, 2000, 4000, 30_000, 30_000]);
    random.mockReturnValue(0);
    expect(getDelays()).toEqual([500, 1000, 2000, 15_000, 15_000]);
    random.mockRestore();
  });

  it('sends nothing and keeps no timer after it stops', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    api.failNextRequests(1, 500);
    await phone.scanItem(1);
    await settleWork();

    await phone.session.stop();
    api.requests.length = 0;
    api.putRecords({});
    phone.services.network.set(false);
    phone.services.network.set(true);
    await settleWork();

    expect([api.requests, jest.getTimerCount()]).toEqual([[], 0]);
  });
});
