from fastapi import FastAPI

from roadcase.auth.mailer import Mailer
from roadcase.auth.router import router as auth_router
from roadcase.errors import add_error_handlers, describe_errors
from roadcase.settings import Settings
from roadcase.sync.router import router as sync_router


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    app = FastAPI(
        title="Roadcase",
        version="1.0.0",
        responses=describe_errors(422, 503),
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.settings = settings
    app.state.mailer = mailer
    add_error_handlers(app)
    app.include_router(auth_router)
    app.include_router(sync_router)
    return app
