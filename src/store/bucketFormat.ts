import { getLineId, type Item, type PickLine, type RecordSet, type RecordType } from '../domain/records';
import type { Identified } from './recordTable';

// Items and lines are nearly all of a phone's records, and are stored by column. That halves the text that a
// launch reads and parses. A bucket of any other type is a list of its records.

/** Each field's values in record order. A column with one value holds that value for every record. */
interface ColumnBucket<Row> {
  recordCount: number;
  columns: { [Field in keyof Row]: Row[Field][] };
}

function toColumnBucket(
  records: readonly object[],
  omittedField?: string,
): ColumnBucket<Record<string, unknown>> {
  const columns: Record<string, unknown[]> = {};
  for (const field of Object.keys(records[0] ?? {})) {
    if (field === omittedField) continue;
    const values = records.map((record): unknown => Reflect.get(record, field));
    columns[field] = values.every((value) => value === values[0]) ? values.slice(0, 1) : values;
  }
  return { recordCount: records.length, columns };
}

function getValue<Value>(column: Value[], index: number): Value {
  const value = column[column.length === 1 ? 0 : index];
  if (value === undefined) throw new RangeError(`The column has no value at index=${index}.`);
  return value;
}

// Hermes builds an object literal several times faster than it assigns fields by name.
function toItems({ recordCount, columns }: ColumnBucket<Item>): Item[] {
  return Array.from({ length: recordCount }, (_, index) => ({
    id: getValue(columns.id, index),
    companyId: getValue(columns.companyId, index),
    name: getValue(columns.name, index),
    category: getValue(columns.category, index),
    qrCode: getValue(columns.qrCode, index),
    nfcUid: getValue(columns.nfcUid, index),
    rfidEpc: getValue(columns.rfidEpc, index),
    caseId: getValue(columns.caseId, index),
    isCase: getValue(columns.isCase, index),
    status: getValue(columns.status, index),
    statusChangedAt: getValue(columns.statusChangedAt, index),
    mergedIntoId: getValue(columns.mergedIntoId, index),
  }));
}

function toLines({ recordCount, columns }: ColumnBucket<Omit<PickLine, 'id'>>): PickLine[] {
  return Array.from({ length: recordCount }, (_, index) => {
    const eventId = getValue(columns.eventId, index);
    const itemId = getValue(columns.itemId, index);
    return {
      id: getLineId(eventId, itemId),
      eventId,
      itemId,
      stage: getValue(columns.stage, index),
      updatedAt: getValue(columns.updatedAt, index),
      updatedBy: getValue(columns.updatedBy, index),
      replacesItemId: getValue(columns.replacesItemId, index),
      deleted: getValue(columns.deleted, index),
    };
  });
}

export function serializeBucket(type: RecordType, records: readonly Identified[]): string {
  if (type === 'items') return JSON.stringify(toColumnBucket(records));
  if (type === 'lines') return JSON.stringify(toColumnBucket(records, 'id'));
  return JSON.stringify(records);
}

/** Returns null when `text` is not the result of `serializeBucket` for `type`. */
export function parseBucket(type: RecordType, text: string): RecordSet[RecordType] | null {
  try {
    // Only this app writes the database, and a bucket holds records of the type that its key names.
    const bucket: unknown = JSON.parse(text);
    if (type !== 'items' && type !== 'lines') return Array.isArray(bucket) ? bucket : null;
    if (typeof (bucket as ColumnBucket<unknown>).recordCount !== 'number') return null;
    return type === 'items'
      ? toItems(bucket as ColumnBucket<Item>)
      : toLines(bucket as ColumnBucket<PickLine>);
  } catch {
    return null;
  }
}
