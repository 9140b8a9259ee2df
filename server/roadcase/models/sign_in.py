from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class SignInCodeRow(SQLModel, table=True):
    """A user's latest emailed code."""

    __tablename__ = "sign_in_codes"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id")
    digest: str
    expires_at: datetime
    attempt_count: int


class RateLimitRow(SQLModel, table=True):
    """The attempts of one account or address in a fixed window."""

    __tablename__ = "rate_limits"

    key: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime = Field(index=True)
