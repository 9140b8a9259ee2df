from enum import StrEnum
from uuid import UUID

from roadcase.enums import CodeType, IncidentCategory, OrderResult, ScanMethod, ScanStage
from roadcase.wire import Timestamp, WireModel


class HistoryKind(StrEnum):
    SCAN = "scan"
    INCIDENT = "incident"
    ORDER_OPENED = "order_opened"
    ORDER_CLOSED = "order_closed"
    LABEL = "label"


class HistoryEntry(WireModel):
    """One record about an item. `kind` and `id` identify it; fields of other kinds are null."""

    kind: HistoryKind
    id: UUID
    at: Timestamp
    user_name: str | None
    event_id: UUID | None
    movement_id: UUID | None
    job_name: str | None
    stage: ScanStage | None
    method: ScanMethod | None
    is_undone: bool
    category: IncidentCategory | None
    description: str | None
    result: OrderResult | None
    code_type: CodeType | None
    code: str | None


class HistoryPage(WireModel):
    """Entries from newest to oldest. `nextCursor` is null on the last page."""

    entries: list[HistoryEntry]
    next_cursor: str | None
