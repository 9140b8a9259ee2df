from collections.abc import Sequence

from roadcase.auth.tokens import Caller
from roadcase.movements.schemas import MovementInput
from roadcase.versioning import CompanyWrite, encode_rows

INSERT_MOVEMENTS = """
    WITH pushed AS (
        SELECT * FROM json_to_recordset(:rows) AS pushed (
            id uuid, reason text, destination text, expected_return date, item_ids uuid[],
            created_at timestamptz
        )
    ), inserted AS (
        INSERT INTO movements (
            id, company_id, version, reason, destination, expected_return, created_by, created_at
        )
        SELECT id, :company_id, :version, reason, destination, expected_return, :user_id,
            least(created_at, :now)
        FROM pushed
        ON CONFLICT (id, company_id) DO NOTHING
        RETURNING id
    )
    INSERT INTO movement_items (movement_id, item_id, company_id, position)
    SELECT id, entry.item_id, :company_id, entry.number - 1
    FROM inserted JOIN pushed USING (id),
        unnest(item_ids) WITH ORDINALITY AS entry (item_id, number)
    ON CONFLICT (movement_id, item_id) DO NOTHING
"""


def open_movements(write: CompanyWrite, user: Caller, movements: Sequence[MovementInput]) -> None:
    write.execute_sql(INSERT_MOVEMENTS, rows=encode_rows(movements), user_id=user.id)
