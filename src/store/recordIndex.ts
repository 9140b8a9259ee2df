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
  RecordChanges,
  RecordsByType,
  RecordSet,
  RecordType,
} from '../domain/records';
import { getAttendanceId, RECORD_TYPES } from '../domain/records';
import type { RecordView } from '../domain/recordView';
import { Backlog } from './backlog';
import { ChangeLog } from './changeLog';
import { RecordTable } from './recordTable';
import { CodeIndex, EventLineIndex, GroupIndex } from './tableIndexes';

/** The phone's records in memory. A change costs in proportion to its own size, not to the catalogue's. */
export class RecordIndex implements RecordView {
  private readonly itemChanges = new ChangeLog();
  private readonly itemIdsByCode = new CodeIndex();
  private readonly itemIdsByCase = new GroupIndex<Item>((item) => (item.mergedIntoId ? null : item.caseId));
  private readonly linesByEvent = new EventLineIndex();
  private readonly lineIdsByItem = new GroupIndex<PickLine>((line) => line.itemId);
  private readonly movementIdsByItem = new GroupIndex<Movement>((movement) => movement.itemIds);
  private readonly orderIdsByItem = new GroupIndex<MaintenanceOrder>((order) => order.itemId);
  private readonly incidentIdsByItem = new GroupIndex<Incident>((incident) => incident.itemId);
  private readonly attendanceIdsByEvent = new GroupIndex<Attendance>((mark) => mark.eventId);

  /** Holds the work on the large indexes that the Agenda does not read, so that a launch does not wait for it. */
  readonly backlog = new Backlog();

  private readonly tables: { [Type in RecordType]: RecordTable<RecordsByType[Type]> } = {
    events: new RecordTable(this.backlog),
    items: new RecordTable(this.backlog, {
      deferred: [
        this.itemIdsByCode,
        this.itemIdsByCase,
        this.itemChanges.createIndex<Item>((item) => item.id),
      ],
    }),
    lines: new RecordTable(this.backlog, {
      immediate: [this.linesByEvent],
      deferred: [this.lineIdsByItem, this.itemChanges.createIndex<PickLine>((line) => line.itemId)],
    }),
    movements: new RecordTable(this.backlog, { immediate: [this.movementIdsByItem] }),
    orders: new RecordTable(this.backlog, { immediate: [this.orderIdsByItem] }),
    incidents: new RecordTable(this.backlog, { immediate: [this.incidentIdsByItem] }),
    attendance: new RecordTable(this.backlog, { immediate: [this.attendanceIdsByEvent] }),
    crew: new RecordTable(this.backlog),
    punches: new RecordTable(this.backlog),
  };

  private catalogue: { source: readonly Item[]; unmergedItems: readonly Item[] } | null = null;

  /** Adds stored records. Of two records with one id, it keeps the first. */
  loadRecords<Type extends RecordType>(type: Type, records: readonly RecordsByType[Type][]): void {
    this.tables[type].load(records);
  }

  applyChanges(changes: RecordChanges): void {
    RECORD_TYPES.forEach((type) => this.applyChangesOfType(type, changes));
  }

  /** The changes that roll `changes` back. Call it before `applyChanges(changes)`. */
  invertChanges(changes: RecordChanges): RecordChanges {
    const inverse: RecordChanges = { saved: {}, removedIds: {} };
    RECORD_TYPES.forEach((type) => this.invertChangesOfType(type, changes, inverse));
    return inverse;
  }

  getItemRevision(): number {
    this.backlog.flush();
    return this.itemChanges.getRevision();
  }

  getChangedItemIds(revision: number): readonly string[] | null {
    this.backlog.flush();
    return this.itemChanges.getKeysSince(revision);
  }

  getEvent(eventId: string): Event | undefined {
    return this.tables.events.get(eventId);
  }

  getEvents(): readonly Event[] {
    return this.tables.events.getAll();
  }

  getItem(itemId: string): Item | undefined {
    const item = this.tables.items.get(itemId);
    return item?.mergedIntoId ? this.tables.items.get(item.mergedIntoId) : item;
  }

