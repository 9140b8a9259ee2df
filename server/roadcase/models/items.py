from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKeyConstraint, Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from roadcase.enums import CodeType, ItemStatus
from roadcase.models.base import (
    SyncedRow,
    build_company_reference,
    build_enum_type,
    build_pull_index,
)


class ItemRow(SyncedRow, table=True):
    __tablename__ = "items"
    __table_args__ = (
        ForeignKeyConstraint(["company_id"], ["companies.id"]),
        UniqueConstraint("id", "company_id"),
        # Deferred, so that an import can write a case after its contents.
        build_company_reference("case_id", "items", is_deferred=True),
        build_company_reference("merged_into_id", "items"),
        build_pull_index("company_id"),
        Index("ix_items_merged", "company_id", postgresql_where=text("merged_into_id IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    category: str
    # A writer of these three columns calls `record_item_codes` afterwards.
    qr_code: str | None = None
    nfc_uid: str | None = None
    rfid_epc: str | None = None
    case_id: UUID | None = None
    is_case: bool = False
    status: ItemStatus = Field(default=ItemStatus.IN_STOCK, sa_type=build_enum_type(ItemStatus))
    status_changed_at: datetime | None = None
    # Set on the second registration of a code. Every record refers to the first item instead.
    merged_into_id: UUID | None = None


class ItemCodeRow(SQLModel, table=True):
    """A current or former code. Its index makes a current code unique across the code types."""

    __tablename__ = "item_codes"
    __table_args__ = (
        build_company_reference("item_id", "items"),
        build_company_reference("assigned_by", "users"),
        build_company_reference("replaced_by", "users"),
        Index(
            "uq_item_codes_current_code",
            "code",
            "company_id",
            unique=True,
            postgresql_where=text("replaced_at IS NULL"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    company_id: UUID
    item_id: UUID = Field(index=True)
    code_type: CodeType = Field(sa_type=build_enum_type(CodeType))
    code: str
    assigned_at: datetime
    # In both user columns, NULL means the back office.
    assigned_by: UUID | None = None
    replaced_at: datetime | None = None
    replaced_by: UUID | None = None
