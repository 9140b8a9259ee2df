"""Chooses the items to label, and gives a QR code to those that have none."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import count

from sqlmodel import col, select

from roadcase.backoffice.catalogue import CatalogueItem, load_catalogue
from roadcase.backoffice.companies import CompanyScope
from roadcase.backoffice.errors import BackOfficeError
from roadcase.backoffice.event_index import find_event_id
from roadcase.backoffice.imports.items import write_items
from roadcase.backoffice.progress import track_silently
from roadcase.backoffice.tables.cells import get_match_key
from roadcase.enums import ItemStatus
from roadcase.models import ItemCodeRow, PickLineRow
from roadcase.versioning import begin_write

DEFAULT_CODE_PREFIX = "RC"
# A leading letter keeps spreadsheets from reading the code as a number.
CODE_PREFIX = re.compile(r"[A-Za-z][A-Za-z0-9-]{0,11}")
CODE_DIGIT_COUNT = 5


@dataclass(frozen=True)
class ItemFilter:
    category: str | None = None
    event_reference: str | None = None
    codes: Sequence[str] = ()


def select_items(scope: CompanyScope, item_filter: ItemFilter) -> list[CatalogueItem]:
    catalogue = load_catalogue(scope)
    items = [item for item in catalogue.items.values() if item.status is not ItemStatus.WRITTEN_OFF]
    if item_filter.category is not None:
        category_key = get_match_key(item_filter.category)
        items = [item for item in items if get_match_key(item.category) == category_key]
    if item_filter.codes:
        item_ids = {catalogue.code_index.get_item_id(code) for code in item_filter.codes}
        items = [item for item in items if item.id in item_ids]
    if event_id := find_event_id(scope, item_filter.event_reference):
        query = select(PickLineRow.item_id).where(
            PickLineRow.event_id == event_id, ~col(PickLineRow.is_removed)
        )
        item_ids = set(scope.session.exec(query))
        items = [item for item in items if item.id in item_ids]
    return items


def assign_codes(scope: CompanyScope, item_filter: ItemFilter, prefix: str) -> list[CatalogueItem]:
    """Give each selected item without a QR code one that was never used, and return them."""
    if not CODE_PREFIX.fullmatch(prefix):
        raise BackOfficeError(
            f"{prefix!r} is not a prefix: a letter, then up to 11 letters, digits or hyphens."
        )
    # Under the lock, no phone takes one of the new codes or labels one of the items.
    begin_write(scope.session, scope.company_id)
    query = select(ItemCodeRow.code).where(ItemCodeRow.company_id == scope.company_id)
    used_codes = {code.casefold() for code in scope.session.exec(query)}
    codes = (f"{prefix}{number:0{CODE_DIGIT_COUNT}}" for number in count(1))
    free_codes = (code for code in codes if code.casefold() not in used_codes)
    items = [item for item in select_items(scope, item_filter) if item.qr_code is None]
    for item in items:
        item.qr_code = next(free_codes)
    write_items(scope, items, track_silently)
    return items
