import pytest

from roadcase.history.service import PAGE_SIZE
from tests.sync.phone import Phone
from tests.sync.records import (
    build_assignment,
    build_incident,
    build_item,
    build_movement,
    build_order,
    build_reversal,
    build_scan,
    format_time,
    get_id,
)


@pytest.fixture
def phone(client, company):
    return Phone(client, company, company.add_user(name="Jo Marsh"))


@pytest.fixture
def item(company):
    return company.add_item(qr_code="LX0207")


@pytest.fixture
def event(company, item):
    return company.add_event([item], name="Founders Summit")


def get_page(phone, item, **parameters):
    url = f"/items/{get_id(item)}/history"
    return phone.client.get(url, params=parameters, headers=phone.headers)


def list_fields(phone, item, *names):
    entries = get_page(phone, item).json()["entries"]
    return [tuple(entry[name] for name in names) for entry in entries]


def test_imported_item_has_empty_history(phone, item):
    assert get_page(phone, item).json() == {"entries": [], "nextCursor": None}


def test_scans_name_author_time_and_event_newest_first(phone, item, event):
    phone.push_records(scanEvents=[build_scan(item, "load", event, at=format_time(hours=1))])
    phone.push_records(scanEvents=[build_scan(item, "pick", event)])

    assert list_fields(phone, item, "stage", "userName", "jobName", "at") == [
        ("load", "Jo Marsh", "Founders Summit", format_time(hours=1)),
        ("pick", "Jo Marsh", "Founders Summit", format_time()),
    ]


@pytest.mark.parametrize(("destination", "expected"), [("Studio B", "Studio B"), ("", "Loan")])
def test_dispatch_is_named_by_destination_or_else_reason(phone, item, destination, expected):
    movement = build_movement([item], destination=destination, reason="Loan")
    scan = build_scan(item, "adhoc_out", movementId=movement["id"])
    phone.push_records(movements=[movement], scanEvents=[scan])

    assert list_fields(phone, item, "movementId", "jobName") == [(movement["id"], expected)]


def test_reversed_scan_stays_listed_as_undone(phone, item, event):
    load_scan = build_scan(item, "load", event)
    phone.push_records(scanEvents=[build_scan(item, "pick", event)])
    phone.push_records(scanEvents=[load_scan])
    phone.push_records(scanReversals=[build_reversal(load_scan)])

    assert list_fields(phone, item, "stage", "isUndone") == [("load", True), ("pick", False)]


def test_repair_follows_its_order_and_incident(phone, item):
    incident = build_incident(item, sendToMaintenance=True)
    order = build_order(item, incidentId=incident["id"])
    phone.push_records(incidents=[incident], maintenanceOrders=[order])
    phone.push_records(
        maintenanceOrders=[order | {"closedAt": format_time(), "result": "repaired"}]
    )

    assert list_fields(phone, item, "kind", "result", "description", "userName") == [
        ("order_closed", "repaired", None, "Jo Marsh"),
        ("order_opened", None, None, "Jo Marsh"),
        ("incident", None, incident["description"], "Jo Marsh"),
    ]


def test_attached_label_is_listed(phone, item):
    phone.push_records(codeAssignments=[build_assignment(item, "qr", "LX0999")])

    assert list_fields(phone, item, "kind", "codeType", "code", "userName") == [
        ("label", "qr", "LX0999", "Jo Marsh")
    ]


def test_merged_item_shares_history_of_original(phone, item, event):
    duplicate = build_item(qrCode=item.qr_code)
    phone.push_records(items=[duplicate], scanEvents=[build_scan(item, "pick", event)])

    assert list_fields(phone, duplicate["id"], "stage") == [("pick",)]


def test_pages_list_simultaneous_scans_once_despite_new_records(phone, item):
    scans = [build_scan(item, "found") for _ in range(PAGE_SIZE + 5)]
    phone.push_records(scanEvents=scans)

    first_page = get_page(phone, item).json()
    phone.push_records(scanEvents=[build_scan(item, "found", at=format_time(hours=1))])
    last_page = get_page(phone, item, cursor=first_page["nextCursor"]).json()

    listed_ids = [entry["id"] for entry in first_page["entries"] + last_page["entries"]]
    assert sorted(listed_ids) == sorted(scan["id"] for scan in scans)
    assert last_page["nextCursor"] is None


def test_malformed_cursor_is_refused(phone, item):
    assert get_page(phone, item, cursor="page-2").status_code == 422


def test_scan_of_other_company_with_same_id_is_not_listed(phone, item, other_company, other_phone):
    scan = build_scan(item, "found")
    other_item = other_company.add_item()
    other_scan = build_scan(
        other_item, "pick", other_company.add_event([other_item]), id=scan["id"]
    )
    other_phone.push_records(scanEvents=[other_scan])

    phone.push_records(scanEvents=[scan])

    assert list_fields(phone, item, "stage", "jobName") == [("found", None)]
