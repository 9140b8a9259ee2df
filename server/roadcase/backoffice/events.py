from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlmodel import col, func, select

from roadcase.backoffice.companies import CompanyScope
from roadcase.backoffice.errors import BackOfficeError, format_count, format_list
from roadcase.backoffice.event_index import EventIndex, get_reference
from roadcase.enums import EventStatus, ItemStatus, LineStage
from roadcase.events.tombstones import restore_events
from roadcase.models import EventRow, ItemRow, PickLineRow
from roadcase.versioning import begin_write

# An item with one of these statuses no longer counts as out.
UNRETURNABLE_STATUSES = (ItemStatus.LOST, ItemStatus.WRITTEN_OFF)


@dataclass(frozen=True)
class EventSummary:
    event: EventRow
    status: str
    line_counts: dict[LineStage, int]


def get_status(event: EventRow, now: datetime) -> str:
    """Return the later of the stored status and the one that the clock implies, as phones do."""
    if event.is_cancelled:
        return "cancelled"
    if event.status is EventStatus.DONE or event.end_at <= now:
        return EventStatus.DONE
    return EventStatus.IN_PROGRESS if event.start_at <= now else event.status


def list_events(scope: CompanyScope, now: datetime, is_full_history: bool) -> list[EventSummary]:
    query = select(EventRow).where(EventRow.company_id == scope.company_id)
    if not is_full_history:
        query = query.where(~col(EventRow.is_cancelled), ~col(EventRow.is_archived))
    events = scope.session.exec(query.order_by(col(EventRow.start_at), EventRow.name)).all()
    summaries = {
        event.id: EventSummary(event, get_status(event, now), dict.fromkeys(LineStage, 0))
        for event in events
    }
    count_query = (
        select(PickLineRow.event_id, PickLineRow.stage, func.count())
        .where(col(PickLineRow.event_id).in_(query.with_only_columns(col(EventRow.id))))
        .where(~col(PickLineRow.is_removed))
        .group_by(col(PickLineRow.event_id), PickLineRow.stage)
    )
    for event_id, stage, line_count in scope.session.exec(count_query):
        if event_id in summaries:
            summaries[event_id].line_counts[LineStage(stage)] = line_count
    return list(summaries.values())


def cancel_event(scope: CompanyScope, reference: str) -> EventRow:
    write = begin_write(scope.session, scope.company_id)
    event = EventIndex(scope).get_event(reference)
    if items := list_items_still_out(scope, event):
        raise BackOfficeError(
            f"{get_reference(event)} cannot be cancelled with "
            f"{format_count(len(items), 'item')} still out: "
            f"{format_list(item.qr_code or item.name for item in items)}. "
            "Return them or report them lost first."
        )
    event.is_cancelled = True
    event.version = write.version
    return event


def restore_event(scope: CompanyScope, reference: str) -> EventRow:
    write = begin_write(scope.session, scope.company_id)
    event = EventIndex(scope).get_event(reference)
    if not event.is_cancelled:
        raise BackOfficeError(f"{get_reference(event)} is not cancelled.")
    restore_events(write, [event.id])
    return event


def list_items_still_out(scope: CompanyScope, event: EventRow) -> Sequence[ItemRow]:
    return scope.session.exec(
        select(ItemRow)
        .join(PickLineRow, col(PickLineRow.item_id) == ItemRow.id)
        .where(PickLineRow.event_id == event.id, PickLineRow.stage == LineStage.LOADED)
        .where(col(ItemRow.status).not_in(UNRETURNABLE_STATUSES))
        .order_by(ItemRow.name, col(ItemRow.qr_code))
    ).all()
