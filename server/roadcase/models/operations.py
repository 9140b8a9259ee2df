from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Column, Text
from sqlmodel import Field, SQLModel

from roadcase.enums import RejectionReason
from roadcase.models.base import build_company_reference, build_enum_type


class OperationRow(SQLModel, table=True):
    """The outcome of a pushed operation, from which a repeated push is answered."""

    __tablename__ = "operations"
    __table_args__ = (build_company_reference("user_id", "users"),)

    id: UUID = Field(primary_key=True)
    company_id: UUID = Field(primary_key=True)
    user_id: UUID
    device_id: str
    received_at: datetime
    rejection_reason: RejectionReason | None = Field(
        default=None, sa_type=build_enum_type(RejectionReason)
    )
    stale_line_ids: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
