from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def allow_loopback_origins(app: FastAPI) -> None:
    """Let the browser preview call `app`. A phone needs no CORS."""
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["GET", "POST"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
