from datetime import UTC, datetime, timedelta

import pytest

from roadcase.enums import PunchType
from roadcase.models import PunchRow

MARCH = ("--from", "2025-03-01", "--to", "2025-03-31")


@pytest.fixture
def add_punch(company, phone):
    def add_punch_row(punch_type, time, **fields):
        at = datetime.fromisoformat(time).replace(tzinfo=UTC)
        fields |= {"user_id": phone.user.id, "type": PunchType(punch_type), "at": at}
        return company.add_row(PunchRow, **fields)

    return add_punch_row


@pytest.fixture
def export_columns(office):
    return lambda *columns: [
        tuple(row[column] for column in columns) for row in office.export_rows("timesheet", *MARCH)
    ]


def test_shift_across_a_clock_change_counts_elapsed_time(add_punch, export_columns):
    add_punch("in", "2025-03-29 21:40")
    add_punch("out", "2025-03-30 03:10")

    assert export_columns("date", "in", "out", "hours", "minutes", "flags") == [
        ("2025-03-29", "2025-03-29 21:40:00", "2025-03-30 04:10:00", "5.50", "330", "")
    ]


def test_pair_counts_once_on_its_local_start_day(add_punch, export_columns):
    for punch_type, time in [
        ("in", "2025-02-28 22:00"),
        ("out", "2025-03-01 02:00"),
        ("in", "2025-03-31 22:00"),
        ("out", "2025-03-31 23:10"),
        ("in", "2025-03-31 23:30"),
        ("out", "2025-04-01 02:00"),
    ]:
        add_punch(punch_type, time)

    assert export_columns("date", "minutes") == [("2025-03-31", "70")]


def test_repeated_punch_is_shown_and_counts_nothing(add_punch, export_columns):
    add_punch("in", "2025-03-03 09:00")
    add_punch("in", "2025-03-03 09:05")
    add_punch("out", "2025-03-03 10:00")

    assert export_columns("minutes", "flags") == [("60", ""), ("0", "unpaired")]


def test_doubtful_shifts_are_flagged(add_punch, export_columns):
    add_punch("in", "2025-03-03 06:00")
    add_punch("out", "2025-03-03 18:01")
    add_punch("in", "2025-03-04 09:00")
    add_punch("out", "2025-03-04 17:00", is_entered_later=True)
    add_punch("in", "2025-03-05 09:00", received_at=datetime(2025, 3, 5, 8, tzinfo=UTC))
    add_punch("out", "2025-03-05 17:00")
    add_punch("in", "2025-03-06 09:00")

    assert export_columns("flags") == [
        ("overlong",),
        ("entered later",),
        ("future",),
        ("open, overlong",),
    ]


def test_totals_sum_before_rounding(office, add_punch):
    for day in (3, 4):
        add_punch("in", f"2025-03-0{day} 09:00:00")
        add_punch("out", f"2025-03-0{day} 09:44:30")

    (row,) = office.export_rows("timesheet", *MARCH, "--totals")

    assert (row["hours"], row["minutes"]) == ("1.48", "89")


def test_added_punch_closes_the_pair_and_reaches_the_phone(
    office, phone, add_punch, export_columns
):
    add_punch("in", "2025-03-31 08:00")
    cursor = phone.pull_page()["cursor"]

    result = office.run_command(
        "punch", "add", phone.user.email, "out", "2025-03-31 17:00", "--reason=Forgot"
    )

    assert export_columns("hours", "flags", "reason") == [("8.00", "entered later", "Forgot")]
    (punch,) = phone.pull_page(cursor)["punches"]
    assert (punch["id"], punch["at"]) == (result.summary, "2025-03-31T16:00:00.000Z")


def test_void_punch_stays_on_record_and_stops_counting(office, phone, add_punch, export_columns):
    punch = add_punch("in", "2025-03-03 09:00")
    cursor = phone.pull_page()["cursor"]

    office.run_command("punch", "void", punch.id, "--reason", "Day off")

    assert export_columns("hours") == []
    assert office.run_command("punch", "list", phone.user.email, *MARCH).summary.endswith(
        "void: Day off"
    )
    assert phone.pull_page(cursor)["punches"][0]["deleted"]


@pytest.mark.parametrize(
    ("time", "reason", "message"),
    [
        ("2025-03-03 09:00", " ", "needs a reason"),
        ("2025-03-03", "Forgot", "no time of day"),
        (f"{datetime.now(UTC) + timedelta(days=2):%Y-%m-%d} 12:00", "Forgot", "in the future"),
    ],
    ids=["blank reason", "no time", "future"],
)
def test_invalid_correction_is_refused(office, phone, time, reason, message):
    error = office.run_refused_command(
        "punch", "add", phone.user.email, "in", time, "--reason", reason
    )

    assert message in error


def test_punch_of_another_company_cannot_be_voided(office, other_company):
    fields = {"user_id": other_company.add_user().id, "type": "in", "at": datetime.now(UTC)}
    punch = other_company.add_row(PunchRow, **fields)

    assert "No punch" in office.run_refused_command(
        "punch", "void", punch.id, "--reason", "Mistake"
    )
