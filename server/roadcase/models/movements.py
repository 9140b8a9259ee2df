from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field, SQLModel

from roadcase.models.base import SyncedRow, build_company_reference


class MovementRow(SyncedRow, table=True):
    __tablename__ = "movements"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        build_company_reference("created_by", "users"),
        Index(None, "company_id", "version"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    reason: str
    destination: str
    expected_return: date
    created_by: UUID
    created_at: datetime
    closed_at: datetime | None = None


class MovementItemRow(SQLModel, table=True):
    __tablename__ = "movement_items"
    __table_args__ = (
        build_company_reference("movement_id", "movements"),
        build_company_reference("item_id", "items"),
    )

    movement_id: UUID = Field(primary_key=True)
    item_id: UUID = Field(primary_key=True)
    company_id: UUID
    # The item's index in the movement's `itemIds`.
    position: int
    returned_at: datetime | None = None
