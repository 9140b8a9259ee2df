from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI


@asynccontextmanager
async def run_sync_tasks(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.engine.dispose()
