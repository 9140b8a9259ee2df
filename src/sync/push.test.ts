import { AxiosError } from 'axios';

import {
  countRequests,
  createEventRecords,
  createTestApi,
  getScannedItemIds,
  holdResponses,
  installFakeTimers,
  settleWork,
  startPhone,
} from '../../dev/testing/syncFixture';
import { createItem } from '../../dev/testing/factories';
import type { PushRequest } from '../shared/api/types';

installFakeTimers();

const MAX_BACKOFF_MS = 30_000;

function getPushSizes(api: ReturnType<typeof createTestApi>) {
  const pushes = api.requests.filter((request) => request.path === '/sync/push');
  return pushes.map((request) => (request.body as PushRequest).operations.length);
}

async function queueScans(api: ReturnType<typeof createTestApi>, scanCount: number) {
  const phone = await startPhone(api);
  phone.services.network.set(false);
  for (let itemNumber = 1; itemNumber <= scanCount; itemNumber++) await phone.scanItem(itemNumber);
  await settleWork();
  return phone;
}

async function reconnect(phone: Awaited<ReturnType<typeof startPhone>>) {
  phone.services.network.set(true);
  await settleWork();
}

describe('push', () => {
  it('uploads 3 offline scans when the network returns and nothing is touched', async () => {
    const api = createTestApi();
    const phone = await queueScans(api, 3);
    expect(phone.getStatus()).toMatchObject({ pendingUploadCount: 3, isOnline: false, failure: 'network' });

    await reconnect(phone);

    expect(phone.getStatus()).toMatchObject({ pendingUploadCount: 0, isOnline: true, failure: null });
    expect(getScannedItemIds(api)).toHaveLength(3);
  });

  it('uploads 12 scans after a kill and 6 server failures', async () => {
    const api = createTestApi();
    const phone = await queueScans(api, 12);
    await phone.restart();
    expect(phone.getStatus().pendingUploadCount).toBe(12);
    api.failNextRequests(6, 500, '/sync/push');

    await reconnect(phone);
    await jest.advanceTimersByTimeAsync(6 * MAX_BACKOFF_MS);

    expect(countRequests(api, '/sync/push')).toBe(7);
    expect([getScannedItemIds(api).length, phone.getStatus().pendingUploadCount]).toEqual([12, 0]);
  });

  it('sends at most 50 operations in a push', async () => {
    const api = createTestApi({ records: createEventRecords(120) });

    await reconnect(await queueScans(api, 120));

    expect(getPushSizes(api)).toEqual([50, 50, 20]);
  });

  it('sends at most 5,000 records in a push', async () => {
    const api = createTestApi({ records: createEventRecords(5001) });
    const phone = await startPhone(api);

    await phone.sweepAllItems();
    await settleWork();

    expect(getPushSizes(api)).toEqual([5, 1]);
  });

  it('repeats a push whose response was lost, and the server stores it once', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    jest.spyOn(phone.server, 'httpAdapter').mockImplementationOnce(async (config) => {
      await api.connection.httpAdapter(config);
      throw new AxiosError('timeout', AxiosError.ETIMEDOUT, config);
    });

    await phone.scanItem(1);
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    expect([getPushSizes(api), getScannedItemIds(api)]).toEqual([[1, 1], ['item-1']]);
    expect(phone.getStatus().pendingUploadCount).toBe(0);
  });

  it.each([
    ['a captive portal page', '<html>Accept the terms</html>'],
    ['a response without its result', '{"results":[]}'],
  ])('keeps an operation that is answered with %s', async (_name, data) => {
    const phone = await startPhone(createTestApi());
    jest
      .spyOn(phone.server, 'httpAdapter')
      .mockImplementationOnce(async (config) => ({ status: 200, statusText: '', headers: {}, config, data }));

    await phone.scanItem(1);
    await settleWork();

    expect(phone.getStatus()).toMatchObject({ pendingUploadCount: 1, failure: 'network' });
  });

  it('pulls although the push failed', async () => {
    const api = createTestApi();
    const phone = await queueScans(api, 1);
    api.putRecords({ items: [createItem({ id: 'item-2', name: 'Subwoofer' })] });
    api.failNextRequests(Infinity, 503, '/sync/push');

    await reconnect(phone);

    expect([phone.session.view.getItem('item-2')?.name, phone.getStage(1)]).toEqual(['Subwoofer', 'picked']);
    expect(phone.getStatus()).toMatchObject({ pendingUploadCount: 1, failure: 'server' });
  });

  it('keeps showing an accepted operation until a pull includes it', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    api.failNextRequests(Infinity, 500, '/sync/pull');

    await phone.scanItem(1);
    await settleWork();
    await phone.restart();

    expect([getScannedItemIds(api), phone.getStage(1)]).toEqual([['item-1'], 'picked']);
  });

  it('keeps an accepted operation when the pull cannot be stored', async () => {
    const phone = await startPhone(createTestApi());
    phone.services.storage.failCalls('setMany', { skipCount: 1, count: Infinity });

    await phone.scanItem(1);
    await settleWork();
    expect(phone.getStatus().failure).toBe('storage');
    phone.services.network.set(false);
    await phone.restart();

    expect(phone.getStage(1)).toBe('picked');
  });

  it('keeps a scan that is made while a pull is under way', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    const releasePull = holdResponses(phone.server, '/sync/pull');
    await phone.scanItem(1);
    await settleWork();
    await phone.scanItem(1, 'load');
    const stages = new Set();
    phone.session.viewState.subscribe(() => stages.add(phone.getStage(1)));

    releasePull();
    await settleWork();

    expect([...stages]).toEqual(['loaded']);
    expect(api.view.getLine('event-1', 'item-1')?.stage).toBe('loaded');
  });

  it('pulls and pushes again after a 409', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    phone.services.appState.set(false);
    api.failNextRequests(1, 409, '/sync/push');
    api.requests.length = 0;

    await phone.scanItem(1);
    await settleWork();

    expect(api.requests.map(({ path }) => path)).toEqual([
      '/sync/push',
      '/sync/pull',
      '/sync/push',
      '/sync/pull',
    ]);
  });

  it('sends a push in halves after a 413', async () => {
    const api = createTestApi();
    const phone = await queueScans(api, 4);
    api.failNextRequests(1, 413, '/sync/push');

    await reconnect(phone);

    expect([getPushSizes(api), getScannedItemIds(api).length]).toEqual([[4, 2, 2], 4]);
  });
});

