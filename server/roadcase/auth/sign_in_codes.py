"""One-time codes, sent by email and stored as an HMAC."""

import hmac
import secrets
from datetime import timedelta

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Engine, text
from sqlmodel import Session

from roadcase.auth.code_email import build_code_message
from roadcase.auth.mailer import Mailer
from roadcase.settings import Settings

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5

STORE_CODE = text("""
    INSERT INTO sign_in_codes (user_id, digest, expires_at, attempt_count)
    SELECT id, :digest, now() + :lifetime, 0 FROM users WHERE email = :email AND is_active
    ON CONFLICT (user_id) DO UPDATE
    SET digest = excluded.digest, expires_at = excluded.expires_at, attempt_count = 0
    RETURNING user_id
""")
COUNT_CODE_ATTEMPT = text("""
    UPDATE sign_in_codes SET attempt_count = attempt_count + 1
    FROM users
    WHERE users.id = user_id AND email = :email AND is_active
      AND expires_at > now() AND attempt_count < :max_attempts
    RETURNING user_id, digest
""")
DELETE_CODE = text("DELETE FROM sign_in_codes WHERE user_id = :user_id")


def _compute_digest(settings: Settings, email: str, code: str) -> str:
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.digest(key, f"sign-in-code:{email}:{code}".encode(), "sha256").hex()


def _issue_code(engine: Engine, settings: Settings, email: str) -> str | None:
    """Replace the code of the active user with `email`. Return None if there is no such user."""
    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}}"
    parameters = {
        "email": email,
        "digest": _compute_digest(settings, email, code),
        "lifetime": timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    with engine.begin() as connection:
        return code if connection.execute(STORE_CODE, parameters).first() else None


async def send_code(
    engine: Engine, settings: Settings, mailer: Mailer, email: str, accept_language: str
) -> None:
    """Email a new code if `email` belongs to an active user."""
    code = await run_in_threadpool(_issue_code, engine, settings, email)
    if code is not None:
        message = build_code_message(email, code, CODE_LIFETIME_MINUTES, accept_language)
        await mailer.send_message(message)


def redeem_code(session: Session, settings: Settings, email: str, code: str) -> bool:
    """Use up one attempt and commit. A correct `code` is deleted under the same row lock."""
    digest = _compute_digest(settings, email, code)
    connection = session.connection()
    parameters = {"email": email, "max_attempts": MAX_ATTEMPTS_PER_CODE}
    row = connection.execute(COUNT_CODE_ATTEMPT, parameters).first()
    is_correct = False
    if row is not None and hmac.compare_digest(row.digest, digest):
        connection.execute(DELETE_CODE, {"user_id": row.user_id})
        is_correct = True
    session.commit()
    return is_correct
