import type { Attendance, AttendanceInput, PunchInput } from '../records';
import { getAttendanceId } from '../records';
import type { ChangeBuffer } from './changeBuffer';

/** A lead's mark outranks a self check-in; among equals the latest wins. */
function outranks(mark: Attendance, storedMark: Attendance): boolean {
  return mark.isMarkedByLead === storedMark.isMarkedByLead ? mark.at >= storedMark.at : mark.isMarkedByLead;
}

export function applyAttendance(buffer: ChangeBuffer, input: AttendanceInput, userId: string): void {
  const { view } = buffer;
  const isOnCrew = view.getEvent(input.eventId)?.crewIds.includes(userId) ?? false;
  const mark: Attendance = {
    id: getAttendanceId(input.eventId, input.userId),
    eventId: input.eventId,
    userId: input.userId,
    status: input.status,
    markedBy: userId,
    at: input.at,
    isMarkedByLead: isOnCrew && view.getCrewMember(userId)?.role === 'lead',
  };
  const storedMark = buffer.attendance.get(mark.id) ?? view.getAttendance(input.eventId, input.userId);
  if (!storedMark || outranks(mark, storedMark)) buffer.attendance.set(mark.id, mark);
}

export function applyPunch(buffer: ChangeBuffer, input: PunchInput, userId: string): void {
  if (buffer.view.getPunch(input.id)) return;
  buffer.punches.set(input.id, {
    id: input.id,
    userId,
    type: input.type,
    at: input.at,
    lat: input.lat ?? null,
    lng: input.lng ?? null,
    eventId: input.eventId ?? null,
    isEnteredLater: input.isEnteredLater ?? false,
    deleted: false,
  });
}
