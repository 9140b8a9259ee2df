from datetime import UTC, datetime, timedelta

import jwt
from sqlalchemy import Engine
from sqlmodel import Session

from roadcase.errors import ApiError
from roadcase.models import UserRow
from roadcase.settings import Settings

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=30)


def create_token(settings: Settings, user: UserRow) -> str:
    claims = {
        "sub": str(user.id),
        "ver": user.token_version,
        "exp": datetime.now(UTC) + TOKEN_LIFETIME,
    }
    key = jwt.Key.load(settings.jwt_secret.get_secret_value(), ALGORITHM)
    return jwt.encode(claims, key, algorithm=ALGORITHM)


def authenticate_token(engine: Engine, settings: Settings, token: str) -> UserRow:
    """Return the active user of `token`, or raise a 401 `ApiError`."""
    invalid_token = ApiError(401, "invalid_token", "The token is invalid, expired or revoked.")
    key = jwt.Key.load(settings.jwt_secret.get_secret_value(), ALGORITHM)
    try:
        claims = jwt.decode(token, key, algorithms=[ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise invalid_token from error
    # The connection returns to the pool before the route waits for a worker thread. Holding it
    # would deadlock once every thread waits for a connection.
    with Session(engine, expire_on_commit=False) as session, session.begin():
        user = session.get(UserRow, claims["sub"])
    if user is None or not user.is_active or user.token_version != claims["ver"]:
        raise invalid_token
    return user
