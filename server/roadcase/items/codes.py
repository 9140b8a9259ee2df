"""Code normalisation, which the app repeats, and the history of each item's codes."""

import re
from collections.abc import Collection
from uuid import UUID

from roadcase.enums import CodeType
from roadcase.versioning import CompanyWrite

CODE_COLUMNS = {CodeType.QR: "qr_code", CodeType.NFC: "nfc_uid", CodeType.RFID: "rfid_epc"}

HEX_SEPARATORS = re.compile(r"[\s:-]")
# An ISO 15693 UID has 8 bytes and starts with E0. Android reports its bytes in reverse order.
REVERSED_ISO_15693_UID = re.compile(r"(?!E0)[0-9A-F]{14}E0")

# Without statistics, the planner would read the company's current codes through their unique
# index, or join the two tables in quadratic time. MATERIALIZED and the subqueries prevent both.
WITH_STORED_CODES = """
    WITH stored AS MATERIALIZED (SELECT * FROM item_codes WHERE item_id = ANY(:item_ids))
"""

RETIRE_REPLACED_CODES = f"""
    {WITH_STORED_CODES}
    UPDATE item_codes SET replaced_at = :now, replaced_by = :user_id
    WHERE id = ANY(ARRAY(
        SELECT id FROM stored
        WHERE company_id = :company_id AND replaced_at IS NULL AND code IS DISTINCT FROM (
            SELECT CASE code_type WHEN 'qr' THEN qr_code WHEN 'nfc' THEN nfc_uid ELSE rfid_epc END
            FROM items WHERE id = stored.item_id
        )
    ))
"""

INSERT_NEW_CODES = f"""
    {WITH_STORED_CODES}
    INSERT INTO item_codes (id, company_id, item_id, code_type, code, assigned_at, assigned_by)
    SELECT DISTINCT ON (items.id, held.code)
        gen_random_uuid(), company_id, items.id, held.code_type, held.code, :now, :user_id
    FROM items,
        LATERAL (VALUES ('qr'::code_type, qr_code), ('nfc', nfc_uid), ('rfid', rfid_epc))
        AS held (code_type, code)
    WHERE items.id = ANY(:item_ids) AND company_id = :company_id
      AND merged_into_id IS NULL AND held.code IS NOT NULL
      AND (items.id, held.code) NOT IN (SELECT item_id, code FROM stored WHERE replaced_at IS NULL)
    ORDER BY items.id, held.code, held.code_type
"""


def normalize_code(code_type: CodeType, raw_code: str) -> str:
    if code_type is CodeType.QR:
        return raw_code.strip()
    code = HEX_SEPARATORS.sub("", raw_code).upper()
    if code_type is CodeType.NFC and REVERSED_ISO_15693_UID.fullmatch(code):
        return bytes.fromhex(code)[::-1].hex().upper()
    return code


def record_item_codes(
    write: CompanyWrite, item_ids: Collection[UUID], user_id: UUID | None = None
) -> None:
    """Bring `item_codes` in line with the code columns of `item_ids`.

    Raises IntegrityError if another item holds one of the codes. `user_id` is the author on a
    phone, or None for the back office.
    """
    write.session.flush()
    # psycopg adapts a list element by element, for each statement. An array literal is one value.
    id_array = "{" + ",".join(item_id.hex for item_id in item_ids) + "}"
    for statement in (RETIRE_REPLACED_CODES, INSERT_NEW_CODES):
        write.execute_sql(statement, item_ids=id_array, user_id=user_id)
