from collections import Counter
from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from dev.demo.schedule import SATURDAY_WEEKDAY
from dev.demo.seed import read_logins, seed_demo_company
from roadcase.database import open_session
from roadcase.enums import ItemStatus, LineStage

TIME_ZONE = ZoneInfo("America/Sao_Paulo")


@pytest.fixture(scope="module")
def demo(engine, settings, client):
    with open_session(engine) as session:
        company = seed_demo_company(session, settings, uuid4(), TIME_ZONE.key, read_logins())
    headers = {"Authorization": f"Bearer {company.users['lead'].token}"}
    return client.get("/sync/pull", headers=headers).json()


def parse_local_time(timestamp):
    return datetime.fromisoformat(timestamp).astimezone(TIME_ZONE)


@pytest.mark.usefixtures("demo")
@pytest.mark.parametrize("login", read_logins(), ids=lambda login: login.role)
def test_each_login_signs_in_with_its_role(client, login):
    response = client.post("/auth/login", json={"email": login.email, "password": login.password})

    assert response.json()["user"]["role"] == login.role


def test_catalogue_has_about_1200_items(demo):
    assert 1100 < len(demo["items"]) < 1300


def test_catalogue_has_every_status(demo):
    assert {item["status"] for item in demo["items"]} == set(ItemStatus)


def test_catalogue_has_item_with_every_code_type(demo):
    assert any(item["qrCode"] and item["nfcUid"] and item["rfidEpc"] for item in demo["items"])


def test_catalogue_has_nested_case(demo):
    assert any(item["isCase"] and item["caseId"] for item in demo["items"])


def test_lines_cover_every_stage(demo):
    assert {line["stage"] for line in demo["lines"]} == set(LineStage)


def test_no_item_is_on_two_unfinished_jobs(demo):
    item_ids = [line["itemId"] for line in demo["lines"] if line["stage"] != "returned"]
    item_ids += [item_id for movement in demo["movements"] for item_id in movement["itemIds"]]

    assert max(Counter(item_ids).values()) == 1


def test_events_include_overnight_event_today(demo):
    today = datetime.now(TIME_ZONE).date()

    assert any(
        parse_local_time(event["startAt"]).date() == today < parse_local_time(event["endAt"]).date()
        for event in demo["events"]
    )


def test_events_include_upcoming_saturday(demo):
    today = datetime.now(TIME_ZONE).date()
    starts = [parse_local_time(event["startAt"]) for event in demo["events"]]

    assert any(start.weekday() == SATURDAY_WEEKDAY and start.date() >= today for start in starts)


def test_one_past_event_has_gear_still_out(demo):
    today = datetime.now(TIME_ZONE).date()
    past_ids = {
        event["id"] for event in demo["events"] if parse_local_time(event["endAt"]).date() < today
    }

    assert (
        len({line["eventId"] for line in demo["lines"] if line["stage"] == "loaded"} & past_ids)
        == 1
    )


def test_one_dispatch_is_overdue(demo):
    today = datetime.now(TIME_ZONE).date().isoformat()

    due_dates = [each["expectedReturn"] for each in demo["movements"] if each["status"] == "open"]

    assert sum(due_date < today for due_date in due_dates) == 1
