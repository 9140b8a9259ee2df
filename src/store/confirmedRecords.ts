import { RECORD_TYPES, type RecordChanges, type RecordType } from '../domain/records';
import { processInBatches } from './batches';
import { parseBucket, serializeBucket } from './bucketFormat';
import { filterKeys, parseStoredJson, type Database } from './database';
import { createRecordBuckets, type RecordBuckets } from './recordBuckets';
import { RecordIndex } from './recordIndex';

const CHECKPOINT_KEY = 'checkpoint';
const BUCKET_KEY_PREFIX = 'records:';
/** Increment this when a record's shape changes: the phone then pulls everything again. */
const FORMAT_VERSION = 1;
/** A scan that arrives during a large save waits for one such write at most. */
const BUCKETS_PER_WRITE = 25;

/** Each keeps a bucket of the largest possible records under 500 KB. */
const BUCKET_CAPACITIES: Record<RecordType, number> = {
  events: 25,
  items: 100,
  lines: 100,
  movements: 1,
  orders: 100,
  incidents: 20,
  attendance: 100,
  crew: 100,
  punches: 100,
};

export interface PullPosition {
  cursor: number;
  syncEpoch: string;
  clockOffsetMs: number;
  lastSyncAtMs: number | null;
}

interface Checkpoint extends PullPosition {
  formatVersion: number;
  generation: string;
  bucketCounts: Record<RecordType, number>;
}

/** The stored copy of what the server has sent. */
export interface ConfirmedRecords {
  applyChanges(changes: RecordChanges): void;
  /** Writes the changed buckets and then `position`, so that an interrupted save is pulled again. */
  save(position: PullPosition): Promise<void>;
}

function mapRecordTypes<Value>(getValue: (type: RecordType) => Value): Record<RecordType, Value> {
  // `Object.fromEntries` loses the type of its keys.
  return Object.fromEntries(RECORD_TYPES.map((type) => [type, getValue(type)])) as Record<RecordType, Value>;
}

const createEmptyBuckets = (): Record<RecordType, RecordBuckets> =>
  mapRecordTypes((type) => createRecordBuckets(BUCKET_CAPACITIES[type]));

const getGenerationPrefix = (generation: string): string => `${BUCKET_KEY_PREFIX}${generation}:`;

const getBucketKey = (generation: string, type: RecordType, index: number): string =>
  `${getGenerationPrefix(generation)}${type}:${index}`;

/**
 * `generation` is unique to each pull from zero and prefixes its keys. The checkpoint names one, so the
 * previous records stay usable until their replacement is complete.
 */
export function createConfirmedRecords(
  database: Database,
  generation: string,
  buckets = createEmptyBuckets(),
): ConfirmedRecords {
  let areOtherGenerationsRemoved = false;

  async function saveBuckets(): Promise<void> {
    const unsaved = RECORD_TYPES.flatMap((type) =>
      buckets[type].getUnsavedBuckets().map((bucket) => ({ type, bucket })),
    );
    await processInBatches(unsaved, BUCKETS_PER_WRITE, async (batch) => {
      await database.write(
        Object.fromEntries(
          batch.map(({ type, bucket }) => [
            getBucketKey(generation, type, bucket.index),
            serializeBucket(type, bucket.records),
          ]),
        ),
      );
      for (const { bucket } of batch) bucket.isSaved = true;
    });
  }

  async function removeOtherGenerations(): Promise<void> {
    const keys = filterKeys(await database.getKeys(), BUCKET_KEY_PREFIX);
    await database.remove(keys.filter((key) => !key.startsWith(getGenerationPrefix(generation))));
    areOtherGenerationsRemoved = true;
  }

  return {
    applyChanges({ saved, removedIds }) {
      for (const type of RECORD_TYPES) {
        removedIds[type]?.forEach((id) => buckets[type].delete(id));
        saved[type]?.forEach((record) => buckets[type].put(record));
      }
    },
    async save(position) {
      await saveBuckets();
      const bucketCounts = mapRecordTypes((type) => buckets[type].getBucketCount());
      const checkpoint: Checkpoint = { ...position, formatVersion: FORMAT_VERSION, generation, bucketCounts };
      await database.write({ [CHECKPOINT_KEY]: JSON.stringify(checkpoint) });
      if (!areOtherGenerationsRemoved) await removeOtherGenerations();
    },
  };
}

export interface LoadedRecords {
  confirmed: ConfirmedRecords;
  position: PullPosition;
  /** Holds the records. `confirmed` holds them once the backlog of `index` is flushed. */
  index: RecordIndex;
}

/** Resolves to null when nothing is stored or any of it is unreadable. */
export async function loadConfirmedRecords(database: Database): Promise<LoadedRecords | null> {
  const [entry] = await database.read([CHECKPOINT_KEY]);
  const checkpoint = entry && parseStoredJson<Checkpoint>(entry[1]);
  if (checkpoint?.formatVersion !== FORMAT_VERSION) return null;
  const { generation, bucketCounts, cursor, syncEpoch, clockOffsetMs, lastSyncAtMs } = checkpoint;

  const buckets = createEmptyBuckets();
  const index = new RecordIndex();

  /** Resolves to whether every bucket of `type` is readable. */
  async function loadType(type: RecordType): Promise<boolean> {
    const keys = Array.from({ length: bucketCounts[type] }, (_, bucketIndex) =>
      getBucketKey(generation, type, bucketIndex),
    );
    const entries = await database.read(keys);
    for (const [, text] of entries) {
      const records = parseBucket(type, text);
      if (!records) return false;
      index.loadRecords(type, records);
      index.backlog.defer(() => buckets[type].loadBucket(records));
    }
    return entries.length === keys.length;
  }

  // The storage reads one type while another is parsed.
  if ((await Promise.all(RECORD_TYPES.map(loadType))).includes(false)) return null;
  return {
    confirmed: createConfirmedRecords(database, generation, buckets),
    position: { cursor, syncEpoch, clockOffsetMs, lastSyncAtMs },
    index,
  };
}
