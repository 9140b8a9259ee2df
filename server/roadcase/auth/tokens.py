import time
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from sqlalchemy import Connection, Engine, text

from roadcase.enums import Role
from roadcase.errors import ApiError
from roadcase.models import UserRow
from roadcase.settings import Settings

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=30)
VERIFIED_TOKEN_COUNT = 4096
INVALID_TOKEN_MESSAGE = "The token is invalid, expired or revoked."

# Every request runs this, and loading a `UserRow` takes twice as long.
SELECT_CALLER = text("""
    SELECT role, email FROM users
    WHERE id = :user_id AND company_id = :company_id AND token_version = :token_version
      AND is_active
""")


@dataclass(frozen=True)
class TokenClaims:
    """The content of a signed, unexpired token. Only `authenticate_claims` detects revocation."""

    user_id: UUID
    company_id: UUID
    token_version: int
    expiry_epoch_seconds: int


@dataclass(frozen=True)
class Caller:
    """The authenticated user of a request."""

    id: UUID
    company_id: UUID
    role: Role
    email: str


def create_token(settings: Settings, user: UserRow) -> str:
    claims = {
        "sub": str(user.id),
        "company": str(user.company_id),
        "ver": user.token_version,
        "exp": datetime.now(UTC) + TOKEN_LIFETIME,
    }
    key = jwt.Key.load(settings.jwt_secret.get_secret_value(), ALGORITHM)
    return jwt.encode(claims, key, algorithm=ALGORITHM)


# A phone repeats its token with every scan, and verifying it is a tenth of an empty pull.
@lru_cache(maxsize=VERIFIED_TOKEN_COUNT)
def _verify_token(secret: str, token: str) -> TokenClaims:
    key = jwt.Key.load(secret, ALGORITHM)
    try:
        claims = jwt.decode(
            token, key, algorithms=[ALGORITHM], options={"require": ["company", "exp"]}
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(401, "invalid_token", INVALID_TOKEN_MESSAGE) from error
    return TokenClaims(UUID(claims["sub"]), UUID(claims["company"]), claims["ver"], claims["exp"])


def decode_token(settings: Settings, token: str) -> TokenClaims:
    """Verify the signature and expiry of `token`, or raise a 401 `ApiError`."""
    claims = _verify_token(settings.jwt_secret.get_secret_value(), token)
    if claims.expiry_epoch_seconds <= time.time():
        raise ApiError(401, "invalid_token", INVALID_TOKEN_MESSAGE)
    return claims


def authenticate_claims(connection: Connection, claims: TokenClaims) -> Caller:
    """Return the user of `claims`, or raise a 401 `ApiError` if it is inactive or revoked."""
    row = connection.execute(SELECT_CALLER, vars(claims)).first()
    if row is None:
        raise ApiError(401, "invalid_token", INVALID_TOKEN_MESSAGE)
    return Caller(claims.user_id, claims.company_id, Role(row.role), row.email)


def load_caller(engine: Engine, claims: TokenClaims) -> Caller:
    """Run `authenticate_claims` in a transaction of its own."""
    with engine.begin() as connection:
        return authenticate_claims(connection, claims)
