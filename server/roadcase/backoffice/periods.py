from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from roadcase.backoffice.errors import BackOfficeError
from roadcase.backoffice.tables.dates import get_day_start


@dataclass(frozen=True)
class Period:
    start_at: datetime
    # Exclusive.
    end_at: datetime

    def __contains__(self, at: datetime) -> bool:
        return self.start_at <= at < self.end_at


def build_period(first_day: date, last_day: date, time_zone: ZoneInfo) -> Period:
    """Span the whole days from `first_day` to `last_day` in `time_zone`."""
    if last_day < first_day:
        raise BackOfficeError(f"The last day, {last_day}, is before the first, {first_day}.")
    next_day = last_day + timedelta(days=1)
    return Period(get_day_start(first_day, time_zone), get_day_start(next_day, time_zone))
