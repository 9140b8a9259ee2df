from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKeyConstraint, Index, UniqueConstraint
from sqlmodel import Field, SQLModel

from roadcase.enums import EventStatus, LineOrigin, LineStage
from roadcase.models.base import (
    SyncedRow,
    build_company_reference,
    build_enum_type,
    build_pull_index,
    get_current_time,
)


class EventRow(SyncedRow, table=True):
    __tablename__ = "events"
    __table_args__ = (
        ForeignKeyConstraint(["company_id"], ["companies.id"]),
        UniqueConstraint("id", "company_id"),
        UniqueConstraint("company_id", "reference"),
        Index(None, "company_id", "version"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The company's own identifier, by which an import matches the event.
    reference: str | None = None
    name: str
    start_at: datetime
    end_at: datetime
    venue_name: str = ""
    address: str = ""
    lat: float | None = None
    lng: float | None = None
    reference_point: str = ""
    status: EventStatus = Field(default=EventStatus.PLANNED, sa_type=build_enum_type(EventStatus))
    # With either flag set, phones pull the event as a tombstone and none of its lines.
    is_cancelled: bool = False
    is_archived: bool = False


class EventCrewRow(SQLModel, table=True):
    """Pulled as part of its event, so a writer also stamps the event."""

    __tablename__ = "event_crew"
    __table_args__ = (
        build_company_reference("event_id", "events"),
        build_company_reference("user_id", "users"),
    )

    event_id: UUID = Field(primary_key=True)
    user_id: UUID = Field(primary_key=True)
    company_id: UUID


class PickLineRow(SyncedRow, table=True):
    __tablename__ = "pick_lines"
    __table_args__ = (
        build_company_reference("event_id", "events"),
        build_company_reference("item_id", "items"),
        build_company_reference("updated_by", "users"),
        build_company_reference("replaces_item_id", "items"),
        build_pull_index("event_id"),
    )

    event_id: UUID = Field(primary_key=True)
    item_id: UUID = Field(primary_key=True)
    stage: LineStage = Field(default=LineStage.PENDING, sa_type=build_enum_type(LineStage))
    created_at: datetime = Field(default_factory=get_current_time)
    # Both come from the latest scan of `stage`, and are NULL on a pending line.
    updated_at: datetime | None = None
    updated_by: UUID | None = None
    origin: LineOrigin = Field(default=LineOrigin.IMPORT, sa_type=build_enum_type(LineOrigin))
    replaces_item_id: UUID | None = None
    # The operation that added the line. Reversing its scan removes the line.
    operation_id: UUID | None = None
    is_removed: bool = False
