from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from roadcase.auth.mailer import Mailer
from roadcase.auth.router import router as auth_router
from roadcase.body_limit import BodyLimitMiddleware
from roadcase.database import REQUEST_PLANNER_OPTIONS, create_database_engine
from roadcase.errors import add_error_handlers, describe_errors
from roadcase.health import router as health_router
from roadcase.history.router import router as history_router
from roadcase.photos.router import router as photos_router
from roadcase.photos.schemas import MAX_PHOTO_BYTES
from roadcase.settings import Settings
from roadcase.sync.lifespan import run_sync_tasks
from roadcase.sync.push_queue import PushQueue
from roadcase.sync.router import router as sync_router

# Higher levels take several times as long for a few percent of size.
GZIP_LEVEL = 3

MAX_PUSH_BYTES = 4 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_BODY_BYTES_BY_PATH = {
    "/sync/push": MAX_PUSH_BYTES,
    "/photos": MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
}


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    app = FastAPI(
        title="Roadcase",
        version="1.0.0",
        lifespan=run_sync_tasks,
        responses=describe_errors(400, 413, 422, 503),
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.settings = settings
    app.state.mailer = mailer
    app.state.engine = create_database_engine(settings.database_url, REQUEST_PLANNER_OPTIONS)
    app.state.push_queue = PushQueue()
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path=MAX_BODY_BYTES_BY_PATH)
    add_error_handlers(app)
    app.include_router(health_router)
    app.include_router(auth_router)
    app.include_router(sync_router)
    app.include_router(photos_router)
    app.include_router(history_router)
    return app
