from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from roadcase.database import EngineDep, open_session
from roadcase.wire import WireModel

router = APIRouter(tags=["health"])


class HealthResponse(WireModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(engine: EngineDep) -> HealthResponse:
    """Succeeds when the database answers."""
    with open_session(engine) as session, session.begin():
        session.exec(select(1))
    return HealthResponse(status="ok")
