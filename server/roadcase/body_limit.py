"""Refuses an oversized request body before it is buffered."""

from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_MAX_BODY_BYTES = 16 * 1024


class BodyLimitMiddleware:
    """Limits the body size by path, whether the body is chunked or has a Content-Length.

    FastAPI's `max_body_size` answers in plain text, not with `ErrorResponse`.
    """

    def __init__(self, app: ASGIApp, max_bytes_by_path: Mapping[str, int]) -> None:
        self.app = app
        self.max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_bytes = self.max_bytes_by_path.get(path, DEFAULT_MAX_BODY_BYTES)
        content_length = Headers(scope=scope).get("content-length", "")
        declared_bytes = int(content_length) if content_length.isdecimal() else 0
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                # FastAPI turns any other exception from body parsing into a 400.
                raise HTTPException(413, f"The request body exceeds {max_bytes} bytes.")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
