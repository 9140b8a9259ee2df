from collections.abc import Iterable, Sequence
from uuid import UUID

from roadcase.auth.tokens import Caller
from roadcase.enums import CodeType, RejectionReason
from roadcase.errors import OperationRejectedError
from roadcase.items.codes import CODE_COLUMNS, normalize_code, record_item_codes
from roadcase.items.schemas import CodeAssignmentInput, ItemInput
from roadcase.versioning import CompanyWrite, encode_rows
from roadcase.wire import MAX_CODE_LENGTH

INSERT_ITEMS = """
    INSERT INTO items (
        id, company_id, version, name, category, qr_code, nfc_uid, rfid_epc, is_case, status,
        merged_into_id
    )
    SELECT id, :company_id, :version, name, category, qr_code, nfc_uid, rfid_epc, is_case,
        'in_stock', merged_into_id
    FROM json_populate_recordset(NULL::items, :rows)
    ON CONFLICT (id, company_id) DO NOTHING
    RETURNING id
"""


def parse_code(code_type: CodeType, raw_code: str) -> str:
    code = normalize_code(code_type, raw_code)
    if not 0 < len(code) <= MAX_CODE_LENGTH:
        raise OperationRejectedError(RejectionReason.INVALID_RECORD)
    return code


def parse_item_codes(item: ItemInput) -> dict[str, str]:
    """Return the normalised codes of `item` by column name."""
    return {
        column: parse_code(code_type, raw_code)
        for code_type, column in CODE_COLUMNS.items()
        if (raw_code := getattr(item, column)) is not None
    }


def find_code_owners(write: CompanyWrite, codes: Iterable[str]) -> dict[str, UUID]:
    rows = write.execute_sql(
        """
        SELECT code, item_id FROM item_codes
        WHERE company_id = :company_id AND code = ANY(:codes) AND replaced_at IS NULL
        """,
        codes=list(codes),
    )
    return {row.code: row.item_id for row in rows}


def register_items(write: CompanyWrite, user: Caller, items: Sequence[ItemInput]) -> None:
    """Store `items`. One whose code is taken is merged into the item that holds the code."""
    item_codes = [parse_item_codes(item) for item in items]
    owner_ids = find_code_owners(write, (code for codes in item_codes for code in codes.values()))
    rows = []
    for item, codes in zip(items, item_codes, strict=True):
        owner_id = next((owner_ids[code] for code in codes.values() if code in owner_ids), None)
        if owner_id is None:
            owner_ids.update(dict.fromkeys(codes.values(), item.id))
        rows.append(item.model_dump() | codes | {"merged_into_id": owner_id})
    new_item_ids = write.execute_sql(INSERT_ITEMS, rows=encode_rows(rows)).scalars().all()
    record_item_codes(write, new_item_ids, user.id)


def find_merge_targets(write: CompanyWrite) -> dict[UUID, UUID]:
    """Map the id of each merged item to the id of the item that it was merged into."""
    rows = write.execute_sql("""
        SELECT id, merged_into_id FROM items
        WHERE company_id = :company_id AND merged_into_id IS NOT NULL
    """)
    return {row.id: row.merged_into_id for row in rows}


def assign_codes(
    write: CompanyWrite, user: Caller, assignments: Sequence[CodeAssignmentInput]
) -> None:
    for code_type, column in CODE_COLUMNS.items():
        codes_by_item_id = {
            assignment.item_id: parse_code(code_type, assignment.code)
            for assignment in assignments
            if assignment.code_type is code_type
        }
        item_count = write.execute_sql(
            f"""
            UPDATE items SET {column} = assigned.code, version = :version
            FROM unnest(CAST(:item_ids AS uuid[]), CAST(:codes AS text[])) AS assigned (id, code)
            WHERE items.id = assigned.id AND company_id = :company_id
            """,
            item_ids=list(codes_by_item_id),
            codes=list(codes_by_item_id.values()),
        ).rowcount
        if item_count < len(codes_by_item_id):
            raise OperationRejectedError(RejectionReason.UNKNOWN_REFERENCE)
    record_item_codes(write, {assignment.item_id for assignment in assignments}, user.id)
