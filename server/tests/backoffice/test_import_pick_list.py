from datetime import timedelta

import pytest

from roadcase.backoffice.imports import pick_list
from tests.sync.records import build_line, build_movement, build_order, build_scan

HEADER = "event,code,name,quantity"


@pytest.fixture
def units(company):
    return [company.add_item(qr_code=f"L{number}") for number in range(4)]


@pytest.fixture(autouse=True)
def event(company):
    return company.add_event(reference="E1")


@pytest.fixture
def import_rows(office):
    return lambda *rows: office.import_lines("pick-list", HEADER, *rows)


@pytest.fixture
def pull_stages(phone, event):
    """Returns the stage of each live line of E1 by QR code."""

    def pull_stage_by_code():
        page = phone.pull_page()
        codes = {item["id"]: item["qrCode"] for item in page["items"]}
        lines = [line for line in page["lines"] if line["eventId"] == str(event.id)]
        return {codes[line["itemId"]]: line["stage"] for line in lines if not line["deleted"]}

    return pull_stage_by_code


def add_case(company, code, content_codes, **fields):
    case = company.add_item(name="Trunk", qr_code=code, is_case=True, **fields)
    for content_code in content_codes:
        company.add_item(qr_code=content_code, case_id=case.id)
    return case


def push_added_line(phone, event, item, replaces=None):
    line = build_line(event, item, replaces=replaces)
    phone.push_records(pickLines=[line], scanEvents=[build_scan(item, "pick", event)])


def test_case_brings_nested_contents(company, import_rows, pull_stages):
    add_case(company, "INNER", ["B"], case_id=add_case(company, "OUTER", ["A"]).id)

    import_rows("E1,outer", "E1,A")

    assert set(pull_stages()) == {"OUTER", "INNER", "A", "B"}


@pytest.mark.usefixtures("units")
@pytest.mark.parametrize(
    "rows",
    [["E1,,led  WASH,2"], ["E1,,2 LED wash"], ["E1,,2 x LED wash"], ["E1,,LED wash,1", "E1,L0"]],
)
def test_quantity_allocates_units(import_rows, pull_stages, rows):
    import_rows(*rows)

    assert pull_stages() == {"L0": "pending", "L1": "pending"}


@pytest.mark.usefixtures("units")
def test_event_option_serves_a_file_of_one_column(office, pull_stages):
    office.import_lines("pick-list", "Item", "3 LED wash", options=["--event", "E1"])

    assert len(pull_stages()) == 3


def test_cases_are_allocated_before_loose_units(company, import_rows, pull_stages):
    add_case(company, "C1", ["A", "B"])
    company.add_item(qr_code="Z")
    rows = ["E1,,LED wash,1", "E1,,Trunk,1"]

    import_rows(*rows)

    assert set(pull_stages()) == {"C1", "A", "B", "Z"}
    assert import_rows(*rows).summary == "0 created, 0 updated, 0 removed, 4 unchanged."


def test_too_few_free_units_gives_the_numbers(office, company, phone, units):
    company.add_event([units[0]])
    movement = build_movement([units[1]], expectedReturn="2099-01-01")
    scan = build_scan(units[1], "adhoc_out", movementId=movement["id"])
    phone.push_records(movements=[movement], scanEvents=[scan])
    phone.push_records(maintenanceOrders=[build_order(units[2])])

    errors = office.import_refused_lines("pick-list", HEADER, "E1,,LED wash,3")

    assert (
        "Row 2, column quantity: 3 LED wash needed, 1 free "
        "(4 owned; 2 on overlapping jobs; 1 in maintenance, written off or lost)."
    ) in errors


def test_units_of_cancelled_and_later_events_are_free(company, event, units, import_rows):
    company.add_event(units, is_cancelled=True)
    company.add_event(units, start_at=event.end_at + timedelta(hours=1))

    assert import_rows("E1,,LED wash,4").stderr == ""


@pytest.mark.usefixtures("units")
def test_units_dropped_from_one_event_serve_another_in_the_same_file(company, import_rows):
    company.add_event(reference="E2")
    import_rows("E2,,LED wash,4")

    result = import_rows("E1,,LED wash,3", "E2,,LED wash,1")

    assert (result.summary, result.stderr) == ("3 created, 0 updated, 3 removed, 1 unchanged.", "")


