from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from roadcase.backoffice.tables.cells import CellValueError, parse_longitude, parse_quantity
from roadcase.backoffice.tables.dates import DateOrder, convert_to_utc, parse_date_time


def parse_utc_time(text, date_order=None):
    return convert_to_utc(parse_date_time(text, date_order).value, ZoneInfo("Europe/London"))


@pytest.mark.parametrize(
    ("text", "date_order"),
    [
        ("2027-04-03 18:00", None),
        ("2027-04-03T18:00:00", DateOrder.DMY),
        ("2027/4/3 18:00", DateOrder.DMY),
        ("2027-04-03T17:00:00.000Z", None),
        ("2027-04-03 14:00 -03:00", None),
        ("3 Apr 2027 18:00", DateOrder.MDY),
        ("03-Apr-27 18:00", None),
        ("Saturday, April 3rd, 2027 at 6pm", DateOrder.DMY),
        ("Apr 3, 27 6:00 PM", None),
        ("03/04/2027 18h00", DateOrder.DMY),
        ("03.04.2027, 18:00", DateOrder.DMY),
        ("4/3/27 6:00\N{NARROW NO-BREAK SPACE}PM", DateOrder.MDY),
    ],
)
def test_date_spelling_gives_the_same_time(text, date_order):
    assert parse_utc_time(text, date_order) == datetime.fromisoformat("2027-04-03T17:00Z")


@pytest.mark.parametrize("text", ["14/03/2027", "3/14/2027", "14.03.27"])
def test_day_above_twelve_needs_no_date_order(text):
    assert parse_utc_time(text) == datetime.fromisoformat("2027-03-14T00:00Z")


@pytest.mark.parametrize(
    ("text", "date_order", "message"),
    [
        ("03/04/2027", None, "--date-order dmy"),
        ("14/03/2027", DateOrder.MDY, "month 14"),
        ("2027-14-03", None, "not a complete date"),
        ("18:00", None, "not a complete date"),
        ("March 2027", None, "not a complete date"),
        ("14 March", None, "not a complete date"),
        ("2027-03-14 18:00 EST", None, "not a complete date"),
        ("2027-03-14 18:00+99:00", None, "not a complete date"),
        ("2027-02-30", None, "not a date that exists"),
        ("0027-03-14", None, "outside the years"),
        ("46485.75", None, "day number"),
        ("2027-03-28 01:30", None, "does not exist in Europe/London"),
        ("2027-10-31 01:30", None, r"occurs twice.*01:30\+0100"),
    ],
)
def test_unclear_date_is_refused(text, date_order, message):
    with pytest.raises(CellValueError, match=message):
        parse_utc_time(text, date_order)


@pytest.mark.parametrize("text", ["24", "24.0", "24,00", "24x", "2.4E+01"])
def test_quantity_spelling_gives_the_same_number(text):
    assert parse_quantity(text) == 24


@pytest.mark.parametrize("text", ["1.000", "2.5", "-1", "NaN", "about 4"])
def test_unclear_quantity_is_refused(text):
    with pytest.raises(CellValueError, match="whole number"):
        parse_quantity(text)


@pytest.mark.parametrize("text", ["-2.5", "-2,5", "\N{MINUS SIGN}2.5°"])
def test_coordinate_spelling_gives_the_same_number(text):
    assert parse_longitude(text) == -2.5


@pytest.mark.parametrize("text", ["181", "nan", "2.5 W"])
def test_invalid_coordinate_is_refused(text):
    with pytest.raises(CellValueError, match="-180 to 180"):
        parse_longitude(text)
