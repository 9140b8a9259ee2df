from typing import Self
from uuid import UUID

from pydantic import model_validator

from roadcase.enums import OrderResult, OrderStatus
from roadcase.wire import Timestamp, TimestampInput, WireModel


class MaintenanceOrder(WireModel):
    id: UUID
    item_id: UUID
    incident_id: UUID | None
    opened_at: Timestamp
    closed_at: Timestamp | None
    closed_by: UUID | None
    result: OrderResult | None
    status: OrderStatus


class MaintenanceOrderInput(WireModel):
    """Opens an order. With `closedAt` and `result`, it closes the order."""

    id: UUID
    item_id: UUID
    incident_id: UUID | None = None
    opened_at: TimestampInput
    closed_at: TimestampInput | None = None
    result: OrderResult | None = None

    @model_validator(mode="after")
    def check_closing_fields(self) -> Self:
        if (self.closed_at is None) != (self.result is None):
            raise ValueError("closedAt and result must be given together")
        return self
