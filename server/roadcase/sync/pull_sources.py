"""The rows behind each list of `PullResponse`. Column names match the schemas' attributes."""

from dataclasses import dataclass

from roadcase.events.schemas import Event, PickLine
from roadcase.incidents.schemas import Incident
from roadcase.items.schemas import Item
from roadcase.maintenance.schemas import MaintenanceOrder
from roadcase.movements.schemas import Movement
from roadcase.timekeeping.schemas import Attendance, CrewMember, Punch
from roadcase.wire import WireModel


@dataclass(frozen=True)
class PullSource:
    schema: type[WireModel]
    table: str
    columns: str
    condition: str = "company_id = :company_id"


# Selecting by event keeps the cost independent of the number of archived rows.
BELONGS_TO_ACTIVE_EVENT = """
    event_id = ANY(ARRAY(
        SELECT id FROM events
        WHERE company_id = :company_id AND NOT is_archived AND NOT is_cancelled
    ))
"""

PULL_SOURCES = {
    "events": PullSource(
        Event,
        "events",
        """
        id, company_id, name, start_at, end_at, venue_name, address, lat, lng, reference_point,
        status, is_cancelled OR is_archived AS deleted,
        ARRAY(SELECT user_id FROM event_crew WHERE event_id = events.id ORDER BY 1) AS crew_ids
        """,
    ),
    "items": PullSource(
        Item,
        "items",
        """
        id, company_id, name, category, qr_code, nfc_uid, rfid_epc, case_id, is_case, status,
        status_changed_at, merged_into_id
        """,
    ),
    "lines": PullSource(
        PickLine,
        "pick_lines",
        """
        event_id || ':' || item_id AS id, event_id, item_id, stage,
        coalesce(updated_at, created_at) AS updated_at, updated_by, replaces_item_id,
        is_removed AS deleted
        """,
        BELONGS_TO_ACTIVE_EVENT,
    ),
    "movements": PullSource(
        Movement,
        "movements",
        """
        id, reason, destination, expected_return, created_by, created_at, closed_at,
        CASE WHEN closed_at IS NULL THEN 'open' ELSE 'closed' END AS status,
        ARRAY(
            SELECT item_id FROM movement_items WHERE movement_id = movements.id ORDER BY position
        ) AS item_ids,
        ARRAY(
            SELECT item_id FROM movement_items
            WHERE movement_id = movements.id AND returned_at IS NOT NULL ORDER BY position
        ) AS returned_ids
        """,
        "company_id = :company_id AND (closed_at IS NULL OR closed_at >= :retained_since)",
    ),
    "orders": PullSource(
        MaintenanceOrder,
        "maintenance_orders",
        """
        id, item_id, incident_id, opened_at, closed_at, closed_by, result,
        CASE WHEN closed_at IS NULL THEN 'open' ELSE 'closed' END AS status
        """,
        "company_id = :company_id AND (closed_at IS NULL OR closed_at >= :retained_since)",
    ),
    "incidents": PullSource(
        Incident,
        "incidents",
        """
        id, item_id, event_id, category, description, photo_ids, created_by, at,
        send_to_maintenance, never_returned,
        ARRAY(
            SELECT '/photos/' || photos.id FROM photos WHERE incident_id = incidents.id
            ORDER BY array_position(photo_ids, photos.id)
        ) AS photo_uris
        """,
        """
        company_id = :company_id AND (at >= :retained_since OR EXISTS (
            SELECT FROM maintenance_orders WHERE incident_id = incidents.id AND closed_at IS NULL
        ))
        """,
    ),
    "attendance": PullSource(
        Attendance,
        "attendance",
        """
        event_id || ':' || user_id AS id, event_id, user_id, status, marked_by, at,
        is_marked_by_lead
        """,
        BELONGS_TO_ACTIVE_EVENT,
    ),
    "crew": PullSource(CrewMember, "users", "id, name, role"),
    "punches": PullSource(
        Punch,
        "punches",
        """
        id, user_id, type, at, lat, lng, event_id, is_entered_later,
        voided_at IS NOT NULL AS deleted
        """,
        "user_id = :user_id AND at >= :retained_since",
    ),
}
