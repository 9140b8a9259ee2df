from datetime import UTC, datetime, timedelta

import pytest
from fastapi.testclient import TestClient

from dev.waiting import wait_until
from roadcase.events.tombstones import archive_finished_events
from roadcase.main import create_app
from tests.sync.records import (
    build_incident,
    build_movement,
    build_order,
    build_punch,
    build_reversal,
    build_scan,
    format_time,
)

EXPIRED_TIME = format_time(days=-61)
EXPIRING_LISTS = ("movements", "orders", "incidents", "punches")


def add_past_event(company, items, age_days=61):
    return company.add_event(items, start_at=datetime.now(UTC) - timedelta(days=age_days))


def count_expiring_rows(page):
    return [len(page[name]) for name in EXPIRING_LISTS]


@pytest.fixture
def expired_records(phone, item):
    movement = build_movement([item], createdAt=EXPIRED_TIME)
    phone.push_records(
        movements=[movement],
        scanEvents=[build_scan(item, "adhoc_in", movementId=movement["id"], at=EXPIRED_TIME)],
        maintenanceOrders=[build_order(item, closedAt=EXPIRED_TIME, result="repaired")],
        incidents=[build_incident(item, at=EXPIRED_TIME)],
        punches=[build_punch(at=EXPIRED_TIME)],
    )


def test_archived_event_is_one_tombstone_without_lines(phone, company, engine, item):
    add_past_event(company, [item])
    cursor = phone.pull_page()["cursor"]

    archive_finished_events(engine)

    assert [event["deleted"] for event in phone.pull_page(cursor)["events"]] == [True]
    assert phone.pull_page()["lines"] == []


def test_event_is_kept_for_60_days(phone, company, engine, item):
    event = add_past_event(company, [item], age_days=59)

    archive_finished_events(engine)

    assert phone.pull_record("events", event)["deleted"] is False


def test_event_with_item_still_out_is_kept(phone, company, engine, item):
    event = add_past_event(company, [item])
    phone.push_records(scanEvents=[build_scan(item, "load", event)])

    archive_finished_events(engine)

    assert phone.pull_record("events", event)["deleted"] is False


def test_lost_item_does_not_keep_event(phone, company, engine, item):
    event = add_past_event(company, [item])
    phone.push_records(
        scanEvents=[build_scan(item, "load", event)], incidents=[build_incident(item, "loss")]
    )

    archive_finished_events(engine)

    assert phone.pull_record("events", event)["deleted"] is True


def test_reversal_of_return_restores_archived_event(phone, company, engine, item):
    event = add_past_event(company, [item])
    return_scan = build_scan(item, "return", event)
    phone.push_records(scanEvents=[build_scan(item, "load", event), return_scan])
    archive_finished_events(engine)

    phone.push_records(scanReversals=[build_reversal(return_scan)])

    assert phone.pull_line(event, item)["stage"] == "loaded"


def test_running_server_archives_without_operator(phone, company, settings, mailer):
    event = add_past_event(company, [])

    with TestClient(create_app(settings, mailer)):
        wait_until(lambda: phone.pull_record("events", event)["deleted"])


@pytest.mark.usefixtures("expired_records")
@pytest.mark.parametrize("parameters", [{"since": 0}, {"since": 1, "isFullSync": True}])
def test_full_sync_skips_expired_records(phone, parameters):
    assert count_expiring_rows(phone.pull_page(**parameters)) == [0, 0, 0, 0]


@pytest.mark.usefixtures("expired_records")
def test_incremental_pull_delivers_expired_records(phone):
    assert count_expiring_rows(phone.pull_page(since=1)) == [1, 1, 1, 1]


def test_full_sync_keeps_old_records_that_are_open(phone, item):
    incident = build_incident(item, at=EXPIRED_TIME)
    phone.push_records(
        movements=[build_movement([item], createdAt=EXPIRED_TIME)],
        incidents=[incident],
        maintenanceOrders=[build_order(item, incidentId=incident["id"], openedAt=EXPIRED_TIME)],
    )

    assert count_expiring_rows(phone.pull_page()) == [1, 1, 1, 0]
