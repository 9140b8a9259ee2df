import pytest

from tests.sync.records import (
    build_assignment,
    build_attendance,
    build_incident,
    build_item,
    build_line,
    build_movement,
    build_order,
    build_punch,
    build_reversal,
    build_scan,
    format_time,
)


@pytest.mark.parametrize(
    "build_records",
    [
        lambda item, event: {"scanEvents": [build_scan(item, "pick", event)]},
        lambda item, event: {"scanEvents": [build_scan(item, "found")]},
        lambda item, event: {"pickLines": [build_line(event, item)]},
        lambda item, event: {"codeAssignments": [build_assignment(item, "qr", "NEW")]},
        lambda item, event: {"movements": [build_movement([item])]},
        lambda item, event: {"incidents": [build_incident(item)]},
        lambda item, event: {"incidents": [build_incident(eventId=str(event.id))]},
        lambda item, event: {"maintenanceOrders": [build_order(item)]},
        lambda item, event: {"punches": [build_punch(eventId=str(event.id))]},
    ],
)
def test_push_rejects_reference_to_other_company(other_phone, item, event, build_records):
    assert other_phone.push_rejected_records(**build_records(item, event)) == "unknown_reference"


def test_push_rejects_item_id_of_other_company(other_phone, phone, item):
    other_phone.push_rejected_records(items=[build_item(id=str(item.id))])

    assert phone.pull_record("items", item)["name"] == item.name


def test_push_rejects_close_of_order_of_other_company(other_phone, other_company, phone, item):
    order = build_order(item)
    phone.push_records(maintenanceOrders=[order])
    close = build_order(
        other_company.add_item(), id=order["id"], closedAt=format_time(), result="written_off"
    )

    other_phone.push_rejected_records(maintenanceOrders=[close])

    assert phone.pull_status(item) == "in_maintenance"


def test_push_rejects_reversal_of_scan_of_other_company(other_phone, phone, item, event):
    scan = build_scan(item, "pick", event)
    phone.push_records(scanEvents=[scan])

    reason = other_phone.push_rejected_records(scanReversals=[build_reversal(scan)])

    assert reason == "unknown_reference"


def test_push_rejects_attendance_for_user_of_other_company(other_phone, phone, company):
    event = company.add_event(crew=[phone.user])

    reason = phone.push_rejected_records(attendance=[build_attendance(event, other_phone.user)])

    assert reason == "unknown_reference"


def test_two_companies_hold_same_code_independently(other_phone, company):
    company.add_item(qr_code="SPK0412")
    new_item = build_item(qrCode="SPK0412")

    other_phone.push_records(items=[new_item])

    assert other_phone.pull_record("items", new_item["id"])["mergedIntoId"] is None


def test_pull_returns_nothing_of_other_company(other_phone, phone, company, item):
    event = company.add_event([item], crew=[phone.user])
    phone.push_records(
        movements=[build_movement([item])],
        incidents=[build_incident(item)],
        maintenanceOrders=[build_order(item)],
        attendance=[build_attendance(event, phone.user)],
        punches=[build_punch()],
    )

    page = other_phone.pull_page()

    row_counts = {name: len(rows) for name, rows in page.items() if isinstance(rows, list) and rows}
    assert row_counts == {"crew": 1}
