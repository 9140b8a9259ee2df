import {
  ANA,
  createEventRecords,
  createTestApi,
  getScannedItemIds,
  installFakeTimers,
  settleWork,
  START_TIME,
  startPhone,
} from '../../dev/testing/syncFixture';
import {
  createAttendance,
  createEvent,
  createIncident,
  createItem,
  createLine,
  createMovement,
  createOrder,
  createPunch,
} from '../../dev/testing/factories';

installFakeTimers();

const OLD_TIME = '2027-01-11T09:00:00.000Z';
const RECENT_TIME = '2027-01-13T09:00:00.000Z';

const getIds = (records: readonly { id: string }[]) => records.map((record) => record.id).sort();

describe('confirmed records', () => {
  it('shows the stored records and the last sync time after an offline restart', async () => {
    const phone = await startPhone(createTestApi());
    phone.services.network.set(false);

    await phone.restart();

    expect(phone.session.view.getEventLines('event-1')).toHaveLength(12);
    expect(phone.getStatus()).toMatchObject({ isFirstSyncDone: true, lastSyncAtMs: Date.parse(START_TIME) });
  });

  it('rewrites one bucket and keeps the other records when one of 2,000 items changes', async () => {
    const api = createTestApi({ records: createEventRecords(2000) });
    const phone = await startPhone(api);
    phone.services.appState.set(false);
    const lines = phone.session.view.getEventLines('event-1');
    const setMany = jest.spyOn(phone.store, 'setMany');

    api.putRecords({ items: [createItem({ id: 'item-777', name: 'Subwoofer' })] });
    await phone.session.syncNow();

    expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toEqual([
      expect.stringMatching(/:items:7$/),
      'checkpoint',
    ]);
    expect(phone.session.view.getEventLines('event-1')).toBe(lines);
  });

  it('stores a pull that arrives before the indexes of a launch are complete', async () => {
    const api = createTestApi({ records: createEventRecords(500) });
    const phone = await startPhone(api);
    await phone.session.stop();
    api.putRecords({ items: [createItem({ id: 'item-500', name: 'Renamed' })] });
    // Each deferred task then takes a slice of its own.
    let nowMs = Date.now();
    const slowClock = jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 10));
    await phone.restart();
    await settleWork();
    slowClock.mockRestore();

    phone.services.network.set(false);
    await phone.restart();

    expect(phone.session.view.getItemByCode('ITEM-500')?.name).toBe('Renamed');
  });

  it('keeps the revision when a pull brings nothing', async () => {
    const phone = await startPhone(createTestApi());
    const { revision } = phone.session.viewState.getState();

    await phone.session.syncNow();

    expect(phone.session.viewState.getState().revision).toBe(revision);
  });

  it.each([0, 1, 2])('completes a save that was interrupted after %i writes', async (skipCount) => {
    const api = createTestApi({ records: createEventRecords(1000) });
    const phone = await startPhone(api);
    phone.services.storage.failCalls('setMany', { skipCount, count: Infinity });
    const records = createEventRecords(2000);
    api.putRecords({ ...records, lines: records.lines.map((line) => ({ ...line, stage: 'loaded' })) });
    await settleWork();
    await phone.session.stop();
    phone.services.storage.clearFailures();

    await phone.restart();
    await settleWork();
    phone.services.network.set(false);
    await phone.restart();

    const stages = phone.session.view.getEventLines('event-1').map((line) => line.stage);
    expect(stages).toEqual(Array(2000).fill('loaded'));
  });

  it.each([
    ['a bucket that is not JSON', /:items:0$/, '[{"id'],
    ['another format version', /^checkpoint$/, '{"formatVersion":0}'],
  ])('pulls again and keeps the outbox after finding %s', async (_name, keyPattern, text) => {
    const api = createTestApi();
    const phone = await startPhone(api);
    phone.services.network.set(false);
    await phone.scanItem(1);
    const key = (await phone.store.getAllKeys()).find((storedKey) => keyPattern.test(storedKey));
    await phone.store.setMany({ [key!]: text });

    await phone.restart();
    expect(phone.getStatus()).toMatchObject({ isFirstSyncDone: false, pendingUploadCount: 1 });
    phone.services.network.set(true);
    await settleWork();

    expect([phone.session.view.getItems().length, getScannedItemIds(api)]).toEqual([12, ['item-1']]);
  });

  it("drops an event's lines and attendance with its tombstone, also from storage", async () => {
    const api = createTestApi({ records: { ...createEventRecords(3), attendance: [createAttendance()] } });
    const phone = await startPhone(api);

    api.putRecords({ events: [createEvent({ deleted: true })] });
    await phone.session.syncNow();
    phone.services.network.set(false);
    await phone.restart();

    const { view } = phone.session;
    expect([view.getEvents(), view.getEventLines('event-1'), view.getEventAttendance('event-1')]).toEqual([
      [],
      [],
      [],
    ]);
  });

  it('drops a removed line and a voided punch', async () => {
    const punch = createPunch({ userId: ANA.id });
    const api = createTestApi({ records: { ...createEventRecords(1), punches: [punch] } });
    const phone = await startPhone(api);

    api.putRecords({ lines: [createLine({ deleted: true })], punches: [{ ...punch, deleted: true }] });
    await phone.session.syncNow();

    expect([phone.getStage(1), phone.session.view.getPunches()]).toEqual([undefined, []]);
  });

  it('drops closed records after 60 days and keeps open ones', async () => {
    const closings = [
      { id: 'old', status: 'closed', closedAt: OLD_TIME },
      { id: 'recent', status: 'closed', closedAt: RECENT_TIME },
      { id: 'open', status: 'open', closedAt: null },
    ] as const;
    const records = {
      movements: closings.map((closing) => createMovement({ ...closing, createdAt: OLD_TIME })),
      orders: closings.map((closing) =>
        createOrder({ ...closing, incidentId: closing.id, openedAt: OLD_TIME }),
      ),
      incidents: closings.map(({ id, closedAt }) => createIncident({ id, at: closedAt ?? OLD_TIME })),
      punches: [OLD_TIME, RECENT_TIME].map((at) => createPunch({ id: at, userId: ANA.id, at })),
    };

    const { view } = (await startPhone(createTestApi({ records }))).session;

    expect([view.getMovements(), view.getOrders(), view.getIncidents()].map(getIds)).toEqual(
      Array(3).fill(['open', 'recent']),
    );
    expect(getIds(view.getPunches())).toEqual([RECENT_TIME]);
  });

  it('keeps an old incident whose open order is on a later page', async () => {
    const api = createTestApi({ records: { incidents: [createIncident({ at: OLD_TIME })] }, pageSize: 1 });
    api.putRecords({ orders: [createOrder({ incidentId: 'incident-1' })] });

    const phone = await startPhone(api);

    expect(getIds(phone.session.view.getIncidents())).toEqual(['incident-1']);
  });

  it("follows the back office's change of the user's role", async () => {
    const api = createTestApi();
    const phone = await startPhone(api);

    api.putRecords({ crew: [{ id: ANA.id, name: ANA.name, role: 'crew' }] });
    await phone.session.syncNow();

    expect(phone.session.user.role).toBe('crew');
  });
});