  getItems(): readonly Item[] {
    const source = this.tables.items.getAll();
    if (this.catalogue?.source !== source) {
      this.catalogue = { source, unmergedItems: source.filter((item) => item.mergedIntoId === null) };
    }
    return this.catalogue.unmergedItems;
  }

  getItemByCode(code: string): Item | undefined {
    this.backlog.flush();
    const itemId = this.itemIdsByCode.getId(code);
    return itemId === undefined ? undefined : this.tables.items.get(itemId);
  }

  getItemsByCodeIgnoringCase(code: string): readonly Item[] {
    this.backlog.flush();
    return this.tables.items.getMany(this.itemIdsByCode.getIdsIgnoringCase(code));
  }

  getCaseItems(caseId: string): readonly Item[] {
    this.backlog.flush();
    return this.tables.items.getMany(this.itemIdsByCase.getIds(caseId));
  }

  getLine(eventId: string, itemId: string): PickLine | undefined {
    return this.linesByEvent.get(eventId, itemId);
  }

  getEventLines(eventId: string): readonly PickLine[] {
    return this.linesByEvent.getAll(eventId);
  }

  getItemLines(itemId: string): readonly PickLine[] {
    this.backlog.flush();
    return this.tables.lines.getMany(this.lineIdsByItem.getIds(itemId));
  }

  getMovement(movementId: string): Movement | undefined {
    return this.tables.movements.get(movementId);
  }

  getMovements(): readonly Movement[] {
    return this.tables.movements.getAll();
  }

  getItemMovements(itemId: string): readonly Movement[] {
    return this.tables.movements.getMany(this.movementIdsByItem.getIds(itemId));
  }

  getOrder(orderId: string): MaintenanceOrder | undefined {
    return this.tables.orders.get(orderId);
  }

  getOrders(): readonly MaintenanceOrder[] {
    return this.tables.orders.getAll();
  }

  getItemOrders(itemId: string): readonly MaintenanceOrder[] {
    return this.tables.orders.getMany(this.orderIdsByItem.getIds(itemId));
  }

  getIncident(incidentId: string): Incident | undefined {
    return this.tables.incidents.get(incidentId);
  }

  getIncidents(): readonly Incident[] {
    return this.tables.incidents.getAll();
  }

  getItemIncidents(itemId: string): readonly Incident[] {
    return this.tables.incidents.getMany(this.incidentIdsByItem.getIds(itemId));
  }

  getAttendance(eventId: string, userId: string): Attendance | undefined {
    return this.tables.attendance.get(getAttendanceId(eventId, userId));
  }

  getEventAttendance(eventId: string): readonly Attendance[] {
    return this.tables.attendance.getMany(this.attendanceIdsByEvent.getIds(eventId));
  }

  getCrewMember(userId: string): CrewMember | undefined {
    return this.tables.crew.get(userId);
  }

  getCrew(): readonly CrewMember[] {
    return this.tables.crew.getAll();
  }

  getPunch(punchId: string): Punch | undefined {
    return this.tables.punches.get(punchId);
  }

  getPunches(): readonly Punch[] {
    return this.tables.punches.getAll();
  }

  private applyChangesOfType<Type extends RecordType>(type: Type, changes: RecordChanges): void {
    const table = this.tables[type];
    changes.removedIds[type]?.forEach((id) => table.remove(id));
    getSavedRecords(changes.saved, type).forEach((record) => table.save(record));
  }

  private invertChangesOfType<Type extends RecordType>(
    type: Type,
    changes: RecordChanges,
    inverse: { saved: { [Key in Type]?: RecordsByType[Key][] }; removedIds: RecordChanges['removedIds'] },
  ): void {
    const table = this.tables[type];
    const savedIds = getSavedRecords(changes.saved, type).map((record) => record.id);
    const previousRecords: RecordsByType[Type][] = [];
    const newIds: string[] = [];
    for (const id of savedIds.concat(changes.removedIds[type] ?? [])) {
      const record = table.get(id);
      if (record) previousRecords.push(record);
      else newIds.push(id);
    }
    inverse.saved[type] = previousRecords;
    inverse.removedIds[type] = newIds;
  }
}

function getSavedRecords<Type extends RecordType>(
  saved: Partial<RecordSet>,
  type: Type,
): RecordsByType[Type][] {
  return saved[type] ?? [];
}
