from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from dev.waiting import wait_until
from roadcase.database import POOL_SIZE
from roadcase.sync import push, push_queue
from tests.sync.connections import count_lock_waiters
from tests.sync.records import (
    build_incident,
    build_item,
    build_line,
    build_movement,
    build_order,
    build_punch,
    build_record,
    build_scan,
    format_time,
)


def test_push_returns_one_result_for_each_record(phone, item, event):
    scan, punch = build_scan(item, "pick", event), build_punch()
    operation = build_record(scanEvents=[scan], punches=[punch])

    results = phone.push_operations(operation)

    common = {"operationId": operation["id"], "status": "accepted", "reason": None}
    assert results == [
        {"recordType": "scanEvent", "recordId": scan["id"], **common},
        {"recordType": "punch", "recordId": punch["id"], **common},
    ]


def test_replay_returns_same_results_and_changes_nothing(phone, item, event, list_scans):
    operation = build_record(scanEvents=[build_scan(item, "pick", event)])
    first_results = phone.push_operations(operation)
    cursor = phone.pull_page()["cursor"]

    assert phone.push_operations(operation) == first_results
    assert phone.pull_page()["cursor"] == cursor
    assert len(list_scans()) == 1


def test_replay_keeps_rejection_after_its_cause_is_gone(phone):
    new_item = build_item()
    operation = build_record(scanEvents=[build_scan(new_item["id"], "found")])
    phone.push_operations(operation)
    phone.push_records(items=[new_item])

    assert phone.push_operations(operation)[0]["reason"] == "unknown_reference"


def test_concurrent_copies_of_operation_apply_once(phone, item, event, list_scans):
    operation = build_record(scanEvents=[build_scan(item, "pick", event)])

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(phone.push_operations, [operation] * 3))

    assert [results[0]["status"] for results in responses] == ["accepted"] * 3
    assert len(list_scans()) == 1


def test_scan_repeated_in_another_operation_is_stored_once(phone, item, event, list_scans):
    scan = build_scan(item, "pick", event)

    phone.push_records(scanEvents=[scan])
    phone.push_records(scanEvents=[scan])

    assert len(list_scans()) == 1


def test_rejected_operation_stores_none_of_its_records(phone, item, event, list_scans):
    phone.push_rejected_records(
        scanEvents=[build_scan(item, "pick", event)], incidents=[build_incident(uuid4())]
    )

    assert list_scans() == []
    assert phone.pull_line(event, item)["stage"] == "pending"


@pytest.mark.parametrize(
    "records",
    [
        {"scanEvents": [build_scan(uuid4(), "teleport")]},
        {"scanEvents": [build_scan(uuid4(), "pick")]},
        {"scanEvents": [build_scan(uuid4(), "adhoc_in")]},
        {"scanEvents": "text"},
        {"incidents": [build_incident(description="  too short ")]},
        {"incidents": [build_incident(description="A NUL \x00 in the text")]},
        {"incidents": [build_incident(photoIds=[str(uuid4())] * 6)]},
        {"incidents": [build_incident(description="A lone \ud83d surrogate")]},
        {"items": [build_item(nfcUid="::")]},
        {"movements": [build_movement([uuid4()], destination=" ")]},
        {"maintenanceOrders": [build_order(uuid4(), result="repaired")]},
        {"punches": [build_punch(at="0001-01-01T00:00:00+14:00")]},
        {"punches": [build_punch(at="2027-03-14T01:00:00")]},
        {"punches": [build_punch(lat=91)]},
    ],
)
def test_invalid_operation_does_not_block_following_operation(phone, records):
    results = phone.push_operations(build_record(**records), build_record(punches=[build_punch()]))

    assert [result["reason"] for result in results] == ["invalid_record", None]


def test_lone_surrogate_in_line_id_does_not_block_following_operation(phone, item, event):
    line = build_line(event, item) | {"id": "\ud83d"}

    results = phone.push_operations(
        build_record(pickLines=[line]), build_record(punches=[build_punch()])
    )

    assert [result["reason"] for result in results] == ["invalid_record", None]


def test_operation_without_id_fails_request(phone):
    response = phone.post_operations({"punches": []})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_push_refuses_more_than_50_operations(phone):
    assert phone.post_operations(*(build_record() for _ in range(51))).status_code == 422


def test_push_refuses_more_than_5000_records(phone):
    response = phone.post_operations(build_record(punches=[build_punch()] * 5001))

    assert (response.status_code, response.json()["code"]) == (413, "too_many_records")


def test_push_refuses_user_id_that_differs_from_token(phone, company):
    assert phone.post_operations(userId=str(company.add_user().id)).status_code == 401


@pytest.mark.parametrize(("method", "path"), [("POST", "/sync/push"), ("GET", "/sync/pull")])
def test_sync_route_requires_token(client, method, path):
    assert client.request(method, path).status_code == 401


def test_push_returns_503_while_company_is_locked(phone, company, monkeypatch):
    monkeypatch.setattr(push, "REQUEST_LOCK_TIMEOUT_MS", 1)

    with company.begin_write():
        response = phone.post_operations(build_record(punches=[build_punch()]))

    assert (response.status_code, response.json()["code"]) == (503, "company_busy")


def test_waiting_pushes_leave_connections_to_other_requests(phone, company, engine, monkeypatch):
    monkeypatch.setattr(push, "REQUEST_LOCK_TIMEOUT_MS", None)
    operations = [build_record(punches=[build_punch()]) for _ in range(2 * POOL_SIZE)]

    with ThreadPoolExecutor(len(operations)) as executor, company.begin_write():
        responses = executor.map(phone.post_operations, operations)
        wait_until(lambda: count_lock_waiters(engine))
        for _ in operations:
            phone.pull_page()
        lock_waiter_count = count_lock_waiters(engine)

    assert lock_waiter_count == 1
    assert {response.status_code for response in responses} == {200}


def test_push_returns_503_behind_slow_push(phone, company, engine, monkeypatch):
    monkeypatch.setattr(push, "REQUEST_LOCK_TIMEOUT_MS", None)
    monkeypatch.setattr(push_queue, "QUEUE_TIMEOUT_SECONDS", 0.01)

    with ThreadPoolExecutor() as executor, company.begin_write():
        executor.submit(phone.push_records, punches=[build_punch()])
        wait_until(lambda: count_lock_waiters(engine))
        response = phone.post_operations(build_record(punches=[build_punch()]))

    assert (response.status_code, response.json()["code"]) == (503, "company_busy")


def test_lock_of_one_company_does_not_block_another(company, other_phone):
    with company.begin_write():
        response = other_phone.post_operations(build_record(punches=[build_punch()]))

    assert response.status_code == 200


def test_future_scan_time_is_clamped_to_receipt(phone, item, event):
    phone.push_records(scanEvents=[build_scan(item, "load", event, at=format_time(days=400))])

    page = phone.pull_page()
    assert format_time() < page["lines"][0]["updatedAt"] <= page["serverTime"]
