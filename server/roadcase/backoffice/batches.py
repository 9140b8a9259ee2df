from collections.abc import Iterator, Sequence
from typing import TypeVar

from roadcase.backoffice.companies import CompanyScope
from roadcase.backoffice.progress import ProgressTracker, track_silently
from roadcase.versioning import ROWS_PER_VERSION, CompanyWrite, begin_write

T = TypeVar("T")


def begin_batches(
    scope: CompanyScope, rows: Sequence[T], track: ProgressTracker = track_silently
) -> Iterator[tuple[CompanyWrite, list[T]]]:
    """Split `rows` into batches of one version each, so that a pull can page through them."""
    batch: list[T] = []
    for row_count, row in enumerate(track(rows, "Saving"), start=1):
        batch.append(row)
        if len(batch) == ROWS_PER_VERSION or row_count == len(rows):
            yield begin_write(scope.session, scope.company_id), batch
            batch = []
