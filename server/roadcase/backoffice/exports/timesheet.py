from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, func, select

from roadcase.backoffice.companies import CompanyScope
from roadcase.backoffice.periods import Period
from roadcase.backoffice.tables.writer import Cell, ExportTable
from roadcase.backoffice.users import list_users
from roadcase.enums import PunchType
from roadcase.models import EventRow, PunchRow, UserRow
from roadcase.timekeeping.hours import count_whole_minutes, pair_punches

MAX_ORDINARY_DURATION = timedelta(hours=12)
# A phone knows the server's clock only to within a request's round trip.
CLOCK_TOLERANCE = timedelta(minutes=1)
MINUTES_PER_HOUR = 60
HEADERS = ("name", "email", "date", "in", "out", "hours", "minutes", "event", "flags", "reason")
TOTAL_HEADERS = ("name", "email", "hours", "minutes", "flags")


@dataclass(frozen=True)
class TimesheetEntry:
    """A pair, or a punch that belongs to no pair and counts for nothing."""

    punches: Sequence[PunchRow]
    duration: timedelta
    flags: list[str]

    def get_time(self, punch_type: PunchType) -> datetime | None:
        return next((punch.at for punch in self.punches if punch.type is punch_type), None)


def export_timesheet(scope: CompanyScope, period: Period, now: datetime) -> ExportTable:
    events = select(EventRow.id, EventRow.name).where(EventRow.company_id == scope.company_id)
    event_names: dict[UUID | None, str] = dict(scope.session.exec(events).all())
    rows: list[Sequence[Cell]] = [
        (
            user.name,
            user.email,
            entry.punches[0].at.astimezone(scope.time_zone).date(),
            entry.get_time(PunchType.IN),
            entry.get_time(PunchType.OUT),
            *get_hours_and_minutes([entry]),
            event_names.get(entry.punches[0].event_id or entry.punches[-1].event_id),
            ", ".join(entry.flags),
            "; ".join(p.correction_reason for p in entry.punches if p.correction_reason),
        )
        for user, entries in load_entries(scope, period, now)
        for entry in entries
    ]
    return ExportTable(HEADERS, rows)


def export_timesheet_totals(scope: CompanyScope, period: Period, now: datetime) -> ExportTable:
    rows: list[Sequence[Cell]] = [
        (
            user.name,
            user.email,
            *get_hours_and_minutes(entries),
            ", ".join(sorted({flag for entry in entries for flag in entry.flags})),
        )
        for user, entries in load_entries(scope, period, now)
        if entries
    ]
    return ExportTable(TOTAL_HEADERS, rows)


def get_hours_and_minutes(entries: list[TimesheetEntry]) -> tuple[Decimal, int]:
    minute_count = count_whole_minutes(entry.duration for entry in entries)
    return (Decimal(minute_count) / MINUTES_PER_HOUR).quantize(Decimal("0.01")), minute_count


def load_entries(
    scope: CompanyScope, period: Period, now: datetime
) -> list[tuple[UserRow, list[TimesheetEntry]]]:
    is_valid = (col(PunchRow.company_id) == scope.company_id, col(PunchRow.voided_at).is_(None))
    # An `out` ends every earlier pair, so older punches cannot affect the period.
    last_outs = (
        select(PunchRow.user_id, func.max(PunchRow.at).label("at"))
        .where(*is_valid, PunchRow.type == PunchType.OUT, PunchRow.at < period.start_at)
        .group_by(col(PunchRow.user_id))
        .subquery()
    )
    query = (
        select(PunchRow)
        .outerjoin(last_outs, last_outs.c.user_id == PunchRow.user_id)
        .where(*is_valid, PunchRow.at >= func.coalesce(last_outs.c.at, PunchRow.at))
    )
    punches_by_user_id = defaultdict(list)
    for punch in scope.session.exec(query):
        punches_by_user_id[punch.user_id].append(punch)
    return [
        (user, build_entries(punches_by_user_id[user.id], period, now))
        for user in list_users(scope)
    ]


def build_entries(punches: list[PunchRow], period: Period, now: datetime) -> list[TimesheetEntry]:
    entries = []
    for pair in pair_punches(punches, now):
        pair_members = [pair.punch_in, pair.punch_out] if pair.punch_out else [pair.punch_in]
        flags = get_flags(pair_members, pair.duration)
        entries.append(
            TimesheetEntry(
                pair_members, pair.duration, flags if pair.punch_out else ["open", *flags]
            )
        )
    paired_ids = {punch.id for entry in entries for punch in entry.punches}
    entries.extend(
        TimesheetEntry([punch], timedelta(), ["unpaired", *get_flags([punch], timedelta())])
        for punch in punches
        if punch.id not in paired_ids
    )
    entries.sort(key=lambda entry: entry.punches[0].at)
    return [entry for entry in entries if entry.punches[0].at in period]


def get_flags(punches: list[PunchRow], duration: timedelta) -> list[str]:
    conditions = {
        "overlong": duration > MAX_ORDINARY_DURATION,
        "entered later": any(punch.is_entered_later for punch in punches),
        "future": any(punch.at > punch.received_at + CLOCK_TOLERANCE for punch in punches),
    }
    return [flag for flag, is_set in conditions.items() if is_set]
