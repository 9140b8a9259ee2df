import re
from dataclasses import replace
from functools import partial
from pathlib import Path
from uuid import UUID, uuid4

from roadcase.backoffice.batches import begin_batches
from roadcase.backoffice.catalogue import Catalogue, CatalogueItem, load_catalogue
from roadcase.backoffice.codes import CodeIndex
from roadcase.backoffice.companies import CompanyScope
from roadcase.backoffice.errors import format_list
from roadcase.backoffice.imports.item_matching import match_by_count, match_by_identity
from roadcase.backoffice.imports.item_rows import ITEM_FORMAT, ItemEntry, read_item_entries
from roadcase.backoffice.imports.item_warnings import (
    describe_numeric_codes,
    describe_possible_duplicates,
    describe_unknown_ids,
)
from roadcase.backoffice.imports.run import ImportOptions, ImportPlan, ImportReport, run_import
from roadcase.backoffice.progress import ProgressTracker
from roadcase.backoffice.tables.cells import normalize_text
from roadcase.backoffice.tables.table import Row
from roadcase.items.codes import record_item_codes
from roadcase.versioning import encode_rows

# In `case_code`, takes the item out of its case, which a blank cell never does.
NO_CASE = "(none)"
TOTAL_LABEL = re.compile(r"(grand |sub-?)?totals?:?", re.IGNORECASE)
WRITTEN_FIELDS = ("name", "category", "qr_code", "nfc_uid", "rfid_epc", "case_id", "is_case")
REPORTED_FIELD_NAMES = {"case_id": "case_code", "is_case": "now a case"}
UPSERT_ITEMS = f"""
    INSERT INTO items (id, company_id, version, status, {", ".join(WRITTEN_FIELDS)})
    SELECT id, :company_id, :version, status, {", ".join(WRITTEN_FIELDS)}
    FROM json_populate_recordset(NULL::items, :rows)
    ON CONFLICT (id) DO UPDATE
    SET version = :version, {", ".join(f"{name} = excluded.{name}" for name in WRITTEN_FIELDS)}
"""


def import_items(scope: CompanyScope, path: Path, options: ImportOptions) -> ImportReport:
    return run_import(scope, path, options, ITEM_FORMAT, plan_items)


def plan_items(scope: CompanyScope, rows: list[Row], options: ImportOptions) -> ImportPlan:
    catalogue = load_catalogue(scope)
    entries = read_item_entries(rows, catalogue, options.track_progress)
    report = ImportReport()

    match_by_identity(entries, catalogue)
    report.warnings.extend(describe_unknown_ids(entries))
    report.warnings.extend(describe_numeric_codes(entries))
    uncoded_entries = [e for e in entries if e.item_id is None and not e.code_by_column]
    # New items with a code need their ids now, because any of them can be a case.
    assign_new_ids([entry for entry in entries if entry.code_by_column])
    case_id_by_row_number = read_case_ids(entries, catalogue)
    matched_ids = {entry.item_id for entry in entries}
    unmatched_items = [item for item in catalogue.items.values() if item.id not in matched_ids]
    match_by_count(uncoded_entries, case_id_by_row_number, unmatched_items)
    assign_new_ids(uncoded_entries)

    items: dict[UUID, CatalogueItem] = {}
    for entry in entries:
        item = build_item(entry, catalogue, report)
        item.case_id = case_id_by_row_number.get(entry.row.number, item.case_id)
        items[item.id] = item
    for case_id in dict.fromkeys(case_id_by_row_number.values()):
        if case_id is not None:
            items[case_id] = replace(items.get(case_id) or catalogue.items[case_id], is_case=True)
    check_case_cycles(entries, catalogue.items | items)
    report.warnings.extend(describe_possible_duplicates(items, catalogue))

    changed_items = [
        item for item in items.values() if add_outcome(report, item, catalogue.items.get(item.id))
    ]
    return ImportPlan(report, partial(write_items, scope, changed_items, options.track_progress))


