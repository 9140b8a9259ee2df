from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Engine

from roadcase.auth.dependencies import TokenClaimsDep
from roadcase.auth.tokens import TokenClaims, authenticate_claims
from roadcase.database import EngineDep, open_session
from roadcase.errors import ApiError, describe_errors
from roadcase.sync import live
from roadcase.sync.pull import read_changes
from roadcase.sync.push import apply_push
from roadcase.sync.push_queue import PushQueue
from roadcase.sync.results import count_records
from roadcase.sync.schemas import MAX_RECORD_COUNT, PullResponse, PushRequest, PushResponse

# The largest integer that JavaScript represents exactly.
MAX_VERSION = 2**53 - 1

router = APIRouter(prefix="/sync", tags=["sync"], responses=describe_errors(401))
router.include_router(live.router)


def _authenticate_and_push(engine: Engine, claims: TokenClaims, body: PushRequest) -> PushResponse:
    with open_session(engine) as session:
        user = authenticate_claims(session.connection(), claims)
        return PushResponse(results=apply_push(session, user, body.device_id, body.operations))


# These routes are most of the traffic, so each takes one worker thread and one transaction.
# CurrentUser and a synchronous route would each add a thread switch.
@router.post("/push")
async def push_operations(
    body: PushRequest, request: Request, claims: TokenClaimsDep, engine: EngineDep
) -> PushResponse:
    """Applies the operations in order, each whole or not at all. A repeat changes nothing."""
    if body.user_id != claims.user_id:
        raise ApiError(401, "user_mismatch", "userId does not match the token.")
    record_count = sum(count_records(operation) for operation in body.operations)
    if record_count > MAX_RECORD_COUNT:
        message = f"The push has {record_count} records; the limit is {MAX_RECORD_COUNT}."
        raise ApiError(413, "too_many_records", message)
    queue: PushQueue = request.app.state.push_queue
    async with queue.admit_push(claims.company_id):
        return await run_in_threadpool(_authenticate_and_push, engine, claims, body)


@router.get("/pull", response_model=PullResponse)
async def pull_changes(
    claims: TokenClaimsDep,
    engine: EngineDep,
    since: Annotated[int, Query(ge=0, le=MAX_VERSION)] = 0,
    is_full_sync: Annotated[bool, Query(alias="isFullSync")] = False,
) -> Response:
    """Returns one page of the changes after the cursor `since`.

    Set `isFullSync` on every page of a pull that began at zero, to skip records that finished
    over 60 days ago.
    """
    is_full_sync = is_full_sync or since == 0
    page = await run_in_threadpool(read_changes, engine, claims, since, is_full_sync=is_full_sync)
    return Response(page, media_type="application/json")
