"""The demo company's scans, dispatches, incidents and repairs."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

from dev.activity import ActivityRecorder
from dev.demo.catalogue import Inventory
from dev.demo.schedule import GALA, JAZZ_NIGHT, Booking, get_local_time
from roadcase.enums import IncidentCategory, OrderResult, ScanStage
from roadcase.movements.schemas import MovementInput
from roadcase.sync.schemas import Operation

SCAN_INTERVAL = timedelta(seconds=20)


@dataclass(frozen=True)
class Dispatch:
    destination: str
    reason: str
    quantities: dict[str, int]
    sent_day_offset: int
    due_day_offset: int
    returned_count: int = 0


DISPATCHES = [
    Dispatch("St Anne's School", "Loan for the school play", {"Profile spot": 4}, -14, -10, 4),
    Dispatch(
        "Redcliffe Studios", "Band rehearsal", {"Stage monitor": 3, "Mic stand": 3}, -6, -2, 2
    ),
    Dispatch("Brightside AV", "Sub-hire", {"LED wash": 6, "Hazer": 1}, -2, 3),
    Dispatch("Safelift Testing", "Annual load test", {"Chain hoist": 4}, -1, 6),
    Dispatch("Old Foundry Theatre", "Site visit", {"Radio case": 1}, -1, 1),
]


def record_event_scans(
    recorder: ActivityRecorder, booking: Booking, item_keys: list[str], now: datetime
) -> None:
    progress = booking.progress
    ready_at = min(now, booking.start_at)
    steps = [
        ("warehouse", ScanStage.PICK, progress.picked_count, ready_at - timedelta(hours=3)),
        ("crew", ScanStage.LOAD, progress.loaded_count, ready_at - timedelta(hours=1.5)),
        ("sam", ScanStage.RETURN, progress.returned_count, booking.end_at + timedelta(hours=2)),
    ]
    event_id = recorder.company.event_ids[booking.name]
    for user_key, stage, line_count, at in steps:
        recorder.record_scans(
            user_key, item_keys[:line_count], stage, at, interval=SCAN_INTERVAL, event_id=event_id
        )


def record_dispatches(recorder: ActivityRecorder, inventory: Inventory, now: datetime) -> None:
    for dispatch in DISPATCHES:
        item_keys = inventory.reserve_keys(dispatch.quantities)
        sent_at = get_local_time(now, dispatch.sent_day_offset, 11)
        due_at = get_local_time(now, dispatch.due_day_offset, 15)
        movement = MovementInput(
            id=uuid4(),
            reason=dispatch.reason,
            destination=dispatch.destination,
            expected_return=due_at.date(),
            item_ids=[recorder.company.item_ids[key] for key in item_keys],
            created_at=sent_at,
        )
        recorder.push_operation("warehouse", Operation(id=uuid4(), movements=[movement]))
        recorder.record_scans(
            "warehouse", item_keys, ScanStage.ADHOC_OUT, sent_at, movement_id=movement.id
        )
        returned_keys = item_keys[: dispatch.returned_count]
        recorder.record_scans(
            "sam", returned_keys, ScanStage.ADHOC_IN, due_at, movement_id=movement.id
        )


def record_incidents(
    recorder: ActivityRecorder,
    inventory: Inventory,
    item_keys_by_event: dict[str, list[str]],
    now: datetime,
) -> None:
    def reserve_key(name: str) -> str:
        return inventory.reserve_keys({name: 1})[0]

    # Still pending on tonight's list, where it shows the maintenance alert.
    listed_key = item_keys_by_event[JAZZ_NIGHT][-1]
    damage_reports = [
        (listed_key, -1, "Blue LEDs flicker and the fan rattles once it is warm.", None),
        (reserve_key("Subwoofer"), -9, "Cone is torn and buzzes at any level.", None),
        (reserve_key("Projector"), -16, "Shuts down with a lamp error after ten minutes.", None),
        (reserve_key("Digital mixer"), -21, "Fader 12 sticks halfway.", OrderResult.REPAIRED),
        (
            reserve_key("Display"),
            -27,
            "Fell off the trolley. The panel is cracked.",
            OrderResult.WRITTEN_OFF,
        ),
    ]
    for item_key, day_offset, description, result in damage_reports:
        at = get_local_time(now, day_offset, 14.25)
        order = recorder.record_incident(
            "warehouse", item_key, IncidentCategory.DAMAGE, description, at
        )
        if order and result:
            recorder.close_order("sam", order, result, at + timedelta(days=5))

    recorder.record_incident(
        "sam",
        reserve_key("Handheld mic"),
        IncidentCategory.LOSS,
        "Not on its shelf at the monthly count.",
        get_local_time(now, -11, 10.5),
    )
    recorder.record_incident(
        "crew",
        None,
        IncidentCategory.SAFETY,
        "The ramp in the service yard is loose. We taped it off and told the venue.",
        get_local_time(now, -3, 17.75),
        event_id=recorder.company.event_ids[GALA],
    )
