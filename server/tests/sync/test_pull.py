from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import event as sqlalchemy_event

from dev.waiting import wait_until
from roadcase.models import PhotoRow, PunchRow
from roadcase.sync import pull
from roadcase.sync.schemas import PullResponse
from tests.factories import add_items
from tests.sync.connections import count_lock_waiters
from tests.sync.records import (
    build_attendance,
    build_incident,
    build_item,
    build_movement,
    build_order,
    build_punch,
    build_scan,
    format_time,
)


def test_pull_returns_event_in_wire_format(phone, company):
    start_at = datetime(2099, 3, 14, 1, tzinfo=UTC)
    event = company.add_event(crew=[phone.user], start_at=start_at, venue_name="Pier 4", lat=1.5)

    assert phone.pull_record("events", event) == {
        "id": str(event.id),
        "companyId": str(company.id),
        "name": "Gala",
        "startAt": "2099-03-14T01:00:00.000Z",
        "endAt": "2099-03-14T05:00:00.000Z",
        "venueName": "Pier 4",
        "address": "",
        "lat": 1.5,
        "lng": None,
        "referencePoint": "",
        "status": "planned",
        "crewIds": [str(phone.user.id)],
        "deleted": False,
    }


def test_page_with_every_record_type_matches_response_schema(phone, company, item):
    event = company.add_event([item], [phone.user], name='The "Ñandú" gala\n')
    movement = build_movement([item])
    phone.push_records(
        movements=[movement],
        scanEvents=[build_scan(item, "adhoc_in", movementId=movement["id"])],
        incidents=[build_incident(item, photoIds=[str(uuid4())])],
        maintenanceOrders=[build_order(item, closedAt=format_time(), result="repaired")],
        attendance=[build_attendance(event, phone.user)],
        punches=[build_punch(lat=-23.5, lng=0)],
    )

    page = phone.pull_page()

    assert [] not in page.values()
    assert PullResponse.model_validate(page).model_dump(mode="json", by_alias=True) == page


def test_crew_has_only_id_name_and_role(phone):
    expected = {"id": str(phone.user.id), "name": "Ana Ribeiro", "role": "lead"}

    assert phone.pull_page()["crew"] == [expected]


def test_pull_returns_only_changes_after_cursor(phone, company, item):
    event = company.add_event([item, company.add_item()])
    cursor = phone.pull_page()["cursor"]
    phone.push_records(scanEvents=[build_scan(item, "pick", event)])

    page = phone.pull_page(cursor)

    assert [line["itemId"] for line in page["lines"]] == [str(item.id)]
    assert (page["items"], page["events"]) == ([], [])


def test_pull_without_changes_keeps_cursor(phone, event):
    cursor = phone.pull_page()["cursor"]

    page = phone.pull_page(cursor)

    assert (page["cursor"], page["hasMore"], page["lines"]) == (cursor, False, [])


def test_pages_end_on_version_boundaries(phone, company, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_ROW_COUNT", 3)
    for item_count in (4, 1, 2, 1):
        with company.begin_write() as write:
            add_items(write, item_count)

    pages = phone.pull_pages()

    assert [len(page["items"]) for page in pages] == [4, 3, 1]


def test_page_holds_every_type_of_its_last_version(phone, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_ROW_COUNT", 1)
    cursor = phone.pull_page()["cursor"]
    phone.push_records(items=[build_item()], incidents=[build_incident()])

    page = phone.pull_page(cursor)

    assert (len(page["items"]), len(page["incidents"]), page["hasMore"]) == (1, 1, False)


def test_late_commit_reaches_next_pull(phone, company, engine):
    """A write starts, a second one follows, a phone pulls, and only then the first commits."""
    with ThreadPoolExecutor() as executor:
        with company.begin_write() as first_write:
            add_items(first_write, 1)
            second_write = executor.submit(company.add_item, name="Second")
            wait_until(lambda: second_write.done() or count_lock_waiters(engine))
            early_page = phone.pull_page()
        second_write.result()

    late_page = phone.pull_page(early_page["cursor"])

    assert {item["name"] for item in early_page["items"] + late_page["items"]} == {
        "Cable",
        "Second",
    }


def test_pull_reads_one_snapshot(phone, client, company, item):
    def rename_item(_connection, _cursor, statement, *_arguments):
        if "array_agg(DISTINCT source)" in statement:
            with company.begin_write() as write:
                write.execute_sql(
                    "UPDATE items SET name = 'New', version = :version WHERE id = :id", id=item.id
                )

    listener = (client.app.state.engine, "after_cursor_execute", rename_item)
    sqlalchemy_event.listen(*listener)
    try:
        page = phone.pull_page()
    finally:
        sqlalchemy_event.remove(*listener)

    assert [row["name"] for row in page["items"]] == [item.name]
    assert [row["name"] for row in phone.pull_page(page["cursor"])["items"]] == ["New"]


def test_large_page_is_compressed(phone, client, company):
    with company.begin_write() as write:
        add_items(write, 20)

    assert client.get("/sync/pull", headers=phone.headers).headers["content-encoding"] == "gzip"


def test_incident_lists_uris_of_uploaded_photos_only(phone, company, session):
    uploaded_id = uuid4()
    incident = build_incident(photoIds=[str(uuid4()), str(uploaded_id)])
    phone.push_records(incidents=[incident])
    session.add(PhotoRow(id=uploaded_id, company_id=company.id, incident_id=incident["id"]))
    session.commit()

    assert phone.pull_page()["incidents"][0]["photoUris"] == [f"/photos/{uploaded_id}"]


def test_voided_punch_is_tombstone(phone, company):
    now = datetime.now(UTC)
    company.add_row(PunchRow, user_id=phone.user.id, type="in", at=now, voided_at=now)

    assert phone.pull_page()["punches"][0]["deleted"] is True


@pytest.mark.parametrize("since", ["-1", "text", str(2**63)])
def test_pull_refuses_invalid_cursor(phone, client, since):
    response = client.get("/sync/pull", params={"since": since}, headers=phone.headers)

    assert response.status_code == 422
