"""Finds the header of a sheet and gives access to the cells below it by column name."""

import re
from collections.abc import Callable, Iterator, Mapping
from dataclasses import dataclass, field
from functools import cached_property
from itertools import islice
from pathlib import Path
from typing import TypeVar

from roadcase.backoffice.errors import BackOfficeError, RowProblem, format_list
from roadcase.backoffice.tables.cells import CellValueError
from roadcase.backoffice.tables.escaping import unescape_text
from roadcase.backoffice.tables.files import Sheet, read_sheets

MAX_ROW_COUNT = 200_000
MAX_HEADER_ROW_NUMBER = 100
BLANK_PLACEHOLDERS = {"-", "\N{EN DASH}", "\N{EM DASH}", "n/a", "N/A"}
SPREADSHEET_ERROR = re.compile(r"#(N/A|(REF|VALUE|DIV/0|NUM|NULL|SPILL|CALC)!|NAME\?|#{3,})")

T = TypeVar("T")
NumberedRows = Iterator[tuple[int, list[str]]]


@dataclass(frozen=True)
class TableFormat:
    # Each column's name, with the other headers that mean the same.
    columns: Mapping[str, tuple[str, ...]]
    # A header needs one column of each group.
    required_groups: tuple[tuple[str, ...], ...]

    @cached_property
    def column_by_key(self) -> dict[str, str]:
        return {
            normalize_header(header): column
            for column, aliases in self.columns.items()
            for header in (column, *aliases)
        }

    def find_column(self, header: str) -> str | None:
        return self.column_by_key.get(normalize_header(header))


@dataclass(frozen=True, slots=True)
class Row:
    """The non-blank cells of one row. Errors go to `problems`, which all rows share."""

    number: int
    cells: dict[str, str]
    problems: list[RowProblem]

    def report_problem(self, column: str | None, message: str) -> None:
        self.problems.append(RowProblem(self.number, column, message))

    def parse_cell(
        self, column: str, parse: Callable[[str], T], is_required: bool = False
    ) -> T | None:
        """Return the parsed cell, or None if it is blank or invalid."""
        text = self.cells.get(column)
        if text is None:
            if is_required:
                self.report_problem(column, "the cell is empty.")
            return None
        if SPREADSHEET_ERROR.fullmatch(text):
            self.report_problem(column, f"the cell holds the spreadsheet error {text}.")
            return None
        try:
            return parse(text)
        except CellValueError as error:
            self.report_problem(column, str(error))
            return None


@dataclass
class Table:
    rows: list[Row] = field(default_factory=list)
    problems: list[RowProblem] = field(default_factory=list)
    ignored_headers: list[str] = field(default_factory=list)


def read_table(path: Path, table_format: TableFormat, sheet_name: str | None = None) -> Table:
    tables: dict[str, Table] = {}
    sheet_names: list[str] = []
    for sheet in read_sheets(path, lambda header: table_format.find_column(header) is not None):
        sheet_names.append(sheet.name)
        if sheet_name in (None, sheet.name) and (table := read_sheet(sheet, table_format)):
            tables[sheet.name] = table
    if sheet_name is not None and sheet_name not in sheet_names:
        raise BackOfficeError(f"The file has no sheet {sheet_name!r}: {format_list(sheet_names)}.")
    if len(tables) > 1:
        raise BackOfficeError(
            f"Several sheets have these columns: {format_list(tables)}. Choose one with --sheet."
        )
    if not tables:
        required = ", ".join(" or ".join(group) for group in table_format.required_groups)
        raise BackOfficeError(f"No header row has the required columns: {required}.")
    return next(iter(tables.values()))


def read_sheet(sheet: Sheet, table_format: TableFormat) -> Table | None:
    """Read the rows below the first row that has the required columns, if there is one."""
    rows = enumerate(sheet.rows, start=1)
    for row_number, headers in islice(rows, MAX_HEADER_ROW_NUMBER):
        columns = [table_format.find_column(header) for header in headers]
        if all(set(group) & set(columns) for group in table_format.required_groups):
            check_unique_columns(row_number, headers, columns)
            return read_body(rows, headers, columns)
    return None


def normalize_header(header: str) -> str:
    return "".join(character for character in header.casefold() if character.isalnum())


def check_unique_columns(row_number: int, headers: list[str], columns: list[str | None]) -> None:
    for index, column in enumerate(columns):
        if column is not None and (first_index := columns.index(column)) != index:
            raise BackOfficeError(
                f"Row {row_number}: the headers {headers[first_index]!r} and {headers[index]!r} "
                f"both mean {column}. Rename or remove one."
            )


def read_body(rows: NumberedRows, headers: list[str], columns: list[str | None]) -> Table:
    table = Table()
    table.ignored_headers = [
        header.strip()
        for header, column in zip(headers, columns, strict=True)
        if column is None and header.strip()
    ]
    for row_number, texts in rows:
        # Printed reports repeat the header on each page.
        if not any(texts) or texts == headers:
            continue
        cells = {
            column: unescape_text(text)
            for column, raw_text in zip(columns, texts, strict=False)
            if column and (text := raw_text.strip()) and text not in BLANK_PLACEHOLDERS
        }
        if not cells:
            continue
        if len(table.rows) == MAX_ROW_COUNT:
            raise BackOfficeError(
                f"The file has more than {MAX_ROW_COUNT:,} rows. Split it into several files."
            )
        row = Row(row_number, cells, table.problems)
        if any(text.strip() for text in texts[len(headers) :]):
            row.report_problem(
                None, "more cells than headers. Put quotes around text with a separator."
            )
        table.rows.append(row)
    return table