describe('rejections', () => {
  async function rejectFirstScan() {
    const api = createTestApi();
    const phone = await queueScans(api, 2);
    api.rejectNextOperation('not_in_event');
    await reconnect(phone);
    return { api, phone };
  }

  it('takes a rejected operation out of the view and the pending count', async () => {
    const { phone } = await rejectFirstScan();

    expect([phone.getStage(1), phone.getStatus().pendingUploadCount]).toEqual(['pending', 0]);
  });

  it('uploads the operations behind a rejected one', async () => {
    const { api } = await rejectFirstScan();

    expect(getScannedItemIds(api)).toEqual(['item-2']);
  });

  it('lists a rejected operation with its reason, also after a restart', async () => {
    const { phone } = await rejectFirstScan();

    await phone.restart();

    expect(phone.getStatus().attentionEntries).toMatchObject([
      { kind: 'operation', reason: 'not_in_event', operation: { scanEvents: [{ itemId: 'item-1' }] } },
    ]);
  });

  it('removes a dismissed operation', async () => {
    const { phone } = await rejectFirstScan();

    await phone.session.dismissAttentionEntry(phone.getStatus().attentionEntries[0]!.id);
    expect(phone.getStatus().attentionEntries).toEqual([]);
    await phone.restart();

    expect(phone.getStatus().attentionEntries).toEqual([]);
  });

  it('lists no attention entry for a stale stage', async () => {
    const api = createTestApi();
    const phone = await queueScans(api, 1);
    api.rejectNextOperation('stale_stage');

    await reconnect(phone);

    expect(phone.getStatus()).toMatchObject({ pendingUploadCount: 0, attentionEntries: [] });
  });

  it('lists an operation that is too large by itself, and uploads the next', async () => {
    const api = createTestApi();
    const phone = await queueScans(api, 2);
    api.failNextRequests(2, 413, '/sync/push');

    await reconnect(phone);

    expect(phone.getStatus().attentionEntries).toMatchObject([{ reason: 'too_large' }]);
    expect(getScannedItemIds(api)).toEqual(['item-2']);
  });
});
