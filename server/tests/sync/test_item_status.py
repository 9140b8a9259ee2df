from tests.sync.records import (
    build_incident,
    build_movement,
    build_order,
    build_reversal,
    build_scan,
    format_time,
)


def close_order(order, result="repaired"):
    return order | {"closedAt": format_time(hours=1), "result": result}


def test_late_return_from_earlier_event_leaves_item_out(phone, company, item, event):
    next_event = company.add_event([item])
    phone.push_records(scanEvents=[build_scan(item, "load", event)])
    phone.push_records(scanEvents=[build_scan(item, "load", next_event, at=format_time(hours=11))])

    phone.push_records(scanEvents=[build_scan(item, "return", event, at=format_time(hours=9))])

    assert phone.pull_line(event, item)["stage"] == "returned"
    assert phone.pull_status(item) == "out"


def test_load_with_later_time_than_its_return_does_not_count(phone, item, event):
    phone.push_records(scanEvents=[build_scan(item, "return", event)])

    phone.push_records(scanEvents=[build_scan(item, "load", event, at=format_time(hours=1))])

    assert phone.pull_status(item) == "in_stock"


def test_order_of_receipt_breaks_tie(phone, company, item, event):
    next_event = company.add_event([item])

    phone.push_records(
        scanEvents=[build_scan(item, "return", event), build_scan(item, "load", next_event)]
    )

    assert phone.pull_status(item) == "out"


def test_return_does_not_lift_maintenance(phone, item, event):
    phone.push_records(maintenanceOrders=[build_order(item)])

    phone.push_records(scanEvents=[build_scan(item, "return", event, at=format_time(hours=1))])

    assert phone.pull_status(item) == "in_maintenance"


def test_item_stays_in_maintenance_until_last_order_closes(phone, item):
    orders = [build_order(item), build_order(item)]
    phone.push_records(maintenanceOrders=orders)
    statuses = []

    for order in orders:
        phone.push_records(maintenanceOrders=[close_order(order)])
        statuses.append(phone.pull_status(item))

    assert statuses == ["in_maintenance", "in_stock"]


def test_first_close_of_order_is_final(phone, item):
    order = build_order(item)
    phone.push_records(maintenanceOrders=[order, close_order(order, "written_off")])

    phone.push_records(maintenanceOrders=[close_order(order, "repaired")])
    phone.push_records(maintenanceOrders=[order])

    assert phone.pull_record("orders", order["id"])["result"] == "written_off"
    assert phone.pull_status(item) == "written_off"


def test_found_scan_ends_loss(phone, item):
    phone.push_records(incidents=[build_incident(item, "loss")])
    assert phone.pull_status(item) == "lost"

    phone.push_records(scanEvents=[build_scan(item, "found", at=format_time(hours=1))])

    assert phone.pull_status(item) == "in_stock"


def test_never_returned_report_stops_counting_when_return_arrives(phone, item, event):
    fields = {"eventId": str(event.id), "neverReturned": True, "at": format_time(hours=5)}
    phone.push_records(incidents=[build_incident(item, "loss", **fields)])
    assert phone.pull_status(item) == "lost"

    phone.push_records(scanEvents=[build_scan(item, "return", event)])

    assert phone.pull_status(item) == "in_stock"


def test_movement_closes_when_last_item_returns(phone, company):
    items = [company.add_item(), company.add_item()]
    movement = build_movement(items)
    scans = [build_scan(item, "adhoc_out", movementId=movement["id"]) for item in items]
    phone.push_records(movements=[movement], scanEvents=scans)
    states = []

    for item in items:
        phone.push_records(scanEvents=[build_scan(item, "adhoc_in", movementId=movement["id"])])
        pulled = phone.pull_record("movements", movement["id"])
        states.append((pulled["status"], len(pulled["returnedIds"]), phone.pull_status(items[1])))

    assert states == [("open", 1, "out"), ("closed", 2, "in_stock")]


def test_reversal_of_return_reopens_movement(phone, item):
    movement = build_movement([item])
    scans = [
        build_scan(item, stage, movementId=movement["id"]) for stage in ("adhoc_out", "adhoc_in")
    ]
    phone.push_records(movements=[movement], scanEvents=scans)

    phone.push_records(scanReversals=[build_reversal(scans[1])])

    assert phone.pull_record("movements", movement["id"])["status"] == "open"
    assert phone.pull_status(item) == "out"


def test_return_of_item_outside_movement_is_rejected(phone, company, item):
    movement = build_movement([item])
    phone.push_records(movements=[movement])
    scan = build_scan(company.add_item(), "adhoc_in", movementId=movement["id"])

    assert phone.push_rejected_records(scanEvents=[scan]) == "not_on_dispatch"
