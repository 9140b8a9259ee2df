"""Warnings about item files that are valid but probably not what their author meant."""

from uuid import UUID

from roadcase.backoffice.catalogue import Catalogue, CatalogueItem
from roadcase.backoffice.errors import format_count, format_list
from roadcase.backoffice.imports.item_matching import get_kind
from roadcase.backoffice.imports.item_rows import ItemEntry


def describe_unknown_ids(entries: list[ItemEntry]) -> list[str]:
    row_numbers = [
        str(entry.row.number)
        for entry in entries
        if "id" in entry.row.cells and entry.row.cells["id"].lower() != str(entry.item_id)
    ]
    if not row_numbers:
        return []
    return [f"Ignored ids that belong to no item, in rows {format_list(row_numbers)}."]


def describe_possible_duplicates(
    items: dict[UUID, CatalogueItem], catalogue: Catalogue
) -> list[str]:
    unlisted_kinds = {
        get_kind(item.name, item.category)
        for item in catalogue.items.values()
        if item.id not in items and not item.codes
    }
    if not unlisted_kinds:
        return []
    names = [
        item.name
        for item in items.values()
        if item.id not in catalogue.items and get_kind(item.name, item.category) in unlisted_kinds
    ]
    if not names:
        return []
    return [
        f"{format_count(len(names), 'new item')} with a code, named like stored items without one: "
        f"{format_list(dict.fromkeys(names))}. To give stored items a code, edit an export."
    ]


def describe_numeric_codes(entries: list[ItemEntry]) -> list[str]:
    """A new item has no stored code that would show dropped zeros."""
    codes = [e.code_by_column.get("qr_code", "") for e in entries if e.item_id is None]
    numbers = [code for code in codes if code.isdigit()]
    if not numbers or any(number.startswith("0") for number in numbers):
        return []
    return [
        f"New QR codes are plain numbers: {format_list(numbers)}. "
        "If the labels have leading zeros, a spreadsheet dropped them."
    ]
