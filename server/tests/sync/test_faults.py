"""Faults against real server processes."""

import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import httpx2
import pytest
from sqlalchemy import text
from websockets.sync.client import connect

from dev.server_process import run_server
from dev.waiting import TIMEOUT_SECONDS, wait_until
from tests.factories import add_items
from tests.sync.connections import count_lock_waiters, terminate_connections
from tests.sync.phone import Phone
from tests.sync.records import build_punch, build_record, build_scan

SWEEP_SCAN_COUNT = 2000
PHONE_COUNT = 4
TERMINATION_COUNT = 5
PUSHES_PER_TERMINATION = 10


@pytest.fixture(scope="module")
def server(settings):
    with run_server(settings) as server:
        yield server


@contextmanager
def connect_phone(server, company, user):
    with httpx2.Client(base_url=server.url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
        yield Phone(client, company, user)


@contextmanager
def subscribe_to_versions(server, phone):
    with connect(server.live_url, proxy=None) as websocket:
        websocket.send(json.dumps({"token": phone.token}))
        receive_version(websocket)
        yield websocket


def receive_version(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))["version"]


def test_server_killed_during_push_stores_nothing_and_retry_stores_everything_once(
    settings, engine, company, phone, list_scans
):
    with company.begin_write() as write:
        items = add_items(write, SWEEP_SCAN_COUNT)
    event = company.add_event(items)
    operations = [
        build_record(scanEvents=[build_scan(item, "load", event) for item in half])
        for half in (items[::2], items[1::2])
    ]

    with (
        run_server(settings) as server,
        connect_phone(server, company, phone.user) as interrupted_phone,
        ThreadPoolExecutor() as executor,
        engine.connect() as blocker,
    ):
        # The lock stops the push in its second operation, after it has inserted every scan.
        blocker.execute(
            text("SELECT FROM pick_lines WHERE item_id = :id FOR UPDATE"), {"id": items[1].id}
        )
        push = executor.submit(interrupted_phone.post_operations, *operations)
        wait_until(lambda: push.done() or count_lock_waiters(engine))
        server.kill_processes()
        assert isinstance(push.exception(), httpx2.TransportError)
    assert list_scans() == []

    wait_until(lambda: phone.post_operations(*operations).status_code != 503)

    assert len(list_scans()) == SWEEP_SCAN_COUNT
    assert {line["stage"] for page in phone.pull_pages() for line in page["lines"]} == {"loaded"}


def test_terminated_connections_lose_no_acknowledged_scan(
    server, engine, company, item, list_scans
):
    users = [company.add_user() for _ in range(PHONE_COUNT)]
    acknowledged_ids = []
    is_finished = Event()

    def push_until_finished(user):
        with connect_phone(server, company, user) as phone:
            while not is_finished.is_set():
                operation = build_record(scanEvents=[build_scan(item, "found")])
                while (response := phone.post_operations(operation)).status_code == 503:
                    continue
                [result] = response.raise_for_status().json()["results"]
                assert result["status"] == "accepted"
                acknowledged_ids.append(result["recordId"])

    def wait_for_pushes():
        expected_count = len(acknowledged_ids) + PUSHES_PER_TERMINATION
        wait_until(lambda: len(acknowledged_ids) >= expected_count or pushes[0].done())

    with ThreadPoolExecutor(PHONE_COUNT) as executor:
        pushes = [executor.submit(push_until_finished, user) for user in users]
        try:
            for _ in range(TERMINATION_COUNT):
                wait_for_pushes()
                terminate_connections(engine)
            wait_for_pushes()
        finally:
            is_finished.set()

    assert [push.exception() for push in pushes] == [None] * PHONE_COUNT
    assert sorted(str(scan.id) for scan in list_scans()) == sorted(acknowledged_ids)


def test_live_updates_resume_after_connections_are_terminated(server, engine, phone):
    with subscribe_to_versions(server, phone) as websocket:
        terminate_connections(engine)

        # The first push falls before the listener reconnects, and the second one after.
        for _ in range(2):
            phone.push_records(punches=[build_punch()])
            assert receive_version(websocket) == phone.pull_page()["cursor"]


def test_two_workers_deliver_updates_of_each_other(server, settings, company):
    user = company.add_user()

    with run_server(settings) as second_server:
        for sender, receiver in [(server, second_server), (second_server, server)]:
            with (
                connect_phone(sender, company, user) as phone,
                subscribe_to_versions(receiver, phone) as websocket,
            ):
                phone.push_records(punches=[build_punch()])

                assert receive_version(websocket) == phone.pull_page()["cursor"]
