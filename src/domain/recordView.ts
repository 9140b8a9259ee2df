import type {
  Attendance,
  CrewMember,
  Event,
  Incident,
  Item,
  MaintenanceOrder,
  Movement,
  PickLine,
  Punch,
} from './records';

/**
 * Read access to the phone's records. Records and lists are immutable, and lists have no defined order.
 * A record, the list of all records of a type and an event's lines keep their identity until they change.
 */
export interface RecordView {
  /** Increases with each change to an item or a line. */
  getItemRevision(): number;
  /** The items that changed, or whose lines did, after `revision`. Null when there are too many to list. */
  getChangedItemIds(revision: number): readonly string[] | null;

  getEvent(eventId: string): Event | undefined;
  getEvents(): readonly Event[];

  /** Follows `mergedIntoId`, so the result's id can differ from `itemId`. */
  getItem(itemId: string): Item | undefined;
  /** Omits merged items. The first call after an item changes copies the catalogue. */
  getItems(): readonly Item[];
  /** Matches a normalised code of any type exactly. */
  getItemByCode(code: string): Item | undefined;
  getItemsByCodeIgnoringCase(code: string): readonly Item[];
  /** Direct children only. */
  getCaseItems(caseId: string): readonly Item[];

  getLine(eventId: string, itemId: string): PickLine | undefined;
  getEventLines(eventId: string): readonly PickLine[];
  getItemLines(itemId: string): readonly PickLine[];

  getMovement(movementId: string): Movement | undefined;
  getMovements(): readonly Movement[];
  getItemMovements(itemId: string): readonly Movement[];

  getOrder(orderId: string): MaintenanceOrder | undefined;
  getOrders(): readonly MaintenanceOrder[];
  getItemOrders(itemId: string): readonly MaintenanceOrder[];

  getIncident(incidentId: string): Incident | undefined;
  getIncidents(): readonly Incident[];
  getItemIncidents(itemId: string): readonly Incident[];

  getAttendance(eventId: string, userId: string): Attendance | undefined;
  getEventAttendance(eventId: string): readonly Attendance[];

  getCrewMember(userId: string): CrewMember | undefined;
  getCrew(): readonly CrewMember[];

  getPunch(punchId: string): Punch | undefined;
  getPunches(): readonly Punch[];
}
