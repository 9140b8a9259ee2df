import { applyCodeAssignment, applyItem } from './apply/applyItems';
import { applyPickLine } from './apply/applyLines';
import { applyIncident, applyOrder } from './apply/applyMaintenance';
import { applyMovement } from './apply/applyMovements';
import { applyReversals } from './apply/applyReversals';
import { applyScans } from './apply/applyScans';
import { applyAttendance, applyPunch } from './apply/applyTimekeeping';
import { ChangeBuffer } from './apply/changeBuffer';
import type { Operation, RecordChanges } from './records';
import type { RecordView } from './recordView';

/**
 * The changes that the server will derive from `operation`, with record types in the server's order.
 * Pure and idempotent: an operation stays in the outbox until after the pull that contains its result.
 */
export function applyOperation(view: RecordView, operation: Operation): RecordChanges {
  const buffer = new ChangeBuffer(view);
  const { userId, companyId } = operation;

  operation.items?.forEach((item) => applyItem(buffer, item, companyId));
  operation.codeAssignments?.forEach((assignment) => applyCodeAssignment(buffer, assignment));
  operation.pickLines?.forEach((line) => applyPickLine(buffer, line));
  operation.movements?.forEach((movement) => applyMovement(buffer, movement, userId));
  applyScans(buffer, operation.scanEvents ?? [], userId);
  applyReversals(buffer, operation.scanReversals ?? [], userId);
  operation.incidents?.forEach((incident) => applyIncident(buffer, incident, userId));
  operation.maintenanceOrders?.forEach((order) => applyOrder(buffer, order, userId));
  operation.attendance?.forEach((mark) => applyAttendance(buffer, mark, userId));
  operation.punches?.forEach((punch) => applyPunch(buffer, punch, userId));

  return buffer.toChanges();
}
