"""Decides which stored item each row of an item file describes."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from roadcase.backoffice.catalogue import Catalogue, CatalogueItem
from roadcase.backoffice.imports.item_rows import ItemEntry
from roadcase.backoffice.tables.cells import get_match_key


def match_by_identity(entries: list[ItemEntry], catalogue: Catalogue) -> None:
    """Set `item_id` on the entries that name a stored item by id or by code."""
    item_id_by_text = {str(item_id): item_id for item_id in catalogue.items}
    row_number_by_item_id: dict[UUID, int] = {}
    for entry in entries:
        candidates_by_column = {
            column: candidates
            for column, code in entry.code_by_column.items()
            if (candidates := find_code_holders(code, catalogue))
        }
        if item_id := item_id_by_text.get(entry.row.cells.get("id", "").lower()):
            candidates_by_column = {"id": [item_id], **candidates_by_column}
        if not candidates_by_column:
            continue
        entry.item_id = choose_candidate(entry, candidates_by_column, catalogue)
        first_row_number = row_number_by_item_id.setdefault(entry.item_id, entry.row.number)
        if first_row_number != entry.row.number:
            label = catalogue.items[entry.item_id].label
            entry.row.report_problem(None, f"{label} is also the item of row {first_row_number}.")


def find_code_holders(code: str, catalogue: Catalogue) -> list[UUID]:
    current_id = catalogue.item_id_by_current_code.get(code)
    former_ids = catalogue.former_item_ids_by_code.get(code, [])
    return [current_id, *former_ids] if current_id else former_ids


def choose_candidate(
    entry: ItemEntry, candidates_by_column: dict[str, list[UUID]], catalogue: Catalogue
) -> UUID:
    """Return the item that every column agrees on. A reused tag has several candidates."""
    first_candidates, *other_candidates = candidates_by_column.values()
    common_ids = [
        item_id
        for item_id in first_candidates
        if all(item_id in candidates for candidates in other_candidates)
    ]
    if common_ids:
        return min(common_ids, key=lambda item_id: catalogue.items[item_id].name != entry.name)
    matches = ", ".join(
        f"{column} belongs to {catalogue.items[candidates[0]].label}"
        for column, candidates in candidates_by_column.items()
    )
    entry.row.report_problem(None, f"the row matches two items: {matches}.")
    return first_candidates[0]


def get_kind(name: str | None, category: str | None) -> tuple[str, str]:
    return get_match_key(name or ""), get_match_key(category or "")


def match_by_count(
    entries: list[ItemEntry],
    case_id_by_row_number: dict[int, UUID | None],
    unmatched_items: Iterable[CatalogueItem],
) -> None:
    """Give each of `entries` one of `unmatched_items` of its name and category, while they last."""
    if not entries:
        return
    # Entries take from the end: items without a code first, and of those the ones in no case.
    items = sorted(unmatched_items, key=lambda item: (not item.codes, item.case_id is None))
    ids_by_kind_and_case = defaultdict(list)
    for item in items:
        ids_by_kind_and_case[get_kind(item.name, item.category), item.case_id].append(item.id)
    # An item that is already in the row's case comes first, so that a second import moves nothing.
    for entry in entries:
        case_id = case_id_by_row_number.get(entry.row.number)
        if item_ids := ids_by_kind_and_case.get((get_kind(entry.name, entry.category), case_id)):
            entry.item_id = item_ids.pop()

    matched_ids = {entry.item_id for entry in entries}
    ids_by_kind = defaultdict(list)
    for item in items:
        if item.id not in matched_ids:
            ids_by_kind[get_kind(item.name, item.category)].append(item.id)
    for entry in entries:
        item_ids = ids_by_kind.get(get_kind(entry.name, entry.category))
        if entry.item_id is None and item_ids:
            entry.item_id = item_ids.pop()
