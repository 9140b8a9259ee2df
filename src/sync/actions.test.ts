import {
  createEventRecords,
  createTestApi,
  getScannedItemIds,
  installFakeTimers,
  settleWork,
  START_TIME,
  startPhone,
} from '../../dev/testing/syncFixture';
import { createValueWrite } from '../store/storedValues';

installFakeTimers();

const DRAFT = { key: 'draft', defaultValue: [] as string[] };

async function startOfflinePhone(api = createTestApi()) {
  const phone = await startPhone(api);
  phone.services.network.set(false);
  return phone;
}

describe('runAction', () => {
  it('shows a scan only after its write has finished', async () => {
    const phone = await startOfflinePhone();
    let finishWrite = () => {};
    jest.spyOn(phone.store, 'setMany').mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));
    const onResult = jest.fn();

    const scan = phone.scanItem(1).then(onResult);
    await settleWork();
    expect([phone.getStage(1), onResult.mock.calls.length]).toEqual(['pending', 0]);

    finishWrite();
    await scan;
    expect(phone.getStage(1)).toBe('picked');
  });

  it('writes one key for a scan, of the same size with 5 items and with 2,000', async () => {
    const writtenSizes = [];
    for (const itemCount of [5, 2000]) {
      const phone = await startOfflinePhone(createTestApi({ records: createEventRecords(itemCount) }));
      const setMany = jest.spyOn(phone.store, 'setMany');
      await phone.scanItem(1);
      writtenSizes.push(
        setMany.mock.calls.flatMap(([entries]) => Object.values(entries).map((text) => text.length)),
      );
    }
    expect(writtenSizes[0]).toHaveLength(1);
    expect(writtenSizes[1]).toEqual(writtenSizes[0]);
  });

  it('rejects and changes nothing when the write fails', async () => {
    const phone = await startOfflinePhone();
    phone.services.storage.failCalls('setMany');

    await expect(phone.scanItem(1)).rejects.toThrow('setMany');

    expect([phone.getStage(1), phone.getStatus().pendingUploadCount]).toEqual(['pending', 0]);
  });

  it('accepts the same scan after a failed write', async () => {
    const phone = await startOfflinePhone();
    phone.services.storage.failCalls('setMany');

    const [, secondScan] = await Promise.allSettled([phone.scanItem(1), phone.scanItem(1)]);

    expect(secondScan).toMatchObject({ value: { evaluation: { kind: 'accepted' } } });
  });

  it('passes only the first of two simultaneous reads of one code', async () => {
    const phone = await startOfflinePhone();

    const results = await Promise.all([phone.scanItem(1), phone.scanItem(1)]);

    expect(results.map((result) => result.evaluation.kind)).toEqual(['accepted', 'alreadyChecked']);
    expect(phone.getStatus().pendingUploadCount).toBe(1);
  });

  it('writes an action of 2,001 records as three operations in one call', async () => {
    const phone = await startOfflinePhone(createTestApi({ records: createEventRecords(2001) }));
    const setMany = jest.spyOn(phone.store, 'setMany');

    await phone.sweepAllItems();

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries).length)).toEqual([3]);
  });

  it('counts operations and photos as pending uploads', async () => {
    const phone = await startOfflinePhone();

    await phone.scanItem(2);
    await phone.scanItem(3);
    await phone.reportIncident(2);

    expect(phone.getStatus().pendingUploadCount).toBe(5);
  });

  it('keeps the order of the outbox across a restart', async () => {
    const api = createTestApi();
    const phone = await startOfflinePhone(api);
    for (const itemNumber of [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]) await phone.scanItem(itemNumber);
    await phone.restart();
    await phone.scanItem(11);

    phone.services.network.set(true);
    await settleWork();

    expect(getScannedItemIds(api)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11].map((n) => `item-${n}`));
  });

  it('finishes an action that is under way when the session stops', async () => {
    const phone = await startOfflinePhone();

    await Promise.all([phone.scanItem(1), phone.restart()]);

    expect(phone.getStage(1)).toBe('picked');
  });

  it('refuses an action after the session has stopped', async () => {
    const phone = await startOfflinePhone();
    await phone.session.stop();

    await expect(phone.scanItem(1)).rejects.toThrow('closed');
  });

  it('keeps and counts an outbox entry of an unknown format', async () => {
    const phone = await startPhone(createTestApi());
    const entry = { 'outbox:000000000001': '{"formatVersion":99}' };
    await phone.store.setMany(entry);
    await phone.restart();

    await phone.scanItem(1);
    await settleWork();

    expect(await phone.store.getMany(Object.keys(entry))).toEqual(entry);
    expect(phone.getStatus().pendingUploadCount).toBe(1);
  });
});

describe('stored values', () => {
  const punchIn = () => ({
    records: { punches: [{ id: 'punch-1', type: 'in' as const, at: START_TIME, isEnteredLater: false }] },
    result: null,
  });

  it('keeps a value across a restart', async () => {
    const phone = await startOfflinePhone();
    await phone.session.values.set(DRAFT, ['item-1']);

    await phone.restart();

    expect(phone.session.values.get(DRAFT)).toEqual(['item-1']);
  });

  it('returns the default after a removal and a restart', async () => {
    const phone = await startOfflinePhone();
    await phone.session.values.set(DRAFT, ['item-1']);
    await phone.session.values.remove(DRAFT);

    await phone.restart();

    expect(phone.session.values.get(DRAFT)).toBe(DRAFT.defaultValue);
  });

  it('clears a draft in the write that saves its action', async () => {
    const phone = await startOfflinePhone();
    await phone.session.values.set(DRAFT, ['item-1']);
    const setMany = jest.spyOn(phone.store, 'setMany');

    await phone.session.runAction(punchIn, () => [createValueWrite(DRAFT, [])]);
    await phone.restart();

    expect(setMany).toHaveBeenCalledTimes(1);
    expect(phone.session.values.get(DRAFT)).toEqual([]);
  });

  it('keeps the draft when the write of its action fails', async () => {
    const phone = await startOfflinePhone();
    await phone.session.values.set(DRAFT, ['item-1']);
    phone.services.storage.failCalls('setMany');

    await expect(phone.session.runAction(punchIn, () => [createValueWrite(DRAFT, [])])).rejects.toThrow();

    expect(phone.session.values.get(DRAFT)).toEqual(['item-1']);
  });
});
