"""Reads the rows of a pick list file as one request per event."""

import re
from collections import defaultdict
from dataclasses import dataclass, field
from uuid import UUID

from roadcase.backoffice.catalogue import Catalogue
from roadcase.backoffice.errors import format_list
from roadcase.backoffice.event_index import EventIndex, get_reference
from roadcase.backoffice.imports.run import ImportOptions
from roadcase.backoffice.tables.cells import get_match_key, parse_quantity
from roadcase.backoffice.tables.table import Row, TableFormat
from roadcase.enums import ItemStatus
from roadcase.models import EventRow

PICK_LIST_COLUMNS = {
    "event": ("event reference", "event ref"),
    "code": ("item code", "qr code"),
    "name": ("item", "item name"),
    "category": (),
    "quantity": ("qty",),
}
QUANTITY_AND_NAME = re.compile(r"(\d{1,6})\s?[x\N{MULTIPLICATION SIGN}]?\s(.+)")


@dataclass(frozen=True)
class Units:
    """The interchangeable items of one name and category."""

    name: str
    # In order of allocation.
    ids: list[UUID]
    max_content_count: int


@dataclass
class Demand:
    row: Row
    units: Units
    quantity: int = 0


@dataclass
class EventRequest:
    event: EventRow
    first_row: Row
    item_ids: list[UUID] = field(default_factory=list)
    demands: dict[tuple[str, str], Demand] = field(default_factory=dict)
    has_errors: bool = False


def build_pick_list_format(options: ImportOptions) -> TableFormat:
    event_group = () if options.event_reference else (("event",),)
    return TableFormat(PICK_LIST_COLUMNS, (*event_group, ("code", "name")))


def build_units(item_ids: list[UUID], catalogue: Catalogue) -> Units:
    def rank_unit(item_id: UUID) -> tuple[bool, bool, str]:
        """Rank units on the shelf first, then loose ones, then case by case to open few cases."""
        item = catalogue.items[item_id]
        case_label = catalogue.items[item.case_id].label if item.case_id else ""
        return item.status is ItemStatus.OUT, item.case_id is not None, case_label

    return Units(
        catalogue.items[item_ids[0]].name,
        sorted(item_ids, key=rank_unit),
        max(len(catalogue.get_ids_with_contents(item_id)) - 1 for item_id in item_ids),
    )


class PickListReader:
    def __init__(self, catalogue: Catalogue, event_index: EventIndex) -> None:
        self.catalogue = catalogue
        self.event_index = event_index
        self.units_by_kind: dict[tuple[str, str], Units] = {}
        self.unit_ids_by_name: dict[str, dict[str, list[UUID]]] = defaultdict(dict)
        for item in catalogue.items.values():
            ids_by_category = self.unit_ids_by_name[get_match_key(item.name)]
            ids_by_category.setdefault(get_match_key(item.category), []).append(item.id)

    def read_requests(self, rows: list[Row], options: ImportOptions) -> list[EventRequest]:
        reference = options.event_reference
        default_event = self.event_index.get_event(reference) if reference else None
        requests: dict[UUID, EventRequest] = {}
        for row in options.track_progress(rows, "Checking"):
            event = row.parse_cell(
                "event", self.event_index.get_event, is_required=not default_event
            )
            event = event if "event" in row.cells else default_event
            if event is None:
                continue
            if event.id not in requests:
                requests[event.id] = EventRequest(event, row)
                if event.is_cancelled:
                    row.report_problem("event", f"{get_reference(event)} is cancelled.")
            problem_count = len(row.problems)
            self.read_row(row, requests[event.id])
            requests[event.id].has_errors |= len(row.problems) > problem_count
        return sorted(requests.values(), key=lambda request: request.event.start_at)

    def read_row(self, row: Row, request: EventRequest) -> None:
        quantity = row.parse_cell("quantity", parse_quantity)
        if "code" in row.cells:
            item_id = row.parse_cell("code", self.catalogue.code_index.get_item_id)
            if quantity is not None and quantity > 1:
                row.report_problem(
                    "quantity", f"a code names one item. Remove it to get {quantity} units."
                )
            elif item_id is not None and quantity != 0:
                request.item_ids.append(item_id)
        elif "name" in row.cells:
            self.read_demand(row, quantity, request)
        else:
            row.report_problem(None, "give a code, or a name and a quantity.")

    def read_demand(self, row: Row, quantity: int | None, request: EventRequest) -> None:
        name = get_match_key(row.cells["name"])
        match = QUANTITY_AND_NAME.fullmatch(name)
        # A catalogue name that starts with a number, such as "12 way multicore", wins.
        if match and "quantity" not in row.cells and name not in self.unit_ids_by_name:
            quantity, name = int(match[1]), match[2]
        if name not in self.unit_ids_by_name:
            row.report_problem("name", f"no item is named {row.cells['name']!r}.")
            return
        ids_by_category = self.unit_ids_by_name[name]
        only_category = next(iter(ids_by_category)) if len(ids_by_category) == 1 else ""
        category = get_match_key(row.cells.get("category", only_category))
        if category not in ids_by_category:
            items = [self.catalogue.items[unit_ids[0]] for unit_ids in ids_by_category.values()]
            categories = format_list(item.category for item in items)
            row.report_problem("category", f"give the category of {items[0].name}: {categories}.")
            return
        kind = (name, category)
        if kind not in self.units_by_kind:
            self.units_by_kind[kind] = build_units(ids_by_category[category], self.catalogue)
        units = self.units_by_kind[kind]
        if quantity is None and "quantity" not in row.cells and len(units.ids) > 1:
            row.report_problem(
                "quantity", f"say how many of the {len(units.ids)} {units.name} to list."
            )
        demand = request.demands.setdefault(kind, Demand(row, units))
        demand.quantity += 1 if quantity is None else quantity