def test_item_on_two_overlapping_events_gives_a_warning(company, units, import_rows):
    company.add_event(units, reference="E2")

    result = import_rows("E1,L0")

    assert result.stderr == "Warning: E1 overlaps E2 and shares 1 item with it: LED wash (L0).\n"


def test_dropped_pending_line_is_removed_and_can_return(phone, event, units, import_rows):
    import_rows("E1,L0", "E1,L1")
    cursor = phone.pull_page()["cursor"]

    import_rows("E1,L0")
    assert [line["deleted"] for line in phone.pull_page(cursor)["lines"]] == [True]

    import_rows("E1,L0", "E1,L1")
    assert not phone.pull_line(event, units[1])["deleted"]


def test_smaller_quantity_keeps_the_picked_unit(phone, event, units, import_rows, pull_stages):
    import_rows("E1,,LED wash,4")
    phone.push_records(scanEvents=[build_scan(units[3], "pick", event)])

    import_rows("E1,,LED wash,1")

    assert pull_stages() == {"L3": "picked"}


def test_dropped_picked_line_stays_with_a_warning(phone, event, units, import_rows, pull_stages):
    import_rows("E1,L0")
    phone.push_records(scanEvents=[build_scan(units[0], "pick", event)])

    result = import_rows("E1,L1")

    assert pull_stages() == {"L0": "picked", "L1": "pending"}
    assert "keeps 1 scanned line" in result.stderr


def test_line_loaded_during_validation_cannot_be_removed(
    office, phone, event, units, import_rows, pull_stages, monkeypatch
):
    import_rows("E1,L0")
    plan_pick_list = pick_list.plan_pick_list
    pending_scans = [build_scan(units[0], "load", event)]

    def plan_then_load(*arguments):
        plan = plan_pick_list(*arguments)
        if pending_scans:
            phone.push_records(scanEvents=[pending_scans.pop()])
        return plan

    monkeypatch.setattr(pick_list, "plan_pick_list", plan_then_load)

    errors = office.import_refused_lines("pick-list", HEADER, "E1,L1")

    assert "E1 cannot lose 1 loaded line, because the gear is out: LED wash (L0)" in errors
    assert pull_stages() == {"L0": "loaded"}


@pytest.mark.parametrize("rows", [["E1,L0", "E1,L1"], ["E1,,LED wash,2"]])
def test_swaps_and_added_lines_survive(phone, event, units, import_rows, pull_stages, rows):
    import_rows(*rows)
    push_added_line(phone, event, units[2], replaces=units[0])
    push_added_line(phone, event, units[3])

    result = import_rows(*rows)

    assert result.summary == "0 created, 0 updated, 0 removed, 3 unchanged."
    assert pull_stages() == {"L1": "pending", "L2": "picked", "L3": "picked"}


def test_listing_both_units_of_a_swap_restores_the_replaced_one(
    phone, event, units, import_rows, pull_stages
):
    import_rows("E1,L0")
    push_added_line(phone, event, units[1], replaces=units[0])

    import_rows("E1,L0", "E1,L1")

    assert pull_stages() == {"L0": "pending", "L1": "picked"}


def test_larger_quantity_counts_a_line_added_on_a_phone(phone, event, units, import_rows):
    import_rows("E1,,LED wash,1")
    push_added_line(phone, event, units[3])

    assert import_rows("E1,,LED wash,2").summary == "0 created, 0 updated, 0 removed, 2 unchanged."


@pytest.mark.usefixtures("units")
@pytest.mark.parametrize(
    ("row", "message"),
    [
        ("E9,L0", "column event: no event has the reference 'E9'"),
        ("OFF,L0", "column event: OFF is cancelled"),
        ("E1,4170", "column code: 4170 looks like 004170"),
        ("E1,L0,,2", "column quantity: a code names one item"),
        ("E1,,LED wash", "column quantity: say how many of the 4 LED wash"),
        ("E1,,Fog machine,1", "column name: no item is named 'Fog machine'"),
        ("E1,,Stand,1", "column category: give the category of Stand: Audio, Lighting"),
        ("E1,,,3", "give a code, or a name and a quantity"),
    ],
)
def test_invalid_row_is_refused(office, company, row, message):
    company.add_event(reference="OFF", is_cancelled=True)
    company.add_item(name="Stand", category="Audio", qr_code="004170")
    company.add_item(name="Stand")

    assert message in office.import_refused_lines("pick-list", HEADER, row)
