from datetime import date
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from roadcase.enums import MovementStatus
from roadcase.wire import MAX_NAME_LENGTH, Timestamp, TimestampInput, TrimmedText, WireModel


class Movement(WireModel):
    id: UUID
    reason: str
    destination: str
    expected_return: date
    item_ids: list[UUID]
    returned_ids: list[UUID]
    status: MovementStatus
    created_by: UUID
    created_at: Timestamp
    closed_at: Timestamp | None


class MovementInput(WireModel):
    id: UUID
    reason: TrimmedText = Field(max_length=MAX_NAME_LENGTH)
    destination: TrimmedText = Field(max_length=MAX_NAME_LENGTH)
    expected_return: date
    item_ids: list[UUID] = Field(min_length=1, fail_fast=True)
    created_at: TimestampInput

    @model_validator(mode="after")
    def check_reason_or_destination(self) -> Self:
        if not self.reason and not self.destination:
            raise ValueError("reason and destination are both blank")
        return self
