import type { Identified } from './recordTable';

export interface Bucket {
  index: number;
  records: Identified[];
  isSaved: boolean;
}

/**
 * One type's records in groups of at most `capacity`, each stored under one key. A record keeps its
 * bucket, so a change rewrites one bucket however many records there are.
 */
export interface RecordBuckets {
  getBucketCount(): number;
  put(record: Identified): void;
  delete(id: string): void;
  /** Appends a bucket that was read from the database. */
  loadBucket(records: readonly Identified[]): void;
  getUnsavedBuckets(): Bucket[];
}

export function createRecordBuckets(capacity: number): RecordBuckets {
  const buckets: Bucket[] = [];
  const bucketsById = new Map<string, Bucket>();
  const bucketsWithRoom = new Set<Bucket>();

  function appendBucket(): Bucket {
    const bucket = { index: buckets.length, records: [], isSaved: false };
    buckets.push(bucket);
    bucketsWithRoom.add(bucket);
    return bucket;
  }

  function insertRecord(bucket: Bucket, record: Identified): void {
    bucket.records.push(record);
    bucketsById.set(record.id, bucket);
    if (bucket.records.length >= capacity) bucketsWithRoom.delete(bucket);
  }

  const findRecordIndex = (bucket: Bucket, id: string): number =>
    bucket.records.findIndex((record) => record.id === id);

  return {
    getBucketCount: () => buckets.length,
    put(record) {
      const currentBucket = bucketsById.get(record.id);
      const bucket = currentBucket ?? bucketsWithRoom.values().next().value ?? appendBucket();
      if (currentBucket) bucket.records[findRecordIndex(bucket, record.id)] = record;
      else insertRecord(bucket, record);
      bucket.isSaved = false;
    },
    delete(id) {
      const bucket = bucketsById.get(id);
      if (!bucket) return;
      bucket.records.splice(findRecordIndex(bucket, id), 1);
      bucket.isSaved = false;
      bucketsById.delete(id);
      bucketsWithRoom.add(bucket);
    },
    loadBucket(records) {
      const bucket = appendBucket();
      // An interrupted save can leave a record in two buckets. The repeated pull updates the first copy.
      for (const record of records) if (!bucketsById.has(record.id)) insertRecord(bucket, record);
      bucket.isSaved = bucket.records.length === records.length;
    },
    getUnsavedBuckets: () => buckets.filter((bucket) => !bucket.isSaved),
  };
}
