import type {
  Attendance,
  Event,
  Incident,
  Item,
  MaintenanceOrder,
  Movement,
  PickLine,
  Punch,
  RecordSet,
  User,
} from '../../src/domain/records';
import { getAttendanceId, getLineId } from '../../src/domain/records';
import { RecordIndex } from '../../src/store/recordIndex';

/** The time of every record that a test does not date itself. */
export const DEFAULT_TIME = '2027-03-01T08:00:00.000Z';

export function createUser(fields: Partial<User> = {}): User {
  return {
    id: 'user-1',
    name: 'Ana Ribeiro',
    role: 'warehouse',
    companyId: 'company-1',
    email: 'ana@example.com',
    hasPassword: true,
    ...fields,
  };
}

export function createEvent(fields: Partial<Event> = {}): Event {
  return {
    id: 'event-1',
    companyId: 'company-1',
    name: 'Harbour Jazz Night',
    startAt: '2027-03-13T19:00:00.000Z',
    endAt: '2027-03-13T23:00:00.000Z',
    venueName: 'Pier 4 Pavilion',
    address: '4 Harbour Road',
    lat: null,
    lng: null,
    referencePoint: 'Loading dock behind the ticket office',
    status: 'planned',
    crewIds: [],
    deleted: false,
    ...fields,
  };
}

/** The QR code defaults to the id in upper case: `ITEM-1` for `item-1`. */
export function createItem(fields: Partial<Item> = {}): Item {
  const id = fields.id ?? 'item-1';
  return {
    id,
    companyId: 'company-1',
    name: 'Stage monitor',
    category: 'Audio',
    qrCode: id.toUpperCase(),
    nfcUid: null,
    rfidEpc: null,
    caseId: null,
    isCase: false,
    status: 'in_stock',
    statusChangedAt: null,
    mergedIntoId: null,
    ...fields,
  };
}

export function createLine(fields: Partial<PickLine> = {}): PickLine {
  const { eventId = 'event-1', itemId = 'item-1' } = fields;
  return {
    id: getLineId(eventId, itemId),
    eventId,
    itemId,
    stage: 'pending',
    updatedAt: DEFAULT_TIME,
    updatedBy: null,
    replacesItemId: null,
    deleted: false,
    ...fields,
  };
}

export function createMovement(fields: Partial<Movement> = {}): Movement {
  return {
    id: 'movement-1',
    reason: 'Rehearsal',
    destination: 'Studio B',
    expectedReturn: '2027-03-14',
    itemIds: ['item-1'],
    returnedIds: [],
    status: 'open',
    createdBy: 'user-1',
    createdAt: DEFAULT_TIME,
    closedAt: null,
    ...fields,
  };
}

export function createOrder(fields: Partial<MaintenanceOrder> = {}): MaintenanceOrder {
  return {
    id: 'order-1',
    itemId: 'item-1',
    incidentId: null,
    openedAt: DEFAULT_TIME,
    closedAt: null,
    closedBy: null,
    result: null,
    status: 'open',
    ...fields,
  };
}

export function createIncident(fields: Partial<Incident> = {}): Incident {
  return {
    id: 'incident-1',
    itemId: 'item-1',
    eventId: null,
    category: 'damage',
    description: 'The grille is dented.',
    photoIds: [],
    photoUris: [],
    createdBy: 'user-1',
    at: DEFAULT_TIME,
    sendToMaintenance: false,
    neverReturned: false,
    ...fields,
  };
}

export function createAttendance(fields: Partial<Attendance> = {}): Attendance {
  const { eventId = 'event-1', userId = 'user-1' } = fields;
  return {
    id: getAttendanceId(eventId, userId),
    eventId,
    userId,
    status: 'present',
    markedBy: userId,
    at: DEFAULT_TIME,
    isMarkedByLead: false,
    ...fields,
  };
}

export function createPunch(fields: Partial<Punch> = {}): Punch {
  return {
    id: 'punch-1',
    userId: 'user-1',
    type: 'in',
    at: DEFAULT_TIME,
    lat: null,
    lng: null,
    eventId: null,
    isEnteredLater: false,
    deleted: false,
    ...fields,
  };
}

export function createView(records: Partial<RecordSet> = {}): RecordIndex {
  const view = new RecordIndex();
  view.applyChanges({ saved: records, removedIds: {} });
  return view;
}
