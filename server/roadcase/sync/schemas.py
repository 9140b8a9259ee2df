from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from roadcase.enums import RejectionReason
from roadcase.events.schemas import Event, PickLine, PickLineInput
from roadcase.incidents.schemas import Incident, IncidentInput
from roadcase.items.schemas import CodeAssignmentInput, Item, ItemInput
from roadcase.maintenance.schemas import MaintenanceOrder, MaintenanceOrderInput
from roadcase.movements.schemas import Movement, MovementInput
from roadcase.scans.schemas import ScanEventInput, ScanReversalInput
from roadcase.timekeeping.schemas import Attendance, AttendanceInput, CrewMember, Punch, PunchInput
from roadcase.wire import MAX_NAME_LENGTH, Timestamp, WireModel

MAX_OPERATION_COUNT = 50
MAX_RECORD_COUNT = 5000


class Operation(WireModel):
    """The records of one user action. They apply all or none, in a fixed order of types."""

    id: UUID
    # Without fail_fast, a list of invalid records takes 600 times its size in error objects.
    items: list[ItemInput] = Field(default_factory=list, fail_fast=True)
    code_assignments: list[CodeAssignmentInput] = Field(default_factory=list, fail_fast=True)
    pick_lines: list[PickLineInput] = Field(default_factory=list, fail_fast=True)
    movements: list[MovementInput] = Field(default_factory=list, fail_fast=True)
    scan_events: list[ScanEventInput] = Field(default_factory=list, fail_fast=True)
    scan_reversals: list[ScanReversalInput] = Field(default_factory=list, fail_fast=True)
    incidents: list[IncidentInput] = Field(default_factory=list, fail_fast=True)
    maintenance_orders: list[MaintenanceOrderInput] = Field(default_factory=list, fail_fast=True)
    attendance: list[AttendanceInput] = Field(default_factory=list, fail_fast=True)
    punches: list[PunchInput] = Field(default_factory=list, fail_fast=True)


@dataclass(frozen=True)
class InvalidOperation:
    """Replaces an operation that failed validation, so that the rest of its push applies."""

    id: str


def validate_operation(
    value: object, handler: ValidatorFunctionWrapHandler
) -> Operation | InvalidOperation:
    try:
        operation: Operation = handler(value)
    except ValidationError:
        # Without an id no result can name the operation, so the request fails as a whole.
        operation_id = value.get("id") if isinstance(value, dict) else None
        if not isinstance(operation_id, str) or not operation_id.isascii():
            raise
        return InvalidOperation(operation_id)
    return operation


class PushRequest(WireModel):
    user_id: UUID
    device_id: str = Field(min_length=1, max_length=MAX_NAME_LENGTH, pattern=r"^[^\x00]*$")
    operations: list[Annotated[Operation, WrapValidator(validate_operation)]] = Field(
        max_length=MAX_OPERATION_COUNT, fail_fast=True
    )


class RecordType(StrEnum):
    OPERATION = "operation"
    ITEM = "item"
    CODE_ASSIGNMENT = "codeAssignment"
    PICK_LINE = "pickLine"
    MOVEMENT = "movement"
    SCAN_EVENT = "scanEvent"
    SCAN_REVERSAL = "scanReversal"
    INCIDENT = "incident"
    MAINTENANCE_ORDER = "maintenanceOrder"
    ATTENDANCE = "attendance"
    PUNCH = "punch"


class RecordResult(WireModel):
    """The outcome of one record. An invalid or empty operation has one of type `operation`."""

    operation_id: str
    record_type: RecordType
    record_id: str
    status: Literal["accepted", "rejected"]
    reason: RejectionReason | None


class PushResponse(WireModel):
    results: list[RecordResult]


class PullResponse(WireModel):
    events: list[Event]
    items: list[Item]
    lines: list[PickLine]
    movements: list[Movement]
    orders: list[MaintenanceOrder]
    incidents: list[Incident]
    attendance: list[Attendance]
    crew: list[CrewMember]
    punches: list[Punch]
    cursor: int
    has_more: bool
    server_time: Timestamp
    sync_epoch: str
