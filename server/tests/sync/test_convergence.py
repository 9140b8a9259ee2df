"""Derived state depends on which scans arrived, and not on the order in which they did."""

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.factories import CompanyFactory
from tests.sync.phone import Phone
from tests.sync.records import build_record, build_scan, format_time

EVENT_COUNT = 2

# Each scan is (minute, event index, stage). Unique minutes leave no tie for the order to break.
scan_lists = st.lists(
    st.tuples(
        st.integers(0, 59),
        st.integers(0, EVENT_COUNT - 1),
        st.sampled_from(["pick", "load", "return", "found"]),
    ),
    min_size=2,
    max_size=6,
    unique_by=lambda scan: scan[0],
)


def derive_state(client, scans):
    company = CompanyFactory(client.app.state.engine, client.app.state.settings)
    phone, item = Phone(client, company, company.add_user()), company.add_item()
    events = [company.add_event([item]) for _ in range(EVENT_COUNT)]
    phone.push_operations(
        *(
            build_record(
                scanEvents=[build_scan(item, stage, events[index], at=format_time(minutes=minute))]
            )
            for minute, index, stage in scans
        )
    )
    pulled_item = phone.pull_record("items", item)
    stages = [phone.pull_line(event, item)["stage"] for event in events]
    return pulled_item["status"], pulled_item["statusChangedAt"], stages


@settings(max_examples=15, derandomize=True, deadline=None)
@given(scans=scan_lists)
def test_order_of_arrival_does_not_change_derived_state(client, scans):
    assert derive_state(client, scans) == derive_state(client, scans[::-1])
