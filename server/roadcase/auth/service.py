from uuid import UUID

from sqlmodel import Session, col, select, update

from roadcase.auth.passwords import hash_password, verify_password
from roadcase.auth.rate_limits import (
    CODE_FAILURES,
    PASSWORD_FAILURES,
    UNUSED_CODE_REQUESTS,
    Attempt,
    count_attempt,
    refund_attempt,
)
from roadcase.auth.sign_in_codes import redeem_code
from roadcase.models import UserRow
from roadcase.settings import Settings


def _find_active_user(session: Session, email: str) -> UserRow | None:
    return session.exec(select(UserRow).where(UserRow.email == email, UserRow.is_active)).first()


def authenticate_password(session: Session, attempt: Attempt, password: str) -> UserRow | None:
    """Return the active user of `attempt.email` if `password` is theirs. Rate limited."""
    user = _find_active_user(session, attempt.email)
    # Its commit returns the connection to the pool before the slow hash.
    count_attempt(session, PASSWORD_FAILURES, attempt)
    if not verify_password(password, user.password_hash if user else None):
        return None
    refund_attempt(session, PASSWORD_FAILURES, attempt)
    return user


def authenticate_code(
    session: Session, settings: Settings, attempt: Attempt, code: str
) -> UserRow | None:
    """Return the active user of `attempt.email` if `code` is their current one. Rate limited."""
    count_attempt(session, CODE_FAILURES, attempt)
    if not redeem_code(session, settings, attempt.email, code):
        return None
    refund_attempt(session, CODE_FAILURES, attempt)
    refund_attempt(session, UNUSED_CODE_REQUESTS, attempt)
    return _find_active_user(session, attempt.email)


def revoke_tokens(session: Session, user_id: UUID) -> None:
    """Invalidate every token of `user_id`. The caller commits."""
    statement = update(UserRow).where(col(UserRow.id) == user_id)
    session.exec(statement.values(token_version=UserRow.token_version + 1))


def set_password(session: Session, user: UserRow, password: str) -> None:
    """Store `password` on `user`, a row of `session`, and revoke tokens. The caller commits."""
    user.password_hash = hash_password(password)
    revoke_tokens(session, user.id)
    session.refresh(user)
