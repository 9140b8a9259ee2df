import pytest

from roadcase.enums import Role
from roadcase.models import PickLineRow
from tests.sync.records import (
    build_attendance,
    build_line,
    build_record,
    build_reversal,
    build_scan,
    format_time,
)


def add_line(phone, event, item, replaces=None):
    scan = build_scan(item, "pick", event)
    phone.push_records(pickLines=[build_line(event, item, replaces=replaces)], scanEvents=[scan])
    return scan


def test_earlier_stage_never_rolls_line_back(phone, create_phone, item, event):
    phone.push_records(scanEvents=[build_scan(item, "load", event)])

    create_phone().push_records(
        scanEvents=[build_scan(item, "pick", event, at=format_time(hours=1))]
    )

    line = phone.pull_line(event, item)
    assert (line["stage"], line["updatedBy"]) == ("loaded", str(phone.user.id))


def test_scan_on_line_that_never_existed_is_rejected(phone, company, event):
    scan = build_scan(company.add_item(), "pick", event)

    assert phone.push_rejected_records(scanEvents=[scan]) == "not_in_event"


def test_late_scan_restores_removed_line(phone, company, item):
    event = company.add_event()
    company.add_row(PickLineRow, event_id=event.id, item_id=item.id, is_removed=True)

    phone.push_records(scanEvents=[build_scan(item, "load", event)])

    assert phone.pull_line(event, item)["deleted"] is False


def test_late_scan_restores_cancelled_event_with_lines_and_attendance(phone, company, item):
    event = company.add_event([item, company.add_item()], [phone.user], is_cancelled=True)
    phone.push_records(attendance=[build_attendance(event, phone.user)])
    cursor = phone.pull_page()["cursor"]

    phone.push_records(scanEvents=[build_scan(item, "load", event)])

    page = phone.pull_page(cursor)
    assert page["events"][0]["deleted"] is False
    assert (len(page["lines"]), len(page["attendance"])) == (2, 1)


def test_lead_adds_line(phone, company, event):
    new_item = company.add_item()

    add_line(phone, event, new_item)

    assert phone.pull_line(event, new_item)["stage"] == "picked"


@pytest.mark.parametrize("role", [Role.CREW, Role.WAREHOUSE])
def test_only_lead_adds_line(create_phone, company, event, role):
    line = build_line(event, company.add_item())

    assert create_phone(role).push_rejected_records(pickLines=[line]) == "not_permitted"


def test_stale_line_is_reported_and_its_scan_applies(phone, item, event, list_scans):
    phone.push_records(scanEvents=[build_scan(item, "load", event)])
    operation = build_record(
        pickLines=[build_line(event, item)], scanEvents=[build_scan(item, "pick", event)]
    )

    results = phone.push_operations(operation)

    assert [result["reason"] for result in results] == ["stale_stage", None]
    assert phone.push_operations(operation) == results
    assert (phone.pull_line(event, item)["stage"], len(list_scans())) == ("loaded", 2)


def test_swap_replaces_pending_line(create_phone, company, item, event):
    phone, new_item = create_phone(Role.WAREHOUSE), company.add_item()

    add_line(phone, event, new_item, replaces=item)

    assert phone.pull_line(event, item)["deleted"] is True
    assert phone.pull_line(event, new_item)["replacesItemId"] == str(item.id)


def test_crew_cannot_swap(create_phone, company, item, event):
    line = build_line(event, company.add_item(), replaces=item)

    assert create_phone(Role.CREW).push_rejected_records(pickLines=[line]) == "not_permitted"


@pytest.mark.parametrize("fields", [{"name": "Hazer"}, {"category": "Audio"}])
def test_swap_requires_same_name_and_category(phone, company, item, event, fields):
    line = build_line(event, company.add_item(**fields), replaces=item)

    assert phone.push_rejected_records(pickLines=[line]) == "swap_mismatch"


def test_swap_requires_replaced_item_to_be_on_event(phone, company, event):
    line = build_line(event, company.add_item(), replaces=company.add_item())

    assert phone.push_rejected_records(pickLines=[line]) == "swap_mismatch"


def test_swap_keeps_line_that_another_phone_picked(phone, create_phone, company, item, event):
    create_phone().push_records(scanEvents=[build_scan(item, "pick", event)])

    add_line(phone, event, company.add_item(), replaces=item)

    assert [line["deleted"] for line in phone.pull_page()["lines"]] == [False, False]


def test_reversal_returns_line_to_earlier_stage(phone, item, event, list_scans):
    load_scan = build_scan(item, "load", event)
    phone.push_records(scanEvents=[build_scan(item, "pick", event), load_scan])

    phone.push_records(scanReversals=[build_reversal(load_scan)])

    assert phone.pull_line(event, item)["stage"] == "picked"
    assert phone.pull_status(item) == "in_stock"
    assert len(list_scans()) == 2


def test_user_cannot_reverse_scan_of_another_user(phone, create_phone, item, event):
    scan = build_scan(item, "pick", event)
    phone.push_records(scanEvents=[scan])

    reason = create_phone().push_rejected_records(scanReversals=[build_reversal(scan)])

    assert reason == "not_permitted"
    assert phone.pull_line(event, item)["stage"] == "picked"


def test_reversal_of_swap_restores_replaced_line(phone, company, item, event):
    new_item = company.add_item()
    scan = add_line(phone, event, new_item, replaces=item)

    phone.push_records(scanReversals=[build_reversal(scan)])

    assert phone.pull_line(event, new_item)["deleted"] is True
    assert phone.pull_line(event, item)["deleted"] is False


def test_reversal_keeps_line_replaced_while_another_swap_remains(phone, company, item, event):
    scan = add_line(phone, event, company.add_item(), replaces=item)
    add_line(phone, event, company.add_item(), replaces=item)

    phone.push_records(scanReversals=[build_reversal(scan)])

    assert phone.pull_line(event, item)["deleted"] is True


def test_reversal_keeps_added_line_that_another_scan_holds(phone, create_phone, company, event):
    new_item = company.add_item()
    scan = add_line(phone, event, new_item)
    create_phone().push_records(scanEvents=[build_scan(new_item, "load", event)])

    phone.push_records(scanReversals=[build_reversal(scan)])

    line = phone.pull_line(event, new_item)
    assert (line["stage"], line["deleted"]) == ("loaded", False)


def test_line_added_again_after_reversal_is_restored(phone, company, event):
    new_item = company.add_item()
    phone.push_records(scanReversals=[build_reversal(add_line(phone, event, new_item))])

    add_line(phone, event, new_item)

    assert phone.pull_line(event, new_item)["deleted"] is False
