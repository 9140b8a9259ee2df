import pytest
from fastapi import WebSocketDisconnect

from roadcase.sync import live
from tests.sync.records import build_punch


@pytest.fixture
def websocket(client):
    with client.websocket_connect("/sync/live") as websocket:
        yield websocket


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def test_sends_current_version_at_once(phone, websocket):
    websocket.send_json({"token": phone.token})

    assert websocket.receive_json() == {"version": phone.pull_page()["cursor"]}


def test_sends_versions_of_own_company_only(phone, other_company, websocket):
    websocket.send_json({"token": phone.token})
    websocket.receive_json()

    other_company.add_item()
    phone.push_records(punches=[build_punch()])

    assert websocket.receive_json() == {"version": phone.pull_page()["cursor"]}


@pytest.mark.parametrize("message", ['{"token": "wrong"}', '{"token": 1}', "text", ""])
def test_closes_on_invalid_first_message(websocket, message):
    websocket.send_text(message)

    assert receive_close_code(websocket) == 4401


def test_closes_without_first_message(client, monkeypatch):
    monkeypatch.setattr(live, "FIRST_MESSAGE_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/sync/live") as websocket:
        assert receive_close_code(websocket) == 1013


def test_closes_when_token_is_revoked(phone, session, websocket, monkeypatch):
    monkeypatch.setattr(live, "TOKEN_CHECK_INTERVAL_SECONDS", 0.01)
    websocket.send_json({"token": phone.token})
    websocket.receive_json()

    session.merge(phone.user).token_version += 1
    session.commit()

    assert receive_close_code(websocket) == 4401
