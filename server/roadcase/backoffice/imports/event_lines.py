"""The stored lines of one event, and the items that an import lists for it."""

from collections.abc import Iterator
from dataclasses import dataclass
from uuid import UUID

from roadcase.backoffice.catalogue import Catalogue
from roadcase.enums import LineOrigin, LineStage

STAGE_RANKS = {
    LineStage.LOADED: 0,
    LineStage.RETURNED: 1,
    LineStage.PICKED: 2,
    LineStage.PENDING: 3,
}


@dataclass(frozen=True, slots=True)
class Line:
    item_id: UUID
    stage: LineStage
    origin: LineOrigin
    replaces_item_id: UUID | None
    is_removed: bool


class EventLines:
    """A file knows nothing of swaps, so it lists an item and the item's substitute stands in."""

    def __init__(self, lines: list[Line], catalogue: Catalogue) -> None:
        self.catalogue = catalogue
        self.line_by_item_id = {line.item_id: line for line in lines}
        self.live_lines = {line.item_id: line for line in lines if not line.is_removed}
        # A dict keeps the order of the file.
        self.listed_ids: dict[UUID, None] = {}
        self.substitute_ids: dict[UUID, UUID] = {}
        self.original_ids: dict[UUID, UUID] = {}
        for line in self.live_lines.values():
            for replaced_line in self.iterate_replaced_lines(line):
                self.substitute_ids[replaced_line.item_id] = line.item_id
                if replaced_line.origin is LineOrigin.IMPORT:
                    self.original_ids[line.item_id] = replaced_line.item_id

    def iterate_replaced_lines(self, line: Line) -> Iterator[Line]:
        """Yield the removed lines that successive swaps replaced with `line`, latest first."""
        visited_ids = {None, line.item_id}
        while (item_id := line.replaces_item_id) and item_id not in visited_ids:
            if item_id in self.live_lines or item_id not in self.line_by_item_id:
                return
            visited_ids.add(item_id)
            line = self.line_by_item_id[item_id]
            yield line

    def list_item(self, item_id: UUID) -> None:
        self.listed_ids.update(dict.fromkeys(self.catalogue.get_ids_with_contents(item_id)))

    def list_stored_units(self, unit_ids: list[UUID], quantity: int) -> int:
        """List up to `quantity` of the `unit_ids` that have a line, and return how many."""
        unlisted_ids = [
            item_id
            for item_id in unit_ids
            if item_id in self.live_lines
            and item_id not in self.listed_ids
            and self.original_ids.get(item_id) not in self.listed_ids
        ]
        chosen_ids = sorted(unlisted_ids, key=self.rank_stored_unit)[:quantity]
        for item_id in chosen_ids:
            self.list_item(self.original_ids.get(item_id, item_id))
        return len(chosen_ids)

    def rank_stored_unit(self, item_id: UUID) -> tuple[bool, int, bool]:
        """Rank first the units to keep. A line added on a phone stays anyway, so it comes last."""
        line = self.live_lines[item_id]
        is_extra = line.origin is not LineOrigin.IMPORT and item_id not in self.original_ids
        stage_rank = min(
            STAGE_RANKS[self.live_lines[content_id].stage]
            for content_id in self.catalogue.get_ids_with_contents(item_id)
            if content_id in self.live_lines
        )
        return is_extra, stage_rank, not self.catalogue.items[item_id].is_usable

    def get_required_ids(self) -> list[UUID]:
        """Return the items that need a line. A substitute that is listed itself replaces none."""
        required_ids = []
        for item_id in self.listed_ids:
            substitute_id = self.substitute_ids.get(item_id, item_id)
            required_ids.append(item_id if substitute_id in self.listed_ids else substitute_id)
        return list(dict.fromkeys(required_ids))

    def get_unlisted_lines(self) -> list[Line]:
        required_ids = set(self.get_required_ids())
        return [line for line in self.live_lines.values() if line.item_id not in required_ids]

    def get_booked_ids(self) -> set[UUID]:
        """Return the items that the event still needs after the import."""
        kept_ids = {line.item_id for line in self.get_unlisted_lines() if not is_removable(line)}
        returned_ids = {
            line.item_id for line in self.live_lines.values() if line.stage is LineStage.RETURNED
        }
        return kept_ids.union(self.get_required_ids()) - returned_ids


def is_removable(line: Line) -> bool:
    return line.origin is LineOrigin.IMPORT and line.stage is LineStage.PENDING
