from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from roadcase.auth.mailer import Mailer
from roadcase.auth.router import router as auth_router
from roadcase.database import create_database_engine
from roadcase.errors import add_error_handlers, describe_errors
from roadcase.health import router as health_router
from roadcase.settings import Settings
from roadcase.sync.lifespan import run_sync_tasks
from roadcase.sync.router import router as sync_router

# Higher levels take several times as long for a few percent of size.
GZIP_LEVEL = 3


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    app = FastAPI(
        title="Roadcase",
        version="1.0.0",
        lifespan=run_sync_tasks,
        responses=describe_errors(422, 503),
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.settings = settings
    app.state.mailer = mailer
    app.state.engine = create_database_engine(settings.database_url)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    add_error_handlers(app)
    app.include_router(health_router)
    app.include_router(auth_router)
    app.include_router(sync_router)
    return app
