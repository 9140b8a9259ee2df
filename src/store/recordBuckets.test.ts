import { createRecordBuckets, type RecordBuckets } from './recordBuckets';

const toRecords = (...ids: string[]) => ids.map((id) => ({ id }));

const getUnsavedIds = (buckets: RecordBuckets) =>
  buckets.getUnsavedBuckets().map(({ index, records }) => [index, ...records.map((record) => record.id)]);

it('starts another bucket at the capacity', () => {
  const buckets = createRecordBuckets(2);

  toRecords('a', 'b', 'c').forEach((record) => buckets.put(record));

  expect(getUnsavedIds(buckets)).toEqual([
    [0, 'a', 'b'],
    [1, 'c'],
  ]);
});

it('reuses the room of a deleted record, so the bucket count does not grow with history', () => {
  const buckets = createRecordBuckets(2);
  buckets.loadBucket(toRecords('a', 'b'));
  buckets.loadBucket(toRecords('c', 'd'));

  buckets.delete('a');
  buckets.put({ id: 'e' });

  expect(getUnsavedIds(buckets)).toEqual([[0, 'b', 'e']]);
});

it('keeps the first copy of a record that an interrupted save left in two buckets', () => {
  const buckets = createRecordBuckets(2);
  buckets.loadBucket(toRecords('a', 'b'));

  buckets.loadBucket(toRecords('a', 'c'));

  expect(getUnsavedIds(buckets)).toEqual([[1, 'c']]);
});
