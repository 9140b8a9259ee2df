from sqlalchemy import text

from roadcase.backoffice.companies import CompanyScope
from roadcase.backoffice.event_index import find_event_id
from roadcase.backoffice.periods import Period
from roadcase.backoffice.tables.writer import ExportTable

HEADERS = ("event", "event_name", "start", "name", "email", "status", "marked_by", "marked_at")
# The full join keeps unmarked crew, and the marks of people who have since left the crew.
SELECT_ATTENDANCE = text("""
    SELECT events.reference, events.name, events.start_at,
           users.name, users.email, coalesce(attendance.status::text, 'unmarked'),
           markers.name, attendance.at
    FROM (SELECT * FROM event_crew WHERE company_id = :company_id) AS crew
    FULL JOIN (SELECT * FROM attendance WHERE company_id = :company_id) AS attendance
        USING (event_id, user_id)
    JOIN events ON events.id = event_id
    JOIN users ON users.id = user_id
    LEFT JOIN users AS markers ON markers.id = attendance.marked_by
    WHERE events.start_at >= :start_at AND events.start_at < :end_at
      AND (CAST(:event_id AS uuid) IS NULL OR events.id = :event_id)
      AND (NOT events.is_cancelled OR attendance.status IS NOT NULL)
    ORDER BY events.start_at, events.reference, users.name, users.email
""")


def export_attendance(
    scope: CompanyScope, period: Period, event_reference: str | None = None
) -> ExportTable:
    parameters = {
        "company_id": scope.company_id,
        "start_at": period.start_at,
        "end_at": period.end_at,
        "event_id": find_event_id(scope, event_reference),
    }
    return ExportTable(
        HEADERS, scope.session.connection().execute(SELECT_ATTENDANCE, parameters).all()
    )
