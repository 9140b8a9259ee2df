import { createEvent, createItem, createLine, DEFAULT_TIME } from '../../dev/testing/factories';
import { parseBucket, serializeBucket } from './bucketFormat';

const ITEMS = [
  createItem(),
  createItem({
    id: 'item-2',
    companyId: 'company-2',
    name: 'Câble "XLR"\n',
    category: 'Cables',
    qrCode: null,
    nfcUid: '04A71C5E',
    rfidEpc: 'E2801160',
    caseId: 'item-1',
    isCase: true,
    status: 'out',
    statusChangedAt: DEFAULT_TIME,
    mergedIntoId: 'item-3',
  }),
];
const LINES = [
  createLine(),
  createLine({
    eventId: 'event-2',
    itemId: 'item-2',
    stage: 'loaded',
    updatedAt: '2027-03-02T08:00:00.000Z',
    updatedBy: 'user-1',
    replacesItemId: 'item-3',
  }),
];

it.each([
  ['items that differ in every field', 'items', ITEMS],
  ['items that share most values', 'items', ['a', 'b', 'c'].map((id) => createItem({ id }))],
  ['one item', 'items', [createItem()]],
  ['no item', 'items', []],
  ['lines', 'lines', LINES],
  ['no line', 'lines', []],
  ['events', 'events', [createEvent()]],
] as const)('reads back %s', (_name, type, records) => {
  expect(parseBucket(type, serializeBucket(type, records))).toEqual(records);
});

it('stores a value that all items share once', () => {
  const items = ['a', 'b', 'c'].map((id) => createItem({ id }));

  expect(serializeBucket('items', items).match(/Stage monitor/g)).toHaveLength(1);
});

it.each([
  ['truncated text', 'items', serializeBucket('items', ITEMS).slice(0, -5)],
  ['a list of items', 'items', JSON.stringify(ITEMS)],
  ['a missing column', 'lines', '{"recordCount":1,"columns":{}}'],
  ['a short column', 'items', serializeBucket('items', ITEMS).replace('"recordCount":2', '"recordCount":3')],
  ['an object in place of a list', 'events', '{}'],
] as const)('returns null for %s', (_name, type, text) => {
  expect(parseBucket(type, text)).toBeNull();
});
