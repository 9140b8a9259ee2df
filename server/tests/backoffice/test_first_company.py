"""From an empty database to a picked item, with the real commands and the production server."""

import email
import email.policy
import os
import secrets
import socket
import subprocess
import sys
from pathlib import Path

import httpx2
import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox

from dev.mailers import extract_code
from dev.server_process import find_free_port
from dev.temporary_database import create_temporary_database
from dev.waiting import TIMEOUT_SECONDS, wait_until
from tests.backoffice.office import SAMPLE_DIRECTORY, SAMPLE_KINDS
from tests.sync.records import build_record, build_scan

SERVER_DIRECTORY = Path(__file__).parents[2]
PRODUCTION_ENTRY = "roadcase.production:create_production_app"
LEAD_EMAIL = "ines@example.com"


@pytest.fixture
def environment():
    with create_temporary_database(is_migrated=False) as database_url:
        yield os.environ | {"DATABASE_URL": database_url}


@pytest.fixture
def smtp_server(tmp_path):
    controller = Controller(Mailbox(tmp_path / "mail"), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def api(environment, smtp_server, tmp_path):
    run_module(environment, "alembic", "upgrade", "head")
    server_environment = environment | {
        "JWT_SECRET": secrets.token_hex(32),
        "PHOTO_DIRECTORY": str(tmp_path / "photos"),
        "SMTP_HOST": smtp_server.hostname,
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "roadcase@example.com",
    }
    # Requests wait in the backlog of the inherited socket until the server has started.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        arguments = ["--factory", PRODUCTION_ENTRY, "--fd", str(listener.fileno())]
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", *arguments],
            env=server_environment,
            cwd=SERVER_DIRECTORY,
            pass_fds=[listener.fileno()],
        )
    with (
        process,
        httpx2.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False) as client,
    ):
        yield client
        process.terminate()


def run_module(environment, *arguments):
    command = [sys.executable, "-m", *arguments]
    return subprocess.check_output(command, env=environment, cwd=SERVER_DIRECTORY, encoding="utf-8")


def sign_in_by_code(api, inbox):
    api.post("/auth/code/request", json={"email": LEAD_EMAIL}).raise_for_status()
    wait_until(lambda: len(inbox) == 1)
    (key,) = inbox.keys()
    message = email.message_from_bytes(inbox.get_bytes(key), policy=email.policy.default)
    body = {"email": LEAD_EMAIL, "code": extract_code(message)}
    session = api.post("/auth/code/verify", json=body).raise_for_status().json()
    api.headers["Authorization"] = f"Bearer {session['token']}"
    return session["user"]


def test_new_company_imports_the_samples_and_picks_an_item(environment, api, smtp_server):
    def run_roadcase(*arguments):
        return run_module(environment, "roadcase.cli", *arguments)

    company_id = run_roadcase("company", "create", "Northlight", "--time-zone", "Europe/London")
    for kind in SAMPLE_KINDS:
        run_roadcase("import", kind, SAMPLE_DIRECTORY / f"{kind}.csv")
    user = sign_in_by_code(api, smtp_server.handler.mailbox)
    page = api.get("/sync/pull", params={"since": 0}).json()
    event = next(event for event in page["events"] if event["name"] == "Harbour Jazz Night")
    item = next(item for item in page["items"] if item["qrCode"] == "SPK0412")
    operation = build_record(scanEvents=[build_scan(item["id"], "pick", event["id"])])

    body = {"userId": user["id"], "deviceId": "phone-1", "operations": [operation]}
    api.post("/sync/push", json=body).raise_for_status()

    (line,) = api.get("/sync/pull", params={"since": page["cursor"]}).json()["lines"]
    assert (line["itemId"], line["stage"], line["updatedBy"]) == (item["id"], "picked", user["id"])
    assert user["companyId"] == company_id.strip()
    assert user["id"] in event["crewIds"]
    assert run_roadcase("event", "list").splitlines()[1].split()[-4:] == ["11", "1", "0", "0"]
