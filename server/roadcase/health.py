from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from roadcase.database import SessionDep
from roadcase.wire import WireModel

router = APIRouter(tags=["health"])


class HealthResponse(WireModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(session: SessionDep) -> HealthResponse:
    """Succeeds when the database answers."""
    session.exec(select(1))
    return HealthResponse(status="ok")
