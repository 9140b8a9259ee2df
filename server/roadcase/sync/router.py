from typing import Annotated

from fastapi import APIRouter, Query, Response
from sqlmodel import Session

from roadcase.auth.dependencies import CurrentUser
from roadcase.database import EngineDep
from roadcase.errors import ApiError, describe_errors
from roadcase.sync import live
from roadcase.sync.pull import read_changes
from roadcase.sync.push import apply_push
from roadcase.sync.results import count_records
from roadcase.sync.schemas import MAX_RECORD_COUNT, PullResponse, PushRequest, PushResponse

# The largest integer that JavaScript represents exactly.
MAX_VERSION = 2**53 - 1

router = APIRouter(prefix="/sync", tags=["sync"], responses=describe_errors(401))
router.include_router(live.router)


@router.post("/push")
def push_operations(body: PushRequest, user: CurrentUser, engine: EngineDep) -> PushResponse:
    """Applies the operations in order, each whole or not at all. A repeat changes nothing."""
    if body.user_id != user.id:
        raise ApiError(401, "user_mismatch", "userId does not match the token.")
    record_count = sum(count_records(operation) for operation in body.operations)
    if record_count > MAX_RECORD_COUNT:
        message = f"The push has {record_count} records; the limit is {MAX_RECORD_COUNT}."
        raise ApiError(413, "too_many_records", message)
    # SessionDep would add two switches of thread to the most frequent request.
    with Session(engine) as session:
        return PushResponse(results=apply_push(session, user, body.device_id, body.operations))


@router.get("/pull", response_model=PullResponse)
def pull_changes(
    user: CurrentUser,
    engine: EngineDep,
    since: Annotated[int, Query(ge=0, le=MAX_VERSION)] = 0,
    is_full_sync: Annotated[bool, Query(alias="isFullSync")] = False,
) -> Response:
    """Returns one page of the changes after the cursor `since`.

    Set `isFullSync` on every page of a pull that began at zero, to skip records that finished
    over 60 days ago.
    """
    page = read_changes(engine, user, since, is_full_sync=is_full_sync or since == 0)
    return Response(page, media_type="application/json")
