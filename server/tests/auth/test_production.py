import email
import email.policy
import secrets
import socket

import pytest
from aiosmtpd.controller import Controller
from aiosmtplib import SMTPException
from fastapi.testclient import TestClient

from dev.mailers import extract_code
from roadcase.production import create_production_app


class RecordingSmtpHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture(autouse=True)
def _set_environment(monkeypatch, database_url, tmp_path):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("JWT_SECRET", secrets.token_hex(32))
    monkeypatch.setenv("PHOTO_DIRECTORY", str(tmp_path / "photos"))
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SMTP_SENDER", "Roadcase <roadcase@example.com>")


@pytest.fixture
def envelopes(monkeypatch):
    """What a local SMTP server without TLS has received."""
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    monkeypatch.setenv("SMTP_PORT", str(port))
    controller = Controller(RecordingSmtpHandler(), hostname="127.0.0.1", port=port)
    controller.start()
    yield controller.handler.envelopes
    controller.stop()


def test_code_sent_by_smtp_signs_in(monkeypatch, envelopes, user):
    monkeypatch.setenv("SMTP_SECURITY", "none")

    with TestClient(create_production_app()) as client:
        client.post("/auth/code/request", json={"email": user.email})
        (envelope,) = envelopes
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        body = {"email": user.email, "code": extract_code(message)}
        response = client.post("/auth/code/verify", json=body)

    assert (envelope.mail_from, envelope.rcpt_tos) == ("roadcase@example.com", [user.email])
    assert response.status_code == 200


def test_code_is_not_sent_unencrypted_by_default(envelopes, user):
    with TestClient(create_production_app()) as client, pytest.raises(SMTPException, match="TLS"):
        client.post("/auth/code/request", json={"email": user.email})

    assert envelopes == []


@pytest.mark.parametrize(
    "secret", ["", "8f3a1c9be07d", "ab" * 32, "change-this-to-a-long-random-value-123"]
)
def test_weak_jwt_secret_stops_startup(monkeypatch, capsys, secret):
    monkeypatch.setenv("JWT_SECRET", secret)

    with pytest.raises(SystemExit):
        create_production_app()

    assert capsys.readouterr().err.startswith("JWT_SECRET: ")


def test_missing_smtp_host_stops_startup(monkeypatch, capsys):
    monkeypatch.delenv("SMTP_HOST")

    with pytest.raises(SystemExit):
        create_production_app()

    assert capsys.readouterr().err == "SMTP_HOST: Field required\n"


def test_unusable_photo_directory_stops_startup(capsys, tmp_path):
    (tmp_path / "photos").write_text("a file")

    with pytest.raises(SystemExit):
        create_production_app()

    assert capsys.readouterr().err.startswith("PHOTO_DIRECTORY: ")


def test_production_app_has_no_fixture_routes_or_cors():
    with TestClient(create_production_app()) as client:
        response = client.get("/dev/database", headers={"Origin": "http://localhost:8081"})

    assert response.status_code == 404
    assert "access-control-allow-origin" not in response.headers
