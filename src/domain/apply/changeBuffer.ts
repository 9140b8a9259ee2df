import type {
  Attendance,
  Event,
  Incident,
  Item,
  MaintenanceOrder,
  Movement,
  PickLine,
  Punch,
  RecordChanges,
} from '../records';
import { getLineId } from '../records';
import type { RecordView } from '../recordView';

/** The changes of one operation on top of a view, so that its later records see its earlier ones. */
export class ChangeBuffer {
  readonly items = new Map<string, Item>();
  /** Null marks a removed line. */
  readonly lines = new Map<string, PickLine | null>();
  readonly movements = new Map<string, Movement>();
  readonly orders = new Map<string, MaintenanceOrder>();
  readonly incidents = new Map<string, Incident>();
  readonly attendance = new Map<string, Attendance>();
  readonly punches = new Map<string, Punch>();

  constructor(readonly view: RecordView) {}

  getEvent(eventId: string): Event | undefined {
    return this.view.getEvent(eventId);
  }

  getItem(itemId: string): Item | undefined {
    const item = this.view.getItem(this.items.get(itemId)?.mergedIntoId ?? itemId);
    return this.items.get(item?.id ?? itemId) ?? item;
  }

  /** The id that `itemId` was merged into, or `itemId` itself. */
  resolveItemId(itemId: string): string {
    return this.getItem(itemId)?.id ?? itemId;
  }

  getLine(eventId: string, itemId: string): PickLine | undefined {
    const line = this.lines.get(getLineId(eventId, itemId));
    return line === undefined ? this.view.getLine(eventId, itemId) : (line ?? undefined);
  }

  /** Omits lines that this operation added. */
  getItemLines(itemId: string): PickLine[] {
    return this.view.getItemLines(itemId).flatMap((line) => this.getLine(line.eventId, itemId) ?? []);
  }

  getMovement(movementId: string): Movement | undefined {
    return this.movements.get(movementId) ?? this.view.getMovement(movementId);
  }

  /** Omits movements that this operation added. */
  getItemMovements(itemId: string): Movement[] {
    return this.view.getItemMovements(itemId).map((movement) => this.movements.get(movement.id) ?? movement);
  }

  getItemOrders(itemId: string): MaintenanceOrder[] {
    return [
      ...this.view.getItemOrders(itemId).filter((order) => !this.orders.has(order.id)),
      ...Array.from(this.orders.values()).filter((order) => order.itemId === itemId),
    ];
  }

  toChanges(): RecordChanges {
    const lines: PickLine[] = [];
    const removedLineIds: string[] = [];
    this.lines.forEach((line, lineId) => (line ? lines.push(line) : removedLineIds.push(lineId)));
    return {
      saved: {
        items: Array.from(this.items.values()),
        lines,
        movements: Array.from(this.movements.values()),
        orders: Array.from(this.orders.values()),
        incidents: Array.from(this.incidents.values()),
        attendance: Array.from(this.attendance.values()),
        punches: Array.from(this.punches.values()),
      },
      removedIds: { lines: removedLineIds },
    };
  }
}
