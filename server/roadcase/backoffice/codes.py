"""Looks up the codes that people write in files, and detects those that a spreadsheet damaged."""

import re
from collections import defaultdict
from collections.abc import Iterable, Mapping
from functools import cached_property
from uuid import UUID

from roadcase.backoffice.tables.cells import CellValueError
from roadcase.enums import CodeType
from roadcase.items.codes import normalize_code
from roadcase.wire import MAX_CODE_LENGTH

ROUNDED_NUMBER = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
HEX_BYTES = re.compile(r"(?:[0-9A-F]{2})+")
MIN_HEX_DIGIT_COUNTS = {CodeType.NFC: 8, CodeType.RFID: 16}
TAG_NAMES = {CodeType.NFC: "an NFC UID", CodeType.RFID: "an EPC"}
TEXT_FORMAT_HINT = "Format the column as text and enter the value again."


def check_not_rounded(code: str) -> None:
    if ROUNDED_NUMBER.fullmatch(code):
        raise CellValueError(f"a spreadsheet rounded this code to {code}. {TEXT_FORMAT_HINT}")


def check_new_code(code_type: CodeType, code: str) -> None:
    """Refuse a normalised `code` that no label or tag of `code_type` can hold."""
    check_not_rounded(code)
    if len(code) > MAX_CODE_LENGTH:
        raise CellValueError(f"the code is longer than {MAX_CODE_LENGTH} characters.")
    if code_type is CodeType.QR:
        return
    min_digit_count = MIN_HEX_DIGIT_COUNTS[code_type]
    if len(code) < min_digit_count or not HEX_BYTES.fullmatch(code):
        hint = " A spreadsheet may have dropped leading zeros." if code.isdigit() else ""
        raise CellValueError(
            f"{code!r} is not {TAG_NAMES[code_type]}, which has an even number of hex digits, "
            f"at least {min_digit_count}.{hint}"
        )


class LeadingZeroIndex:
    """Detects `4170` written for a stored `004170`."""

    def __init__(self, stored_values: Iterable[str]) -> None:
        self.value_by_digits = {
            value.lstrip("0"): value
            for value in stored_values
            if value.startswith("0") and value.isdigit()
        }

    def check_value(self, value: str) -> None:
        stored_value = self.value_by_digits.get(value.lstrip("0"))
        if stored_value is not None and len(value) < len(stored_value):
            raise CellValueError(
                f"{value} looks like {stored_value} without its leading zeros. {TEXT_FORMAT_HINT}"
            )


class CodeIndex:
    """Finds an item by a code of unknown type, as the app does for a typed code."""

    def __init__(self, item_id_by_code: Mapping[str, UUID]) -> None:
        self.item_id_by_code = item_id_by_code

    @cached_property
    def item_ids_by_folded_code(self) -> dict[str, set[UUID]]:
        item_ids = defaultdict(set)
        for code, item_id in self.item_id_by_code.items():
            item_ids[code.casefold()].add(item_id)
        return item_ids

    @cached_property
    def leading_zeros(self) -> LeadingZeroIndex:
        return LeadingZeroIndex(self.item_id_by_code)

    def get_item_id(self, text: str) -> UUID:
        if text in self.item_id_by_code:
            return self.item_id_by_code[text]
        for code_type, min_digit_count in MIN_HEX_DIGIT_COUNTS.items():
            code = normalize_code(code_type, text)
            is_tag = len(code) >= min_digit_count and HEX_BYTES.fullmatch(code)
            if is_tag and code in self.item_id_by_code:
                return self.item_id_by_code[code]
        item_ids = self.item_ids_by_folded_code.get(text.casefold(), set())
        if len(item_ids) == 1:
            return next(iter(item_ids))
        check_not_rounded(text)
        self.leading_zeros.check_value(text)
        raise CellValueError(f"no item has the code {text!r}.")
