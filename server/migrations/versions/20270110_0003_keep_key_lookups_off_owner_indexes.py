"""Keep key lookups off the indexes that start with a company or an event"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

OWNER_COLUMNS = {"items": "company_id", "pick_lines": "event_id"}


def recreate_version_indexes(condition: sa.TextClause | None) -> None:
    for table, column in OWNER_COLUMNS.items():
        name = op.f(f"ix_{table}_{column}_version")
        op.drop_index(name, table_name=table)
        op.create_index(name, table, [column, "version"], postgresql_where=condition)


def recreate_code_index(columns: list[str]) -> None:
    name = "uq_item_codes_current_code"
    op.drop_index(name, table_name="item_codes")
    condition = sa.text("replaced_at IS NULL")
    op.create_index(name, "item_codes", columns, unique=True, postgresql_where=condition)


def upgrade() -> None:
    recreate_version_indexes(sa.text("version IS NOT NULL"))
    recreate_code_index(["code", "company_id"])


def downgrade() -> None:
    recreate_code_index(["company_id", "code"])
    recreate_version_indexes(None)
