from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKeyConstraint, Index, UniqueConstraint
from sqlmodel import Field, SQLModel

from roadcase.enums import Role
from roadcase.models.base import SyncedRow, build_enum_type


class CompanyRow(SQLModel, table=True):
    __tablename__ = "companies"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    time_zone: str = "UTC"
    # The version of the latest committed write.
    version: int = Field(default=0, sa_type=BigInteger)
    # A new value makes every phone pull from zero.
    sync_epoch: UUID = Field(default_factory=uuid4)


class UserRow(SyncedRow, table=True):
    __tablename__ = "users"
    __table_args__ = (
        ForeignKeyConstraint(["company_id"], ["companies.id"]),
        UniqueConstraint("id", "company_id"),
        CheckConstraint("email = lower(email)", name="email_is_lower_case"),
        Index(None, "company_id", "version"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    role: Role = Field(sa_type=build_enum_type(Role))
    email: str = Field(unique=True)
    password_hash: str | None = None
    is_active: bool = True
    # Incrementing it revokes every token issued so far.
    token_version: int = 0
