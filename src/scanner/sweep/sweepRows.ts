import type { SkippedItem } from '../../domain/evaluateScan';
import type { SweepCandidate, SweepPreview } from '../../domain/sweep';
import type { Swap } from '../../domain/unlistedItems';

export type SweepGroup = 'willCheck' | 'alreadyDone' | 'notListed' | 'unknown' | 'refused';

export type SweepRow =
  | { kind: 'candidate'; key: string; candidate: SweepCandidate }
  | { kind: 'swap'; key: string; swap: Swap }
  | { kind: 'skipped'; key: string; skipped: SkippedItem }
  | { kind: 'unknown'; key: string };

/** The user's ticks by row key. They persist when the preview is recomputed; other rows keep their default. */
export type Ticks = ReadonlyMap<string, boolean>;

function toSkippedRow(skipped: SkippedItem): SweepRow {
  return { kind: 'skipped', key: skipped.item.id, skipped };
}

/** A row's key is its item id, or its EPC when unknown. Swaps lead their group. */
export function groupSweepRows(preview: SweepPreview): Record<SweepGroup, SweepRow[]> {
  const swappedItemIds = new Set(preview.swaps.map(({ item }) => item.id));
  return {
    willCheck: preview.willCheck.map((candidate) => ({
      kind: 'candidate',
      key: candidate.item.id,
      candidate,
    })),
    alreadyDone: preview.alreadyDone.map(toSkippedRow),
    notListed: [
      ...preview.swaps.map((swap): SweepRow => ({ kind: 'swap', key: swap.item.id, swap })),
      ...preview.notListed.filter(({ item }) => !swappedItemIds.has(item.id)).map(toSkippedRow),
    ],
    unknown: preview.unknownCodes.map((key) => ({ kind: 'unknown', key })),
    refused: preview.refused.map(toSkippedRow),
  };
}

export function isTickable(row: SweepRow): boolean {
  return row.kind === 'candidate' || row.kind === 'swap';
}

/** Swaps, and candidates that may be stray reads, start unticked. */
export function isRowTicked(row: SweepRow, ticks: Ticks): boolean {
  if (!isTickable(row)) return false;
  return ticks.get(row.key) ?? (row.kind === 'candidate' && row.candidate.strayReason === null);
}

export function setRowTicks(ticks: Ticks, rows: readonly SweepRow[], isTicked: boolean): Ticks {
  const nextTicks = new Map(ticks);
  rows.forEach((row) => nextTicks.set(row.key, isTicked));
  return nextTicks;
}
