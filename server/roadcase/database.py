from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends
from sqlalchemy import Engine
from sqlmodel import Session, create_engine
from starlette.requests import HTTPConnection

POOL_SIZE = 5
POOL_OVERFLOW = 10
POOL_TIMEOUT_SECONDS = 5
CONNECT_TIMEOUT_SECONDS = 5


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        database_url,
        pool_size=POOL_SIZE,
        max_overflow=POOL_OVERFLOW,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # JIT compilation takes longer than any statement of this server.
            "options": "-c jit=off -c timezone=UTC",
        },
    )


# Asynchronous only because FastAPI runs a synchronous dependency in a worker thread.
async def get_engine(connection: HTTPConnection) -> Engine:
    engine: Engine = connection.app.state.engine
    return engine


EngineDep = Annotated[Engine, Depends(get_engine)]


def open_session(engine: EngineDep) -> Iterator[Session]:
    """Yield a session that rolls back unless the route commits it."""
    with Session(engine, expire_on_commit=False) as session:
        yield session


SessionDep = Annotated[Session, Depends(open_session, scope="function")]
