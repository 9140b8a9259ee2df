import { useMemo } from 'react';

import type { OrderedLines } from '../../domain/lineGroups';
import { orderLines, updateOrderedLines } from '../../domain/lineGroups';
import type { RecordView } from '../../domain/recordView';
import { useRecords } from '../../sync/hooks';

function createLineSelector(eventId: string): (view: RecordView) => OrderedLines {
  let lines: OrderedLines | null = null;
  return (view) => {
    lines = lines ? updateOrderedLines(view, eventId, lines) : orderLines(view, eventId);
    return lines;
  };
}

/** Sorts the event's lines once, and then updates that result after each change. */
export function useOrderedLines(eventId: string): OrderedLines {
  const selectLines = useMemo(() => createLineSelector(eventId), [eventId]);
  return useRecords(selectLines, [selectLines]);
}
