from roadcase.backoffice.catalogue import load_catalogue
from roadcase.backoffice.companies import CompanyScope
from roadcase.backoffice.tables.writer import ExportTable

HEADERS = ("id", "name", "category", "qr_code", "nfc_uid", "rfid_epc", "case_code", "status")


def export_items(scope: CompanyScope) -> ExportTable:
    items = load_catalogue(scope).items
    rows = [
        (
            str(item.id),
            item.name,
            item.category,
            item.qr_code,
            item.nfc_uid,
            item.rfid_epc,
            items[item.case_id].first_code if item.case_id else None,
            item.status,
        )
        for item in items.values()
    ]
    return ExportTable(HEADERS, rows)
