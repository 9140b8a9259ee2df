"""Payroll corrections. A punch is never changed or deleted."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select

from roadcase.backoffice.companies import CompanyScope
from roadcase.backoffice.errors import BackOfficeError
from roadcase.backoffice.event_index import find_event_id
from roadcase.backoffice.periods import Period
from roadcase.backoffice.tables.cells import parse_long_text
from roadcase.backoffice.users import get_user
from roadcase.enums import PunchType
from roadcase.models import PunchRow
from roadcase.versioning import begin_write
from roadcase.wire import truncate_to_milliseconds


def add_punch(
    scope: CompanyScope,
    email: str,
    punch_type: PunchType,
    at: datetime,
    reason: str,
    event_reference: str | None = None,
) -> PunchRow:
    write = begin_write(scope.session, scope.company_id)
    if at > write.now:
        raise BackOfficeError(f"{at.astimezone(scope.time_zone):%Y-%m-%d %H:%M} is in the future.")
    punch = PunchRow(
        company_id=scope.company_id,
        version=write.version,
        user_id=get_user(scope, email).id,
        type=punch_type,
        at=truncate_to_milliseconds(at),
        event_id=find_event_id(scope, event_reference),
        is_entered_later=True,
        received_at=write.now,
        correction_reason=parse_reason(reason),
    )
    scope.session.add(punch)
    return punch


def void_punch(scope: CompanyScope, punch_id: UUID, reason: str) -> PunchRow:
    write = begin_write(scope.session, scope.company_id)
    punch = scope.session.get(PunchRow, punch_id)
    if punch is None or punch.company_id != scope.company_id:
        raise BackOfficeError(f"No punch has the id {punch_id}.")
    if punch.voided_at is not None:
        raise BackOfficeError(f"The punch is already void: {punch.void_reason}")
    punch.void_reason = parse_reason(reason)
    punch.voided_at = write.now
    punch.version = write.version
    return punch


def list_punches(scope: CompanyScope, email: str, period: Period) -> Sequence[PunchRow]:
    return scope.session.exec(
        select(PunchRow)
        .where(PunchRow.user_id == get_user(scope, email).id)
        .where(PunchRow.at >= period.start_at, PunchRow.at < period.end_at)
        .order_by(col(PunchRow.at))
    ).all()


def parse_reason(text: str) -> str:
    if not text.strip():
        raise BackOfficeError("A correction needs a reason.")
    return parse_long_text(text)
