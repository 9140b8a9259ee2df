from fastapi import APIRouter

from roadcase.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push")
def push_operations(body: PushRequest) -> PushResponse:
    raise NotImplementedError


@router.get("/pull")
def pull_changes(since: int = 0) -> PullResponse:
    raise NotImplementedError
