from collections.abc import Iterator, Sequence
from typing import TypeVar

from roadcase.backoffice.companies import CompanyScope
from roadcase.backoffice.progress import ProgressTracker
from roadcase.versioning import ROWS_PER_VERSION, CompanyWrite, begin_write

MIN_ROW_COUNT_TO_ANALYZE = 500

T = TypeVar("T")


def begin_batches(
    scope: CompanyScope,
    rows: Sequence[T],
    table_names: Sequence[str],
    track_progress: ProgressTracker,
) -> Iterator[tuple[CompanyWrite, list[T]]]:
    """Split `rows` into batches of one version each, so that a pull can page through them.

    The caller writes each batch to `table_names`.
    """
    batch: list[T] = []
    for row_count, row in enumerate(track_progress(rows, "Saving"), start=1):
        batch.append(row)
        if len(batch) < ROWS_PER_VERSION and row_count < len(rows):
            continue
        write = begin_write(scope.session, scope.company_id)
        yield write, batch
        batch = []
        # Statistics from before a bulk write give quadratic plans, to later batches and to phones.
        if row_count >= MIN_ROW_COUNT_TO_ANALYZE and row_count in (ROWS_PER_VERSION, len(rows)):
            scope.session.flush()
            write.execute_sql(f"ANALYZE (SKIP_LOCKED) {', '.join(table_names)}")
