import csv
import io
import zipfile
from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from openpyxl import Workbook

from roadcase.backoffice.errors import BackOfficeError
from roadcase.backoffice.imports.event_rows import EVENT_FORMAT
from roadcase.backoffice.imports.item_rows import ITEM_FORMAT
from roadcase.backoffice.imports.pick_list_rows import build_pick_list_format
from roadcase.backoffice.imports.run import ImportOptions
from roadcase.backoffice.imports.staff import STAFF_FORMAT
from roadcase.backoffice.tables.escaping import escape_text, unescape_text
from roadcase.backoffice.tables.files import MAX_FILE_BYTES, MAX_UNPACKED_WORKBOOK_BYTES
from roadcase.backoffice.tables.table import MAX_ROW_COUNT, read_table
from roadcase.backoffice.tables.writer import ExportTable, encode_csv
from tests.backoffice.office import SAMPLE_DIRECTORY

FORMATS = {
    "items": ITEM_FORMAT,
    "staff": STAFF_FORMAT,
    "events": EVENT_FORMAT,
    "pick-list": build_pick_list_format(ImportOptions()),
}
LAYOUTS = {
    "plain": lambda rows: rows,
    "title": lambda rows: [["Northlight, March 2027"], [], *rows],
    "header spelling": lambda rows: [
        [f" {h.upper().replace('_', ' ')} " for h in rows[0]],
        *rows[1:],
    ],
    "empty rows": lambda rows: [*rows[:2], [], [" "], *rows[2:], [""] * len(rows[0])],
    "extra column": lambda rows: [
        ["Notes (size, colour)", *rows[0]],
        *(["it's", *r] for r in rows[1:]),
    ],
    "repeated header": lambda rows: [*rows[:2], rows[0], *rows[2:]],
}


def read_cells(path, table_format=ITEM_FORMAT, sheet_name=None):
    table = read_table(path, table_format, sheet_name)
    assert table.problems == []
    return [row.cells for row in table.rows]


@pytest.fixture
def write_csv(tmp_path):
    def write_content(content):
        path = tmp_path / "table.csv"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return path

    return write_content


@pytest.fixture
def write_workbook(tmp_path):
    def write_sheets(**rows_by_sheet):
        workbook = Workbook()
        for name, rows in rows_by_sheet.items():
            sheet = workbook.create_sheet(name)
            for row in rows:
                sheet.append(row)
        workbook.save(tmp_path / "table.XLSX")
        return tmp_path / "table.XLSX"

    return write_sheets


@pytest.mark.parametrize("kind", FORMATS)
@pytest.mark.parametrize("layout", LAYOUTS)
@pytest.mark.parametrize(
    ("delimiter", "encoding"), [(",", "utf-8-sig"), (";", "cp1252"), ("\t", "utf-16")]
)
def test_sample_variant_reads_like_the_sample(write_csv, kind, layout, delimiter, encoding):
    sample_path = SAMPLE_DIRECTORY / f"{kind}.csv"
    rows = list(csv.reader(sample_path.read_text(encoding="utf-8").splitlines()))
    buffer = io.StringIO()
    csv.writer(buffer, delimiter=delimiter).writerows(LAYOUTS[layout](rows))

    path = write_csv(buffer.getvalue().encode(encoding))

    assert read_cells(path, FORMATS[kind]) == read_cells(sample_path, FORMATS[kind])


@pytest.mark.parametrize(
    ("content", "expected_name"),
    [
        ("sep=;\nname;category\nMixer;Audio", "Mixer"),
        ("name,category\nMixer\0,Audio", "Mixer"),
        ("name;category\nStand, tall, black;Audio", "Stand, tall, black"),
        ('name\tcategory\n"15"" \'A\'"\tAudio', "15\" 'A'"),
    ],
)
def test_cell_content_does_not_mislead_the_reader(write_csv, content, expected_name):
    assert read_cells(write_csv(content)) == [{"name": expected_name, "category": "Audio"}]


