import sys
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from typing import TypeVar
from zoneinfo import ZoneInfo

import typer

MIN_PROGRESS_BAR_LENGTH = 500
PROGRESS_BAR_UPDATE_COUNT = 100

T = TypeVar("T")


def print_table(headers: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    lines = [[header.upper() for header in headers], *([str(cell) for cell in row] for row in rows)]
    widths = [max(len(cell) for cell in column) for column in zip(*lines, strict=True)]
    for line in lines:
        cells = (cell.ljust(width) for cell, width in zip(line, widths, strict=True))
        typer.echo("  ".join(cells).rstrip())


def print_warning(message: str) -> None:
    typer.echo(f"Warning: {message}", err=True)


def format_local_time(value: datetime, time_zone: ZoneInfo) -> str:
    return f"{value.astimezone(time_zone):%Y-%m-%d %H:%M}"


def track_on_terminal(values: Sequence[T], label: str) -> Iterator[T]:
    with typer.progressbar(
        values,
        label=label,
        file=sys.stderr,
        hidden=len(values) < MIN_PROGRESS_BAR_LENGTH or not sys.stderr.isatty(),
        update_min_steps=max(1, len(values) // PROGRESS_BAR_UPDATE_COUNT),
    ) as tracked_values:
        yield from tracked_values
