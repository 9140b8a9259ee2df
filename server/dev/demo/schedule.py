"""The demo company's events, relative to the day of seeding."""

from dataclasses import dataclass
from datetime import datetime, timedelta

SATURDAY_WEEKDAY = 5


@dataclass(frozen=True)
class Venue:
    name: str
    address: str
    reference_point: str
    lat: float | None = None
    lng: float | None = None


@dataclass(frozen=True)
class Progress:
    """How many of an event's lines have reached each stage. `None` means all of them."""

    picked_count: int | None = 0
    loaded_count: int | None = 0
    returned_count: int | None = 0


NOT_STARTED = Progress()
LOADED = Progress(None, None)
RETURNED = Progress(None, None, None)


@dataclass(frozen=True)
class Booking:
    name: str
    venue: Venue
    start_at: datetime
    end_at: datetime
    crew_keys: list[str]
    quantities: dict[str, int]
    progress: Progress


PIER = Venue(
    "Pier 4 Pavilion", "120 Harbour Road", "Blue gate behind the ferry office", 51.4486, -2.6003
)
EXPO = Venue(
    "North Hall, Expo Centre", "1 Exhibition Way", "Loading dock C, past security", 51.5001, -2.5479
)
BARN = Venue("Alder Mill Barn", "7 Mill Lane", "Gravel track left of the chapel", 51.4132, -2.6671)
HOTEL = Venue("Grand Meridian Ballroom", "45 Queen's Parade", "Goods lift in the service yard")
PARK = Venue("Castle Green", "Castle Street", "Vehicle gate by the bandstand", 51.4558, -2.5881)
THEATRE = Venue("Old Foundry Theatre", "18 Anvil Street", "Stage door on Cooper's Alley")


CONCERT_KIT = {
    "Digital mixer": 1,
    "Projector": 1,
    "Subwoofer": 4,
    "Stage monitor": 4,
    "Handheld mic": 6,
    "Mic stand": 6,
    "Amp rack": 1,
    "Power distro": 1,
    "Line array top": 8,
    "Wireless mic rack": 1,
    "LED wash": 8,
}

CONFERENCE_KIT = {
    "Conference audio trunk": 1,
    "Digital mixer": 1,
    "Powered speaker": 8,
    "Wireless mic rack": 2,
    "Followspot": 2,
    "Profile spot": 13,
    "Lighting console": 1,
    "LED panel case": 4,
    "Camera case": 1,
    "Vision mixer": 1,
    "Display": 4,
    "Box truss": 8,
    "Stage deck": 12,
    "Lectern": 1,
    "Power distro": 2,
}
PARTY_KIT = {
    "Digital mixer": 1,
    "Powered speaker": 4,
    "Uplighter case": 2,
    "Moving head case": 2,
    "Hazer": 1,
    "Subwoofer": 2,
    "Handheld mic": 2,
}
SEMINAR_KIT = {"Projector": 1, "Powered speaker": 2, "Handheld mic": 2, "Lectern": 1, "Display": 2}
FESTIVAL_KIT = {
    **CONCERT_KIT,
    "Line array top": 16,
    "LED wash": 24,
    "Moving head case": 6,
    "Box truss": 16,
    "Chain hoist": 8,
    "Stage deck": 24,
    "Power cable trunk": 2,
    "Multicore": 2,
    "Radio case": 2,
}

# The first member of each crew is its lead.
MAIN_CREW = ["lead", "warehouse", "crew", "priya", "luca"]
SMALL_CREW = ["lead", "crew", "mei"]
SECOND_CREW = ["daniel", "sam", "mei", "warehouse"]
FESTIVAL_CREW = [*MAIN_CREW, "daniel", "sam"]

GALA = "Lantern Charity Gala"
JAZZ_NIGHT = "Harbour Jazz Night"


def get_local_time(now: datetime, day_offset: int, hour: float) -> datetime:
    """Return the wall-clock time `hour` hours into the day `day_offset` days from `now`."""
    midnight = now.replace(hour=0, minute=0, second=0, microsecond=0)
    return midnight + timedelta(days=day_offset, hours=hour)


def list_bookings(now: datetime) -> list[Booking]:
    """Return finished events first, so that later events reuse their returned items."""
    saturday = (SATURDAY_WEEKDAY - now.weekday()) % 7
    # Name, venue, day offset, start hour, end hour, crew, items, progress.
    rows = [
        ("Architects' Forum", EXPO, -12, 9, 17, MAIN_CREW, CONFERENCE_KIT, RETURNED),
        ("Quayside Sessions", PIER, -8, 18, 23, MAIN_CREW, CONCERT_KIT, RETURNED),
        ("Investor Breakfast", HOTEL, -5, 7.5, 10.5, SECOND_CREW, SEMINAR_KIT, RETURNED),
        (GALA, HOTEL, -3, 18.5, 23.5, SMALL_CREW, PARTY_KIT, Progress(None, None, 27)),
        ("Founders Summit", EXPO, 0, 8, 17.5, MAIN_CREW, CONFERENCE_KIT, LOADED),
        (JAZZ_NIGHT, PIER, 0, 19, 26, MAIN_CREW, CONCERT_KIT, Progress(31, 12)),
        ("Aurora Product Launch", THEATRE, 1, 14, 18, SMALL_CREW, SEMINAR_KIT, Progress(3)),
        ("Medical Society Lecture", HOTEL, 2, 10, 13, SECOND_CREW, SEMINAR_KIT, NOT_STARTED),
        ("Okafor Wedding", BARN, saturday, 15, 23.5, SMALL_CREW, PARTY_KIT, NOT_STARTED),
        ("City Lights Festival", PARK, 9, 12, 47, FESTIVAL_CREW, FESTIVAL_KIT, NOT_STARTED),
    ]
    return [
        Booking(
            name,
            venue,
            get_local_time(now, day, start),
            get_local_time(now, day, end),
            crew,
            kit,
            progress,
        )
        for name, venue, day, start, end, crew, kit, progress in rows
    ]
