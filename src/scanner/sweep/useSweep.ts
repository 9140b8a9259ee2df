import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { getSweepRequests, previewSweep } from '../../domain/sweep';
import { POWER_DBM_BY_RANGE } from '../../rfid/radio';
import { useReaderState } from '../../rfid/ReaderContext';
import { createTagCollector, type SweepState, type TagCollector } from '../../rfid/tagCollector';
import { useRadio } from '../../rfid/useRadio';
import type { ScanTarget } from '../../shared/scanTypes';
import { useRecords, useUser } from '../../sync/hooks';
import { useBulkCheck } from '../check/useBulkCheck';
import { useCheckTarget } from '../check/useCheckTarget';
import {
  groupSweepRows,
  isRowTicked,
  setRowTicks,
  type SweepGroup,
  type SweepRow,
  type Ticks,
} from './sweepRows';

export interface Sweep extends SweepState {
  setPhase: TagCollector['setPhase'];
  rowsByGroup: Record<SweepGroup, SweepRow[]>;
  ticks: Ticks;
  setTicked: (rows: readonly SweepRow[], isTicked: boolean) => void;
  tickedCount: number;
  /** Can be true with no tick, because a lost item is recorded as found. */
  canConfirm: boolean;
  /** Resolves to whether the write succeeded. */
  confirmSweep: () => Promise<boolean>;
}

export function useSweep(target: ScanTarget): Sweep {
  const user = useUser();
  const checkTarget = useCheckTarget(target);
  const checkItems = useBulkCheck(target);
  const readRange = useReaderState((state) => state.readRange);
  const [collector] = useState(createTagCollector);
  const [ticks, setTicks] = useState<Ticks>(new Map());
  const state = useStore(collector.store);
  useRadio({ powerDbm: POWER_DBM_BY_RANGE[readRange] }, (finishPull) => collector.startPull(finishPull));

  // `epcs` changes only when a pull ends, so the running count recomputes none of this.
  const { epcs } = state;
  const preview = useRecords(
    (view) => previewSweep(view, user, checkTarget, epcs),
    [user, checkTarget, epcs],
  );
  const rowsByGroup = useMemo(() => groupSweepRows(preview), [preview]);
  const { requests, tickedCount } = useMemo(() => {
    const itemIds = rowsByGroup.willCheck.filter((row) => isRowTicked(row, ticks)).map((row) => row.key);
    const swaps = preview.swaps.filter(({ item }) => ticks.get(item.id));
    return {
      requests: getSweepRequests(preview, itemIds, swaps),
      tickedCount: itemIds.length + swaps.length,
    };
  }, [preview, rowsByGroup, ticks]);

  return {
    ...state,
    setPhase: collector.setPhase,
    rowsByGroup,
    ticks,
    setTicked: (rows, isTicked) => setTicks((current) => setRowTicks(current, rows, isTicked)),
    tickedCount,
    canConfirm: requests.length > 0,
    confirmSweep: () => checkItems(requests, 'rfid_sweep'),
  };
}
