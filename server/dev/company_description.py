"""A company in a few lines of JSON. Records refer to each other by `key`."""

from typing import Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from roadcase.enums import EventStatus, ItemStatus, LineStage, Role
from roadcase.wire import Timestamp, WireModel


class Description(WireModel):
    model_config = ConfigDict(extra="forbid")


class UserDescription(Description):
    """A user. `name` defaults to `key`; `email` and `password` default to random values."""

    key: str
    name: str | None = None
    role: Role = Role.LEAD
    email: str | None = None
    password: str | None = None
    has_password: bool = True


class ItemDescription(Description):
    key: str
    name: str | None = None
    category: str = "Audio"
    qr_code: str | None = None
    nfc_uid: str | None = None
    rfid_epc: str | None = None
    case_key: str | None = None
    is_case: bool = False
    status: Literal[
        ItemStatus.IN_STOCK, ItemStatus.IN_MAINTENANCE, ItemStatus.WRITTEN_OFF, ItemStatus.LOST
    ] = ItemStatus.IN_STOCK


class LineDescription(Description):
    item_key: str
    stage: LineStage = LineStage.PENDING


class EventDescription(Description):
    """An event. By default it starts now, lasts four hours and has every user as crew."""

    key: str
    name: str | None = None
    start_at: Timestamp | None = None
    end_at: Timestamp | None = None
    venue_name: str = "Pier 4 Pavilion"
    address: str = "120 Harbour Road"
    lat: float | None = None
    lng: float | None = None
    reference_point: str = "Blue gate behind the ferry office"
    status: EventStatus = EventStatus.PLANNED
    crew_keys: list[str] | None = None
    lines: list[LineDescription] = Field(default_factory=list)


def describe_default_users() -> list[UserDescription]:
    return [
        UserDescription(key="lead", name="Ana Ribeiro", role=Role.LEAD),
        UserDescription(key="crew", name="Tom Kessler", role=Role.CREW),
        UserDescription(key="warehouse", name="Jo Marsh", role=Role.WAREHOUSE),
    ]


class CompanyDescription(Description):
    name: str = "Test Productions"
    time_zone: str = "UTC"
    users: list[UserDescription] = Field(default_factory=describe_default_users, min_length=1)
    items: list[ItemDescription] = Field(default_factory=list)
    events: list[EventDescription] = Field(default_factory=list)


class CreatedUser(WireModel):
    id: UUID
    name: str
    role: Role
    email: str
    password: str | None
    token: str


class CreatedCompany(WireModel):
    company_id: UUID
    users: dict[str, CreatedUser]
    item_ids: dict[str, UUID]
    event_ids: dict[str, UUID]
