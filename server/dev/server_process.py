"""The production entry as a real process on loopback, for fault tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass

import httpx2

from dev.waiting import wait_until
from roadcase.settings import Settings

HOST = "127.0.0.1"
KEEP_ALIVE_SECONDS = 600


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    port: int

    @property
    def url(self) -> str:
        return f"http://{HOST}:{self.port}"

    @property
    def live_url(self) -> str:
        return f"ws://{HOST}:{self.port}/sync/live"

    def is_healthy(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"The server exited with status {self.process.returncode}")
        try:
            return httpx2.get(f"{self.url}/health", trust_env=False).is_success
        except httpx2.TransportError:
            return False

    def kill_processes(self) -> None:
        """End the server and its workers at once, with no graceful shutdown."""
        if self.process.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_server(settings: Settings, worker_count: int = 1) -> Iterator[ServerProcess]:
    port = find_free_port()
    command = [
        *(
            sys.executable,
            "-m",
            "uvicorn",
            "--factory",
            "roadcase.production:create_production_app",
        ),
        *(f"--host={HOST}", f"--port={port}", f"--workers={worker_count}"),
        *("--log-level=warning", f"--timeout-keep-alive={KEEP_ALIVE_SECONDS}"),
    ]
    with tempfile.TemporaryDirectory() as photo_directory:
        environment = os.environ | {
            "DATABASE_URL": settings.database_url,
            "JWT_SECRET": settings.jwt_secret.get_secret_value(),
            "PHOTO_DIRECTORY": photo_directory,
            # Required to start. No caller requests a sign-in code.
            "SMTP_HOST": HOST,
            "SMTP_SENDER": "roadcase@example.com",
        }
        server = ServerProcess(subprocess.Popen(command, env=environment, process_group=0), port)
        try:
            wait_until(server.is_healthy)
            yield server
        finally:
            server.kill_processes()
