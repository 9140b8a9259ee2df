from uuid import UUID

from pydantic import Field

from roadcase.enums import IncidentCategory
from roadcase.wire import Timestamp, TimestampInput, TrimmedText, WireModel

MIN_DESCRIPTION_LENGTH = 10
MAX_DESCRIPTION_LENGTH = 4000
MAX_PHOTO_COUNT = 5


class Incident(WireModel):
    id: UUID
    item_id: UUID | None
    event_id: UUID | None
    category: IncidentCategory
    description: str
    photo_ids: list[UUID]
    photo_uris: list[str]
    created_by: UUID
    at: Timestamp
    send_to_maintenance: bool
    never_returned: bool


class IncidentInput(WireModel):
    id: UUID
    item_id: UUID | None = None
    event_id: UUID | None = None
    category: IncidentCategory
    description: TrimmedText = Field(
        min_length=MIN_DESCRIPTION_LENGTH, max_length=MAX_DESCRIPTION_LENGTH
    )
    photo_ids: list[UUID] = Field(max_length=MAX_PHOTO_COUNT, fail_fast=True)
    at: TimestampInput
    send_to_maintenance: bool
    never_returned: bool
