from uuid import UUID

from roadcase.enums import EventStatus, LineStage
from roadcase.wire import CompositeId, Timestamp, TimestampInput, WireModel


class Event(WireModel):
    id: UUID
    company_id: UUID
    name: str
    start_at: Timestamp
    end_at: Timestamp
    venue_name: str
    address: str
    lat: float | None
    lng: float | None
    reference_point: str
    status: EventStatus
    crew_ids: list[UUID]
    deleted: bool


class PickLine(WireModel):
    id: str
    event_id: UUID
    item_id: UUID
    stage: LineStage
    updated_at: Timestamp
    updated_by: UUID | None
    replaces_item_id: UUID | None
    deleted: bool


class PickLineInput(WireModel):
    """A line that a phone adds to an event, or swaps in for the line of `replacesItemId`."""

    id: CompositeId
    event_id: UUID
    item_id: UUID
    stage: LineStage
    updated_at: TimestampInput
    replaces_item_id: UUID | None = None
