"""The tasks that every worker runs for as long as it serves."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Engine
from sqlalchemy.exc import SQLAlchemyError

from roadcase.errors import ApiError
from roadcase.events.tombstones import archive_finished_events
from roadcase.sync.broadcaster import VersionBroadcaster

ARCHIVE_INTERVAL_SECONDS = 3600

logger = logging.getLogger(__name__)


async def archive_periodically(engine: Engine) -> None:
    while True:
        try:
            await run_in_threadpool(archive_finished_events, engine)
        except (SQLAlchemyError, ApiError) as error:
            logger.warning("Archiving failed; retry in %d s: %s", ARCHIVE_INTERVAL_SECONDS, error)
        await asyncio.sleep(ARCHIVE_INTERVAL_SECONDS)


@asynccontextmanager
async def run_sync_tasks(app: FastAPI) -> AsyncIterator[None]:
    engine: Engine = app.state.engine
    app.state.broadcaster = broadcaster = VersionBroadcaster(engine.url)
    async with asyncio.TaskGroup() as task_group:
        tasks = [
            task_group.create_task(broadcaster.listen_forever()),
            task_group.create_task(archive_periodically(engine)),
        ]
        yield
        for task in tasks:
            task.cancel()
    engine.dispose()
