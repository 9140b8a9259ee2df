from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy import BigInteger, Enum, ForeignKeyConstraint, Index, Sequence, text
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

# Numbers scans, incidents and repairs in order of receipt, which breaks ties between equal times.
RECEIPT_SEQUENCE = Sequence("receipt_sequence", metadata=SQLModel.metadata)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Build a PostgreSQL enum of the values of `enum_class`, where the default stores names."""
    return Enum(
        enum_class,
        name=to_snake(enum_class.__name__),
        values_callable=lambda members: [member.value for member in members],
    )


def build_company_reference(
    column: str, table: str, *, is_deferred: bool = False
) -> ForeignKeyConstraint:
    """Build a foreign key from `column` to a row of `table` that belongs to the same company."""
    return ForeignKeyConstraint(
        [column, "company_id"],
        [f"{table}.id", f"{table}.company_id"],
        deferrable=is_deferred or None,
        initially="DEFERRED" if is_deferred else None,
    )


def build_pull_index(owner_column: str) -> Index:
    """Build an index on `owner_column` and version that serves only conditions on the version.

    With stale statistics the planner would otherwise use it in place of the primary key, and read
    all rows of the owner for each lookup and each foreign key check.
    """
    return Index(None, owner_column, "version", postgresql_where=text("version IS NOT NULL"))


class SyncedRow(SQLModel):
    """A row that phones pull. `version` comes from `begin_write`."""

    company_id: UUID
    version: int = Field(sa_type=BigInteger)
