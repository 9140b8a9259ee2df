import pytest

from roadcase.enums import Role
from roadcase.models import PunchRow
from tests.sync.records import build_attendance, build_punch, format_time


@pytest.fixture
def crew_phone(create_phone):
    return create_phone(Role.CREW)


@pytest.fixture
def event(company, phone, crew_phone):
    return company.add_event(crew=[phone.user, crew_phone.user])


def test_mark_of_lead_outranks_later_self_check_in(phone, crew_phone, event):
    phone.push_records(attendance=[build_attendance(event, crew_phone.user, "absent")])

    crew_phone.push_records(
        attendance=[build_attendance(event, crew_phone.user, at=format_time(hours=1))]
    )

    [mark] = phone.pull_page()["attendance"]
    assert (mark["status"], mark["isMarkedByLead"]) == ("absent", True)


def test_latest_mark_wins_among_equals(phone, crew_phone, event):
    late_mark = build_attendance(event, crew_phone.user, "late", at=format_time(hours=1))
    phone.push_records(attendance=[late_mark])

    phone.push_records(attendance=[build_attendance(event, crew_phone.user, "absent")])

    assert phone.pull_page()["attendance"][0]["status"] == "late"


def test_crew_member_cannot_mark_another_user(phone, crew_phone, event):
    mark = build_attendance(event, phone.user)

    assert crew_phone.push_rejected_records(attendance=[mark]) == "not_permitted"


def test_lead_outside_crew_cannot_mark_attendance(create_phone, crew_phone, event):
    mark = build_attendance(event, crew_phone.user)

    assert create_phone().push_rejected_records(attendance=[mark]) == "not_permitted"


def test_user_pulls_only_own_punches(phone, crew_phone):
    crew_phone.push_records(punches=[build_punch()])

    assert (len(crew_phone.pull_page()["punches"]), phone.pull_page()["punches"]) == (1, [])


def test_future_punch_keeps_its_time_and_time_of_receipt(phone, session):
    punch = build_punch(at=format_time(days=3))

    phone.push_records(punches=[punch])

    stored_punch = session.get_one(PunchRow, punch["id"])
    assert phone.pull_record("punches", punch["id"])["at"] == punch["at"]
    assert stored_punch.received_at < stored_punch.at