def assign_new_ids(entries: list[ItemEntry]) -> None:
    """Assign ids in ascending order, so that each batch writes to adjacent index pages."""
    new_entries = [entry for entry in entries if entry.item_id is None]
    new_ids = sorted((uuid4() for _ in new_entries), key=lambda item_id: item_id.int)
    for entry, item_id in zip(new_entries, new_ids, strict=True):
        entry.item_id = item_id


def read_case_ids(entries: list[ItemEntry], catalogue: Catalogue) -> dict[int, UUID | None]:
    """Resolve `case_code` among the stored codes and those of the file, by row number."""
    file_codes = {
        code: entry.item_id
        for entry in entries
        for code in entry.code_by_column.values()
        if entry.item_id is not None
    }
    code_index = CodeIndex({**catalogue.code_index.item_id_by_code, **file_codes})
    case_ids: dict[int, UUID | None] = {}
    for entry in entries:
        if entry.row.cells.get("case_code", "").lower() == NO_CASE:
            case_ids[entry.row.number] = None
        elif case_id := entry.row.parse_cell("case_code", code_index.get_item_id):
            case_ids[entry.row.number] = case_id
    return case_ids


def build_item(entry: ItemEntry, catalogue: Catalogue, report: ImportReport) -> CatalogueItem:
    """Return a copy of the entry's stored item, or a new item, with the row's values applied."""
    assert entry.item_id is not None
    stored_item = catalogue.items.get(entry.item_id)
    if stored_item is None:
        check_new_item(entry)
    item = replace(stored_item) if stored_item else CatalogueItem(entry.item_id, "", "")
    # Phones store text as typed, so equal text can differ in whitespace.
    if entry.name and entry.name != normalize_text(item.name):
        item.name = entry.name
    if entry.category and entry.category != normalize_text(item.category):
        item.category = entry.category
    for column, code in entry.code_by_column.items():
        current_code = getattr(item, column)
        if item.id not in catalogue.former_item_ids_by_code.get(code, ()):
            setattr(item, column, code)
        elif current_code != code:
            report.warnings.append(
                f"Row {entry.row.number}: {item.name} keeps {column} {current_code}, "
                f"which replaced {code} on a phone."
            )
    return item


def check_new_item(entry: ItemEntry) -> None:
    cells = entry.row.cells
    if "name" not in cells:
        entry.row.report_problem("name", "a new item needs a name.")
    elif cells.keys() <= {"name", "id"} or TOTAL_LABEL.fullmatch(cells["name"]):
        entry.row.report_problem(
            None,
            f"{cells['name']!r} looks like a heading or a total. "
            "Remove the row, or give the item a category or a code.",
        )


def check_case_cycles(entries: list[ItemEntry], items: dict[UUID, CatalogueItem]) -> None:
    row_by_item_id = {e.item_id: e.row for e in entries if "case_code" in e.row.cells}
    visited_ids: set[UUID] = set()
    for item_id in row_by_item_id:
        path: list[UUID] = []
        while item_id is not None and item_id not in visited_ids:
            visited_ids.add(item_id)
            path.append(item_id)
            item_id = items[item_id].case_id
        if item_id is not None and item_id in path:
            cycle = path[path.index(item_id) :]
            row = next(row_by_item_id[case_id] for case_id in cycle if case_id in row_by_item_id)
            cases = format_list(items[case_id].label for case_id in cycle)
            row.report_problem("case_code", f"a case cannot contain itself: {cases}.")


def add_outcome(report: ImportReport, item: CatalogueItem, stored: CatalogueItem | None) -> bool:
    changed_fields = [
        REPORTED_FIELD_NAMES.get(name, name)
        for name in WRITTEN_FIELDS
        if stored is not None and getattr(item, name) != getattr(stored, name)
    ]
    return report.add_outcome(item.label, stored is None, changed_fields)


def write_items(
    scope: CompanyScope, items: list[CatalogueItem], track_progress: ProgressTracker
) -> None:
    for write, batch in begin_batches(scope, items, ["items", "item_codes"], track_progress):
        write.execute_sql(UPSERT_ITEMS, rows=encode_rows(batch))
        record_item_codes(write, [item.id for item in batch])
