from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from roadcase.enums import ScanMethod, ScanStage
from roadcase.wire import TimestampInput, WireModel

EVENT_STAGES = frozenset({ScanStage.PICK, ScanStage.LOAD, ScanStage.RETURN})
MOVEMENT_STAGES = frozenset({ScanStage.ADHOC_OUT, ScanStage.ADHOC_IN})


class ScanEventInput(WireModel):
    id: UUID
    item_id: UUID
    event_id: UUID | None = None
    movement_id: UUID | None = None
    stage: ScanStage
    method: ScanMethod
    at: TimestampInput

    @model_validator(mode="after")
    def check_job_reference(self) -> Self:
        if self.stage in EVENT_STAGES and (self.event_id is None or self.movement_id):
            raise ValueError(f"stage {self.stage} requires eventId and no movementId")
        if self.stage in MOVEMENT_STAGES and (self.movement_id is None or self.event_id):
            raise ValueError(f"stage {self.stage} requires movementId and no eventId")
        return self


class ScanReversalInput(WireModel):
    id: UUID
    scan_event_ids: list[UUID] = Field(min_length=1, fail_fast=True)
    at: TimestampInput
