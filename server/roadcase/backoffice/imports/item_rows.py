"""Reads the rows of an item file."""

from dataclasses import dataclass
from functools import partial
from uuid import UUID

from roadcase.backoffice.catalogue import Catalogue
from roadcase.backoffice.codes import LeadingZeroIndex, check_new_code
from roadcase.backoffice.imports.run import check_first_use
from roadcase.backoffice.progress import ProgressTracker
from roadcase.backoffice.tables.cells import CellValueError, parse_category, parse_name
from roadcase.backoffice.tables.table import Row, TableFormat
from roadcase.enums import CodeType
from roadcase.items.codes import CODE_COLUMNS, normalize_code

ITEM_FORMAT = TableFormat(
    columns={
        "id": (),
        "name": ("item name",),
        "category": (),
        "qr_code": ("qr",),
        "nfc_uid": ("nfc", "nfc tag"),
        "rfid_epc": ("rfid", "epc", "rfid tag"),
        "case_code": (),
        # Exports have it. Only scans change it, so it is not read.
        "status": (),
    },
    required_groups=(("name",), ("category",)),
)


@dataclass(slots=True)
class ItemEntry:
    row: Row
    name: str | None
    category: str | None
    code_by_column: dict[str, str]
    # The stored item that the row describes; None for a new item.
    item_id: UUID | None = None


def read_item_entries(
    rows: list[Row], catalogue: Catalogue, track_progress: ProgressTracker
) -> list[ItemEntry]:
    stored_codes = catalogue.code_index.item_id_by_code

    def parse_code(code_type: CodeType, text: str) -> str:
        code = normalize_code(code_type, text)
        if code not in stored_codes:
            check_new_code(code_type, code)
        return code

    parsers = {column: partial(parse_code, code_type) for code_type, column in CODE_COLUMNS.items()}
    row_number_by_code: dict[str, int] = {}
    entries = [
        ItemEntry(
            row,
            row.parse_cell("name", parse_name),
            row.parse_cell("category", parse_category),
            {
                column: code
                for column, parse in parsers.items()
                if (code := row.parse_cell(column, parse))
                and check_first_use(row, column, code, row_number_by_code)
            },
        )
        for row in track_progress(rows, "Checking")
    ]
    # A file that lists both 004170 and 4170 kept its zeros, so these are two items.
    leading_zeros = LeadingZeroIndex(stored_codes.keys() - row_number_by_code.keys())
    for entry in entries:
        for column, code in entry.code_by_column.items():
            try:
                if code not in stored_codes:
                    leading_zeros.check_value(code)
            except CellValueError as error:
                entry.row.report_problem(column, str(error))
    return entries
