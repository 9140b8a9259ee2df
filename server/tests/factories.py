from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from roadcase.auth.tokens import create_token
from roadcase.database import open_session
from roadcase.enums import Role
from roadcase.items.codes import record_item_codes
from roadcase.models import CompanyRow, EventCrewRow, EventRow, ItemRow, PickLineRow, UserRow
from roadcase.versioning import begin_write


def add_items(write, item_count):
    """Add items without codes inside `write`, so that they share one version."""
    items = [
        ItemRow(company_id=write.company_id, version=write.version, name="Cable", category="Power")
        for _ in range(item_count)
    ]
    write.session.add_all(items)
    write.session.flush()
    return items


class CompanyFactory:
    """Creates a company and commits rows to it, as the back office does."""

    def __init__(self, engine, settings, **fields):
        self.engine = engine
        self.settings = settings
        self.id = uuid4()
        with open_session(engine) as session, session.begin():
            session.add(CompanyRow(id=self.id, **{"name": "Northlight", **fields}))

    @contextmanager
    def begin_write(self):
        with open_session(self.engine) as session, session.begin():
            yield begin_write(session, self.id)

    def add_row(self, row_class, **fields):
        with self.begin_write() as write:
            row = row_class(company_id=self.id, version=write.version, **fields)
            write.session.add(row)
        return row

    def add_user(self, role=Role.LEAD, **fields):
        defaults = {"name": "Ana Ribeiro", "email": f"{uuid4().hex}@example.com"}
        return self.add_row(UserRow, role=role, **defaults | fields)

    def add_item(self, **fields):
        item = self.add_row(ItemRow, **{"name": "LED wash", "category": "Lighting"} | fields)
        with self.begin_write() as write:
            record_item_codes(write, [item.id])
        return item

    def add_event(self, items=(), crew=(), **fields):
        start_at = fields.get("start_at", datetime.now(UTC))
        defaults = {"name": "Gala", "start_at": start_at, "end_at": start_at + timedelta(hours=4)}
        with self.begin_write() as write:
            event = EventRow(company_id=self.id, version=write.version, **defaults | fields)
            write.session.add(event)
            write.session.flush()
            keys = {"company_id": self.id, "event_id": event.id}
            write.session.add_all(EventCrewRow(user_id=user.id, **keys) for user in crew)
            write.session.add_all(
                PickLineRow(item_id=item.id, version=write.version, **keys) for item in items
            )
        return event

    def build_headers(self, user):
        return {"Authorization": f"Bearer {create_token(self.settings, user)}"}
