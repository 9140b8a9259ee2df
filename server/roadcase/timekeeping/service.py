from collections.abc import Sequence

from roadcase.auth.tokens import Caller
from roadcase.enums import RejectionReason, Role
from roadcase.errors import OperationRejectedError
from roadcase.timekeeping.schemas import AttendanceInput, PunchInput
from roadcase.versioning import CompanyWrite, encode_rows

FIND_CREW_EVENTS = """
    SELECT event_id FROM event_crew WHERE user_id = :user_id AND event_id = ANY(:event_ids)
"""

UPSERT_ATTENDANCE = """
    INSERT INTO attendance (
        company_id, version, event_id, user_id, status, marked_by, at, is_marked_by_lead
    )
    SELECT DISTINCT ON (event_id, user_id)
        :company_id, :version, event_id, user_id, status, :author_id, least(at, :now), :is_lead
    FROM json_populate_recordset(NULL::attendance, :rows) WITH ORDINALITY
    ORDER BY event_id, user_id, at DESC, ordinality DESC
    ON CONFLICT (event_id, user_id) DO UPDATE
    SET version = :version, status = excluded.status, marked_by = excluded.marked_by,
        at = excluded.at, is_marked_by_lead = excluded.is_marked_by_lead
    WHERE (excluded.is_marked_by_lead, excluded.at) >= (attendance.is_marked_by_lead, attendance.at)
"""

INSERT_PUNCHES = """
    INSERT INTO punches (
        id, company_id, version, user_id, type, at, lat, lng, event_id, is_entered_later,
        received_at
    )
    SELECT id, :company_id, :version, :user_id, type, at, lat, lng, event_id, is_entered_later, :now
    FROM json_populate_recordset(NULL::punches, :rows)
    ON CONFLICT (id, company_id) DO NOTHING
"""


def mark_attendance(write: CompanyWrite, user: Caller, marks: Sequence[AttendanceInput]) -> None:
    """Store `marks`. A lead's mark outranks a self check-in; among equals the latest wins.

    `user` must be on the event's crew, and only a lead marks others.
    """
    event_ids = {mark.event_id for mark in marks}
    crew_event_ids = write.execute_sql(FIND_CREW_EVENTS, user_id=user.id, event_ids=list(event_ids))
    is_on_crew = set(crew_event_ids.scalars()) == event_ids
    is_lead = user.role is Role.LEAD
    if not is_on_crew or (not is_lead and any(mark.user_id != user.id for mark in marks)):
        raise OperationRejectedError(RejectionReason.NOT_PERMITTED)
    write.execute_sql(
        UPSERT_ATTENDANCE, rows=encode_rows(marks), author_id=user.id, is_lead=is_lead
    )


def record_punches(write: CompanyWrite, user: Caller, punches: Sequence[PunchInput]) -> None:
    """Store `punches` with their own times. A future time is kept, for the timesheet to flag."""
    write.execute_sql(INSERT_PUNCHES, rows=encode_rows(punches), user_id=user.id)
