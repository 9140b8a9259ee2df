"""The demo company's attendance and punches."""

from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

from dev.activity import ActivityRecorder
from dev.demo.schedule import SATURDAY_WEEKDAY, Booking, get_local_time
from roadcase.enums import AttendanceStatus, PunchType
from roadcase.sync.schemas import Operation
from roadcase.timekeeping.schemas import AttendanceInput, PunchInput

CALL_TIME_BEFORE_START = timedelta(minutes=30)
PUNCHED_DAY_COUNT = 18
# In, out for lunch, in again and out.
SHIFT_PUNCH_HOURS = (8, 12.25, 13, 16.5)
MAX_PUNCH_DEVIATION_MINUTES = 12
# Only the lead is punched in, so that the other logins start the day with no punches.
LEAD_PUNCH_AGES = (timedelta(minutes=412), timedelta(minutes=160), timedelta(minutes=105))
WAREHOUSE_LAT = 51.4419
WAREHOUSE_LNG = -2.5683


def record_attendance(recorder: ActivityRecorder, booking: Booking, now: datetime) -> None:
    """Mark the crew once its call time has passed. Today's last member is still unmarked."""
    call_time = booking.start_at - CALL_TIME_BEFORE_START
    if call_time > now:
        return
    event_id = recorder.company.event_ids[booking.name]
    is_today = booking.start_at.date() == now.date()
    crew_keys = booking.crew_keys[:-1] if is_today else booking.crew_keys
    marks = [
        AttendanceInput(
            id=f"{event_id}:{recorder.company.users[key].id}",
            event_id=event_id,
            user_id=recorder.company.users[key].id,
            status=AttendanceStatus.LATE if key == "priya" else AttendanceStatus.PRESENT,
            at=call_time,
        )
        for key in crew_keys
    ]
    recorder.push_operation(booking.crew_keys[0], Operation(id=uuid4(), attendance=marks))


def record_punches(recorder: ActivityRecorder, now: datetime) -> None:
    random = Random(0)
    for user_key in recorder.company.users:
        times = [
            get_local_time(now, day_offset, hour)
            + timedelta(
                minutes=random.randint(-MAX_PUNCH_DEVIATION_MINUTES, MAX_PUNCH_DEVIATION_MINUTES)
            )
            for day_offset in range(-PUNCHED_DAY_COUNT, 0)
            if (now.weekday() + day_offset) % 7 < SATURDAY_WEEKDAY
            for hour in SHIFT_PUNCH_HOURS
        ]
        if user_key == "lead":
            times += [now - age for age in LEAD_PUNCH_AGES]
        punches = [
            PunchInput(
                id=uuid4(),
                type=PunchType.OUT if index % 2 else PunchType.IN,
                at=at,
                lat=WAREHOUSE_LAT,
                lng=WAREHOUSE_LNG,
                is_entered_later=False,
            )
            for index, at in enumerate(times)
        ]
        recorder.push_operation(user_key, Operation(id=uuid4(), punches=punches))
