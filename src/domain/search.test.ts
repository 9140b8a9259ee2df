import { createItem, createView } from '../../dev/testing/factories';
import { filterItems, searchItems } from './search';

const NO_CODES = { qrCode: null, nfcUid: null, rfidEpc: null };
const ITEMS = [
  { id: 'top-12', name: 'Line array top 12″', category: 'Audio', qrCode: 'SPK0413' },
  { id: 'top-8', name: 'Line array top 8″', category: 'Audio', qrCode: 'SPK0500', rfidEpc: 'E2801212ABCD' },
  { id: 'cable', name: 'Câble XLR', category: 'Cables', nfcUid: '04A71C5EB26080' },
  { id: 'wash', name: 'LED wash', category: 'Iluminação', qrCode: 'LX-0207' },
].map((fields) => createItem({ ...NO_CODES, ...fields }));

const searchIds = (query: string, view = createView({ items: ITEMS })) =>
  searchItems(view, query).map(({ id }) => id);

it.each([
  ['a blank query, sorted by name', '  ', ['cable', 'wash', 'top-12', 'top-8']],
  ['any case and word order', 'TOP line', ['top-12', 'top-8']],
  ['a name without its accent', 'cable', ['cable']],
  ['an accent that the name lacks', 'wásh', ['wash']],
  ['a category', 'iluminacao', ['wash']],
  ['a name and a category together', 'audio 8', ['top-8']],
  ['part of a QR code', 'lx-02', ['wash']],
  ['part of an EPC', '12abcd', ['top-8']],
  ['a UID with separators', '04:A7:1c', ['cable']],
  ['a short number in the name but not in an EPC', 'array 12', ['top-12']],
  ['each item once', 'a', ['cable', 'wash', 'top-12', 'top-8']],
  ['nothing across two values', 'washlx', []],
  ['nothing for pattern characters', '.*', []],
])('matches %s', (_name, query, expectedIds) => {
  expect(searchIds(query)).toEqual(expectedIds);
});

it('follows renamed, added and removed items', () => {
  const view = createView({ items: ITEMS });
  searchIds('', view);
  const items = [createItem({ id: 'cable', name: 'Zip ties' }), createItem({ id: 'lamp', name: 'Lamp' })];
  view.applyChanges({ saved: { items }, removedIds: { items: ['top-8'] } });
  expect(searchIds('', view)).toEqual(['lamp', 'wash', 'top-12', 'cable']);
});

it("returns an item's current record after its status changes", () => {
  const view = createView({ items: ITEMS });
  searchIds('', view);
  view.applyChanges({ saved: { items: [{ ...view.getItem('wash')!, status: 'out' }] }, removedIds: {} });
  expect(searchItems(view, 'wash').map(({ status }) => status)).toEqual(['out']);
});

it.each([
  ['name', 'Beef stand'],
  ['category', 'Beef'],
  ['qrCode', 'BEEF-1'],
  ['nfcUid', '04BEEF'],
  ['rfidEpc', 'E280BEEF'],
])("follows a change of an item's %s", (field, value) => {
  const view = createView({ items: ITEMS });
  searchIds('beef', view);
  view.applyChanges({ saved: { items: [{ ...view.getItem('wash')!, [field]: value }] }, removedIds: {} });
  expect(searchIds('beef', view)).toEqual(['wash']);
});

it('filters a given list in its own order', () => {
  expect(filterItems([...ITEMS].reverse(), 'TOP audio').map(({ id }) => id)).toEqual(['top-8', 'top-12']);
});
