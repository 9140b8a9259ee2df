from collections.abc import Sequence

from roadcase.auth.tokens import Caller
from roadcase.derived_state import derive_item_statuses
from roadcase.maintenance.schemas import MaintenanceOrderInput
from roadcase.versioning import CompanyWrite, encode_rows

UPSERT_ORDERS = """
    INSERT INTO maintenance_orders (
        id, company_id, version, item_id, incident_id, opened_at, opened_by, result, closed_at,
        closed_by, receipt_number
    )
    SELECT DISTINCT ON (id)
        id, :company_id, :version, item_id, incident_id, least(opened_at, :now), :user_id, result,
        CASE WHEN result IS NOT NULL THEN least(closed_at, :now) END,
        CASE WHEN result IS NOT NULL THEN :user_id END,
        CASE WHEN result IS NOT NULL THEN nextval('receipt_sequence') END
    FROM json_populate_recordset(NULL::maintenance_orders, :rows) WITH ORDINALITY
    ORDER BY id, result IS NULL, ordinality
    ON CONFLICT (id, company_id) DO UPDATE
    SET version = :version, result = excluded.result, closed_at = excluded.closed_at,
        closed_by = excluded.closed_by, receipt_number = excluded.receipt_number
    WHERE maintenance_orders.result IS NULL AND excluded.result IS NOT NULL
    RETURNING item_id
"""


def save_orders(write: CompanyWrite, user: Caller, orders: Sequence[MaintenanceOrderInput]) -> None:
    """Open or close `orders`. Closing is final, and the first close to arrive wins."""
    result = write.execute_sql(UPSERT_ORDERS, rows=encode_rows(orders), user_id=user.id)
    derive_item_statuses(write, set(result.scalars()))
