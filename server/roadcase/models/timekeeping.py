from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field

from roadcase.enums import AttendanceStatus, PunchType
from roadcase.models.base import (
    SyncedRow,
    build_company_reference,
    build_enum_type,
    get_current_time,
)


class AttendanceRow(SyncedRow, table=True):
    __tablename__ = "attendance"
    __table_args__ = (
        build_company_reference("event_id", "events"),
        build_company_reference("user_id", "users"),
        build_company_reference("marked_by", "users"),
    )

    event_id: UUID = Field(primary_key=True)
    user_id: UUID = Field(primary_key=True)
    status: AttendanceStatus = Field(sa_type=build_enum_type(AttendanceStatus))
    marked_by: UUID
    at: datetime
    is_marked_by_lead: bool


class PunchRow(SyncedRow, table=True):
    __tablename__ = "punches"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        build_company_reference("user_id", "users"),
        build_company_reference("event_id", "events"),
        Index(None, "user_id", "version"),
        Index(None, "company_id", "at"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID
    type: PunchType = Field(sa_type=build_enum_type(PunchType))
    at: datetime
    lat: float | None = None
    lng: float | None = None
    event_id: UUID | None = None
    is_entered_later: bool = False
    # A punch with `at` after `received_at` is a future punch.
    received_at: datetime = Field(default_factory=get_current_time)
    # Set on a punch that the back office added.
    correction_reason: str | None = None
    voided_at: datetime | None = None
    void_reason: str | None = None
