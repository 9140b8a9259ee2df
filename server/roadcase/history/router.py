from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from roadcase.auth.dependencies import CurrentUser
from roadcase.database import EngineDep, open_session
from roadcase.errors import describe_errors
from roadcase.history.schemas import HistoryPage
from roadcase.history.service import read_history_page

router = APIRouter(tags=["history"], responses=describe_errors(401, 404))

CURSOR_PATTERN = r"^[a-z_]{1,20}\.[0-9a-f-]{36}$"


@router.get("/items/{id}/history")
def get_item_history(
    item_id: Annotated[UUID, Path(alias="id")],
    user: CurrentUser,
    engine: EngineDep,
    cursor: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
) -> HistoryPage:
    """Lists an item's scans, incidents, maintenance and label changes, newest first."""
    with open_session(engine) as session, session.begin():
        return read_history_page(session, user.company_id, item_id, cursor)
