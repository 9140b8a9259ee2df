from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, CheckConstraint, Column, Index, UniqueConstraint, Uuid
from sqlmodel import Field, SQLModel

from roadcase.enums import IncidentCategory, OrderResult
from roadcase.models.base import (
    RECEIPT_SEQUENCE,
    SyncedRow,
    build_company_reference,
    build_enum_type,
    get_current_time,
)


class IncidentRow(SyncedRow, table=True):
    __tablename__ = "incidents"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        build_company_reference("item_id", "items"),
        build_company_reference("event_id", "events"),
        build_company_reference("created_by", "users"),
        Index(None, "company_id", "version"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    item_id: UUID | None = Field(default=None, index=True)
    event_id: UUID | None = None
    category: IncidentCategory = Field(sa_type=build_enum_type(IncidentCategory))
    description: str
    # The photos that the phone announced. Each has a `PhotoRow` once it is uploaded.
    photo_ids: list[UUID] = Field(
        default_factory=list, sa_column=Column(ARRAY(Uuid), nullable=False)
    )
    created_by: UUID
    at: datetime
    send_to_maintenance: bool = False
    never_returned: bool = False
    receipt_number: int | None = Field(
        default=None,
        nullable=False,
        sa_type=BigInteger,
        sa_column_kwargs={"server_default": RECEIPT_SEQUENCE.next_value()},
    )


class PhotoRow(SQLModel, table=True):
    __tablename__ = "photos"
    __table_args__ = (build_company_reference("incident_id", "incidents"),)

    id: UUID = Field(primary_key=True)
    company_id: UUID
    incident_id: UUID = Field(index=True)
    created_at: datetime = Field(default_factory=get_current_time)


class MaintenanceOrderRow(SyncedRow, table=True):
    __tablename__ = "maintenance_orders"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        build_company_reference("item_id", "items"),
        build_company_reference("incident_id", "incidents"),
        build_company_reference("opened_by", "users"),
        build_company_reference("closed_by", "users"),
        CheckConstraint("(closed_at IS NULL) = (result IS NULL)", name="closed_with_result"),
        Index(None, "company_id", "version"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    item_id: UUID = Field(index=True)
    incident_id: UUID | None = Field(default=None, index=True)
    opened_at: datetime
    opened_by: UUID
    closed_at: datetime | None = None
    closed_by: UUID | None = None
    result: OrderResult | None = Field(default=None, sa_type=build_enum_type(OrderResult))
    # Taken when the order closes.
    receipt_number: int | None = Field(default=None, sa_type=BigInteger)
