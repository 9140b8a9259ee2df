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

installFakeTimers();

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
