import csv
import io
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from roadcase.backoffice.tables.escaping import escape_text

Cell = str | int | float | Decimal | date | datetime | None


@dataclass(frozen=True)
class ExportTable:
    headers: Sequence[str]
    rows: Iterable[Sequence[Cell]]


def encode_csv(table: ExportTable, time_zone: ZoneInfo, delimiter: str = ",") -> bytes:
    """Encode `table` as UTF-8 with a byte-order mark, without which Excel assumes Windows-1252."""
    # Locales whose Excel splits on semicolons also write decimal commas.
    decimal_mark = "," if delimiter == ";" else "."
    buffer = io.StringIO()
    writer = csv.writer(buffer, delimiter=delimiter)
    writer.writerow(table.headers)
    writer.writerows(
        [format_cell(cell, time_zone, decimal_mark) for cell in row] for row in table.rows
    )
    return buffer.getvalue().encode("utf-8-sig")


def format_cell(cell: Cell, time_zone: ZoneInfo, decimal_mark: str) -> str:
    if cell is None:
        return ""
    if isinstance(cell, str):
        return escape_text(cell)
    if isinstance(cell, datetime):
        return cell.astimezone(time_zone).strftime("%Y-%m-%d %H:%M:%S")
    if isinstance(cell, float | Decimal):
        return str(cell).replace(".", decimal_mark)
    return str(cell)
