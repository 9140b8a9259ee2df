"""Creates a company from a `CompanyDescription`."""

import secrets
from datetime import datetime, timedelta
from functools import cache
from uuid import UUID, uuid5

from sqlmodel import Session, SQLModel, insert

from dev.activity import ActivityRecorder
from dev.company_description import CompanyDescription, CreatedCompany, CreatedUser, UserDescription
from roadcase.auth.passwords import hash_password
from roadcase.auth.tokens import create_token
from roadcase.enums import IncidentCategory, ItemStatus, LineStage, OrderResult, ScanStage
from roadcase.items.codes import CODE_COLUMNS, normalize_code, record_item_codes
from roadcase.models import CompanyRow, EventCrewRow, EventRow, ItemRow, PickLineRow, UserRow
from roadcase.settings import Settings
from roadcase.versioning import ROWS_PER_VERSION, CompanyWrite, begin_write

DEFAULT_EVENT_DURATION = timedelta(hours=4)
ACTIVITY_AGE = timedelta(hours=1)
SCAN_STAGE_BY_LINE_STAGE = {
    LineStage.PICKED: ScanStage.PICK,
    LineStage.LOADED: ScanStage.LOAD,
    LineStage.RETURNED: ScanStage.RETURN,
}

# One random password a process, so that the slow hash runs once and not for every user.
_default_password = secrets.token_urlsafe(12)
_hash_password_once = cache(hash_password)


def _create_user(write: CompanyWrite, settings: Settings, user: UserDescription) -> CreatedUser:
    password = (user.password or _default_password) if user.has_password else None
    row = UserRow(
        id=uuid5(write.company_id, f"user:{user.key}"),
        company_id=write.company_id,
        version=write.version,
        name=user.name or user.key,
        role=user.role,
        email=(user.email or f"{user.key}.{secrets.token_hex(3)}@example.com").lower(),
        password_hash=_hash_password_once(password) if password else None,
    )
    write.session.add(row)
    return CreatedUser(**row.model_dump(), password=password, token=create_token(settings, row))


def _insert_rows(write: CompanyWrite, table: type[SQLModel], rows: list[dict[str, object]]) -> None:
    for offset in range(0, len(rows), ROWS_PER_VERSION):
        version = begin_write(write.session, write.company_id).version
        statement = insert(table).values(company_id=write.company_id, version=version)
        write.session.connection().execute(statement, rows[offset : offset + ROWS_PER_VERSION])


def _insert_items(
    write: CompanyWrite, description: CompanyDescription, company: CreatedCompany
) -> None:
    case_keys = {item.case_key for item in description.items}
    rows: list[dict[str, object]] = []
    for item in description.items:
        codes = {
            column: (code := getattr(item, column)) and normalize_code(code_type, code)
            for code_type, column in CODE_COLUMNS.items()
        }
        rows.append(
            {
                "id": company.item_ids[item.key],
                "name": item.name or item.key,
                "category": item.category,
                "case_id": company.item_ids[item.case_key] if item.case_key else None,
                "is_case": item.is_case or item.key in case_keys,
                **codes,
            }
        )
    _insert_rows(write, ItemRow, rows)
    record_item_codes(write, company.item_ids.values())


def _insert_events(
    write: CompanyWrite, description: CompanyDescription, company: CreatedCompany
) -> None:
    for event in description.events:
        event_id = company.event_ids[event.key]
        start_at = event.start_at or write.now
        row = event.model_dump(exclude={"key", "crew_keys", "lines"}) | {
            "id": event_id,
            "reference": event.key,
            "name": event.name or event.key,
            "start_at": start_at,
            "end_at": event.end_at or start_at + DEFAULT_EVENT_DURATION,
        }
        _insert_rows(write, EventRow, [row])
        write.session.add_all(
            EventCrewRow(
                event_id=event_id, user_id=company.users[key].id, company_id=write.company_id
            )
            for key in (company.users if event.crew_keys is None else event.crew_keys)
        )
        item_ids = [company.item_ids[line.item_key] for line in event.lines]
        _insert_rows(
            write, PickLineRow, [{"event_id": event_id, "item_id": item_id} for item_id in item_ids]
        )


def _record_states(
    recorder: ActivityRecorder, description: CompanyDescription, at: datetime
) -> None:
    """Push the scans and incidents from which the described stages and statuses derive."""
    user_key = description.users[0].key
    for event in description.events:
        event_id = recorder.company.event_ids[event.key]
        for line_stage, scan_stage in SCAN_STAGE_BY_LINE_STAGE.items():
            item_keys = [line.item_key for line in event.lines if line.stage is line_stage]
            recorder.record_scans(user_key, item_keys, scan_stage, at, event_id=event_id)
    for item in description.items:
        if item.status is ItemStatus.IN_STOCK:
            continue
        is_lost = item.status is ItemStatus.LOST
        category = IncidentCategory.LOSS if is_lost else IncidentCategory.DAMAGE
        order = recorder.record_incident(user_key, item.key, category, "Noted at stocktake.", at)
        if order and item.status is ItemStatus.WRITTEN_OFF:
            recorder.close_order(user_key, order, OrderResult.WRITTEN_OFF, at)


def create_company(
    session: Session, settings: Settings, company_id: UUID, description: CompanyDescription
) -> CreatedCompany:
    """Create and commit the company. Raises KeyError for a reference to an unknown key."""
    session.add(CompanyRow(id=company_id, name=description.name, time_zone=description.time_zone))
    write = begin_write(session, company_id)
    company = CreatedCompany(
        company_id=company_id,
        users={user.key: _create_user(write, settings, user) for user in description.users},
        item_ids={item.key: uuid5(company_id, f"item:{item.key}") for item in description.items},
        event_ids={
            event.key: uuid5(company_id, f"event:{event.key}") for event in description.events
        },
    )
    _insert_items(write, description, company)
    _insert_events(write, description, company)
    session.commit()
    _record_states(ActivityRecorder(session, company), description, write.now - ACTIVITY_AGE)
    return company
