from uuid import UUID

from roadcase.enums import AttendanceStatus, PunchType, Role
from roadcase.wire import CompositeId, Latitude, Longitude, Timestamp, TimestampInput, WireModel


class CrewMember(WireModel):
    id: UUID
    name: str
    role: Role


class Attendance(WireModel):
    id: str
    event_id: UUID
    user_id: UUID
    status: AttendanceStatus
    marked_by: UUID
    at: Timestamp
    is_marked_by_lead: bool


class AttendanceInput(WireModel):
    id: CompositeId
    event_id: UUID
    user_id: UUID
    status: AttendanceStatus
    at: TimestampInput


class Punch(WireModel):
    id: UUID
    user_id: UUID
    type: PunchType
    at: Timestamp
    lat: float | None
    lng: float | None
    event_id: UUID | None
    is_entered_later: bool
    deleted: bool


class PunchInput(WireModel):
    id: UUID
    type: PunchType
    at: TimestampInput
    lat: Latitude | None = None
    lng: Longitude | None = None
    event_id: UUID | None = None
    is_entered_later: bool
