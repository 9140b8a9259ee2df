import type { components } from '../shared/api/schema';

type Schemas = components['schemas'];

export type User = Schemas['User'];
export type Event = Schemas['Event'];
export type Item = Schemas['Item'];
export type PickLine = Schemas['PickLine'];
export type Movement = Schemas['Movement'];
export type MaintenanceOrder = Schemas['MaintenanceOrder'];
export type Incident = Schemas['Incident'];
export type Attendance = Schemas['Attendance'];
export type CrewMember = Schemas['CrewMember'];
export type Punch = Schemas['Punch'];

export type ScanEventInput = Schemas['ScanEventInput'];
export type PickLineInput = Schemas['PickLineInput'];
export type MovementInput = Schemas['MovementInput'];
export type IncidentInput = Schemas['IncidentInput'];
export type MaintenanceOrderInput = Schemas['MaintenanceOrderInput'];
export type AttendanceInput = Schemas['AttendanceInput'];
export type PunchInput = Schemas['PunchInput'];
export type ItemInput = Schemas['ItemInput'];
export type CodeAssignmentInput = Schemas['CodeAssignmentInput'];
type ScanReversalInput = Schemas['ScanReversalInput'];
export type WireOperation = Schemas['Operation'];

export type Role = User['role'];
export type ItemStatus = Item['status'];
export type LineStage = PickLine['stage'];
export type ScanStage = ScanEventInput['stage'];
export type CodeType = CodeAssignmentInput['codeType'];
export type IncidentCategory = Incident['category'];
export type OrderResult = NonNullable<MaintenanceOrder['result']>;

export interface RecordsByType {
  events: Event;
  items: Item;
  lines: PickLine;
  movements: Movement;
  orders: MaintenanceOrder;
  incidents: Incident;
  attendance: Attendance;
  crew: CrewMember;
  punches: Punch;
}

export type RecordType = keyof RecordsByType;

export const RECORD_TYPES: readonly RecordType[] = [
  'events',
  'items',
  'lines',
  'movements',
  'orders',
  'incidents',
  'attendance',
  'crew',
  'punches',
];

export type RecordSet = { [Type in RecordType]: RecordsByType[Type][] };

/** An id appears in `saved` or in `removedIds`, never in both. */
export interface RecordChanges {
  saved: Partial<RecordSet>;
  removedIds: Partial<Record<RecordType, string[]>>;
}

export interface ReversibleScan extends Pick<
  ScanEventInput,
  'id' | 'stage' | 'at' | 'eventId' | 'movementId'
> {
  /** Null when the scan has no line, or when its action added the line. */
  previousLine: Pick<PickLine, 'stage' | 'updatedAt' | 'updatedBy'> | null;
}

/** One action's scans of one item and the state before them. The phone has no scan history to derive it from. */
export interface UndoEntry {
  itemId: string;
  scans: ReversibleScan[];
  previousItem: Pick<Item, 'status' | 'statusChangedAt'>;
  /** The line that a swap removed. */
  replacedLine: PickLine | null;
}

export interface ScanReversal extends ScanReversalInput {
  /** Stays on the phone. */
  undo: UndoEntry;
}

export interface OperationRecords {
  items?: ItemInput[];
  codeAssignments?: CodeAssignmentInput[];
  pickLines?: PickLineInput[];
  movements?: MovementInput[];
  scanEvents?: ScanEventInput[];
  scanReversals?: ScanReversal[];
  incidents?: IncidentInput[];
  maintenanceOrders?: MaintenanceOrderInput[];
  attendance?: AttendanceInput[];
  punches?: PunchInput[];
}

/** An operation as the outbox stores it. */
export interface Operation extends OperationRecords {
  id: string;
  userId: string;
  companyId: string;
}

export function getLineId(eventId: string, itemId: string): string {
  return `${eventId}:${itemId}`;
}

export function getAttendanceId(eventId: string, userId: string): string {
  return `${eventId}:${userId}`;
}
