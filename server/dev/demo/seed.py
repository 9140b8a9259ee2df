"""The demo company: its staff, equipment, events and recent activity."""

import os
from datetime import datetime
from pathlib import Path
from uuid import UUID
from zoneinfo import ZoneInfo, available_timezones

from pydantic import BaseModel, TypeAdapter
from sqlmodel import Session

from dev.activity import ActivityRecorder
from dev.company_builder import create_company
from dev.company_description import (
    CompanyDescription,
    CreatedCompany,
    EventDescription,
    LineDescription,
    UserDescription,
    describe_default_users,
)
from dev.database_server import REPOSITORY_ROOT
from dev.demo.catalogue import Inventory, build_catalogue
from dev.demo.equipment_activity import record_dispatches, record_event_scans, record_incidents
from dev.demo.schedule import Booking, list_bookings
from dev.demo.staff_activity import record_attendance, record_punches
from roadcase.enums import Role
from roadcase.settings import Settings

LOGINS_PATH = REPOSITORY_ROOT / "dev" / "logins.json"

COLLEAGUES = [
    ("daniel", "Daniel Osei", Role.LEAD),
    ("priya", "Priya Nair", Role.CREW),
    ("luca", "Luca Ferrante", Role.CREW),
    ("mei", "Mei Tanaka", Role.CREW),
    ("sam", "Sam Whitlock", Role.WAREHOUSE),
]


class Login(BaseModel):
    email: str
    password: str
    role: Role


def read_logins() -> list[Login]:
    return TypeAdapter(list[Login]).validate_json(LOGINS_PATH.read_bytes())


def get_local_time_zone() -> str:
    """Return this computer's IANA time zone, or UTC where it has no name."""
    link_target = Path("/etc/localtime").resolve().as_posix()
    name = os.environ.get("TZ") or link_target.partition("zoneinfo/")[2]
    return name if name in available_timezones() else "UTC"


def _describe_users(logins: list[Login]) -> list[UserDescription]:
    credentials = {login.role: login.model_dump() for login in logins}
    return [
        *(user.model_copy(update=credentials.get(user.role)) for user in describe_default_users()),
        *(
            UserDescription(key=key, name=name, role=role, has_password=False)
            for key, name, role in COLLEAGUES
        ),
    ]


def _describe_event(booking: Booking, item_keys: list[str]) -> EventDescription:
    return EventDescription(
        key=booking.name,
        start_at=booking.start_at,
        end_at=booking.end_at,
        venue_name=booking.venue.name,
        address=booking.venue.address,
        lat=booking.venue.lat,
        lng=booking.venue.lng,
        reference_point=booking.venue.reference_point,
        crew_keys=booking.crew_keys,
        lines=[LineDescription(item_key=key) for key in item_keys],
    )


def seed_demo_company(
    session: Session, settings: Settings, company_id: UUID, time_zone: str, logins: list[Login]
) -> CreatedCompany:
    """Create the company around today in `time_zone`. A role not in `logins` gets a random one."""
    now = datetime.now(ZoneInfo(time_zone))
    items = build_catalogue()
    inventory = Inventory(items)
    bookings = list_bookings(now)
    item_keys = {
        booking.name: inventory.find_free_keys(booking.quantities)
        if booking.progress.returned_count is None
        else inventory.reserve_keys(booking.quantities)
        for booking in bookings
    }
    description = CompanyDescription(
        name="Northlight Productions",
        time_zone=time_zone,
        users=_describe_users(logins),
        items=items,
        events=[_describe_event(booking, item_keys[booking.name]) for booking in bookings],
    )
    company = create_company(session, settings, company_id, description)

    recorder = ActivityRecorder(session, company)
    for booking in bookings:
        record_event_scans(recorder, booking, item_keys[booking.name], now)
        record_attendance(recorder, booking, now)
    record_dispatches(recorder, inventory, now)
    record_incidents(recorder, inventory, item_keys, now)
    record_punches(recorder, now)
    return company