@pytest.mark.parametrize(
    ("content", "message"),
    [
        ("", "is empty"),
        ("name,colour\nMixer,red", "required columns: name, category"),
        ('name,category\n"Mixer,Audio\nAmp,Audio', "Row 2: check the quotation marks"),
        ("name,category,qr,QR code\n", "both mean qr_code"),
        (bytes(range(256)), "CSV UTF-8"),
    ],
)
def test_unreadable_file_is_refused(write_csv, content, message):
    with pytest.raises(BackOfficeError, match=message):
        read_table(write_csv(content), ITEM_FORMAT)


def test_row_with_an_unquoted_delimiter_is_reported(write_csv):
    table = read_table(write_csv("name,category\nStand, tall,Audio"), ITEM_FORMAT)

    assert str(table.problems[0]).startswith("Row 2: more cells than headers")


def test_file_over_the_size_limit_is_refused(write_csv):
    with pytest.raises(BackOfficeError, match="larger than 50 MB"):
        read_table(write_csv(bytes(MAX_FILE_BYTES + 1)), ITEM_FORMAT)


def test_file_over_the_row_limit_is_refused(write_csv):
    with pytest.raises(BackOfficeError, match="more than 200,000 rows"):
        read_table(write_csv("name,category\n" + "a,b\n" * (MAX_ROW_COUNT + 1)), ITEM_FORMAT)


def test_workbook_that_unpacks_over_the_limit_is_refused(tmp_path):
    path = tmp_path / "table.xlsx"
    with zipfile.ZipFile(path, "w") as archive:
        archive.writestr("xl/worksheets/sheet1.xml", "")
        archive.infolist()[0].file_size = MAX_UNPACKED_WORKBOOK_BYTES + 1

    with pytest.raises(BackOfficeError, match="too much data"):
        read_table(path, ITEM_FORMAT)


def test_damaged_workbook_is_refused(tmp_path):
    (tmp_path / "table.xlsx").write_text("name,category")

    with pytest.raises(BackOfficeError, match="not a readable workbook"):
        read_table(tmp_path / "table.xlsx", ITEM_FORMAT)


def test_workbook_cells_read_as_a_csv_file_spells_them(write_workbook):
    header = ["name", "category", "qr_code", "nfc_uid", "rfid_epc"]
    row = [datetime.fromisoformat("2027-03-14 18:20"), "#REF!", 4170, "004170", 3.03e23]

    assert read_cells(write_workbook(Gear=[header, row])) == [
        dict(
            zip(header, ["2027-03-14 18:20:00", "#REF!", "4170", "004170", "3.03E+23"], strict=True)
        )
    ]


def test_workbook_row_numbers_count_leading_empty_rows(write_workbook):
    path = write_workbook(Gear=[[], [], [None, "name", "category"], [None, "Mixer", "Audio"]])

    assert read_table(path, ITEM_FORMAT).rows[0].number == 4


def test_several_matching_sheets_need_a_choice(write_workbook):
    header = ["name", "category"]
    path = write_workbook(Audio=[header, ["Mixer"]], Lighting=[header, ["LED wash"]])

    with pytest.raises(BackOfficeError, match=r"Audio, Lighting\. Choose one with --sheet"):
        read_table(path, ITEM_FORMAT)
    assert read_cells(path, sheet_name="Lighting") == [{"name": "LED wash"}]


def test_export_keeps_formulas_and_codes_as_text():
    table = ExportTable(["text"], [["=1+1"], ["+44"], ["-x"], ["@a"], ["004170"], [-2.5]])

    content = encode_csv(table, ZoneInfo("UTC"), ";").decode()

    assert content == '\ufefftext\r\n\'=1+1\r\n\'+44\r\n\'-x\r\n\'@a\r\n"=""004170"""\r\n-2,5\r\n'


@settings(derandomize=True, deadline=None, database=None)
@given(st.text("'=+-@\"01E.a"))
def test_escaped_text_reads_back_unchanged(text):
    assert unescape_text(escape_text(text)) == text
