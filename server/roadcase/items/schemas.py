from typing import Annotated
from uuid import UUID

from pydantic import Field

from roadcase.enums import CodeType, ItemStatus
from roadcase.wire import (
    MAX_CATEGORY_LENGTH,
    MAX_CODE_LENGTH,
    MAX_NAME_LENGTH,
    Timestamp,
    TimestampInput,
    TrimmedText,
    WireModel,
)

Code = Annotated[TrimmedText, Field(min_length=1, max_length=MAX_CODE_LENGTH)]


class Item(WireModel):
    id: UUID
    company_id: UUID
    name: str
    category: str
    qr_code: str | None
    nfc_uid: str | None
    rfid_epc: str | None
    case_id: UUID | None
    is_case: bool
    status: ItemStatus
    status_changed_at: Timestamp | None
    merged_into_id: UUID | None


class ItemInput(WireModel):
    id: UUID
    name: TrimmedText = Field(min_length=1, max_length=MAX_NAME_LENGTH)
    category: TrimmedText = Field(max_length=MAX_CATEGORY_LENGTH)
    qr_code: Code | None = None
    nfc_uid: Code | None = None
    rfid_epc: Code | None = None
    is_case: bool


class CodeAssignmentInput(WireModel):
    id: UUID
    item_id: UUID
    code_type: CodeType
    code: Code
    at: TimestampInput
