import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from roadcase.errors import RETRY_HEADERS, ApiError

QUEUE_TIMEOUT_SECONDS = 5


class PushQueue:
    """Admits one push of each company at a time to this worker's threads and connections.

    The company lock serialises pushes in any case. Waiting here holds no thread or connection,
    so a busy company leaves both to pulls and to other companies.
    """

    def __init__(self) -> None:
        self._locks: defaultdict[UUID, asyncio.Lock] = defaultdict(asyncio.Lock)

    @asynccontextmanager
    async def admit_push(self, company_id: UUID) -> AsyncIterator[None]:
        """Wait for the earlier pushes of `company_id`, or raise a 503 `ApiError`."""
        lock = self._locks[company_id]
        try:
            async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
                await lock.acquire()
        except TimeoutError as error:
            message = f"Earlier pushes took over {QUEUE_TIMEOUT_SECONDS} s. Retry."
            raise ApiError(503, "company_busy", message, RETRY_HEADERS) from error
        try:
            yield
        finally:
            lock.release()
