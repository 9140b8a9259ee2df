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

describe('photos', () => {
  it('uploads a photo only after its incident is accepted', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    api.failNextRequests(1, 500, '/sync/push');

    const photoIds = await phone.reportIncident(2);
    await settleWork();
    expect(countRequests(api, '/photos')).toBe(0);
    await phone.session.uploadAll();

    expect([[...api.photos.keys()], phone.getStatus().pendingUploadCount]).toEqual([photoIds, 0]);
  });

  it('uploads a scan while a photo is still under way', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    holdResponses(phone.server, '/photos');
    await phone.reportIncident(1);
    await settleWork();

    await phone.scanItem(2);
    await settleWork();

    expect([getScannedItemIds(api), phone.getStatus().pendingUploadCount]).toEqual([['item-2'], 1]);
  });

  it('uploads after a restart a photo whose incident has left the outbox', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    api.failNextRequests(1, 500, '/photos');
    const photoIds = await phone.reportIncident(1);
    await settleWork();
    expect(phone.getStatus()).toMatchObject({ pendingUploadCount: 1, photoFailure: 'server' });

    await phone.restart();
    await phone.session.uploadAll();

    expect([...api.photos.keys()]).toEqual(photoIds);
  });

  it('keeps the incident in the outbox until its photo is in the photo queue', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    const { setMany } = phone.store;
    const failingWrite = jest.spyOn(phone.store, 'setMany').mockImplementation(async (entries) => {
      if (Object.keys(entries).some((key) => key.startsWith('photo:'))) throw new Error('The disk is full.');
      await setMany(entries);
    });
    const photoIds = await phone.reportIncident(1);
    await settleWork();
    failingWrite.mockRestore();

    await phone.restart();
    await phone.session.uploadAll();

    expect([...api.photos.keys()]).toEqual(photoIds);
  });

  it('uploads the second photo although the first failed', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    api.failNextRequests(1, 500, '/photos');

    await phone.reportIncident(2);
    await settleWork();

    expect(countRequests(api, '/photos')).toBe(2);
  });

  it('lists a photo that the server refuses, and deletes its file on dismissal', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    api.failNextRequests(1, 422, '/photos');
    const [photoId] = await phone.reportIncident(1);
    await settleWork();
    expect(phone.getStatus()).toMatchObject({
      pendingUploadCount: 0,
      attentionEntries: [{ id: photoId, reason: 'photo_refused' }],
    });

    await phone.session.dismissAttentionEntry(photoId!);

    expect([phone.getStatus().attentionEntries, await phone.services.photos.getUri(photoId!)]).toEqual([
      [],
      null,
    ]);
  });

  it('keeps a photo whose upload is answered by a captive portal', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    phone.server.httpAdapter = async (config) =>
      config.url === '/photos'
        ? { status: 200, statusText: '', headers: {}, config, data: '<html>Accept the terms</html>' }
        : api.connection.httpAdapter(config);

    await phone.reportIncident(1);
    await phone.session.uploadAll();

    expect(phone.getStatus()).toMatchObject({ pendingUploadCount: 1, photoFailure: 'network' });
  });

  it('lists a photo whose file is gone', async () => {
    const phone = await startPhone(createTestApi());
    phone.services.network.set(false);
    const [photoId] = await phone.reportIncident(1);
    await phone.services.photos.deletePhoto(photoId!);

    phone.services.network.set(true);
    await phone.session.uploadAll();

    expect(phone.getStatus().attentionEntries).toMatchObject([{ reason: 'photo_missing' }]);
  });

  it('uploads no photo of a rejected incident', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    api.rejectNextOperation('invalid_record');

    await phone.reportIncident(2);
    await phone.session.uploadAll();

    expect([countRequests(api, '/photos'), phone.getStatus().pendingUploadCount]).toEqual([0, 0]);
  });

  it("downloads a colleague's photo once", async () => {
    const api = createTestApi();
    const [anaPhone, tomPhone] = [await startPhone(api), await startPhone(api, { user: TOM })];
    const [photoId] = await anaPhone.reportIncident(1);
    await anaPhone.session.uploadAll();

    await tomPhone.session.getPhotoUri(photoId!);
    const uri = await tomPhone.session.getPhotoUri(photoId!);

    expect([uri, countRequests(api, `/photos/${photoId}`)]).toEqual([
      await anaPhone.services.photos.getUri(photoId!),
      1,
    ]);
  });

  it('deletes the file of an uploaded photo when its incident expires', async () => {
    const phone = await startPhone(createTestApi());
    const [photoId] = await phone.reportIncident(1);
    await phone.session.uploadAll();

    jest.setSystemTime(new Date('2027-06-01'));
    await phone.session.syncNow();

    expect(await phone.services.photos.getUri(photoId!)).toBeNull();
  });

  it('uploads the photo of an incident that waited offline for over 60 days', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    phone.services.network.set(false);
    const photoIds = await phone.reportIncident(1);
    jest.setSystemTime(new Date('2027-06-01'));
    api.failNextRequests(1, 500, '/photos');

    phone.services.network.set(true);
    await settleWork();
    await phone.session.uploadAll();

    expect([...api.photos.keys()]).toEqual(photoIds);
  });
});
