"""Pairs punches into hours worked. The app repeats this, and contract/hours.json tests both."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from roadcase.enums import PunchType
from roadcase.models import PunchRow


@dataclass(frozen=True)
class PunchPair:
    punch_in: PunchRow
    # None while the pair is open.
    punch_out: PunchRow | None
    # An open pair counts up to now.
    duration: timedelta

    def get_start_day(self, time_zone: ZoneInfo) -> date:
        """Return the day on which the whole pair counts."""
        return self.punch_in.at.astimezone(time_zone).date()


def pair_punches(punches: Iterable[PunchRow], now: datetime) -> list[PunchPair]:
    """Pair one user's punches. Of consecutive punches of one type, the earliest counts."""
    valid_punches = [punch for punch in punches if punch.voided_at is None]
    # At equal times an `out` comes first, so that it closes the earlier pair.
    valid_punches.sort(key=lambda punch: (punch.at, punch.type is PunchType.IN))
    pairs = []
    punch_in: PunchRow | None = None
    for punch in valid_punches:
        if punch.type is PunchType.IN:
            punch_in = punch_in or punch
        elif punch_in is not None:
            pairs.append(PunchPair(punch_in, punch, punch.at - punch_in.at))
            punch_in = None
    if punch_in is not None:
        pairs.append(PunchPair(punch_in, None, max(timedelta(), now - punch_in.at)))
    return pairs


def count_whole_minutes(durations: Iterable[timedelta]) -> int:
    """Sum `durations` before rounding down, as the app's totals do."""
    return sum(durations, timedelta()) // timedelta(minutes=1)
