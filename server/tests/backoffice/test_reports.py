from datetime import UTC, datetime, timedelta

from tests.sync.records import build_attendance, build_incident, build_movement, build_scan


def test_attendance_lists_marked_and_unmarked_crew(office, company, phone):
    owen = company.add_user(name="Owen")
    event = company.add_event(crew=[phone.user, owen], reference="E1")
    company.add_event(crew=[owen], reference="E2")
    phone.push_records(attendance=[build_attendance(event, owen, "late")])

    rows = office.export_rows("attendance", "--event", "E1")

    assert [(row["name"], row["status"], row["marked_by"]) for row in rows] == [
        ("Ana Ribeiro", "unmarked", ""),
        ("Owen", "late", "Ana Ribeiro"),
    ]


def test_attendance_leaves_out_other_days(office, company, phone):
    company.add_event(crew=[phone.user])

    assert office.export_rows("attendance", "--to", "2020-01-01") == []


def test_missing_items_are_the_lost_and_overdue_ones(office, company, phone):
    codes = ("LATE", "BACK", "IN_USE", "LENT", "LOST")
    late, back, in_use, lent, lost = (company.add_item(qr_code=code) for code in codes)
    past_event = company.add_event([late, back], start_at=datetime.now(UTC) - timedelta(days=3))
    movement = build_movement([lent], expectedReturn="2020-01-01")
    scans = [
        build_scan(late, "load", past_event),
        build_scan(back, "load", past_event),
        build_scan(back, "return", past_event),
        build_scan(in_use, "load", company.add_event([in_use])),
        build_scan(lent, "adhoc_out", movementId=movement["id"]),
    ]
    phone.push_records(
        movements=[movement], scanEvents=scans, incidents=[build_incident(lost, "loss")]
    )

    rows = office.export_rows("missing-items")

    assert [(row["code"], row["reason"], row["job"], row["last_seen_by"]) for row in rows] == [
        ("LENT", "overdue dispatch", "Studio B", "Ana Ribeiro"),
        ("LATE", "not returned", "Gala", "Ana Ribeiro"),
        ("LOST", "lost", "", ""),
    ]


def test_missing_items_of_a_running_event_are_those_still_out(office, company, phone):
    items = [company.add_item(qr_code=code) for code in ("OUT", "PENDING")]
    event = company.add_event(items, reference="E1")
    phone.push_records(scanEvents=[build_scan(items[0], "load", event)])

    assert [row["code"] for row in office.export_rows("missing-items", "--event", "E1")] == ["OUT"]


def test_found_item_of_cancelled_event_is_not_missing(office, company, phone):
    item = company.add_item()
    past_start = datetime.now(UTC) - timedelta(days=3)
    event = company.add_event([item], reference="E1", start_at=past_start)
    phone.push_records(
        scanEvents=[build_scan(item, "load", event)], incidents=[build_incident(item, "loss")]
    )
    office.run_command("event", "cancel", "E1")

    phone.push_records(scanEvents=[build_scan(item, "found")])

    assert office.export_rows("missing-items") == []
