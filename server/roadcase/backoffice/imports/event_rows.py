"""Reads the rows of an event file."""

from datetime import datetime, timedelta
from functools import partial
from zoneinfo import ZoneInfo

from roadcase.backoffice.tables.cells import (
    CellValueError,
    parse_choice,
    parse_latitude,
    parse_long_text,
    parse_longitude,
    parse_name,
)
from roadcase.backoffice.tables.dates import (
    DateOrder,
    DateTimeValue,
    convert_to_utc,
    parse_date_time,
)
from roadcase.backoffice.tables.table import Row, TableFormat
from roadcase.enums import EventStatus
from roadcase.models import EventRow

EVENT_FORMAT = TableFormat(
    columns={
        "reference": ("ref", "event reference", "event ref"),
        "name": ("event name",),
        "start": ("start at", "starts", "start date"),
        "start_time": (),
        "end": ("end at", "ends", "end date"),
        "end_time": (),
        "venue": ("venue name",),
        "address": (),
        "reference_point": (),
        "latitude": ("lat",),
        "longitude": ("lng", "lon"),
        "status": (),
        "crew": ("crew emails",),
    },
    required_groups=(("reference",), ("name",), ("start",), ("end",)),
)
LAST_MINUTE_OF_DAY = timedelta(hours=23, minutes=59)


def read_event_values(
    row: Row, stored_event: EventRow | None, time_zone: ZoneInfo, date_order: DateOrder | None
) -> dict[str, object]:
    """Return the row's valid, non-blank values by `EventRow` field."""
    start_at, end_at = read_period(row, stored_event, time_zone, date_order)
    values: dict[str, object] = {
        "name": row.parse_cell("name", parse_name, is_required=stored_event is None),
        "start_at": start_at,
        "end_at": end_at,
        "venue_name": row.parse_cell("venue", parse_name),
        "address": row.parse_cell("address", parse_long_text),
        "reference_point": row.parse_cell("reference_point", parse_long_text),
        "lat": row.parse_cell("latitude", parse_latitude),
        "lng": row.parse_cell("longitude", parse_longitude),
        "status": row.parse_cell("status", partial(parse_choice, EventStatus)),
    }
    if ("latitude" in row.cells) != ("longitude" in row.cells):
        blank_column = "longitude" if "latitude" in row.cells else "latitude"
        row.report_problem(blank_column, "give both coordinates or neither.")
    return {name: value for name, value in values.items() if value is not None}


def read_period(
    row: Row, stored_event: EventRow | None, time_zone: ZoneInfo, date_order: DateOrder | None
) -> tuple[datetime | None, datetime | None]:
    start = read_date_time(row, "start", stored_event is None, date_order)
    end = read_date_time(row, "end", stored_event is None, date_order)
    # Beside a start time, an end without one is midnight: workbooks store it as a plain date.
    if end and not end.has_time and not (start and start.has_time):
        end = DateTimeValue(end.value + LAST_MINUTE_OF_DAY, has_time=True)
    start_at = convert_cell_to_utc(row, "start", start, time_zone)
    end_at = convert_cell_to_utc(row, "end", end, time_zone)
    if stored_event is not None:
        start_at = start_at if "start" in row.cells else stored_event.start_at
        end_at = end_at if "end" in row.cells else stored_event.end_at
    if start_at and end_at and end_at <= start_at:
        row.report_problem(
            "end",
            f"the end, {end_at.astimezone(time_zone):%Y-%m-%d %H:%M}, is not after "
            f"the start, {start_at.astimezone(time_zone):%Y-%m-%d %H:%M}.",
        )
    return start_at, end_at


def read_date_time(
    row: Row, column: str, is_required: bool, date_order: DateOrder | None
) -> DateTimeValue | None:
    time_text = row.cells.get(f"{column}_time", "")
    return row.parse_cell(
        column,
        lambda text: parse_date_time(f"{text} {time_text}", date_order),
        is_required=is_required or bool(time_text),
    )


def convert_cell_to_utc(
    row: Row, column: str, cell: DateTimeValue | None, time_zone: ZoneInfo
) -> datetime | None:
    try:
        return convert_to_utc(cell.value, time_zone) if cell else None
    except CellValueError as error:
        row.report_problem(column, str(error))
        return None
