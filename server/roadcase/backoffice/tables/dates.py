"""Parses dates and times without guessing.

dateutil fills in missing parts and swaps day and month silently, so the patterns here decide
what is complete and unambiguous before it converts the text.
"""

import re
from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from enum import StrEnum
from zoneinfo import ZoneInfo

from dateutil import parser

from roadcase.backoffice.tables.cells import CellValueError, normalize_text

MIN_YEAR = 2000
MAX_YEAR = 2100
MONTHS_PER_YEAR = 12
EXAMPLE = "2027-03-14 18:30"

WEEKDAY = r"(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s"
MONTH = r"(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.?"
DAY = r"\d{1,2}(?:st|nd|rd|th|\.)?"
YEAR = r"(?:\d{4}|\d{2})"
TIME = r"\d{1,2}(?::\d\d(?::\d\d(?:\.\d+)?)?(?:\s?[ap]m)?|\s?[ap]m|h\d\d)"
OFFSET = r"\s?(?:Z|UTC|[-+][01]\d:?[0-5]\d)"
DATE_TIME = re.compile(
    rf"""(?:{WEEKDAY})?
    (?: (?P<year_first>\d{{4}}[-/.](?:0?[1-9]|1[0-2])[-/.]\d{{1,2}})  # 2027-03-14
      | (?P<first>\d{{1,2}})[-/.](?P<second>\d{{1,2}})[-/.]{YEAR}     # 14/03/2027, 3/14/27
      | {DAY}[-/\s]{MONTH},?[-/\s]{YEAR}                              # 14 Mar 2027
      | (?P<month_first>{MONTH})\s{DAY},?\s{YEAR}                     # March 14, 2027
    )
    (?: (?:T|,?\s(?:at\s)?) (?P<time>{TIME}) (?:{OFFSET})? )?""",
    re.VERBOSE | re.IGNORECASE | re.ASCII,
)
SERIAL_NUMBER = re.compile(r"\d{5}([.,]\d+)?")


class DateOrder(StrEnum):
    DMY = "dmy"
    MDY = "mdy"


@dataclass(frozen=True)
class DateTimeValue:
    """A date, with the time if the text has one."""

    value: datetime
    has_time: bool


def parse_date_time(text: str, date_order: DateOrder | None) -> DateTimeValue:
    text = normalize_text(text)
    if SERIAL_NUMBER.fullmatch(text):
        raise CellValueError(f"{text!r} is a spreadsheet's day number. Format the cell as a date.")
    match = DATE_TIME.fullmatch(text)
    if match is None:
        raise CellValueError(f"{text!r} is not a complete date such as {EXAMPLE}.")
    try:
        value = parser.parse(text, dayfirst=is_day_first(match, date_order))
    except (ValueError, OverflowError) as error:
        raise CellValueError(f"{text!r} is not a date that exists.") from error
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise CellValueError(f"{text!r} is outside the years {MIN_YEAR} to {MAX_YEAR}.")
    return DateTimeValue(value, has_time=match["time"] is not None)


def is_day_first(match: re.Match[str], date_order: DateOrder | None) -> bool:
    if match["first"] is None:
        return not (match["year_first"] or match["month_first"])
    first, second = int(match["first"]), int(match["second"])
    if date_order is None:
        if first != second and max(first, second) <= MONTHS_PER_YEAR:
            raise CellValueError(
                f"{match.string!r} can be day/month or month/day. "
                "Add --date-order dmy or --date-order mdy."
            )
        return first > MONTHS_PER_YEAR
    month = second if date_order is DateOrder.DMY else first
    if month > MONTHS_PER_YEAR:
        raise CellValueError(f"{match.string!r} has month {month} with --date-order {date_order}.")
    return date_order is DateOrder.DMY


def convert_to_utc(value: datetime, time_zone: ZoneInfo) -> datetime:
    """Convert `value`, which is a wall-clock time in `time_zone` unless it has an offset."""
    if value.tzinfo is not None:
        return value.astimezone(UTC)
    earlier, later = (value.replace(tzinfo=time_zone, fold=fold) for fold in (0, 1))
    label = f"{value:%Y-%m-%d %H:%M}"
    if earlier.timestamp() > later.timestamp():
        raise CellValueError(f"{label} does not exist in {time_zone}: the clocks go forward.")
    if earlier.timestamp() < later.timestamp():
        raise CellValueError(
            f"{label} occurs twice in {time_zone}. "
            f"Write {label}{earlier:%z} for the first or {label}{later:%z} for the second."
        )
    return earlier.astimezone(UTC)


def get_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, time_zone).astimezone(UTC)
