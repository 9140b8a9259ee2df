"""Create the initial schema"""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE SEQUENCE receipt_sequence")
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("time_zone", sqlmodel.AutoString(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("sync_epoch", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_table(
        "events",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reference", sqlmodel.AutoString(), nullable=True),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("start_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("end_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("venue_name", sqlmodel.AutoString(), nullable=False),
        sa.Column("address", sqlmodel.AutoString(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.Column("reference_point", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "status", sa.Enum("planned", "in_progress", "done", name="event_status"), nullable=False
        ),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_events_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        sa.UniqueConstraint("company_id", "reference", name=op.f("uq_events_company_id_reference")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_events_id_company_id")),
    )
    op.create_index(
        op.f("ix_events_company_id_version"), "events", ["company_id", "version"], unique=False
    )
    op.create_table(
        "items",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("category", sqlmodel.AutoString(), nullable=False),
        sa.Column("qr_code", sqlmodel.AutoString(), nullable=True),
        sa.Column("nfc_uid", sqlmodel.AutoString(), nullable=True),
        sa.Column("rfid_epc", sqlmodel.AutoString(), nullable=True),
        sa.Column("case_id", sa.Uuid(), nullable=True),
        sa.Column("is_case", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("in_stock", "out", "in_maintenance", "written_off", "lost", name="item_status"),
            nullable=False,
        ),
        sa.Column("status_changed_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["case_id", "company_id"],
            ["items.id", "items.company_id"],
            name=op.f("fk_items_case_id_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_items_company_id")),
        sa.ForeignKeyConstraint(
            ["merged_into_id", "company_id"],
            ["items.id", "items.company_id"],
            name=op.f("fk_items_merged_into_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_items")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_items_id_company_id")),
    )
    op.create_index(
        op.f("ix_items_company_id_version"), "items", ["company_id", "version"], unique=False
    )
    op.create_index(
        "ix_items_merged",
        "items",
        ["company_id"],
        unique=False,
        postgresql_where=sa.text("merged_into_id IS NOT NULL"),
    )
    op.create_table(
        "users",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("role", sa.Enum("warehouse", "crew", "lead", name="role"), nullable=False),
        sa.Column("email", sqlmodel.AutoString(), nullable=False),
        sa.Column("password_hash", sqlmodel.AutoString(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("token_version", sa.Integer(), nullable=False),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_users_email_is_lower_case")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_users_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_users_id_company_id")),
    )
    op.create_index(
        op.f("ix_users_company_id_version"), "users", ["company_id", "version"], unique=False
    )
    op.create_table(
        "attendance",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status", sa.Enum("present", "absent", "late", name="attendance_status"), nullable=False
        ),
        sa.Column("marked_by", sa.Uuid(), nullable=False),
        sa.Column("at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("is_marked_by_lead", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id", "company_id"],
            ["events.id", "events.company_id"],
            name=op.f("fk_attendance_event_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["marked_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_attendance_marked_by_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_attendance_user_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("event_id", "user_id", name=op.f("pk_attendance")),
    )
    op.create_table(
        "event_crew",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id", "company_id"],
            ["events.id", "events.company_id"],
            name=op.f("fk_event_crew_event_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_event_crew_user_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("event_id", "user_id", name=op.f("pk_event_crew")),
    )
    op.create_table(
        "incidents",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum("damage", "loss", "safety", "other", name="incident_category"),
            nullable=False,
        ),
        sa.Column("description", sqlmodel.AutoString(), nullable=False),
        sa.Column("photo_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("send_to_maintenance", sa.Boolean(), nullable=False),
        sa.Column("never_returned", sa.Boolean(), nullable=False),
        sa.Column(
            "receipt_number",
            sa.BigInteger(),
            server_default=sa.text("nextval('receipt_sequence')"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["created_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_incidents_created_by_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["event_id", "company_id"],
            ["events.id", "events.company_id"],
            name=op.f("fk_incidents_event_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["item_id", "company_id"],
            ["items.id", "items.company_id"],
            name=op.f("fk_incidents_item_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incidents")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_incidents_id_company_id")),
    )
    op.create_index(
        op.f("ix_incidents_company_id_version"),
        "incidents",
        ["company_id", "version"],
        unique=False,
    )
    op.create_index(op.f("ix_incidents_item_id"), "incidents", ["item_id"], unique=False)
    op.create_table(
        "item_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("code_type", sa.Enum("qr", "nfc", "rfid", name="code_type"), nullable=False),
        sa.Column("code", sqlmodel.AutoString(), nullable=False),
        sa.Column("assigned_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("assigned_by", sa.Uuid(), nullable=True),
        sa.Column("replaced_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("replaced_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["assigned_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_item_codes_assigned_by_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["item_id", "company_id"],
            ["items.id", "items.company_id"],
            name=op.f("fk_item_codes_item_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["replaced_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_item_codes_replaced_by_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_item_codes")),
    )
    op.create_index(op.f("ix_item_codes_item_id"), "item_codes", ["item_id"], unique=False)
    op.create_index(
        "uq_item_codes_current_code",
        "item_codes",
        ["company_id", "code"],
        unique=True,
        postgresql_where=sa.text("replaced_at IS NULL"),
    )
    op.create_table(
        "movements",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reason", sqlmodel.AutoString(), nullable=False),
        sa.Column("destination", sqlmodel.AutoString(), nullable=False),
        sa.Column("expected_return", sa.Date(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("closed_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_movements_created_by_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_movements")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_movements_id_company_id")),
    )
    op.create_index(
        op.f("ix_movements_company_id_version"),
        "movements",
        ["company_id", "version"],
        unique=False,
    )
    op.create_table(
        "operations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("received_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column(
            "rejection_reason",
            sa.Enum(
                "stale_stage",
                "invalid_record",
                "unknown_reference",
                "not_in_event",
                "not_on_dispatch",
                "not_permitted",
                "swap_mismatch",
                "code_in_use",
                name="rejection_reason",
            ),
            nullable=True,
        ),
        sa.Column("stale_line_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_operations_user_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", "company_id", name=op.f("pk_operations")),
    )
    op.create_table(
        "pick_lines",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum("pending", "picked", "loaded", "returned", name="line_stage"),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("origin", sa.Enum("import", "phone", "swap", name="line_origin"), nullable=False),
        sa.Column("replaces_item_id", sa.Uuid(), nullable=True),
        sa.Column("operation_id", sa.Uuid(), nullable=True),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id", "company_id"],
            ["events.id", "events.company_id"],
            name=op.f("fk_pick_lines_event_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["item_id", "company_id"],
            ["items.id", "items.company_id"],
            name=op.f("fk_pick_lines_item_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["replaces_item_id", "company_id"],
            ["items.id", "items.company_id"],
            name=op.f("fk_pick_lines_replaces_item_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["updated_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_pick_lines_updated_by_company_id"),
        ),
        sa.PrimaryKeyConstraint("event_id", "item_id", name=op.f("pk_pick_lines")),
    )
    op.create_index(
        op.f("ix_pick_lines_event_id_version"), "pick_lines", ["event_id", "version"], unique=False
    )
    op.create_table(
        "punches",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Enum("in", "out", name="punch_type"), nullable=False),
        sa.Column("at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("is_entered_later", sa.Boolean(), nullable=False),
        sa.Column("received_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("correction_reason", sqlmodel.AutoString(), nullable=True),
        sa.Column("voided_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("void_reason", sqlmodel.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id", "company_id"],
            ["events.id", "events.company_id"],
            name=op.f("fk_punches_event_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_punches_user_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_punches")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_punches_id_company_id")),
    )
    op.create_index(op.f("ix_punches_company_id_at"), "punches", ["company_id", "at"], unique=False)
    op.create_index(
        op.f("ix_punches_user_id_version"), "punches", ["user_id", "version"], unique=False
    )
    op.create_table(
        "scan_reversals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_scan_reversals_user_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scan_reversals")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_scan_reversals_id_company_id")),
    )
    op.create_table(
        "maintenance_orders",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("incident_id", sa.Uuid(), nullable=True),
        sa.Column("opened_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("opened_by", sa.Uuid(), nullable=False),
        sa.Column("closed_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("closed_by", sa.Uuid(), nullable=True),
        sa.Column("result", sa.Enum("repaired", "written_off", name="order_result"), nullable=True),
        sa.Column("receipt_number", sa.BigInteger(), nullable=True),
        sa.CheckConstraint(
            "(closed_at IS NULL) = (result IS NULL)",
            name=op.f("ck_maintenance_orders_closed_with_result"),
        ),
        sa.ForeignKeyConstraint(
            ["closed_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_maintenance_orders_closed_by_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["incident_id", "company_id"],
            ["incidents.id", "incidents.company_id"],
            name=op.f("fk_maintenance_orders_incident_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["item_id", "company_id"],
            ["items.id", "items.company_id"],
            name=op.f("fk_maintenance_orders_item_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["opened_by", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_maintenance_orders_opened_by_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_maintenance_orders")),
        sa.UniqueConstraint("id", "company_id", name=op.f("uq_maintenance_orders_id_company_id")),
    )
    op.create_index(
        op.f("ix_maintenance_orders_company_id_version"),
        "maintenance_orders",
        ["company_id", "version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_maintenance_orders_incident_id"),
        "maintenance_orders",
        ["incident_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_maintenance_orders_item_id"), "maintenance_orders", ["item_id"], unique=False
    )
    op.create_table(
        "movement_items",
        sa.Column("movement_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("returned_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["item_id", "company_id"],
            ["items.id", "items.company_id"],
            name=op.f("fk_movement_items_item_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["movement_id", "company_id"],
            ["movements.id", "movements.company_id"],
            name=op.f("fk_movement_items_movement_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("movement_id", "item_id", name=op.f("pk_movement_items")),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["incident_id", "company_id"],
            ["incidents.id", "incidents.company_id"],
            name=op.f("fk_photos_incident_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_incident_id"), "photos", ["incident_id"], unique=False)
    op.create_table(
        "scan_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("movement_id", sa.Uuid(), nullable=True),
        sa.Column(
            "stage",
            sa.Enum("pick", "load", "return", "adhoc_out", "adhoc_in", "found", name="scan_stage"),
            nullable=False,
        ),
        sa.Column(
            "method",
            sa.Enum("qr", "nfc", "rfid", "rfid_sweep", "manual", name="scan_method"),
            nullable=False,
        ),
        sa.Column("at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.Column(
            "receipt_number",
            sa.BigInteger(),
            server_default=sa.text("nextval('receipt_sequence')"),
            nullable=False,
        ),
        sa.Column("reversal_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id", "company_id"],
            ["events.id", "events.company_id"],
            name=op.f("fk_scan_events_event_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["item_id", "company_id"],
            ["items.id", "items.company_id"],
            name=op.f("fk_scan_events_item_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["movement_id", "company_id"],
            ["movements.id", "movements.company_id"],
            name=op.f("fk_scan_events_movement_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["reversal_id", "company_id"],
            ["scan_reversals.id", "scan_reversals.company_id"],
            name=op.f("fk_scan_events_reversal_id_company_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "company_id"],
            ["users.id", "users.company_id"],
            name=op.f("fk_scan_events_user_id_company_id"),
        ),
        sa.PrimaryKeyConstraint("id", "company_id", name=op.f("pk_scan_events")),
    )
    op.create_index(
        op.f("ix_scan_events_event_id_item_id"),
        "scan_events",
        ["event_id", "item_id"],
        unique=False,
        postgresql_where=sa.text("event_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_scan_events_item_id_at_receipt_number"),
        "scan_events",
        ["item_id", "at", "receipt_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_scan_events_movement_id_item_id"),
        "scan_events",
        ["movement_id", "item_id"],
        unique=False,
        postgresql_where=sa.text("movement_id IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_table("scan_events")
    op.drop_table("photos")
    op.drop_table("movement_items")
    op.drop_table("maintenance_orders")
    op.drop_table("scan_reversals")
    op.drop_table("punches")
    op.drop_table("pick_lines")
    op.drop_table("operations")
    op.drop_table("movements")
    op.drop_table("item_codes")
    op.drop_table("incidents")
    op.drop_table("event_crew")
    op.drop_table("attendance")
    op.drop_table("users")
    op.drop_table("items")
    op.drop_table("events")
    op.drop_table("companies")
    op.execute("DROP TYPE event_status")
    op.execute("DROP TYPE item_status")
    op.execute("DROP TYPE role")
    op.execute("DROP TYPE attendance_status")
    op.execute("DROP TYPE incident_category")
    op.execute("DROP TYPE code_type")
    op.execute("DROP TYPE rejection_reason")
    op.execute("DROP TYPE line_stage")
    op.execute("DROP TYPE line_origin")
    op.execute("DROP TYPE punch_type")
    op.execute("DROP TYPE order_result")
    op.execute("DROP TYPE scan_stage")
    op.execute("DROP TYPE scan_method")
    op.execute("DROP SEQUENCE receipt_sequence")
