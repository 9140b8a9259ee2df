import { createEventTarget } from '../../../dev/testing/checkScenario';
import type { TestPhone } from '../../../dev/testing/syncFixture';
import {
  createEventRecords,
  createTestApi,
  installFakeTimers,
  settleWork,
  startPhone,
} from '../../../dev/testing/syncFixture';
import { toCheckRequest } from '../../domain/planChecks';
import { commitChecks, commitScan } from './commitChecks';
import { DISPATCH_DRAFT, removeFromDraft } from './dispatchDraft';
import { findUndoEntry } from './undoHistory';

const DRAFT = { kind: 'dispatchDraft' } as const;
const READ = { code: 'ITEM-1', method: 'qr' } as const;

installFakeTimers();

describe('the dispatch draft', () => {
  const getDraftIds = ({ session }: TestPhone) =>
    session.values.get(DISPATCH_DRAFT).map(({ itemId }) => itemId);

  it('survives a restart', async () => {
    const phone = await startPhone(createTestApi());
    await commitScan(phone.session, DRAFT, READ);

    await phone.restart();

    expect(phone.session.values.get(DISPATCH_DRAFT)).toEqual([{ itemId: 'item-1', method: 'qr' }]);
  });

  it('takes an item once from two concurrent reads', async () => {
    const phone = await startPhone(createTestApi());

    const results = await Promise.all([READ, READ].map((read) => commitScan(phone.session, DRAFT, read)));

    expect(results.map(({ evaluation }) => evaluation.kind)).toEqual(['accepted', 'alreadyChecked']);
    expect(getDraftIds(phone)).toEqual(['item-1']);
  });

  it('stays unchanged when the write fails', async () => {
    const phone = await startPhone(createTestApi());
    phone.services.storage.failCalls('setMany');

    await expect(commitScan(phone.session, DRAFT, READ)).rejects.toThrow();

    expect(getDraftIds(phone)).toEqual([]);
  });

  it('keeps a concurrent read when another item is removed', async () => {
    const phone = await startPhone(createTestApi());
    await commitChecks(phone.session, DRAFT, [toCheckRequest('item-2')], 'manual');

    await Promise.all([commitScan(phone.session, DRAFT, READ), removeFromDraft(phone.session, ['item-2'])]);

    expect(getDraftIds(phone)).toEqual(['item-1']);
  });
});

describe('the undo history', () => {
  it("finds a line's last action after its upload and a restart", async () => {
    const phone = await startPhone(createTestApi());
    await commitScan(phone.session, createEventTarget('pick'), READ);
    await commitScan(phone.session, createEventTarget('load'), READ);
    await settleWork();

    await phone.restart();

    const line = phone.session.view.getLine('event-1', 'item-1')!;
    expect(phone.getStatus().pendingUploadCount).toBe(0);
    expect(findUndoEntry(phone.session, line)?.scans).toMatchObject([{ stage: 'load' }]);
  });

  it('keeps an entry for each line of a large sweep', async () => {
    const records = createEventRecords(500);
    const { session } = await startPhone(createTestApi({ records }));

    await commitChecks(
      session,
      createEventTarget('pick'),
      records.items.map(({ id }) => toCheckRequest(id)),
      'rfid_sweep',
    );

    expect(session.view.getEventLines('event-1').filter((line) => findUndoEntry(session, line))).toHaveLength(
      500,
    );
  });
});
