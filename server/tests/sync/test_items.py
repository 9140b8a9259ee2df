from sqlmodel import select

from roadcase.models import ItemCodeRow
from tests.sync.records import (
    build_assignment,
    build_incident,
    build_item,
    build_line,
    build_movement,
    build_order,
    build_scan,
)


def test_registration_stores_normalized_code(phone):
    new_item = build_item(nfcUid="04:a7:1c:5e:b2:60:80")

    phone.push_records(items=[new_item])

    assert phone.pull_record("items", new_item["id"])["nfcUid"] == "04A71C5EB26080"


def test_two_phones_registering_one_code_keep_one_item_and_all_scans(
    create_phone, company, list_scans
):
    event = company.add_event()
    first_item, second_item = build_item(qrCode="NEW-1"), build_item(qrCode="NEW-1")

    for new_item, stage in [(first_item, "pick"), (second_item, "load")]:
        phone = create_phone()
        phone.push_records(items=[new_item])
        phone.push_records(
            pickLines=[build_line(event, new_item["id"])],
            scanEvents=[build_scan(new_item["id"], stage, event)],
        )

    assert phone.pull_record("items", second_item["id"])["mergedIntoId"] == first_item["id"]
    assert [str(scan.item_id) for scan in list_scans()] == [first_item["id"]] * 2
    assert [line["stage"] for line in phone.pull_page()["lines"]] == ["loaded"]
    assert phone.pull_status(first_item["id"]) == "out"


def test_records_of_merged_item_refer_to_code_owner(phone, company):
    owner, duplicate = company.add_item(rfid_epc="3034AB"), build_item(qrCode="3034AB")

    phone.push_records(
        items=[duplicate],
        movements=[build_movement([duplicate["id"], owner])],
        incidents=[build_incident(duplicate["id"])],
        maintenanceOrders=[build_order(duplicate["id"])],
    )

    page = phone.pull_page()
    assert page["movements"][0]["itemIds"] == [str(owner.id)]
    assert page["incidents"][0]["itemId"] == page["orders"][0]["itemId"] == str(owner.id)


def test_assignment_adds_code_beside_existing_code(phone, company):
    item = company.add_item(qr_code="SPK0412")

    phone.push_records(codeAssignments=[build_assignment(item, "rfid", "30-34-ab")])

    pulled_item = phone.pull_record("items", item)
    assert (pulled_item["qrCode"], pulled_item["rfidEpc"]) == ("SPK0412", "3034AB")


def test_assignment_keeps_replaced_code_in_history(phone, company, session):
    item = company.add_item(qr_code="TORN")

    phone.push_records(codeAssignments=[build_assignment(item, "qr", "FRESH")])

    codes = session.exec(select(ItemCodeRow).where(ItemCodeRow.item_id == item.id))
    assert {code.code: code.replaced_by for code in codes} == {"TORN": phone.user.id, "FRESH": None}


def test_replaced_code_is_free_for_another_item(phone, company, item):
    first_owner = company.add_item(qr_code="A1")
    phone.push_records(codeAssignments=[build_assignment(first_owner, "qr", "A2")])

    phone.push_records(codeAssignments=[build_assignment(item, "qr", "A1")])

    assert phone.pull_record("items", item)["qrCode"] == "A1"


def test_assignment_rejects_code_that_another_item_holds_under_any_type(phone, company, item):
    company.add_item(qr_code="3034AB")

    reason = phone.push_rejected_records(codeAssignments=[build_assignment(item, "rfid", "3034ab")])

    assert reason == "code_in_use"
