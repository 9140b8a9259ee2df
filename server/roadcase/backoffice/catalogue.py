"""A company's items, loaded as plain objects: ORM rows are too slow for a whole catalogue."""

from collections import defaultdict
from dataclasses import dataclass, fields
from functools import cached_property
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from roadcase.backoffice.codes import CodeIndex
from roadcase.backoffice.companies import CompanyScope
from roadcase.enums import ItemStatus
from roadcase.models import ItemCodeRow, ItemRow


@dataclass(slots=True)
class CatalogueItem:
    id: UUID
    name: str
    category: str
    qr_code: str | None = None
    nfc_uid: str | None = None
    rfid_epc: str | None = None
    case_id: UUID | None = None
    is_case: bool = False
    status: ItemStatus = ItemStatus.IN_STOCK

    @property
    def codes(self) -> list[str]:
        return [code for code in (self.qr_code, self.nfc_uid, self.rfid_epc) if code]

    @property
    def first_code(self) -> str | None:
        return self.qr_code or self.nfc_uid or self.rfid_epc

    @property
    def is_usable(self) -> bool:
        return self.status in (ItemStatus.IN_STOCK, ItemStatus.OUT)

    @property
    def label(self) -> str:
        return f"{self.name} ({self.first_code})" if self.first_code else self.name


@dataclass
class Catalogue:
    # In order of category, name and code.
    items: dict[UUID, CatalogueItem]
    # The items on which a phone replaced each code, latest first.
    former_item_ids_by_code: dict[str, list[UUID]]

    @cached_property
    def item_id_by_current_code(self) -> dict[str, UUID]:
        return {code: item.id for item in self.items.values() for code in item.codes}

    @cached_property
    def code_index(self) -> CodeIndex:
        former_codes = {code: ids[0] for code, ids in self.former_item_ids_by_code.items()}
        return CodeIndex(former_codes | self.item_id_by_current_code)

    @cached_property
    def child_ids_by_case_id(self) -> dict[UUID, list[UUID]]:
        child_ids = defaultdict(list)
        for item in self.items.values():
            if item.case_id is not None:
                child_ids[item.case_id].append(item.id)
        return child_ids

    def get_ids_with_contents(self, item_id: UUID) -> list[UUID]:
        """Return `item_id`, followed by its contents at every depth."""
        item_ids = [item_id]
        for case_id in item_ids:
            item_ids.extend(self.child_ids_by_case_id.get(case_id, ()))
        return item_ids


def load_catalogue(scope: CompanyScope) -> Catalogue:
    connection = scope.session.connection()
    item_rows = connection.execute(
        select(*(getattr(ItemRow, field.name) for field in fields(CatalogueItem)))
        .where(col(ItemRow.company_id) == scope.company_id, col(ItemRow.merged_into_id).is_(None))
        .order_by(ItemRow.category, ItemRow.name, col(ItemRow.qr_code), col(ItemRow.id))
    )
    items = {row.id: CatalogueItem(*row) for row in item_rows}
    code_rows = connection.execute(
        select(col(ItemCodeRow.code), col(ItemCodeRow.item_id))
        .where(col(ItemCodeRow.company_id) == scope.company_id)
        .where(col(ItemCodeRow.replaced_by).is_not(None))
        .order_by(col(ItemCodeRow.replaced_at).desc())
    )
    former_item_ids_by_code: dict[str, list[UUID]] = {}
    for code, item_id in code_rows:
        if item_id in items:
            former_item_ids_by_code.setdefault(code, []).append(item_id)
    return Catalogue(items, former_item_ids_by_code)
