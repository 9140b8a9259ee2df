import json
from collections import defaultdict
from datetime import datetime
from pathlib import Path
from zoneinfo import ZoneInfo

import pytest

from roadcase.enums import PunchType
from roadcase.models import PunchRow
from roadcase.timekeeping.hours import count_whole_minutes, pair_punches

CONTRACT_PATH = Path(__file__).parents[2] / "contract" / "hours.json"
CASES = json.loads(CONTRACT_PATH.read_text(encoding="utf-8"))["cases"]


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_hours_agree_with_the_app(case):
    now = datetime.fromisoformat(case["now"])
    punches = [
        PunchRow(
            id=punch["id"],
            type=PunchType(punch["type"]),
            at=datetime.fromisoformat(punch["at"]),
            voided_at=now if punch["deleted"] else None,
        )
        for punch in case["punches"]
    ]

    pairs = pair_punches(punches, now)

    durations_by_day = defaultdict(list)
    for pair in pairs:
        durations_by_day[str(pair.get_start_day(ZoneInfo(case["timeZone"])))].append(pair.duration)
    minutes_by_day = {day: count_whole_minutes(each) for day, each in durations_by_day.items()}
    assert minutes_by_day == case["expected"]["minutesByDay"]
    assert [
        {
            "inId": pair.punch_in.id,
            "outId": pair.punch_out and pair.punch_out.id,
            "minutes": count_whole_minutes([pair.duration]),
        }
        for pair in pairs
    ] == case["expected"]["pairs"]
