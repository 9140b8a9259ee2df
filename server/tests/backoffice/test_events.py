import pytest

from tests.sync.records import build_incident, build_scan

HEADER = "reference,name,start,end,crew"
ROW = "E1,Gala,2027-06-14 18:00,2027-06-15 01:00"


def pull_event(phone):
    (event,) = phone.pull_page()["events"]
    return event


def test_phone_pulls_every_field_of_an_imported_event(office, company, phone):
    colleague = company.add_user()
    header = f"{HEADER},venue,address,reference point,lat,lng,status"
    crew = f"{phone.user.email}; {colleague.email.upper()}"

    office.import_lines(
        "events", header, f'{ROW},{crew},Hall,1 Dock Rd,Gate C,"51,5",-2.5,In progress'
    )

    event = pull_event(phone)
    assert set(event["crewIds"]) == {str(phone.user.id), str(colleague.id)}
    assert event == event | {
        "name": "Gala",
        "startAt": "2027-06-14T17:00:00.000Z",
        "endAt": "2027-06-15T00:00:00.000Z",
        "venueName": "Hall",
        "address": "1 Dock Rd",
        "referencePoint": "Gate C",
        "lat": 51.5,
        "lng": -2.5,
        "status": "in_progress",
    }


def test_new_crew_replaces_the_old_and_reaches_phones(office, company, phone):
    office.import_lines("events", HEADER, f"{ROW},{company.add_user().email}")
    cursor = phone.pull_page()["cursor"]

    office.import_lines("events", HEADER, f"e1,,,,{phone.user.email}")

    assert phone.pull_page(cursor)["events"][0]["crewIds"] == [str(phone.user.id)]


def test_blank_cells_change_nothing(office, phone):
    office.import_lines("events", HEADER, f"{ROW},{phone.user.email}")

    assert office.import_lines("events", HEADER, "E1,Gala").summary.endswith("1 unchanged.")


@pytest.mark.parametrize(
    ("cells", "expected_times"),
    [
        ("03/02/2027,,04/02/2027,", ("2027-02-03T00:00", "2027-02-04T23:59")),
        ("03/02/2027,18:00,04/02/2027,1:30 AM", ("2027-02-03T18:00", "2027-02-04T01:30")),
        ("03/02/2027 18:00,,04/02/2027,", ("2027-02-03T18:00", "2027-02-04T00:00")),
    ],
)
def test_date_and_time_columns_give_the_period(office, phone, cells, expected_times):
    header = "reference,name,start date,start time,end date,end time"

    office.import_lines("events", header, f"E1,Gala,{cells}", options=["--date-order", "dmy"])

    event = pull_event(phone)
    assert (event["startAt"][:16], event["endAt"][:16]) == expected_times


@pytest.mark.parametrize(
    ("row", "message"),
    [
        ("E1,Gala,03/04/2027,2027-05-01", "Row 2, column start: '03/04/2027' can be day/month"),
        ("E1,Gala,2027-06-14 18:00,2027-06-14 01:00", "column end: the end, 2027-06-14 01:00, is"),
        ("0042,,,2001-01-01 10:00", "is not after the start"),
        ("E1,Gala,,2027-06-14", "column start: the cell is empty"),
        (f"{ROW},nobody@example.com", "column crew: no staff member has the email"),
        (f"{ROW}\n{ROW}", "Row 3, column reference: 'E1' is also in row 2"),
        ("42,Gala,2027-06-14,2027-06-14", "column reference: 42 looks like 0042"),
    ],
)
def test_invalid_event_is_refused(office, company, row, message):
    company.add_event(reference="0042")

    assert message in office.import_refused_lines("events", HEADER, row)


def test_moving_an_archived_event_brings_it_back(office, company, phone):
    company.add_event(reference="E1", is_archived=True)

    office.import_lines("events", HEADER, ROW)

    assert not pull_event(phone)["deleted"]


def test_import_leaves_a_cancelled_event_cancelled(office, company):
    company.add_event(reference="E1", is_cancelled=True)

    result = office.import_lines("events", HEADER, ROW)

    assert "E1 stays cancelled" in result.stderr
    assert "E1" not in office.run_command("event", "list").stdout
    assert "cancelled" in office.run_command("event", "list", "--all").summary


def test_list_counts_lines_by_stage(office, company, phone):
    items = [company.add_item() for _ in range(3)]
    event = company.add_event(items, reference="E1")
    phone.push_records(scanEvents=[build_scan(items[0], "load", event)])

    assert office.run_command("event", "list").summary.split()[-5:] == [
        "in_progress",
        "2",
        "0",
        "1",
        "0",
    ]


def test_cancelled_event_reaches_phones_as_a_tombstone(office, company, phone):
    company.add_event(reference="E1")
    cursor = phone.pull_page()["cursor"]

    office.run_command("event", "cancel", "E1")

    assert phone.pull_page(cursor)["events"][0]["deleted"]


def test_restored_event_reaches_phones_with_its_lines(office, company, phone):
    company.add_event([company.add_item()], reference="E1", is_cancelled=True)
    cursor = phone.pull_page()["cursor"]

    office.run_command("event", "restore", "E1")

    assert len(phone.pull_page(cursor)["lines"]) == 1


def test_event_cannot_be_cancelled_until_its_gear_is_accounted_for(office, company, phone):
    item = company.add_item(qr_code="L1")
    event = company.add_event([item], reference="E1")
    phone.push_records(scanEvents=[build_scan(item, "load", event)])
    assert "1 item still out: L1" in office.run_refused_command("event", "cancel", "E1")

    phone.push_records(incidents=[build_incident(item, "loss")])

    assert office.run_command("event", "cancel", "E1").summary == "Cancelled E1 Gala."
