import pytest

from roadcase.backoffice import batches
from roadcase.backoffice.imports import items as item_import
from tests.backoffice.office import SAMPLE_DIRECTORY
from tests.sync.records import build_assignment, build_item

HEADER = "name,category,qr_code,nfc_uid,rfid_epc,case_code"
EPC = "E28068940000501A0000A412"


@pytest.fixture
def import_rows(office):
    return lambda *rows, **options: office.import_lines("items", HEADER, *rows, **options)


@pytest.fixture
def pull_items(phone):
    return lambda: {item["name"]: item for item in phone.pull_page()["items"]}


def test_phone_pulls_imported_items_with_normalised_codes(import_rows, pull_items):
    import_rows("Mixer,Audio,004170,04:a7:1c:5e:b2:60:80,e280 6894 0000 501a 0000 a412")

    item = pull_items()["Mixer"]
    assert (item["qrCode"], item["nfcUid"], item["rfidEpc"]) == ("004170", "04A71C5EB26080", EPC)


def test_second_import_changes_nothing(office, phone):
    office.run_command("import", "items", SAMPLE_DIRECTORY / "items.csv")
    cursor = phone.pull_page()["cursor"]

    result = office.run_command("import", "items", SAMPLE_DIRECTORY / "items.csv")

    assert result.summary == "0 created, 0 updated, 0 removed, 19 unchanged."
    assert phone.pull_page()["cursor"] == cursor


def test_dry_run_saves_nothing(import_rows, pull_items):
    result = import_rows("Mixer,Audio,M1", options=["--dry-run"])

    assert result.summary.startswith("Dry run, nothing saved: 1 created")
    assert pull_items() == {}


def test_case_code_makes_a_later_row_a_case(import_rows, pull_items):
    import_rows("Mic,Audio,M1,,,04:a7:1c:5e", "Trunk,Cases,,04A71C5E")

    items = pull_items()
    assert items["Mic"]["caseId"] == items["Trunk"]["id"]
    assert (items["Mic"]["isCase"], items["Trunk"]["isCase"]) == (False, True)


def test_none_takes_an_item_out_of_its_case(import_rows, pull_items):
    import_rows("Mic,Audio,M1,,,C1", "Trunk,Cases,C1")

    import_rows("Mic,Audio,M1,,,(none)")

    assert pull_items()["Mic"]["caseId"] is None


def test_cycle_through_stored_cases_is_refused(office, import_rows):
    import_rows("A,Cases,A", "B,Cases,B,,,A", "C,Cases,C,,,B")

    errors = office.import_refused_lines("items", HEADER, "A,Cases,A,,,C")

    assert "Row 2, column case_code: a case cannot contain itself: A (A), C (C), B (B)" in errors


def test_row_matches_by_any_code_and_blank_cells_keep_values(import_rows, pull_items):
    import_rows(f"Mic,Audio,M1,,{EPC},C1", "Trunk,Cases,C1")
    before = pull_items()["Mic"]

    result = import_rows(f"Radio mic,,,,{EPC}")

    assert "updated  Radio mic (M1): name" in result.stdout
    assert pull_items()["Radio mic"] == before | {"name": "Radio mic"}


def test_row_with_an_id_replaces_the_code(office, company, pull_items):
    item = company.add_item(qr_code="OLD")

    office.import_lines("items", "id,name,category,qr_code", f"{item.id},,,NEW")

    assert pull_items()[item.name]["qrCode"] == "NEW"


def test_id_of_another_company_matches_nothing(office, other_company):
    item = other_company.add_item()

    result = office.import_lines("items", "id,name,category", f"{item.id},Mixer,Audio")

    assert result.summary.startswith("1 created, 0 updated")
    assert "Ignored ids" in result.stderr


def test_rows_without_a_code_match_by_count(import_rows):
    import_rows(*["Cable,Audio"] * 2)

    assert (
        import_rows(*["Cable,Audio"] * 3).summary == "1 created, 0 updated, 0 removed, 2 unchanged."
    )


def test_rows_without_a_code_stay_in_their_cases(import_rows):
    rows = ["Cable,Audio,,,,A", "Cable,Audio", "Cable,Audio,,,,B", "A,Cases,A", "B,Cases,B"]
    import_rows(*rows)

    assert import_rows(*reversed(rows)).summary == "0 created, 0 updated, 0 removed, 5 unchanged."


def test_tag_attached_on_a_phone_survives(import_rows, pull_items, phone):
    import_rows("Cable,Audio")
    phone.push_records(codeAssignments=[build_assignment(pull_items()["Cable"]["id"], "rfid", EPC)])

    assert import_rows("Cable,Audio").summary == "0 created, 0 updated, 0 removed, 1 unchanged."


def test_code_replaced_on_a_phone_matches_without_overwriting(import_rows, pull_items, phone):
    import_rows("Mic,Audio,OLD")
    phone.push_records(codeAssignments=[build_assignment(pull_items()["Mic"]["id"], "qr", "NEW")])

    result = import_rows("Radio mic,Audio,OLD")

    assert {name: item["qrCode"] for name, item in pull_items().items()} == {"Radio mic": "NEW"}
    assert "keeps qr_code NEW" in result.stderr


