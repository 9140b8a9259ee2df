import type { Identified } from './recordTable';

/**
 * One collection's records in groups of at most `capacity`, each stored under one key. A record keeps its
 * bucket, so a change rewrites one bucket however large the collection is.
 */
export interface RecordBuckets {
  getBucketCount(): number;
  put(record: Identified): void;
  delete(id: string): void;
  /** Appends a bucket that was read from the database, and returns the records that it keeps. */
  loadBucket(records: Identified[]): Identified[];
  getUnsavedBuckets(): Bucket[];
}

export interface Bucket {
  index: number;
  records: Map<string, Identified>;
  isSaved: boolean;
}

export function createRecordBuckets(capacity: number): RecordBuckets {
  const buckets: Bucket[] = [];
  const bucketsById = new Map<string, Bucket>();
  const bucketsWithRoom = new Set<Bucket>();

  function appendBucket(isSaved: boolean): Bucket {
    const bucket = { index: buckets.length, records: new Map<string, Identified>(), isSaved };
    buckets.push(bucket);
    bucketsWithRoom.add(bucket);
    return bucket;
  }

  function insert(bucket: Bucket, record: Identified): void {
    bucket.records.set(record.id, record);
    bucketsById.set(record.id, bucket);
    if (bucket.records.size >= capacity) bucketsWithRoom.delete(bucket);
  }

  return {
    getBucketCount: () => buckets.length,
    put(record) {
      const bucket =
        bucketsById.get(record.id) ?? bucketsWithRoom.values().next().value ?? appendBucket(false);
      insert(bucket, record);
      bucket.isSaved = false;
    },
    delete(id) {
      const bucket = bucketsById.get(id);
      if (!bucket) return;
      bucket.records.delete(id);
      bucket.isSaved = false;
      bucketsById.delete(id);
      bucketsWithRoom.add(bucket);
    },
    loadBucket(records) {
      const bucket = appendBucket(true);
      for (const record of records) {
        // An interrupted save can leave a record in two buckets. The repeated pull updates the first copy.
        if (bucketsById.has(record.id)) bucket.isSaved = false;
        else insert(bucket, record);
      }
      return bucket.isSaved ? records : [...bucket.records.values()];
    },
    getUnsavedBuckets: () => buckets.filter((bucket) => !bucket.isSaved),
  };
}
