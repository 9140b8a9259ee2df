"""Allocates free units to the quantities of a pick list."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlmodel import col, select

from roadcase.backoffice.companies import CompanyScope
from roadcase.backoffice.event_index import get_reference
from roadcase.backoffice.imports.event_lines import EventLines
from roadcase.backoffice.imports.pick_list_rows import Demand, EventRequest
from roadcase.enums import LineStage
from roadcase.models import EventRow, MovementItemRow, MovementRow, PickLineRow


@dataclass
class Booking:
    """The items that one event needs."""

    reference: str
    start_at: datetime
    end_at: datetime
    item_ids: set[UUID]


class Bookings:
    def __init__(self, scope: CompanyScope, events: list[EventRow]) -> None:
        self.time_zone = scope.time_zone
        self.booking_by_event_id = {event.id: build_booking(event) for event in events}
        self.due_date_by_item_id = load_due_dates(scope)
        other_events = select(EventRow).where(
            EventRow.company_id == scope.company_id,
            ~col(EventRow.is_cancelled),
            EventRow.end_at > min(event.start_at for event in events),
            EventRow.start_at < max(event.end_at for event in events),
        )
        for event in scope.session.exec(other_events):
            self.booking_by_event_id.setdefault(event.id, build_booking(event))
        other_event_ids = self.booking_by_event_id.keys() - {event.id for event in events}
        lines = select(PickLineRow.event_id, PickLineRow.item_id).where(
            col(PickLineRow.event_id).in_(other_event_ids),
            ~col(PickLineRow.is_removed),
            PickLineRow.stage != LineStage.RETURNED,
        )
        for event_id, item_id in scope.session.exec(lines):
            self.booking_by_event_id[event_id].item_ids.add(item_id)

    def set_items(self, event: EventRow, item_ids: set[UUID]) -> None:
        self.booking_by_event_id[event.id].item_ids = item_ids

    def find_overlapping(self, event: EventRow) -> list[Booking]:
        event_id, start_at, end_at = event.id, event.start_at, event.end_at
        return [
            booking
            for other_id, booking in self.booking_by_event_id.items()
            if booking.start_at < end_at and start_at < booking.end_at and other_id != event_id
        ]

    def get_busy_ids(self, event: EventRow) -> set[UUID]:
        """Return the items on an overlapping event, or on a dispatch that is not due before it."""
        start_date = event.start_at.astimezone(self.time_zone).date()
        dispatched_ids = {
            item_id for item_id, due in self.due_date_by_item_id.items() if due >= start_date
        }
        return dispatched_ids.union(*(other.item_ids for other in self.find_overlapping(event)))


def build_booking(event: EventRow) -> Booking:
    return Booking(get_reference(event), event.start_at, event.end_at, set())


def load_due_dates(scope: CompanyScope) -> dict[UUID, date]:
    query = (
        select(MovementItemRow.item_id, col(MovementRow.expected_return))
        .join(MovementRow, col(MovementRow.id) == MovementItemRow.movement_id)
        .where(MovementRow.company_id == scope.company_id, col(MovementRow.closed_at).is_(None))
        .where(col(MovementItemRow.returned_at).is_(None))
        .order_by(col(MovementRow.expected_return))
    )
    return dict(scope.session.exec(query).all())


def list_stored_items(request: EventRequest, lines: EventLines) -> list[tuple[Demand, int]]:
    """List the request's codes and the units that the event has. Return what is still missing."""
    for item_id in request.item_ids:
        lines.list_item(item_id)

    # Cases come first, or a quantity of loose units would take their contents.
    demands = sorted(request.demands.values(), key=lambda demand: -demand.units.max_content_count)
    return [
        (demand, demand.quantity - lines.list_stored_units(demand.units.ids, demand.quantity))
        for demand in demands
    ]


def allocate_units(
    demand: Demand, missing_count: int, lines: EventLines, busy_ids: set[UUID]
) -> None:
    catalogue = lines.catalogue
    free_ids: list[UUID] = []
    unusable_count = busy_count = 0
    for unit_id in demand.units.ids:
        if len(free_ids) == missing_count:
            break
        item_ids = catalogue.get_ids_with_contents(unit_id)
        if unit_id in lines.substitute_ids or any(id_ in lines.listed_ids for id_ in item_ids):
            continue
        if not catalogue.items[unit_id].is_usable:
            unusable_count += 1
        elif not busy_ids.isdisjoint(item_ids):
            busy_count += 1
        elif unit_id not in lines.live_lines:
            free_ids.append(unit_id)
    if len(free_ids) < missing_count:
        available_count = demand.quantity - missing_count + len(free_ids)
        total_count = len(demand.units.ids)
        listed_count = total_count - available_count - busy_count - unusable_count
        reasons = {
            "on overlapping jobs": busy_count,
            "in maintenance, written off or lost": unusable_count,
            "already on this list": listed_count,
        }
        details = "".join(f"; {count} {reason}" for reason, count in reasons.items() if count)
        demand.row.report_problem(
            "quantity",
            f"{demand.quantity} {demand.units.name} needed, {available_count} free "
            f"({total_count} owned{details}).",
        )
    for unit_id in free_ids:
        lines.list_item(unit_id)
