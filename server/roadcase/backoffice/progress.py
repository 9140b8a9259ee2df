from collections.abc import Iterable, Sequence
from typing import Protocol, TypeVar

T = TypeVar("T")


class ProgressTracker(Protocol):
    """Yields `values` and reports how many of them the caller has consumed."""

    def __call__(self, values: Sequence[T], label: str) -> Iterable[T]: ...


def track_silently(values: Sequence[T], label: str) -> Iterable[T]:
    return values
