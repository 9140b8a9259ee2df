"""Schemathesis calls every route of openapi.json with valid and invalid generated requests."""

import socket
import threading

import hypothesis
import pytest
import schemathesis
import uvicorn
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)
from sqlalchemy import text

from dev.write_openapi import OPENAPI_PATH
from roadcase.main import create_app
from tests.factories import CompanyFactory

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
EXAMPLES_PER_ROUTE = 25
CONFIG = {
    "seed": 0,
    # Enumerating every boundary value of every record type takes half a minute.
    "operations": [{"include-path": "/sync/push", "phases": {"coverage": {"enabled": False}}}],
}

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config.from_dict(CONFIG))


@pytest.fixture(scope="module")
def base_url(settings, mailer):
    server = uvicorn.Server(uvicorn.Config(create_app(settings, mailer), log_config=None))
    # The socket already listens, so a request waits for the server's startup.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@pytest.fixture(scope="module")
def caller(engine, settings):
    company = CompanyFactory(engine, settings)
    user = company.add_user()
    return user, company.build_headers(user)


@schema.parametrize()
@hypothesis.settings(
    derandomize=True,
    deadline=None,
    max_examples=EXAMPLES_PER_ROUTE,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_response_conforms_to_openapi_document(case, base_url, engine, caller):
    user, headers = caller
    # A random userId, or a reached rate limit, would end each request before the code under test.
    if isinstance(case.body, dict) and "userId" in case.body:
        case.body["userId"] = str(user.id)
    with engine.begin() as connection:
        connection.execute(text("DELETE FROM rate_limits"))

    case.call_and_validate(base_url, headers=headers, checks=CHECKS)
