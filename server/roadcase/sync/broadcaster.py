"""Delivers the versions that any worker commits to this worker's WebSockets."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from sqlalchemy import URL

from roadcase.database import CONNECT_TIMEOUT_SECONDS
from roadcase.versioning import VERSION_CHANNEL

RECONNECT_DELAY_SECONDS = 0.5
# The listener never sends, so only TCP keepalives detect a connection that died silently.
KEEPALIVE_SECONDS = 10

logger = logging.getLogger(__name__)


class Subscription:
    """Holds only the latest version, so a slow client needs no queue."""

    def __init__(self) -> None:
        self._version = -1
        self._has_changed = asyncio.Event()

    def set_version(self, version: int) -> None:
        if version > self._version:
            self._version = version
            self._has_changed.set()

    async def wait_for_version(self) -> int:
        await self._has_changed.wait()
        self._has_changed.clear()
        return self._version


class VersionBroadcaster:
    def __init__(self, database_url: URL) -> None:
        self._libpq_url = database_url.set(drivername="postgresql").render_as_string(
            hide_password=False
        )
        self._subscriptions: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def subscribe(self, company_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions.setdefault(company_id, set()).add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[company_id].remove(subscription)

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except psycopg.Error as error:
                logger.warning("LISTEN %s failed and will reconnect: %s", VERSION_CHANNEL, error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._libpq_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_SECONDS,
            keepalives_interval=KEEPALIVE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {VERSION_CHANNEL}")
            # PostgreSQL keeps no notification for a listener that is disconnected.
            async for company_id, version in await connection.execute(
                "SELECT id, version FROM companies WHERE id = ANY(%s)", [list(self._subscriptions)]
            ):
                self._publish_version(company_id, version)
            async for notification in connection.notifies():
                company_id, version = notification.payload.split(":")
                self._publish_version(UUID(company_id), int(version))

    def _publish_version(self, company_id: UUID, version: int) -> None:
        for subscription in self._subscriptions.get(company_id, ()):
            subscription.set_version(version)
