"""Fixed-window rate limits, stored in PostgreSQL so that they hold across workers.

An attempt is counted before it is checked, so parallel requests cannot exceed a limit. A success
is refunded, because a whole warehouse signs in from one address.
"""

import hashlib
import math
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address

from sqlalchemy import text
from sqlmodel import Session

from roadcase.errors import ApiError

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_per_account: int
    max_per_address: int
    window: timedelta


# Separate limits: wrong passwords from a third party leave sign-in by code available.
PASSWORD_FAILURES = RateLimit("password", 10, 100, timedelta(minutes=15))
CODE_FAILURES = RateLimit("code", 15, 200, timedelta(hours=1))
UNUSED_CODE_REQUESTS = RateLimit("code_request", 5, 100, timedelta(minutes=15))

COUNT_ATTEMPT = text("""
    INSERT INTO rate_limits AS stored (key, attempt_count, expires_at)
    VALUES (:key, 1, now() + :window)
    ON CONFLICT (key) DO UPDATE SET
        attempt_count = CASE WHEN stored.expires_at > now()
            THEN stored.attempt_count + 1 ELSE 1 END,
        expires_at = CASE WHEN stored.expires_at > now()
            THEN stored.expires_at ELSE excluded.expires_at END
    RETURNING attempt_count, expires_at - now() AS remaining_time
""")
REFUND_ATTEMPT = text("""
    UPDATE rate_limits SET attempt_count = attempt_count - 1 WHERE key = :key AND attempt_count > 0
""")
DELETE_EXPIRED = text("""
    DELETE FROM rate_limits WHERE key IN (
        SELECT key FROM rate_limits WHERE expires_at <= now() LIMIT 100 FOR UPDATE SKIP LOCKED
    )
""")


@dataclass(frozen=True)
class Attempt:
    """The email that a request names, known or not, and the client's IP address."""

    email: str
    address: str


def normalize_address(address: str) -> str:
    """Reduce an IPv6 `address` to its /64 network, all of which one subscriber controls."""
    try:
        parsed = ip_address(address)
    except ValueError:
        return address
    if not isinstance(parsed, IPv6Address):
        return address
    network = IPv6Network((int(parsed), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(parsed.ipv4_mapped or network)


def _list_counters(limit: RateLimit, attempt: Attempt) -> Iterable[tuple[str, int]]:
    """Yield each key with its maximum. The fixed order prevents deadlocks."""
    # Hashed, because a mistyped email field can hold a password.
    email_digest = hashlib.sha256(attempt.email.encode()).hexdigest()
    yield f"{limit.name}:account:{email_digest}", limit.max_per_account
    yield f"{limit.name}:address:{normalize_address(attempt.address)}", limit.max_per_address


def count_attempt(session: Session, limit: RateLimit, attempt: Attempt) -> None:
    """Count `attempt` and commit, or count nothing and raise a 429 `ApiError`."""
    connection = session.connection()
    for key, max_count in _list_counters(limit, attempt):
        row = connection.execute(COUNT_ATTEMPT, {"key": key, "window": limit.window}).one()
        if row.attempt_count > max_count:
            session.rollback()
            seconds = math.ceil(row.remaining_time.total_seconds())
            message = f"Too many attempts. Retry in {seconds} seconds."
            raise ApiError(429, "rate_limited", message, {"Retry-After": str(seconds)})
    connection.execute(DELETE_EXPIRED)
    session.commit()


def refund_attempt(session: Session, limit: RateLimit, attempt: Attempt) -> None:
    """Reverse one `count_attempt` and commit."""
    for key, _max_count in _list_counters(limit, attempt):
        session.connection().execute(REFUND_ATTEMPT, {"key": key})
    session.commit()