describe('a changed sync epoch', () => {
  it('replaces all confirmed records and their stored buckets', async () => {
    const api = createTestApi({ records: createEventRecords(300) });
    const phone = await startPhone(api);

    api.resetEpoch(createEventRecords(2));
    await phone.session.syncNow();

    expect(getIds(phone.session.view.getItems())).toEqual(['item-1', 'item-2']);
    expect((await phone.store.getAllKeys()).filter((key) => key.includes(':items:'))).toHaveLength(1);
  });

  it('pushes again an operation that the server accepted before its restore', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    phone.services.appState.set(false);
    api.failNextRequests(1, 500, '/sync/pull');
    await phone.scanItem(1);
    await settleWork();

    api.resetEpoch(createEventRecords(12));
    await phone.session.syncNow();

    expect([getScannedItemIds(api), phone.getStage(1)]).toEqual([['item-1'], 'picked']);
  });

  it('keeps the previous records usable when the save of their replacement is interrupted', async () => {
    const api = createTestApi();
    const phone = await startPhone(api);
    phone.services.storage.failCalls('setMany', { skipCount: 1, count: Infinity });
    api.resetEpoch(createEventRecords(2));
    await phone.session.syncNow();

    phone.services.network.set(false);
    await phone.restart();

    expect(phone.session.view.getItems()).toHaveLength(12);
  });
});