def test_tag_moved_to_another_item_on_a_phone_keeps_the_old_file_valid(
    import_rows, pull_items, phone
):
    rows = [f"Mic,Audio,M1,,{EPC}", "Amp,Audio,A1"]
    import_rows(*rows)
    mic_id, amp_id = (pull_items()[name]["id"] for name in ("Mic", "Amp"))
    phone.push_records(codeAssignments=[build_assignment(mic_id, "rfid", "AA" * 12)])
    phone.push_records(codeAssignments=[build_assignment(amp_id, "rfid", EPC)])

    assert import_rows(*rows).summary == "0 created, 0 updated, 0 removed, 2 unchanged."


@pytest.mark.parametrize(
    ("row", "message"),
    [
        (f"X,Audio,004170,,{EPC}", "Row 2: the row matches two items"),
        ("X,Audio,,,3.03E+23", "column rfid_epc: a spreadsheet rounded this code to 3.03E+23"),
        ("X,Audio,4170", "column qr_code: 4170 looks like 004170 without its leading zeros"),
        ("X,Audio,,,,4170", "column case_code: 4170 looks like 004170"),
        ("X,Audio,,4123456789012", "column nfc_uid: '4123456789012' is not an NFC UID"),
        ("X,Audio,,,,C9", "column case_code: no item has the code 'C9'"),
        ("X,Audio,X1,,,X1", "a case cannot contain itself"),
        ("X,Audio,#N/A", "column qr_code: the cell holds the spreadsheet error #N/A"),
        (f"X,Audio,{'x' * 513}", "longer than 512 characters"),
        (",Audio,X1", "column name: a new item needs a name"),
        ("Total,19", "looks like a heading or a total"),
    ],
)
def test_invalid_row_is_refused(office, company, row, message):
    company.add_item(qr_code="004170")
    company.add_item(rfid_epc=EPC)

    assert message in office.import_refused_lines("items", HEADER, row)


def test_file_that_keeps_its_zeros_can_add_the_shorter_code(company, import_rows):
    company.add_item(name="Mixer", category="Audio", qr_code="004170")

    result = import_rows("Mixer,Audio,004170", "Amp,Audio,4170")

    assert result.summary == "1 created, 0 updated, 0 removed, 1 unchanged."


def test_all_errors_are_listed_and_nothing_is_imported(office, pull_items):
    rows = ["A,Audio,A1", "B,Audio,A1", "C,Audio,,xyz", "D,Audio,,,,C9"]

    errors = office.import_refused_lines("items", HEADER, *rows).splitlines()

    assert [error[:5] for error in errors] == ["Row 3", "Row 4", "Row 5", "Error"]
    assert pull_items() == {}


def test_unknown_column_gives_warning(office):
    result = office.import_lines("items", "name,category,Barcode", "Mixer,Audio,1")

    assert "Ignored columns: Barcode." in result.stderr


def test_numeric_new_code_gives_warning(office):
    result = office.import_lines("items", "name,category,qr", "Mixer,Audio,4170")

    assert "New QR codes are plain numbers: 4170." in result.stderr


def test_code_registered_on_a_phone_during_validation_is_matched(
    import_rows, pull_items, phone, monkeypatch
):
    plan_items = item_import.plan_items
    pending_items = [build_item(qrCode="M1")]

    def plan_then_register(*arguments):
        plan = plan_items(*arguments)
        if pending_items:
            phone.push_records(items=[pending_items.pop()])
        return plan

    monkeypatch.setattr(item_import, "plan_items", plan_then_register)

    assert import_rows("Desk,Audio,M1").summary.startswith("0 created, 1 updated")
    assert list(pull_items()) == ["Desk"]


def test_case_can_be_written_in_a_later_batch_than_its_contents(
    import_rows, pull_items, monkeypatch
):
    monkeypatch.setattr(batches, "ROWS_PER_VERSION", 2)

    import_rows("A,Audio,A,,,C", "B,Audio,B,,,C", "C,Cases,C")

    assert pull_items()["A"]["caseId"] == pull_items()["C"]["id"]


@pytest.mark.parametrize("options", [[], ["--semicolons"]])
def test_exported_items_import_again_unchanged(office, company, options):
    case = company.add_item(name="=SUM(A1)", category="", qr_code="004170", is_case=True)
    company.add_item(name="-  spaced\nname", category="@home", case_id=case.id)
    company.add_item(name="Лампа", qr_code="+1,2;3", nfc_uid="AB", rfid_epc="3" * 24)
    path = office.directory / "items.csv"
    office.run_command("export", "items", "--output", path, *options)

    result = office.run_command("import", "items", path)

    assert (result.summary, result.stderr) == ("0 created, 0 updated, 0 removed, 3 unchanged.", "")
