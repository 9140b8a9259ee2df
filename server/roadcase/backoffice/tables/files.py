"""Reads a CSV file or an Excel workbook as rows of text."""

import csv
import io
import re
import zipfile
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from pathlib import Path

import charset_normalizer
import clevercsv
from python_calamine import (
    CalamineError,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from roadcase.backoffice.errors import BackOfficeError

MAX_FILE_MEGABYTES = 50
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_UNPACKED_WORKBOOK_BYTES = 4 * MAX_FILE_BYTES
WORKBOOK_SUFFIXES = {".xlsx", ".xlsm"}
# Unrestricted detection misreads short Windows-1252 files as other code pages.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = [",", ";", "\t"]
FIELD = re.compile(f"[^{''.join(DELIMITERS)}]+")
HEADER_SEARCH_LENGTH = 16 * 1024
# A spreadsheet keeps 15 significant digits of a number.
MIN_ROUNDED_NUMBER = 1e15


@dataclass(frozen=True)
class Sheet:
    name: str
    rows: Iterator[list[str]]


def read_sheets(path: Path, is_known_header: Callable[[str], bool]) -> Iterator[Sheet]:
    """Yield the visible sheets of a workbook, or a CSV file as one sheet."""
    with path.open("rb") as file:
        content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise BackOfficeError(
            f"The file is larger than {MAX_FILE_MEGABYTES} MB. Split it into several files."
        )
    if not content:
        raise BackOfficeError("The file is empty.")
    if path.suffix.lower() in WORKBOOK_SUFFIXES:
        yield from read_workbook_sheets(content)
    else:
        yield Sheet(path.name, read_csv_rows(content, is_known_header))


def read_csv_rows(content: bytes, is_known_header: Callable[[str], bool]) -> Iterator[list[str]]:
    match = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS).best()
    if match is None:
        raise BackOfficeError('The file is not readable text. Save it as "CSV UTF-8" or XLSX.')
    # Fixed-width exports pad with NUL, which PostgreSQL cannot store.
    text = str(match).replace("\0", "")
    # The header is the sample, because addresses, crew lists and inch marks mislead the detector.
    sample = max(
        text[:HEADER_SEARCH_LENGTH].splitlines(),
        key=lambda line: sum(map(is_known_header, FIELD.findall(line))),
        default="",
    )
    dialect = clevercsv.Detector().detect(sample, delimiters=DELIMITERS)
    # A file of one column has no delimiter.
    delimiter = dialect.delimiter if dialect and dialect.delimiter else DELIMITERS[0]
    lines = io.StringIO(text, newline="")
    row_count = 0
    try:
        # Without `strict`, an unclosed quote merges all following rows into one cell.
        for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            row_count += 1
            yield cells
    except csv.Error as error:
        raise BackOfficeError(
            f"Row {row_count + 1}: check the quotation marks ({error})."
        ) from error


def read_workbook_sheets(content: bytes) -> Iterator[Sheet]:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            unpacked_bytes = sum(entry.file_size for entry in archive.infolist())
        if unpacked_bytes > MAX_UNPACKED_WORKBOOK_BYTES:
            raise BackOfficeError("The workbook holds too much data. Split it into several files.")
        workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
        for metadata in workbook.sheets_metadata:
            if (metadata.typ, metadata.visible) != (
                SheetTypeEnum.WorkSheet,
                SheetVisibleEnum.Visible,
            ):
                continue
            sheet = workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
            rows = sheet.iter_rows(preserve_errors=True)
            yield Sheet(metadata.name, ([format_workbook_cell(c) for c in row] for row in rows))
    except (zipfile.BadZipFile, CalamineError) as error:
        raise BackOfficeError(
            f"The file is not a readable workbook ({error}). Save it again as XLSX or CSV."
        ) from error


def format_workbook_cell(value: object) -> str:
    """Return the text that a CSV file holds for the same cell."""
    if isinstance(value, CellError):
        return value.value
    if isinstance(value, int | float) and abs(value) >= MIN_ROUNDED_NUMBER:
        return f"{value:.2E}"
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return str(value).replace("\0", "")
