"""Enumerations that the database and the API share."""

from enum import StrEnum


class Role(StrEnum):
    WAREHOUSE = "warehouse"
    CREW = "crew"
    LEAD = "lead"


class EventStatus(StrEnum):
    PLANNED = "planned"
    IN_PROGRESS = "in_progress"
    DONE = "done"


class ItemStatus(StrEnum):
    IN_STOCK = "in_stock"
    OUT = "out"
    IN_MAINTENANCE = "in_maintenance"
    WRITTEN_OFF = "written_off"
    LOST = "lost"


class CodeType(StrEnum):
    QR = "qr"
    NFC = "nfc"
    RFID = "rfid"


class LineStage(StrEnum):
    # PostgreSQL compares enum values in declaration order, and the stage rules depend on it.
    PENDING = "pending"
    PICKED = "picked"
    LOADED = "loaded"
    RETURNED = "returned"


class LineOrigin(StrEnum):
    IMPORT = "import"
    PHONE = "phone"
    SWAP = "swap"


class ScanStage(StrEnum):
    # PostgreSQL compares enum values in declaration order: pick < load < return.
    PICK = "pick"
    LOAD = "load"
    RETURN = "return"
    ADHOC_OUT = "adhoc_out"
    ADHOC_IN = "adhoc_in"
    FOUND = "found"


class ScanMethod(StrEnum):
    QR = "qr"
    NFC = "nfc"
    RFID = "rfid"
    RFID_SWEEP = "rfid_sweep"
    MANUAL = "manual"


class MovementStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class IncidentCategory(StrEnum):
    DAMAGE = "damage"
    LOSS = "loss"
    SAFETY = "safety"
    OTHER = "other"


class OrderStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class OrderResult(StrEnum):
    REPAIRED = "repaired"
    WRITTEN_OFF = "written_off"


class AttendanceStatus(StrEnum):
    PRESENT = "present"
    ABSENT = "absent"
    LATE = "late"


class PunchType(StrEnum):
    IN = "in"
    OUT = "out"


class RejectionReason(StrEnum):
    STALE_STAGE = "stale_stage"
    INVALID_RECORD = "invalid_record"
    UNKNOWN_REFERENCE = "unknown_reference"
    NOT_IN_EVENT = "not_in_event"
    NOT_ON_DISPATCH = "not_on_dispatch"
    NOT_PERMITTED = "not_permitted"
    SWAP_MISMATCH = "swap_mismatch"
    CODE_IN_USE = "code_in_use"
