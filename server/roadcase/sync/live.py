"""The WebSocket that tells a phone when to pull."""

import asyncio
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel, ValidationError
from sqlalchemy import Engine
from sqlalchemy.exc import SQLAlchemyError

from roadcase.auth.tokens import Caller, decode_token, load_caller
from roadcase.database import EngineDep, open_session
from roadcase.errors import ApiError
from roadcase.models import CompanyRow
from roadcase.settings import Settings, SettingsDep
from roadcase.sync.broadcaster import Subscription, VersionBroadcaster

UNAUTHORIZED_CLOSE_CODE = 4401
FIRST_MESSAGE_TIMEOUT_SECONDS = 10
TOKEN_CHECK_INTERVAL_SECONDS = 30
# Without it, n scanning phones cause n * n messages. A burst still ends with its latest version.
MIN_SEND_INTERVAL_SECONDS = 0.25

router = APIRouter()


class TokenMessage(BaseModel):
    token: str


def get_company_version(engine: Engine, company_id: UUID) -> int:
    with open_session(engine) as session, session.begin():
        return session.get_one(CompanyRow, company_id).version


async def authenticate_token(engine: Engine, settings: Settings, token: str) -> Caller:
    return await run_in_threadpool(load_caller, engine, decode_token(settings, token))


async def receive_message(websocket: WebSocket) -> str | bytes:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or message.get("bytes") or ""


async def send_versions(websocket: WebSocket, subscription: Subscription) -> None:
    while True:
        await websocket.send_json({"version": await subscription.wait_for_version()})
        await asyncio.sleep(MIN_SEND_INTERVAL_SECONDS)


async def check_token_periodically(engine: Engine, settings: Settings, token: str) -> None:
    while True:
        await asyncio.sleep(TOKEN_CHECK_INTERVAL_SECONDS)
        await authenticate_token(engine, settings, token)


async def serve_client(websocket: WebSocket, engine: Engine, settings: Settings) -> None:
    async with asyncio.timeout(FIRST_MESSAGE_TIMEOUT_SECONDS):
        token = TokenMessage.model_validate_json(await receive_message(websocket)).token
    user = await authenticate_token(engine, settings, token)

    broadcaster: VersionBroadcaster = websocket.app.state.broadcaster
    # Subscribing before the read leaves no gap in which a commit goes unreported.
    with broadcaster.subscribe(user.company_id) as subscription:
        subscription.set_version(
            await run_in_threadpool(get_company_version, engine, user.company_id)
        )
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_versions(websocket, subscription))
            tasks.create_task(check_token_periodically(engine, settings, token))
            # Later messages mean nothing. Receiving them detects the disconnect.
            while True:
                await receive_message(websocket)


@router.websocket("/live")
async def stream_versions(websocket: WebSocket, engine: EngineDep, settings: SettingsDep) -> None:
    await websocket.accept()
    close_code = None
    try:
        await serve_client(websocket, engine, settings)
    except* (ApiError, ValidationError):
        close_code = UNAUTHORIZED_CLOSE_CODE
    except* (SQLAlchemyError, TimeoutError):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    if close_code:
        raise WebSocketException(close_code)
