import { RECORD_TYPES, type RecordSet } from '../src/domain/records';
import type { RecordView } from '../src/domain/recordView';
import type { PullResponse } from '../src/shared/api/types';

type AnyRecord = RecordSet[keyof RecordSet][number];

/** Records by type and id. */
export type Snapshot = Map<string, AnyRecord>;

function toSnapshot(sets: { [Type in keyof RecordSet]: readonly AnyRecord[] }[]): Snapshot {
  return new Map(
    sets.flatMap((set) =>
      RECORD_TYPES.flatMap((type) => set[type].map((record) => [`${type} ${record.id}`, record] as const)),
    ),
  );
}

export function takeViewSnapshot(view: RecordView): Snapshot {
  const events = view.getEvents();
  const items = view.getItems();
  return toSnapshot([
    {
      events,
      items,
      lines: [
        ...events.flatMap(({ id }) => view.getEventLines(id)),
        ...items.flatMap(({ id }) => view.getItemLines(id)),
      ],
      movements: view.getMovements(),
      orders: view.getOrders(),
      incidents: view.getIncidents(),
      attendance: events.flatMap(({ id }) => view.getEventAttendance(id)),
      crew: view.getCrew(),
      punches: view.getPunches(),
    },
  ]);
}

/** What a phone must show after `pages`: no tombstone and no merged item. */
export function takePullSnapshot(pages: PullResponse[]): Snapshot {
  const isHidden = (record: AnyRecord): boolean =>
    ('deleted' in record && record.deleted) || ('mergedIntoId' in record && record.mergedIntoId !== null);
  return new Map([...toSnapshot(pages)].filter(([, record]) => !isHidden(record)));
}

/** Compares whole records, or only `fields`. */
export function listDifferences(actual: Snapshot, expected: Snapshot, fields?: string[]): string[] {
  return [...new Set([...actual.keys(), ...expected.keys()])].flatMap((key) => {
    const [actualText, expectedText] = [actual, expected].map((snapshot) =>
      JSON.stringify(snapshot.get(key), fields),
    );
    return actualText === expectedText ? [] : [`${key} is ${actualText}, expected ${expectedText}`];
  });
}
