from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from roadcase.enums import ScanMethod, ScanStage
from roadcase.models.base import RECEIPT_SEQUENCE, build_company_reference, build_enum_type


class ScanReversalRow(SQLModel, table=True):
    __tablename__ = "scan_reversals"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        build_company_reference("user_id", "users"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    company_id: UUID
    user_id: UUID
    at: datetime


class ScanEventRow(SQLModel, table=True):
    __tablename__ = "scan_events"
    __table_args__ = (
        build_company_reference("item_id", "items"),
        build_company_reference("event_id", "events"),
        build_company_reference("movement_id", "movements"),
        build_company_reference("user_id", "users"),
        build_company_reference("reversal_id", "scan_reversals"),
        Index(None, "item_id", "at", "receipt_number"),
        Index(None, "event_id", "item_id", postgresql_where=text("event_id IS NOT NULL")),
        Index(None, "movement_id", "item_id", postgresql_where=text("movement_id IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    company_id: UUID = Field(primary_key=True)
    item_id: UUID
    event_id: UUID | None = None
    movement_id: UUID | None = None
    stage: ScanStage = Field(sa_type=build_enum_type(ScanStage))
    method: ScanMethod = Field(sa_type=build_enum_type(ScanMethod))
    at: datetime
    user_id: UUID
    device_id: str
    operation_id: UUID
    receipt_number: int | None = Field(
        default=None,
        nullable=False,
        sa_type=BigInteger,
        sa_column_kwargs={"server_default": RECEIPT_SEQUENCE.next_value()},
    )
    # A reversed scan stays in the history and counts for no derived state.
    reversal_id: UUID | None = None
