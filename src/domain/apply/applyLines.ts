import type { CheckStage } from '../../shared/scanTypes';
import type { PickLine, PickLineInput } from '../records';
import { getLineId } from '../records';
import { hasReachedStage, LINE_STAGES } from '../stages';
import type { ChangeBuffer } from './changeBuffer';

interface LineScan {
  eventId: string;
  itemId: string;
  stage: CheckStage;
  at: string;
}

function createPendingLine(eventId: string, itemId: string, updatedAt: string): PickLine {
  return {
    id: getLineId(eventId, itemId),
    eventId,
    itemId,
    stage: 'pending',
    updatedAt,
    updatedBy: null,
    replacesItemId: null,
    deleted: false,
  };
}

/** Adds the line as pending: its stage comes from the scan beside it. */
export function applyPickLine(buffer: ChangeBuffer, input: PickLineInput): void {
  const itemId = buffer.resolveItemId(input.itemId);
  if (buffer.getLine(input.eventId, itemId)) return;

  const replacedLine = input.replacesItemId
    ? buffer.getLine(input.eventId, buffer.resolveItemId(input.replacesItemId))
    : undefined;
  if (replacedLine?.stage === 'pending') buffer.lines.set(replacedLine.id, null);

  const line = createPendingLine(input.eventId, itemId, input.updatedAt);
  buffer.lines.set(line.id, { ...line, replacesItemId: input.replacesItemId ?? null });
}

/** A scan on a line that the back office has removed restores the line. */
export function applyLineScan(buffer: ChangeBuffer, scan: LineScan, userId: string): void {
  const line =
    buffer.getLine(scan.eventId, scan.itemId) ?? createPendingLine(scan.eventId, scan.itemId, scan.at);
  const stage = LINE_STAGES[scan.stage];
  const isCurrent =
    line.stage === stage ? scan.at >= line.updatedAt : !hasReachedStage(line.stage, scan.stage);
  if (isCurrent) buffer.lines.set(line.id, { ...line, stage, updatedAt: scan.at, updatedBy: userId });
}
