import type { MovementInput, ScanEventInput } from '../records';
import type { ChangeBuffer } from './changeBuffer';

type MovementScan = Pick<ScanEventInput, 'itemId' | 'movementId' | 'stage' | 'at'>;

export function applyMovement(buffer: ChangeBuffer, input: MovementInput, userId: string): void {
  if (buffer.getMovement(input.id)) return;
  buffer.movements.set(input.id, {
    id: input.id,
    reason: input.reason,
    destination: input.destination,
    expectedReturn: input.expectedReturn,
    itemIds: Array.from(new Set(input.itemIds.map((itemId) => buffer.resolveItemId(itemId)))),
    returnedIds: [],
    status: 'open',
    createdBy: userId,
    createdAt: input.createdAt,
    closedAt: null,
  });
}

/** Adds or removes the adhoc_in scans among `scans`. Replaces each movement once, however many scans it has. */
export function updateReturnedIds(
  buffer: ChangeBuffer,
  scans: readonly MovementScan[],
  change: 'add' | 'delete',
): void {
  const returns = scans.filter((scan) => scan.stage === 'adhoc_in');
  for (const movementId of new Set(returns.map((scan) => scan.movementId))) {
    const movement = movementId ? buffer.getMovement(movementId) : undefined;
    if (!movement) continue;

    const returnedIdSet = new Set(movement.returnedIds);
    let latestAt = movement.createdAt;
    for (const scan of returns.filter((candidate) => candidate.movementId === movementId)) {
      returnedIdSet[change](buffer.resolveItemId(scan.itemId));
      if (scan.at > latestAt) latestAt = scan.at;
    }
    const returnedIds = movement.itemIds.filter((itemId) => returnedIdSet.has(itemId));
    const isClosed = returnedIds.length === movement.itemIds.length;
    buffer.movements.set(movement.id, {
      ...movement,
      returnedIds,
      status: isClosed ? 'closed' : 'open',
      closedAt: isClosed ? (movement.closedAt ?? latestAt) : null,
    });
  }
}
