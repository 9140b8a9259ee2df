import { toTimestamp, type ActionContext, type ActionPlan } from './action';
import { getAttendanceId, type Attendance, type CrewMember, type Event, type User } from './records';
import type { RecordView } from './recordView';

export type AttendanceStatus = Attendance['status'];

export const ATTENDANCE_STATUSES: readonly AttendanceStatus[] = ['present', 'late', 'absent'];

export interface RosterEntry {
  member: CrewMember;
  mark: Attendance | undefined;
}

type AttendancePlan = ActionPlan<{ kind: 'saved' | 'unchanged' | 'notPermitted' }>;

const NOT_PERMITTED: AttendancePlan = { records: null, result: { kind: 'notPermitted' } };
const UNCHANGED: AttendancePlan = { records: null, result: { kind: 'unchanged' } };

export function canMarkAttendance(event: Event, user: User): boolean {
  return user.role === 'lead' && event.crewIds.includes(user.id);
}

/** Returns the event's crew by name, each with their mark. */
export function listRoster(view: RecordView, event: Event): RosterEntry[] {
  return event.crewIds
    .flatMap((userId) => view.getCrewMember(userId) ?? [])
    .sort((left, right) => left.name.localeCompare(right.name))
    .map((member) => ({ member, mark: view.getAttendance(event.id, member.id) }));
}

export function countAttendance(
  roster: readonly RosterEntry[],
): Record<AttendanceStatus | 'unmarked', number> {
  const counts = { present: 0, late: 0, absent: 0, unmarked: 0 };
  for (const { mark } of roster) counts[mark?.status ?? 'unmarked'] += 1;
  return counts;
}

function planMarks(
  { view, nowMs }: ActionContext,
  eventId: string,
  userIds: string[],
  status: AttendanceStatus,
): AttendancePlan {
  if (userIds.length === 0) return UNCHANGED;
  const attendance = userIds.map((userId) => {
    // The latest mark wins, so a correction must be later than the mark that it replaces.
    const previousMark = view.getAttendance(eventId, userId);
    const timeMs = previousMark ? Math.max(nowMs, Date.parse(previousMark.at) + 1) : nowMs;
    return { id: getAttendanceId(eventId, userId), eventId, userId, status, at: toTimestamp(timeMs) };
  });
  return { records: { attendance }, result: { kind: 'saved' } };
}

export function planSelfCheckIn(context: ActionContext, eventId: string): AttendancePlan {
  const { view, user } = context;
  if (!view.getEvent(eventId)?.crewIds.includes(user.id)) return NOT_PERMITTED;
  return view.getAttendance(eventId, user.id) ? UNCHANGED : planMarks(context, eventId, [user.id], 'present');
}

export function planLeadMark(
  context: ActionContext,
  eventId: string,
  userId: string,
  status: AttendanceStatus,
): AttendancePlan {
  const event = context.view.getEvent(eventId);
  if (!event || !canMarkAttendance(event, context.user) || !event.crewIds.includes(userId))
    return NOT_PERMITTED;
  const mark = context.view.getAttendance(eventId, userId);
  return mark?.isMarkedByLead && mark.status === status
    ? UNCHANGED
    : planMarks(context, eventId, [userId], status);
}

export function planMarkRestPresent(context: ActionContext, eventId: string): AttendancePlan {
  const event = context.view.getEvent(eventId);
  if (!event || !canMarkAttendance(event, context.user)) return NOT_PERMITTED;
  const unmarkedEntries = listRoster(context.view, event).filter(({ mark }) => !mark);
  return planMarks(
    context,
    eventId,
    unmarkedEntries.map(({ member }) => member.id),
    'present',
  );
}
