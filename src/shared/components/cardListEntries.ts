import type { ReactNode } from 'react';

import type { Tone } from '../theme/colors';

export interface CardListSection<Row> {
  key: string;
  title?: string;
  count?: number;
  tone?: Tone;
  right?: ReactNode;
  rows: readonly Row[];
}

interface RowEntry<Row> {
  kind: 'row';
  row: Row;
  isFirst: boolean;
  isLast: boolean;
}

export type CardListEntry<Row> = { kind: 'header'; section: CardListSection<Row> } | RowEntry<Row>;

/** Stops after at least `maxCount` entries. */
type SectionFlattener<Row> = (
  sections: readonly CardListSection<Row>[],
  maxCount: number,
) => CardListEntry<Row>[];

/** An unchanged row keeps its entry from the previous call, because FlashList compares entries by identity. */
export function createSectionFlattener<Row extends object>(): SectionFlattener<Row> {
  const entriesByRow = new WeakMap<Row, RowEntry<Row>>();

  function getRowEntry(row: Row, isFirst: boolean, isLast: boolean): RowEntry<Row> {
    const previous = entriesByRow.get(row);
    if (previous?.isFirst === isFirst && previous.isLast === isLast) return previous;
    const entry: RowEntry<Row> = { kind: 'row', row, isFirst, isLast };
    entriesByRow.set(row, entry);
    return entry;
  }

  return (sections, maxCount) => {
    const entries: CardListEntry<Row>[] = [];
    for (const section of sections) {
      if (entries.length >= maxCount) break;
      const lastIndex = section.rows.length - 1;
      const rows = section.rows.slice(0, maxCount - entries.length);
      if (section.title && lastIndex >= 0) entries.push({ kind: 'header', section });
      rows.forEach((row, index) => entries.push(getRowEntry(row, index === 0, index === lastIndex)));
    }
    return entries;
  };
}
