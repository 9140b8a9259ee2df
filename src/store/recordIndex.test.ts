import { createItem, createLine, createMovement, createView } from '../../dev/testing/factories';
import type { RecordChanges } from '../domain/records';
import type { RecordView } from '../domain/recordView';

describe('RecordIndex', () => {
  it('follows a merged item and omits it from the catalogue and the codes', () => {
    const item = createItem();
    const view = createView({
      items: [item, createItem({ id: 'item-2', qrCode: 'ITEM-1', mergedIntoId: 'item-1' })],
    });

    expect([view.getItem('item-2'), view.getItemByCode('ITEM-1'), ...view.getItems()]).toEqual([
      item,
      item,
      item,
    ]);
  });

  it('keeps a code whose new owner arrives before the previous owner loses it', () => {
    const view = createView({ items: [createItem()] });

    const items = [createItem({ id: 'item-2', qrCode: 'ITEM-1' }), createItem({ qrCode: null })];
    view.applyChanges({ saved: { items }, removedIds: {} });

    expect(view.getItemByCode('ITEM-1')?.id).toBe('item-2');
  });

  it('finds a code that returns to an item whose loss of it was never pulled', () => {
    const view = createView({ items: [createItem({ id: 'a', qrCode: 'X' })] });
    view.applyChanges({ saved: { items: [createItem({ id: 'b', qrCode: 'X' })] }, removedIds: {} });

    const items = [createItem({ id: 'b', qrCode: 'Y' }), createItem({ id: 'a', qrCode: 'X' })];
    view.applyChanges({ saved: { items }, removedIds: {} });

    expect(view.getItemByCode('X')?.id).toBe('a');
  });

  it("returns an item's movement as it is after a return", () => {
    const view = createView({ movements: [createMovement()] });
    const movement = createMovement({ returnedIds: ['item-1'] });

    view.applyChanges({ saved: { movements: [movement] }, removedIds: {} });

    expect(view.getItemMovements('item-1')).toEqual([movement]);
  });

  it('moves an item between cases', () => {
    const view = createView({ items: [createItem({ caseId: 'case-1' })] });

    view.applyChanges({ saved: { items: [createItem({ caseId: 'case-2' })] }, removedIds: {} });

    expect(['case-1', 'case-2'].map((caseId) => view.getCaseItems(caseId).length)).toEqual([0, 1]);
  });

  it("replaces only the changed event's list of lines", () => {
    const view = createView({ lines: [createLine(), createLine({ eventId: 'event-2' })] });
    const otherLines = view.getEventLines('event-2');

    view.applyChanges({ saved: { lines: [createLine({ stage: 'picked' })] }, removedIds: {} });

    expect(view.getEventLines('event-1')).toMatchObject([{ stage: 'picked' }]);
    expect(view.getEventLines('event-2')).toBe(otherLines);
  });

  it('rolls back an insert, an update and a removal with the inverse changes', () => {
    const view = createView({ items: [createItem()], lines: [createLine()] });
    const getState = () => [
      view.getItems(),
      view.getItemByCode('ITEM-1'),
      view.getItemLines('item-1'),
      view.getItemMovements('item-1'),
    ];
    const expectedState = getState();
    const changes: RecordChanges = {
      saved: { items: [createItem({ qrCode: 'OTHER' })], movements: [createMovement()] },
      removedIds: { lines: ['event-1:item-1'] },
    };

    const inverse = view.invertChanges(changes);
    view.applyChanges(changes);
    view.applyChanges(inverse);

    expect(getState()).toEqual(expectedState);
  });
});

describe('loaded records, while the indexes are deferred', () => {
  function loadView() {
    const view = createView({});
    view.loadRecords('items', [createItem({ id: 'item-1', qrCode: 'Label-1', caseId: 'case-1' })]);
    view.loadRecords('lines', [createLine()]);
    return view;
  }

  it.each<[string, (view: RecordView) => unknown]>([
    ['a code', (view) => view.getItemByCode('Label-1')],
    ['a code in another case', (view) => view.getItemsByCodeIgnoringCase('label-1')[0]],
    ['a case', (view) => view.getCaseItems('case-1')[0]],
    ['a line', (view) => view.getItem(view.getItemLines('item-1')[0]!.itemId)],
  ])('finds an item by %s', (_name, findItem) => {
    expect(findItem(loadView())).toMatchObject({ id: 'item-1' });
  });

  it('applies a later change after the loaded records', () => {
    const view = loadView();

    view.applyChanges({ saved: { items: [createItem({ id: 'item-1', qrCode: 'NEW' })] }, removedIds: {} });

    expect([view.getItemByCode('Label-1'), view.getItemByCode('NEW')?.id]).toEqual([undefined, 'item-1']);
  });

  it('keeps the first of two copies', () => {
    const view = loadView();

    view.loadRecords('lines', [createLine({ stage: 'picked' })]);

    expect(view.getItemLines('item-1')).toMatchObject([{ stage: 'pending' }]);
  });
});

it('finds the remaining records after a removal', () => {
  const view = createView({ items: ['a', 'b', 'c'].map((id) => createItem({ id })) });

  view.applyChanges({ saved: {}, removedIds: { items: ['a'] } });

  expect(['a', 'b', 'c'].map((id) => view.getItem(id)?.id)).toEqual([undefined, 'b', 'c']);
});
