from collections.abc import Sequence

from roadcase.auth.tokens import Caller
from roadcase.derived_state import derive_item_statuses
from roadcase.enums import IncidentCategory
from roadcase.incidents.schemas import IncidentInput
from roadcase.versioning import CompanyWrite, encode_rows

INSERT_INCIDENTS = """
    INSERT INTO incidents (
        id, company_id, version, item_id, event_id, category, description, photo_ids, created_by,
        at, send_to_maintenance, never_returned
    )
    SELECT id, :company_id, :version, item_id, event_id, category, description, photo_ids, :user_id,
        least(at, :now), send_to_maintenance, never_returned
    FROM json_populate_recordset(NULL::incidents, :rows)
    ON CONFLICT (id, company_id) DO NOTHING
"""


def record_incidents(write: CompanyWrite, user: Caller, incidents: Sequence[IncidentInput]) -> None:
    write.execute_sql(INSERT_INCIDENTS, rows=encode_rows(incidents), user_id=user.id)
    lost_item_ids = {
        incident.item_id
        for incident in incidents
        if incident.item_id and incident.category is IncidentCategory.LOSS
    }
    derive_item_statuses(write, lost_item_ids)
